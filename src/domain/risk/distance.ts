import type { UnknownReason } from '../figure';

type UnmeasuredDistance =
  /** The account is already at or past the threshold, so the distance is 0. */
  | { kind: 'atThreshold' }
  /** Neither a fall to zero nor a rise of 1,000% reaches the threshold. */
  | { kind: 'unreachable' }
  | { kind: 'noMargin' }
  | { kind: 'unknown'; reason: UnknownReason };

/** How far every market can move against the account. `percent` is never negative. */
export type Distance = UnmeasuredDistance | { kind: 'reachable'; percent: number };

/** How far one market can move on its own, in the prices of one position. */
export type PositionDistance =
  | UnmeasuredDistance
  | {
      kind: 'reachable';
      percent: number;
      direction: 'fall' | 'rise';
      /** Negative for a fall. */
      points: number;
      triggerPrice: number;
      /** The position's ordinary stop lies on the way, and closes it unless the price gaps. */
      isStopFirst: boolean;
    };

export interface ByThreshold<T> {
  marginCall: T;
  closeOut: T;
}

/** Returns 0 at the threshold, Infinity when unreachable, and null when there is no distance. */
export function getDistancePercent(distance: Distance): number | null {
  switch (distance.kind) {
    case 'atThreshold':
      return 0;
    case 'reachable':
      return distance.percent;
    case 'unreachable':
      return Infinity;
    case 'noMargin':
    case 'unknown':
      return null;
  }
}

export function isShorterDistance(distance: Distance, other: Distance): boolean {
  return (getDistancePercent(distance) ?? Infinity) < (getDistancePercent(other) ?? Infinity);
}
