import { greaterThan, isPositive } from 'dinero.js';
import { applyPercent, Decimal } from '../decimal';
import { convertMoneyToDecimal, createMoney, type Money } from '../money';
import type { PositionValuation } from '../valuation/position-valuation';
import { getCoverBase, getCoverCap } from './cover-valuation';

export interface CoverRatio {
  field: 'coverPercent' | 'leverage';
  value: Decimal;
}

/** The one of the three linked fields that the user entered. */
export type CoverEntry = CoverRatio | { field: 'amount'; value: Decimal };

export type CoverRatioError = { kind: 'notPositive' | 'percentAbove100' | 'leverageBelow1' };

export type CoverEntryError =
  CoverRatioError | { kind: 'noNotional' } | { kind: 'aboveNotional'; notional: Money };

export type CoverEntryResult =
  { isValid: true; amount: Money } | { isValid: false; error: CoverEntryError };

export function findRatioError({ field, value }: CoverRatio): CoverRatioError | null {
  if (field === 'leverage') return value.isLessThan(1) ? { kind: 'leverageBelow1' } : null;
  if (value.isLessThanOrEqualTo(0)) return { kind: 'notPositive' };
  return value.isGreaterThan(100) ? { kind: 'percentAbove100' } : null;
}

/** Returns `ratio` as a cover percentage or as leverage: 25% is 4×. */
export function convertCoverRatio(ratio: CoverRatio, field: CoverRatio['field']): Decimal {
  return ratio.field === field ? ratio.value : new Decimal(100).dividedBy(ratio.value);
}

export function applyCoverRatio(notional: Money, { field, value }: CoverRatio): Decimal {
  const base = convertMoneyToDecimal(notional);
  return field === 'leverage' ? base.dividedBy(value) : applyPercent(base, value);
}

function validateAmount(valuation: PositionValuation, value: Decimal): CoverEntryResult {
  const amount = createMoney(value, valuation.terms.accountCurrency);
  if (!isPositive(amount)) return { isValid: false, error: { kind: 'notPositive' } };
  const cap = getCoverCap(valuation);
  if (cap && greaterThan(amount, cap)) {
    return { isValid: false, error: { kind: 'aboveNotional', notional: cap } };
  }
  return { isValid: true, amount };
}

/** Converts an entry in any of the linked fields to the amount that would be stored. */
export function resolveCoverEntry(
  valuation: PositionValuation,
  entry: CoverEntry,
): CoverEntryResult {
  if (entry.field === 'amount') return validateAmount(valuation, entry.value);
  const base = getCoverBase(valuation);
  if (!base) return { isValid: false, error: { kind: 'noNotional' } };
  const error = findRatioError(entry);
  if (error) return { isValid: false, error };
  return validateAmount(valuation, applyCoverRatio(base, entry));
}
