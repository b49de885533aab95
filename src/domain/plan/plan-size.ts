import { lessThanOrEqual } from 'dinero.js';
import type { CoverRatio } from '../cover/cover-entry';
import { Decimal, ONE } from '../decimal';
import { convertMoneyToDecimal, createMoney, getMinorUnitDigits, type Money } from '../money';
import { calculatePlanMargin, type Fraction, type PlanTerms } from './plan-terms';

const LEVERAGE_DECIMALS = 2;
const LEVERAGE_STEP = ONE.shiftedBy(-LEVERAGE_DECIMALS);
const HUNDRED = new Decimal(100);

function getLeverageFraction({ field, value }: CoverRatio): Fraction {
  return field === 'leverage'
    ? { numerator: value, denominator: ONE }
    : { numerator: HUNDRED, denominator: value };
}

export function calculateLeverage(ratio: CoverRatio): Decimal {
  const { numerator, denominator } = getLeverageFraction(ratio);
  return numerator.dividedBy(denominator);
}

/** Returns the size that an amount of 1 pays for. */
function calculateUnitSize({ unitExposure }: PlanTerms, ratio: CoverRatio): Fraction {
  const leverage = getLeverageFraction(ratio);
  return {
    numerator: leverage.numerator.times(unitExposure.denominator),
    denominator: leverage.denominator.times(unitExposure.numerator),
  };
}

/** Returns the size rounded down exactly to the step. It can be below the minimum, or 0. */
export function calculateSize(terms: PlanTerms, amount: Money, ratio: CoverRatio): Decimal {
  const { numerator, denominator } = calculateUnitSize(terms, ratio);
  return convertMoneyToDecimal(amount)
    .times(numerator)
    .dividedToIntegerBy(denominator.times(terms.sizeStep))
    .times(terms.sizeStep);
}

/** Returns `amount`, or if it is too small, the least amount that reaches the minimum size. */
export function raiseToMinAmount(terms: PlanTerms, amount: Money, ratio: CoverRatio): Money {
  const { accountCurrency } = terms.contract;
  const digits = getMinorUnitDigits(accountCurrency);
  const { numerator, denominator } = calculateUnitSize(terms, ratio);
  const dividend = terms.minSize.times(denominator).shiftedBy(digits);
  const quotient = dividend.dividedToIntegerBy(numerator);
  const minorUnits = quotient.times(numerator).isEqualTo(dividend) ? quotient : quotient.plus(1);
  const minAmount = minorUnits.shiftedBy(-digits);
  return createMoney(Decimal.max(minAmount, convertMoneyToDecimal(amount)), accountCurrency);
}

/** Uses the unrounded size, so that 5% margin gives 20× and not what a coarse step lets pass. */
function isLeverageCovered(terms: PlanTerms, amount: Money, leverage: Decimal): boolean {
  const ratio: CoverRatio = { field: 'leverage', value: leverage };
  const requiredAmount = raiseToMinAmount(terms, amount, ratio);
  const { numerator, denominator } = calculateUnitSize(terms, ratio);
  const size = convertMoneyToDecimal(requiredAmount).times(numerator).dividedBy(denominator);
  return lessThanOrEqual(calculatePlanMargin(terms, size), requiredAmount);
}

/**
 * Returns the highest leverage below `refusedRatio` whose margin the amount covers, after the
 * amount is raised to reach the minimum size. Tiers make margin non-linear, so it bisects.
 */
export function findMaxLeverage(
  terms: PlanTerms,
  amount: Money,
  refusedRatio: CoverRatio,
): Decimal {
  // A margin rate is at most 100%, so a leverage of 1 is always covered.
  let covered = ONE;
  let refused = calculateLeverage(refusedRatio).decimalPlaces(LEVERAGE_DECIMALS, Decimal.ROUND_UP);
  while (refused.minus(covered).isGreaterThan(LEVERAGE_STEP)) {
    const middle = covered.plus(refused).dividedBy(2).decimalPlaces(LEVERAGE_DECIMALS);
    if (isLeverageCovered(terms, amount, middle)) covered = middle;
    else refused = middle;
  }
  return covered;
}
