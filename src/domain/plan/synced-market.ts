import type { QuotedMarket } from '../market';
import type { AccountSnapshot } from '../stored-data';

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
