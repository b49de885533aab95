import { AMOUNT_TOLERANCE, MOVE_TOLERANCE } from '../risk/precision';
import {
  calculateMarginLevelPercent,
  evaluateSegment,
  findSegment,
  mapPath,
  type EquityAndMargin,
  type Path,
  type PathSegment,
} from '../risk/projection';

/** The worst that the account has been through up to some progress. */
export interface WorstPoint {
  /** Null when no margin is in use at any point. */
  lowestMarginLevelPercent: number | null;
  /** The highest `threshold * margin - equity` at the margin-call level. */
  highestDeficit: number;
  /** The start of the first segment with a margin call, or null without one. */
  marginCallStart: number | null;
}

export interface StressPath {
  current: EquityAndMargin;
  marginCallThreshold: number;
  /** `worst` covers everything up to and including the start of its segment. */
  segments: Path<PathSegment & { worst: WorstPoint }>;
}

const NO_WORST_POINT: WorstPoint = {
  lowestMarginLevelPercent: null,
  highestDeficit: -Infinity,
  marginCallStart: null,
};

function includePoint(
  worst: WorstPoint,
  account: EquityAndMargin,
  segmentStart: number,
  threshold: number,
): WorstPoint {
  const level = calculateMarginLevelPercent(account);
  const lowestLevel = worst.lowestMarginLevelPercent;
  const deficit = threshold * account.margin - account.equity;
  // Without margin in use, only equity below 0 is a deficit.
  const isOnCall = level === null ? deficit > AMOUNT_TOLERANCE : deficit > -AMOUNT_TOLERANCE;
  return {
    lowestMarginLevelPercent: level === null ? lowestLevel : Math.min(level, lowestLevel ?? level),
    highestDeficit: Math.max(worst.highestDeficit, deficit),
    marginCallStart: worst.marginCallStart ?? (isOnCall ? segmentStart : null),
  };
}

/** The margin level is monotonic within a segment, so its lowest value is at an end of one. */
export function createStressPath(
  current: EquityAndMargin,
  path: Path,
  marginCallThreshold: number,
): StressPath {
  let worst = includePoint(NO_WORST_POINT, current, 0, marginCallThreshold);
  const segments = mapPath(path, (segment) => {
    const { start, end } = segment;
    const includeProgress = (progress: number) =>
      includePoint(worst, evaluateSegment(current, segment, progress), start, marginCallThreshold);
    worst = includeProgress(start);
    const stressSegment = { ...segment, worst };
    if (end < Infinity) worst = includeProgress(end);
    return stressSegment;
  });
  return { current, marginCallThreshold, segments };
}

export function isProgressReached(start: number, progress: number): boolean {
  return start <= progress + MOVE_TOLERANCE;
}

export function evaluateStressPath(
  { current, marginCallThreshold, segments }: StressPath,
  progress: number,
): { account: EquityAndMargin; worst: WorstPoint; finalPoint: WorstPoint } {
  const segment = findSegment(segments, progress + MOVE_TOLERANCE);
  const account = evaluateSegment(current, segment, progress);
  const worst = includePoint(segment.worst, account, segment.start, marginCallThreshold);
  const finalPoint = includePoint(NO_WORST_POINT, account, segment.start, marginCallThreshold);
  return { account, worst, finalPoint };
}
