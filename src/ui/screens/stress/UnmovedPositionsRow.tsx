import { useState } from 'react';
import type { StressedPosition } from '../../../domain/stress/stressed-position';
import { formatCount, formatNameList } from '../../../format/text';
import { NavigationRow } from '../../components/NavigationRow';
import { RowsSheet, type RowsProps } from './RowsSheet';

/** One row for the positions that are at risk only because IG could close any position. */
export function UnmovedPositionsRow(props: Omit<RowsProps<StressedPosition>, 'title'>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { items } = props;
  if (items.length === 0) return null;
  return (
    <>
      <NavigationRow
        label={formatCount(items.length, 'unmoved position')}
        detail={formatNameList(items.map(({ marketName }) => marketName))}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <RowsSheet {...props} title="Unmoved, but at risk" onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
