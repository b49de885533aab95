import {
  buildInstrument,
  buildPosition,
  buildValuation,
  serializeMoney,
} from '../../../test/builders/domain';
import { Decimal } from '../decimal';
import { resolveCoverEntry } from './cover-entry';

const OPTION = { instrument: buildInstrument({ type: 'OPT_INDICES' }) };

/** The default position has a notional of 10,000. */
function resolveEntry(field, value, positionOverrides = {}) {
  const [valuation] = buildValuation({ positions: [buildPosition(positionOverrides)] }).positions;
  return resolveCoverEntry(valuation, { field, value: new Decimal(value) });
}

test.each([
  ['amount', '0.01', '0.01'],
  ['amount', '10000', '10000.00'],
  ['coverPercent', '12.5', '1250.00'],
  ['coverPercent', '100', '10000.00'],
  ['leverage', '1', '10000.00'],
  ['leverage', '6', '1666.67'],
])('converts %s %s to an amount of %s', (field, value, expectedAmount) => {
  expect(serializeMoney(resolveEntry(field, value).amount)).toBe(expectedAmount);
});

test.each([
  ['amount', '0', 'notPositive'],
  ['amount', '-1', 'notPositive'],
  ['amount', '10000.01', 'aboveNotional'],
  ['coverPercent', '0', 'notPositive'],
  ['coverPercent', '100.01', 'percentAbove100'],
  ['leverage', '0.99', 'leverageBelow1'],
  ['leverage', '0', 'leverageBelow1'],
])('refuses %s %s as %s', (field, value, expectedKind) => {
  expect(resolveEntry(field, value).error.kind).toBe(expectedKind);
});

test('refuses a ratio whose amount rounds to 0', () => {
  expect(resolveEntry('coverPercent', '0.00001').error.kind).toBe('notPositive');
});

test('reports the notional that an amount exceeds', () => {
  expect(serializeMoney(resolveEntry('amount', '20000').error.notional)).toBe('10000.00');
});

test('has no upper limit without a live price', () => {
  expect(resolveEntry('amount', '20000', { quote: { bid: null, offer: null } }).isValid).toBe(true);
});

test('has no upper limit for an option', () => {
  expect(resolveEntry('amount', '20000', OPTION).isValid).toBe(true);
});

test.each([
  ['an option', OPTION],
  ['a position without an exchange rate', { currency: 'CHF' }],
])('refuses a ratio for %s', (_name, overrides) => {
  expect(resolveEntry('coverPercent', '50', overrides).error.kind).toBe('noNotional');
});
