import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import type { Logger } from 'pino';
import type { Clock, PushMessage, PushSender } from '../../../context';
import { createGorushClient, type GorushResponse } from './client';
import {
  type Failure,
  getFailureReason,
  logFailures,
  resolveBadDeviceTokens,
} from './failures';
import { toNotification } from './notification';

const MAX_NOTIFICATIONS_PER_REQUEST = 100;
/** Longer than the 20 seconds in which gorush gives up connecting to APNs. */
const DEFAULT_TIMEOUT_MS = 30_000;

interface GorushOptions {
  url: string;
  iosBundleId: string;
  logger: Logger;
  clock?: Clock;
  timeoutMs?: number;
}

/**
 * A request has one platform, so that a short `counts` shows what was dropped. Its ids
 * are distinct, because gorush can mask or omit the token of a failure.
 */
function splitIntoRequests(messages: PushMessage[]) {
  const occurrences = new Map<string, number>();
  const groups = groupBy(messages, ({ id, device: { platform } }) => {
    const occurrence = occurrences.get(platform + id) ?? 0;
    occurrences.set(platform + id, occurrence + 1);
    return platform + occurrence;
  });
  return Object.values(groups).flatMap(group =>
    chunk(group, MAX_NOTIFICATIONS_PER_REQUEST),
  );
}

function listFailures(
  messages: PushMessage[],
  { counts, logs }: GorushResponse,
): Failure[] {
  if (counts < messages.length) {
    const detail = `counts is ${counts}, expected ${messages.length}`;
    return messages.map(message => ({
      message,
      reason: 'platform_disabled',
      detail,
    }));
  }
  const failures = messages.flatMap(message => {
    const log = logs?.find(
      ({ type, notif_id, token }) =>
        type === 'failed-push' &&
        (notif_id
          ? notif_id === message.id
          : token === message.device.push_token),
    );
    return log
      ? { message, reason: getFailureReason(log.error), detail: log.error }
      : [];
  });
  return resolveBadDeviceTokens(failures, messages.length);
}

export function createGorushSender({
  url,
  iosBundleId,
  logger,
  clock = { now: () => new Date() },
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: GorushOptions): PushSender {
  const postNotifications = createGorushClient(url, timeoutMs);

  async function sendRequest(messages: PushMessage[]): Promise<Failure[]> {
    const now = clock.now();
    const response = await postNotifications(
      messages.map(message => toNotification(message, iosBundleId, now)),
    );
    if ('counts' in response) return listFailures(messages, response);
    // One bad item makes gorush refuse the whole request. Halving it isolates that item.
    if (response.reason === 'request_refused' && messages.length > 1) {
      return sendRequests(chunk(messages, Math.ceil(messages.length / 2)));
    }
    return messages.map(message => ({ message, ...response }));
  }

  async function sendRequests(requests: PushMessage[][]) {
    return (await Promise.all(requests.map(sendRequest))).flat();
  }

  return {
    async send(messages) {
      const failures = await sendRequests(splitIntoRequests(messages));
      logFailures(logger, failures);
      const reasons = new Map(
        failures.map(({ message, reason }) => [message, reason]),
      );
      return messages.map(message => reasons.get(message) ?? 'delivered');
    },
  };
}
