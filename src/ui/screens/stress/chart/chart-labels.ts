import type { Tone } from '../../../../theme/colors';
import { spacing } from '../../../../theme/layout';
import { typography } from '../../../../theme/typography';
import type { Box, LabelRequest, Point } from './label-layout';

const WIDTH_FRACTION_BY_ANCHOR = { start: 0, middle: 0.5, end: 1 };

type Anchor = keyof typeof WIDTH_FRACTION_BY_ANCHOR;

interface LabelContent {
  text: string;
  tone: Tone;
}

interface ChartLabel extends LabelContent, Box {
  anchor: Anchor;
  anchorX: number;
}

const LABEL_HEIGHT = typography.caption.lineHeight;
// Estimates for the caption font, because SVG text cannot be measured before it is drawn.
const LETTER_WIDTH = 6.6;
const FIGURE_WIDTH = 9;
/** The vertical distances from a point at which its label is tried. */
const POINT_CLEARANCES = [4, 12];

function createLabel(
  content: LabelContent,
  anchor: Anchor,
  anchorX: number,
  y: number,
): ChartLabel {
  const width = [...content.text].reduce(
    (total, character) => total + (/[\d%+−]/.test(character) ? FIGURE_WIDTH : LETTER_WIDTH),
    0,
  );
  const x = anchorX - width * WIDTH_FRACTION_BY_ANCHOR[anchor];
  return { ...content, anchor, anchorX, x, y, width, height: LABEL_HEIGHT };
}

/** Prefers the right end of the band, then its left end, then its centre. */
export function requestBandLabel(content: LabelContent, band: Box): LabelRequest<ChartLabel> {
  const y = band.y + 1.5;
  const candidates = [
    createLabel(content, 'end', band.width - spacing.sm, y),
    createLabel(content, 'start', spacing.sm, y),
    createLabel(content, 'middle', band.width / 2, y),
  ];
  return { candidates, isRequired: true };
}

/** Tries each corner of `point`, then above and below it, then the same further away. */
function listPointCandidates(text: string, { x, y }: Point): ChartLabel[] {
  const content = { text, tone: 'muted' } as const;
  return POINT_CLEARANCES.flatMap((clearance) => {
    const above = y - LABEL_HEIGHT - clearance;
    const below = y + clearance;
    return [
      createLabel(content, 'end', x - spacing.xs, above),
      createLabel(content, 'start', x + spacing.xs, above),
      createLabel(content, 'start', x + spacing.xs, below),
      createLabel(content, 'end', x - spacing.xs, below),
      createLabel(content, 'middle', x, above),
      createLabel(content, 'middle', x, below),
      createLabel(content, 'start', x - spacing.lg, below),
      createLabel(content, 'end', x + spacing.lg, below),
    ];
  });
}

/** `texts` are alternatives, longest first. The label is dropped when none of them fits. */
export function requestPointLabel(
  texts: readonly string[],
  point: Point,
): LabelRequest<ChartLabel> {
  return {
    candidates: texts.flatMap((text) => listPointCandidates(text, point)),
    isRequired: false,
  };
}

/** Centres the label below `x`, or aligns it with the edge of `bounds` that it would pass. */
export function requestTickLabel(text: string, x: number, bounds: Box): LabelRequest<ChartLabel> {
  const content = { text, tone: 'muted' } as const;
  const y = bounds.height - LABEL_HEIGHT;
  const centred = createLabel(content, 'middle', x, y);
  if (centred.x < 0) return { candidates: [createLabel(content, 'start', 0, y)], isRequired: true };
  const isPastRightEdge = centred.x + centred.width > bounds.width;
  const label = isPastRightEdge ? createLabel(content, 'end', bounds.width - 1, y) : centred;
  return { candidates: [label], isRequired: true };
}
