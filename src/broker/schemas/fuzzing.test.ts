import fc from 'fast-check';
import {
  buildAccountRow,
  buildMarketDetailsRow,
  buildMarketSummary,
  buildOrderRow,
  buildPositionRow,
  buildTransactionRow,
  buildTransactionsBody,
} from '../../../test/builders/ig-responses';
import { BrokerError } from '../../domain/broker-error';
import { parseAccounts } from './accounts';
import { parseOrders, parsePositions } from './deals';
import { parseMarketDetails } from './market-details';
import { parseMarketSearch } from './market-summary';
import { parseTransactionPage } from './transactions';

const FUZZ_OPTIONS = { seed: 1, numRuns: 1000 };

const DECIMAL_KEY_PATTERN =
  /^(size|level|bid|offer|amount|value|balance|available|profitLoss|marginUsed)$|(Size|Level|Factor|Rate|Percent|Points)$/;

const replacementArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.double(),
  fc.constantFrom(undefined, null, '', 'NaN', '1e5', 'constructor', 0, -0, -1, 1e21, 5e-324),
);

/** Generates `value` with a few of its nodes, at any depth, replaced by arbitrary values. */
function createMutationArbitrary(value) {
  return fc.oneof(
    { weight: 19, arbitrary: createChildMutationArbitrary(value) },
    { weight: 1, arbitrary: replacementArbitrary },
  );
}

function createChildMutationArbitrary(value) {
  if (Array.isArray(value)) return fc.tuple(...value.map(createMutationArbitrary));
  if (value === null || typeof value !== 'object') return fc.constant(value);
  const entries = Object.entries(value).map(([key, child]) => [
    key,
    createMutationArbitrary(child),
  ]);
  return fc.record(Object.fromEntries(entries));
}

function findInvalidFields(value, key = '') {
  if (value === null) return [];
  if (typeof value === 'object') {
    return Object.entries(value).flatMap(([childKey, child]) => findInvalidFields(child, childKey));
  }
  const isValid = DECIMAL_KEY_PATTERN.test(key)
    ? typeof value === 'string' && /^-?\d{1,13}(\.\d+)?$/.test(value)
    : ['string', 'boolean'].includes(typeof value) || Number.isSafeInteger(value);
  return isValid ? [] : [{ key, value }];
}

/** Returns null for a `BrokerError`, and rethrows any other error. */
function parseOrReject(parseResponse, body) {
  try {
    return parseResponse(body);
  } catch (error) {
    if (error instanceof BrokerError) return null;
    throw error;
  }
}

test.each([
  ['parseAccounts', parseAccounts, { accounts: [buildAccountRow()] }],
  ['parsePositions', parsePositions, { positions: [buildPositionRow(), buildPositionRow()] }],
  ['parseOrders', parseOrders, { workingOrders: [buildOrderRow()] }],
  ['parseMarketDetails', parseMarketDetails, { marketDetails: [buildMarketDetailsRow()] }],
  ['parseMarketSearch', parseMarketSearch, { markets: [buildMarketSummary()] }],
  ['parseTransactionPage', parseTransactionPage, buildTransactionsBody([buildTransactionRow()])],
])('%s returns valid fields or a BrokerError for any body', (_name, parseResponse, validBody) => {
  fc.assert(
    fc.property(createMutationArbitrary(validBody), (body) => {
      expect(findInvalidFields(parseOrReject(parseResponse, body))).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});

test('parsePositions reports every row as either a deal or unreadable', () => {
  const rows = ['DEAL1', 'DEAL2', 'DEAL3'].map((dealId) => buildPositionRow({ dealId }));
  fc.assert(
    fc.property(createChildMutationArbitrary(rows), (positions) => {
      const { deals, unreadableDealIds } = parsePositions({ positions });

      expect(deals.length + unreadableDealIds.length).toBe(rows.length);
    }),
    FUZZ_OPTIONS,
  );
});
