import type { ChargeTotals } from '../../../domain/costs/charge-entries';
import { formatExcludedRows } from '../../../format/charge-text';
import { selectAccountData } from '../../../state/app-state';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';

/** Names the rows of IG's history that `totals` does not include, if there are any. */
export function useExcludedRowsText(totals: ChargeTotals): string | undefined {
  const unreadableCount = useAppState(
    (state) => selectAccountData(state).unreadableTransactionCount,
  );
  return formatExcludedRows(totals, unreadableCount);
}

export function ExcludedRowsNote({ totals }: { totals: ChargeTotals }) {
  const text = useExcludedRowsText(totals);
  if (!text) return null;
  return (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  );
}
