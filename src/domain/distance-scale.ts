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
  if (closeOutPercent === 0) return [{ zone: 'closeOut', lengthFraction: 1 }];

  // A close-out within the scale keeps its full length, so it moves left and never looks further.
  const closeOutLength = closeOutPercent <= scalePercent ? CLOSE_OUT_LENGTH_FRACTION : 0;
  const closeOutStart = Math.min(closeOutPercent / scalePercent, 1 - closeOutLength);
  const marginCallStart = Math.min(marginCallPercent / scalePercent, closeOutStart);
  const segments: DistanceBarSegment[] = [
    { zone: 'beforeMarginCall', lengthFraction: marginCallStart },
    { zone: 'marginCall', lengthFraction: closeOutStart - marginCallStart },
    { zone: 'closeOut', lengthFraction: closeOutLength },
  ];
  return segments.filter((segment) => segment.lengthFraction > 0);
}
