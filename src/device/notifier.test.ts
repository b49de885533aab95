import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from './notifier';

const mockNative = { listeners: new Set(), lastResponse: null };
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastNotificationResponse: () => mockNative.lastResponse,
  clearLastNotificationResponse: () => (mockNative.lastResponse = null),
  addNotificationResponseReceivedListener: (listener) => {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));

const positionTarget = { screen: 'position', dealId: 'DEAL1' };

function tapNotification(data, identifier = 'notification-1') {
  const response = { notification: { request: { identifier, content: { data } } } };
  mockNative.lastResponse = response;
  mockNative.listeners.forEach((listener) => listener(response));
}

function recordTargets(notifier = createNotifier()) {
  const targets = [];
  notifier.subscribeToAlertTaps((target) => targets.push(target));
  return targets;
}

beforeEach(() => {
  jest.clearAllMocks();
  mockNative.listeners.clear();
  mockNative.lastResponse = null;
});

test('shows a banner while the app is in the foreground', async () => {
  createNotifier();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('posts an alert at once with its target as data', async () => {
  await createNotifier().showAlert({ title: 'Title', body: 'Body', target: positionTarget });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', data: positionTarget, sound: true },
    trigger: { channelId: 'margin-alerts' },
  });
});

test('creates the channel on Android only', async () => {
  await createNotifier().requestPermission();
  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: ['margin-alerts'], ios: [] }));
});

test('reports a refused permission', async () => {
  expect(await createNotifier().requestPermission()).toBe(false);
});

test('delivers the target of each tap', () => {
  const targets = recordTargets();
  tapNotification(positionTarget, 'notification-1');
  tapNotification({ screen: 'home' }, 'notification-2');
  expect(targets).toEqual([positionTarget, { screen: 'home' }]);
});

test.each([undefined, { screen: 'settings' }, { screen: 'position', dealId: 7 }])(
  'opens Home for the invalid target %j',
  (data) => {
    const targets = recordTargets();
    tapNotification(data);
    expect(targets).toEqual([{ screen: 'home' }]);
  },
);

test('delivers the launch tap once when it also arrives as an event', () => {
  tapNotification(positionTarget);
  const targets = recordTargets();
  tapNotification(positionTarget);
  expect(targets).toEqual([positionTarget]);
});

test('does not repeat the launch tap for a later subscriber', () => {
  tapNotification(positionTarget);
  recordTargets();
  expect(recordTargets()).toEqual([]);
});

test('delivers nothing after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = createNotifier().subscribeToAlertTaps(listener);
  unsubscribe();
  tapNotification(positionTarget);
  expect(listener).not.toHaveBeenCalled();
});
