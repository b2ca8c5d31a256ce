import { NOTIFICATION_CHANNELS } from '@forereel/core';
import chunk from 'lodash/chunk.js';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushMessage, PushResult, PushSender } from '../../context';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
const DEFAULT_TIMEOUT_MS = 10_000;
const PLATFORM_CODES = { ios: 1, android: 2 };

// The APNs reasons and FCM messages for a token that will never work again.
const INVALID_TOKEN_ERROR =
  /BadDeviceToken|Unregistered|ExpiredToken|NotRegistered|InvalidRegistration|not-registered|not a valid FCM registration token|Requested entity was not found/i;

const responseSchema = z.object({
  logs: z
    .array(
      z.object({
        type: z.string(),
        notif_id: z.string().optional(),
        token: z.string(),
        error: z.string(),
      }),
    )
    .nullish(),
});

interface GorushOptions {
  url: string;
  iosBundleId: string;
  logger: Logger;
  timeoutMs?: number;
}

/** expo-notifications reads custom data from `body` and, on Android, the identifier from `tag`. */
function toNotification(
  { id, device, title, body, filmId, isSilent }: PushMessage,
  iosBundleId: string,
) {
  const channel = isSilent
    ? NOTIFICATION_CHANNELS.silent
    : NOTIFICATION_CHANNELS.audible;
  return {
    notif_id: id,
    tokens: [device.push_token],
    platform: PLATFORM_CODES[device.platform],
    title,
    message: body,
    priority: 'high',
    sound: isSilent ? undefined : 'default',
    data: { tag: id, body: { id, film_id: filmId } },
    // For Android, gorush would treat `topic` as an FCM broadcast topic.
    ...(device.platform === 'ios'
      ? { topic: iosBundleId, collapse_id: id, push_type: 'alert' }
      : { android: { notification: { tag: id, channel_id: channel } } }),
  };
}

export function createGorushSender({
  url,
  iosBundleId,
  logger,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GorushOptions): PushSender {
  async function postMessages(messages: PushMessage[]) {
    const response = await fetch(`${url}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        notifications: messages.map(message =>
          toNotification(message, iosBundleId),
        ),
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`The push gateway answered HTTP ${response.status}`);
    }
    const { logs } = responseSchema.parse(await response.json());

    return messages.map(({ id, device }): PushResult => {
      const failure = logs?.find(
        log =>
          log.type === 'failed-push' &&
          log.token === device.push_token &&
          (log.notif_id ?? id) === id,
      );
      if (!failure) return 'delivered';
      return INVALID_TOKEN_ERROR.test(failure.error)
        ? 'invalid_token'
        : 'gateway_error';
    });
  }

  async function sendChunk(messages: PushMessage[]) {
    try {
      return await postMessages(messages);
    } catch (error) {
      logger.error({ err: error }, 'The push gateway request failed');
      return messages.map((): PushResult => 'gateway_error');
    }
  }

  return {
    async send(messages) {
      const results = await Promise.all(
        chunk(messages, MAX_NOTIFICATIONS_PER_REQUEST).map(sendChunk),
      );
      return results.flat();
    },
  };
}
