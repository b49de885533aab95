import * as v from 'valibot';
import type { Transaction } from '../../domain/transaction';
import type { TransactionPage } from '../../services';
import { parseTransactionAmount } from '../transaction-amount';
import { TextSchema, UtcTimestampSchema } from './fields';
import { parseBody, parseRow, RowsSchema } from './parse-body';

/** Bounds the caller's paging loop. */
const MAX_PAGE_COUNT = 1000;

const TransactionSchema = v.object({
  reference: v.fallback(TextSchema, ''),
  dateUtc: UtcTimestampSchema,
  instrumentName: v.fallback(TextSchema, ''),
  transactionType: TextSchema,
  profitAndLoss: TextSchema,
  currency: TextSchema,
});

const PageSchema = v.object({
  transactions: RowsSchema,
  metadata: v.object({
    pageData: v.object({
      totalPages: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_PAGE_COUNT)),
    }),
  }),
});

function parseTransaction(row: unknown): Transaction | null {
  const fields = parseRow(TransactionSchema, row);
  if (!fields) return null;
  const amount = parseTransactionAmount(fields.profitAndLoss, fields.currency);
  if (amount === null) return null;
  return {
    reference: fields.reference,
    occurredAt: fields.dateUtc,
    description: fields.instrumentName,
    type: fields.transactionType,
    amount,
    currencySymbol: fields.currency,
  };
}

/** `pageCount` is 0 for an empty history. */
export function parseTransactionPage(body: unknown): TransactionPage {
  const { transactions: rows, metadata } = parseBody(PageSchema, body);
  const transactions = rows.map(parseTransaction).filter((transaction) => transaction !== null);
  return {
    transactions,
    unreadableCount: rows.length - transactions.length,
    pageCount: metadata.pageData.totalPages,
  };
}
