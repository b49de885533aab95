import type { ExitKind, ProjectedExit, ProjectedOrder, ProjectedPosition } from './projected-deal';

export interface ProjectionOptions {
  shouldFillOrders: boolean;
  /** Ordinary stops fill at their level. Guaranteed stops and take-profits always do. */
  shouldFillStops: boolean;
}

/** An exit that closes a position, or an order that opens one. */
export interface Fill {
  dealId: string;
  marketName: string;
  kind: ExitKind | 'order';
  level: number;
}

/** Changes in equity and margin, each `constant + slope * progress`. */
export interface LinearChange {
  equity: number;
  equitySlope: number;
  margin: number;
  marginSlope: number;
}

/** A change that applies from `start` onwards. At progress `p` the market has moved `p * move`. */
export interface PathTerm extends LinearChange {
  start: number;
  fill: Fill | null;
}

/** Returns the exit that lies in the direction of `move`, however far away it is. */
export function findExit(
  position: ProjectedPosition,
  move: number,
  { shouldFillStops }: ProjectionOptions,
): ProjectedExit | undefined {
  return position.exits.find(
    (exit) => exit.move * move > 0 && (shouldFillStops || exit.kind !== 'stop'),
  );
}

export function listPositionTerms(
  position: ProjectedPosition,
  move: number,
  options: ProjectionOptions,
): PathTerm[] {
  const equitySlope = position.exposure * move;
  // Margin grows with a rise and is not assumed to shrink with a fall.
  const marginSlope = position.margin * Math.max(0, move);
  const openTerm = { start: 0, equity: 0, equitySlope, margin: 0, marginSlope, fill: null };
  const exit = findExit(position, move, options);
  if (!exit) return [openTerm];

  const exitTerm = {
    start: exit.move / move,
    equity: position.exposure * exit.move - exit.premium,
    equitySlope: -equitySlope,
    margin: -position.releasableMargin,
    marginSlope: -marginSlope,
    fill: {
      dealId: position.dealId,
      marketName: position.marketName,
      kind: exit.kind,
      level: exit.level,
    },
  };
  return [openTerm, exitTerm];
}

/** Returns the terms of `margin * max(0, price / level - 1)` for an order that fills at `start`. */
function listMarginGrowthTerms(order: ProjectedOrder, move: number, start: number): PathTerm[] {
  const marginPerMove = order.margin / (1 + order.breakEvenMove);
  const createTerm = (termStart: number, sign: 1 | -1) => ({
    start: termStart,
    equity: 0,
    equitySlope: 0,
    margin: -sign * marginPerMove * order.breakEvenMove,
    marginSlope: sign * marginPerMove * move,
    fill: null,
  });
  if (move > 0) return [createTerm(Math.max(start, order.breakEvenMove / move), 1)];

  // A sell opens with the offer above its level, and stays so until the fall covers the spread.
  const isAboveLevelAtFill = order.fillMove > order.breakEvenMove;
  if (!isAboveLevelAtFill) return [];
  const growthTerm = createTerm(start, 1);
  return move === 0 ? [growthTerm] : [growthTerm, createTerm(order.breakEvenMove / move, -1)];
}

export function listOrderTerms(order: ProjectedOrder, move: number): PathTerm[] {
  const isAtLevel = order.fillMove === 0;
  if (!isAtLevel && order.fillMove * move <= 0) return [];

  const start = isAtLevel ? 0 : order.fillMove / move;
  const fillTerm: PathTerm = {
    start,
    equity: -order.exposure * order.breakEvenMove,
    equitySlope: order.exposure * move,
    margin: order.addedMargin,
    marginSlope: 0,
    fill: { dealId: order.dealId, marketName: order.marketName, kind: 'order', level: order.level },
  };
  return [fillTerm, ...listMarginGrowthTerms(order, move, start)];
}
