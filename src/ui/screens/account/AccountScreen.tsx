import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';

export function AccountScreen() {
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen kind="tab">
      <TabHeader title="Account" />
      {hasSummary ? (
        <FiguresNotice />
      ) : (
        <NoFigures
          connectTitle="Not connected"
          connectMessage="Connect to see what your positions cost to hold."
        />
      )}
    </Screen>
  );
}
