import type { LocalTime } from '@forereel/core';
import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone.js';
import utcPlugin from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from './durations';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

const WALL_CLOCK_FORMAT = 'YYYY-MM-DD HH:mm';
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

// The sv-SE locale writes WALL_CLOCK_FORMAT. dayjs's instance tz() depends on the host zone.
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

const parseWallClock = memoize((wallClock: string, timezone: string) => {
  const wallClockAsUtc = dayjs.utc(wallClock);
  const applyOffsetOfDay = (dayOffset: number) => {
    const reference = wallClockAsUtc
      .add(dayOffset, 'day')
      .format(WALL_CLOCK_FORMAT);
    return (
      wallClockAsUtc.valueOf() / MINUTE_MS -
      dayjs.tz(reference, timezone).utcOffset()
    );
  };
  const candidate = applyOffsetOfDay(1);
  return formatWallClock(candidate, timezone) === wallClock
    ? candidate
    : applyOffsetOfDay(-1);
}, MAX_CACHED_INSTANTS);

export function toLocalTime(instant: Date, timezone: string): LocalTime {
  const wallClock = formatWallClock(
    Math.floor(instant.getTime() / MINUTE_MS),
    timezone,
  );
  return {
    at: instant.toISOString(),
    date: wallClock.slice(0, 10),
    time: wallClock.slice(11),
  };
}

export function toLocalDay(instant: Date, timezone: string) {
  return toLocalTime(instant, timezone).date;
}

/**
 * Returns the instant of a local `day` and `time`. As in PostgreSQL, a repeated
 * time is its second occurrence and a skipped time keeps the earlier offset.
 */
export function toInstant(day: string, time: string, timezone: string) {
  return new Date(parseWallClock(`${day} ${time}`, timezone) * MINUTE_MS);
}
