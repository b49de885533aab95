import { dequal } from 'dequal';
import type * as v from 'valibot';
import { groupBy, indexBy } from '../../domain/collections';
import type { Deal, DealList } from '../../domain/deal';
import { parseRow } from './parse-body';

function getOpeningKey({ instrument, createdAt }: Deal): string {
  return `${instrument.epic}:${createdAt ?? ''}`;
}

/**
 * Resolves rows that share a deal id. Identical rows count once. Rows with different opening keys
 * are separate deals: the earliest keeps the id, and the others get a stable derived id. Returns
 * null when two rows with one opening key disagree.
 */
function resolveDuplicates<T extends Deal>(deals: T[]): T[] | null {
  const dealByOpeningKey = indexBy(deals, getOpeningKey);
  if (!deals.every((deal) => dequal(deal, dealByOpeningKey.get(getOpeningKey(deal))))) return null;
  return [...dealByOpeningKey.values()]
    .sort((first, second) => (first.createdAt ?? 0) - (second.createdAt ?? 0))
    .map((deal, index) =>
      index === 0 ? deal : { ...deal, dealId: `${deal.dealId}:${getOpeningKey(deal)}` },
    );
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
