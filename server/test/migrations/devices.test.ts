import times from 'lodash/times';
import { expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { listStoredTokens } from '../delivery/support';
import { setUpServer } from '../support/fixtures';

const server = await setUpServer();

test('an account over the device limit keeps its latest 50', async () => {
  const { db, pool } = server.context;
  await pool.query('drop schema public cascade; create schema public');
  await createMigrator(db).migrateTo('005_search_dictionary.sql');
  await pool.query(`
    insert into users (email, created_at) values ('user@example.com', now());
    insert into sessions select 'hash', id, now() from users;
    insert into devices
    select 'phone' || age, id, 'hash', 'ios', now() - age * interval '1 day'
    from users, generate_series(0, 59) as age
  `);

  await migrateDatabase(db);

  expect((await listStoredTokens(server)).sort()).toEqual(
    times(50, age => `phone${age}`).sort(),
  );
});
