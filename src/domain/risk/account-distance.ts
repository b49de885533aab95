import type { Thresholds } from '../settings';
import type { ProjectionOptions } from './deal-projection';
import type { ByThreshold, Distance } from './distance';
import { solveDistance } from './distance-solver';
import { removeFloatError } from './precision';
import type { ProjectedPosition } from './projected-deal';
import type { MarketDeals } from './projection';
import type { ProjectionModel } from './projection-model';
import { convertPercentToFraction, mapThresholds } from './thresholds';
import { createExcessPaths, projectMarket, type MarketPaths } from './worst-move';

export const WITHOUT_ORDERS: ProjectionOptions = {
  shouldFillOrders: false,
  shouldFillStops: false,
};

export const WITH_ORDERS: ProjectionOptions = { shouldFillOrders: true, shouldFillStops: false };

/** A position that is not open yet. Amounts are in major units of the account currency. */
export interface PlannedPosition {
  marketKey: string;
  sign: 1 | -1;
  /** Account currency per 1.0 of price. */
  unitValue: number;
  openingPrice: number;
  closingPrice: number;
  margin: number;
}

export function solveAccountDistance(
  { current, leftOut }: Pick<ProjectionModel, 'current' | 'leftOut'>,
  markets: readonly MarketPaths[],
  threshold: number,
): Distance {
  const excessPaths = markets.map((paths) => createExcessPaths(paths, threshold));
  const solution = solveDistance(current, excessPaths, threshold);
  if (solution.kind === 'reachable') {
    return { kind: 'reachable', percent: removeFloatError(solution.distance * 100) };
  }
  // A position that is left out could reach the threshold where the others cannot.
  const isUnknown = solution.kind === 'unreachable' && leftOut.positions.totalCount > 0;
  return isUnknown ? { kind: 'unknown', reason: 'positionsLeftOut' } : solution;
}

/** Returns both whole-account distances, without orders. */
export function calculateAccountDistances(
  model: ProjectionModel,
  thresholds: Thresholds,
): ByThreshold<Distance> {
  const paths = [...model.marketByKey.values()].map((market) =>
    projectMarket(market, WITHOUT_ORDERS),
  );
  return mapThresholds(thresholds, (threshold) => solveAccountDistance(model, paths, threshold));
}

/** Returns the whole-account distance, without orders, after `planned` has paid its spread. */
export function calculatePlannedMarginCallDistance(
  model: ProjectionModel,
  thresholds: Thresholds,
  planned: PlannedPosition,
): Distance {
  const { marketKey, sign, unitValue, openingPrice, closingPrice, margin } = planned;
  const position: ProjectedPosition = {
    dealId: 'planned',
    marketName: marketKey,
    price: closingPrice,
    exposure: sign * unitValue * closingPrice,
    margin,
    releasableMargin: margin,
    exits: [],
  };
  const openPositions = model.marketByKey.get(marketKey)?.positions ?? [];
  const marketByKey = new Map<string, MarketDeals>(model.marketByKey);
  marketByKey.set(marketKey, { positions: [...openPositions, position], orders: [] });

  const current = {
    equity: model.current.equity + sign * unitValue * (closingPrice - openingPrice),
    margin: model.current.margin + margin,
  };
  const paths = [...marketByKey.values()].map((market) => projectMarket(market, WITHOUT_ORDERS));
  const threshold = convertPercentToFraction(thresholds.marginCallPercent);
  return solveAccountDistance({ current, leftOut: model.leftOut }, paths, threshold);
}
