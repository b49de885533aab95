import {
  buildInstrument,
  buildPosition,
  buildValuation,
  serializeMoney,
} from '../../../test/builders/domain';
import { createMoney } from '../money';
import { calculateCoverEndPrice, valueCover } from './cover-valuation';

const NO_QUOTE = { quote: { bid: null, offer: null } };

/** The default position has a notional of 10,000 and a margin of 500. */
function valueTestPosition(overrides = {}) {
  return buildValuation({ positions: [buildPosition(overrides)] }).positions[0];
}

const valueAmount = (amount, overrides) =>
  valueCover(valueTestPosition(overrides), createMoney(amount, 'GBP'));

const calculateEndPrice = (amount, overrides) =>
  calculateCoverEndPrice(valueTestPosition(overrides), createMoney(amount, 'GBP'));

test('derives cover % and leverage from the notional', () => {
  expect(valueAmount('2500').ratios).toEqual({ coverPercent: 25, leverage: 4 });
});

test('caps the effective amount at the notional', () => {
  const cover = valueAmount('12000');
  expect(cover.isCapped).toBe(true);
  expect(serializeMoney(cover.effectiveAmount)).toBe('10000.00');
});

test('keeps the stored amount when the cap applies', () => {
  expect(serializeMoney(valueAmount('12000').amount)).toBe('12000.00');
});

test('applies no cap without a live price', () => {
  expect(serializeMoney(valueAmount('12000', NO_QUOTE).effectiveAmount)).toBe('12000.00');
});

test('has no ratios for an option', () => {
  expect(
    valueAmount('500', { instrument: buildInstrument({ type: 'OPT_INDICES' }) }).ratios,
  ).toBeNull();
});

test.each([
  ['499.99', true],
  ['500', false],
])('sets isBelowMargin for %s to %s', (amount, expected) => {
  expect(valueAmount(amount).isBelowMargin).toBe(expected);
});

test.each([
  ['100', '0.00'],
  ['2000', '1500.00'],
])('a cover of %s is %s above the margin', (amount, expected) => {
  expect(serializeMoney(valueAmount(amount).amountAboveMargin)).toBe(expected);
});

test('states a running loss as a share of the cover', () => {
  expect(valueAmount('1000', { level: '10250' }).lossPercentOfCover).toBe(25);
});

test.each([
  ['in profit', { level: '9000' }],
  ['without a price', { level: '10250', ...NO_QUOTE }],
])('has no loss share %s', (_name, overrides) => {
  expect(valueAmount('1000', overrides).lossPercentOfCover).toBeNull();
});

test.each([
  ['buy', '9500'],
  ['sell', '10500'],
])('the cover of a %s ends at %s', (direction, expectedPrice) => {
  expect(calculateEndPrice('1000', { direction, size: '2' }).value.toString()).toBe(expectedPrice);
});

test('a cover that outlasts a fall to zero has no end price', () => {
  expect(calculateEndPrice('10000')).toEqual({ isKnown: true, value: null });
});

test('the end price is unknown without an exchange rate', () => {
  expect(calculateEndPrice('1000', { currency: 'CHF' }).reason).toBe('exchangeRateUnavailable');
});
