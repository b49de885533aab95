import fc from 'fast-check';
import { parseTransactionAmount } from './transaction-amount';

const SYMBOLS = ['£', '$', 'E', 'A$', 'CD', 'SR', 'SK', '¥', '$.', '#.', 'E.', 'Y.'];

test.each([
  ['E10,000.00', 'E', '10000'],
  ['E-63.80', 'E', '-63.8'],
  ['£-2,500.00', '£', '-2500'],
  ['$-0.16', '$', '-0.16'],
  ['-$9', '$', '-9'],
  ['A$+1,234,567.89', 'A$', '1234567.89'],
  ['$.50', '$.', '50'],
  ['¥-1,200', '¥', '-1200'],
  [' £ \u22122.40 ', '£', '-2.4'],
  ['-2.40', '£', '-2.4'],
  ['£-0.00', '£', '0'],
])('reads %j with symbol %j as %s', (text, symbol, expectedAmount) => {
  expect(parseTransactionAmount(text, symbol)).toBe(expectedAmount);
});

test.each(['', '-', 'E', 'E-63,80', 'E0,500', 'E1.234,56', '-E-9', 'E1e5', '$9', 'E9999999999999'])(
  'returns null for %j with symbol "E"',
  (text) => {
    expect(parseTransactionAmount(text, 'E')).toBeNull();
  },
);

test('reads back any formatted amount with any symbol', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom(...SYMBOLS), (minorUnits, symbol) => {
      const text =
        symbol + (minorUnits / 100).toLocaleString('en-GB', { minimumFractionDigits: 2 });

      expect(parseTransactionAmount(text, symbol)).toBe(String(minorUnits / 100));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('returns a plain decimal or null for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159,.-+e ', ...SYMBOLS) });
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('', ...SYMBOLS), (text, symbol) => {
      expect(String(parseTransactionAmount(text, symbol))).toMatch(/^(null|-?\d+(\.\d+)?)$/);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
