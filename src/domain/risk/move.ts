import { removeFloatError } from './precision';
import type { ProjectedMarket } from './projection-model';

export const MIN_MOVE_PERCENT = -100;
export const MAX_MOVE_PERCENT = 1000;

export type MoveError = 'belowMinimum' | 'aboveMaximum';

/** Returns why a typed move cannot be projected, or null when it can. */
export function validateMovePercent(movePercent: number): MoveError | null {
  if (movePercent > MAX_MOVE_PERCENT) return 'aboveMaximum';
  return movePercent >= MIN_MOVE_PERCENT ? null : 'belowMinimum';
}

/** Converts to a fraction. A price cannot fall below zero, so the result is at least -1. */
export function convertPercentToMove(movePercent: number): number {
  return Math.max(MIN_MOVE_PERCENT, movePercent) / 100;
}

type PricedMarket = Pick<ProjectedMarket, 'instrument' | 'price'>;

function getPointsPerPercent({ instrument, price }: PricedMarket): number {
  return (price * Number(instrument.scalingFactor)) / 100;
}

export function convertPercentToPoints(market: PricedMarket, movePercent: number): number {
  return removeFloatError(movePercent * getPointsPerPercent(market));
}

/** The result is not rounded, so that a move in points lands exactly on an exit or order level. */
export function convertPointsToPercent(market: PricedMarket, points: number): number {
  return points / getPointsPerPercent(market);
}

export function calculateMovedPrice({ price }: PricedMarket, movePercent: number): number {
  return removeFloatError(price * (1 + convertPercentToMove(movePercent)));
}
