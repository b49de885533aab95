import type { ByThreshold, Distance, PositionDistance } from '../domain/risk/distance';
import { markEstimate } from './estimate';
import { formatPoints } from './prices';
import { formatDistance, formatDistanceMove } from './ratios';
import { formatUnknownReason } from './sources';

export type ThresholdName = keyof ByThreshold<unknown>;

interface DistanceText {
  /** "12.5%", "On call now", "Unknown" */
  figure: string;
  /** Explains `figure`: "move to a margin call", "No price from IG". */
  caption: string;
}

const WORDS_BY_THRESHOLD = {
  marginCall: { label: 'Margin call', noun: 'a margin call', reached: 'On call now' },
  closeOut: { label: 'Close-out', noun: 'close-out', reached: 'At close-out' },
} as const;

/** "Margin call", "Close-out" */
export function formatThresholdName(threshold: ThresholdName): string {
  return WORDS_BY_THRESHOLD[threshold].label;
}

/** "12.5%", "≈12.5%". An unreachable distance (`Infinity`) reads "100%+", like any above 100. */
export function formatDistancePercent(percent: number, isEstimate = false): string {
  const text = Number.isFinite(percent) ? formatDistance(percent) : '100%+';
  return markEstimate(text, isEstimate);
}

/** Describes a distance when all markets move. */
export function formatAccountDistance(
  distance: Distance,
  threshold: ThresholdName,
  isEstimate = false,
): DistanceText {
  const { label, noun, reached } = WORDS_BY_THRESHOLD[threshold];
  switch (distance.kind) {
    case 'reachable':
      return {
        figure: formatDistancePercent(distance.percent, isEstimate),
        caption: `move to ${noun}`,
      };
    case 'atThreshold':
      return { figure: reached, caption: `${label} level reached` };
    case 'unreachable':
      return { figure: formatDistancePercent(Infinity, isEstimate), caption: `move to ${noun}` };
    case 'noMargin':
      return { figure: 'None', caption: 'No margin in use' };
    case 'unknown':
      return { figure: 'Unknown', caption: formatUnknownReason(distance.reason) };
  }
}

/** Describes a distance when one market moves: "28.6% fall" and "2,863 points". */
export function formatPositionDistance(
  distance: PositionDistance,
  threshold: ThresholdName,
  isEstimate = false,
): DistanceText {
  if (distance.kind === 'unreachable') {
    return {
      figure: formatDistancePercent(Infinity, isEstimate),
      caption: 'This market alone can’t trigger it',
    };
  }
  if (distance.kind !== 'reachable') return formatAccountDistance(distance, threshold);
  const move = formatDistanceMove(
    distance.direction === 'fall' ? -distance.percent : distance.percent,
  );
  return { figure: markEstimate(move, isEstimate), caption: formatPoints(distance.points) };
}
