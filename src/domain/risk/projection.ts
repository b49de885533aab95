import {
  listOrderTerms,
  listPositionTerms,
  type Fill,
  type LinearChange,
  type PathTerm,
  type ProjectionOptions,
} from './deal-projection';
import { AMOUNT_TOLERANCE, MOVE_TOLERANCE, removeFloatError } from './precision';
import type { ProjectedOrder, ProjectedPosition } from './projected-deal';

/** In major units of the account currency. */
export interface EquityAndMargin {
  equity: number;
  margin: number;
}

export interface MarketDeals {
  positions: ProjectedPosition[];
  orders: ProjectedOrder[];
}

export interface MarketMove {
  market: MarketDeals;
  /** A fraction: -0.1 is a fall of 10%. */
  move: number;
}

/** A range of progress in which no deal opens or closes, so equity and margin are linear. */
export interface PathSegment extends LinearChange {
  start: number;
  /** The start of the next segment, or Infinity. */
  end: number;
  /** The deals that open or close at `start`. */
  fills: Fill[];
}

/** Segments in ascending order. The first starts at progress 0. */
export type Path<Segment = PathSegment> = [Segment, ...Segment[]];

function listTerms(moves: readonly MarketMove[], options: ProjectionOptions): PathTerm[] {
  const terms: PathTerm[] = [];
  for (const { market, move } of moves) {
    for (const position of market.positions) {
      terms.push(...listPositionTerms(position, move, options));
    }
    if (!options.shouldFillOrders) continue;
    for (const order of market.orders) terms.push(...listOrderTerms(order, move));
  }
  return terms.sort((a, b) => a.start - b.start);
}

function createSegment(start: number, change: LinearChange): PathSegment {
  const { equity, equitySlope, margin, marginSlope } = change;
  return { start, end: Infinity, equity, equitySlope, margin, marginSlope, fills: [] };
}

/**
 * Projects the change in equity and margin as all `moves` happen together: progress is 0 now and
 * 1 when they are complete. Every distance and stress figure is read from such a path.
 */
export function projectMoves(moves: readonly MarketMove[], options: ProjectionOptions): Path {
  let segment = createSegment(0, { equity: 0, equitySlope: 0, margin: 0, marginSlope: 0 });
  const path: Path = [segment];
  for (const term of listTerms(moves, options)) {
    if (term.start > segment.start + MOVE_TOLERANCE) {
      segment.end = term.start;
      segment = createSegment(term.start, segment);
      path.push(segment);
    }
    segment.equity += term.equity;
    segment.equitySlope += term.equitySlope;
    segment.margin += term.margin;
    segment.marginSlope += term.marginSlope;
    if (term.fill) segment.fills.push(term.fill);
  }
  return path;
}

export function mapPath<T, U>([first, ...rest]: Path<T>, transform: (segment: T) => U): Path<U> {
  return [transform(first), ...rest.map(transform)];
}

/** Returns the last segment that starts at or before `progress`, by binary search. */
export function findSegment<T extends { start: number }>(path: Path<T>, progress: number): T {
  let found = path[0];
  let lowIndex = 1;
  let highIndex = path.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    const segment = path[middleIndex];
    if (segment && segment.start <= progress) {
      found = segment;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return found;
}

/** Returns the account at `progress`. A margin at or below 0 is returned as 0: none is in use. */
export function evaluateSegment(
  current: EquityAndMargin,
  segment: LinearChange,
  progress: number,
): EquityAndMargin {
  const margin = current.margin + segment.margin + segment.marginSlope * progress;
  return {
    equity: current.equity + segment.equity + segment.equitySlope * progress,
    margin: margin > AMOUNT_TOLERANCE ? margin : 0,
  };
}

/** Returns null when no margin is in use. */
export function calculateMarginLevelPercent({ equity, margin }: EquityAndMargin): number | null {
  return margin > 0 ? removeFloatError((equity / margin) * 100) : null;
}
