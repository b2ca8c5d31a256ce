import pull from 'lodash/pull.js';
import { z } from 'zod';
import type { PushFailure } from '../../../context';

const MAX_DETAIL_LENGTH = 200;
/** gorush, or a proxy before it, answers these before anything is queued. */
const REFUSAL_STATUS_CODES = [400, 413];

const responseSchema = z.object({
  counts: z.number(),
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

export type GorushResponse = z.infer<typeof responseSchema>;

interface RequestFailure {
  reason: PushFailure;
  detail: string;
}

async function fetchResponse(
  url: string,
  notifications: object[],
  signal: AbortSignal,
): Promise<GorushResponse | RequestFailure> {
  try {
    const response = await fetch(`${url}/api/push`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ notifications }),
      signal,
    });
    if (response.ok) return responseSchema.parse(await response.json());
    const body = await response.text();
    return {
      reason: REFUSAL_STATUS_CODES.includes(response.status)
        ? 'request_refused'
        : 'gateway_error',
      detail: `HTTP ${response.status} ${body.slice(0, MAX_DETAIL_LENGTH)}`,
    };
  } catch (error) {
    return {
      reason: signal.aborted ? 'gateway_timeout' : 'gateway_error',
      detail: String((error as Error).cause ?? error),
    };
  }
}

/**
 * gorush works through one queue and goes on after its caller disconnects, so giving up on a
 * queued request would repeat it. A request's timeout restarts whenever an earlier one is answered.
 */
export function createGorushClient(url: string, timeoutMs: number) {
  const timers: NodeJS.Timeout[] = [];
  return async function postNotifications(notifications: object[]) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    timers.push(timer);
    const response = await fetchResponse(url, notifications, controller.signal);
    if ('counts' in response) {
      for (const later of timers.slice(timers.indexOf(timer) + 1)) {
        later.refresh();
      }
    }
    clearTimeout(timer);
    pull(timers, timer);
    return response;
  };
}
