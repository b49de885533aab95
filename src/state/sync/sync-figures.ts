import type { Deal } from '../../domain/deal';
import type { MarketDetails } from '../../domain/market';
import { ProblemError } from '../../domain/problem';
import { applySync } from '../../domain/sync/apply-sync';
import { MINUTE_MS } from '../../domain/time';
import type { BrokerSession } from '../../services';
import { commitSyncResult, requestFromBroker, type SyncContext } from './sync-context';

const MARKET_DETAILS_INTERVAL_MS = 10 * MINUTE_MS;

async function fetchAccount(session: BrokerSession, accountId: string) {
  const [listings, positions, orders] = await Promise.all([
    session.getAccounts(),
    session.getPositions(),
    session.getOrders(),
  ]);
  const listing = listings.find(({ account }) => account.accountId === accountId);
  if (!listing) throw new ProblemError('accountUnavailable');
  if (!listing.funds) throw new ProblemError('invalidResponse');
  return { account: listing.account, funds: listing.funds, positions, orders };
}

/** Returns the epics whose details are due: new ones at once, and all of them every 10 minutes. */
function findDueEpics({ app, progress }: SyncContext, heldEpics: readonly string[]): string[] {
  const ageMs = app.services.clock.getTime() - progress.marketDetailsFetchedAt;
  return heldEpics.filter(
    (epic) => ageMs >= MARKET_DETAILS_INTERVAL_MS || !progress.requestedEpics.has(epic),
  );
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

/** Fetches the account, its positions and orders and any due market details, and stores them. */
export async function syncFigures(context: SyncContext): Promise<void> {
  const { app, account, progress } = context;
  const response = await requestFromBroker(context, (s) => fetchAccount(s, account.accountId));
  const receivedAt = app.services.clock.getTime();

  const heldEpics = listEpics([...response.positions.deals, ...response.orders.deals]);
  const dueEpics = findDueEpics(context, heldEpics);
  const marketDetails = await fetchMarketDetails(context, dueEpics);

  await commitSyncResult(context, (data) =>
    applySync(data, { ...response, marketDetails: marketDetails ?? [] }, receivedAt),
  );

  // The snapshot keeps details only for held markets, so the others count as new if they return.
  const requestedEpics = heldEpics.filter((e) => marketDetails || progress.requestedEpics.has(e));
  progress.requestedEpics = new Set(requestedEpics);
  if (marketDetails && dueEpics.length === heldEpics.length) {
    progress.marketDetailsFetchedAt = receivedAt;
  }
}
