import { DAY_MS, type Timestamp } from '../domain/time';
import type { TransactionPage } from '../services';

const PAGE_SIZE = 500;

function formatDateTime(timestamp: Timestamp): string {
  return new Date(timestamp).toISOString().replace(/\.\d{3}Z$/, '');
}

/** IG does not document the time zone of `from` and `to`, so each is padded by one day. */
export function createTransactionQuery(
  from: Timestamp,
  to: Timestamp,
  pageNumber: number,
): Record<string, string> {
  return {
    // Funding credits have the type of a deposit, so no narrower filter returns every charge.
    type: 'ALL',
    from: formatDateTime(from - DAY_MS),
    to: formatDateTime(to + DAY_MS),
    pageSize: String(PAGE_SIZE),
    pageNumber: String(pageNumber),
  };
}

/** Removes the rows that the padding of `createTransactionQuery` added. Bounds are inclusive. */
export function restrictPageToRange(
  page: TransactionPage,
  from: Timestamp,
  to: Timestamp,
): TransactionPage {
  const transactions = page.transactions.filter(
    ({ occurredAt }) => occurredAt >= from && occurredAt <= to,
  );
  return { ...page, transactions };
}
