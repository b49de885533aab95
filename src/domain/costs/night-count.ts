import { DAY_MS, type Timestamp } from '../time';

/** No weekend and holiday together last longer, so a higher count is a misread text. */
const MAX_NIGHT_COUNT = 14;
const FRIDAY = 5;
const MONDAY = 1;

const DATE_PATTERN = /\b\d{2}\/\d{2}\/(?:\d{4}|\d{2})\b/g;

export function validateNightCount(nightCount: number): number | null {
  return nightCount >= 1 && nightCount <= MAX_NIGHT_COUNT ? nightCount : null;
}

/** Parses dd/mm/yy or dd/mm/yyyy as midnight UTC. Returns null for a date that does not exist. */
function parseDate(text: string): Timestamp | null {
  const [day = 0, month = 0, year = 0] = text.split('/').map(Number);
  const date = new Date(Date.UTC(2000 + (year % 100), month - 1, day));
  return date.getUTCDate() === day && date.getUTCMonth() === month - 1 ? date.getTime() : null;
}

function getWeekday(date: Timestamp): number {
  return new Date(date).getUTCDay();
}

/** Returns the nights that the date or date range in `text` covers, or null without one. */
export function parseNightCountFromDates(text: string): number | null {
  const [firstDate, lastDate] = (text.match(DATE_PATTERN) ?? []).map(parseDate);
  if (!firstDate || lastDate === null) return null;

  if (lastDate === undefined) return 1;
  const dayDifference = (lastDate - firstDate) / DAY_MS;
  // A range includes both of its dates, but the weekend is three nights also if it ends on Monday.
  const isFridayToMonday = getWeekday(firstDate) === FRIDAY && getWeekday(lastDate) === MONDAY;
  return validateNightCount(isFridayToMonday ? dayDifference : dayDifference + 1);
}
