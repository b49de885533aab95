import { MAX_MOVE_PERCENT, MIN_MOVE_PERCENT } from '../risk/move';

const RANGE_UNIT_PERCENT = 5;
const MIN_ADVERSE_RANGE_PERCENT = 20;
const UNREACHABLE_RANGE_PERCENT = 50;
/** Leaves room on the chart beyond the threshold. */
const RANGE_PADDING_FACTOR = 1.2;
const FAVOURABLE_RANGE_SHARE = 1 / 8;

export interface MoveRange {
  minPercent: number;
  maxPercent: number;
  /** A slider step. Both ends of the range and 0 are multiples of it. */
  stepPercent: number;
}

function roundUpToRangeUnit(percent: number): number {
  return Math.ceil(percent / RANGE_UNIT_PERCENT) * RANGE_UNIT_PERCENT;
}

function getStepPercent(widthPercent: number): number {
  if (widthPercent <= 60) return 0.5;
  return widthPercent <= 200 ? 1 : RANGE_UNIT_PERCENT;
}

function createRange(fallPercent: number, risePercent: number): MoveRange {
  const minPercent = Math.max(MIN_MOVE_PERCENT, -roundUpToRangeUnit(fallPercent));
  const maxPercent = Math.min(MAX_MOVE_PERCENT, roundUpToRangeUnit(risePercent));
  return { minPercent, maxPercent, stepPercent: getStepPercent(maxPercent - minPercent) };
}

/** Widens `range` so that it includes a typed `movePercent`. */
export function extendRange(range: MoveRange, movePercent: number): MoveRange {
  return createRange(
    -Math.min(range.minPercent, movePercent),
    Math.max(range.maxPercent, movePercent),
  );
}

/** `thresholdMove` is the fractional move that reaches a threshold, or null if none does. */
export function createDefaultRange(
  thresholdMove: number | null,
  isRiseAdverse: boolean,
): MoveRange {
  const adversePercent =
    thresholdMove === null
      ? UNREACHABLE_RANGE_PERCENT
      : Math.max(MIN_ADVERSE_RANGE_PERCENT, Math.abs(thresholdMove) * 100 * RANGE_PADDING_FACTOR);
  const favourablePercent = adversePercent * FAVOURABLE_RANGE_SHARE;
  return isRiseAdverse
    ? createRange(favourablePercent, adversePercent)
    : createRange(adversePercent, favourablePercent);
}
