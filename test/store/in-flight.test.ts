import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { EMPTY_BROKER_DATA, EMPTY_STORED_DATA } from '../../src/domain/stored-data';
import { HOUR_MS } from '../../src/domain/time';
import {
  connectBroker,
  disconnectBroker,
  eraseAllData,
  switchAccount,
} from '../../src/state/connection';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { connectStore, launchConnectedStore, waitUntilIdle } from '../harness/launch-store';
import {
  getBalance,
  getProblemKind,
  getSelectedData,
  getState,
  holdNextCall,
  waitForHeldResponses,
} from '../harness/store-helpers';

function holdResponse({ ig }, route) {
  ig.holdResponses({ route, requestCount: 1 });
  return {
    called: waitForHeldResponses(ig),
    release: ig.releaseResponses,
  };
}

/** Each entry suspends one step of a sync. Responses to later requests are not held. */
const HOLD_BY_STEP = {
  'the prompt': ({ app }) => holdNextCall(app.services.deviceLock, 'requestUnlock'),
  'the sign-in': (store) => holdResponse(store, 'signIn'),
  'the positions': (store) => holdResponse(store, 'positions'),
  'the market details': (store) => holdResponse(store, 'marketDetails'),
  'the transactions': (store) => holdResponse(store, 'transactions'),
};

/** Starts a sync of the live spread-bet account and suspends it at `step`. */
async function suspendSync(step) {
  const store = await launchConnectedStore({ fixture: 'default', covers: { POSITION1: 4000 } });
  store.ig.setBalance({ environment: 'demo', balance: 777 });
  store.device.setForeground(false);
  store.clock.advanceBy(HOUR_MS);
  if (['the prompt', 'the sign-in'].includes(step)) store.ig.expireTokens();
  const hold = HOLD_BY_STEP[step](store);
  const sync = refreshAccount(store.app);
  await hold.called;
  const finishSync = async () => {
    hold.release();
    await sync;
    await waitUntilIdle(store.app);
  };
  return { ...store, finishSync };
}

describe.each(Object.keys(HOLD_BY_STEP))('while a sync waits for %s', (step) => {
  test('a disconnect leaves the covers and nothing from IG', async () => {
    const { app, device, finishSync } = await suspendSync(step);

    await disconnectBroker(app);
    await finishSync();

    expect(getState(app)).toMatchObject({ summary: null, problem: null, chargesProblem: null });
    expect(getState(app).data.accounts['live:ABC12']).toMatchObject({
      ...EMPTY_BROKER_DATA,
      covers: [{ dealId: 'POSITION1', amount: '4000' }],
    });
    expect(device.state.credentials).toBeNull();
  });

  test('an erase leaves nothing', async () => {
    const { app, finishSync } = await suspendSync(step);

    await eraseAllData(app);
    await finishSync();

    expect(getState(app).data).toEqual({ ...EMPTY_STORED_DATA, hasSeenWelcome: true });
  });

  test('a connect to demo shows demo figures and keeps no live ones', async () => {
    const { app, finishSync } = await suspendSync(step);

    await connectStore(app, 'demo');
    await finishSync();

    expect([getBalance(app), getProblemKind(app)]).toEqual(['777.00', null]);
    expect(getState(app).data.accounts['live:ABC12']).toMatchObject(EMPTY_BROKER_DATA);
  });

  test('a switch stores each account’s positions under that account', async () => {
    const { app, finishSync } = await suspendSync(step);

    await switchAccount(app, 'CFD34');
    await finishSync();

    const { accounts } = getState(app).data;
    const getFirstDealId = (key) => accounts[key].snapshot.positions[0].dealId;
    expect(['live:ABC12', 'live:CFD34'].map(getFirstDealId)).toEqual(['POSITION1', 'CFDPOSITION1']);
    expect(getSelectedData(app).covers).toEqual([]);
  });
});

test('a password rejected for a replaced connection does not delete the new one', async () => {
  const store = await launchConnectedStore();
  store.ig.changePassword({ environment: 'live', password: 'Another-password-2' });
  store.ig.expireTokens();
  const signIn = holdResponse(store, 'signIn');
  const sync = refreshAccount(store.app);
  await signIn.called;

  await connectStore(store.app, 'demo');
  signIn.release();
  await sync;

  expect(store.device.state.credentials).toEqual(STAND_IN_CREDENTIALS.demo);
});

test('a refused switch does not block the account that is selected by then', async () => {
  const store = await launchConnectedStore({ fixture: 'default' });
  store.ig.injectFault({ name: 'invalid-account-id', requestCount: 1 });
  const refusal = holdResponse(store, 'switchAccount');
  await switchAccount(store.app, 'CFD34');
  await refusal.called;

  await switchAccount(store.app, 'ABC12');
  refusal.release();
  await waitUntilIdle(store.app);

  expect(getProblemKind(store.app)).toBeNull();
});

test.each([
  ['its sign-in', (store) => holdResponse(store, 'signIn')],
  ['the secure store', ({ app }) => holdNextCall(app.services.credentialStore, 'write')],
])('an erase while a connect waits for %s leaves no connection', async (_, holdStep) => {
  const store = await launchConnectedStore();
  const hold = holdStep(store);
  const connect = connectBroker(store.app, STAND_IN_CREDENTIALS.demo);
  await hold.called;

  const erase = eraseAllData(store.app);
  hold.release();
  await Promise.allSettled([connect, erase]);

  expect([getState(store.app).data.connection, store.device.state.credentials]).toEqual([
    null,
    null,
  ]);
});
