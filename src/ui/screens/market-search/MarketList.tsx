import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { MarketSearchResult } from '../../../domain/market';
import { listMarketOptions } from '../../../domain/plan/market-options';
import type { SearchTerm } from '../../../domain/plan/search-term';
import { formatContract } from '../../../format/market-text';
import { selectAccountData } from '../../../state/app-state';
import { spacing } from '../../../theme/layout';
import { ListScreen } from '../../components/ListScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppState } from '../../hooks/use-app';
import { SearchStatus } from './SearchStatus';
import { useMarketSearch } from './use-market-search';

type ListItem = { kind: 'header'; title: string } | { kind: 'market'; market: MarketSearchResult };

interface MarketListProps {
  searchField: ReactElement;
  searchTerm: SearchTerm;
  onSelect: (market: MarketSearchResult) => void;
}

function listSectionItems(title: string, markets: readonly MarketSearchResult[]): ListItem[] {
  if (markets.length === 0) return [];
  const marketItems = markets.map((market): ListItem => ({ kind: 'market', market }));
  return [{ kind: 'header', title }, ...marketItems];
}

export function MarketList({ searchField, searchTerm, onSelect }: MarketListProps) {
  const snapshot = useAppState((state) => selectAccountData(state).snapshot);
  const { search, retrySearch } = useMarketSearch(
    searchTerm.kind === 'valid' ? searchTerm.text : null,
  );
  const results = search.status === 'succeeded' ? search.results : null;
  // The rows follow at a lower priority, so that they cannot delay a keystroke.
  const filterText = useDeferredValue(searchTerm.text);
  const items = useMemo(() => {
    const deals = snapshot ? [...snapshot.positions, ...snapshot.orders] : [];
    const { heldMarkets, otherMarkets } = listMarketOptions(deals, results ?? [], filterText);
    return [
      ...listSectionItems('Your markets', heldMarkets),
      ...listSectionItems(heldMarkets.length > 0 ? 'Other markets' : 'Markets', otherMarkets),
    ];
  }, [snapshot, results, filterText]);
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.kind === 'header' ? (
        <View style={{ paddingTop: spacing.md }}>
          <SectionHeader title={item.title} />
        </View>
      ) : (
        <NavigationRow
          label={item.market.name}
          detail={formatContract(item.market)}
          onPress={() => onSelect(item.market)}
        />
      ),
    [onSelect],
  );

  return (
    <ListScreen
      data={items}
      keyExtractor={(item) => (item.kind === 'header' ? item.title : item.market.epic)}
      getItemType={(item) => item.kind}
      renderItem={renderItem}
      header={searchField}
      listFooter={
        <View style={{ paddingTop: spacing.md }}>
          <SearchStatus search={search} hasOptions={items.length > 0} onRetry={retrySearch} />
        </View>
      }
    />
  );
}
