import { Decimal } from '../domain/decimal';
import {
  formatExchangeRate,
  formatExchangeRateSource,
  formatPriceSource,
  formatUnknownReason,
} from './sources';

describe('formatExchangeRate', () => {
  test.each([
    ['1.270712', 'USD', '£1 = $1.2707'],
    ['1.2', 'EUR', '£1 = €1.20'],
    ['198.4567', 'JPY', '£1 = ¥198.46'],
  ])('writes %s %s to the pound as %s', (inverse, currency, expected) => {
    expect(formatExchangeRate({ inverse: new Decimal(inverse) }, currency, 'GBP')).toBe(expected);
  });
});

describe('formatExchangeRateSource', () => {
  test.each([
    [{ source: 'accountCurrency' }, null],
    [{ source: 'broker' }, 'IG’s rate'],
    [{ source: 'bundled', date: '2026-12-31' }, 'Built-in rate from 31 Dec 2026'],
  ])('labels %j as %p', (rate, expected) => {
    expect(formatExchangeRateSource(rate)).toBe(expected);
  });
});

describe('formatPriceSource', () => {
  const recordedAt = Date.parse('2027-01-08T16:30');
  const now = Date.parse('2027-01-11T14:30');

  test.each([
    ['live', null],
    ['stored', 'Last price from 8 Jan'],
    ['typed', 'Your price from 8 Jan'],
    ['opening', 'Opening price'],
  ])('labels the source %s as %p', (source, expected) => {
    expect(formatPriceSource({ source, recordedAt }, now)).toBe(expected);
  });
});

describe('formatUnknownReason', () => {
  test('names missing market details', () => {
    expect(formatUnknownReason('marketDetailsUnavailable')).toBe('Market details unavailable');
  });
});
