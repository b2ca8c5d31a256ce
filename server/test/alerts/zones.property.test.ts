import { addDays } from '@forereel/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { setUpServer } from '../support/fixtures';

// A clock change in each zone: half-hour, at midnight, negative and two-hour ones among them.
const CLOCK_CHANGES = [
  ['Europe/London', '2027-03-28'],
  ['Europe/London', '2027-10-31'],
  ['America/New_York', '2027-11-07'],
  ['America/St_Johns', '2027-03-14'],
  ['America/Havana', '2027-03-14'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
  ['Pacific/Chatham', '2027-09-26'],
  ['Europe/Dublin', '2027-10-31'],
  ['Antarctica/Troll', '2027-03-28'],
] as const;

const server = await setUpServer();

afterEach(() => vi.unstubAllEnvs());

test.each([
  'UTC',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Australia/Lord_Howe',
])('fire_at equals AT TIME ZONE on a host in %s', async hostZone => {
  vi.stubEnv('TZ', hostZone);
  // A fresh module has no conversions memoized under another host zone.
  vi.resetModules();
  const { planDateReminders } =
    await import('../../src/alerts/planning/scheduled');

  const property = fc.asyncProperty(
    fc.constantFrom(
      ...CLOCK_CHANGES,
      ['Asia/Kathmandu', '2027-06-01'],
      ['Pacific/Kiritimati', '2028-01-01'],
    ),
    fc.constantFrom(-1, 0, 1, 2, 7, 30),
    fc.constantFrom('00', '01', '02', '03', '09', '23'),
    fc.constantFrom('00', '15', '30', '45'),
    async ([timezone, changeDay], dayOffset, hour, minute) => {
      const date = addDays(changeDay, dayOffset);
      const time = `${hour}:${minute}`;
      const context = {
        cohort: { timezone, reminder_time: time },
        film: { schedule: { countdown: { date } } },
        today: '2027-01-01',
      };
      const { rows } = await sql<{ fire_at: Date }>`
          select (${date}::date - days + ${time}::time) at time zone ${timezone} as fire_at
          from unnest(array[30, 7, 1, 0]) as days
        `.execute(server.context.db);

      const reminders = planDateReminders(context);
      expect(reminders.map(reminder => new Date(reminder.fire_at))).toEqual(
        rows.map(row => row.fire_at),
      );
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 400 });
});
