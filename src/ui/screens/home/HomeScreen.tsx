import type { AccountSummary } from '../../../domain/account-summary';
import { spacing } from '../../../theme/layout';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';
import { NoFigures } from '../../common/NoFigures';
import { useTabState } from '../../common/use-tab-state';
import { ChecksSection } from './ChecksSection';
import { ClosestPositions } from './ClosestPositions';
import { CoverOffer } from './CoverOffer';
import { DistanceSection } from './DistanceSection';
import { FundsSection } from './FundsSection';
import { HomeHeader } from './HomeHeader';
import { MarginCallBanner } from './MarginCallBanner';
import { MarginRows } from './MarginRows';
import { NoPositionsSection } from './NoPositionsSection';
import { NoticeBanners } from './NoticeBanners';
import { OrdersSection } from './OrdersSection';
import { SyncProblem } from './SyncProblem';

function HomeFigures({ summary }: { summary: AccountSummary }) {
  const { positions, orders, unreadablePositionCount, account } = summary.valuation;
  const hasDeals = positions.length + orders.length + unreadablePositionCount > 0;
  return (
    <>
      <SyncProblem />
      <MarginCallBanner summary={summary} />
      <FundsSection summary={summary} />
      <NoticeBanners currency={account.currency} />
      <CoverOffer summary={summary} />
      <Stack gap={hasDeals ? spacing.md : 0}>
        {hasDeals ? <DistanceSection risk={summary.risk} /> : <NoPositionsSection />}
        <MarginRows summary={summary} />
      </Stack>
      <ClosestPositions summary={summary} />
      <OrdersSection summary={summary} />
      <ChecksSection summary={summary} />
    </>
  );
}

export function HomeScreen() {
  const summary = useTabState((state) => state.summary);
  const onRefresh = usePullToRefresh();
  return (
    <Screen kind="tab" gap={spacing.lg} onRefresh={onRefresh}>
      <HomeHeader />
      {summary ? (
        <HomeFigures summary={summary} />
      ) : (
        <NoFigures
          connectTitle="See what’s really free to trade"
          connectMessage="Connect your IG account. The app only reads it."
          hasHero
        />
      )}
    </Screen>
  );
}
