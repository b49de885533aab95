import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { createIgBroker } from '../../src/broker/ig-broker';
import { appLifecycle } from '../../src/device/app-lifecycle';
import { clipboard } from '../../src/device/clipboard';
import { systemClock } from '../../src/device/clock';
import { links } from '../../src/device/links';
import { bundledFxRates } from '../../src/fx/bundled-fx-rates';
import type { Credentials, CredentialStore, Services } from '../../src/services';
import { createRepository } from '../../src/storage/repository';
import { migrations, schema } from '../../src/storage/schema';
import { getBaseUrls } from '../stand-in-address';
import { browserFileExchange } from './browser-file-exchange';
import { createBrowserNotifier } from './browser-notifier';

const CREDENTIALS_KEY = 'stand-in-credentials';

/** Not secure. The preview reaches only the stand-in, so it never holds a real login. */
const browserCredentialStore: CredentialStore = {
  read: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') as Credentials | null,
  write: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

function createBrowserAdapter() {
  return new LokiJSAdapter({
    dbName: 'position-tracker',
    schema,
    migrations,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    // LokiJS writes to IndexedDB on a timer, so a long interval would lose an edit on reload.
    extraLokiOptions: { autosaveInterval: 50 },
  });
}

/** `?unlock=cancelled` declines every unlock prompt, and `?database=failed` fails every load. */
export function createPreviewServices(standInUrl: string): Services {
  const query = new URLSearchParams(location.search);
  const repository = createRepository(createBrowserAdapter);
  const failingRepository = {
    ...repository,
    load: () => Promise.reject(new Error('The query parameter database=failed rejected the load.')),
  };
  const unlockResult = query.get('unlock') === 'cancelled' ? 'cancelled' : 'unlocked';
  return {
    broker: createIgBroker({ baseUrls: getBaseUrls(standInUrl) }),
    repository: query.get('database') === 'failed' ? failingRepository : repository,
    credentialStore: browserCredentialStore,
    deviceLock: { requestUnlock: async () => unlockResult },
    notifier: createBrowserNotifier(),
    widgetWriter: { writeSnapshot: async () => undefined },
    fxRates: bundledFxRates,
    clock: systemClock,
    appLifecycle,
    fileExchange: browserFileExchange,
    haptics: { playStep: () => undefined, playSuccess: () => undefined },
    clipboard,
    links: { ...links, openSystemSettings: async () => alert('A phone opens its settings here.') },
  };
}
