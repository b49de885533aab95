import { getMinorUnits } from '../money';
import type { PositionValuation } from '../valuation/position-valuation';
import { getCoverBase } from './cover-valuation';

/** Round cover percentages, each about 1.2 times the one before: a logarithmic scale. */
export const COVER_SCALE_PERCENTS = [
  1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 12, 15, 17, 20, 25, 30, 35, 40, 50, 60, 70,
  80, 100,
];

/** Returns the index of `percent` on the scale: fractional between steps, clamped at the ends. */
export function calculateCoverScaleIndex(percent: number): number {
  const upperIndex = COVER_SCALE_PERCENTS.findIndex((step) => step >= percent);
  const upper = COVER_SCALE_PERCENTS[upperIndex];
  const lower = COVER_SCALE_PERCENTS[upperIndex - 1];
  if (upper === undefined) return COVER_SCALE_PERCENTS.length - 1;
  if (lower === undefined) return 0;
  return upperIndex - (upper - percent) / (upper - lower);
}

/** Returns the margin as a share of the notional, or null when either is unknown. */
export function calculateMarginPercent(valuation: PositionValuation): number | null {
  const base = getCoverBase(valuation);
  if (!base || !valuation.margin.isKnown) return null;
  return (getMinorUnits(valuation.margin.value) * 100) / getMinorUnits(base);
}
