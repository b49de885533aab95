import type { MarketSearchResult, QuotedMarket } from '../domain/market';
import { needsUserAction, ProblemError } from '../domain/problem';
import { HOUR_MS, type Timestamp } from '../domain/time';
import { selectAccount, selectPauseSeconds, type AppState } from './app-state';
import type { AppStore } from './app-store';
import type { BrokerLink } from './broker-link';
import { runBrokerTask } from './broker-task';

interface CachedSearch {
  results: Promise<MarketSearchResult[]>;
  expiresAt: Timestamp;
}

/** Dated contracts expire and are replaced, so results are not kept for ever. */
const SEARCH_CACHE_DURATION_MS = HOUR_MS;

/** Keyed by link, so that Disconnect discards the results. */
const searchCacheByLink = new WeakMap<BrokerLink, Map<string, CachedSearch>>();

/** True while a request would be rejected without being sent. */
export function selectAreRequestsBlocked(state: AppState): boolean {
  return selectPauseSeconds(state) > 0 || needsUserAction(state.problem);
}

function getSelectedAccountId(app: AppStore): string {
  const account = selectAccount(app.state.getState());
  if (!account) throw new ProblemError('disconnected');
  return account.accountId;
}

/** Repeats no request that is in flight or has succeeded, so the quotes may be out of date. */
export async function searchMarkets(
  app: AppStore,
  searchTerm: string,
): Promise<MarketSearchResult[]> {
  const accountId = getSelectedAccountId(app);
  const now = app.services.clock.getTime();
  const cache = searchCacheByLink.get(app.link) ?? new Map<string, CachedSearch>();
  searchCacheByLink.set(app.link, cache);

  const cacheKey = `${accountId} ${searchTerm}`;
  const cachedSearch = cache.get(cacheKey);
  if (cachedSearch && now < cachedSearch.expiresAt) return cachedSearch.results;

  const results = runBrokerTask(app, app.link, accountId, (session) =>
    session.searchMarkets(searchTerm),
  );
  cache.set(cacheKey, { results, expiresAt: now + SEARCH_CACHE_DURATION_MS });
  results.catch(() => cache.delete(cacheKey));
  return results;
}

/** Resolves to null when IG has no details for `epic`. */
export async function fetchMarket(app: AppStore, epic: string): Promise<QuotedMarket | null> {
  const markets = await runBrokerTask(app, app.link, getSelectedAccountId(app), (session) =>
    session.getMarkets([epic]),
  );
  return markets.find((market) => market.details.instrument.epic === epic) ?? null;
}
