import { buildRisk } from '../../../test/builders/risk';
import { calculatePlannedMarginCallDistance } from './account-distance';

function calculatePlannedPercent(plannedOverrides, account = {}) {
  const { model, thresholds } = buildRisk(account);
  return calculatePlannedMarginCallDistance(model, thresholds, {
    marketKey: 'GC',
    sign: 1,
    unitValue: 1,
    openingPrice: 10000,
    closingPrice: 10000,
    margin: 500,
    ...plannedOverrides,
  }).percent;
}

describe('calculatePlannedMarginCallDistance', () => {
  test('adds the exposure and margin of the planned position', () => {
    expect(calculatePlannedPercent({})).toBe(5);
  });

  test('deducts the spread', () => {
    expect(calculatePlannedPercent({ openingPrice: 10100 })).toBe(4.5);
  });

  test('nets the planned position against those in its market', () => {
    expect(calculatePlannedPercent({ marketKey: 'FT100', sign: -1 })).toBe(100);
  });

  test('gives a distance for the first position of an account', () => {
    expect(calculatePlannedPercent({}, { positions: [], marginUsed: 0 })).toBe(15);
  });
});
