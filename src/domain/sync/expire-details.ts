import type { MarketDetails } from '../market';
import type { BrokerData } from '../stored-data';
import { DAY_MS, type Timestamp } from '../time';

const MAX_RATE_AGE_MS = DAY_MS;

function removeRates(details: MarketDetails): MarketDetails {
  const currencies = details.currencies.map((entry) => ({ ...entry, baseExchangeRate: null }));
  return { ...details, currencies, marginBands: [] };
}

/**
 * Adds to `fetched` the stored details that IG has not confirmed for a day, without their margin
 * tiers and exchange rates. Margins then show as unknown, and rates as bundled.
 */
export function expireDetails(
  stored: BrokerData,
  fetched: readonly MarketDetails[],
  now: Timestamp,
) {
  const fetchedEntries = fetched.map(({ instrument }) => [instrument.epic, now] as const);
  const recentEntries = Object.entries(stored.detailsFetchedAtByEpic).filter(
    ([, fetchedAt]) => Math.abs(now - fetchedAt) < MAX_RATE_AGE_MS,
  );
  const detailsFetchedAtByEpic = Object.fromEntries([...recentEntries, ...fetchedEntries]);
  const expired = (stored.snapshot?.marketDetails ?? [])
    .filter(({ instrument }) => !(instrument.epic in detailsFetchedAtByEpic))
    .map(removeRates);
  return { marketDetails: [...fetched, ...expired], detailsFetchedAtByEpic };
}
