import fc from 'fast-check';
import { calculateChartLayout, PLOT } from './chart-layout';
import { areBoxesOverlapping, createCursorPath } from './label-layout';

const THRESHOLDS = { marginCallPercent: '100', closeOutPercent: '50' };

/** A straight curve from `startLevel` at -35% through `currentLevel` at 0%. */
function layOutChart({ startLevel = 0, currentLevel = 300, eventPercents = [], width = 350 } = {}) {
  const createPoint = (movePercent) => ({
    movePercent,
    marginLevelPercent: currentLevel + ((currentLevel - startLevel) * movePercent) / 35,
  });
  const points = [-35, 0, 5].map(createPoint);
  const levels = points.map((point) => point.marginLevelPercent);
  const curve = {
    points,
    events: eventPercents.map((percent) => ({
      ...createPoint(percent),
      fills: [{ kind: 'order' }],
    })),
    levelRange: { minPercent: Math.min(...levels), maxPercent: Math.max(...levels) },
  };
  const range = { minPercent: -35, maxPercent: 5, stepPercent: 0.5 };
  return calculateChartLayout(
    { curve, range, thresholds: THRESHOLDS, currentLevelPercent: currentLevel },
    width,
  );
}

const chartOptions = fc.record({
  startLevel: fc.integer({ min: -3000, max: 3000 }),
  currentLevel: fc.integer({ min: -200, max: 20_000 }),
  eventPercents: fc.array(fc.integer({ min: -35, max: 5 }), { maxLength: 8 }),
  width: fc.integer({ min: 280, max: 560 }),
});

function assertForEveryChart(assertLayout) {
  fc.assert(
    fc.property(chartOptions, (options) => void assertLayout(layOutChart(options))),
    { seed: 1, numRuns: 200 },
  );
}

test('labels never overlap', () => {
  assertForEveryChart(({ labels }) => {
    const overlapping = labels.filter((a) =>
      labels.some((b) => a !== b && areBoxesOverlapping(a, b)),
    );
    expect(overlapping).toEqual([]);
  });
});

test('both bands are always labelled', () => {
  assertForEveryChart(({ labels }) => {
    expect(labels.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['Margin call', 'Close-out']),
    );
  });
});

test('both bands are tall enough for a label at any margin level', () => {
  assertForEveryChart(({ marginCallBand, closeOutBand }) => {
    expect(Math.min(marginCallBand.height, closeOutBand.height)).toBeGreaterThan(18);
  });
});

test('the scale is linear while the bands fit their labels', () => {
  const { getY } = layOutChart({ startLevel: 40, currentLevel: 180 });
  expect(getY(100)).toBeCloseTo((PLOT.top + PLOT.bottom) / 2);
});

test('an event close to the current price is labelled', () => {
  const { labels } = layOutChart({ eventPercents: [-2.5] });
  expect(labels.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['Now 300%', 'Order opens']),
  );
});

test('the cursor line leaves a gap at a label that it would cross', () => {
  const label = { x: 0, y: 40, width: 60, height: 16 };
  expect(createCursorPath({ x: 30, y: 10 }, 100, [label])).toBe('M30,10V40M30,56V100');
});
