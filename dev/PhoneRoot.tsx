import Constants from 'expo-constants';
import { App } from '../src/App';
import { createIgBroker } from '../src/broker/ig-broker';
import { createDeviceServices } from '../src/device/device-services';
import { bundledFxRates } from '../src/fx/bundled-fx-rates';
import type { Services } from '../src/services';
import { createRepository } from '../src/storage/repository';
import { createSqliteAdapter } from '../src/storage/sqlite-adapter';
import { getBaseUrls, STAND_IN_PORT } from './stand-in-address';

// The stand-in runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);

const services: Services = {
  ...createDeviceServices('stand-in-credentials'),
  broker: createIgBroker({ baseUrls: getBaseUrls(`http://${hostname}:${STAND_IN_PORT}`) }),
  // A database of its own keeps the stand-in's figures apart from those of a real account.
  repository: createRepository(() => createSqliteAdapter('position-tracker-dev')),
  fxRates: bundledFxRates,
  // Sample figures must not reach the home screen, where they would pass for real ones.
  widgetWriter: { writeSnapshot: async () => undefined },
};

export default function PhoneRoot() {
  return <App services={services} />;
}
