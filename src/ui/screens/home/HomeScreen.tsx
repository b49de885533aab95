import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useAppState } from '../../hooks/use-app';
import { FiguresNotice } from '../../shared/FiguresNotice';
import { NoFigures } from '../../shared/NoFigures';

export function HomeScreen() {
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen kind="tab">
      <TabHeader title="Free to trade" />
      {hasSummary ? (
        <FiguresNotice />
      ) : (
        <NoFigures
          connectTitle="See what’s really free to trade"
          connectMessage="Connect your IG account. The app only reads it."
        />
      )}
    </Screen>
  );
}
