import fc from 'fast-check';
import { LABEL_GAP, layOutLabels } from './label-layout';

const TOLERANCE = 1e-6;

const layoutArbitrary = fc.integer({ min: 200, max: 600 }).chain((axisWidth) =>
  fc
    .array(
      fc.record({
        anchorX: fc.integer({ min: 0, max: axisWidth }),
        width: fc.integer({ min: 10, max: axisWidth }),
      }),
      { maxLength: 6 },
    )
    .map((input) => ({ input, axisWidth, labels: layOutLabels(input, axisWidth) })),
);

function assertForEveryLayout(check) {
  fc.assert(fc.property(layoutArbitrary, check), { seed: 1, numRuns: 1000 });
}

test('positions every label', () => {
  assertForEveryLayout(({ input, labels }) => {
    expect(labels).toHaveLength(input.length);
  });
});

test('keeps every label within the axis', () => {
  assertForEveryLayout(({ labels, axisWidth }) =>
    labels.every(({ left, width }) => left >= 0 && left + width <= axisWidth + TOLERANCE),
  );
});

test('keeps a gap between the labels of a row', () => {
  assertForEveryLayout(({ labels }) =>
    labels.every((label, index) =>
      labels
        .slice(index + 1)
        .filter((other) => other.rowIndex === label.rowIndex)
        .every((other) => other.left >= label.left + label.width + LABEL_GAP - TOLERANCE),
    ),
  );
});

test('centres a label that has room on its anchor', () => {
  expect(layOutLabels([{ anchorX: 100, width: 60 }], 350)[0].left).toBe(70);
});

test('moves two labels at one anchor apart by equal distances', () => {
  const label = { anchorX: 100, width: 60 };
  expect(layOutLabels([label, label], 350).map(({ left }) => left)).toEqual([34, 106]);
});

test('starts a second row when the first is full', () => {
  const label = { anchorX: 100, width: 130 };
  expect(layOutLabels([label, label, label], 280).map(({ rowIndex }) => rowIndex)).toEqual([
    0, 0, 1,
  ]);
});
