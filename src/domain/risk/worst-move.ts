import type { ProjectionOptions } from './deal-projection';
import { MOVE_TOLERANCE } from './precision';
import { findSegment, mapPath, projectMoves, type MarketDeals, type Path } from './projection';

const MAX_FALL = 1;

/** Far enough from a level that a projection does not count the level as reached. */
const BEFORE_LEVEL_OFFSET = MOVE_TOLERANCE * 100;

/** A market's projection in each direction. Progress is the size of the move, as a fraction. */
export interface MarketPaths<T = Path> {
  fall: T;
  rise: T;
}

/** The change in excess equity is `constant + slope * distance`. */
interface ExcessSegment {
  start: number;
  constant: number;
  slope: number;
  /** The lowest change up to and including `start`, and the distance at which it occurs. */
  lowestChange: number;
  lowestDistance: number;
}

export type ExcessPaths = MarketPaths<Path<ExcessSegment>>;

export function projectMarket(market: MarketDeals, options: ProjectionOptions): MarketPaths {
  return {
    fall: projectMoves([{ market, move: -1 }], options),
    rise: projectMoves([{ market, move: 1 }], options),
  };
}

function createExcessPath(path: Path, threshold: number): Path<ExcessSegment> {
  let lowestChange = 0;
  let lowestDistance = 0;
  const recordChange = (change: number, distance: number) => {
    if (change >= lowestChange) return;
    lowestChange = change;
    lowestDistance = distance;
  };
  return mapPath(path, ({ start, end, equity, equitySlope, margin, marginSlope }) => {
    const constant = equity - threshold * margin;
    const slope = equitySlope - threshold * marginSlope;
    recordChange(constant + slope * start, start);
    const segment = { start, constant, slope, lowestChange, lowestDistance };
    if (end < Infinity) recordChange(constant + slope * end, end - BEFORE_LEVEL_OFFSET);
    return segment;
  });
}

/** `threshold` is a margin level as a fraction: 0.5 is 50%. */
export function createExcessPaths({ fall, rise }: MarketPaths, threshold: number): ExcessPaths {
  return { fall: createExcessPath(fall, threshold), rise: createExcessPath(rise, threshold) };
}

function findLowestChange(path: Path<ExcessSegment>, distance: number): number {
  const { constant, slope, lowestChange } = findSegment(path, distance);
  return Math.min(lowestChange, constant + slope * distance);
}

function findLowestDistance(path: Path<ExcessSegment>, distance: number): number {
  const { constant, slope, lowestChange, lowestDistance } = findSegment(path, distance);
  return constant + slope * distance < lowestChange ? distance : lowestDistance;
}

/** Returns the lowest change in excess equity that a move of at most `distance` causes. */
export function calculateWorstChange({ fall, rise }: ExcessPaths, distance: number): number {
  return Math.min(
    findLowestChange(fall, Math.min(distance, MAX_FALL)),
    findLowestChange(rise, distance),
  );
}

/** Returns the signed move, of at most `distance`, that causes `calculateWorstChange`. */
export function findWorstMove({ fall, rise }: ExcessPaths, distance: number): number {
  const fallDistance = Math.min(distance, MAX_FALL);
  const isFallWorse = findLowestChange(fall, fallDistance) <= findLowestChange(rise, distance);
  return isFallWorse ? -findLowestDistance(fall, fallDistance) : findLowestDistance(rise, distance);
}
