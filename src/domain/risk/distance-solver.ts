import { MAX_MOVE_PERCENT } from './move';
import type { EquityAndMargin } from './projection';
import {
  calculateWorstChange,
  createExcessPaths,
  findWorstMove,
  type ExcessPaths,
  type MarketPaths,
} from './worst-move';

const MAX_DISTANCE = MAX_MOVE_PERCENT / 100;

/** Narrows `MAX_DISTANCE` to 4e-14. */
const BISECTION_COUNT = 48;

/** Excess equity below this share of the account is floating-point error, and counts as 0. */
const RELATIVE_TOLERANCE = 1e-13;

type Solution =
  { kind: 'noMargin' | 'atThreshold' | 'unreachable' } | { kind: 'reachable'; distance: number };

/**
 * Finds the smallest distance, as a fraction, at which `equity - threshold * margin` reaches 0
 * when each of `markets` makes its worst move. That only falls as the distance grows, so
 * bisection finds the first crossing, also at a jump.
 */
export function solveDistance(
  { equity, margin }: EquityAndMargin,
  markets: readonly ExcessPaths[],
  threshold: number,
): Solution {
  if (margin <= 0) return { kind: 'noMargin' };
  const tolerance = RELATIVE_TOLERANCE * (Math.abs(equity) + margin);
  const currentExcess = equity - threshold * margin;
  if (currentExcess <= tolerance) return { kind: 'atThreshold' };

  const isReached = (distance: number) => {
    let excess = currentExcess;
    for (const market of markets) excess += calculateWorstChange(market, distance);
    return excess <= tolerance;
  };
  if (!isReached(MAX_DISTANCE)) return { kind: 'unreachable' };

  let safeDistance = 0;
  let reachedDistance = MAX_DISTANCE;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration += 1) {
    const middleDistance = (safeDistance + reachedDistance) / 2;
    if (isReached(middleDistance)) reachedDistance = middleDistance;
    else safeDistance = middleDistance;
  }
  return { kind: 'reachable', distance: reachedDistance };
}

/** `move` is signed: negative for a fall. */
export type MarketSolution =
  Exclude<Solution, { kind: 'reachable' }> | { kind: 'reachable'; move: number };

/** Solves the distance of one market, and adds its direction. */
export function solveMarketMove(
  current: EquityAndMargin,
  paths: MarketPaths,
  threshold: number,
): MarketSolution {
  const excessPaths = createExcessPaths(paths, threshold);
  const solution = solveDistance(current, [excessPaths], threshold);
  if (solution.kind !== 'reachable') return solution;
  const sign = findWorstMove(excessPaths, solution.distance) > 0 ? 1 : -1;
  return { kind: 'reachable', move: sign * solution.distance };
}
