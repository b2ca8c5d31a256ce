import { readFile } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { listPushTitles } from '../alerts/support';
import { createSignedInClient } from '../support/client';
import {
  createDateRow,
  createSaleRow,
  deliverAlerts,
  listReminders,
} from '../support/films';
import { createTestServer, type TestServer } from '../support/server';

let server: TestServer;
let user;

beforeEach(async () => {
  server = await createTestServer();
  const { db, pool } = server.context;
  await pool.query('drop schema public cascade; create schema public');
  await createMigrator(db).migrateTo('005_search_dictionary.sql');
  await pool.query(
    await readFile(new URL('alerts_rows.sql', import.meta.url), 'utf8'),
  );
  await migrateDatabase(db);
  user = await createSignedInClient(
    server.api,
    server.context,
    'follower@example.com',
  );
  return () => server.close();
});

test('the inbox keeps every alert, with its text and read mark', async () => {
  expect(await deliverAlerts(server, user)).toMatchObject([
    {
      label: 'Date withdrawn',
      detail: expect.stringContaining('Was 6 Aug in the US'),
    },
    { headline: 'Classic is now on Lumen', state: 'current' },
    { headline: 'Classic returns Sun 21 Feb', state: 'current' },
    {
      headline: 'Local is on sale now at Albion',
      ticket_url: 'https://example.com/local',
    },
    { headline: 'Split comes to digital Fri 26 Feb', is_read: true },
    { headline: 'Local now opens Fri 19 Mar', is_read: false },
    { headline: 'Local opens Fri 5 Mar', state: 'replaced' },
  ]);
});

test('the reminders stay, except the countdown to a re-release', async () => {
  const listPending = async () =>
    (await listReminders(user, 'pending')).map(
      ({ film_id, kind, fire_at }) => `${film_id} ${kind} ${fire_at}`,
    );
  const migrated = await listPending();
  await server.runJobs();
  const reconciled = await listPending();
  expect(migrated).toHaveLength(4);
  expect(migrated.filter(reminder => !reconciled.includes(reminder))).toEqual([
    'revival d0 2027-06-04T08:00:00.000Z',
  ]);
});

test('neither the upgrade nor a later import of unchanged dates alerts', async () => {
  await server.runJobs();
  const films = await server.context.db
    .selectFrom('films')
    .select('id')
    .execute();
  await server.importRows({
    films: films.map(({ id }) => ({ id, runtime_min: 95 })),
  });
  await server.runJobs();
  expect(listPushTitles(server)).toEqual([]);
});

test('an import that precedes the first reconciliation sends only its own news', async () => {
  await server.importRows({
    release_dates: [
      createDateRow('2027-02-05', { film_id: 'split', country: 'US' }),
      createDateRow('2027-09-03', { film_id: 'undated' }),
    ],
    ticket_sales: [
      createSaleRow('2027-01-08T10:00:00Z', {
        film_id: 'local',
        format: 'IMAX',
      }),
    ],
  });
  await server.runJobs();
  expect(listPushTitles(server).sort()).toEqual([
    'Local is on sale now in IMAX at Albion',
    'Split now opens Fri 5 Feb in the US',
    'Undated opens Fri 3 Sep',
  ]);
});
