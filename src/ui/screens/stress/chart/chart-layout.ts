import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { CurveEvent, CurvePoint, MarginCurve } from '../../../../domain/stress/margin-curve';
import type { MoveRange } from '../../../../domain/stress/move-range';
import type { Thresholds } from '../../../../domain/settings';
import { formatThresholdName } from '../../../../format/distance-text';
import { formatMarginLevel, formatSignedPercent } from '../../../../format/ratios';
import { formatFillKind } from '../../../../format/stress-text';
import { SLIDER_TRACK_INSET } from '../../../components/Slider';
import { requestBandLabel, requestPointLabel, requestTickLabel } from './chart-labels';
import { layOutLabels, type Point } from './label-layout';
import { createLevelScale, insertCrossings } from './level-scale';

export const CHART_HEIGHT = 176;
/** Leaves space for a label above the highest point, and for the axis below the plot. */
export const PLOT = { top: 22, bottom: CHART_HEIGHT - 22 };
const TICK_SPACING = 90;

export interface ChartData {
  curve: MarginCurve;
  range: MoveRange;
  thresholds: Thresholds;
  /** Null when no margin is in use. */
  currentLevelPercent: number | null;
}

export type ChartLayout = ReturnType<typeof calculateChartLayout>;

export function formatCurveEvent({ fills }: CurveEvent): string {
  const [fill] = fills;
  return fill && fills.length === 1 ? formatFillKind(fill.kind) : `${fills.length} fills`;
}

export function calculateChartLayout(
  { curve, range, thresholds, currentLevelPercent }: ChartData,
  width: number,
) {
  // The inset aligns each move with the centre of the slider's thumb.
  const getX = scaleLinear(
    [range.minPercent, range.maxPercent],
    [SLIDER_TRACK_INSET, width - SLIDER_TRACK_INSET],
  );
  const getY = createLevelScale(curve.levelRange, thresholds, PLOT);
  const locatePoint = ({ movePercent, marginLevelPercent }: CurvePoint): Point | null =>
    marginLevelPercent === null ? null : { x: getX(movePercent), y: getY(marginLevelPercent) };

  const marginCall = Number(thresholds.marginCallPercent);
  const closeOut = Number(thresholds.closeOutPercent);
  const createBand = (top: number, bottom: number) => ({
    x: 0,
    y: top,
    width,
    height: bottom - top,
  });
  const marginCallBand = createBand(getY(marginCall), getY(closeOut));
  const closeOutBand = createBand(getY(closeOut), PLOT.bottom);
  const bounds = createBand(0, CHART_HEIGHT);

  const vertices = insertCrossings(curve.points, [closeOut, marginCall]).map(locatePoint);
  const now = locatePoint({ movePercent: 0, marginLevelPercent: currentLevelPercent });
  const nowText =
    currentLevelPercent === null ? '' : `Now ${formatMarginLevel(currentLevelPercent)}`;
  const events = curve.events.flatMap((event) => {
    // An exit that releases all margin has no level, so it is marked where the line ends.
    const sides = [
      event,
      ...curve.points.filter(({ movePercent }) => movePercent === event.movePercent),
    ];
    const point = sides.map(locatePoint).find((side) => side !== null);
    return point ? [{ text: formatCurveEvent(event), point }] : [];
  });

  const labelRequests = [
    ...getX
      .ticks(width / TICK_SPACING)
      .map((tick) => requestTickLabel(formatSignedPercent(tick), getX(tick), bounds)),
    requestBandLabel({ text: formatThresholdName('marginCall'), tone: 'warning' }, marginCallBand),
    requestBandLabel({ text: formatThresholdName('closeOut'), tone: 'loss' }, closeOutBand),
    ...(now ? [requestPointLabel([nowText, 'Now'], now)] : []),
    ...events.map(({ text, point }) => requestPointLabel([text], point)),
  ];
  const createPath = line<Point | null>(
    (point) => point?.x ?? 0,
    (point) => point?.y ?? 0,
  ).defined((point) => point !== null);

  return {
    width,
    getX,
    getY,
    marginCallBand,
    closeOutBand,
    path: createPath(vertices) ?? '',
    now,
    eventPoints: events.map(({ point }) => point),
    labels: layOutLabels(
      labelRequests,
      vertices.filter((point) => point !== null),
      bounds,
    ),
  };
}
