import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';

export function PlanScreen() {
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen kind="tab">
      <TabHeader title="Plan a trade" />
      {hasSummary ? (
        <FiguresNotice />
      ) : (
        <NoFigures
          connectTitle="Connect to plan a trade"
          connectMessage="Prices and margin rates come from your IG account."
        />
      )}
    </Screen>
  );
}
