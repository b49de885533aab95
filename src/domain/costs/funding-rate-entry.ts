import { indexBy } from '../collections';
import type { Direction } from '../deal';
import type { Decimal } from '../decimal';
import type { Instrument } from '../market';
import type { Timestamp } from '../time';
import type { PositionValuation } from '../valuation/position-valuation';
import { getFundingRateKey, type FundingRate } from './funding-rate';
import { calculateHoldingCost } from './holding-cost';

/** Yearly rates above this, as a cost or a credit, are taken to be typing errors. */
const MAX_RATE_PERCENT = 100;

export type FundingRateEntryResult =
  | { isValid: true; rate: FundingRate }
  | { isValid: false; error: { kind: 'outOfRange'; minPercent: number; maxPercent: number } };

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
    rate: {
      epic,
      direction,
      ratePercent: ratePercent.toString(),
      source: 'user',
      effectiveAt: now,
    },
  };
}

export interface MissingFundingRate {
  epic: string;
  direction: Direction;
  instrument: Instrument;
}

/** Lists each instrument and direction, once, whose cost a typed rate would make known. */
export function findMissingFundingRates(
  positions: readonly PositionValuation[],
  rates: readonly FundingRate[],
): MissingFundingRate[] {
  const rateByKey = indexBy(rates, getFundingRateKey);
  const missingRates = positions.flatMap((valuation) => {
    const { instrument, direction } = valuation.position;
    const target = { epic: instrument.epic, direction, instrument };
    const cost = calculateHoldingCost(valuation, rateByKey.get(getFundingRateKey(target)));
    return cost.kind === 'unknown' && cost.reason === 'fundingRateMissing' ? target : [];
  });
  return [...indexBy(missingRates, getFundingRateKey).values()];
}
