import { add, isNegative, minimum, subtract } from 'dinero.js';
import { createKnown, createUnknown, type Figure } from '../figure';
import { clampToZero, negateMoney, sumMoney, type Money } from '../money';
import type { AccountValuation } from '../valuation/account-valuation';
import type { CoverValuation } from './cover-valuation';

type CoverAmounts = Pick<CoverValuation, 'effectiveAmount' | 'amountAboveMargin'>;

interface CoverTotals {
  /** "Set aside". */
  totalCover: Money;
  totalAboveMargin: Money;
}

export interface FreeFunds extends CoverTotals {
  /** Negative when there is a shortfall. */
  netFreeFunds: Money;
  /** "Free to trade": `netFreeFunds`, and at least 0. */
  freeFunds: Money;
  /** `marginCall` means that the account would be short even without any cover. */
  shortfall: { amount: Money; cause: 'cover' | 'marginCall' } | null;
  /** "Margin not covered": the rest of the equity, which makes Home's breakdown add up. */
  uncoveredMargin: Money;
  /** Can be negative. */
  freeFundsAfterOrders: Figure<Money>;
  /** How much more than is free the orders with a known margin need, or null if they fit. */
  orderShortfall: Money | null;
}

function sumCovers(valuation: AccountValuation, covers: readonly CoverAmounts[]): CoverTotals {
  const { currency } = valuation.account;
  return {
    totalCover: sumMoney(
      covers.map((cover) => cover.effectiveAmount),
      currency,
    ),
    totalAboveMargin: sumMoney(
      covers.map((cover) => cover.amountAboveMargin),
      currency,
    ),
  };
}

function calculateOrderFigures(valuation: AccountValuation, netFreeFunds: Money) {
  const { orders, marginComparison, unreadableOrderCount } = valuation;
  const remainder = marginComparison.isOrderMarginHeld
    ? netFreeFunds
    : subtract(netFreeFunds, marginComparison.orderMargin);
  const isEveryMarginKnown =
    unreadableOrderCount === 0 && orders.every(({ margin }) => margin.isKnown);
  return {
    freeFundsAfterOrders: isEveryMarginKnown
      ? createKnown(remainder)
      : createUnknown('orderMarginUnknown'),
    orderShortfall: orders.length > 0 && isNegative(remainder) ? negateMoney(remainder) : null,
  };
}

function calculateFromTotals(valuation: AccountValuation, totals: CoverTotals): FreeFunds {
  const { available, equity } = valuation;
  const equityAfterCover = subtract(equity, totals.totalCover);
  // The second bound applies to a hedge, for which IG holds less than the calculated margins.
  const netFreeFunds = minimum([subtract(available, totals.totalAboveMargin), equityAfterCover]);
  const cause = isNegative(minimum([available, equity])) ? 'marginCall' : 'cover';
  return {
    ...totals,
    netFreeFunds,
    freeFunds: clampToZero(netFreeFunds),
    shortfall: isNegative(netFreeFunds) ? { amount: negateMoney(netFreeFunds), cause } : null,
    uncoveredMargin: subtract(equityAfterCover, netFreeFunds),
    ...calculateOrderFigures(valuation, netFreeFunds),
  };
}

export function calculateFreeFunds(
  valuation: AccountValuation,
  covers: readonly CoverAmounts[],
): FreeFunds {
  return calculateFromTotals(valuation, sumCovers(valuation, covers));
}

/** The cover of one position before and after an edit. Null is no cover. */
export interface CoverChange {
  before: CoverAmounts | null;
  after: CoverAmounts | null;
}

/** Returns the free funds after `changes`, in time that is proportional to their count. */
export function previewFreeFunds(
  valuation: AccountValuation,
  current: FreeFunds,
  changes: readonly CoverChange[],
): FreeFunds {
  const removed = sumCovers(
    valuation,
    changes.flatMap(({ before }) => before ?? []),
  );
  const added = sumCovers(
    valuation,
    changes.flatMap(({ after }) => after ?? []),
  );
  const adjustTotal = (key: keyof CoverTotals) =>
    add(subtract(current[key], removed[key]), added[key]);
  return calculateFromTotals(valuation, {
    totalCover: adjustTotal('totalCover'),
    totalAboveMargin: adjustTotal('totalAboveMargin'),
  });
}
