import { afterAll, expect, test } from 'vitest';
import { createMigrator, migrateDatabase } from '../../src/migrate';
import { createTestServer } from '../support/server';

const server = await createTestServer();
afterAll(() => server.close());
const { db, pool } = server.context;

await pool.query('drop schema public cascade; create schema public');
await createMigrator(db).migrateTo('005_search_dictionary.sql');
// The migration reads PostgreSQL's clock, so these dates do too.
await pool.query(`
  insert into people (id, name) values ('actor', 'Alex Actor');
  insert into films (id, title) values ('abroad', 'Abroad'), ('clips', 'Clips');
  insert into credits values ('abroad', 'actor', 'actor', 'Pilot'), ('clips', 'actor', 'actor', 'Self (archive footage)');
  insert into release_dates values ('abroad', 'US', 'theatrical', to_char(current_date - 200, 'YYYY-MM-DD'));
  insert into active_film_targets select *, 'infinity' from film_targets where film_id = 'clips';
`);
await migrateDatabase(db);

server.setTime(Date.now());
const user = await server.createUser({ country: 'GB' });
await user.follow('person', 'actor');
const { coming_soon } = await user.get('/feed');

test('a film that opened abroad before the migration returns to the feed', () => {
  expect(coming_soon.map(film => film.id)).toEqual(['clips', 'abroad']);
});

test('a stored minor credit gives its reason', () => {
  expect(coming_soon[0].reason).toBe(
    'Because you follow Alex Actor (Archive footage)',
  );
});

test('the migration is not news', () => {
  expect(coming_soon.map(film => film.news)).toEqual([null, null]);
});
