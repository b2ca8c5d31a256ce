import { afterAll, expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { createTestServer } from '../support/server';

const server = await createTestServer();
afterAll(() => server.close());
const { db, pool } = server.context;

await pool.query('drop schema public cascade; create schema public');
await createMigrator(db).migrateTo('005_search_dictionary.sql');
await pool.query(`
  insert into users (email, created_at) values ('ana@example.com', '2027-01-01Z');
  insert into settings (user_id) select id from users;
  insert into sessions select sha256('session'), id, '2027-06-01Z' from users;
  insert into entitlements select id, 'pro', '2027-02-01Z', 'subscription' from users;
  insert into sign_in_codes
  values (sha256('link'), 'ana@example.com', sha256('ana@example.com123456'), 1, '2027-01-08 12:10Z');
`);
await migrateDatabase(db);
const user = server.createClient('session');

test('a code that was mailed before the migration signs in', async () => {
  server.setTime('2027-01-08T12:05:00Z');
  const response = await user.request('POST', '/auth/verify', {
    email: 'ana@example.com',
    code: '123456',
  });
  expect(response.statusCode).toBe(200);
});

test('a subscription without a receipt ends three days after its expiry', async () => {
  const tiers = [];
  for (const time of ['2027-02-03T23:00:00Z', '2027-02-04T00:00:00Z']) {
    server.setTime(time);
    await server.runJobs();
    tiers.push((await user.get('/account')).entitlement.tier);
  }
  expect(tiers).toEqual(['pro', 'free']);
});
