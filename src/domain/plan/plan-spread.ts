import type { Decimal } from '../decimal';
import type { Quote } from '../market';
import { convertMoneyToDecimal, createMoney, type Money } from '../money';
import { getClosingPrice, getOpeningPrice } from '../valuation/price';
import type { PlanTerms } from './plan-terms';

/** Below this share of the amount, the spread is smaller than the price's movement before a deal. */
const MIN_MATERIAL_SPREAD_FRACTION = 0.01;

/** Applies the quoted spread to the plan's price, which the user may have typed. */
export function calculateClosingPrice(
  { details, direction, price }: PlanTerms,
  quote: Quote,
): Decimal {
  const deal = { instrument: details.instrument, direction, quote };
  const openingPrice = getOpeningPrice(deal);
  const closingPrice = getClosingPrice(deal);
  return openingPrice && closingPrice ? price.times(closingPrice).dividedBy(openingPrice) : price;
}

/** Returns the loss that the position shows as it opens, or null when that is not material. */
export function calculateSpreadCost(plan: {
  terms: PlanTerms;
  quote: Quote;
  amount: Money;
  exposure: Money;
}): Money | null {
  const { terms, quote, amount, exposure } = plan;
  const spread = terms.price.minus(calculateClosingPrice(terms, quote)).abs();
  const cost = convertMoneyToDecimal(exposure).times(spread).dividedBy(terms.price);
  const minCost = convertMoneyToDecimal(amount).times(MIN_MATERIAL_SPREAD_FRACTION);
  return cost.isLessThan(minCost) ? null : createMoney(cost, terms.contract.accountCurrency);
}
