import fc from 'fast-check';
import { classifyTransaction } from './classify-transaction';

const classifyText = (description, type = 'WITH') => classifyTransaction({ description, type });

test.each([
  [
    'Daily Financing Adjustment - FX Interest for 1 day Spot Gold ($1)',
    'funding',
    1,
    'Spot Gold ($1)',
  ],
  [
    'Daily Admin Fee - Commodities Interest for 3 day Oil - Brent Crude',
    'adminFee',
    3,
    'Oil - Brent Crude',
  ],
  ['Daily FX Interest for 3 day EUR/GBP', 'funding', 3, 'EUR/GBP'],
  [' Daily FX Interest for 2 days  EUR/USD  converted at 0.7912', 'funding', 2, 'EUR/USD'],
  ['Daily FX Interest for 0 day EUR/GBP', 'funding', null, 'EUR/GBP'],
])('reads the market and nights of "%s"', (text, kind, nightCount, marketName) => {
  expect(classifyText(text)).toEqual({ kind, nightCount, subject: { kind: 'market', marketName } });
});

test.each([
  ['Long Interest for US/Can shares 20/10/26', 'funding', 'usCanada', 'buy'],
  ['Short Interest for US/Can shares 20/10/26', 'funding', 'usCanada', 'sell'],
  ['Short Interest for 20/10/26', 'funding', 'other', 'sell'],
  ['Stock Borrowing for US/Can shares 20/10/26', 'borrow', 'usCanada', 'sell'],
])('reads the pool of "%s"', (text, kind, region, direction) => {
  expect(classifyText(text)).toEqual({
    kind,
    nightCount: 1,
    subject: { kind: 'pool', region, direction },
  });
});

test.each([
  ['a range, both ends included', '03/02/25 to 05/02/25', 3],
  ['a range across New Year', '31/12/26 to 03/01/27', 4],
  ['Friday to Sunday', '08/01/27 to 10/01/27', 3],
  ['Friday to Monday', '08/01/27 to 11/01/27', 3],
  ['a single date, also on a Friday', '08/01/27', 1],
  ['a reversed range', '05/02/25 to 03/02/25', null],
  ['a date that does not exist', '31/02/25', null],
])('counts the nights of %s', (_name, dates, expected) => {
  expect(classifyText(`Long Interest for ${dates}`).nightCount).toBe(expected);
});

test.each([
  ['Bank Deposit', 'DEPO', 'notCost'],
  ['Bank Withdrawal', 'WITH', 'notCost'],
  [
    'Adjustment for dividend in  GSK PLC for 2 Positions @ 15 and converted at 1',
    'WITH',
    'notCost',
  ],
  ['FTSE 100', 'DEAL', 'closedTrade'],
  ['Italy 40 Cash (€1) CRPREM DIAAAAB Converted at 1.8553', 'WITH', 'stopPremium'],
  ['GSK PLC COMM DIAAAAB', 'WITH', 'commission'],
  ['GSK PLC', 'COMM', 'commission'],
  ['Withdrawal fee', 'WITH', 'unclassified'],
  ['Charts', 'CHART', 'unclassified'],
  ['Long-Zinsen für US/Kanad. Aktien 27/01/21 $. umgerechnet bei 0,8314', 'WITH', 'unclassified'],
])('classifies "%s" of type %s as %s', (text, type, expected) => {
  expect(classifyText(text, type).kind).toBe(expected);
});

describe('with generated text', () => {
  const OPTIONS = { seed: 4, numRuns: 2000 };
  const prefix = fc.constantFrom(
    '',
    'Daily FX Interest for ',
    'Long Interest for ',
    'Stock Borrowing for ',
  );
  const fragment = fc.oneof(
    fc.constantFrom('day', '3 day', 'to', '08/01/27', '29/02/27', '99/99/99', 'converted at'),
    fc.nat().map(String),
    fc.string({ unit: 'binary' }),
  );

  test('never reads a night count that is not a whole number from 1 to 14', () => {
    const validCounts = [null, ...Array.from({ length: 14 }, (_, index) => index + 1)];
    const property = fc.property(prefix, fc.array(fragment), (start, fragments) => {
      const { nightCount = null } = classifyText(start + fragments.join(' '));
      expect(validCounts).toContain(nightCount);
    });
    fc.assert(property, OPTIONS);
  });

  test('reads any market name back unchanged', () => {
    const marketNames = fc.stringMatching(/^[\w/&$£().-]{1,12}( [\w/&$£().-]{1,12}){0,4}$/);
    const property = fc.property(marketNames, (marketName) => {
      const { subject } = classifyText(`Daily FX Interest for 1 day ${marketName}`);
      expect(subject).toEqual({ kind: 'market', marketName });
    });
    fc.assert(property, OPTIONS);
  });
});
