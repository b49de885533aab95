import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { AlertTarget, Notifier } from '../services';

const CHANNEL_ID = 'margin-alerts';

const accountKey = v.optional(v.string());

const AlertTargetSchema = v.variant('screen', [
  v.object({ screen: v.literal('home'), accountKey }),
  v.object({ screen: v.literal('position'), dealId: v.pipe(v.string(), v.nonEmpty()), accountKey }),
]);

/** Notification data crosses a process boundary and can come from an older version of the app. */
function parseAlertTarget(response: Notifications.NotificationResponse): AlertTarget {
  const result = v.safeParse(AlertTargetSchema, response.notification.request.content.data);
  return result.success ? result.output : { screen: 'home' };
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Margin alerts',
    description: 'Margin calls, nearness to close-out and margin rate changes',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
}

/** Uses local notifications only. It never requests a push token. */
export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  let lastDeliveredId: string | null = null;

  return {
    async hasPermission() {
      return (await Notifications.getPermissionsAsync()).granted;
    },
    async requestPermission() {
      await createAndroidChannel();
      const permission = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
      return permission.granted;
    },
    async showAlert({ title, body, target }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data: target, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    subscribeToAlertTaps(listener) {
      const deliverTap = (response: Notifications.NotificationResponse) => {
        Notifications.clearLastNotificationResponse();
        // The tap that launches the app can arrive both as the last response and as an event.
        const { identifier } = response.notification.request;
        if (identifier === lastDeliveredId) return;
        lastDeliveredId = identifier;
        listener(parseAlertTarget(response));
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) deliverTap(launchResponse);
      return () => subscription.remove();
    },
  };
}
