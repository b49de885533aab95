import type { ColorName } from '../../theme/colors';
import { clampFraction } from './fraction';

interface DistanceSegment {
  color: ColorName;
  startFraction: number;
  endFraction: number;
}

const CLOSE_OUT_WIDTH_FRACTION = 0.05;

/** Splits the bar at both thresholds. Each argument is a distance divided by the bar's scale. */
export function getDistanceSegments(
  marginCallFraction: number,
  closeOutFraction: number,
): DistanceSegment[] {
  if (closeOutFraction <= 0) return [{ color: 'loss', startFraction: 0, endFraction: 1 }];

  // A close-out within the scale keeps its full width, so it moves left and never looks further.
  const closeOutStart =
    closeOutFraction > 1 ? 1 : Math.min(closeOutFraction, 1 - CLOSE_OUT_WIDTH_FRACTION);
  const closeOutEnd = clampFraction(closeOutStart + CLOSE_OUT_WIDTH_FRACTION);
  const marginCallStart = Math.min(clampFraction(marginCallFraction), closeOutStart);
  const segments: DistanceSegment[] = [
    { color: 'neutral', startFraction: 0, endFraction: marginCallStart },
    { color: 'warningFill', startFraction: marginCallStart, endFraction: closeOutStart },
    { color: 'loss', startFraction: closeOutStart, endFraction: closeOutEnd },
    { color: 'surface', startFraction: closeOutEnd, endFraction: 1 },
  ];
  return segments.filter(({ startFraction, endFraction }) => endFraction > startFraction);
}
