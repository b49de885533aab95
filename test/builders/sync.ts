import { EMPTY_ACCOUNT_DATA } from '../../src/domain/stored-data';
import { applySync } from '../../src/domain/sync/apply-sync';
import { buildAccount, buildFunds, buildMarketDetails, buildSnapshot, NOW } from './domain';

/** An account that was synced at `NOW` with `positions`. */
export function buildSyncedData(positions, overrides = {}) {
  return {
    ...EMPTY_ACCOUNT_DATA,
    snapshot: buildSnapshot({ positions }),
    syncedAt: NOW,
    ...overrides,
  };
}

/** Applies a response that lists `positions`, `delayMs` after the previous sync. */
export function syncPositions(
  data,
  positions,
  { unreadableDealIds = [], marketDetails = [buildMarketDetails()], delayMs = 30_000 } = {},
) {
  const response = {
    account: buildAccount(),
    funds: buildFunds(),
    positions: { deals: positions, unreadableDealIds },
    orders: { deals: [], unreadableDealIds: [] },
    marketDetails,
  };
  return applySync(data, response, (data.syncedAt ?? NOW) + delayMs);
}
