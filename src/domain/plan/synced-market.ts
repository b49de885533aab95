import type { QuotedMarket } from '../market';
import type { AccountSnapshot } from '../stored-data';
import { MINUTE_MS, type Timestamp } from '../time';

const MAX_QUOTE_AGE_MS = 5 * MINUTE_MS;

/** A plan is never sized from an old quote. */
export function isQuoteOld(quotedAt: Timestamp | null, now: Timestamp): boolean {
  return quotedAt !== null && now - quotedAt > MAX_QUOTE_AGE_MS;
}

/** Returns a held or ordered market from the last sync, or null when it has to be requested. */
export function findSyncedMarket(snapshot: AccountSnapshot, epic: string): QuotedMarket | null {
  const details = snapshot.marketDetails.find(({ instrument }) => instrument.epic === epic);
  const deals = [...snapshot.positions, ...snapshot.orders].filter(
    ({ instrument }) => instrument.epic === epic,
  );
  // A deal that was kept from an unreadable row has no quote, but another one may.
  const deal = deals.find(({ quote }) => quote.bid !== null || quote.offer !== null) ?? deals[0];
  return details && deal ? { details, quote: deal.quote } : null;
}
