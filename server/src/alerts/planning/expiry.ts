import { addDays, getLastDay } from '@forereel/core';
import clamp from 'lodash/clamp.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../time/durations';
import { toInstant } from '../../time/zones';

const MIN_LIFETIME_MS = 6 * HOUR_MS;
const MAX_LIFETIME_MS = 30 * DAY_MS;

/**
 * Returns the send window of an alert that is true until the end of `lastDate`.
 * The minimum lets an alert due just before midnight outlast a short outage.
 */
export function getSendWindow(
  fireAt: Date,
  lastDate: string | null,
  timezone: string,
) {
  const endsAt = lastDate
    ? toInstant(addDays(getLastDay(lastDate), 1), '00:00', timezone).getTime()
    : Infinity;
  const lifetimeMs = clamp(
    endsAt - fireAt.getTime(),
    MIN_LIFETIME_MS,
    MAX_LIFETIME_MS,
  );
  return { fire_at: fireAt, expires_at: addMilliseconds(fireAt, lifetimeMs) };
}
