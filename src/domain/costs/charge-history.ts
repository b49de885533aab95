import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { groupBy } from '../collections';
import type { CurrencyCode } from '../money';
import type { Timestamp } from '../time';
import { calculateChargeTotals, type ChargeEntry, type ChargeTotals } from './charge-entries';

export interface ChargeDay {
  /** Midnight in the device's time zone. */
  startsAt: Timestamp;
  entries: ChargeEntry[];
  totals: ChargeTotals;
}

export interface ChargeMonth {
  startsAt: Timestamp;
  days: ChargeDay[];
  totals: ChargeTotals;
}

/** `entries` must be newest first, so that the time zone is consulted only once for each day. */
function groupByDay(entries: readonly ChargeEntry[], currency: CurrencyCode): ChargeDay[] {
  let dayStart = Infinity;
  const entriesByDay = groupBy(entries, ({ transaction: { occurredAt } }) => {
    if (occurredAt < dayStart) dayStart = startOfDay(occurredAt).getTime();
    return dayStart;
  });
  return [...entriesByDay].map(([startsAt, dayEntries]) => ({
    startsAt,
    entries: dayEntries,
    totals: calculateChargeTotals(dayEntries, currency),
  }));
}

/** `entries` and the result are newest first. */
export function createChargeHistory(
  entries: readonly ChargeEntry[],
  currency: CurrencyCode,
): ChargeMonth[] {
  const daysByMonth = groupBy(groupByDay(entries, currency), (day) =>
    startOfMonth(day.startsAt).getTime(),
  );
  return [...daysByMonth].map(([startsAt, days]) => {
    const monthEntries = days.flatMap((day) => day.entries);
    return { startsAt, days, totals: calculateChargeTotals(monthEntries, currency) };
  });
}
