import type { ChargeEntry } from '../../../domain/costs/charge-entries';
import type { ChargeDay, ChargeMonth } from '../../../domain/costs/charge-history';

export type HistoryItem = { key: string } & (
  | { kind: 'month'; month: ChargeMonth }
  | { kind: 'day'; day: ChargeDay }
  | { kind: 'entry'; entry: ChargeEntry }
);

function listDayItems(day: ChargeDay): HistoryItem[] {
  // IG's references repeat, so an entry's key is its index in its day.
  const entryItems = day.entries.map((entry, index): HistoryItem => {
    return { kind: 'entry', key: `entry ${day.startsAt} ${index}`, entry };
  });
  return [{ kind: 'day', key: `day ${day.startsAt}`, day }, ...entryItems];
}

/** Flattens months, days and entries into the items of one virtualised list. */
export function listHistoryItems(months: readonly ChargeMonth[]): HistoryItem[] {
  return months.flatMap((month): HistoryItem[] => [
    { kind: 'month', key: `month ${month.startsAt}`, month },
    ...month.days.flatMap(listDayItems),
  ]);
}
