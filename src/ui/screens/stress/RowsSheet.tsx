import type { ReactElement } from 'react';
import { ListScreen } from '../../components/ListScreen';
import { Sheet } from '../../components/Sheet';
import { FiguresNotice } from '../../common/FiguresNotice';

export interface RowsProps<Item> {
  /** The title of the sheet that lists every item. */
  title: string;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

export function RowsSheet<Item>({
  title,
  items,
  getKey,
  renderItem,
  onClose,
}: RowsProps<Item> & { onClose: () => void }) {
  return (
    <Sheet title={title} closeLabel="Done" onClose={onClose}>
      <ListScreen
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        header={<FiguresNotice />}
      />
    </Sheet>
  );
}
