import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { createTestServer } from '../support/server';

/** The token whose hash is in released_rows.sql. */
const SESSION_TOKEN = 'v34tFY1YA8-l7qNgdMO6qpGSZCyaWKydHrLmOyXFtyk';
const REBUILT_TABLES = /^(kysely_|search_|known_dates|catalogue_events)/;
const CONVERTED_COLUMNS = ['character', 'chain', 'details', 'failed_attempts'];

const server = await createTestServer();
afterAll(() => server.close());
const { db, pool } = server.context;
const user = server.createClient(SESSION_TOKEN);

async function selectRows(query: string) {
  return (await pool.query(query)).rows;
}

async function selectUnconvertedColumns(table: string) {
  const rows = await selectRows(
    `select to_jsonb(stored) - '{${CONVERTED_COLUMNS}}'::text[] as cells from ${table} stored`,
  );
  return rows.map(row => row.cells);
}

await pool.query('drop schema public cascade; create schema public');
await createMigrator(db).migrateTo('005_search_dictionary.sql');
await pool.query(
  await readFile(new URL('released_rows.sql', import.meta.url), 'utf8'),
);
const releasedRows = new Map<string, object[]>();
for (const { tablename } of await selectRows(
  "select tablename from pg_tables where schemaname = 'public'",
)) {
  if (!REBUILT_TABLES.test(tablename)) {
    releasedRows.set(tablename, await selectUnconvertedColumns(tablename));
  }
}
await migrateDatabase(db);

test.each([...releasedRows])('%s keeps its rows', async (table, rows) => {
  expect(rows).not.toEqual([]);
  expect(await selectUnconvertedColumns(table)).toEqual(
    expect.arrayContaining(rows.map(row => expect.objectContaining(row))),
  );
});

test('credits keep their characters, and are classified', async () => {
  expect(
    await selectRows(
      'select characters, minor_kind from credits order by film_id, person_id',
    ),
  ).toEqual([
    { characters: [], minor_kind: null },
    { characters: ['The Pilot'], minor_kind: null },
    { characters: ['Self (archive footage)'], minor_kind: 'archive_footage' },
  ]);
});

test('the files that were imported earlier match the migrated rows', async () => {
  const { changes } = await server.importRows({
    credits: [
      { film_id: 'f1', person_id: 'p2', role: 'actor', character: 'The Pilot' },
    ],
    release_dates: [
      { film_id: 'f1', country: 'GB', type: 'theatrical', date: '2027-06-11' },
    ],
    ticket_sales: [
      {
        film_id: 'f1',
        country: 'GB',
        on_sale_at: '2027-05-01T09:00Z',
        chain: 'Orbit',
      },
      { film_id: 'f1', country: 'US', on_sale_at: '2027-05-02T09:00Z' },
    ],
  });

  expect(changes).toMatchObject({
    credits: { unchanged: 1 },
    release_dates: { unchanged: 1 },
    ticket_sales: { unchanged: 2 },
  });
});

test.each([
  [
    '/library',
    {
      follows: [{ name: 'Ada Vale', roles: ['director'], alerts: true }],
      saved: [{ id: 'f2' }],
    },
  ],
  ['/feed', { coming_soon: [{ id: 'f1', release: { date: '2027-06-11' } }] }],
  ['/alerts', { items: [{ kind: 'date_changed' }] }],
  ['/search?q=harbuor', { top: { target_id: 'f1' } }],
])('the stored session reads %s', async (url, expected) => {
  expect(await user.get(url)).toMatchObject(expected);
});
