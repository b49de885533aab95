import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { HOUR_MS } from '../../src/domain/time';
import { selectPauseSeconds } from '../../src/state/app-state';
import { connectBroker } from '../../src/state/connection';
import { fetchMarket, searchMarkets } from '../../src/state/markets';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { launchConnectedStore, launchStore } from '../harness/launch-store';
import {
  getProblemKind,
  getState,
  listRoutes,
  resumeAfter,
  runForSeconds,
  switchAndSync,
} from '../harness/store-helpers';
import { createTestEnvironment } from '../harness/test-environment';

const DEMO_REQUESTS_PER_MINUTE = 10;

async function launchPausedStore() {
  const store = await launchConnectedStore({ fixture: 'default' });
  store.ig.injectFault({ name: 'account-allowance', route: 'positions', requestCount: 1 });
  await refreshAccount(store.app);
  store.ig.clearRequests();
  return store;
}

const listRefusedRequests = (ig) => ig.getRequests().filter(({ status }) => status === 403);

describe('the pause after an exceeded allowance', () => {
  test('counts down from 60 s', async () => {
    const store = await launchPausedStore();

    await runForSeconds(store, 15);

    expect(selectPauseSeconds(getState(store.app))).toBe(45);
  });

  test.each([
    ['the timer', () => Promise.resolve()],
    ['a pull', ({ app }) => refreshAccount(app)],
    ['a search', ({ app }) => searchMarkets(app, 'FTSE')],
    ['a connect', ({ app }) => connectBroker(app, STAND_IN_CREDENTIALS.live)],
    ['a switch', ({ app }) => switchAndSync(app, 'CFD34')],
    ['a return to the foreground', (store) => resumeAfter(store, 0)],
  ])('is respected by %s', async (_, performAction) => {
    const store = await launchPausedStore();

    await runForSeconds(store, 59);
    await performAction(store).catch(() => undefined);

    expect(store.ig.getRequests()).toEqual([]);
  });

  test('ends with a sync at 60 s', async () => {
    const store = await launchPausedStore();

    await runForSeconds(store, 60);

    expect(listRoutes(store.ig)).toEqual(['accounts', 'positions', 'workingOrders']);
    expect(getProblemKind(store.app)).toBeNull();
  });

  test('also follows a refused search', async () => {
    const { app, ig } = await launchConnectedStore();
    ig.injectFault({ name: 'api-key-allowance', requestCount: 1 });

    await searchMarkets(app, 'FTSE').catch(() => undefined);

    expect(selectPauseSeconds(getState(app))).toBe(60);
  });

  test('does not grow when the clock is set back', async () => {
    const store = await launchPausedStore();

    await resumeAfter(store, -HOUR_MS / 2);

    expect(getProblemKind(store.app)).toBeNull();
  });
});

describe('on a demo key', () => {
  test('ten minutes with searches and pulls average at most 8 requests a minute', async () => {
    const store = await launchConnectedStore({ fixture: 'default', environmentName: 'demo' });
    const { app, ig } = store;
    ig.clearRequests();

    for (let round = 0; round < 5; round += 1) {
      await runForSeconds(store, 40);
      await searchMarkets(app, 'US');
      await searchMarkets(app, 'US Tech');
      await fetchMarket(app, 'IX.D.NASDAQ.CASH.IP');
      await runForSeconds(store, 40);
      await refreshAccount(app);
      await runForSeconds(store, 40);
    }

    expect(ig.getRequests().length).toBeLessThanOrEqual(80);
  });

  test('a first connect to a second account stays within the allowance', async () => {
    const environment = await createTestEnvironment({ fixture: 'default' });
    const store = { ...environment, ...(await launchStore(environment)) };
    store.ig.setAllowance({ requestsPerMinute: DEMO_REQUESTS_PER_MINUTE });
    await runForSeconds(store, 45);

    await connectBroker(store.app, STAND_IN_CREDENTIALS.demo);
    await runForSeconds(store, 3);
    await switchAndSync(store.app, 'CFD34');
    await runForSeconds(store, 180);

    expect(listRefusedRequests(store.ig)).toEqual([]);
  });
});
