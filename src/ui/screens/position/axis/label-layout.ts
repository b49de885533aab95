export const LABEL_GAP = 12;

export interface AxisLabel {
  /** The position of the label's level on the axis. */
  anchorX: number;
  width: number;
}

export type PositionedLabel<Label> = Label & {
  left: number;
  /** 0 is the row nearest to the axis. */
  rowIndex: number;
};

function sumSpans(labels: readonly AxisLabel[]): number {
  return labels.reduce((total, { width }) => total + width + LABEL_GAP, 0);
}

function packRows<Label extends AxisLabel>(labels: readonly Label[], axisWidth: number): Label[][] {
  const rows: Label[][] = [];
  for (const label of labels) {
    const row = rows.find((candidate) => sumSpans(candidate) + label.width <= axisWidth);
    if (row) row.push(label);
    else rows.push([label]);
  }
  return rows;
}

/** Centres each label on its anchor, and moves overlapping ones apart by equal distances. */
function spreadRow<Label extends AxisLabel>(row: readonly Label[], axisWidth: number) {
  const freeWidth = Math.max(axisWidth - sumSpans(row) + LABEL_GAP, 0);
  // A shift is measured from the label's position in a row that is packed against the left edge.
  // Labels cannot overlap while their shifts ascend.
  const getPackedLeft = (index: number) => sumSpans(row.slice(0, index));
  const shifts = row.map(({ anchorX, width }, index) => anchorX - width / 2 - getPackedLeft(index));
  return row.map((label, index) => {
    const shift = (Math.max(...shifts.slice(0, index + 1)) + Math.min(...shifts.slice(index))) / 2;
    return { ...label, left: getPackedLeft(index) + Math.min(Math.max(shift, 0), freeWidth) };
  });
}

/** Positions the labels of one side of the axis, in as many rows as their widths need. */
export function layOutLabels<Label extends AxisLabel>(
  labels: readonly Label[],
  axisWidth: number,
): PositionedLabel<Label>[] {
  const sortedLabels = [...labels].sort((first, second) => first.anchorX - second.anchorX);
  return packRows(sortedLabels, axisWidth).flatMap((row, rowIndex) =>
    spreadRow(row, axisWidth).map((label) => ({ ...label, rowIndex })),
  );
}
