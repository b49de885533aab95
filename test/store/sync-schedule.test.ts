import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { selectCanRefresh, selectIsStale } from '../../src/state/app-state';
import { createAppStore } from '../../src/state/app-store';
import { startApp } from '../../src/state/launch';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { launchConnectedStore, launchStore, waitUntilIdle } from '../harness/launch-store';
import {
  getBalance,
  getState,
  listRequests,
  listRoutes,
  resumeAfter,
  runForSeconds,
  waitForHeldResponses,
} from '../harness/store-helpers';
import { registerCleanup } from '../harness/test-environment';

const ROUTINE_ROUTES = ['accounts', 'positions', 'workingOrders'];

/** Connects and runs the first timed sync, which the requests of the connect postpone. */
async function launchSettledStore(options) {
  const store = await launchConnectedStore(options);
  await runForSeconds(store, 60);
  store.ig.clearRequests();
  return store;
}

describe('a sync runs', () => {
  test('on open', async () => {
    const store = await launchConnectedStore();
    store.stop();
    store.ig.setBalance({ balance: 20_000 });

    const { app } = await launchStore(store);

    expect(getBalance(app)).toBe('20000.00');
  });

  test('on a return to the foreground', async () => {
    const store = await launchSettledStore();

    await resumeAfter(store, 1000);

    expect(listRoutes(store.ig)).toEqual(ROUTINE_ROUTES);
  });

  test('every 30 s', async () => {
    const store = await launchSettledStore();
    const startTime = store.clock.getTime();

    await runForSeconds(store, 100);

    const elapsedTimesMs = listRequests(store.ig, 'positions').map(
      ({ timeMs }) => timeMs - startTime,
    );
    expect(elapsedTimesMs).toEqual([30_000, 60_000, 90_000]);
  });

  test('never in the background', async () => {
    const store = await launchSettledStore();

    store.device.setForeground(false);
    await runForSeconds(store, 300);

    expect(store.ig.getRequests()).toEqual([]);
  });

  test('once for two pulls at a time', async () => {
    const { app, ig } = await launchSettledStore();

    await Promise.all([refreshAccount(app), refreshAccount(app)]);

    expect(listRoutes(ig)).toEqual(ROUTINE_ROUTES);
  });
});

describe('a routine sync is 3 requests', () => {
  test('at 200 positions', async () => {
    const store = await launchSettledStore({ fixture: 'large' });

    await runForSeconds(store, 30);

    expect(listRoutes(store.ig)).toEqual(ROUTINE_ROUTES);
  });

  test.each([
    ['omits', false],
    ['refuses', true],
  ])('with an epic that IG %s', async (_, isBatchRefused) => {
    const { app, ig } = await launchSettledStore({ fixture: 'default' });
    if (isBatchRefused) ig.injectFault({ name: 'unknown-epic-fails-batch' });
    ig.openPosition({ epic: 'KA.D.OCDO.DAILY.IP', direction: 'BUY', size: 1 });
    await refreshAccount(app);
    ig.clearRequests();

    await refreshAccount(app);

    expect(listRoutes(ig)).toEqual(ROUTINE_ROUTES);
  });
});

test('stored figures are shown before IG answers', async () => {
  const store = await launchConnectedStore();
  store.stop();
  store.ig.holdResponses();
  const app = createAppStore(store.createServices());

  registerCleanup(startApp(app));
  await waitForHeldResponses(store.ig);

  expect(getBalance(app)).toBe('16000.00');
});

describe('figures are stale', () => {
  test('after a timeout, and manual refresh is disabled', async () => {
    const { app, ig } = await launchConnectedStore({ timeoutMs: 2000 });
    ig.injectFault({ name: 'hang', route: 'positions' });

    await refreshAccount(app);

    expect([selectIsStale(getState(app)), selectCanRefresh(getState(app))]).toEqual([true, false]);
  });

  test('from a return to the foreground until IG answers', async () => {
    const { app, clock, device, ig } = await launchConnectedStore();
    device.setForeground(false);
    clock.advanceBy(2 * MINUTE_MS);
    ig.holdResponses();

    device.setForeground(true);

    expect(selectIsStale(getState(app))).toBe(true);
  });

  test('when their response is read an hour after its request', async () => {
    const { app, clock, device, ig } = await launchConnectedStore();
    ig.holdResponses();
    void refreshAccount(app);
    await waitForHeldResponses(ig, 3);
    device.setForeground(false);
    clock.advanceBy(HOUR_MS);

    device.setForeground(true);
    ig.releaseResponses();
    await waitUntilIdle(app);

    expect(selectIsStale(getState(app))).toBe(true);
  });
});
