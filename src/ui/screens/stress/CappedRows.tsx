import { Fragment, useState } from 'react';
import { formatNumber } from '../../../format/digits';
import { LinkButton } from '../../components/LinkButton';
import { RowsSheet, type RowsProps } from './RowsSheet';

const INLINE_ROW_COUNT = 6;
/** A remainder of up to this many rows is shown instead of a link to it. */
const MAX_EXTRA_ROW_COUNT = 2;

/**
 * Shows the first rows inline and the whole list in a virtualised sheet, so that a slider step
 * renders the same number of rows at any account size.
 */
export function CappedRows<Item>(props: RowsProps<Item>) {
  const { title, items, getKey, renderItem } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      {isSheetOpen && <RowsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
