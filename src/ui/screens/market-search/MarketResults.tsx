import { memo, useMemo } from 'react';
import type { MarketSearchResult } from '../../../domain/market';
import { listHeldMarkets, listMarketOptions } from '../../../domain/plan/market-options';
import type { SearchTerm } from '../../../domain/plan/search-term';
import { selectAccountData } from '../../../state/app-state';
import { useAppState } from '../../hooks/use-app';
import { MarketList } from './MarketList';
import { useMarketSearch } from './use-market-search';

interface MarketResultsProps extends SearchTerm {
  onSelect: (market: MarketSearchResult) => void;
}

/** The held markets that match `text`, followed by IG's results for it. */
export const MarketResults = memo(function MarketResults({
  kind,
  text,
  onSelect,
}: MarketResultsProps) {
  const snapshot = useAppState((state) => selectAccountData(state).snapshot);
  const heldMarkets = useMemo(() => (snapshot ? listHeldMarkets(snapshot) : []), [snapshot]);
  const { search, retrySearch } = useMarketSearch(kind === 'valid' ? text : null);
  const results = search.status === 'succeeded' ? search.results : [];
  return (
    <MarketList
      {...listMarketOptions(heldMarkets, results, text)}
      search={search}
      onSelect={onSelect}
      onRetry={retrySearch}
    />
  );
});
