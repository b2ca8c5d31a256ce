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
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
});

async function findSection() {
  const feed = await user.get('/feed');
  return (
    Object.keys(feed).find(section => feed[section].length > 0) ??
    'neither list'
  );
}

describe('sections', () => {
  test.each([
    [getDay(0), 'coming_soon'],
    [getDay(-1), 'newly_released'],
    [getDay(-30), 'newly_released'],
    [getDay(-31), 'neither list'],
    ['2027-01', 'coming_soon'],
    ['2027', 'coming_soon'],
    ['2026-12', 'newly_released'],
    ['2026', 'neither list'],
  ])('a film dated %s is in %s', async (date, section) => {
    await importDate(server, date);
    expect(await findSection()).toBe(section);
  });

  test.each([
    [2026, 'neither list'],
    [2027, 'coming_soon'],
    [2029, 'coming_soon'],
    ['', 'coming_soon'],
  ])('an undated film of year %j is in %s', async (year, section) => {
    await server.importRows({ films: [{ id: 'film', year }] });
    expect(await findSection()).toBe(section);
  });

  test("today is the user's own", async () => {
    await importDate(server, getDay(0));
    await user.send('PUT', '/settings', { timezone: 'Pacific/Kiritimati' });
    expect((await user.get('/feed')).newly_released).toMatchObject([
      { theatrical_date: getDay(0) },
    ]);
  });

  test('a film with only a local digital date is listed by it', async () => {
    await importDate(server, getDay(-3), { type: 'digital' });
    expect(await findSection()).toBe('newly_released');
  });

  test('a US cinema date ahead lists a film whose local digital date is long past', async () => {
    await importDate(server, getDay(-60), { type: 'digital' });
    await importDate(server, getDay(5), { country: 'US' });
    expect(await findSection()).toBe('coming_soon');
  });

  test.each([getDay(5), getDay(-5), ''])(
    'a cancelled film dated %j is in neither list',
    async date => {
      await server.importRows({
        films: [{ id: 'film', status: 'cancelled' }],
        release_dates: [createDateRow(date)],
      });
      expect(await findSection()).toBe('neither list');
    },
  );

  test('a hidden film is listed apart on request', async () => {
    await user.send('PUT', '/film-state/film', { hidden: true });
    expect(await user.get('/feed?hidden=true')).toMatchObject({
      coming_soon: [],
      hidden: [{ id: 'film' }],
    });
  });
});

describe.each(['US', 'KR'])('a film that opened in %s', country => {
  test.each([
    [30, 'newly_released'],
    [31, 'coming_soon'],
    [365, 'coming_soon'],
    [366, 'neither list'],
  ])('%i days ago is in %s', async (dayCount, section) => {
    await server.importRows({
      films: [{ id: 'film', year: 2025 }],
      release_dates: [createDateRow(getDay(-dayCount), { country })],
    });
    await pruneExpiredRows(server.context.db, new Date(START_TIME));
    expect(await findSection()).toBe(section);
  });

  test.each([
    ['premiere', -60, 'coming_soon'],
    ['limited', -60, 'neither list'],
    ['theatrical', -60, 'neither list'],
    ['digital', 10, 'coming_soon'],
    ['digital', -10, 'newly_released'],
    ['digital', -60, 'neither list'],
  ])(
    'with a local %s date %i days from now is in %s',
    async (type, dayOffset, section) => {
      await importDate(server, getDay(-100), { country });
      await importDate(server, getDay(dayOffset), { type });
      expect(await findSection()).toBe(section);
    },
  );

  test('and can be watched locally is not awaited', async () => {
    await server.importRows({
      release_dates: [createDateRow(getDay(-100), { country })],
      watch_offers: [
        {
          film_id: 'film',
          country: 'GB',
          service_name: 'Lumen',
          kind: 'stream',
        },
      ],
    });
    expect(await findSection()).toBe('neither list');
  });
});

describe('a row', () => {
  test('falls back to the US date', async () => {
    await importDate(server, getDay(5), { country: 'US' });
    await importDate(server, getDay(9), { country: 'FR' });
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      { theatrical_date: getDay(5), is_us_fallback: true },
    ]);
  });

  test('has both the US cinema date and the local digital one', async () => {
    await importDate(server, getDay(21), { country: 'US' });
    await importDate(server, getDay(49), { type: 'digital' });
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      {
        release: { date: getDay(21), type: 'theatrical', country: 'US' },
        digital_date: getDay(49),
      },
    ]);
  });

  test('keeps a date from elsewhere out of theatrical_date', async () => {
    await importDate(server, getDay(9), { country: 'KR' });
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      {
        release: { date: getDay(9), country: 'KR' },
        theatrical_date: null,
        is_us_fallback: false,
      },
    ]);
  });

  test.each([
    [[{ role: 'other', job: 'Original Music Composer' }], 'Composer'],
    [[{ role: 'other' }], 'Crew'],
    [
      ['Grip', 'Driver', 'Editor'].map(job => ({ role: 'other', job })),
      'Editor, Grip',
    ],
    [[{ role: 'other', job: 'Thanks' }], 'Thanks'],
    [
      [{ role: 'actor', character: 'Self (archive footage)' }],
      'Archive footage',
    ],
    [
      [
        { role: 'actor', character: 'Self', order: 9 },
        { role: 'other', job: 'Editor' },
      ],
      'Editor',
    ],
  ])('gives the credits %j as the reason %s', async (credits, label) => {
    await server.importRows({
      credits: credits.map(credit => ({
        film_id: 'film',
        person_id: 'outsider',
        ...credit,
      })),
    });
    await user.unfollow('person', 'director');
    await user.follow('person', 'outsider');
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      { reason: `Because you follow Olu Outsider (${label})` },
    ]);
  });

  test('says when tickets are on sale', async () => {
    await server.importRows({ ticket_sales: [createSaleRow(START_TIME)] });
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      { tickets_on_sale: true },
    ]);
  });

  test('takes its reason in the order film, director, actor, studio, writer', async () => {
    await server.importRows({
      credits: [{ film_id: 'film', person_id: 'outsider', role: 'writer' }],
    });
    const follows = [
      ['film', 'film', 'Followed film'],
      ['person', 'director', 'Because you follow Dana Director (Director)'],
      ['person', 'actor', 'Because you follow Alex Actor (Actor)'],
      ['studio', 'studio', 'Because you follow Sunny Studio (Studio)'],
      ['person', 'outsider', 'Because you follow Olu Outsider (Writer)'],
    ] as const;
    for (const [type, id] of follows) await user.follow(type, id);

    for (const [type, id, reason] of follows) {
      expect((await user.get('/feed')).coming_soon).toMatchObject([{ reason }]);
      await user.unfollow(type, id);
    }
  });
});
