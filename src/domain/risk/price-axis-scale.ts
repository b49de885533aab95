import type { PriceLevel, PriceLevelKind } from './price-axis';

/** A level beyond this move is pinned to the edge, where it cannot compress the others. */
const MAX_SCALED_PERCENT = 100;
/** The space beyond the outermost scaled levels, as a share of the distance between them. */
const PADDING_FRACTION = 0.11;
const PINNED_PADDING_FRACTION = 0.3;
const MIN_SPAN_PERCENT = 0.01;

export interface AxisMark extends PriceLevel {
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  isPinned: boolean;
}

export type AxisZone = 'closeOut' | 'marginCall' | 'covered' | 'adverse' | 'favourable';

export interface AxisSegment {
  zone: AxisZone;
  startFraction: number;
  endFraction: number;
}

const isPinnedLevel = ({ movePercent }: PriceLevel) => Math.abs(movePercent) > MAX_SCALED_PERCENT;

export function scalePriceLevels(levels: readonly PriceLevel[]): AxisMark[] {
  const moves = levels.filter((level) => !isPinnedLevel(level)).map((level) => level.movePercent);
  const span = Math.max(Math.max(...moves) - Math.min(...moves), MIN_SPAN_PERCENT);
  // A price cannot fall by more than 100%, so only the right edge has pinned levels.
  const endPadding = levels.some(isPinnedLevel) ? PINNED_PADDING_FRACTION : PADDING_FRACTION;
  const start = Math.min(...moves) - span * PADDING_FRACTION;
  const length = span * (1 + PADDING_FRACTION + endPadding);
  return levels.map((level) => {
    const isPinned = isPinnedLevel(level);
    return { ...level, isPinned, fraction: isPinned ? 1 : (level.movePercent - start) / length };
  });
}

function findZone(marks: readonly AxisMark[], fraction: number, positionSign: 1 | -1): AxisZone {
  const findMark = (kind: PriceLevelKind) => marks.find((mark) => mark.kind === kind);
  const side = Math.sign(fraction - (findMark('now')?.fraction ?? 0));
  // A threshold that is already reached has no side of its own. In a hedge, the net position decides.
  const reachedSide = Math.sign(findMark('closeOut')?.points ?? 0) || -positionSign;
  const compareWithThreshold = (kind: PriceLevelKind) => {
    const mark = findMark(kind);
    if (!mark || (Math.sign(mark.points) || reachedSide) !== side) return 'otherSide';
    return (fraction - mark.fraction) * side > 0 ? 'beyond' : 'before';
  };

  if (compareWithThreshold('closeOut') === 'beyond') return 'closeOut';
  if (compareWithThreshold('marginCall') === 'beyond') return 'marginCall';
  if (side === positionSign) {
    return compareWithThreshold('marginCall') === 'before' ? 'adverse' : 'favourable';
  }
  const coverEnd = findMark('coverEnd');
  return coverEnd && (coverEnd.fraction - fraction) * side > 0 ? 'covered' : 'adverse';
}

/** Divides the axis into zones, from left to right. `marks` must be sorted by price. */
export function listAxisSegments(marks: readonly AxisMark[], positionSign: 1 | -1): AxisSegment[] {
  const segments: AxisSegment[] = [];
  for (const endFraction of [...marks.map((mark) => mark.fraction), 1]) {
    const previous = segments.at(-1);
    const startFraction = previous?.endFraction ?? 0;
    if (endFraction === startFraction) continue;
    const zone = findZone(marks, (startFraction + endFraction) / 2, positionSign);
    if (previous?.zone === zone) previous.endFraction = endFraction;
    else segments.push({ zone, startFraction, endFraction });
  }
  return segments;
}
