import { deriveFundingRates } from '../../domain/costs/derive-funding-rates';
import { mergeTransactions } from '../../domain/costs/merge-transactions';
import { convertToProblem } from '../../domain/problem';
import type { AccountData } from '../../domain/stored-data';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Timestamp } from '../../domain/time';
import type { TransactionDownload } from '../broker-link';
import { fetchTransactionPages } from './fetch-transaction-pages';
import {
  commitSyncResult,
  isStillSelected,
  readAccountData,
  type SyncContext,
} from './sync-context';

const DOWNLOAD_INTERVAL_MS = HOUR_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
const FIRST_DOWNLOAD_SPAN_MS = 365 * DAY_MS;
/** IG posts charges hours late, and may read the date range in the account's time zone. */
const OVERLAP_MS = 3 * DAY_MS;

function createDownload(fetchedAt: Timestamp | null, now: Timestamp): TransactionDownload {
  const from =
    fetchedAt === null ? now - FIRST_DOWNLOAD_SPAN_MS : Math.min(fetchedAt, now) - OVERLAP_MS;
  return { from, to: now, pages: [] };
}

function applyDownload(
  { app }: SyncContext,
  data: AccountData,
  { from, to, pages }: TransactionDownload,
): AccountData {
  const fetched = pages.flatMap((page) => page.transactions);
  const transactions = mergeTransactions(data.transactions, fetched, from);
  const unreadableCount = pages.reduce((count, page) => count + page.unreadableCount, 0);
  const valuation = app.summaryCache.getValuation(data);
  return {
    ...data,
    transactions,
    transactionsFetchedAt: to,
    // Downloads overlap, so adding the counts would count a row many times.
    unreadableTransactionCount: Math.max(data.unreadableTransactionCount, unreadableCount),
    // Rates are derived only here, while the history includes every deal that has closed.
    fundingRates: valuation
      ? deriveFundingRates(valuation, transactions, data.fundingRates)
      : data.fundingRates,
  };
}

/** Downloads the transaction history if it is due, and updates funding rates from it. */
export async function syncCharges(context: SyncContext): Promise<void> {
  const { app, progress } = context;
  const now = app.services.clock.getTime();
  const { transactionsFetchedAt } = readAccountData(context);
  const isDue = Math.abs(now - (transactionsFetchedAt ?? 0)) >= DOWNLOAD_INTERVAL_MS;
  if (!isDue || now < progress.transactionRetryAt) return;

  const download = (progress.transactionDownload ??= createDownload(transactionsFetchedAt, now));
  try {
    await fetchTransactionPages(context, download);
    await commitSyncResult(context, (data) => applyDownload(context, data, download));
    progress.transactionDownload = null;
    if (isStillSelected(context)) app.state.setState({ chargesProblem: null });
  } catch (error) {
    const chargesProblem = convertToProblem(error);
    // The pause already delays the next attempt after an exceeded allowance.
    if (chargesProblem.kind !== 'rateLimited') {
      progress.transactionDownload = null;
      progress.transactionRetryAt = now + RETRY_INTERVAL_MS;
    }
    if (isStillSelected(context)) app.state.setState({ chargesProblem });
  }
}
