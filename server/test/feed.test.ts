import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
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
});

describe('a row', () => {
  test('falls back to the US date', async () => {
    await importDate(server, getDay(5), { country: 'US' });
    await importDate(server, getDay(9), { country: 'FR' });
    expect((await user.get('/feed')).coming_soon).toMatchObject([
      { theatrical_date: getDay(5), is_us_fallback: true },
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
