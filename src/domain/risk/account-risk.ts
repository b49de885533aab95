import { getMinorUnits } from '../money';
import type { Thresholds } from '../settings';
import type { AccountValuation } from '../valuation/account-valuation';
import { solveAccountDistance, WITH_ORDERS, WITHOUT_ORDERS } from './account-distance';
import { getDistancePercent, isShorterDistance, type ByThreshold, type Distance } from './distance';
import { calculatePositionRisks, type PositionRisk } from './position-risk';
import { createProjectionModel, type ProjectionModel } from './projection-model';
import { calculateRemedy, type MarginCallRemedy } from './remedy';
import { calculateMarginState, mapThresholds, type MarginState } from './thresholds';
import { projectMarket } from './worst-move';

export interface AccountRisk {
  /** The input of the stress test and of the planner's preview. */
  model: ProjectionModel;
  thresholds: Thresholds;
  state: MarginState;
  /** IG's own figure, `margin / equity`. Null when equity is not above 0. */
  equityUsedPercent: number | null;
  /** When all markets move against the account, without pending orders. */
  distances: ByThreshold<Distance>;
  distancesWithOrders: ByThreshold<Distance>;
  /** The shorter of each pair above, which alerts use. */
  shortestDistances: ByThreshold<Distance>;
  /** Unknown distances first, then nearest to close-out. Those beyond 100% by notional. */
  positions: PositionRisk[];
  /** The first of `positions` with a known close-out distance, which may be unreachable. */
  closestPosition: PositionRisk | null;
  leftOut: ProjectionModel['leftOut'];
  /** The distances rest on a fallback price or an unknown margin. */
  isEstimate: boolean;
  /** Null while `state` is `fine`. */
  remedy: MarginCallRemedy | null;
}

/** The whole-account distances rest on an estimate or leave a position out. */
export function isApproximateDistance({ isEstimate, leftOut }: AccountRisk): boolean {
  return isEstimate || leftOut.positions.totalCount > 0;
}

export function isApproximateDistanceWithOrders(risk: AccountRisk): boolean {
  return isApproximateDistance(risk) || risk.leftOut.orders.totalCount > 0;
}

function calculateEquityUsedPercent({ equity, marginUsed }: AccountValuation): number | null {
  const equityMinorUnits = getMinorUnits(equity);
  return equityMinorUnits > 0 ? (getMinorUnits(marginUsed) * 100) / equityMinorUnits : null;
}

function selectShorterDistance(withoutOrders: Distance, withOrders: Distance): Distance {
  return isShorterDistance(withOrders, withoutOrders) ? withOrders : withoutOrders;
}

export function calculateAccountRisk(
  valuation: AccountValuation,
  thresholds: Thresholds,
): AccountRisk {
  const model = createProjectionModel(valuation);
  const markets = [...model.marketByKey.values()].map((market) => {
    const paths = projectMarket(market, WITHOUT_ORDERS);
    const pathsWithOrders = market.orders.length > 0 ? projectMarket(market, WITH_ORDERS) : paths;
    return { market, paths, pathsWithOrders };
  });
  const solveDistances = (key: 'paths' | 'pathsWithOrders') => {
    const paths = markets.map((market) => market[key]);
    return mapThresholds(thresholds, (threshold) => solveAccountDistance(model, paths, threshold));
  };

  const distances = solveDistances('paths');
  const hasOrders = valuation.orders.length > 0;
  const distancesWithOrders = hasOrders ? solveDistances('pathsWithOrders') : distances;
  const positions = calculatePositionRisks(model, thresholds, markets);
  const state = calculateMarginState(valuation, thresholds);
  return {
    model,
    thresholds,
    state,
    equityUsedPercent: calculateEquityUsedPercent(valuation),
    distances,
    distancesWithOrders,
    shortestDistances: {
      marginCall: selectShorterDistance(distances.marginCall, distancesWithOrders.marginCall),
      closeOut: selectShorterDistance(distances.closeOut, distancesWithOrders.closeOut),
    },
    positions,
    closestPosition:
      positions.find(({ closeOut }) => getDistancePercent(closeOut) !== null) ?? null,
    leftOut: model.leftOut,
    isEstimate: model.isEstimate,
    remedy: state === 'fine' ? null : calculateRemedy(valuation, thresholds),
  };
}
