import { solveMarketMove } from './distance-solver';
import { convertPercentToMove, MAX_MOVE_PERCENT, MIN_MOVE_PERCENT } from './move';
import type { ProjectedMarket, ProjectionModel } from './projection-model';
import {
  evaluateStress,
  prepareStress,
  type PreparedStress,
  type StressInput,
  type StressResult,
} from './stress-test';
import { mapThresholds } from './thresholds';
import { projectMarket, type MarketPaths } from './worst-move';

const DEFAULT_MOVE_PERCENT = 10;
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

/** The stress test of one market, prepared once for every slider step. */
export interface MarketStress extends MarketPaths<PreparedStress> {
  market: ProjectedMarket;
  /** Includes close-out, else the margin call, when this market alone can reach it. */
  defaultRange: MoveRange;
  /** 10% in the direction that hurts. */
  defaultMovePercent: number;
}

function calculateNetExposure({ positions, orders }: ProjectedMarket): number {
  const deals = positions.length > 0 ? positions : orders;
  return deals.reduce((total, { exposure }) => total + exposure, 0);
}

/** Returns the markets that can be stressed: held ones by gross exposure, then order-only ones. */
export function listStressMarkets(model: ProjectionModel): ProjectedMarket[] {
  return [...model.marketByKey.values()]
    .map((market) => ({
      market,
      notional: market.positions.reduce((total, { exposure }) => total + Math.abs(exposure), 0),
    }))
    .sort((a, b) => b.notional - a.notional)
    .map(({ market }) => market);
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

/** Returns the signed move to close-out, else to a margin call, else null. */
function findThresholdMove({ model, thresholds, options }: StressInput, market: ProjectedMarket) {
  const paths = projectMarket(market, options);
  const { marginCall, closeOut } = mapThresholds(thresholds, (threshold) =>
    solveMarketMove(model.current, paths, threshold),
  );
  if (closeOut.kind === 'reachable') return closeOut.move;
  return marginCall.kind === 'reachable' ? marginCall.move : null;
}

export function prepareMarketStress(input: StressInput, market: ProjectedMarket): MarketStress {
  const thresholdMove = findThresholdMove(input, market);
  const isRiseAdverse =
    thresholdMove === null ? calculateNetExposure(market) < 0 : thresholdMove > 0;
  const adversePercent =
    thresholdMove === null
      ? UNREACHABLE_RANGE_PERCENT
      : Math.max(MIN_ADVERSE_RANGE_PERCENT, Math.abs(thresholdMove) * 100 * RANGE_PADDING_FACTOR);
  const favourablePercent = adversePercent * FAVOURABLE_RANGE_SHARE;
  return {
    market,
    fall: prepareStress(input, ({ key }) => (key === market.key ? -1 : 0)),
    rise: prepareStress(input, ({ key }) => (key === market.key ? 1 : 0)),
    defaultRange: isRiseAdverse
      ? createRange(favourablePercent, adversePercent)
      : createRange(adversePercent, favourablePercent),
    defaultMovePercent: isRiseAdverse ? DEFAULT_MOVE_PERCENT : -DEFAULT_MOVE_PERCENT,
  };
}

/** One slider step. */
export function evaluateMarketStress(stress: MarketStress, movePercent: number): StressResult {
  const move = convertPercentToMove(movePercent);
  return evaluateStress(move < 0 ? stress.fall : stress.rise, Math.abs(move));
}
