import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';

export function PositionsScreen() {
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen kind="tab">
      <TabHeader title="Positions" />
      {hasSummary ? (
        <FiguresNotice />
      ) : (
        <NoFigures
          connectTitle="No positions yet"
          connectMessage="Connect to IG and your open positions appear here."
        />
      )}
    </Screen>
  );
}
