import type { AccountState } from '../state';
import { listMarkets } from '../wire-rows';
import type { MarketDetails } from '../wire-types';
import { createErrorResponse, createJsonResponse } from './messages';
import type { RouteContext } from './session';

const MAX_BATCH_EPIC_COUNT = 50;

function findServedDetails(account: AccountState, epic: string) {
  if (account.epicsWithoutDetails?.includes(epic)) return undefined;
  return account.marketDetails.find(({ instrument }) => instrument.epic === epic);
}

/** JSON serialisation omits the fields that are set to `undefined`. */
function toVersion4Details({ instrument, dealingRules, snapshot }: MarketDetails) {
  const { bid, offer, ...snapshotFields } = snapshot;
  return {
    instrument: { ...instrument, marginDepositBands: undefined, marginFactor: undefined },
    dealingRules,
    snapshot: { ...snapshotFields, priceLadder: [{ bid: String(bid), ask: String(offer) }] },
  };
}

function toSnapshotOnlyDetails({ instrument, snapshot }: MarketDetails) {
  const nullFields = Object.fromEntries(Object.keys(instrument).map((key) => [key, null]));
  return { instrument: { ...nullFields, epic: instrument.epic }, dealingRules: null, snapshot };
}

function getSingleMarket({ account, request }: RouteContext, epic: string) {
  if (request.version < 3) return createErrorResponse(404, 'invalid.url');
  const details = findServedDetails(account, epic);
  if (!details) return createErrorResponse(404, 'error.public-api.epic-not-found');
  return createJsonResponse(request.version === 4 ? toVersion4Details(details) : details);
}

function getMarketBatch({ account, request }: RouteContext) {
  if (request.version !== 2) return createErrorResponse(404, 'invalid.url');
  if (!request.query.epics) return createErrorResponse(400, 'invalid.input');
  const epics = request.query.epics.split(',');
  if (epics.length > MAX_BATCH_EPIC_COUNT) {
    return createErrorResponse(400, 'error.public-api.too-many-epics');
  }
  // Sorted, because a client must match results by epic and not by index.
  const details = epics.sort().flatMap((epic) => findServedDetails(account, epic) ?? []);
  const isSnapshotOnly = request.query.filter === 'SNAPSHOT_ONLY';
  return createJsonResponse({
    marketDetails: isSnapshotOnly ? details.map(toSnapshotOnlyDetails) : details,
  });
}

export function getMarketDetails(context: RouteContext) {
  const [, , epic] = context.request.path.split('/');
  return epic ? getSingleMarket(context, decodeURIComponent(epic)) : getMarketBatch(context);
}

export function searchMarkets({ account, request }: RouteContext) {
  const searchTerm = request.query.searchTerm?.trim().toLowerCase();
  if (!searchTerm) return createErrorResponse(400, 'invalid.input');
  const markets = listMarkets(account)
    .filter(
      ({ instrumentName, epic }) =>
        instrumentName.toLowerCase().includes(searchTerm) ||
        epic.toLowerCase().split('.')[2] === searchTerm,
    )
    .map((market) => ({ ...market, lotSize: undefined }));
  return createJsonResponse({ markets });
}
