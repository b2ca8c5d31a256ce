import { NOTIFICATION_CHANNELS } from '@forereel/core';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, PushService } from '@/services/types';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // Android 13 reports "denied" before the first request, so `status` cannot be used.
  return canAskAgain ? 'undetermined' : 'denied';
}

function getFilmId(notification: Notifications.Notification) {
  const filmId = notification.request.content.data?.film_id;
  return typeof filmId === 'string' ? filmId : null;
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
      try {
        const { data } = await Notifications.getDevicePushTokenAsync();
        return {
          push_token: data,
          platform: Platform.OS === 'ios' ? 'ios' : 'android',
        };
      } catch {
        // Expected on a phone that is offline or has no Google Play services.
        return null;
      }
    },
    revokeToken: () => Notifications.unregisterForNotificationsAsync(),
    onReceive(handler) {
      function handleResponse({
        notification,
      }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        handler({ filmId: getFilmId(notification), wasTapped: true });
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(handleResponse),
        Notifications.addNotificationReceivedListener(notification =>
          handler({ filmId: getFilmId(notification), wasTapped: false }),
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
        content: { title, body, sound: !is_silent, data: { film_id } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(fire_at),
          channelId: is_silent
            ? NOTIFICATION_CHANNELS.silent
            : NOTIFICATION_CHANNELS.audible,
        },
      });
    },
    cancelAllLocal: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}
