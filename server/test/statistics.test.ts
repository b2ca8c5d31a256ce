import { expect, onTestFinished, test } from 'vitest';
import { analyzeGrownTables } from '../src/jobs/statistics';
import { setUpServer } from './support/fixtures';

const server = await setUpServer();

test('a plan that was cached for a small table is replaced when the table grows', async () => {
  await server.createUser();
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release());
  const explainLookup = async () =>
    JSON.stringify((await client.query("explain execute lookup('a')")).rows);
  await client.query(`
    alter table users set (autovacuum_enabled = false);
    analyze users;
    prepare lookup as select * from users where email = $1
  `);
  await explainLookup();
  await client.query(`
    insert into users (email, created_at) select generate_series(1, 5000), now();
    select pg_stat_force_next_flush()
  `);
  expect(await explainLookup()).toContain('Seq Scan');

  await analyzeGrownTables(server.context);

  expect(await explainLookup()).toContain('Index Scan');
});
