import { Decimal } from '../decimal';
import { isSupportedCurrency } from '../money';
import { findCurrencyPair } from './asset-class';
import type { BuiltInScenario } from './built-in-scenarios';
import type { ProjectedMarket } from '../risk/projection-model';
import { ASSET_CLASSES, type MoveTarget, type ScenarioMove } from './scenario';
import type { MovedMarket } from './scenario-stress';

const MAJOR_CURRENCIES = ['GBP', 'USD', 'EUR', 'JPY', 'CHF', 'AUD', 'CAD', 'NZD'];
const COPIED_MOVE_DECIMALS = 2;

function createMarketTarget({ key, instrument }: ProjectedMarket): MoveTarget {
  return { kind: 'market', marketKey: key, marketName: instrument.name };
}

/** Returns what a saved scenario can move: asset classes, then `markets`, then currencies. */
export function listMoveTargets(markets: readonly ProjectedMarket[]): MoveTarget[] {
  const heldCurrencies = markets
    .flatMap((market) => findCurrencyPair(market) ?? [])
    .flatMap(({ base, quote }) => [base, quote])
    .filter(isSupportedCurrency);
  const currencies = [...new Set([...heldCurrencies, ...MAJOR_CURRENCIES])];
  return [
    ...ASSET_CLASSES.map((assetClass): MoveTarget => ({ kind: 'assetClass', assetClass })),
    ...markets.map(createMarketTarget),
    ...currencies.map((currency): MoveTarget => ({ kind: 'currency', currency })),
  ];
}

/**
 * Returns moves that a saved scenario can hold. Asset-class moves are kept. A scenario with any
 * other target becomes one move for each of `movedMarkets`.
 */
export function copyBuiltInMoves(
  { moves }: BuiltInScenario,
  movedMarkets: readonly MovedMarket[],
): ScenarioMove[] {
  const classMoves = moves.flatMap(({ target, movePercent }) =>
    target.kind === 'assetClass' ? [{ target, movePercent }] : [],
  );
  if (classMoves.length === moves.length) return classMoves;
  return movedMarkets.map(({ market, movePercent }) => ({
    target: createMarketTarget(market),
    movePercent: new Decimal(movePercent).decimalPlaces(COPIED_MOVE_DECIMALS).toFixed(),
  }));
}
