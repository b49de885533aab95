import { solveMarketMove } from '../risk/distance-solver';
import { convertPercentToMove } from '../risk/move';
import { createDefaultRange, type MoveRange } from './move-range';
import type { ProjectedMarket, ProjectionModel } from '../risk/projection-model';
import {
  evaluateStress,
  prepareStress,
  type PreparedStress,
  type StressInput,
  type StressResult,
} from './stress-test';
import { mapThresholds } from '../risk/thresholds';
import { projectMarket, type MarketPaths } from '../risk/worst-move';

const DEFAULT_MOVE_PERCENT = 10;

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
  return {
    market,
    fall: prepareStress(input, ({ key }) => (key === market.key ? -1 : 0)),
    rise: prepareStress(input, ({ key }) => (key === market.key ? 1 : 0)),
    defaultRange: createDefaultRange(thresholdMove, isRiseAdverse),
    defaultMovePercent: isRiseAdverse ? DEFAULT_MOVE_PERCENT : -DEFAULT_MOVE_PERCENT,
  };
}

/** One slider step. */
export function evaluateMarketStress(stress: MarketStress, movePercent: number): StressResult {
  const move = convertPercentToMove(movePercent);
  return evaluateStress(move < 0 ? stress.fall : stress.rise, Math.abs(move));
}
