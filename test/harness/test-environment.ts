import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startIgStandIn } from '../../dev/ig-stand-in/server';
import { createManualClock } from '../../dev/stand-ins/manual-clock';
import { createMemoryDevice } from '../../dev/stand-ins/memory-device';
import { createIgBroker } from '../../src/broker/ig-broker';
import { bundledFxRates } from '../../src/fx/bundled-fx-rates';
import { createRepository } from '../../src/storage/repository';
import { createSqliteAdapter } from '../../src/storage/sqlite-adapter';
import { NOW } from '../builders/domain';

const cleanups = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export function registerCleanup(cleanup) {
  cleanups.push(cleanup);
}

afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

/** Rejects loads and saves while the flag of the same name in `faults` is set. */
function addFaults(repository, faults) {
  return {
    load: () => (faults.load ? Promise.reject(new Error('load fault')) : repository.load()),
    save: (data) => (faults.save ? Promise.reject(new Error('save fault')) : repository.save(data)),
  };
}

/**
 * Starts what outlives a restart of the app: the IG stand-in, a SQLite file, a device and a clock.
 * `fixture` is a name or an object in case format. IG's allowance is off until a test sets it.
 */
export async function createTestEnvironment({ fixture = 'worked-example', timeoutMs } = {}) {
  const clock = createManualClock(NOW);
  const device = createMemoryDevice();
  const standIn = await startIgStandIn({ fixture, getTime: clock.getTime });
  standIn.controls.setAllowance({ requestsPerMinute: null });
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'position-tracker-'));
  const databasePath = path.join(directory, 'test.db');
  const storageFaults = { load: false, save: false };
  registerCleanup(async () => {
    await standIn.close();
    fs.rmSync(directory, { recursive: true });
  });

  /** Returns the services of one launch. */
  const createServices = () => ({
    ...device.services,
    clock,
    fxRates: bundledFxRates,
    broker: createIgBroker({ baseUrls: standIn.baseUrls, timeoutMs }),
    repository: addFaults(
      createRepository(() => createSqliteAdapter(databasePath)),
      storageFaults,
    ),
  });

  return { ig: standIn.controls, clock, device, databasePath, storageFaults, createServices };
}
