import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { selectIsStale } from '../../src/state/app-state';
import { switchAccount } from '../../src/state/connection';
import { searchMarkets } from '../../src/state/markets';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { launchConnectedStore, launchStore, waitUntilIdle } from '../harness/launch-store';
import {
  getBalance,
  getOpenDealIds,
  getProblemKind,
  getState,
  holdNextCall,
  listRequests,
  resumeAfter,
  runForSeconds,
  switchAndSync,
} from '../harness/store-helpers';

/** Connects, then expires the session and resets the counts of prompts and requests. */
async function launchExpiredStore({ accountId = 'ABC12' } = {}) {
  const store = await launchConnectedStore({ fixture: 'default' });
  await switchAndSync(store.app, accountId);
  store.ig.expireTokens();
  store.ig.clearRequests();
  store.device.state.unlockCount = 0;
  return store;
}

const countAttempts = ({ device, ig }) => ({
  promptCount: device.state.unlockCount,
  signInCount: listRequests(ig, 'signIn').length,
});

/** Does everything that could start a request, other than tapping the recovery action. */
async function exerciseApp(store) {
  await runForSeconds(store, 120);
  await resumeAfter(store, HOUR_MS);
  await switchAndSync(store.app, 'CFD34');
  await searchMarkets(store.app, 'FTSE').catch(() => undefined);
}

describe('an expired session', () => {
  test('costs one prompt and one sign-in for a sync and a search together', async () => {
    const store = await launchExpiredStore();

    await Promise.all([refreshAccount(store.app), searchMarkets(store.app, 'FTSE')]);

    expect(countAttempts(store)).toEqual({ promptCount: 1, signInCount: 1 });
  });

  test('returns to the selected account, not the default one', async () => {
    const { app, ig } = await launchExpiredStore({ accountId: 'CFD34' });
    const dealId = ig.openPosition({ epic: 'IX.D.FTSE.CFD.IP', direction: 'BUY', size: 1 });

    await refreshAccount(app);

    expect(getOpenDealIds(app)).toEqual(['CFDPOSITION1', 'CFDPOSITION2', 'CFDPOSITION3', dealId]);
  });

  test('is not renewed in a loop when IG rejects the new tokens too', async () => {
    const store = await launchExpiredStore();
    store.ig.injectFault({ name: 'client-token-invalid' });

    await exerciseApp(store);

    expect(countAttempts(store)).toEqual({ promptCount: 1, signInCount: 1 });
  });
});

describe('a cancelled prompt', () => {
  test('does not appear again by itself', async () => {
    const store = await launchExpiredStore();
    store.device.state.unlockResult = 'cancelled';

    await exerciseApp(store);

    expect(countAttempts(store)).toEqual({ promptCount: 1, signInCount: 0 });
  });

  test('does not appear again for an account that was selected while it showed', async () => {
    const store = await launchExpiredStore();
    store.device.state.unlockResult = 'cancelled';
    const prompt = holdNextCall(store.app.services.deviceLock, 'requestUnlock');
    const sync = refreshAccount(store.app);
    await prompt.called;

    await switchAccount(store.app, 'CFD34');
    prompt.release();
    await Promise.all([sync, waitUntilIdle(store.app)]);

    expect(countAttempts(store).promptCount).toBe(1);
    expect(getProblemKind(store.app)).toBe('unlockCancelled');
  });

  test('appears again on "Unlock to refresh", and the sync resumes', async () => {
    const { app, device } = await launchExpiredStore();
    device.state.unlockResult = 'cancelled';
    await refreshAccount(app);
    device.state.unlockResult = 'unlocked';

    await refreshAccount(app);

    expect(selectIsStale(getState(app))).toBe(false);
  });
});

test('a launch while offline prompts once, however long IG stays unreachable', async () => {
  const store = await launchExpiredStore();
  store.stop();
  store.ig.injectFault({ name: 'offline' });
  const { app } = await launchStore(store);
  await runForSeconds({ ...store, app }, 120);
  store.ig.clearFaults();
  store.ig.setBalance({ balance: 20_000 });

  await runForSeconds({ ...store, app }, 60);

  expect([store.device.state.unlockCount, getBalance(app)]).toEqual([1, '20000.00']);
});

describe('a changed password', () => {
  test('is tried once', async () => {
    const store = await launchExpiredStore();
    store.ig.changePassword({ password: 'Another-password-2' });

    await exerciseApp(store);
    await refreshAccount(store.app);

    expect(countAttempts(store).signInCount).toBe(1);
  });

  test('is not tried again after a restart', async () => {
    const store = await launchExpiredStore();
    store.ig.changePassword({ password: 'Another-password-2' });
    await resumeAfter(store, MINUTE_MS);
    store.stop();

    const { app } = await launchStore(store);

    expect(countAttempts(store).signInCount).toBe(1);
    expect(getProblemKind(app)).toBe('credentialsMissing');
  });
});

test('a refusal of the charges alone leaves the figures refreshing', async () => {
  const store = await launchConnectedStore();
  store.ig.injectFault({ name: 'endpoint-unavailable', route: 'transactions' });
  await resumeAfter(store, HOUR_MS);
  store.ig.setBalance({ balance: 20_000 });

  await runForSeconds(store, 60);

  expect(getBalance(store.app)).toBe('20000.00');
});

describe.each(['marketDetails', 'transactions'])('a persistent 401 on %s alone', (route) => {
  async function launchWithRefusedRoute() {
    const store = await launchExpiredStore();
    store.ig.injectFault({ name: 'client-token-invalid', route });
    await resumeAfter(store, HOUR_MS);
    return store;
  }

  test('adds no prompt to that of the expired session', async () => {
    const store = await launchWithRefusedRoute();

    await exerciseApp(store);

    expect(countAttempts(store)).toEqual({ promptCount: 1, signInCount: 1 });
  });

  test('leaves the figures refreshing', async () => {
    const store = await launchWithRefusedRoute();
    store.ig.setBalance({ balance: 20_000 });

    await runForSeconds(store, 60);

    expect(getBalance(store.app)).toBe('20000.00');
  });
});
