import limitConcurrency from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountKey } from '../domain/account';
import { ProblemError } from '../domain/problem';
import {
  EMPTY_STORED_DATA,
  getAccountData,
  replaceAccountData,
  type AccountData,
  type StoredData,
} from '../domain/stored-data';
import type { Services } from '../services';
import { selectAccountData, selectAccountKey, type AppState } from './app-state';
import { createBrokerLink, type BrokerLink } from './broker-link';
import { createSummaryCache, type SummaryCache } from './summary-cache';

/** The first argument of every use case. */
export interface AppStore {
  services: Services;
  /** The worked example, whose editors offer to connect instead of saving. */
  isExample: boolean;
  state: StoreApi<AppState>;
  summaryCache: SummaryCache;
  /** Replaced on connect and disconnect. */
  link: BrokerLink;
  runExclusiveWrite: <T>(write: () => Promise<T>) => Promise<T>;
  /** A connection change writes to the credential store and the database, so two must not overlap. */
  runExclusiveConnectionChange: (change: () => Promise<void>) => Promise<void>;
}

export function createAppStore(services: Services, { isExample = false } = {}): AppStore {
  return {
    services,
    isExample,
    state: createStore<AppState>(() => ({
      launchStatus: 'loading',
      data: EMPTY_STORED_DATA,
      summary: null,
      now: services.clock.getTime(),
      isSyncing: false,
      problem: null,
      chargesProblem: null,
      pausedUntil: 0,
    })),
    summaryCache: createSummaryCache(services.fxRates),
    link: createBrokerLink(),
    runExclusiveWrite: limitConcurrency(1),
    runExclusiveConnectionChange: limitConcurrency(1),
  };
}

export function publishData(app: AppStore, data: StoredData): void {
  const summary = app.summaryCache.getSummary(selectAccountData({ data }));
  app.state.setState({ data, summary, now: app.services.clock.getTime() });
}

/**
 * Applies `update` to the latest data, writes the result in one transaction, and only then shows
 * it. Rejects with `saveFailed` if the write fails, and nothing changes.
 */
export function commitData(app: AppStore, update: (data: StoredData) => StoredData): Promise<void> {
  return app.runExclusiveWrite(async () => {
    const { data } = app.state.getState();
    const nextData = update(data);
    if (nextData === data) return;
    try {
      await app.services.repository.save(nextData);
    } catch {
      throw new ProblemError('saveFailed');
    }
    publishData(app, nextData);
  });
}

export function commitAccountData(
  app: AppStore,
  accountKey: AccountKey,
  update: (data: AccountData) => AccountData,
): Promise<void> {
  return commitData(app, (data) =>
    replaceAccountData(data, accountKey, update(getAccountData(data, accountKey))),
  );
}

export function requireAccountKey(app: AppStore): AccountKey {
  const accountKey = selectAccountKey(app.state.getState());
  if (!accountKey) throw new ProblemError('disconnected');
  return accountKey;
}

/** Changes the account that is selected at the time of the call, even if a switch is queued. */
export async function commitSelectedAccount(
  app: AppStore,
  update: (data: AccountData) => AccountData,
): Promise<void> {
  await commitAccountData(app, requireAccountKey(app), update);
}
