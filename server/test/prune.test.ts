import { beforeEach, describe, expect, test } from 'vitest';
import { pruneExpiredRows } from '../src/jobs/prune';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  importDate,
} from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, START_TIME, type TestUser } from './support/server';

const server = await setUpServer();
const { db } = server.context;
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
});

async function pruneOnDay(dayOffset: number) {
  server.setTime(`${getDay(dayOffset)}T12:00:00Z`);
  await server.runJobs();
  await pruneExpiredRows(db, server.context.clock.now());
}

async function countRows(table) {
  return (await db.selectFrom(table).selectAll().execute()).length;
}

describe('retention', () => {
  beforeEach(async () => {
    await importDate(server, getDay(5));
    await server.runJobs();
    await user.unfollow('person', 'director');
    await user.send('PUT', '/film-state/film', { saved: true });
    await user.send('PUT', '/film-state/film', { saved: false });
    await user.send('POST', '/auth/email', { email: user.email });
    await user.send('DELETE', '/devices');
  });

  test.each([
    ['sign_in_codes', 0, 1],
    ['sessions', 179, 181],
    ['reminders', 364, 366],
    ['follow_tombstones', 364, 366],
    ['film_states', 364, 366],
    ['known_facts', 366, 730],
  ])(
    '%s has a row on day %i and none on day %i',
    async (table, keptDay, deletedDay) => {
      await pruneOnDay(keptDay);
      expect(await countRows(table)).toBe(1);
      await pruneOnDay(deletedDay);
      expect(await countRows(table)).toBe(0);
    },
  );

  test.each(['saved', 'hidden'])('a film stays %s', async flag => {
    await user.send('PUT', '/film-state/film', { [flag]: true });
    await pruneOnDay(1000);
    expect(await countRows('film_states')).toBe(1);
  });
});

test.each([
  ['a film that is still ahead', 900],
  ['a film that has opened', 5],
])(
  'pruning the alerts of %s repeats none of them',
  async (_name, dayOffset) => {
    await user.buyPro();
    const rows = {
      release_dates: [createDateRow(getDay(dayOffset))],
      ticket_sales: [createSaleRow(START_TIME)],
      re_releases: [
        { film_id: 'film', country: 'GB', start_date: getDay(dayOffset + 100) },
      ],
      watch_offers: [
        {
          film_id: 'film',
          country: 'GB',
          service_name: 'Reelhouse',
          kind: 'stream',
        },
      ],
    };
    await server.importRows(rows);
    await server.runJobs();
    const pushCount = server.pushes.length;
    expect(pushCount).toBeGreaterThan(0);

    await pruneOnDay(600);
    expect(
      await db
        .selectFrom('reminders')
        .select('id')
        .where('status', '=', 'sent')
        .execute(),
    ).toEqual([]);
    await server.importRows({
      ...rows,
      credits: [{ film_id: 'film', person_id: 'director', role: 'writer' }],
    });
    await server.runJobs();

    expect(server.pushes).toHaveLength(pushCount);
  },
);
