import {
  connectStore,
  launchConnectedStore,
  launchStore,
  setCovers,
} from '../../test/harness/launch-store';
import { createTestEnvironment } from '../../test/harness/test-environment';
import { SECOND_MS } from '../domain/time';
import { disconnectBroker } from './connection';
import { syncAccount } from './sync/sync-account';

/** Writes are queued, so the snapshot is read after the pending promises have settled. */
async function readSnapshot({ device }) {
  await new Promise((resolve) => setImmediate(resolve));
  return device.state.widgetSnapshot;
}

const launchOneLong = () => launchConnectedStore({ fixture: 'one-long' });

test('a first launch writes the disconnected snapshot', async () => {
  const environment = await createTestEnvironment();
  await launchStore(environment);
  expect(await readSnapshot(environment)).toEqual({ isConnected: false });
});

test('a connection that has not synced clears the disconnected snapshot', async () => {
  const environment = await createTestEnvironment();
  const { app } = await launchStore(environment);
  environment.ig.injectFault({ name: 'offline', route: 'positions' });
  await connectStore(app);
  expect(await readSnapshot(environment)).toBeNull();
});

test('a launch writes the stored figures without reaching IG', async () => {
  const environment = await launchOneLong();
  environment.stop();
  environment.device.state.widgetSnapshot = null;
  environment.ig.injectFault({ name: 'offline' });
  await launchStore(environment);
  expect((await readSnapshot(environment)).funds.amountText).toBe('£3,750');
});

test('a sync writes its figures', async () => {
  const environment = await launchOneLong();
  environment.ig.setBalance({ balance: 7000 });
  await syncAccount(environment.app);
  expect((await readSnapshot(environment)).funds.amountText).toBe('£4,750');
});

test('a sync with unchanged figures postpones the stale time', async () => {
  const environment = await launchOneLong();
  const { staleAt } = await readSnapshot(environment);
  environment.clock.advanceBy(5 * SECOND_MS);
  await syncAccount(environment.app);
  expect((await readSnapshot(environment)).staleAt).toBe(staleAt + 5 * SECOND_MS);
});

test('a cover change writes the new free funds', async () => {
  const environment = await launchOneLong();
  await setCovers(environment.app, { POSITION1: 4000 });
  expect((await readSnapshot(environment)).funds.amountText).toBe('£2,250');
});

test('clock ticks between syncs write nothing', async () => {
  const environment = await launchOneLong();
  const snapshot = await readSnapshot(environment);
  environment.clock.advanceBy(5 * SECOND_MS);
  expect(await readSnapshot(environment)).toBe(snapshot);
});

test('a failed reset on disconnect is retried at the next tick', async () => {
  const environment = await launchOneLong();
  const { widgetWriter } = environment.device.services;
  const writeSpy = jest.spyOn(widgetWriter, 'writeSnapshot').mockRejectedValue(new Error('fault'));
  await disconnectBroker(environment.app);
  await readSnapshot(environment);
  writeSpy.mockRestore();
  environment.clock.advanceBy(SECOND_MS);
  expect(await readSnapshot(environment)).toEqual({ isConnected: false });
});
