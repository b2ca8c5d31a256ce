import type { LocalTime } from '@forereel/core';
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS } from './durations';

/** Holds midnight and 09:00 of every day of two years in about 70 zones, as a large import needs. */
const MAX_CACHED_INSTANTS = 100_000;

/** Intl conversions are slow, and most requests repeat the same few. */
function memoize<
  Args extends (string | number)[],
  Result extends object | string | number,
>(compute: (...args: Args) => Result, maxEntries: number) {
  const cache = new LRUCache<string, Result>({ max: maxEntries });
  return (...args: Args) => {
    const key = args.join(' ');
    const result = cache.get(key) ?? compute(...args);
    cache.set(key, result);
    return result;
  };
}

// The sv-SE locale writes YYYY-MM-DD HH:mm. dayjs's tz() is slower and depends on the host zone.
const getFormatter = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    }),
  1000,
);

const formatWallClock = memoize(
  (epochMinute: number, timezone: string) =>
    getFormatter(timezone).format(epochMinute * MINUTE_MS),
  20_000,
);

/** Returns the epoch minute at which UTC shows `wallClock`. */
function toUtcMinute(wallClock: string) {
  return Date.parse(`${wallClock.replace(' ', 'T')}Z`) / MINUTE_MS;
}

const parseWallClock = memoize((wallClock: string, timezone: string) => {
  const utcMinute = toUtcMinute(wallClock);
  const applyOffsetOfDay = (dayOffset: number) => {
    const reference = utcMinute + (dayOffset * DAY_MS) / MINUTE_MS;
    const offsetMinutes =
      toUtcMinute(formatWallClock(reference, timezone)) - reference;
    return utcMinute - offsetMinutes;
  };
  const candidate = applyOffsetOfDay(1);
  return formatWallClock(candidate, timezone) === wallClock
    ? candidate
    : applyOffsetOfDay(-1);
}, MAX_CACHED_INSTANTS);

function toWallClock(instant: Date, timezone: string) {
  return formatWallClock(Math.floor(instant.getTime() / MINUTE_MS), timezone);
}

export function toLocalTime(instant: Date, timezone: string): LocalTime {
  const wallClock = toWallClock(instant, timezone);
  return {
    at: instant.toISOString(),
    date: wallClock.slice(0, 10),
    time: wallClock.slice(11),
  };
}

export function toLocalDay(instant: Date, timezone: string) {
  return toWallClock(instant, timezone).slice(0, 10);
}

/**
 * Returns the instant of a local `day` and `time`. As in PostgreSQL, a repeated
 * time is its second occurrence and a skipped time keeps the earlier offset.
 */
export function toInstant(day: string, time: string, timezone: string) {
  return new Date(parseWallClock(`${day} ${time}`, timezone) * MINUTE_MS);
}
