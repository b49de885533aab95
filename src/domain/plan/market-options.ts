import { indexBy } from '../collections';
import type { Deal } from '../deal';
import { isLinearInstrument, type MarketSearchResult } from '../market';

/** Enough to name a market before its details have arrived. */
export type MarketChoice = Pick<MarketSearchResult, 'epic' | 'name' | 'expiry'>;

export interface MarketOptions {
  heldMarkets: MarketSearchResult[];
  /** The search results that are not in `heldMarkets`, in IG's order. */
  otherMarkets: MarketSearchResult[];
}

function removeDuplicates(markets: readonly MarketSearchResult[]): MarketSearchResult[] {
  return [...indexBy(markets, (market) => market.epic).values()];
}

function matchesSearchTerm({ name }: MarketSearchResult, searchTerm: string): boolean {
  const words = searchTerm.toLowerCase().split(/\s+/);
  return words.every((word) => name.toLowerCase().includes(word));
}

/**
 * Offers the held markets first: all of them for an empty `searchTerm`, otherwise those that
 * match it by name or that IG found. Markets that cannot be planned are left out.
 */
export function listMarketOptions(
  deals: readonly Deal[],
  searchResults: readonly MarketSearchResult[],
  searchTerm: string,
): MarketOptions {
  const resultEpics = new Set(searchResults.map((market) => market.epic));
  const heldMarkets = removeDuplicates(
    deals.map(({ instrument: { epic, name, type, expiry }, quote }) => ({
      epic,
      name,
      type,
      expiry,
      quote,
    })),
  )
    .filter(isLinearInstrument)
    .filter((market) => resultEpics.has(market.epic) || matchesSearchTerm(market, searchTerm));

  const heldEpics = new Set(heldMarkets.map((market) => market.epic));
  const otherMarkets = removeDuplicates(searchResults)
    .filter(isLinearInstrument)
    .filter((market) => !heldEpics.has(market.epic));
  return { heldMarkets, otherMarkets };
}
