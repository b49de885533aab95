import { formatUnavailableMarket } from '../../../format/plan-text';
import { formatProblem } from '../../../format/problem-text';
import { Banner } from '../../components/Banner';
import { Skeleton } from '../../components/Skeleton';
import { BlockedRequestBanner } from '../../common/BlockedRequestBanner';
import type { MarketSource } from './use-quoted-market';

/** Says why the market has not arrived, or why its quote was not refreshed. */
export function MarketRequestNotice({ source }: { source: MarketSource }) {
  const { market, request, refreshMarket } = source;
  const action = { label: 'Try again', onPress: refreshMarket };
  switch (request.status) {
    case 'loading':
      return market ? null : <Skeleton label="Getting the price from IG" hasHero rowCount={1} />;
    case 'blocked':
      return <BlockedRequestBanner />;
    case 'failed': {
      const { title, remedy } = formatProblem(request.problem);
      return <Banner status="warning" title={title} message={remedy} action={action} />;
    }
    case 'succeeded':
      if (market) return null;
      return (
        <Banner
          status="warning"
          {...formatUnavailableMarket('marketDetailsUnavailable')}
          action={action}
        />
      );
  }
}
