import { randomUUID } from 'node:crypto';
import { ACCOUNT_LIMITS, FREE_LIMITS } from '@forereel/core';
import { sql } from 'kysely';
import times from 'lodash/times';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  listPendingKinds,
} from './support/films';
import { setUpServer } from './support/fixtures';
import { getDay, type TestUser } from './support/server';

const server = await setUpServer();
const { db, clock } = server.context;
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    ...BASE_CATALOGUE,
    films: [...BASE_CATALOGUE.films, { id: 'other', title: 'Other' }],
    release_dates: [createDateRow(getDay(40))],
  });
  user = await server.createUser({ country: 'GB' });
});

function advanceClock() {
  server.setTime(clock.now().getTime() + 1000);
}

function writeFilmState(filmId: string, fields: object) {
  advanceClock();
  return user.send('PUT', `/film-state/${filmId}`, fields);
}

async function listIds(list: 'follows' | 'saved' | 'hidden') {
  const library = await user.get('/library');
  return library[list].map(entry => entry.id ?? entry.target_id);
}

describe('order', () => {
  beforeEach(async () => {
    await writeFilmState('film', { saved: true });
    await writeFilmState('other', { saved: true });
  });

  test('the latest save is first', async () => {
    expect(await listIds('saved')).toEqual(['other', 'film']);
  });

  test('saving a saved film does not move it', async () => {
    await writeFilmState('film', { saved: true });
    expect(await listIds('saved')).toEqual(['other', 'film']);
  });

  test.each([
    [false, ['film', 'other']],
    [true, ['other', 'film']],
  ])('saving an unsaved film with restore=%s', async (restore, expectedIds) => {
    await writeFilmState('film', { saved: false });
    await writeFilmState('film', { saved: true, restore });
    expect(await listIds('saved')).toEqual(expectedIds);
  });

  test('a restored follow returns to its position', async () => {
    await user.follow('person', 'actor');
    advanceClock();
    await user.follow('person', 'director');
    await user.unfollow('person', 'actor');
    advanceClock();
    await user.follow('person', 'actor', { restore: true });
    expect(await listIds('follows')).toEqual(['director', 'actor']);
  });
});

describe('a followed film that is hidden', () => {
  beforeEach(async () => {
    await user.follow('film', 'film');
    await writeFilmState('film', { hidden: true });
  });

  test('stays hidden when its unfollow is undone', async () => {
    await user.unfollow('film', 'film');
    await user.follow('film', 'film', { restore: true });
    expect(await listIds('hidden')).toEqual(['film']);
  });

  test('stays hidden when its options change', async () => {
    await user.follow('film', 'film', { alerts: false });
    expect(await listIds('hidden')).toEqual(['film']);
  });
});

describe('a follow without alerts', () => {
  beforeEach(() => user.follow('studio', 'studio', { alerts: false }));

  test('fills the feed and plans no reminder', async () => {
    expect((await user.get('/feed')).coming_soon).toHaveLength(1);
    expect(await listPendingKinds(user)).toEqual([]);
  });

  test('stays so after a write that omits alerts', async () => {
    await user.follow('studio', 'studio');
    expect((await user.get('/library')).follows).toMatchObject([
      { alerts: false },
    ]);
  });
});

describe('a write with a merged id', () => {
  beforeEach(() =>
    server.importRows({
      people: [{ id: 'outsider', merged_into: 'actor' }],
      films: [{ id: 'other', merged_into: 'film' }],
    }),
  );

  test('follows the new id and plans its reminders', async () => {
    await user.follow('person', 'outsider');
    expect(await listIds('follows')).toEqual(['actor']);
    expect(await listPendingKinds(user)).toEqual(['d30', 'd7', 'd1', 'd0']);
  });

  test('unfollows the new id', async () => {
    await user.follow('person', 'actor');
    await user.unfollow('person', 'outsider');
    expect(await listIds('follows')).toEqual([]);
  });

  test('hides the new id and cancels its reminders', async () => {
    await user.follow('person', 'actor');
    await writeFilmState('other', { hidden: true });
    expect(await listIds('hidden')).toEqual(['film']);
    expect(await listPendingKinds(user)).toEqual([]);
  });
});

describe('a removed row', () => {
  test('does not count towards the free limit', async () => {
    const people = times(FREE_LIMITS.follows, index => ({
      id: `p${index}`,
      name: 'Pat',
    }));
    await server.importRows({ people });
    for (const { id } of people) await user.follow('person', id);
    await server.importRows({ people: [{ id: 'p0', remove: 'yes' }] });
    await user.follow('person', 'actor');
    expect(await listIds('follows')).toHaveLength(FREE_LIMITS.follows);
  });

  test('returns without the follow and save that were undone meanwhile', async () => {
    await user.follow('film', 'other');
    await writeFilmState('other', { saved: true });
    await server.importRows({ films: [{ id: 'other', remove: 'yes' }] });
    await user.unfollow('film', 'other');
    await writeFilmState('other', { saved: false });
    await server.importRows({ films: [{ id: 'other', title: 'Other' }] });
    expect(await user.get('/library')).toMatchObject({
      follows: [],
      saved: [],
    });
  });
});

test('an unfollow of an unknown id stores nothing', async () => {
  await user.unfollow('person', 'missing', { write_id: randomUUID() });
  expect(
    await db.selectFrom('follow_tombstones').selectAll().execute(),
  ).toEqual([]);
  expect(await db.selectFrom('applied_writes').selectAll().execute()).toEqual(
    [],
  );
});

test('saved_offers lists the local services that stream a saved film', async () => {
  await server.importRows({
    watch_offers: [
      ['film', 'GB', 'Lumen', 'stream'],
      ['film', 'GB', 'Open TV', 'free'],
      ['film', 'GB', 'Shop', 'rent'],
      ['film', 'US', 'Abroad', 'stream'],
      ['other', 'GB', 'Lumen', 'stream'],
    ].map(([film_id, country, service_name, kind]) => ({
      film_id,
      country,
      service_name,
      kind,
    })),
  });
  await writeFilmState('film', { saved: true });
  expect((await user.get('/library')).saved_offers).toEqual([
    { film_id: 'film', service_name: 'Lumen' },
    { film_id: 'film', service_name: 'Open TV' },
  ]);
});

describe('an account at its limit', () => {
  function insertFilms(count: number) {
    return sql`
      insert into films (id, title) select 'f' || n, 'Film' from generate_series(1, ${count}) n
    `.execute(db);
  }

  test.each(['saved', 'hidden'])('cannot have another film %s', async flag => {
    await insertFilms(ACCOUNT_LIMITS[flag]);
    await sql`
      insert into film_states (user_id, film_id, ${sql.ref(flag)}, saved_updated_at)
      select ${user.id}, id, true, ${clock.now()} from films where title = 'Film'
    `.execute(db);
    await expect(writeFilmState('film', { [flag]: true })).rejects.toThrow(
      `An account holds up to 10,000 ${flag} films`,
    );
  });

  test('cannot add a follow, even with Pro', async () => {
    await user.buyPro();
    await insertFilms(ACCOUNT_LIMITS.follows);
    await sql`
      insert into follows (user_id, target_type, target_id, created_at, updated_at)
      select ${user.id}, 'film', id, ${clock.now()}, ${clock.now()} from films where title = 'Film'
    `.execute(db);
    await expect(user.follow('person', 'actor')).rejects.toThrow(
      'An account holds up to 5,000 follows',
    );
  });
});
