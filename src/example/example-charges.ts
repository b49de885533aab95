import { Decimal } from '../domain/decimal';
import { DAY_MS, HOUR_MS, type Timestamp } from '../domain/time';
import type { Transaction } from '../domain/transaction';

const HISTORY_DAY_COUNT = 60;
const SATURDAY = 6;
/** Charges are posted the morning after, so none is posted on a Sunday or a Monday. */
const DAYS_WITHOUT_CHARGES = [0, 1];

const NIGHTLY_COST_BY_MARKET = {
  'FTSE 100': '7.56',
  'US 500': '4.29',
  'Spot Gold': '1.23',
  'Wall Street': '0.77',
  'Germany 40': '-0.21',
};

function createCharges(occurredAt: Timestamp): Transaction[] {
  const weekday = new Date(occurredAt).getUTCDay();
  if (DAYS_WITHOUT_CHARGES.includes(weekday)) return [];
  const nightCount = weekday === SATURDAY ? 3 : 1;
  return Object.entries(NIGHTLY_COST_BY_MARKET).map(([marketName, nightlyCost]) => {
    const amount = new Decimal(nightlyCost).times(-nightCount);
    return {
      reference: String(occurredAt),
      occurredAt,
      description: `Daily Financing Adjustment - Interest for ${nightCount} day ${marketName}`,
      type: amount.isNegative() ? 'WITH' : 'DEPO',
      amount: amount.toString(),
      currencySymbol: '£',
    };
  });
}

/** Returns the overnight charges of the 60 days before `now`, newest first. */
export function createExampleTransactions(now: Timestamp): Transaction[] {
  const latestPostedAt = now - ((now - HOUR_MS) % DAY_MS);
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex) =>
    createCharges(latestPostedAt - dayIndex * DAY_MS),
  ).flat();
}
