import { expect, test } from 'vitest';
import { toInstant } from '../src/time/zones';
import { runAdminQuery } from './support/postgres';

// These include times that a change of the clocks skips or repeats.
const TIMES = ['00:00', '01:30', '02:15', '03:00', '09:00', '23:30'];

test.each([
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/London',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
])(
  'toInstant agrees with PostgreSQL on every day of a year in %s',
  async timezone => {
    const { rows } = await runAdminQuery(
      `select day::date::text, time, (day + time::interval) at time zone $1 as instant
     from generate_series(timestamp '2023-01-01', '2023-12-31', '1 day') day, unnest($2::text[]) time`,
      [timezone, TIMES],
    );
    expect(rows.map(({ day, time }) => toInstant(day, time, timezone))).toEqual(
      rows.map(row => row.instant),
    );
  },
);
