import type { Services } from '../services';
import { appLifecycle } from './app-lifecycle';
import { clipboard } from './clipboard';
import { systemClock } from './clock';
import { credentialStore } from './credential-store';
import { createDeviceLock } from './device-lock';
import { fileExchange } from './file-exchange';
import { haptics } from './haptics';
import { links } from './links';
import { createNotifier } from './notifier';

type DeviceServices = Omit<Services, 'broker' | 'repository' | 'widgetWriter' | 'fxRates'>;

/** Shows no prompt and reads no data, so it is safe in Android's headless widget task. */
export function createDeviceServices(): DeviceServices {
  return {
    credentialStore,
    deviceLock: createDeviceLock(),
    notifier: createNotifier(),
    clock: systemClock,
    appLifecycle,
    fileExchange,
    haptics,
    clipboard,
    links,
  };
}
