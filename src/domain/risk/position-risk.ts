import { groupBy } from '../collections';
import type { Thresholds } from '../settings';
import {
  getDistancePercent,
  type ByThreshold,
  type Distance,
  type PositionDistance,
} from './distance';
import { solveMarketMove, type MarketSolution } from './distance-solver';
import { removeFloatError } from './precision';
import {
  isEstimatedPosition,
  type LeftOutDeal,
  type ModelledPosition,
  type ProjectedMarket,
  type ProjectionModel,
} from './projection-model';
import { mapThresholds } from './thresholds';
import type { MarketPaths } from './worst-move';

/** Rows beyond this distance are shown as "100%+" and sorted by notional. */
const MAX_SORTED_PERCENT = 100;

/** The distances of a position when only its market moves. */
export interface PositionRisk extends ByThreshold<PositionDistance> {
  dealId: string;
  /** The account holds both a buy and a sell in this market. */
  isHedged: boolean;
  /** A position in this market has a fallback price or an unknown margin, or is left out. */
  isEstimate: boolean;
}

function createPositionDistance(
  { projected, valuation }: ModelledPosition,
  solution: MarketSolution,
): PositionDistance {
  if (solution.kind !== 'reachable') return solution;
  const { move } = solution;
  const { price, exits } = projected;
  const scalingFactor = Number(valuation.position.instrument.scalingFactor);
  const points = removeFloatError(price * move * scalingFactor);
  return {
    kind: 'reachable',
    percent: removeFloatError(Math.abs(move) * 100),
    direction: move < 0 ? 'fall' : 'rise',
    points,
    triggerPrice: removeFloatError(price * (1 + move)),
    isStopFirst: exits.some(
      (exit) => exit.kind === 'stop' && exit.move * move > 0 && exit.move / move <= 1,
    ),
  };
}

function createLeftOutRisk({ dealId, reason }: LeftOutDeal): PositionRisk {
  const distance = { kind: 'unknown', reason } as const;
  return { dealId, marginCall: distance, closeOut: distance, isHedged: false, isEstimate: false };
}

function getSortPercent(closeOut: Distance): number {
  const percent = getDistancePercent(closeOut);
  return percent === null || percent > MAX_SORTED_PERCENT ? MAX_SORTED_PERCENT + 1 : percent;
}

/** Sorts unknown distances first, then the nearest to close-out, then the largest notional. */
export function calculatePositionRisks(
  model: ProjectionModel,
  thresholds: Thresholds,
  markets: readonly { market: ProjectedMarket; paths: MarketPaths }[],
): PositionRisk[] {
  const positionsByMarket = groupBy(model.positions, ({ market }) => market);
  // A position that is left out has an unknown margin, so its market is one of these.
  const estimatedMarketKeys = new Set(
    model.valuation.positions.filter(isEstimatedPosition).map(({ terms }) => terms.marketKey),
  );
  const rows = markets.flatMap(({ market, paths }) => {
    const positions = positionsByMarket.get(market) ?? [];
    const { marginCall, closeOut } = mapThresholds(thresholds, (threshold) =>
      solveMarketMove(model.current, paths, threshold),
    );
    const isHedged = new Set(positions.map(({ valuation }) => valuation.terms.sign)).size > 1;
    const isEstimate = estimatedMarketKeys.has(market.key);
    return positions.map((position) => {
      const risk = {
        dealId: position.projected.dealId,
        marginCall: createPositionDistance(position, marginCall),
        closeOut: createPositionDistance(position, closeOut),
        isHedged,
        isEstimate,
      };
      const notional = Math.abs(position.projected.exposure);
      return { risk, sortPercent: getSortPercent(risk.closeOut), notional };
    });
  });
  rows.sort((a, b) => a.sortPercent - b.sortPercent || b.notional - a.notional);
  return [...model.leftOut.positions.deals.map(createLeftOutRisk), ...rows.map(({ risk }) => risk)];
}
