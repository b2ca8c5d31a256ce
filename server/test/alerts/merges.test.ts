import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  deliverAlerts,
  importDate,
  listReminders,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { START_TIME, type TestUser } from '../support/server';
import { DIRECTOR_CREDIT } from './support';

const DATE = '2027-03-05';
const TARGET_FILM = { id: 'target', title: 'The Night Ferry', year: 2027 };
const TARGET_DATE = createDateRow(DATE, { film_id: 'target' });
const FILM_MERGE = { films: [{ id: 'film', merged_into: 'target' }] };

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  await server.importRows({ films: [TARGET_FILM] });
  user = await createFollower(server);
  await user.buyPro();
});

/** Imports `rows` and returns the titles of the pushes that they cause. */
async function listPushesOfImport(rows: object) {
  await server.runJobs();
  const pushCount = server.pushes.length;
  await server.importRows(rows);
  await server.runJobs();
  return server.pushes.slice(pushCount).map(push => push.title);
}

async function listPendingFilmIds() {
  return (await listReminders(user, 'pending')).map(
    reminder => reminder.film_id,
  );
}

function createEventRows(film_id: string) {
  const key = { film_id, country: 'GB' };
  return {
    release_dates: [createDateRow(DATE, key)],
    ticket_sales: [createSaleRow(START_TIME, key)],
    re_releases: [{ ...key, start_date: '2028-06-02' }],
    watch_offers: [{ ...key, service_name: 'Lumen', kind: 'stream' }],
  };
}

describe('a film merge', () => {
  describe('of a film that has alerted', () => {
    beforeEach(() => listPushesOfImport(createEventRows('film')));

    test('repeats nothing', async () => {
      expect(await listPushesOfImport(FILM_MERGE)).toEqual([]);
    });

    test('moves the inbox to the new id', async () => {
      const inbox = await deliverAlerts(server, user);
      await server.importRows(FILM_MERGE);
      expect(await deliverAlerts(server, user)).toMatchObject(
        inbox.map(({ id }) => ({ id, film_id: 'target', state: 'current' })),
      );
    });

    test('leaves one set of reminders when both films had them', async () => {
      await listPushesOfImport({
        credits: [{ ...DIRECTOR_CREDIT, film_id: 'target' }],
        release_dates: [TARGET_DATE],
      });
      await listPushesOfImport(FILM_MERGE);
      expect(await listPendingFilmIds()).toEqual(Array(4).fill('target'));
    });

    test('corrects a date that the new film does not have', async () => {
      await importDate(server, '2027-03-12', { film_id: 'target' });
      expect(await listPushesOfImport(FILM_MERGE)).toEqual([
        'The Night Ferry now opens Fri 12 Mar',
      ]);
    });
  });

  test('does not announce what only the new film had', async () => {
    await server.importRows(createEventRows('target'));
    expect(await listPushesOfImport(FILM_MERGE)).toEqual([]);
  });

  test('does not alert a follower of the new film to what the old one had', async () => {
    await user.unfollow('person', 'director');
    await user.follow('film', 'target');
    await server.importRows(createEventRows('film'));
    expect(await listPushesOfImport(FILM_MERGE)).toEqual([]);
  });

  test('leaves later news to be told', async () => {
    await server.importRows(FILM_MERGE);
    expect(await listPushesOfImport({ release_dates: [TARGET_DATE] })).toEqual([
      'The Night Ferry opens Fri 5 Mar',
    ]);
  });
});

describe.each([
  [
    'a followed person',
    { people: [{ id: 'director', merged_into: 'outsider' }] },
  ],
  [
    'another person into a followed one',
    { people: [{ id: 'outsider', merged_into: 'director' }] },
  ],
  ['a followed studio', { studios: [{ id: 'studio', merged_into: 'rival' }] }],
])('the merge of %s', (_name, merge) => {
  beforeEach(async () => {
    await user.follow('studio', 'studio');
    await server.importRows({
      studios: [{ id: 'rival', name: 'Rival Studio' }],
      films: [{ ...TARGET_FILM, studio_ids: 'rival' }],
      credits: [{ film_id: 'target', person_id: 'outsider', role: 'director' }],
      ...createEventRows('target'),
    });
  });

  test('links the gained film with reminders and no alert', async () => {
    expect(await listPushesOfImport(merge)).toEqual([]);
    expect(await listPendingFilmIds()).toEqual(Array(4).fill('target'));
  });

  test("does not hide the same import's news of a film that was linked before", async () => {
    expect(
      await listPushesOfImport({
        ...merge,
        release_dates: [createDateRow(DATE)],
      }),
    ).toEqual(['Night Ferry opens Fri 5 Mar']);
  });
});
