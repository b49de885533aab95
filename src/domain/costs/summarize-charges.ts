import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { convertMoneyToDecimal, createMoney, type CurrencyCode, type Money } from '../money';
import type { Timestamp } from '../time';
import type { Transaction } from '../transaction';
import {
  calculateChargeTotals,
  createChargeEntries,
  isOvernightEntry,
  type ChargeTotals,
  type OvernightEntry,
} from './charge-entries';
import { createChargeHistory, type ChargeMonth } from './charge-history';
import { splitCharges, type ChargeSplit } from './charge-split';

const RECENT_DAY_COUNT = 30;

export interface DailyCost {
  /** Midnight in the device's time zone. */
  startsAt: Timestamp;
  /** The net overnight charges, negative for a credit. Null on a day without any. */
  cost: Money | null;
}

export interface CostPerDay {
  /** Negative for a credit. */
  amount: Money;
  dayCount: number;
  /** The first of the averaged days, or null when they are all of the last 30. */
  startsAt: Timestamp | null;
}

/** Every field but `history` describes the last 30 days, today included. */
export interface ChargeSummary extends ChargeSplit {
  /** Null without an overnight charge in the account currency. */
  costPerDay: CostPerDay | null;
  /** One for each day, oldest first. */
  dailyCosts: DailyCost[];
  totals: ChargeTotals;
  /** Newest first. */
  history: ChargeMonth[];
}

function listRecentDayStarts(now: Timestamp): Timestamp[] {
  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) =>
    startOfDay(addDays(now, index + 1 - RECENT_DAY_COUNT)).getTime(),
  );
}

function calculateDailyCosts(
  entries: readonly OvernightEntry[],
  dayStarts: readonly Timestamp[],
  currency: CurrencyCode,
): DailyCost[] {
  return dayStarts.map((startsAt, index) => {
    // Today has no end, so that a row is still counted when the device's clock is behind IG's.
    const endsAt = dayStarts[index + 1] ?? Infinity;
    const dayEntries = entries.filter(
      ({ transaction }) => transaction.occurredAt >= startsAt && transaction.occurredAt < endsAt,
    );
    const { overnight } = calculateChargeTotals(dayEntries, currency);
    return { startsAt, cost: dayEntries.length > 0 ? overnight : null };
  });
}

/** Divides by the days from the first charge to today, both included. */
function calculateCostPerDay(
  overnight: Money,
  dailyCosts: readonly DailyCost[],
  currency: CurrencyCode,
): CostPerDay | null {
  const firstIndex = dailyCosts.findIndex(({ cost }) => cost !== null);
  const firstDay = dailyCosts[firstIndex];
  if (!firstDay) return null;
  const dayCount = dailyCosts.length - firstIndex;
  const amount = createMoney(convertMoneyToDecimal(overnight).dividedBy(dayCount), currency);
  return { amount, dayCount, startsAt: firstIndex > 0 ? firstDay.startsAt : null };
}

export function summarizeCharges(
  transactions: readonly Transaction[],
  accountCurrency: CurrencyCode,
  now: Timestamp,
): ChargeSummary {
  const entries = createChargeEntries(transactions, accountCurrency);
  const dayStarts = listRecentDayStarts(now);
  const startsAt = Math.min(...dayStarts);
  const recentEntries = entries.filter(({ transaction }) => transaction.occurredAt >= startsAt);
  const overnightEntries = recentEntries.filter(isOvernightEntry);

  const totals = calculateChargeTotals(recentEntries, accountCurrency);
  const dailyCosts = calculateDailyCosts(overnightEntries, dayStarts, accountCurrency);
  return {
    costPerDay: calculateCostPerDay(totals.overnight, dailyCosts, accountCurrency),
    dailyCosts,
    totals,
    ...splitCharges(overnightEntries, accountCurrency),
    history: createChargeHistory(entries, accountCurrency),
  };
}
