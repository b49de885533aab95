import type { ChargeTotals } from '../../../domain/costs/charge-entries';
import { formatExcludedRows } from '../../../format/charge-text';
import { selectAccountData } from '../../../state/app-state';
import { Text } from '../../components/Text';
import { useAppState } from '../../hooks/use-app';

/** Names the rows of IG's history that `totals` does not include. */
export function ExcludedRowsNote({ totals }: { totals: ChargeTotals }) {
  const unreadableCount = useAppState(
    (state) => selectAccountData(state).unreadableTransactionCount,
  );
  const text = formatExcludedRows(totals, unreadableCount);
  if (!text) return null;
  return (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  );
}
