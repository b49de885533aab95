import { Decimal } from '../domain/decimal';
import { formatNumber, formatPlainNumber } from './digits';

describe('formatNumber', () => {
  test.each([-0, -0.004, new Decimal('-0')])('writes %p without a sign', (value) => {
    expect(formatNumber(value, { maxDecimals: 2, hasPlusSign: true })).toBe('0');
  });

  test('writes a very large float without an exponent', () => {
    expect(formatNumber(1e21, { maxDecimals: 0 })).toBe('1,000,000,000,000,000,000,000');
  });

  test.each([NaN, Infinity])('rejects %p', (value) => {
    expect(() => formatNumber(value, { maxDecimals: 2 })).toThrow(RangeError);
  });
});

describe('formatPlainNumber', () => {
  test.each([
    ['7136.40', '7136.4'],
    [-2500, '-2500'],
    [0.1 + 0.2, '0.3'],
    [-1e-12, '0'],
  ])('writes %p as %s', (value, expected) => {
    expect(formatPlainNumber(value)).toBe(expected);
  });
});
