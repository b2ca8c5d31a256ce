import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { getIds, runSearch } from './support';

const server = await setUpServer();

test('the command brings a running server up to date with rows changed in SQL', async () => {
  await server.importRows({ people: [{ id: 'p', name: 'Ann Holt' }] });
  const user = await server.createUser();
  await runSearch(user, 'holt');
  await server.context.db
    .updateTable('people')
    .set({ name: 'Ann Weaver' })
    .execute();

  const { stdout } = await promisify(execFile)('npm', ['run', 'reindex'], {
    env: { ...process.env, DATABASE_URL: server.database.url },
  });

  expect(stdout).toContain('People, studios and films reindexed: 1.');
  expect(getIds((await runSearch(user, 'weaver')).people)).toEqual(['p']);
}, 60_000);
