import { greaterThan, isPositive } from 'dinero.js';
import { findRatioError, type CoverRatio, type CoverRatioError } from '../cover/cover-entry';
import type { Decimal } from '../decimal';
import type { UnknownReason } from '../figure';
import type { MarketDetails } from '../market';
import { convertMoneyToDecimal, createMoney, type CurrencyCode, type Money } from '../money';
import { calculateLeverage, calculateSize, findMaxLeverage, raiseToMinAmount } from './plan-size';
import { calculatePlanMargin, type PlanTerms } from './plan-terms';

/** In minor units of up to 3 digits, this is still a safe integer. */
const MAX_EXPOSURE = 1_000_000_000_000;

/** Applying every suggestion that a refusal holds gives a plan that can be saved. */
export type PlanRefusal =
  /** No price, market details, contract size or exchange rate, or a market that is not linear. */
  | { kind: 'unavailable'; reason: UnknownReason }
  | { kind: 'amountNotPositive' }
  | { kind: 'invalidRatio'; error: CoverRatioError }
  | { kind: 'exposureAboveLimit'; maxExposure: Money }
  | {
      kind: 'belowMinSize';
      minSize: Decimal;
      /** With `currency`, gives `minSize` its unit. */
      details: MarketDetails;
      currency: CurrencyCode;
      requiredAmount: Money;
      /** Null unless the leverage must also come down. */
      maxLeverage: Decimal | null;
    }
  | {
      kind: 'marginAboveAmount';
      margin: Money;
      maxLeverage: Decimal;
      /** Null unless the amount must also rise, to reach the minimum size at `maxLeverage`. */
      requiredAmount: Money | null;
    };

function suggestLowerLeverage(terms: PlanTerms, amount: Money, ratio: CoverRatio) {
  const maxLeverage = findMaxLeverage(terms, amount, ratio);
  const requiredAmount = raiseToMinAmount(terms, amount, { field: 'leverage', value: maxLeverage });
  return { maxLeverage, requiredAmount };
}

function refuseBelowMinSize(terms: PlanTerms, amount: Money, ratio: CoverRatio): PlanRefusal {
  const requiredAmount = raiseToMinAmount(terms, amount, ratio);
  const margin = calculatePlanMargin(terms, calculateSize(terms, requiredAmount, ratio));
  const suggestion = greaterThan(margin, requiredAmount)
    ? suggestLowerLeverage(terms, amount, ratio)
    : { requiredAmount, maxLeverage: null };
  const { minSize, details, currency } = terms;
  return { kind: 'belowMinSize', minSize, details, currency, ...suggestion };
}

export function findPlanRefusal(
  terms: PlanTerms,
  amount: Money,
  ratio: CoverRatio,
): PlanRefusal | null {
  if (!isPositive(amount)) return { kind: 'amountNotPositive' };
  const error = findRatioError(ratio);
  if (error) return { kind: 'invalidRatio', error };
  if (convertMoneyToDecimal(amount).times(calculateLeverage(ratio)).isGreaterThan(MAX_EXPOSURE)) {
    const maxExposure = createMoney(MAX_EXPOSURE, terms.contract.accountCurrency);
    return { kind: 'exposureAboveLimit', maxExposure };
  }

  const size = calculateSize(terms, amount, ratio);
  if (size.isLessThan(terms.minSize)) return refuseBelowMinSize(terms, amount, ratio);
  const margin = calculatePlanMargin(terms, size);
  if (!greaterThan(margin, amount)) return null;

  const { maxLeverage, requiredAmount } = suggestLowerLeverage(terms, amount, ratio);
  return {
    kind: 'marginAboveAmount',
    margin,
    maxLeverage,
    requiredAmount: greaterThan(requiredAmount, amount) ? requiredAmount : null,
  };
}
