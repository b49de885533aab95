import { Decimal } from '../../src/domain/decimal';
import { disconnectBroker, eraseAllData } from '../../src/state/connection';
import { dismissNotices, removeCover, resolveRoll } from '../../src/state/covers';
import { refreshAccount } from '../../src/state/sync/sync-account';
import { saveTypedPrice } from '../../src/state/typed-prices';
import {
  connectStore,
  launchConnectedStore,
  launchStore,
  setCovers,
} from '../harness/launch-store';
import {
  getCheckKinds,
  getCoverAmounts,
  getSelectedData,
  getState,
  getTotalCover,
  resumeAfter,
  switchAndSync,
} from '../harness/store-helpers';

const launchCoveredStore = () =>
  launchConnectedStore({ fixture: 'default', covers: { POSITION1: 4000 } });

describe('undo', () => {
  test('restores changed covers and removes new ones', async () => {
    const { app } = await launchCoveredStore();
    const undo = await setCovers(app, { POSITION1: 5000, POSITION2: 2000 });

    await undo();

    expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
  });

  test('restores a removed cover', async () => {
    const { app } = await launchCoveredStore();
    const undo = await removeCover(app, 'POSITION1');

    await undo();

    expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
  });

  test('keeps a cover that was edited since', async () => {
    const { app } = await launchCoveredStore();
    const undo = await setCovers(app, { POSITION1: 5000, POSITION2: 2000 });
    await setCovers(app, { POSITION2: 3000 });

    await undo();

    expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00', POSITION2: '3000.00' });
  });

  test('applies to the edited account after a switch', async () => {
    const { app } = await launchCoveredStore();
    const undo = await setCovers(app, { POSITION1: 5000 });
    await switchAndSync(app, 'CFD34');

    await undo();

    expect(getState(app).data.accounts).toMatchObject({
      'live:ABC12': { covers: [{ amount: '4000' }] },
      'live:CFD34': { covers: [] },
    });
  });

  test('brings nothing back after an erase', async () => {
    const { app } = await launchCoveredStore();
    const undo = await removeCover(app, 'POSITION1');
    await eraseAllData(app);

    await expect(undo()).rejects.toMatchObject({ kind: 'disconnected' });
    expect(getState(app).data.accounts).toEqual({});
  });
});

test('an edit that includes a closed position saves no cover', async () => {
  const { app, ig } = await launchCoveredStore();
  ig.closePosition({ dealId: 'POSITION2' });
  await refreshAccount(app);

  const edit = setCovers(app, { POSITION1: 5000, POSITION2: 2000 });

  await expect(edit).rejects.toMatchObject({ kind: 'positionClosed' });
  expect(getCoverAmounts(app)).toEqual({ POSITION1: '4000.00' });
});

test('a dismissed release notice does not return after a restart', async () => {
  const store = await launchCoveredStore();
  store.ig.closePosition({ dealId: 'POSITION1' });
  await refreshAccount(store.app);
  await dismissNotices(store.app, ['POSITION1']);
  store.stop();

  const { app } = await launchStore(store);

  expect(getSelectedData(app).notices).toEqual([]);
});

test('a typed price replaces an older stored price', async () => {
  const store = await launchCoveredStore();
  store.ig.setPrice({ epic: 'IX.D.FTSE.DAILY.IP', level: null });
  await resumeAfter(store, 30_000);

  await saveTypedPrice(store.app, 'POSITION1', new Decimal(9900));

  const { price } = getState(store.app).summary.positionByDealId.get('POSITION1').valuation;
  expect(price).toEqual({
    source: 'typed',
    value: new Decimal(9900),
    recordedAt: store.clock.getTime(),
  });
});

describe('a dated contract', () => {
  async function launchWithDatedContract() {
    const store = await launchConnectedStore({ fixture: 'default' });
    const epic = 'IX.D.FTSE.MONTH1.IP';
    store.ig.openPosition({ epic, direction: 'BUY', size: 1, dealId: 'MARCH' });
    await refreshAccount(store.app);
    await setCovers(store.app, { MARCH: 2500 });
    const roll = () => store.ig.rollPosition({ dealId: 'MARCH', epic: 'IX.D.FTSE.MONTH2.IP' });
    return { ...store, roll };
  }

  async function rollWhileDisconnected() {
    const { app, roll } = await launchWithDatedContract();
    await disconnectBroker(app);
    const successorId = roll();
    await connectStore(app);
    return { app, successorId };
  }

  test('carries its cover over when it rolls', async () => {
    const { app, roll } = await launchWithDatedContract();
    const successorId = roll();

    await refreshAccount(app);

    expect(getCoverAmounts(app)).toEqual({ [successorId]: '2500.00' });
  });

  test('that rolled while disconnected stays set aside, and a check asks', async () => {
    const { app } = await rollWhileDisconnected();

    expect(getTotalCover(app)).toBe('2500.00');
    expect(getCheckKinds(app)).toContain('rollAmbiguous');
  });

  test('gives its cover to the successor that the user picks', async () => {
    const { app, successorId } = await rollWhileDisconnected();

    await resolveRoll(app, 'MARCH', successorId);

    expect(getCoverAmounts(app)).toEqual({ [successorId]: '2500.00' });
  });
});
