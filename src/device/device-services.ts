import type { Services } from '../services';
import { appLifecycle } from './app-lifecycle';
import { clipboard } from './clipboard';
import { systemClock } from './clock';
import { createCredentialStore } from './credential-store';
import { createDeviceLock } from './device-lock';
import { fileExchange } from './file-exchange';
import { haptics } from './haptics';
import { links } from './links';
import { createNotifier } from './notifier';

type DeviceServices = Omit<Services, 'broker' | 'repository' | 'widgetWriter' | 'fxRates'>;

/**
 * Shows no prompt and reads no data, so it is safe in Android's headless widget task. Each entry
 * passes its own `credentialsKey`, because a debug build can run both on one keychain, and real
 * credentials must never reach the stand-in.
 */
export function createDeviceServices(credentialsKey: string): DeviceServices {
  return {
    credentialStore: createCredentialStore(credentialsKey),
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
