import type { WorkingOrder } from '../deal';
import { Decimal } from '../decimal';
import { createKnown, createUnknown, type Figure } from '../figure';
import type { Money } from '../money';
import {
  calculatePoints,
  calculatePremium,
  calculateStopProfitLoss,
  type DealTerms,
} from './deal-terms';
import { calculateMargin } from './margin';
import { getOpeningPrice } from './price';

/** From the market to the order level. Both values are negative when the level is below it. */
export interface OrderDistance {
  points: Decimal;
  /** Null for an option that is quoted at 0. */
  percent: number | null;
}

export interface OrderValuation {
  order: WorkingOrder;
  terms: DealTerms;
  margin: Figure<Money>;
  distance: Figure<OrderDistance>;
}

function calculateGuaranteedStopProfitLoss(order: WorkingOrder, terms: DealTerms) {
  if (!order.isStopGuaranteed || order.stopDistancePoints === null) return null;
  const priceDistance = new Decimal(order.stopDistancePoints).dividedBy(terms.scalingFactor);
  const stopLevel = terms.level.minus(priceDistance.times(terms.sign));
  return calculateStopProfitLoss(terms, stopLevel, calculatePremium(terms));
}

function calculateDistance(order: WorkingOrder, terms: DealTerms): Figure<OrderDistance> {
  const price = getOpeningPrice(order);
  if (!price) return createUnknown('priceUnavailable');
  return createKnown({
    points: calculatePoints(terms, price, terms.level),
    percent: price.isZero() ? null : (terms.level.minus(price).toNumber() / price.toNumber()) * 100,
  });
}

export function valueOrder(
  order: WorkingOrder,
  terms: DealTerms,
  filledSize: Decimal,
): OrderValuation {
  return {
    order,
    terms,
    margin: calculateMargin({
      terms,
      price: terms.level,
      filledSize,
      guaranteedStopProfitLoss: calculateGuaranteedStopProfitLoss(order, terms),
    }),
    distance: calculateDistance(order, terms),
  };
}
