import { dequal } from 'dequal';
import type * as v from 'valibot';
import { groupBy, indexBy } from '../../domain/collections';
import type { Deal, DealList } from '../../domain/deal';
import { deriveDealId } from '../../domain/sync/shared-deal-ids';
import { parseRow } from './parse-body';

/**
 * Resolves rows that share a deal id. Identical rows count once. Rows that differ in market or
 * opening time are separate deals, and each gets a derived id. Returns null when two rows of one
 * deal disagree.
 */
function resolveDuplicates<T extends Deal>(deals: T[]): T[] | null {
  const dealByDerivedId = indexBy(deals, deriveDealId);
  if (!deals.every((deal) => dequal(deal, dealByDerivedId.get(deriveDealId(deal))))) return null;
  if (dealByDerivedId.size === 1) return deals.slice(0, 1);
  return Array.from(dealByDerivedId, ([dealId, deal]) => ({ ...deal, dealId }));
}

/** Each deal id occurs once in the result, in either `deals` or `unreadableDealIds`. */
export function parseDealList<T extends Deal>(
  rows: unknown[],
  dealSchema: v.GenericSchema<unknown, T>,
  getDealId: (row: unknown) => string | undefined,
): DealList<T> {
  const dealList: DealList<T> = { deals: [], unreadableDealIds: [] };
  for (const [dealId, group] of groupBy(rows, getDealId)) {
    if (dealId === undefined) {
      dealList.unreadableDealIds.push(...group.map(() => null));
      continue;
    }
    const parsedRows = group.map((row) => parseRow(dealSchema, row));
    const deals = parsedRows.every((deal) => deal !== null) ? resolveDuplicates(parsedRows) : null;
    if (deals) dealList.deals.push(...deals);
    else dealList.unreadableDealIds.push(dealId);
  }
  return dealList;
}
