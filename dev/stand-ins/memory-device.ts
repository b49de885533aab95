import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import type {
  AlertMessage,
  AlertTarget,
  Credentials,
  PickedFile,
  Services,
  UnlockResult,
} from '../../src/services';

type DeviceServices = Omit<Services, 'broker' | 'repository' | 'fxRates' | 'clock'>;

/** What the device would answer, and what the app has asked of it. Callers read and set it. */
interface DeviceState {
  credentials: Credentials | null;
  unlockResult: UnlockResult;
  unlockCount: number;
  isPermissionGranted: boolean;
  permissionRequestCount: number;
  alerts: AlertMessage[];
  widgetSnapshot: WidgetSnapshot | null;
  isInForeground: boolean;
  sharedFile: { fileName: string; text: string } | null;
  fileToPick: PickedFile | null;
  clipboardText: string;
  openedLinks: string[];
}

function createListeners<T>() {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe: (listener: (value: T) => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: T) => listeners.forEach((listener) => listener(value)),
  };
}

/** The device's services in memory, for tests, the replay and benchmarks. */
export function createMemoryDevice() {
  const state: DeviceState = {
    credentials: null,
    unlockResult: 'unlocked',
    unlockCount: 0,
    isPermissionGranted: true,
    permissionRequestCount: 0,
    alerts: [],
    widgetSnapshot: null,
    isInForeground: true,
    sharedFile: null,
    fileToPick: null,
    clipboardText: '',
    openedLinks: [],
  };
  const alertTaps = createListeners<AlertTarget>();
  const lifecycleChanges = createListeners<boolean>();

  const services: DeviceServices = {
    credentialStore: {
      read: async () => state.credentials,
      write: async (credentials) => void (state.credentials = credentials),
      clear: async () => void (state.credentials = null),
    },
    deviceLock: {
      async requestUnlock() {
        state.unlockCount += 1;
        return state.unlockResult;
      },
    },
    notifier: {
      hasPermission: async () => state.isPermissionGranted,
      async requestPermission() {
        state.permissionRequestCount += 1;
        return state.isPermissionGranted;
      },
      showAlert: async (message) => void state.alerts.push(message),
      subscribeToAlertTaps: alertTaps.subscribe,
    },
    widgetWriter: { writeSnapshot: async (snapshot) => void (state.widgetSnapshot = snapshot) },
    appLifecycle: {
      isInForeground: () => state.isInForeground,
      subscribe: lifecycleChanges.subscribe,
    },
    fileExchange: {
      shareFile: async (fileName, text) => void (state.sharedFile = { fileName, text }),
      pickFile: async () => state.fileToPick,
    },
    haptics: { playStep: () => undefined, playSuccess: () => undefined },
    clipboard: {
      readText: async () => state.clipboardText,
      writeText: async (text) => void (state.clipboardText = text),
    },
    links: {
      openUrl: async (url) => void state.openedLinks.push(url),
      openSystemSettings: async () => void state.openedLinks.push('system-settings'),
    },
  };

  function setForeground(isInForeground: boolean): void {
    state.isInForeground = isInForeground;
    lifecycleChanges.emit(isInForeground);
  }

  return { state, services, setForeground, tapAlert: alertTaps.emit };
}
