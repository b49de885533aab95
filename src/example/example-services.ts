import type { Credentials, Services } from '../services';
import { createExampleBroker } from './example-broker';
import { createExampleData } from './example-data';

const BLANK_CREDENTIALS: Credentials = {
  environment: 'live',
  username: '',
  password: '',
  apiKey: '',
};

const doNothing = async () => undefined;

/**
 * Lends the example only the services that store nothing. It gets no real repository, credential
 * store, notifier, widget writer or file exchange, so it cannot write to them.
 */
export function createExampleServices(services: Services): Services {
  const { fxRates, clock, appLifecycle, haptics, clipboard, links } = services;
  return {
    fxRates,
    clock,
    appLifecycle,
    haptics,
    clipboard,
    links,
    broker: createExampleBroker(clock),
    repository: { load: async () => createExampleData(clock.getTime()), save: doNothing },
    credentialStore: { read: async () => BLANK_CREDENTIALS, write: doNothing, clear: doNothing },
    deviceLock: { requestUnlock: async () => 'unlocked' },
    notifier: {
      hasPermission: async () => false,
      requestPermission: async () => false,
      showAlert: doNothing,
      subscribeToAlertTaps: () => () => undefined,
    },
    widgetWriter: { writeSnapshot: doNothing },
    fileExchange: { shareFile: doNothing, pickFile: async () => null },
  };
}
