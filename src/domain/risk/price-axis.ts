import { calculateCoverEndPrice } from '../cover/cover-valuation';
import type { Money } from '../money';
import type { PositionValuation } from '../valuation/position-valuation';
import type { PositionDistance } from './distance';
import type { PositionRisk } from './position-risk';
import { removeFloatError } from './precision';

export type PriceLevelKind = 'closeOut' | 'marginCall' | 'coverEnd' | 'stop' | 'now' | 'takeProfit';

export interface PriceLevel {
  kind: PriceLevelKind;
  price: number;
  /** From the current price. Both are negative for a level below it. */
  points: number;
  movePercent: number;
}

function getTriggerPrice(distance: PositionDistance, currentPrice: number): number | undefined {
  if (distance.kind === 'atThreshold') return currentPrice;
  return distance.kind === 'reachable' ? distance.triggerPrice : undefined;
}

function getCoverEndPrice(valuation: PositionValuation, cover: Money | null): number | undefined {
  const price = cover && calculateCoverEndPrice(valuation, cover);
  return price?.isKnown ? price.value?.toNumber() : undefined;
}

/** Returns the levels that a position has, lowest price first. Empty at a price of 0. */
export function listPriceLevels(
  valuation: PositionValuation,
  risk: PositionRisk,
  cover: Money | null,
): PriceLevel[] {
  const currentPrice = valuation.price.value.toNumber();
  if (currentPrice <= 0) return [];
  const scalingFactor = valuation.terms.scalingFactor.toNumber();
  const prices: [PriceLevelKind, number | undefined][] = [
    ['closeOut', getTriggerPrice(risk.closeOut, currentPrice)],
    ['marginCall', getTriggerPrice(risk.marginCall, currentPrice)],
    ['coverEnd', getCoverEndPrice(valuation, cover)],
    ['stop', valuation.stop?.level.toNumber()],
    ['now', currentPrice],
    ['takeProfit', valuation.limit?.level.toNumber()],
  ];
  return prices
    .flatMap(([kind, price]) => (price === undefined ? [] : [{ kind, price }]))
    .map(({ kind, price }) => ({
      kind,
      price,
      points: removeFloatError((price - currentPrice) * scalingFactor),
      movePercent: removeFloatError(((price - currentPrice) / currentPrice) * 100),
    }))
    .sort((a, b) => a.price - b.price);
}
