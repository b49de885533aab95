import { DAY_MS, type Timestamp } from '../time';

/** No weekend and holiday together last longer, so a higher count is a misread text. */
const MAX_NIGHT_COUNT = 14;
const WEEKEND_NIGHT_COUNT = 3;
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

  // IG charges the weekend on Friday, whether the text ends there, on Sunday or on Monday.
  const isFromFriday = getWeekday(firstDate) === FRIDAY;
  if (lastDate === undefined) return isFromFriday ? WEEKEND_NIGHT_COUNT : 1;
  const dayDifference = (lastDate - firstDate) / DAY_MS;
  const isFridayToMonday = isFromFriday && getWeekday(lastDate) === MONDAY;
  return validateNightCount(isFridayToMonday ? dayDifference : dayDifference + 1);
}
