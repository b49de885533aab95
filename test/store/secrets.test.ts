import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { inspect } from 'node:util';
import { STAND_IN_CREDENTIALS } from '../../dev/ig-stand-in/credentials';
import { FAULT_NAMES } from '../../dev/ig-stand-in/faults/faults';
import { MINUTE_MS } from '../../src/domain/time';
import { shareBackup } from '../../src/state/backup';
import { connectBroker } from '../../src/state/connection';
import { searchMarkets } from '../../src/state/markets';
import { connectStore, launchConnectedStore, waitUntilIdle } from '../harness/launch-store';
import { getState, resumeAfter, switchAndSync } from '../harness/store-helpers';

const { username, password, apiKey } = STAND_IN_CREDENTIALS.live;
const CONSOLE_METHODS = ['log', 'info', 'warn', 'error', 'debug'];

const serializeValue = (value) =>
  inspect(value, { depth: null, showHidden: true, maxArrayLength: null, maxStringLength: null });

/** Includes SQLite's journal files. */
function readDatabaseBytes(databasePath) {
  const directory = dirname(databasePath);
  return readdirSync(directory)
    .map((fileName) => readFileSync(join(directory, fileName), 'latin1'))
    .join('');
}

function listSentTokens(fetchSpy) {
  const tokens = fetchSpy.mock.calls.flatMap(([{ headers }]) => [
    headers.get('CST'),
    headers.get('X-SECURITY-TOKEN'),
  ]);
  return [...new Set(tokens)].filter(Boolean);
}

/** Connects and searches under each fault. Returns every error and problem that results. */
async function collectFailures(store) {
  const { app, ig } = store;
  const failures = [];
  const recordFailure = (error) => failures.push(error);
  for (const name of FAULT_NAMES.filter((faultName) => faultName !== 'hang')) {
    ig.injectFault({ name });
    await searchMarkets(app, 'FTSE').catch(recordFailure);
    await connectBroker(app, STAND_IN_CREDENTIALS.live).catch(recordFailure);
    await waitUntilIdle(app);
    failures.push(getState(app).problem);
    ig.clearFaults();
    await resumeAfter(store, MINUTE_MS);
  }
  return failures;
}

const textByOutput = {};
let tokens;

beforeAll(async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const consoleSpies = CONSOLE_METHODS.map((method) => jest.spyOn(console, method));
  const store = await launchConnectedStore({ fixture: 'default', covers: { POSITION1: 4000 } });
  const failures = await collectFailures(store);
  await connectStore(store.app);
  await switchAndSync(store.app, 'CFD34');
  await shareBackup(store.app);

  tokens = listSentTokens(fetchSpy);
  Object.assign(textByOutput, {
    'the database file': readDatabaseBytes(store.databasePath),
    'the console': serializeValue(consoleSpies.map((spy) => spy.mock.calls)),
    'the state': serializeValue(getState(store.app)),
    'the widget snapshot': serializeValue(store.device.state.widgetSnapshot),
    'the backup': store.device.state.sharedFile.text,
    'an error': serializeValue(failures),
  });
  jest.restoreAllMocks();
});

test('the search covers real tokens and real output', () => {
  expect(tokens.length).toBeGreaterThan(2);
  expect(textByOutput['the database file']).toContain('POSITION1');
  expect(textByOutput['an error']).toContain('invalidCredentials');
});

test.each([
  'the database file',
  'the console',
  'the state',
  'the widget snapshot',
  'the backup',
  'an error',
])('no credential or token reaches %s', (output) => {
  const secrets = [username, password, apiKey, ...tokens];

  expect(secrets.filter((secret) => textByOutput[output].includes(secret))).toEqual([]);
});
