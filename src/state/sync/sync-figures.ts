import type { Deal } from '../../domain/deal';
import type { MarketDetails } from '../../domain/market';
import { ProblemError } from '../../domain/problem';
import { applySync } from '../../domain/sync/apply-sync';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import type { BrokerSession } from '../../services';
import type { SyncProgress } from '../broker-link';
import { commitSyncResult, requestFromBroker, type SyncContext } from './sync-context';

const MARKET_DETAILS_INTERVAL_MS = 10 * MINUTE_MS;

async function fetchAccount({ app, account }: SyncContext, session: BrokerSession) {
  // The figures are dated by their request, because a suspended app can read a response hours late.
  const requestedAt = app.services.clock.getTime();
  const requests = [session.getAccounts(), session.getPositions(), session.getOrders()] as const;
  // After one failure the other requests must still end before the next task uses the session.
  await Promise.allSettled(requests);
  const [listings, positions, orders] = await Promise.all(requests);

  const listing = listings.find((entry) => entry.account.accountId === account.accountId);
  if (!listing) throw new ProblemError('accountUnavailable');
  if (!listing.funds) throw new ProblemError('invalidResponse');
  return { account: listing.account, funds: listing.funds, positions, orders, requestedAt };
}

function areDetailsExpired({ marketDetailsFetchedAt }: SyncProgress, now: Timestamp): boolean {
  if (marketDetailsFetchedAt === null) return true;
  return Math.abs(now - marketDetailsFetchedAt) >= MARKET_DETAILS_INTERVAL_MS;
}

/** Resolves to null on failure: missing details only make margins unknown until the next sync. */
async function fetchMarketDetails(
  context: SyncContext,
  epics: readonly string[],
): Promise<MarketDetails[] | null> {
  if (epics.length === 0) return [];
  try {
    const markets = await requestFromBroker(context, (session) => session.getMarkets(epics));
    return markets.map((market) => market.details);
  } catch {
    return null;
  }
}

function listEpics(deals: readonly Deal[]): string[] {
  return [...new Set(deals.map((deal) => deal.instrument.epic))];
}

/**
 * Fetches the account, its positions and its orders, and stores them. Market details are fetched
 * for a new market at once, and for all markets every 10 minutes.
 */
export async function syncFigures(context: SyncContext): Promise<void> {
  const { progress } = context;
  const { requestedAt, ...response } = await requestFromBroker(context, (session) =>
    fetchAccount(context, session),
  );

  const heldEpics = listEpics([...response.positions.deals, ...response.orders.deals]);
  const isExpired = areDetailsExpired(progress, requestedAt);
  const dueEpics = isExpired
    ? heldEpics
    : heldEpics.filter((epic) => !progress.heldEpics.has(epic));
  const marketDetails = await fetchMarketDetails(context, dueEpics);

  await commitSyncResult(context, (data) =>
    applySync(data, { ...response, marketDetails: marketDetails ?? [] }, requestedAt),
  );

  progress.heldEpics = new Set(heldEpics);
  if (marketDetails === null) progress.marketDetailsFetchedAt = null;
  else if (isExpired) progress.marketDetailsFetchedAt = requestedAt;
}
