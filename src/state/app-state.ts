import { createAccountKey, type Account, type AccountKey } from '../domain/account';
import type { AccountSummary } from '../domain/account-summary';
import { getRecovery, type Problem } from '../domain/problem';
import {
  EMPTY_ACCOUNT_DATA,
  getAccountData,
  type AccountData,
  type StoredData,
} from '../domain/stored-data';
import { MINUTE_MS, type Timestamp } from '../domain/time';

export interface AppState {
  launchStatus: 'loading' | 'ready' | 'failed';
  /** Always equal to what the database holds: it changes only after a successful write. */
  data: StoredData;
  /** The figures of the selected account, or null before its first sync. */
  summary: AccountSummary | null;
  /** Advances every second in the foreground. */
  now: Timestamp;
  isSyncing: boolean;
  /** Why the figures are not being refreshed. */
  problem: Problem | null;
  /** Why the last download of charges failed. It does not affect the other figures. */
  chargesProblem: Problem | null;
  /** Nothing is sent to IG before this time. */
  pausedUntil: Timestamp;
}

export interface AccountSelection {
  account: Account;
  accountKey: AccountKey;
}

/** Longer than the longest interval between two timed syncs plus the request timeout. */
const MAX_FRESH_AGE_MS = 1.5 * MINUTE_MS;

export const ALLOWANCE_PAUSE_MS = MINUTE_MS;

export function getSelection({ connection }: StoredData): AccountSelection | null {
  const account = connection?.accounts.find(
    ({ accountId }) => accountId === connection.selectedAccountId,
  );
  if (!connection || !account) return null;
  return { account, accountKey: createAccountKey(connection.environment, account.accountId) };
}

export function selectAccount({ data }: AppState): Account | null {
  return getSelection(data)?.account ?? null;
}

export function selectAccountKey({ data }: AppState): AccountKey | null {
  return getSelection(data)?.accountKey ?? null;
}

export function selectAccountData({ data }: Pick<AppState, 'data'>): AccountData {
  const selection = getSelection(data);
  return selection ? getAccountData(data, selection.accountKey) : EMPTY_ACCOUNT_DATA;
}

export function selectIsConnected(state: AppState): boolean {
  return selectAccount(state) !== null;
}

export function selectIsStale(state: AppState): boolean {
  const { syncedAt } = selectAccountData(state);
  if (syncedAt === null) return false;
  return state.problem !== null || Math.abs(state.now - syncedAt) > MAX_FRESH_AGE_MS;
}

export function selectPauseSeconds(state: Pick<AppState, 'now' | 'pausedUntil'>): number {
  const remainingMs = state.pausedUntil - state.now;
  // A longer remainder means that the device's clock was set back during the pause.
  return remainingMs > 0 && remainingMs <= ALLOWANCE_PAUSE_MS ? Math.ceil(remainingMs / 1000) : 0;
}

/** For dates on screens, which would otherwise render every second. */
export function selectCurrentMinute({ now }: AppState): Timestamp {
  return now - (now % MINUTE_MS);
}

export function selectCanRefresh(state: AppState): boolean {
  if (!selectIsConnected(state) || selectPauseSeconds(state) > 0) return false;
  return !state.problem || !['timer', 'reconnect'].includes(getRecovery(state.problem));
}
