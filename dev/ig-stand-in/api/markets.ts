import type { AccountState } from '../state';
import { listMarkets } from '../wire-rows';
import { createErrorResponse, createJsonResponse } from './messages';
import type { RouteContext } from './session';

const MAX_BATCH_EPIC_COUNT = 50;

function findServedDetails(account: AccountState, epic: string) {
  if (account.epicsWithoutDetails?.includes(epic)) return undefined;
  return account.marketDetails.find(({ instrument }) => instrument.epic === epic);
}

export function getMarketDetails({ account, request }: RouteContext) {
  if (!request.query.epics) return createErrorResponse(400, 'invalid.input');
  const epics = request.query.epics.split(',');
  if (epics.length > MAX_BATCH_EPIC_COUNT) {
    return createErrorResponse(400, 'error.public-api.too-many-epics');
  }
  // Sorted, because a client must match results by epic and not by index.
  const details = epics.sort().flatMap((epic) => findServedDetails(account, epic) ?? []);
  return createJsonResponse({ marketDetails: details });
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
