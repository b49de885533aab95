import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Timestamp } from '../domain/time';

const DAYS_PER_WEEK = 7;

/** "14:30". Every function here uses the time zone of the device. */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm');
}

/** "Mon 14:30" */
export function formatWeekdayTime(timestamp: Timestamp): string {
  return format(timestamp, 'EEE HH:mm');
}

/** "8 Jan 2027" */
export function formatFullDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** "8 Jan", or "31 Dec 2026" in another year than that of `now`. */
export function formatDate(timestamp: Timestamp, now: Timestamp): string {
  return isSameYear(timestamp, now) ? format(timestamp, 'd MMM') : formatFullDate(timestamp);
}

/** "January 2027" */
export function formatMonth(timestamp: Timestamp): string {
  return format(timestamp, 'MMMM yyyy');
}

/** "14:30" today, "Fri 14:30" in the six days before, otherwise "4 Jan 14:30". */
export function formatSyncTime(timestamp: Timestamp, now: Timestamp): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  if (ageDays === 0) return formatTime(timestamp);
  if (ageDays > 0 && ageDays < DAYS_PER_WEEK) return formatWeekdayTime(timestamp);
  return `${formatDate(timestamp, now)} ${formatTime(timestamp)}`;
}

/** "8 Jan", for an axis whose year is evident. */
export function formatDayAndMonth(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM');
}

/** "Fri 8 Jan" */
export function formatWeekdayDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEE d MMM');
}
