import { createKnown, createUnknown, type Figure } from '../figure';
import { convertMoneyToNumber } from '../money';
import type { OrderValuation } from '../valuation/order-valuation';
import type { PositionValuation } from '../valuation/position-valuation';
import { getClosingPrice, getOpeningPrice } from '../valuation/price';

export type ExitKind = 'takeProfit' | 'guaranteedStop' | 'stop';

export interface ProjectedExit {
  kind: ExitKind;
  level: number;
  /** The fractional move that takes the price to `level`. */
  move: number;
  premium: number;
}

/** Amounts are in major units of the account currency. */
export interface ProjectedPosition {
  dealId: string;
  marketName: string;
  price: number;
  /** The notional, negative for a sell. A move `x` changes equity by `exposure * x`. */
  exposure: number;
  /** 0 when unknown: the margin in use then neither grows nor is released for this position. */
  margin: number;
  /** The margin that an exit releases. */
  releasableMargin: number;
  /** Only those that the price has not yet reached, so at most one in each direction. */
  exits: ProjectedExit[];
}

export interface ProjectedOrder {
  dealId: string;
  marketName: string;
  /** The current closing price. */
  price: number;
  level: number;
  /** The fractional move that takes the opening side of the quote to `level`. */
  fillMove: number;
  /** The fractional move that takes the closing side of the quote to `level`. */
  breakEvenMove: number;
  /** The notional at the current closing price, negative for a sell. */
  exposure: number;
  margin: number;
  /** The margin that a fill adds to the margin in use. */
  addedMargin: number;
}

function calculateMove(price: number, level: number): number {
  return (level - price) / price;
}

function listPendingExits({ terms, stop, limit }: PositionValuation, price: number) {
  const exits: ProjectedExit[] = [];
  if (limit) {
    const level = limit.level.toNumber();
    const move = calculateMove(price, level);
    if (move * terms.sign > 0) exits.push({ kind: 'takeProfit', level, move, premium: 0 });
  }
  if (stop) {
    const level = stop.level.toNumber();
    const move = calculateMove(price, level);
    // A guaranteed stop whose premium is unknown is treated as an ordinary stop.
    const premium = stop.premium?.isKnown ? stop.premium.value.toNumber() : null;
    const kind = premium === null ? 'stop' : 'guaranteedStop';
    if (move * terms.sign < 0) exits.push({ kind, level, move, premium: premium ?? 0 });
  }
  return exits;
}

export function createProjectedPosition(
  valuation: PositionValuation,
  isHedgeOffset: boolean,
): Figure<ProjectedPosition> {
  const { terms, exactNotional } = valuation;
  if (!terms.isLinear) return createUnknown('notLinear');
  if (!exactNotional.isKnown) return exactNotional;
  const price = valuation.price.value.toNumber();
  if (price <= 0) return createUnknown('priceUnavailable');

  const margin = valuation.margin.isKnown ? convertMoneyToNumber(valuation.margin.value) : 0;
  return createKnown({
    dealId: valuation.position.dealId,
    marketName: valuation.position.instrument.name,
    price,
    exposure: terms.sign * exactNotional.value.toNumber(),
    margin,
    releasableMargin: isHedgeOffset ? 0 : margin,
    exits: listPendingExits(valuation, price),
  });
}

export function createProjectedOrder(
  valuation: OrderValuation,
  isOrderMarginHeld: boolean,
): Figure<ProjectedOrder> {
  const { order, terms } = valuation;
  if (!valuation.margin.isKnown) return valuation.margin;
  if (!terms.unitValue.isKnown) return terms.unitValue;
  const openingPrice = getOpeningPrice(order)?.toNumber();
  // Without its closing side the spread is unknown, but the order can still open.
  const closingPrice = getClosingPrice(order)?.toNumber() ?? openingPrice;
  const level = terms.level.toNumber();
  if (!openingPrice || !closingPrice || level <= 0) return createUnknown('priceUnavailable');

  const margin = convertMoneyToNumber(valuation.margin.value);
  return createKnown({
    dealId: order.dealId,
    marketName: order.instrument.name,
    price: closingPrice,
    level,
    fillMove: calculateMove(openingPrice, level),
    breakEvenMove: calculateMove(closingPrice, level),
    exposure: terms.sign * terms.unitValue.value.toNumber() * closingPrice,
    margin,
    addedMargin: isOrderMarginHeld ? 0 : margin,
  });
}
