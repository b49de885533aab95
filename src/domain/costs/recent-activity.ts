import { groupBy } from '../collections';
import { DAY_MS, type Timestamp } from '../time';
import type { Transaction } from '../transaction';
import { getMarketNameKey, getSubjectKey, isOvernightCharge, type OvernightCharge } from './charge';
import { classifyTransactions } from './classify-transaction';
import { getFundingCutoff } from './funding-cutoff';

/** An open position is charged every trading day, so an older row says nothing of its rate. */
const LOOKBACK_MS = 14 * DAY_MS;

export interface ChargeRow extends OvernightCharge {
  transaction: Transaction;
}

export interface RecentActivity {
  /** The rows of the latest cut-off of each kind of charge, by subject key. */
  latestChargesBySubject: ReadonlyMap<string, ChargeRow[]>;
  closedTrades: { marketNameKey: string; closedAt: Timestamp }[];
}

export function getLatestTime(transactions: readonly Transaction[]): Timestamp {
  return transactions.reduce((latest, { occurredAt }) => Math.max(latest, occurredAt), 0);
}

function selectLatestCharges(rows: readonly ChargeRow[]): ChargeRow[] {
  return [...groupBy(rows, (row) => row.kind).values()].flatMap((rowsOfKind) => {
    const cutoff = getFundingCutoff(getLatestTime(rowsOfKind.map((row) => row.transaction)));
    return rowsOfKind.filter((row) => row.transaction.occurredAt >= cutoff);
  });
}

export function findRecentActivity(transactions: readonly Transaction[]): RecentActivity {
  const startTime = getLatestTime(transactions) - LOOKBACK_MS;
  const recentTransactions = transactions.filter(({ occurredAt }) => occurredAt >= startTime);

  const charges: ChargeRow[] = [];
  const closedTrades: RecentActivity['closedTrades'] = [];
  for (const { transaction, classification } of classifyTransactions(recentTransactions)) {
    if (isOvernightCharge(classification)) charges.push({ ...classification, transaction });
    if (classification.kind === 'closedTrade') {
      const marketNameKey = getMarketNameKey(classification.marketName);
      closedTrades.push({ marketNameKey, closedAt: transaction.occurredAt });
    }
  }

  const chargesBySubject = [...groupBy(charges, (row) => getSubjectKey(row.subject))];
  return {
    latestChargesBySubject: new Map(
      chargesBySubject.map(([key, rows]) => [key, selectLatestCharges(rows)]),
    ),
    closedTrades,
  };
}
