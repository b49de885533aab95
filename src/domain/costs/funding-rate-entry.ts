import type { Decimal } from '../decimal';
import type { Timestamp } from '../time';
import type { FundingRate } from './funding-rate';

/** Yearly rates above this, as a cost or a credit, are taken to be typing errors. */
const MAX_RATE_PERCENT = 100;

export type FundingRateEntryResult =
  | { isValid: true; rate: FundingRate }
  | { isValid: false; error: { kind: 'outOfRange'; minPercent: number; maxPercent: number } };

export function createUserFundingRate(
  { epic, direction, ratePercent }: Pick<FundingRate, 'epic' | 'direction' | 'ratePercent'>,
  now: Timestamp,
): FundingRate {
  return { epic, direction, ratePercent, source: 'user', effectiveAt: now };
}

/** Validates a typed yearly rate. A negative `ratePercent` is a credit. */
export function resolveFundingRateEntry(
  { epic, direction }: Pick<FundingRate, 'epic' | 'direction'>,
  ratePercent: Decimal,
  now: Timestamp,
): FundingRateEntryResult {
  if (!ratePercent.abs().isLessThanOrEqualTo(MAX_RATE_PERCENT)) {
    const range = { minPercent: -MAX_RATE_PERCENT, maxPercent: MAX_RATE_PERCENT };
    return { isValid: false, error: { kind: 'outOfRange', ...range } };
  }
  return {
    isValid: true,
    rate: createUserFundingRate({ epic, direction, ratePercent: ratePercent.toString() }, now),
  };
}
