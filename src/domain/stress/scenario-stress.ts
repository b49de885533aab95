import { findAssetClass, findCurrencyPair, type CurrencyPair } from './asset-class';
import type { BuiltInMove, BuiltInTarget } from './built-in-scenarios';
import { convertPercentToMove, MAX_MOVE_PERCENT } from '../risk/move';
import { findCountry, isNamedMarket } from './named-markets';
import { MOVE_TOLERANCE, removeFloatError } from '../risk/precision';
import type { ProjectedMarket } from '../risk/projection-model';
import { evaluateStress, prepareStress, type StressInput, type StressResult } from './stress-test';
import { convertPercentToFraction } from '../risk/thresholds';
import { createExcessPaths, findWorstMove, projectMarket } from '../risk/worst-move';

/** A move of a built-in scenario, or of a saved one, which has no `basis`. */
type Move = Pick<BuiltInMove, 'target' | 'movePercent'> & Partial<Pick<BuiltInMove, 'basis'>>;

export interface MovedMarket {
  market: ProjectedMarket;
  movePercent: number;
  isAssumed: boolean;
}

export interface ScenarioResult extends StressResult {
  movedMarkets: MovedMarket[];
}

interface ResolvedMove {
  move: number;
  isAssumed: boolean;
}

function resolveMove({ movePercent, basis }: Move): ResolvedMove {
  return { move: convertPercentToMove(Number(movePercent)), isAssumed: basis === 'assumed' };
}

function findMove(moves: readonly Move[], isMatch: (target: BuiltInTarget) => boolean) {
  const move = moves.find(({ target }) => isMatch(target));
  return move && resolveMove(move);
}

/** A pair is the price of its base currency in its quote currency, so the two moves divide. */
function combinePairMoves(base: ResolvedMove | undefined, quote: ResolvedMove | undefined) {
  if (!quote) return base;
  const maxMove = MAX_MOVE_PERCENT / 100;
  const move = quote.move > -1 ? (1 + (base?.move ?? 0)) / (1 + quote.move) - 1 : maxMove;
  return { move, isAssumed: quote.isAssumed || base?.isAssumed === true };
}

function findPairMove(moves: readonly Move[], { base, quote }: CurrencyPair) {
  const findNamedPair = (first: string, second: string) =>
    findMove(
      moves,
      (target) =>
        target.kind === 'currencyPair' &&
        target.pair.base === first &&
        target.pair.quote === second,
    );
  const findCurrency = (currency: string) =>
    findMove(moves, (target) => target.kind === 'currency' && target.currency === currency);
  return (
    combinePairMoves(findNamedPair(base, quote), findNamedPair(quote, base)) ??
    combinePairMoves(findCurrency(base), findCurrency(quote))
  );
}

function findOwnMove(moves: readonly Move[], market: ProjectedMarket) {
  return findMove(
    moves,
    (target) =>
      (target.kind === 'market' && target.marketKey === market.key) ||
      (target.kind === 'namedMarket' && isNamedMarket(market, target.market)),
  );
}

function findGroupMove(moves: readonly Move[], market: ProjectedMarket) {
  const pair = findCurrencyPair(market);
  if (pair) return findPairMove(moves, pair);
  const assetClass = findAssetClass(market);
  const shareCountry = assetClass === 'share' ? findCountry(market) : null;
  return findMove(
    moves,
    (target) =>
      (target.kind === 'assetClass' && target.assetClass === assetClass) ||
      (target.kind === 'countryShares' && target.country === shareCountry),
  );
}

function findAdverseMove(moves: readonly Move[], market: ProjectedMarket, input: StressInput) {
  const limit = findMove(moves, ({ kind }) => kind === 'worstMove');
  if (!limit) return undefined;
  const threshold = convertPercentToFraction(input.thresholds.marginCallPercent);
  const paths = createExcessPaths(projectMarket(market, input.options), threshold);
  // The tolerance includes a level that lies exactly at the limit.
  const move = findWorstMove(paths, limit.move + MOVE_TOLERANCE);
  return { ...limit, move: Math.sign(move) * Math.min(Math.abs(move), limit.move) };
}

/** Projects a built-in or saved scenario. A market's own move overrides that of its group. */
export function stressScenario(
  input: StressInput,
  { moves }: { moves: readonly Move[] },
): ScenarioResult {
  const moveByMarket = new Map<ProjectedMarket, ResolvedMove>();
  for (const market of input.model.marketByKey.values()) {
    const resolved =
      findOwnMove(moves, market) ??
      findGroupMove(moves, market) ??
      findAdverseMove(moves, market, input);
    if (resolved && resolved.move !== 0) moveByMarket.set(market, resolved);
  }
  const prepared = prepareStress(input, (market) => moveByMarket.get(market)?.move ?? 0);
  return {
    ...evaluateStress(prepared, 1),
    movedMarkets: [...moveByMarket].map(([market, { move, isAssumed }]) => ({
      market,
      movePercent: removeFloatError(move * 100),
      isAssumed,
    })),
  };
}
