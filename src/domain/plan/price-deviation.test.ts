import { Decimal } from '../decimal';
import { isFarFromQuotedPrice } from './price-deviation';

test.each([
  ['75', false],
  ['125', false],
  ['74.9', true],
  ['1000', true],
])('a typed price of %s against a quote of 100 is far: %s', (typedPrice, expected) => {
  expect(isFarFromQuotedPrice(new Decimal(typedPrice), new Decimal(100))).toBe(expected);
});
