import { NOTIFICATION_CHANNELS } from '@forereel/core';
import clamp from 'lodash/clamp.js';
import truncate from 'lodash/truncate.js';
import type { PushMessage } from '../../../context';
import { DAY_MS, SECOND_MS } from '../../../time/durations';

/** FCM refuses a longer ttl. */
const MAX_TTL_MS = 28 * DAY_MS;
// APNs and FCM refuse a payload over 4 KB, and a character takes up to four bytes.
const MAX_TITLE_LENGTH = 250;
const MAX_BODY_LENGTH = 500;

function toIosFields({ id, expiresAt }: PushMessage, bundleId: string) {
  return {
    platform: 1,
    // For Android, gorush would treat `topic` as an FCM broadcast topic.
    topic: bundleId,
    collapse_id: id,
    push_type: 'alert',
    expiration: Math.floor(expiresAt.getTime() / SECOND_MS),
  };
}

function toAndroidFields({ id, expiresAt, isSilent }: PushMessage, now: Date) {
  const ttlMs = clamp(expiresAt.getTime() - now.getTime(), 0, MAX_TTL_MS);
  return {
    platform: 2,
    android: {
      priority: 'high',
      ttl: `${Math.floor(ttlMs / SECOND_MS)}s`,
      notification: {
        tag: id,
        channel_id: NOTIFICATION_CHANNELS[isSilent ? 'silent' : 'audible'],
      },
    },
  };
}

/** expo-notifications reads custom data from `body` and, on Android, the identifier from `tag`. */
export function toNotification(
  message: PushMessage,
  iosBundleId: string,
  now: Date,
) {
  const { id, device, title, body, filmId, isSilent } = message;
  return {
    notif_id: id,
    tokens: [device.push_token],
    title: truncate(title, { length: MAX_TITLE_LENGTH }),
    message: truncate(body, { length: MAX_BODY_LENGTH }),
    priority: 'high',
    sound: isSilent ? undefined : 'default',
    data: { tag: id, body: { id, film_id: filmId } },
    ...(device.platform === 'ios'
      ? toIosFields(message, iosBundleId)
      : toAndroidFields(message, now)),
  };
}
