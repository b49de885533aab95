import { DAY_MS, HOUR_MS, type Timestamp } from '../time';

const CUTOFF_UK_HOUR = 22;
const MARCH = 2;
const OCTOBER = 9;

function getLastSunday(year: number, monthIndex: number): Timestamp {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

/** Returns 22:00 UK time on the day that starts at `utcMidnight`. */
function getCutoffOnDay(utcMidnight: Timestamp): Timestamp {
  const year = new Date(utcMidnight).getUTCFullYear();
  const isSummerTime =
    utcMidnight >= getLastSunday(year, MARCH) && utcMidnight < getLastSunday(year, OCTOBER);
  return utcMidnight + (isSummerTime ? CUTOFF_UK_HOUR - 1 : CUTOFF_UK_HOUR) * HOUR_MS;
}

/** IG charges the positions that are open at its daily cut-off, and posts the row hours later. */
export function getFundingCutoff(postedAt: Timestamp): Timestamp {
  const utcMidnight = Math.floor(postedAt / DAY_MS) * DAY_MS;
  const sameDayCutoff = getCutoffOnDay(utcMidnight);
  return sameDayCutoff <= postedAt ? sameDayCutoff : getCutoffOnDay(utcMidnight - DAY_MS);
}
