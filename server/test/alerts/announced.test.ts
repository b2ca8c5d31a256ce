import { beforeEach, describe, expect, test } from 'vitest';
import {
  BASE_CATALOGUE,
  createDateRow,
  createFollower,
  deliverAlerts,
  importDate,
  listPendingKinds,
} from '../support/films';
import { setUpServer } from '../support/fixtures';
import type { TestUser } from '../support/server';
import { DIRECTOR_CREDIT } from './support';

const DATE = '2027-03-05';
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

  test('is sent when a followed director joins the film of an unfollowed studio', async () => {
    await server.importRows({
      ...SEQUEL,
      films: [{ id: 'sequel', title: 'Sequel', studio_ids: 'studio' }],
    });
    await user.follow('studio', 'studio');
    await user.unfollow('studio', 'studio');
    await server.importRows({
      credits: [{ ...DIRECTOR_CREDIT, film_id: 'sequel' }],
    });
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test('is not repeated when an unfollowed studio had announced the film', async () => {
    await user.follow('studio', 'studio');
    await server.importRows({
      ...SEQUEL,
      films: [{ id: 'sequel', title: 'Sequel', studio_ids: 'studio' }],
    });
    await server.runJobs();
    await user.unfollow('studio', 'studio');
    await server.importRows({
      credits: [{ ...DIRECTOR_CREDIT, film_id: 'sequel' }],
    });
    expect(await deliverAlerts(server, user)).toMatchObject(ONE_ANNOUNCEMENT);
  });

  test('names the country of a foreign date, which has no countdowns', async () => {
    await importDate(server, DATE, { country: 'KR' });
    expect(await deliverAlerts(server, user)).toMatchObject([
      { headline: 'Night Ferry opens Fri 5 Mar in South Korea' },
    ]);
    expect(await listPendingKinds(user)).toEqual([]);
  });

  test.each(['premiere', 'physical', 'tv'])(
    'is not sent for a %s date',
    async type => {
      await importDate(server, DATE, { type });
      expect(await deliverAlerts(server, user)).toEqual([]);
    },
  );

  test('is not sent for a cancelled film', async () => {
    await server.importRows({
      films: [{ id: 'film', status: 'cancelled' }],
      release_dates: [createDateRow(DATE)],
    });
    expect(await deliverAlerts(server, user)).toEqual([]);
  });
});
