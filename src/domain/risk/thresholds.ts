import { applyPercent, Decimal, type DecimalString } from '../decimal';
import { convertMoneyToDecimal } from '../money';
import type { Thresholds } from '../settings';
import type { AccountValuation } from '../valuation/account-valuation';
import type { ByThreshold } from './distance';

export type MarginState = 'fine' | 'marginCall' | 'closeOut';

export const MAX_THRESHOLD_PERCENT = 1000;

export interface ThresholdError {
  field: keyof Thresholds;
  reason: 'notAboveZero' | 'aboveMaximum' | 'notBelowMarginCall';
}

/** Returns the first violation of `0 < close-out < margin call <= 1,000`, or null. */
export function validateThresholds(thresholds: Thresholds): ThresholdError | null {
  for (const field of ['marginCallPercent', 'closeOutPercent'] as const) {
    const percent = new Decimal(thresholds[field]);
    if (!percent.isGreaterThan(0)) return { field, reason: 'notAboveZero' };
    if (percent.isGreaterThan(MAX_THRESHOLD_PERCENT)) return { field, reason: 'aboveMaximum' };
  }
  return new Decimal(thresholds.closeOutPercent).isLessThan(thresholds.marginCallPercent)
    ? null
    : { field: 'closeOutPercent', reason: 'notBelowMarginCall' };
}

/** Converts a percentage to a fraction: "50" is 0.5. */
export function convertPercentToFraction(percent: DecimalString | number): number {
  return Number(percent) / 100;
}

/** Calls `calculate` with each threshold as a fraction. */
export function mapThresholds<T>(
  thresholds: Thresholds,
  calculate: (threshold: number) => T,
): ByThreshold<T> {
  return {
    marginCall: calculate(convertPercentToFraction(thresholds.marginCallPercent)),
    closeOut: calculate(convertPercentToFraction(thresholds.closeOutPercent)),
  };
}

/** Returns the exact `equity - threshold * margin` of IG's own figures. */
export function calculateExcessEquity(
  { equity, marginUsed }: AccountValuation,
  thresholdPercent: DecimalString,
): Decimal {
  const requiredEquity = applyPercent(convertMoneyToDecimal(marginUsed), thresholdPercent);
  return convertMoneyToDecimal(equity).minus(requiredEquity);
}

export function calculateMarginState(
  valuation: AccountValuation,
  thresholds: Thresholds,
): MarginState {
  if (valuation.marginLevelPercent === null) return 'fine';
  const isReached = (percent: DecimalString) =>
    calculateExcessEquity(valuation, percent).isLessThanOrEqualTo(0);
  if (isReached(thresholds.closeOutPercent)) return 'closeOut';
  return isReached(thresholds.marginCallPercent) ? 'marginCall' : 'fine';
}
