import { scaleLinear, type ScaleLinear } from 'd3-scale';
import type { CurvePoint, MarginCurve } from '../../../../domain/stress/margin-curve';
import type { Thresholds } from '../../../../domain/settings';

/** Fits one label. */
const MIN_BAND_HEIGHT = 19;
const MIN_TOP_LEVEL_FACTOR = 1.5;

/**
 * Maps a margin level to a y coordinate from `bottom` to `top`. The scale is linear, except that
 * a band too thin for its label is enlarged at the expense of the tallest one.
 */
export function createLevelScale(
  levelRange: MarginCurve['levelRange'],
  thresholds: Thresholds,
  { top, bottom }: { top: number; bottom: number },
): ScaleLinear<number, number> {
  const closeOut = Number(thresholds.closeOutPercent);
  const marginCall = Number(thresholds.marginCallPercent);
  const minLevel = Math.min(0, levelRange?.minPercent ?? 0);
  const maxLevel = Math.max(marginCall * MIN_TOP_LEVEL_FACTOR, levelRange?.maxPercent ?? 0);
  const plotHeight = bottom - top;
  const getHeight = (span: number) =>
    Math.max(MIN_BAND_HEIGHT, (plotHeight * span) / (maxLevel - minLevel));

  const heights = [closeOut - minLevel, marginCall - closeOut, maxLevel - marginCall].map(
    getHeight,
  );
  const overflow = heights.reduce((total, height) => total + height, 0) - plotHeight;
  const tallestIndex = heights.indexOf(Math.max(...heights));
  const [closeOutHeight = 0, marginCallHeight = 0] = heights.map((height, index) =>
    index === tallestIndex ? height - overflow : height,
  );
  return scaleLinear(
    [minLevel, closeOut, marginCall, maxLevel],
    [bottom, bottom - closeOutHeight, bottom - closeOutHeight - marginCallHeight, top],
  );
}

function listCrossings(
  start: CurvePoint,
  end: CurvePoint,
  levels: readonly number[],
): CurvePoint[] {
  const startLevel = start.marginLevelPercent;
  const endLevel = end.marginLevelPercent;
  if (startLevel === null || endLevel === null) return [];
  const getMovePercent = scaleLinear([startLevel, endLevel], [start.movePercent, end.movePercent]);
  return levels
    .filter((level) => (level - startLevel) * (level - endLevel) < 0)
    .sort((a, b) => Math.abs(a - startLevel) - Math.abs(b - startLevel))
    .map((level) => ({ movePercent: getMovePercent(level), marginLevelPercent: level }));
}

/** Adds a point wherever the curve crosses one of `levels`, where the scale changes slope. */
export function insertCrossings(
  points: readonly CurvePoint[],
  levels: readonly number[],
): CurvePoint[] {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    return previous ? [...listCrossings(previous, point, levels), point] : [point];
  });
}
