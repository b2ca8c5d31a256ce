import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import times from 'lodash/times';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { lockUsers } from '../src/alerts/reconcile';
import { writeFilmFlag } from '../src/follows/filmStates';
import {
  BASE_CATALOGUE,
  createDateRow,
  listPendingKinds,
} from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, type TestUser } from './support/server';

const EARLIER = { updated_at: '2027-01-08T10:00:00Z' };
const LATER = { updated_at: '2027-01-08T11:00:00Z' };
const YEARS_AHEAD = { updated_at: '2040-01-01T00:00:00Z' };

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    people: [
      ...BASE_CATALOGUE.people,
      ...times(30, index => ({ id: `p${index}`, name: `Person ${index}` })),
    ],
    studios: [
      ...BASE_CATALOGUE.studios,
      ...times(30, index => ({ id: `s${index}`, name: `Studio ${index}` })),
    ],
    release_dates: [createDateRow(getDay(40))],
  });
  user = await server.createUser({ country: 'GB' });
});

function followPeople(count: number) {
  return Promise.all(times(count, index => user.follow('person', `p${index}`)));
}

function requestFollow(target_type: string, target_id: string) {
  return user.request('POST', '/follows', { target_type, target_id });
}

async function countFollows() {
  return (await user.get('/library')).follows.length;
}

function writeFilmState(fields: object) {
  return user.send('PUT', '/film-state/film', fields);
}

describe('free limits', () => {
  test('a 16th follow is refused', async () => {
    await followPeople(15);
    const response = await requestFollow('film', 'film');
    expect(response.statusCode).toBe(403);
    expect(response.json()).toMatchObject({
      error: 'limit_reached',
      limit: 'follows',
    });
  });

  test('a third studio is refused', async () => {
    await user.follow('studio', 's0');
    await user.follow('studio', 's1');
    expect((await requestFollow('studio', 's2')).json()).toMatchObject({
      error: 'limit_reached',
      limit: 'studios',
    });
  });

  test.each([
    ['person', 15],
    ['studio', 2],
  ])('30 parallel %s follows create %i', async (type, expectedCount) => {
    await Promise.all(
      times(30, index => requestFollow(type, `${type[0]}${index}`)),
    );
    expect(await countFollows()).toBe(expectedCount);
  });

  test('repeating a follow at the limit succeeds', async () => {
    await followPeople(15);
    expect(await user.follow('person', 'p0')).toMatchObject({
      following: true,
    });
  });

  test('Pro has no limit', async () => {
    await user.buyPro();
    await followPeople(20);
    expect(await countFollows()).toBe(20);
  });

  test('after Pro lapses the follows stay and none can be added', async () => {
    await user.buyPro('2027-01-09T00:00:00Z');
    await followPeople(16);
    server.setTime('2027-01-09T00:00:00Z');
    await server.runJobs();
    expect((await requestFollow('film', 'film')).statusCode).toBe(403);
    expect(await countFollows()).toBe(16);
  });
});

describe('following', () => {
  test('an unknown target is not found', async () => {
    expect((await requestFollow('person', 'missing')).statusCode).toBe(404);
  });

  test('counts only the upcoming films that were not in the feed', async () => {
    expect((await user.follow('person', 'director')).added_film_count).toBe(1);
    expect((await user.follow('person', 'actor')).added_film_count).toBe(0);
  });

  test('a hidden film unhides it', async () => {
    await writeFilmState({ hidden: true });
    await user.follow('film', 'film');
    expect((await user.get('/library')).hidden).toEqual([]);
  });

  test('counts no film in which the person has another role', async () => {
    const result = await user.follow('person', 'actor', {
      roles: ['director'],
    });
    expect(result.added_film_count).toBe(0);
  });

  test('counts a hidden film that the follow brings back', async () => {
    await user.send('PUT', '/film-state/film', { hidden: true });
    expect((await user.follow('film', 'film')).added_film_count).toBe(1);
  });

  test('other roles only removes the film from feed, calendar and reminders', async () => {
    await user.follow('person', 'actor');
    await user.follow('person', 'actor', { roles: ['director'] });
    expect((await user.get('/feed')).coming_soon).toEqual([]);
    expect((await user.get('/calendar')).items).toEqual([]);
    expect(await listPendingKinds(user)).toEqual([]);
  });

  test('again without roles keeps the stored roles', async () => {
    await user.follow('person', 'actor', { roles: ['director'] });
    await user.follow('person', 'actor');
    expect((await user.get('/library')).follows).toMatchObject([
      { roles: ['director'] },
    ]);
  });
});

test('hiding removes a film from feed, calendar and reminders but keeps the follow', async () => {
  await user.follow('person', 'actor');
  await writeFilmState({ hidden: true });
  expect((await user.get('/feed')).coming_soon).toEqual([]);
  expect((await user.get('/calendar')).items).toEqual([]);
  expect((await user.get('/reminders')).items).toMatchObject(
    times(4, () => ({ status: 'cancelled' })),
  );
  expect(await countFollows()).toBe(1);
});

test('saving a film while an import removes it fails neither', async () => {
  // A user's write holds this lock, which makes the import wait just before its commit.
  const [removal] = await server.context.db
    .transaction()
    .execute(async transaction => {
      await lockUsers(transaction, [user.id]);
      const pendingImport = server.importRows({
        films: [{ id: 'film', remove: 'yes' }],
      });
      const waitingLocks = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
      await vi.waitUntil(
        async () =>
          (await waitingLocks.execute(server.context.db)).rows.length > 0,
        60_000,
      );
      await writeFilmFlag(
        transaction,
        { userId: user.id, now: new Date() },
        {
          filmIds: ['film'],
          flag: 'saved',
          value: true,
          updatedAt: new Date(),
        },
      );
      return [pendingImport];
    });
  await removal;
  expect(
    await server.context.db.selectFrom('film_states').selectAll().execute(),
  ).toMatchObject([{ film_id: 'film', saved: true }]);
});

describe('the last write wins', () => {
  test('an older follow does not undo a newer unfollow', async () => {
    await user.unfollow('person', 'actor', LATER);
    await user.follow('person', 'actor', EARLIER);
    expect(await countFollows()).toBe(0);
  });

  test('an older unfollow does not undo a newer follow', async () => {
    await user.follow('person', 'actor', LATER);
    await user.unfollow('person', 'actor', EARLIER);
    expect(await countFollows()).toBe(1);
  });

  test('saved and hidden are compared separately', async () => {
    await writeFilmState({ hidden: true, ...LATER });
    expect(
      await writeFilmState({ saved: true, hidden: false, ...EARLIER }),
    ).toMatchObject({ saved: true, hidden: true });
  });

  test('a timestamp years ahead does not freeze the record', async () => {
    await writeFilmState({ saved: true, ...YEARS_AHEAD });
    expect(await writeFilmState({ saved: false })).toMatchObject({
      saved: false,
    });
  });

  test('a current write wins after the server clock is set back', async () => {
    await user.follow('person', 'actor');
    await writeFilmState({ saved: true });
    server.setTime(EARLIER.updated_at);
    await user.unfollow('person', 'actor');
    await writeFilmState({ saved: false });
    expect(await user.get('/library')).toMatchObject({
      follows: [],
      saved: [],
    });
  });

  test('a replayed write_id is not applied again', async () => {
    const write = { write_id: randomUUID(), ...YEARS_AHEAD };
    await user.follow('person', 'actor', write);
    await user.unfollow('person', 'actor');
    await user.follow('person', 'actor', write);
    expect(await countFollows()).toBe(0);
  });
});
