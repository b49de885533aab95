import { ProblemError } from '../../domain/problem';
import { applySync } from '../../domain/sync/apply-sync';
import { expireDetails } from '../../domain/sync/expire-details';
import { stabilizeDealIds } from '../../domain/sync/shared-deal-ids';
import type { BrokerSession } from '../../services';
import { fetchMarketDetails } from './fetch-market-details';
import { commitSyncResult, requestFromBroker, type SyncContext } from './sync-context';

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

/** Fetches the account, its positions, its orders and any due market details, and stores them. */
export async function syncFigures(context: SyncContext): Promise<void> {
  const { requestedAt, ...response } = await requestFromBroker(context, (session) =>
    fetchAccount(context, session),
  );
  const deals = [...response.positions.deals, ...response.orders.deals];
  const { details, nextSchedule } = await fetchMarketDetails(context, deals, requestedAt);

  await commitSyncResult(context, (data) => {
    const positions = stabilizeDealIds(data, response.positions);
    const { marketDetails, detailsFetchedAtByEpic } = expireDetails(data, details, requestedAt);
    const syncedData = applySync(data, { ...response, positions, marketDetails }, requestedAt);
    return { ...syncedData, detailsFetchedAtByEpic };
  });
  context.progress.detailsSchedule = nextSchedule;
}
