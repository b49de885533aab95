import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/use-app';
import { NoFigures } from '../../shared/NoFigures';
import { ProblemBanner } from '../../shared/ProblemBanner';
import { HomeHeader } from './HomeHeader';

export function HomeScreen() {
  const hasSummary = useAppState((state) => state.summary !== null);
  return (
    <Screen kind="tab">
      <HomeHeader />
      {hasSummary ? (
        <ProblemBanner />
      ) : (
        <NoFigures
          connectTitle="See what’s really free to trade"
          connectMessage="Connect your IG account. The app only reads it."
        />
      )}
    </Screen>
  );
}
