import type { ChargeEntry } from '../../../domain/costs/charge-entries';
import type { ChargeDay, ChargeMonth } from '../../../domain/costs/charge-history';
import type { Timestamp } from '../../../domain/time';

export type HistoryItem = { key: string } & (
  | { kind: 'month'; month: ChargeMonth; isExpanded: boolean }
  | { kind: 'day'; day: ChargeDay }
  | { kind: 'entry'; entry: ChargeEntry }
);

/** A longer month would bury the totals of the months below it. */
const MAX_EXPANDED_ENTRY_COUNT = 100;

function isShortMonth({ days }: ChargeMonth): boolean {
  return days.flatMap((day) => day.entries).length <= MAX_EXPANDED_ENTRY_COUNT;
}

function listDayItems(day: ChargeDay): HistoryItem[] {
  // IG's references repeat, so an entry's key is its index in its day.
  const entryItems = day.entries.map((entry, index): HistoryItem => {
    return { kind: 'entry', key: `entry ${day.startsAt} ${index}`, entry };
  });
  return [{ kind: 'day', key: `day ${day.startsAt}`, day }, ...entryItems];
}

/**
 * Flattens months, days and entries into the items of one virtualised list. Only the latest month
 * is expanded, if it is short, unless `isExpandedByMonthStart` says otherwise.
 */
export function listHistoryItems(
  months: readonly ChargeMonth[],
  isExpandedByMonthStart: Readonly<Record<Timestamp, boolean>>,
): HistoryItem[] {
  return months.flatMap((month, index): HistoryItem[] => {
    const isExpanded =
      isExpandedByMonthStart[month.startsAt] ?? (index === 0 && isShortMonth(month));
    return [
      { kind: 'month', key: `month ${month.startsAt}`, month, isExpanded },
      ...(isExpanded ? month.days.flatMap(listDayItems) : []),
    ];
  });
}
