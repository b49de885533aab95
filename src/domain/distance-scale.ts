/** The move that fills the whole account's bar. It is fixed, so that nearer always looks nearer. */
export const ACCOUNT_SCALE_PERCENT = 20;

/** The move that fills the bar of a position's row. */
export const ROW_SCALE_PERCENT = 100;

/** Close-out has no far end, so its segment is a marker of constant length. */
const CLOSE_OUT_LENGTH_FRACTION = 0.05;

export interface DistanceBarSegment {
  zone: 'beforeMarginCall' | 'marginCall' | 'closeOut';
  /** A share of the bar's length, above 0. Segments start at the left edge and total at most 1. */
  lengthFraction: number;
}

/** Returns the position of `distancePercent` on a bar, from 0 to 1. */
export function calculateScaleFraction(distancePercent: number, scalePercent: number): number {
  return Math.min(distancePercent / scalePercent, 1);
}

/** Pass `Infinity` for a threshold that no move reaches. Zones beyond the scale are omitted. */
export function calculateBarSegments(
  marginCallPercent: number,
  closeOutPercent: number,
  scalePercent: number,
): DistanceBarSegment[] {
  const marginCallFraction = calculateScaleFraction(marginCallPercent, scalePercent);
  const closeOutFraction = calculateScaleFraction(closeOutPercent, scalePercent);
  const segments: DistanceBarSegment[] = [
    { zone: 'beforeMarginCall', lengthFraction: marginCallFraction },
    { zone: 'marginCall', lengthFraction: closeOutFraction - marginCallFraction },
    { zone: 'closeOut', lengthFraction: Math.min(CLOSE_OUT_LENGTH_FRACTION, 1 - closeOutFraction) },
  ];
  return segments.filter((segment) => segment.lengthFraction > 0);
}
