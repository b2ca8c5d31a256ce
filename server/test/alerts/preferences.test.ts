import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  createSaleRow,
  deliverAlerts,
  importDate,
  listPendingKinds,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import { START_TIME, type TestUser } from '../support/server';

const DATE = '2027-03-05';
const ALL_COUNTDOWNS = ['d30', 'd7', 'd1', 'd0'];

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows(BASE_CATALOGUE);
  user = await createFollower(server);
});

const updateSettings = (update: object) =>
  user.send('PUT', '/settings', update);

/** Dates the film, and returns the kinds in the inbox followed by the pending ones. */
async function listKindsAfterDating(fields = {}) {
  await importDate(server, DATE, fields);
  const alerts = await deliverAlerts(server, user);
  return [
    ...alerts.map(alert => alert.kind),
    ...(await listPendingKinds(user)),
  ];
}

describe('reminder_days', () => {
  test('selects the countdowns and leaves the news', async () => {
    await updateSettings({ reminder_days: [0, 7] });
    expect(await listKindsAfterDating()).toEqual(['announced', 'd7', 'd0']);
  });

  test('keeps countdowns with the news off', async () => {
    await updateSettings({ alerts: { release: false }, reminder_days: [1] });
    expect(await listKindsAfterDating()).toEqual(['d1']);
  });

  test('follows a change of the release toggle that comes alone', async () => {
    await updateSettings({ alerts: { release: false } });
    expect(await listKindsAfterDating()).toEqual([]);
    await updateSettings({ alerts: { release: true } });
    expect(await listPendingKinds(user)).toEqual(ALL_COUNTDOWNS);
  });

  test('refuses another number of days', async () => {
    const response = await user.request('PUT', '/settings', {
      reminder_days: [3],
    });
    expect(response.json().message).toContain('30, 7, 1 or 0');
  });
});

describe('us_reminders off', () => {
  beforeEach(() => updateSettings({ us_reminders: false }));

  test('stops the countdowns to a US date', async () => {
    expect(await listKindsAfterDating({ country: 'US' })).toEqual([
      'announced',
    ]);
  });

  test.each(['GB', 'US'])(
    'keeps those to a local date in %s',
    async country => {
      await updateSettings({ country });
      expect(await listKindsAfterDating({ country })).toEqual([
        'announced',
        ...ALL_COUNTDOWNS,
      ]);
    },
  );
});

describe('a Feed only follow', () => {
  beforeEach(() => user.follow('person', 'director', { alerts: false }));

  test('sends nothing', async () => {
    await server.importRows({ ticket_sales: [createSaleRow(START_TIME)] });
    expect(await listKindsAfterDating()).toEqual([]);
  });

  test('gets countdowns but no old news when its alerts are turned on', async () => {
    await listKindsAfterDating();
    await user.follow('person', 'director', { alerts: true });
    await server.importRows({ films: [{ id: 'film', title: 'Renamed' }] });
    expect(await listKindsAfterDating()).toEqual(ALL_COUNTDOWNS);
  });

  test('is not the reason of an alert that another follow sends', async () => {
    await user.follow('studio', 'studio');
    await importDate(server, DATE);
    expect(await deliverAlerts(server, user)).toMatchObject([
      { detail: 'Because you follow Sunny Studio (Studio)' },
    ]);
  });
});

describe('a credit', () => {
  async function importDocumentary(credit: object) {
    await server.importRows({
      films: [{ id: 'documentary', title: 'Ferries' }],
      credits: [
        {
          film_id: 'documentary',
          person_id: 'director',
          role: 'actor',
          ...credit,
        },
      ],
      release_dates: [createDateRow(DATE, { film_id: 'documentary' })],
    });
    await server.runJobs();
    return (await user.get('/reminders')).items;
  }

  test.each([
    { character: 'Self (archive footage)', order: 0 },
    { character: 'Narrator (archive sound)' },
    { character: 'Self', order: 3 },
    { role: 'other', job: 'Thanks' },
    { role: 'other', job: 'In Memory Of' },
  ])('of %o reaches the feed and alerts nobody', async credit => {
    expect(await importDocumentary(credit)).toEqual([]);
    expect((await user.get('/feed')).coming_soon[0].id).toBe('documentary');
  });

  test('as oneself, billed third, alerts', async () => {
    expect(
      await importDocumentary({ character: 'Self', order: 2 }),
    ).toHaveLength(5);
  });
});
