import { readFile } from 'node:fs/promises';
import { afterAll, expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { getIds, runSearch } from '../search/support';
import { createTestServer } from '../support/server';

const server = await createTestServer();
afterAll(() => server.close());
const { db, pool } = server.context;

await pool.query('drop schema public cascade; create schema public');
await createMigrator(db).migrateTo('004_search.sql');
await pool.query(
  await readFile(new URL('004_rows.sql', import.meta.url), 'utf8'),
);
await migrateDatabase(db);

test.each([
  ['toro gui', 'p1'],
  ['guilermo', 'p1'],
  ['anna an', 'p2'],
  ['тарк андр', 'p3'],
  ['low orbti', 'f1'],
])(
  '%j finds an entry that was indexed before the migration',
  async (query, expectedId) => {
    const { people, films } = await runSearch(await server.createUser(), query);

    expect(getIds([...people, ...films])).toEqual([expectedId]);
  },
);
