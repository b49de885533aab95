import { indexBy } from '../collections';
import { isLinearInstrument, type MarketSearchResult } from '../market';
import { matchesQuery } from '../search-query';
import type { AccountSnapshot } from '../stored-data';

/** Enough to name a market before its details have arrived. */
export type MarketChoice = Pick<MarketSearchResult, 'epic' | 'name' | 'expiry'>;

/** The entries that the planner opens with. */
export interface PlanDraft {
  market: MarketChoice;
  amountText: string;
}

export interface MarketOptions {
  heldMarkets: MarketSearchResult[];
  /** The search results that are not in `heldMarkets`, in IG's order. */
  otherMarkets: MarketSearchResult[];
}

function removeDuplicates(markets: readonly MarketSearchResult[]): MarketSearchResult[] {
  return [...indexBy(markets, (market) => market.epic).values()];
}

/** Returns each held or ordered market that can be planned, once. */
export function listHeldMarkets({
  positions,
  orders,
}: Pick<AccountSnapshot, 'positions' | 'orders'>): MarketSearchResult[] {
  const markets = [...positions, ...orders].map(
    ({ instrument: { epic, name, type, expiry }, quote }) => ({ epic, name, type, expiry, quote }),
  );
  return removeDuplicates(markets).filter(isLinearInstrument);
}

/**
 * Offers the held markets first: all of them for an empty `searchTerm`, otherwise those that
 * match it by name or that IG found. Results that cannot be planned are left out.
 */
export function listMarketOptions(
  allHeldMarkets: readonly MarketSearchResult[],
  searchResults: readonly MarketSearchResult[],
  searchTerm: string,
): MarketOptions {
  const resultEpics = new Set(searchResults.map((market) => market.epic));
  const heldMarkets = allHeldMarkets.filter(
    (market) => resultEpics.has(market.epic) || matchesQuery(market.name, searchTerm),
  );

  const heldEpics = new Set(heldMarkets.map((market) => market.epic));
  const otherMarkets = removeDuplicates(searchResults)
    .filter(isLinearInstrument)
    .filter((market) => !heldEpics.has(market.epic));
  return { heldMarkets, otherMarkets };
}
