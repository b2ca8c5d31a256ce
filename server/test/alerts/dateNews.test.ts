import { beforeEach, describe, expect, test } from 'vitest';
import { processFilmChanges } from '../../src/alerts/filmChanges';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  deliverAlerts,
  importDate,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import type { TestUser } from '../support/server';

const DATE = '2027-03-05';
const DIRECTOR_CREDIT = {
  film_id: 'film',
  person_id: 'director',
  role: 'director',
};
const ONE_ANNOUNCEMENT = [{ kind: 'announced' }];

const server = await setUpServer();
let user: TestUser;

async function removeAndRestoreCredit() {
  await server.importRows({ credits: [{ ...DIRECTOR_CREDIT, remove: 'yes' }] });
  await server.runJobs();
  await server.importRows({ credits: [DIRECTOR_CREDIT] });
}

describe('announced', () => {
  const SEQUEL = {
    films: [{ id: 'sequel', title: 'Sequel' }],
    release_dates: [createDateRow(DATE, { film_id: 'sequel' })],
  };

  beforeEach(async () => {
    await server.importRows(BASE_CATALOGUE);
    user = await createFollower(server);
  });

  test('is sent for a first date', async () => {
    await importDate(server, DATE);
    expect(await deliverAlerts(server, user)).toMatchObject([
      {
        kind: 'announced',
        headline: 'Night Ferry opens Fri 5 Mar',
        detail: 'Because you follow Dana Director (Director)',
      },
    ]);
  });

  test('is sent for a new film', async () => {
    await server.importRows({
      ...SEQUEL,
      credits: [{ ...DIRECTOR_CREDIT, film_id: 'sequel' }],
    });
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test.each([
    ['credit', { credits: [{ ...DIRECTOR_CREDIT, film_id: 'sequel' }] }],
    ['studio', { films: [{ id: 'sequel', studio_ids: 'studio' }] }],
  ])('is sent for a new %s on a dated film', async (_name, rows) => {
    await user.follow('studio', 'studio');
    await server.importRows(SEQUEL);
    await server.runJobs();
    await server.importRows(rows);
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test('is sent when the user writes between the import and the job', async () => {
    await importDate(server, DATE);
    await user.follow('person', 'actor');
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test('is not sent on following, even while the import is still queued', async () => {
    await importDate(server, DATE);
    expect(await deliverAlerts(server, await createFollower(server))).toEqual(
      [],
    );
  });

  test('is not sent for a past film', async () => {
    await importDate(server, '2027-01-07');
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('is not sent with the release toggle off, nor after turning it on', async () => {
    await user.send('PUT', '/settings', { alerts: { release: false } });
    await importDate(server, DATE);
    await user.send('PUT', '/settings', { alerts: { release: true } });
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('is sent once for three roles and two follows', async () => {
    await user.follow('person', 'actor');
    await server.importRows({
      credits: ['writer', 'producer'].map(role => ({
        ...DIRECTOR_CREDIT,
        role,
      })),
      release_dates: [createDateRow(DATE)],
    });
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test.each([
    ['a re-import', () => importDate(server, DATE)],
    ['a credit removed and restored', removeAndRestoreCredit],
  ])('is not repeated by %s', async (_name, applyChange) => {
    await importDate(server, DATE);
    await server.runJobs();
    await applyChange();
    await server.runJobs();
    expect(server.pushes).toHaveLength(1);
  });

  test('carries the latest date when that moves before sending', async () => {
    await importDate(server, DATE);
    await processFilmChanges(server.context);
    await importDate(server, '2027-03-12');
    expect(await deliverAlerts(server, user)).toMatchObject([
      { kind: 'announced', headline: 'Night Ferry opens Fri 12 Mar' },
    ]);
  });
});

describe('date_changed', () => {
  async function followDatedFilm(...row: Parameters<typeof createDateRow>) {
    await server.importRows({
      ...BASE_CATALOGUE,
      release_dates: [createDateRow(...row)],
    });
    user = await createFollower(server);
    await server.runJobs();
  }

  test.each([
    [
      DATE,
      '2027-03-19',
      'Date moved',
      'Night Ferry now opens Fri 19 Mar',
      'Was 5 Mar · 2 weeks later',
    ],
    [
      '2027-03',
      DATE,
      'Date confirmed',
      'Night Ferry opens Fri 5 Mar',
      'Was March 2027',
    ],
    [
      DATE,
      '',
      'Date withdrawn',
      'Night Ferry no longer has a date',
      'Was 5 Mar',
    ],
  ])(
    'is sent when %j becomes %j',
    async (previousDate, date, label, headline, detail) => {
      await followDatedFilm(previousDate);
      await importDate(server, date);
      expect(await deliverAlerts(server, user)).toMatchObject([
        {
          kind: 'date_changed',
          label,
          headline,
          detail: expect.stringContaining(detail),
        },
      ]);
    },
  );

  test('is sent when a local date replaces the US one', async () => {
    await followDatedFilm(DATE, { country: 'US' });
    await importDate(server, DATE);
    expect(await deliverAlerts(server, user)).toMatchObject([
      {
        label: 'Local date',
        detail: expect.stringContaining('Was 5 Mar in the US'),
      },
    ]);
  });

  test('is sent for each move, also back to an earlier date', async () => {
    await followDatedFilm(DATE);
    for (const date of ['2027-03-19', DATE, '2027-03-19']) {
      await importDate(server, date);
      await server.runJobs();
    }
    expect(new Set(server.pushes.map(push => push.id)).size).toBe(3);
  });

  test.each(['FR', 'US'])('is not sent for a date in %s', async country => {
    await followDatedFilm(DATE);
    await importDate(server, '2027-04-02', { country });
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('is not sent when the date moves back before sending', async () => {
    await followDatedFilm(DATE);
    await importDate(server, '2027-03-19');
    await processFilmChanges(server.context);
    await importDate(server, DATE);
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('merges two moves before sending into one', async () => {
    await followDatedFilm(DATE);
    await importDate(server, '2027-03-19');
    await processFilmChanges(server.context);
    await importDate(server, '2027-03-26');
    expect(await deliverAlerts(server, user)).toMatchObject([
      { detail: expect.stringContaining('Was 5 Mar · 3 weeks later') },
    ]);
  });

  test('is not sent for a correction between past dates', async () => {
    await followDatedFilm(DATE);
    server.setTime('2027-03-20T12:00:00Z');
    await importDate(server, '2027-03-06');
    expect(await deliverAlerts(server, user)).toEqual([]);
  });

  test('is not sent for a change of country', async () => {
    await followDatedFilm(DATE);
    await user.send('PUT', '/settings', { country: 'FR' });
    await server.importRows({ films: [{ id: 'film', title: 'Renamed' }] });
    expect(await deliverAlerts(server, user)).toEqual([]);
  });
});
