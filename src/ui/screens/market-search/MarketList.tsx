import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { MarketSearchResult } from '../../../domain/market';
import type { MarketOptions } from '../../../domain/plan/market-options';
import { formatContract } from '../../../format/market-text';
import { spacing } from '../../../theme/layout';
import { ListScreen } from '../../components/ListScreen';
import { NavigationRow } from '../../components/NavigationRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SearchStatus } from './SearchStatus';
import type { MarketSearch } from './use-market-search';

/** A string is the title of a section. */
type ListItem = string | MarketSearchResult;

interface MarketListProps extends MarketOptions {
  search: MarketSearch;
  onSelect: (market: MarketSearchResult) => void;
  onRetry: () => void;
}

function listSectionItems(title: string, markets: readonly MarketSearchResult[]): ListItem[] {
  return markets.length > 0 ? [title, ...markets] : [];
}

/** Compares the lists by their items, because most keystrokes leave the same markets. */
function arePropsEqual(previous: MarketListProps, next: MarketListProps): boolean {
  return (
    shallow(previous.heldMarkets, next.heldMarkets) &&
    shallow(previous.otherMarkets, next.otherMarkets) &&
    shallow(previous.search, next.search) &&
    previous.onSelect === next.onSelect &&
    previous.onRetry === next.onRetry
  );
}

export const MarketList = memo(function MarketList({
  heldMarkets,
  otherMarkets,
  search,
  onSelect,
  onRetry,
}: MarketListProps) {
  const items = [
    ...listSectionItems('Your markets', heldMarkets),
    ...listSectionItems(heldMarkets.length > 0 ? 'Other markets' : 'Markets', otherMarkets),
  ];
  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'string' ? (
        <View style={styles.section}>
          <SectionHeader title={item} />
        </View>
      ) : (
        <NavigationRow
          label={item.name}
          detail={formatContract(item)}
          onPress={() => onSelect(item)}
        />
      ),
    [onSelect],
  );

  return (
    <ListScreen
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.epic)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      listFooter={
        <View style={styles.section}>
          <SearchStatus search={search} hasOptions={items.length > 0} onRetry={onRetry} />
        </View>
      }
    />
  );
}, arePropsEqual);

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
