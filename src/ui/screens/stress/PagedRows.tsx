import { useState, type ReactElement } from 'react';
import { LinkButton } from '../../components/LinkButton';

const INITIAL_ROW_COUNT = 6;
const PAGE_ROW_COUNT = 25;
/** A remainder of up to this many rows is shown instead of a link to it. */
const MAX_EXTRA_ROW_COUNT = 2;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Names the items for a screen reader, such as "positions at risk". */
  itemsName: string;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** Mounts only the first rows, so that the cost of a slider step is independent of account size. */
export function PagedRows<Item>({ items, itemsName, renderItem }: PagedRowsProps<Item>) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const rowCount = items.length <= rowLimit + MAX_EXTRA_ROW_COUNT ? items.length : rowLimit;
  const nextRowCount = Math.min(PAGE_ROW_COUNT, items.length - rowCount);
  return (
    <>
      {items.slice(0, rowCount).map(renderItem)}
      {nextRowCount > 0 && (
        <LinkButton
          label={`Show ${nextRowCount} more`}
          spokenLabel={`Show ${nextRowCount} more ${itemsName}`}
          onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
        />
      )}
    </>
  );
}
