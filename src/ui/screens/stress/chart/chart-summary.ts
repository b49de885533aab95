import type { CurvePoint } from '../../../../domain/stress/margin-curve';
import { formatMarginLevel, formatPercent, formatSignedPercent } from '../../../../format/ratios';
import { formatCurveEvent, type ChartData } from './chart-layout';

const MAX_SPOKEN_EVENT_COUNT = 5;

function formatLevel(levelPercent: CurvePoint['marginLevelPercent']): string {
  return levelPercent === null ? 'no margin in use' : formatMarginLevel(levelPercent);
}

/** What a screen reader speaks for the chart. */
export function formatChartSummary({ curve, thresholds, currentLevelPercent }: ChartData): string {
  const ends = [curve.points[0], curve.points.at(-1)].filter((point) => point !== undefined);
  const sentences = [
    'Chart of margin level',
    `Now, ${formatLevel(currentLevelPercent)}`,
    ...ends.map(
      (end) => `At ${formatSignedPercent(end.movePercent)}, ${formatLevel(end.marginLevelPercent)}`,
    ),
    `Margin call at ${formatPercent(thresholds.marginCallPercent)}, close-out at ${formatPercent(thresholds.closeOutPercent)}`,
    ...curve.events
      .slice(0, MAX_SPOKEN_EVENT_COUNT)
      .map((event) => `${formatCurveEvent(event)} at ${formatSignedPercent(event.movePercent, 1)}`),
  ];
  return `${sentences.join('. ')}.`;
}
