import { Decimal } from '../decimal';
import {
  createMoney,
  createMoneyFromMinorUnits,
  getMinorUnits,
  type CurrencyCode,
  type Money,
} from '../money';
import type { Transaction } from '../transaction';
import { isOvernightCharge, type Classification, type OvernightCharge } from './charge';
import { classifyTransactions } from './classify-transaction';
import { isInCurrency } from './transaction-currency';

type Charge = Exclude<Classification, { kind: 'closedTrade' | 'notCost' }>;

/** A row of the history that is a cost, or that might be one. */
export interface ChargeEntry {
  transaction: Transaction;
  charge: Charge;
  /** Negative for a credit. Null when the row is not in the account currency. */
  cost: Money | null;
}

/** Net costs, negative for a credit. They leave out the rows that the two counts report. */
export interface ChargeTotals {
  /** Funding, admin fees and borrow. */
  overnight: Money;
  commission: Money;
  stopPremium: Money;
  total: Money;
  unclassifiedCount: number;
  /** Recognised charges in a currency other than the account's. */
  foreignCurrencyCount: number;
}

export interface OvernightEntry extends ChargeEntry {
  charge: OvernightCharge;
  cost: Money;
}

export function isOvernightEntry(entry: ChargeEntry): entry is OvernightEntry {
  return entry.cost !== null && isOvernightCharge(entry.charge);
}

/** Returns the entries newest first. */
export function createChargeEntries(
  transactions: readonly Transaction[],
  accountCurrency: CurrencyCode,
): ChargeEntry[] {
  const entries: ChargeEntry[] = [];
  for (const { transaction, classification } of classifyTransactions(transactions)) {
    if (classification.kind === 'closedTrade' || classification.kind === 'notCost') continue;
    const cost = isInCurrency(transaction, accountCurrency)
      ? createMoney(new Decimal(transaction.amount).negated(), accountCurrency)
      : null;
    entries.push({ transaction, charge: classification, cost });
  }
  return entries.sort((a, b) => b.transaction.occurredAt - a.transaction.occurredAt);
}

/** Adds minor units, because dinero's `add` is too slow for thousands of rows without a JIT. */
export function calculateChargeTotals(
  entries: readonly ChargeEntry[],
  currency: CurrencyCode,
): ChargeTotals {
  const minorUnits = { funding: 0, adminFee: 0, borrow: 0, commission: 0, stopPremium: 0 };
  let unclassifiedCount = 0;
  let foreignCurrencyCount = 0;
  for (const { charge, cost } of entries) {
    if (charge.kind === 'unclassified') unclassifiedCount += 1;
    else if (cost === null) foreignCurrencyCount += 1;
    else minorUnits[charge.kind] += getMinorUnits(cost);
  }

  const { funding, adminFee, borrow, commission, stopPremium } = minorUnits;
  const overnight = funding + adminFee + borrow;
  return {
    overnight: createMoneyFromMinorUnits(overnight, currency),
    commission: createMoneyFromMinorUnits(commission, currency),
    stopPremium: createMoneyFromMinorUnits(stopPremium, currency),
    total: createMoneyFromMinorUnits(overnight + commission + stopPremium, currency),
    unclassifiedCount,
    foreignCurrencyCount,
  };
}
