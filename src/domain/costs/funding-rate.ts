import type { Direction } from '../deal';
import type { DecimalString } from '../decimal';
import type { Timestamp } from '../time';

export const DAYS_PER_YEAR = 365;

/** The yearly overnight rate of one instrument and direction in one account. */
export interface FundingRate {
  epic: string;
  direction: Direction;
  /** Negative for a credit. */
  ratePercent: DecimalString;
  /** `pooledCharge` is a blended estimate from a charge that covers several markets. */
  source: 'user' | 'charge' | 'pooledCharge';
  /** When the user entered the rate, or the time of the charge that it was derived from. */
  effectiveAt: Timestamp;
}

export function getFundingRateKey({
  epic,
  direction,
}: Pick<FundingRate, 'epic' | 'direction'>): string {
  return `${epic} ${direction}`;
}
