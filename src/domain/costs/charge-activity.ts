import { groupBy } from '../collections';
import type { Timestamp } from '../time';
import type { Transaction } from '../transaction';
import { getMarketNameKey, getSubjectKey, isOvernightCharge, type OvernightCharge } from './charge';
import { classifyTransactions } from './classify-transaction';
import { getFundingCutoff } from './funding-cutoff';

export interface ChargeRow extends OvernightCharge {
  transaction: Transaction;
}

/** The part of the transaction history that funding rates are derived from. */
export interface ChargeActivity {
  /** The financing and admin-fee rows of the latest night of each, by subject key. */
  latestChargesBySubject: ReadonlyMap<string, ChargeRow[]>;
  closedTrades: { marketNameKey: string; closedAt: Timestamp }[];
}

export function getLatestTime(rows: readonly ChargeRow[]): Timestamp {
  return rows.reduce((latest, { transaction }) => Math.max(latest, transaction.occurredAt), 0);
}

/** Keeps every row of the latest night, because one of two rows would understate the cost. */
function selectLatestCharges(rows: readonly ChargeRow[]): ChargeRow[] {
  return [...groupBy(rows, (row) => row.kind).values()].flatMap((rowsOfKind) => {
    const cutoff = getFundingCutoff(getLatestTime(rowsOfKind));
    return rowsOfKind.filter((row) => row.transaction.occurredAt >= cutoff);
  });
}

export function findChargeActivity(transactions: readonly Transaction[]): ChargeActivity {
  const charges: ChargeRow[] = [];
  const closedTrades: ChargeActivity['closedTrades'] = [];
  for (const { transaction, classification } of classifyTransactions(transactions)) {
    // A borrow fee belongs to individual shares, so it is no part of a pool's rate.
    if (isOvernightCharge(classification) && classification.kind !== 'borrow') {
      charges.push({ ...classification, transaction });
    }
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
