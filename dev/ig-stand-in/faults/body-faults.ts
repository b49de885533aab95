import * as v from 'valibot';
import { createErrorResponse, type IgResponse, type RouteName } from '../api/messages';
import type {
  AccountRow,
  MarketDetails,
  OrderRow,
  PositionRow,
  TransactionRow,
} from '../wire-types';
import type { Fault } from './fault';

interface ListBodies {
  accounts: AccountRow[];
  positions: PositionRow[];
  workingOrders: OrderRow[];
  marketDetails: MarketDetails[];
  transactions: TransactionRow[];
}

const JsonSchema = v.pipe(v.string(), v.parseJson());

/** Returns null for an error response, and for a body that another fault has emptied or cut. */
function parseListBody({ status, body }: IgResponse): Partial<ListBodies> | null {
  const result = v.safeParse(JsonSchema, body);
  return status === 200 && result.success ? (result.output as Partial<ListBodies>) : null;
}

/** `route` is also the top-level key of its response body. */
function createRowFault<Route extends keyof ListBodies & RouteName>(
  label: string,
  route: Route,
  transformRow: (row: ListBodies[Route][number], index: number) => unknown,
): Fault {
  return {
    label,
    routes: [route],
    respond: ({ getResponse }) => {
      const response = getResponse();
      const body = parseListBody(response);
      if (!body) return response;
      const rows = body[route]?.map(transformRow);
      return { ...response, body: JSON.stringify({ ...body, [route]: rows }) };
    },
  };
}

/** Faults that alter a successful response. */
export const BODY_FAULTS = {
  'malformed-row': createRowFault('First position has no valid size', 'positions', (row, index) =>
    index === 0 ? { ...row, position: { ...row.position, size: 'n/a' } } : row,
  ),
  'row-without-deal-id': createRowFault(
    'First position has no dealId',
    'positions',
    (row, index) => (index === 0 ? { ...row, position: { ...row.position, dealId: null } } : row),
  ),
  'malformed-order-row': createRowFault(
    'First order has no level',
    'workingOrders',
    (row, index) =>
      index === 0
        ? { ...row, workingOrderData: { ...row.workingOrderData, orderLevel: null } }
        : row,
  ),
  'null-market': createRowFault('First position has a null market', 'positions', (row, index) =>
    index === 0 ? { ...row, market: null } : row,
  ),
  'null-balance': createRowFault('Every balance is null', 'accounts', (row) => ({
    ...row,
    balance: null,
  })),
  'null-instrument-fields': createRowFault('Null contract fields', 'marketDetails', (row) => ({
    ...row,
    instrument: { ...row.instrument, contractSize: null, valueOfOnePip: null, onePipMeans: null },
  })),
  'foreign-transaction': createRowFault('Newest charge is in A$', 'transactions', (row, index) =>
    index === 0 ? { ...row, currency: 'A$', profitAndLoss: '-A$1,009.50' } : row,
  ),
  'unknown-epic-fails-batch': {
    label: 'An unknown epic fails the whole batch',
    routes: ['marketDetails'],
    respond: ({ request, getResponse }) => {
      const response = getResponse();
      const marketDetails = parseListBody(response)?.marketDetails;
      if (!marketDetails || !request.query.epics) return response;
      const isComplete = marketDetails.length === request.query.epics.split(',').length;
      return isComplete ? response : createErrorResponse(404, 'error.public-api.epic-not-found');
    },
  },
} satisfies Record<string, Fault>;
