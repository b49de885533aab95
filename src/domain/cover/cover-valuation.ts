import type { Decimal } from '../decimal';
import { mapFigure, type Figure } from '../figure';
import {
  convertMoneyToDecimal,
  createMoneyFromMinorUnits,
  getMinorUnits,
  type Money,
} from '../money';
import type { PositionValuation } from '../valuation/position-valuation';

export interface CoverValuation {
  /** The stored amount. */
  amount: Money;
  /** The amount that counts as set aside: `amount`, capped at the notional. */
  effectiveAmount: Money;
  isCapped: boolean;
  /** The part of `effectiveAmount` that IG does not already hold as margin. */
  amountAboveMargin: Money;
  isBelowMargin: boolean;
  /** Null when the position has no notional that cover can be a share of. */
  ratios: { coverPercent: number; leverage: number } | null;
  /** The running loss as a share of `amount`, or null when the position is not known to lose. */
  lossPercentOfCover: number | null;
}

/** Returns the notional that cover % and leverage refer to, or null when there is none. */
export function getCoverBase({ terms, notional }: PositionValuation): Money | null {
  const hasBase = terms.isLinear && notional.isKnown && getMinorUnits(notional.value) > 0;
  return hasBase ? notional.value : null;
}

/** Returns the most that counts as cover, or null without a live price and a known notional. */
export function getCoverCap(valuation: PositionValuation): Money | null {
  return valuation.price.source === 'live' ? getCoverBase(valuation) : null;
}

/** Compares minor units directly, because a bulk edit values every cover on each keystroke. */
export function valueCover(valuation: PositionValuation, amount: Money): CoverValuation {
  const { margin, profitLoss, terms } = valuation;
  const cap = getCoverCap(valuation);
  const base = getCoverBase(valuation);
  const isCapped = cap !== null && getMinorUnits(cap) < getMinorUnits(amount);
  const effectiveAmount = isCapped ? cap : amount;
  const effectiveMinorUnits = getMinorUnits(effectiveAmount);
  // An unknown margin counts as 0, so the whole cover is deducted from free funds.
  const marginMinorUnits = margin.isKnown ? getMinorUnits(margin.value) : 0;
  const lossMinorUnits = profitLoss.isKnown ? -getMinorUnits(profitLoss.value) : 0;
  return {
    amount,
    effectiveAmount,
    isCapped,
    amountAboveMargin: createMoneyFromMinorUnits(
      Math.max(0, effectiveMinorUnits - marginMinorUnits),
      terms.accountCurrency,
    ),
    isBelowMargin: effectiveMinorUnits < marginMinorUnits,
    ratios: base && {
      coverPercent: (effectiveMinorUnits * 100) / getMinorUnits(base),
      leverage: getMinorUnits(base) / effectiveMinorUnits,
    },
    lossPercentOfCover: lossMinorUnits > 0 ? (lossMinorUnits * 100) / getMinorUnits(amount) : null,
  };
}

/**
 * Returns the price at which the loss from the opening level equals `amount`.
 * The value is null when even a fall to zero loses less than `amount`.
 */
export function calculateCoverEndPrice(
  { terms }: Pick<PositionValuation, 'terms'>,
  amount: Money,
): Figure<Decimal | null> {
  return mapFigure(terms.unitValue, (unitValue) => {
    const priceDistance = convertMoneyToDecimal(amount).dividedBy(unitValue);
    const price = terms.level.minus(priceDistance.times(terms.sign));
    return price.isGreaterThan(0) ? price : null;
  });
}
