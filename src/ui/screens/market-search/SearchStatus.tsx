import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { formatProblem } from '../../../format/problem-text';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { useApp } from '../../hooks/use-app';
import { BlockedRequestBanner } from '../../common/BlockedRequestBanner';
import type { MarketSearch } from './use-market-search';

interface SearchStatusProps {
  search: MarketSearch;
  hasOptions: boolean;
  onRetry: () => void;
}

/** Follows the listed markets, and says why there are none or no more. */
export function SearchStatus({ search, hasOptions, onRetry }: SearchStatusProps) {
  const { isExample } = useApp();
  switch (search.status) {
    case 'idle':
      if (hasOptions) return null;
      return (
        <EmptyState
          icon={Search}
          title="Find a market"
          message="Type at least two letters of its name, such as FTSE, gold or Apple."
        />
      );
    case 'loading':
      return <Skeleton label="Searching IG’s markets" />;
    case 'blocked':
      return <BlockedRequestBanner />;
    case 'failed': {
      const { title, remedy } = formatProblem(search.problem);
      const action = { label: 'Search again', onPress: onRetry };
      return <Banner status="warning" title={title} message={remedy} action={action} />;
    }
    case 'succeeded':
      if (hasOptions) return null;
      return (
        <EmptyState
          icon={SearchX}
          title="No markets found"
          message={
            isExample
              ? 'The example has only a few markets. Try FTSE, gold or Apple.'
              : 'Check the spelling, or try IG’s name for it. Options and knock-outs can’t be planned.'
          }
        />
      );
  }
}
