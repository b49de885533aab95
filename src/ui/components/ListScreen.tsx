import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ScreenFrame, type ScreenOptions } from './ScreenFrame';
import { ScreenScrollView } from './ScreenScrollView';

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  'data' | 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'
>;

interface ListScreenProps<Item> extends ScreenOptions, ListProps<Item> {
  /** Scrolls with the list, before its first item. */
  header?: ReactElement;
  /** Scrolls with the list, after its last item. */
  listFooter?: ReactElement;
  emptyState?: ReactElement;
  listRef?: Ref<FlashListRef<Item>>;
}

export function ListScreen<Item>({
  kind,
  footer,
  onRefresh,
  header,
  listFooter,
  emptyState,
  listRef,
  ...listProps
}: ListScreenProps<Item>) {
  return (
    <ScreenFrame
      kind={kind}
      footer={footer}
      onRefresh={onRefresh}
      renderScrollView={({ contentStyle, refreshControl }) => (
        <FlashList
          {...listProps}
          ref={listRef}
          ListHeaderComponent={header}
          ListFooterComponent={listFooter}
          ListEmptyComponent={emptyState}
          // FlashList would otherwise scroll to follow an item whose index changes in a sort.
          maintainVisibleContentPosition={{ disabled: true }}
          refreshControl={refreshControl}
          renderScrollComponent={ScreenScrollView}
          contentContainerStyle={contentStyle}
        />
      )}
    />
  );
}
