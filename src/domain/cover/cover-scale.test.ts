import { buildValuation } from '../../../test/builders/domain';
import {
  calculateCoverScaleIndex,
  calculateMarginPercent,
  COVER_SCALE_PERCENTS,
} from './cover-scale';

test('maps every step to its own index', () => {
  expect(COVER_SCALE_PERCENTS.map(calculateCoverScaleIndex)).toEqual([
    ...COVER_SCALE_PERCENTS.keys(),
  ]);
});

test('interpolates between steps', () => {
  expect(calculateCoverScaleIndex(11)).toBe(calculateCoverScaleIndex(10) + 0.5);
});

test('clamps a percentage outside the scale', () => {
  expect([0, 150].map(calculateCoverScaleIndex)).toEqual([0, COVER_SCALE_PERCENTS.length - 1]);
});

test('states the margin as a share of the notional', () => {
  expect(calculateMarginPercent(buildValuation().positions[0])).toBe(5);
});

test('has no margin share without market details', () => {
  expect(calculateMarginPercent(buildValuation({ marketDetails: [] }).positions[0])).toBeNull();
});
