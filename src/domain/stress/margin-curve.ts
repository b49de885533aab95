import type { Fill } from '../risk/deal-projection';
import type { MarketStress } from './market-stress';
import type { MoveRange } from './move-range';
import { removeFloatError } from '../risk/precision';
import { calculateMarginLevelPercent, evaluateSegment, type PathSegment } from '../risk/projection';
import { isProgressReached, type StressPath } from './stress-path';

/** The level is not a straight line while margin grows, so such a segment is sampled. */
const SAMPLE_COUNT_PER_DIRECTION = 32;

export interface CurvePoint {
  movePercent: number;
  /** Null where no margin is in use: the line has a gap. */
  marginLevelPercent: number | null;
}

/** The point just after the deals in `fills` open or close. */
export interface CurveEvent extends CurvePoint {
  fills: Fill[];
}

export interface MarginCurve {
  /** In ascending order of move. Two points with the same move are the sides of a jump. */
  points: CurvePoint[];
  events: CurveEvent[];
  /** The extremes of `points`, or null when no margin is in use anywhere. */
  levelRange: { minPercent: number; maxPercent: number } | null;
}

function listSampleDistances({ start, end, marginSlope }: PathSegment, maxDistance: number) {
  const width = Math.max(0, Math.min(end, maxDistance) - start);
  if (width === 0) return [start];
  const intervalCount =
    marginSlope === 0 ? 1 : Math.ceil((SAMPLE_COUNT_PER_DIRECTION * width) / maxDistance);
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => start + (width * index) / intervalCount,
  );
}

/** Traces `path` outwards from a move of 0 to `endPercent`. */
function tracePath({ current, segments }: StressPath, endPercent: number) {
  const maxDistance = Math.abs(endPercent) / 100;
  const createPoint = (segment: PathSegment, distance: number): CurvePoint => ({
    movePercent: removeFloatError(Math.sign(endPercent) * distance * 100),
    marginLevelPercent: calculateMarginLevelPercent(evaluateSegment(current, segment, distance)),
  });
  const visibleSegments = segments.filter(({ start }) => isProgressReached(start, maxDistance));
  return {
    points: visibleSegments.flatMap((segment) =>
      listSampleDistances(segment, maxDistance).map((distance) => createPoint(segment, distance)),
    ),
    events: visibleSegments
      .filter(({ fills }) => fills.length > 0)
      .map((segment) => ({ ...createPoint(segment, segment.start), fills: segment.fills })),
  };
}

export function calculateMarginCurve(stress: MarketStress, range: MoveRange): MarginCurve {
  const fall = tracePath(stress.fall.path, range.minPercent);
  const rise = tracePath(stress.rise.path, range.maxPercent);
  // Both directions start at a move of 0, so the fall's copy of that point is dropped.
  const points = [...fall.points.slice(1).reverse(), ...rise.points];
  const fallEvents = fall.events.filter(({ movePercent }) => movePercent < 0).reverse();
  const levels = points.map((point) => point.marginLevelPercent).filter((level) => level !== null);
  return {
    points,
    events: [...fallEvents, ...rise.events],
    levelRange:
      levels.length > 0
        ? { minPercent: Math.min(...levels), maxPercent: Math.max(...levels) }
        : null,
  };
}
