export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface LabelRequest<Label extends Box> {
  /** In order of preference. */
  candidates: Label[];
  /** A required label may cross the line when no candidate avoids it. Any other is dropped. */
  isRequired: boolean;
}

const LINE_SAMPLE_SPACING = 3;

export function areBoxesOverlapping(box: Box, other: Box): boolean {
  return (
    box.x < other.x + other.width &&
    other.x < box.x + box.width &&
    box.y < other.y + other.height &&
    other.y < box.y + box.height
  );
}

function containsPoint(box: Box, { x, y }: Point): boolean {
  return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

function containsBox(outer: Box, inner: Box): boolean {
  const farCorner = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, farCorner);
}

function sampleLine(vertices: readonly Point[]): Point[] {
  return vertices.flatMap((end, index) => {
    const start = vertices[index - 1] ?? end;
    const sampleCount =
      1 + Math.floor(Math.hypot(end.x - start.x, end.y - start.y) / LINE_SAMPLE_SPACING);
    return Array.from({ length: sampleCount }, (_, sampleIndex) => ({
      x: end.x + ((start.x - end.x) * sampleIndex) / sampleCount,
      y: end.y + ((start.y - end.y) * sampleIndex) / sampleCount,
    }));
  });
}

/** Positions labels in order, inside `bounds`, clear of each other and of the line. */
export function layOutLabels<Label extends Box>(
  requests: readonly LabelRequest<Label>[],
  lineVertices: readonly Point[],
  bounds: Box,
): Label[] {
  const linePoints = sampleLine(lineVertices);
  const labels: Label[] = [];
  for (const { candidates, isRequired } of requests) {
    const freeBoxes = candidates.filter(
      (box) => containsBox(bounds, box) && !labels.some((other) => areBoxesOverlapping(box, other)),
    );
    const clearBox = freeBoxes.find(
      (box) => !linePoints.some((point) => containsPoint(box, point)),
    );
    const box = clearBox ?? (isRequired ? freeBoxes[0] : undefined);
    if (box) labels.push(box);
  }
  return labels;
}

/** Returns the SVG path of a vertical line from `start` to `bottom`, with a gap at each label. */
export function createCursorPath(start: Point, bottom: number, labels: readonly Box[]): string {
  const column = { ...start, width: 1, height: bottom - start.y };
  const gaps = labels
    .filter((label) => areBoxesOverlapping(label, column))
    .sort((first, second) => first.y - second.y)
    .map(({ y, height }) => `V${Math.max(start.y, y)}M${start.x},${Math.min(bottom, y + height)}`);
  return `M${start.x},${start.y}${gaps.join('')}V${bottom}`;
}
