import * as v from 'valibot';
import { formatTimestamp } from '../wire-rows';
import { createErrorResponse, createJsonResponse } from './messages';
import type { RouteContext } from './session';

const DEFAULT_SPAN_MS = 600_000;

const TRANSACTION_TYPES_BY_FILTER = {
  ALL_DEAL: ['DEAL', 'TRADE'],
  DEPOSIT: ['DEPO'],
  WITHDRAWAL: ['WITH'],
};

const DateSchema = v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d:\d\d)?$/));
const CountSchema = v.pipe(v.string(), v.digits(), v.transform(Number));

const QuerySchema = v.object({
  type: v.optional(v.picklist(['ALL', 'ALL_DEAL', 'DEPOSIT', 'WITHDRAWAL']), 'ALL'),
  from: v.optional(DateSchema),
  to: v.optional(DateSchema),
  pageSize: v.optional(CountSchema, '20'),
  pageNumber: v.optional(v.pipe(CountSchema, v.minValue(1)), '1'),
});

const addDefaultTime = (date: string, time: string) =>
  date.includes('T') ? date : `${date}T${time}`;

export function getTransactions({ account, request }: RouteContext) {
  const query = v.safeParse(QuerySchema, request.query);
  if (!query.success) return createErrorResponse(400, 'invalid.input');
  const { type, from, to, pageSize, pageNumber } = query.output;

  // Timestamps of this fixed-width format compare correctly as strings.
  const start = addDefaultTime(
    from ?? formatTimestamp(request.timeMs - DEFAULT_SPAN_MS),
    '00:00:00',
  );
  const end = addDefaultTime(to ?? formatTimestamp(request.timeMs), '23:59:59');
  if (start > end) return createErrorResponse(400, 'error.request.invalid.date-range');

  const rows = account.transactions
    .filter(({ dateUtc }) => dateUtc >= start && dateUtc <= end)
    .filter(
      (row) => type === 'ALL' || TRANSACTION_TYPES_BY_FILTER[type].includes(row.transactionType),
    )
    .sort((first, second) => Date.parse(`${second.dateUtc}Z`) - Date.parse(`${first.dateUtc}Z`));

  const rowsPerPage = pageSize === 0 ? Math.max(rows.length, 1) : pageSize;
  const transactions = rows.slice((pageNumber - 1) * rowsPerPage, pageNumber * rowsPerPage);
  return createJsonResponse({
    transactions,
    metadata: {
      size: transactions.length,
      pageData: { pageSize, pageNumber, totalPages: Math.ceil(rows.length / rowsPerPage) },
    },
  });
}
