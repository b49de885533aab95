import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { HOUR_MS } from '../../src/domain/time';
import { selectIsStale } from '../../src/state/app-state';
import { commitSelectedAccount } from '../../src/state/app-store';
import { connectBroker, disconnectBroker } from '../../src/state/connection';
import { loadStoredData } from '../../src/state/launch';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { executeSql } from '../builders/database';
import { buildPlan } from '../builders/plan';
import { launchConnectedStore, launchStore, setCovers } from '../harness/launch-store';
import {
  getBalance,
  getCoverAmounts,
  getProblemKind,
  getSelectedData,
  getState,
  resumeAfter,
  runForSeconds,
} from '../harness/store-helpers';

const { live, demo } = STAND_IN_CREDENTIALS;
const SAVE_FAILED = { kind: 'saveFailed' };

/** Makes SQLite itself abort any transaction that writes to `table`. */
function rejectWrites({ databasePath }, table) {
  for (const event of ['insert', 'update', 'delete']) {
    executeSql(
      databasePath,
      `create trigger reject_${event} before ${event} on ${table}
       begin select raise(abort, 'write rejected'); end`,
    );
  }
}

async function launchWithFailingSaves() {
  const store = await launchConnectedStore({ covers: { POSITION1: 4000 } });
  store.storageFaults.save = true;
  return store;
}

describe('when the database write fails', () => {
  test('an edit is reported and not shown as saved', async () => {
    const { app } = await launchWithFailingSaves();

    await expect(setCovers(app, { POSITION1: 5000 })).rejects.toMatchObject(SAVE_FAILED);
    expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
  });

  test('a sync keeps the stored figures and marks them stale', async () => {
    const { app, ig } = await launchWithFailingSaves();
    ig.setBalance({ balance: 20_000 });

    await refreshAccount(app);

    expect([getBalance(app), selectIsStale(getState(app))]).toEqual(['16000.00', true]);
  });

  test('the timer recovers once writes work again', async () => {
    const store = await launchWithFailingSaves();
    await refreshAccount(store.app);
    store.storageFaults.save = false;

    await runForSeconds(store, 60);

    expect(getProblemKind(store.app)).toBeNull();
  });

  test('a connect is reported and leaves no credentials', async () => {
    const { app, device } = await launchWithFailingSaves();

    await expect(connectBroker(app, demo)).rejects.toMatchObject(SAVE_FAILED);
    expect([device.state.credentials, getProblemKind(app)]).toEqual([null, 'credentialsMissing']);
  });

  test('a disconnect is reported and still deletes the credentials', async () => {
    const { app, device } = await launchWithFailingSaves();

    await expect(disconnectBroker(app)).rejects.toMatchObject(SAVE_FAILED);
    expect([device.state.credentials, getProblemKind(app)]).toEqual([null, 'credentialsMissing']);
  });
});

test('a connect whose credentials cannot be stored stores no connection', async () => {
  const { app, device } = await launchConnectedStore();
  await disconnectBroker(app);
  device.services.credentialStore.write = () => Promise.reject(new Error('keychain fault'));

  await expect(connectBroker(app, live)).rejects.toMatchObject({ kind: 'credentialStoreFailed' });
  expect(getState(app).data.connection).toBeNull();
});

test('a database that did not open keeps the login and the covers for a retry', async () => {
  const store = await launchConnectedStore({ covers: { POSITION1: 4000 } });
  store.stop();
  store.storageFaults.load = true;
  const { app } = await launchStore(store);
  store.storageFaults.load = false;

  await loadStoredData(app);
  await refreshAccount(app);

  expect([getCoverAmounts(app), getProblemKind(app)]).toEqual([{ POSITION1: '4000.00' }, null]);
});

test('two edits and a sync at a time all reach the database', async () => {
  const store = await launchConnectedStore();
  const edits = [
    setCovers(store.app, { POSITION1: 4000 }),
    setCovers(store.app, { POSITION2: 2000 }),
  ];
  await Promise.all([refreshAccount(store.app), ...edits]);
  store.stop();

  const { app } = await launchStore(store);

  expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00', POSITION2: '2000.00' });
});

describe('a plan match', () => {
  async function launchWithFilledPlan() {
    const store = await launchConnectedStore();
    const plan = buildPlan();
    await commitSelectedAccount(store.app, (data) => ({ ...data, plans: [plan] }));
    store.ig.openPosition({ epic: plan.epic, direction: 'BUY', size: 1, dealId: 'FILLED' });
    return store;
  }

  async function readPlansAndCovers({ createServices }) {
    const { accounts } = await createServices().repository.load();
    const { plans, covers } = accounts['live:ABC12'];
    return { plans, covers };
  }

  test('stores the matched plan and its cover', async () => {
    const store = await launchWithFilledPlan();

    await refreshAccount(store.app);

    expect(await readPlansAndCovers(store)).toMatchObject({
      plans: [{ status: 'matched', matchedDealId: 'FILLED' }],
      covers: [{ dealId: 'FILLED', amount: '2500' }],
    });
  });

  test.each(['covers', 'plans'])('stores neither if the write to %s fails', async (table) => {
    const store = await launchWithFilledPlan();
    rejectWrites(store, table);

    await refreshAccount(store.app);

    expect(await readPlansAndCovers(store)).toMatchObject({
      plans: [{ status: 'open' }],
      covers: [],
    });
  });
});

describe('a sync that changes nothing', () => {
  test.each([
    ['a routine sync', 30_000],
    ['a sync with details and charges', HOUR_MS],
  ])('keeps the identity of the summary in %s', async (_, durationMs) => {
    const store = await launchConnectedStore({ fixture: 'default', covers: { POSITION1: 4000 } });
    const { summary } = getState(store.app);

    await resumeAfter(store, durationMs);

    expect(getState(store.app).summary === summary).toBe(true);
  });

  test('rewrites no position row', async () => {
    const store = await launchConnectedStore();
    rejectWrites(store, 'positions');

    await resumeAfter(store, 30_000);

    expect(getSelectedData(store.app).syncedAt).toBe(store.clock.getTime());
  });
});
