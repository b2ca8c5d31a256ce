import { type Device, NOTIFICATION_CHANNELS } from '@forereel/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  NotificationPermission,
  PushService,
  ReceivedNotification,
} from '@/services/types';

const TOKEN_TIMEOUT_MS = 10_000;

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports "denied" before the first request, so `status` cannot be used.
  return canAskAgain ? 'undetermined' : 'denied';
}

function toReceivedNotification(
  { request }: Notifications.Notification,
  wasTapped: boolean,
): ReceivedNotification {
  const { id, film_id } = request.content.data ?? {};
  return {
    id: typeof id === 'string' ? id : null,
    filmId: typeof film_id === 'string' ? film_id : null,
    wasTapped,
  };
}

function toDevice({ data }: Notifications.DevicePushToken): Device {
  return {
    push_token: data,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  };
}

/** iOS answers neither way while it cannot reach APNs. A late token arrives as a change. */
function requestToken() {
  return new Promise<Device | null>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No push token after ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      // Failure is expected on a phone that has no Google Play services.
      .then(toDevice, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

/** Android needs a channel before it will ask for permission or issue a token. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(
    NOTIFICATION_CHANNELS.audible,
    {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    },
  );
  await Notifications.setNotificationChannelAsync(
    NOTIFICATION_CHANNELS.silent,
    {
      name: 'Night-time alerts',
      importance: Notifications.AndroidImportance.LOW,
    },
  );
}

export function createPushService(): PushService {
  const shownIds = new Set<string>();
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isNew = !shownIds.has(request.identifier);
      shownIds.add(request.identifier);
      return {
        shouldShowBanner: isNew,
        shouldShowList: true,
        shouldPlaySound: isNew,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () =>
      toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSystemSettings: () => Linking.openSettings(),
    async getToken() {
      await createChannels();
      return requestToken();
    },
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(token =>
        handler(toDevice(token)),
      );
      return () => subscription.remove();
    },
    revokeToken: () => Notifications.unregisterForNotificationsAsync(),
    onReceive(handler) {
      function handleResponse({
        notification,
      }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        handler(toReceivedNotification(notification, true));
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        Notifications.addNotificationReceivedListener(notification =>
          handler(toReceivedNotification(notification, false)),
        ),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
    async scheduleLocal({ id, film_id, title, body, fire_at, is_silent }) {
      await createChannels();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: !is_silent, data: { id, film_id } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fire_at),
          channelId: is_silent
            ? NOTIFICATION_CHANNELS.silent
            : NOTIFICATION_CHANNELS.audible,
        },
      });
    },
    async listLocalIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    cancelLocal: id => Notifications.cancelScheduledNotificationAsync(id),
    cancelAllLocal: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}
