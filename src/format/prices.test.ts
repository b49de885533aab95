import fc from 'fast-check';
import { Decimal } from '../domain/decimal';
import {
  formatPoints,
  formatPrice,
  formatSignedPoints,
  formatTriggerPrice,
  roundTriggerPrice,
} from './prices';

describe('formatPrice', () => {
  test.each([
    ['9862.0', '9,862'],
    ['7136.4', '7,136.4'],
    ['1.05847', '1.05847'],
  ])('writes %s as %s', (price, expected) => {
    expect(formatPrice(price)).toBe(expected);
  });
});

describe('formatTriggerPrice', () => {
  test.each([
    [7136.31, '10000', '1', '7,136.4'],
    [12863.69, '10000', '1', '12,863.6'],
    [8862.0000000001, '10000', '1', '8,862'],
    [1.012341, '1.05847', '10000', '1.01235'],
    [160.12399, '158.234', '100', '160.123'],
    [0.312341, '0.45', '1', '0.31235'],
    [6012.22, '6012.25', '1', '6,012.25'],
  ])('rounds %p towards %s at scaling %s to %s', (trigger, current, scalingFactor, expected) => {
    expect(formatTriggerPrice(trigger, current, scalingFactor)).toBe(expected);
  });

  test('stays between the trigger and the current price', () => {
    const price = fc.integer({ min: 1, max: 1e12 }).map((n) => new Decimal(n).shiftedBy(-7));
    fc.assert(
      fc.property(price, price, fc.constantFrom(1, 100, 10_000), (trigger, current, scaling) => {
        const rounded = roundTriggerPrice(trigger, current, scaling);
        expect(rounded.minus(trigger).times(current.minus(rounded)).gte(0)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('formatPoints', () => {
  test.each([
    [2863.9, '2,863 points'],
    [-462, '462 points'],
    [12.59, '12.5 points'],
    [1, '1 point'],
    [0.059, '0.05 points'],
  ])('rounds %p down to %s', (points, expected) => {
    expect(formatPoints(points)).toBe(expected);
  });
});

describe('formatSignedPoints', () => {
  test.each([
    [-2500, '−2,500'],
    [12.5, '+12.5'],
  ])('writes %p as %s', (points, expected) => {
    expect(formatSignedPoints(points)).toBe(expected);
  });
});
