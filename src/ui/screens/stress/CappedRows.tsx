import { useFocusEffect } from '@react-navigation/native';
import { Fragment, useCallback, useState, type ReactElement } from 'react';
import { formatNumber } from '../../../format/digits';
import { LinkButton } from '../../components/LinkButton';
import { ListScreen } from '../../components/ListScreen';
import { Sheet } from '../../components/Sheet';
import { FiguresNotice } from '../../shared/FiguresNotice';

const INLINE_ROW_COUNT = 6;
/** A remainder of up to this many rows is shown instead of a link to it. */
const MAX_EXTRA_ROW_COUNT = 2;

interface CappedRowsProps<Item> {
  /** The title of the sheet that lists every item. */
  title: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/**
 * Shows the first rows inline and the whole list in a virtualised sheet, so that a slider step
 * renders the same number of rows at any account size.
 */
export function CappedRows<Item>({ title, items, getKey, renderItem }: CappedRowsProps<Item>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  // The cleanup runs on blur: the sheet would otherwise cover a screen that one of its rows opens.
  useFocusEffect(useCallback(() => closeSheet, [closeSheet]));
  const isCapped = items.length > INLINE_ROW_COUNT + MAX_EXTRA_ROW_COUNT;
  const inlineItems = isCapped ? items.slice(0, INLINE_ROW_COUNT) : items;
  const linkLabel = `Show all ${formatNumber(items.length, { maxDecimals: 0 })}`;
  return (
    <>
      {inlineItems.map((item) => (
        <Fragment key={getKey(item)}>{renderItem(item)}</Fragment>
      ))}
      {isCapped && (
        <LinkButton
          label={linkLabel}
          spokenLabel={`${linkLabel}: ${title}`}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet title={title} closeLabel="Done" onClose={closeSheet}>
          <ListScreen
            data={items}
            keyExtractor={getKey}
            renderItem={({ item }) => renderItem(item)}
            header={<FiguresNotice />}
          />
        </Sheet>
      )}
    </>
  );
}
