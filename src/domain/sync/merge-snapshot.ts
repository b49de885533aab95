import { dequal } from 'dequal';
import type { Account, AccountFunds } from '../account';
import { indexBy, upsertBy } from '../collections';
import type { Deal, DealList, Position, WorkingOrder } from '../deal';
import type { MarketDetails } from '../market';
import type { AccountSnapshot, BrokerData } from '../stored-data';
import { getClosingPrice } from '../valuation/price';

export interface SyncResponse {
  account: Account;
  funds: AccountFunds;
  positions: DealList<Position>;
  orders: DealList<WorkingOrder>;
  /** Only the details that this sync requested. */
  marketDetails: MarketDetails[];
}

/** Adds the stored deals that an unreadable row may stand for. Their quotes are no longer live. */
function keepUnreadableDeals<T extends Deal>(stored: readonly T[], fetched: DealList<T>): T[] {
  const fetchedIds = new Set(fetched.deals.map((deal) => deal.dealId));
  const unreadableIds = new Set(fetched.unreadableDealIds);
  const keptDeals = stored
    .filter(({ dealId }) => !fetchedIds.has(dealId))
    .filter(({ dealId }) => unreadableIds.has(dealId) || unreadableIds.has(null))
    .map((deal) => ({ ...deal, quote: { bid: null, offer: null } }));
  return [...fetched.deals, ...keptDeals];
}

function keepLastPrices(positions: Position[], { snapshot, syncedAt }: BrokerData): Position[] {
  if (!snapshot || syncedAt === null) return positions;
  const storedByDealId = indexBy(snapshot.positions, (position) => position.dealId);
  return positions.map((position) => {
    const stored = storedByDealId.get(position.dealId);
    if (!stored || getClosingPrice(position)) return position;
    const price = getClosingPrice(stored)?.toString();
    return { ...position, lastPrice: price ? { price, recordedAt: syncedAt } : stored.lastPrice };
  });
}

/** Returns the next snapshot, which is the stored object itself when nothing has changed. */
export function mergeSnapshot(stored: BrokerData, response: SyncResponse): AccountSnapshot {
  const { snapshot } = stored;
  const positions = keepUnreadableDeals(snapshot?.positions ?? [], response.positions);
  const orders = keepUnreadableDeals(snapshot?.orders ?? [], response.orders);
  const epics = new Set([...positions, ...orders].map((deal) => deal.instrument.epic));
  const marketDetails = upsertBy(
    snapshot?.marketDetails ?? [],
    response.marketDetails,
    (details) => details.instrument.epic,
  );
  const next: AccountSnapshot = {
    account: response.account,
    funds: response.funds,
    positions: keepLastPrices(positions, stored),
    orders,
    marketDetails: marketDetails.filter((details) => epics.has(details.instrument.epic)),
    unreadablePositionCount: response.positions.unreadableDealIds.length,
    unreadableOrderCount: response.orders.unreadableDealIds.length,
  };
  return snapshot && dequal(snapshot, next) ? snapshot : next;
}
