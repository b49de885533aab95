import { buildPosition } from '../../test/builders/domain';
import { buildMarket } from '../../test/builders/risk';
import { buildSummary } from '../../test/builders/summary';
import { sortPositions } from './position-sort';

/** Gives each position a market of its own, priced at 10,000. */
function sortDealIds(sortKey, overridesByDealId, covers = {}) {
  const entries = Object.entries(overridesByDealId);
  const { positions } = buildSummary({
    positions: entries.map(([dealId, overrides]) =>
      buildPosition({ dealId, instrument: buildMarket(dealId).instrument, ...overrides }),
    ),
    marketDetails: entries.map(([dealId]) => buildMarket(dealId)),
    covers,
  });
  return sortPositions(positions, sortKey).map(({ dealId }) => dealId);
}

test('closeOut sorts the nearest first', () => {
  const positions = { FAR: { size: '1' }, NEAR: { size: '3' } };
  expect(sortDealIds('closeOut', positions)).toEqual(['NEAR', 'FAR']);
});

test('profitLoss sorts the largest loss first', () => {
  const positions = { GAIN: { level: '9000' }, FLAT: {}, LOSS: { level: '11000' } };
  expect(sortDealIds('profitLoss', positions)).toEqual(['LOSS', 'FLAT', 'GAIN']);
});

test('profitLoss sorts an unknown figure before any loss', () => {
  const positions = { LOSS: { level: '11000' }, UNKNOWN: { quote: { bid: null, offer: null } } };
  expect(sortDealIds('profitLoss', positions)).toEqual(['UNKNOWN', 'LOSS']);
});

test('cover sorts by percentage, with no cover first', () => {
  const positions = { HIGH: { size: '1' }, LOW: { size: '4' }, NONE: { size: '0.5' } };
  const covers = { HIGH: '2000', LOW: '4000' };
  expect(sortDealIds('cover', positions, covers)).toEqual(['NONE', 'LOW', 'HIGH']);
});

test('exposure sorts the largest first, even when a guaranteed stop makes it the safest', () => {
  const stop = { stopLevel: '9990', isStopGuaranteed: true };
  const positions = { SMALL: { size: '1' }, LARGE: { size: '2', ...stop } };
  expect(sortDealIds('exposure', positions)).toEqual(['LARGE', 'SMALL']);
});

test('a tie keeps the nearest to close-out first', () => {
  const positions = { FAR: { size: '1' }, NEAR: { size: '3' } };
  expect(sortDealIds('cover', positions)).toEqual(['NEAR', 'FAR']);
});
