import type { Tone } from '../../../../theme/colors';
import { spacing } from '../../../../theme/layout';
import { typography } from '../../../../theme/typography';
import type { Box, LabelRequest, Point } from './label-layout';

export interface ChartLabel {
  text: string;
  tone: Tone;
}

const LABEL_HEIGHT = typography.caption.lineHeight;
/** An upper estimate for the caption font, because SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 6.2;
const TEXT_PADDING = 8;
const POINT_CLEARANCE = 4;

function createBox(text: string, getOrigin: (width: number) => Point): Box {
  const width = text.length * CHARACTER_WIDTH + TEXT_PADDING;
  return { ...getOrigin(width), width, height: LABEL_HEIGHT };
}

/** Prefers the right end of the band, then its left end, then its centre. */
export function requestBandLabel(label: ChartLabel, band: Box): LabelRequest<ChartLabel> {
  const y = band.y + 1.5;
  const candidates = [1, 0, 0.5].map((fraction) =>
    createBox(label.text, (width) => ({
      x: spacing.xs + (band.width - width - spacing.sm) * fraction,
      y,
    })),
  );
  return { label, candidates, isRequired: true };
}

/** Tries each corner of `point`, then directly above and below it. */
export function requestPointLabel(
  label: ChartLabel,
  { x, y }: Point,
  isRequired: boolean,
): LabelRequest<ChartLabel> {
  const above = y - LABEL_HEIGHT - POINT_CLEARANCE;
  const below = y + POINT_CLEARANCE;
  const anchors = [
    { fraction: 1, y: above },
    { fraction: 0, y: above },
    { fraction: 0, y: below },
    { fraction: 1, y: below },
    { fraction: 0.5, y: above - spacing.xs },
    { fraction: 0.5, y: below + spacing.sm },
  ];
  const candidates = anchors.map((anchor) =>
    createBox(label.text, (width) => ({ x: x - width * anchor.fraction, y: anchor.y })),
  );
  return { label, candidates, isRequired };
}

/** Centres the label below `x`, moved inwards where it would pass an edge of `axis`. */
export function requestTickLabel(text: string, x: number, axis: Box): LabelRequest<ChartLabel> {
  const box = createBox(text, (width) => ({
    x: Math.min(Math.max(0, x - width / 2), Math.floor(axis.width - width)),
    y: axis.y + axis.height - LABEL_HEIGHT,
  }));
  return { label: { text, tone: 'muted' }, candidates: [box], isRequired: true };
}
