import { buildTransactionRow, buildTransactionsBody } from '../../../test/builders/ig-responses';
import { parseTransactionPage } from './transactions';

const parseRows = (...rows) => parseTransactionPage(buildTransactionsBody(rows));

test('maps a transaction, with its date in UTC', () => {
  expect(parseRows(buildTransactionRow()).transactions).toEqual([
    {
      reference: 'REF1',
      occurredAt: Date.UTC(2026, 6, 3, 1, 12, 7),
      description: 'Daily FX Interest for 1 day EUR/GBP',
      type: 'WITH',
      amount: '-2.4',
      currencySymbol: '£',
    },
  ]);
});

test('keeps rows that share a reference', () => {
  expect(parseRows(buildTransactionRow(), buildTransactionRow()).transactions).toHaveLength(2);
});

test.each([{ profitAndLoss: '£-2,40' }, { dateUtc: '2026-13-01T00:00:00' }, { currency: null }])(
  'counts a row with %j as unreadable',
  (overrides) => {
    expect(parseRows(buildTransactionRow(overrides), buildTransactionRow())).toMatchObject({
      transactions: [{ reference: 'REF1' }],
      unreadableCount: 1,
    });
  },
);

test('reads an empty history with 0 pages', () => {
  expect(parseTransactionPage(buildTransactionsBody([], 0))).toEqual({
    transactions: [],
    unreadableCount: 0,
    pageCount: 0,
  });
});

test('rejects a page without a page count, which could hide later pages', () => {
  expect(() => parseTransactionPage({ transactions: [] })).toThrow('invalidResponse');
});
