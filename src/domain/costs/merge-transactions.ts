import { groupBy } from '../collections';
import { DAY_MS, type Timestamp } from '../time';
import type { Transaction } from '../transaction';

/** IG repeats references, so only the whole row identifies a transaction. */
function getTransactionKey(row: Transaction): string {
  const { occurredAt, reference, type, amount, currencySymbol, description } = row;
  return JSON.stringify([occurredAt, reference, type, amount, currencySymbol, description]);
}

/**
 * Returns the history, newest first, or `stored` itself when it is unchanged.
 * `fetched` is every row from `from` until now. IG can read `from` in local time, so a stored
 * row that `fetched` lacks is removed only if it is at least a day after `from`.
 */
export function mergeTransactions(
  stored: Transaction[],
  fetched: readonly Transaction[],
  from: Timestamp,
): Transaction[] {
  const completeFrom = from + DAY_MS;
  const overlapFrom = fetched.reduce((min, row) => Math.min(min, row.occurredAt), completeFrom);
  const unpairedRowsByKey = groupBy(fetched, getTransactionKey);

  const retainedRows: Transaction[] = [];
  for (const row of stored) {
    // A fetched row pairs with one stored row only, so two identical rows remain two.
    const pairedRow =
      row.occurredAt >= overlapFrom ? unpairedRowsByKey.get(getTransactionKey(row))?.pop() : null;
    if (pairedRow || row.occurredAt < completeFrom) retainedRows.push(row);
  }

  const newRows = [...unpairedRowsByKey.values()].flat();
  if (newRows.length === 0 && retainedRows.length === stored.length) return stored;
  return [...newRows, ...retainedRows].sort((a, b) => b.occurredAt - a.occurredAt);
}
