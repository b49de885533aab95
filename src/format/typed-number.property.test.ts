import fc from 'fast-check';
import { Decimal } from '../domain/decimal';
import { convertMoneyToDecimal, createMoneyFromMinorUnits } from '../domain/money';
import { formatPlainNumber } from './digits';
import { formatMoney, formatSignedMoney, formatTrimmedMoney } from './money';
import { formatPrice } from './prices';
import { formatLeverage, formatSignedPercent } from './ratios';
import { parseTypedNumber } from './typed-number';

const RUN_OPTIONS = { seed: 1, numRuns: 2000 };

const currencies = fc.constantFrom('GBP', 'EUR', 'USD', 'AUD', 'SGD', 'JPY', 'CHF', 'SEK');
const fieldOptions = fc.record({
  kind: fc.constantFrom('money', 'percent', 'leverage', 'price', 'points'),
  currency: currencies,
  isSigned: fc.boolean(),
});
const typedTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...`0011259..,, '-−+£$%xke:٥\n`) }),
);
const createDecimals = (min, max, decimalCount) =>
  fc.integer({ min, max }).map((integer) => new Decimal(integer).shiftedBy(-decimalCount));

function expectParsedValue(text, options, expected) {
  expect(parseTypedNumber(text, options)).toEqual({ isValid: true, value: expected });
}

describe('parseTypedNumber', () => {
  test('returns a finite value or a message for any text', () => {
    fc.assert(
      fc.property(typedTexts, fieldOptions, (text, options) => {
        const result = parseTypedNumber(text, options);
        return result.isValid ? result.value.isFinite() : result.message.length > 0;
      }),
      RUN_OPTIONS,
    );
  });

  test.each([formatMoney, formatSignedMoney, formatTrimmedMoney])('inverts %p', (format) => {
    fc.assert(
      fc.property(fc.integer({ min: -1e11, max: 1e11 }), currencies, (minorUnits, currency) => {
        const money = createMoneyFromMinorUnits(minorUnits, currency);
        const options = { kind: 'money', currency, isSigned: true };
        expectParsedValue(format(money), options, convertMoneyToDecimal(money));
      }),
      RUN_OPTIONS,
    );
  });

  test.each([
    [formatSignedPercent, { kind: 'percent', isSigned: true }, createDecimals(-10_000, 99_999, 2)],
    [formatLeverage, { kind: 'leverage' }, createDecimals(1, 1e7, 2)],
    [formatPlainNumber, { kind: 'price' }, createDecimals(1, 1e8, 3)],
  ])('inverts %p', (format, options, values) => {
    fc.assert(
      fc.property(values, (value) => expectParsedValue(format(value), options, value)),
      RUN_OPTIONS,
    );
  });

  test('inverts formatPrice given a reference price', () => {
    const prices = fc.oneof(createDecimals(1, 1e6, 0), createDecimals(1, 1e6, 3));
    fc.assert(
      fc.property(prices, (price) => {
        const options = { kind: 'price', referencePrice: price.times(2) };
        expectParsedValue(formatPrice(price), options, price);
      }),
      RUN_OPTIONS,
    );
  });
});
