import { createMoney } from '../domain/money';
import {
  formatMoney,
  formatMoneyParts,
  formatShortMoney,
  formatSignedMoney,
  formatTrimmedMoney,
} from './money';

const createPounds = (amount) => createMoney(amount, 'GBP');

describe('formatMoney', () => {
  test.each([
    ['4210.54', 'GBP', '£4,210.54'],
    ['-136.2', 'GBP', '−£136.20'],
    ['-0.004', 'GBP', '£0.00'],
    ['123456789', 'EUR', '€123,456,789.00'],
    ['5', 'USD', '$5.00'],
    ['5', 'AUD', 'A$5.00'],
    ['5', 'SGD', 'S$5.00'],
    ['150000', 'JPY', '¥150,000'],
    ['-5', 'CHF', '−CHF\u00A05.00'],
    ['5', 'CNY', 'CNY\u00A05.00'],
  ])('writes %s %s as %s', (amount, currency, expected) => {
    expect(formatMoney(createMoney(amount, currency))).toBe(expected);
  });
});

describe('formatSignedMoney', () => {
  test.each([
    ['552', '+£552.00'],
    ['-78', '−£78.00'],
    ['0', '£0.00'],
  ])('writes %s as %s', (amount, expected) => {
    expect(formatSignedMoney(createPounds(amount))).toBe(expected);
  });
});

describe('formatTrimmedMoney', () => {
  test.each([
    ['4000', '£4,000'],
    ['4000.5', '£4,000.50'],
  ])('writes %s as %s', (amount, expected) => {
    expect(formatTrimmedMoney(createPounds(amount))).toBe(expected);
  });
});

describe('formatShortMoney', () => {
  test.each([
    ['4210.99', '£4,210'],
    ['0.99', '£0'],
    ['-0.01', '−£1'],
  ])('rounds %s down to %s', (amount, expected) => {
    expect(formatShortMoney(createPounds(amount))).toBe(expected);
  });
});

describe('formatMoneyParts', () => {
  test('keeps the sign and symbol with the major part', () => {
    const parts = formatMoneyParts(createPounds('552'), { hasPlusSign: true });
    expect(parts).toEqual({ major: '+£552', minor: '.00' });
  });

  test('gives yen no minor part', () => {
    expect(formatMoneyParts(createMoney('4210', 'JPY'))).toEqual({ major: '¥4,210', minor: '' });
  });
});
