import { createIgBroker } from '../../src/broker/ig-broker';
import { createMoney } from '../../src/domain/money';
import { SECOND_MS } from '../../src/domain/time';
import { bundledFxRates } from '../../src/fx/bundled-fx-rates';
import { createAppStore, type AppStore } from '../../src/state/app-store';
import { connectBroker, switchAccount } from '../../src/state/connection';
import { saveCovers } from '../../src/state/covers';
import { loadStoredData } from '../../src/state/launch';
import { syncAccount } from '../../src/state/sync/sync-account';
import { createRepository } from '../../src/storage/repository';
import { createSqliteAdapter } from '../../src/storage/sqlite-adapter';
import { STAND_IN_CREDENTIALS } from '../ig-stand-in/credentials';
import { startIgStandIn } from '../ig-stand-in/server';
import type { Fixture } from '../ig-stand-in/wire-types';
import { createManualClock } from '../stand-ins/manual-clock';
import { createMemoryDevice } from '../stand-ins/memory-device';
import { serializeSummary } from './serialize-summary';

export interface ReplayCase extends Fixture {
  currentTime: string;
  stressMovePercent?: number;
}

async function syncAndGetSummary(app: AppStore) {
  await syncAccount(app);
  const { summary, problem } = app.state.getState();
  if (problem || !summary) throw new Error(`Sync failed with kind=${problem?.kind ?? 'none'}`);
  return summary;
}

/** Serves the case from the stand-in, and runs the app's own sign-in, sync and summary on it. */
export async function replayCase({ accounts, currentTime, covers, stressMovePercent }: ReplayCase) {
  const [firstAccount] = accounts;
  if (!firstAccount) throw new Error('accounts must have at least one entry');
  const { account, transactions } = firstAccount;
  const clock = createManualClock(Date.parse(currentTime));
  const standIn = await startIgStandIn({ fixture: { accounts }, getTime: () => clock.getTime() });
  try {
    // The clock does not move during a sync, so a large case would exceed any allowance.
    standIn.controls.setAllowance({ requestsPerMinute: null });
    const app = createAppStore({
      ...createMemoryDevice().services,
      clock,
      fxRates: bundledFxRates,
      broker: createIgBroker({ baseUrls: standIn.baseUrls }),
      repository: createRepository(() => createSqliteAdapter(':memory:')),
    });
    await loadStoredData(app);
    await connectBroker(app, STAND_IN_CREDENTIALS.live);
    await switchAccount(app, account.accountId);
    const { positionByDealId } = await syncAndGetSummary(app);
    await saveCovers(
      app,
      Object.entries(covers ?? {})
        .filter(([dealId]) => positionByDealId.has(dealId))
        .map(([dealId, amount]) => ({ dealId, amount: createMoney(amount, account.currency) })),
    );

    clock.advanceBy(30 * SECOND_MS);
    standIn.controls.clearRequests();
    const summary = await syncAndGetSummary(app);
    return {
      ...serializeSummary(summary, { stressMovePercent, hasTransactions: transactions.length > 0 }),
      syncRequestCount: standIn.controls.getRequests().length,
    };
  } finally {
    await standIn.close();
  }
}
