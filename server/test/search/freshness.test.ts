import { sql } from 'kysely';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import { createNamedRows, getIds, runSearch } from './support';

const server = await setUpServer();

function importPerson(name: string) {
  return server.importRows({ people: createNamedRows([name]) });
}

async function findPeople(query: string) {
  return getIds((await runSearch(await server.createUser(), query)).people);
}

test('corrects to a word that was imported after the previous search', async () => {
  await importPerson('Ann Holt');
  await findPeople('waever');
  await importPerson('Ann Weaver');

  expect(await findPeople('waever')).toEqual(['Ann Weaver']);
});

test('finds a word that was removed and imported again', async () => {
  await importPerson('Ann Holt');
  await server.importRows({ people: [{ id: 'Ann Holt', remove: 'yes' }] });
  await findPeople('holt');
  await importPerson('Ben Holt');

  expect(await findPeople('hol')).toEqual(['Ben Holt']);
});

test('finds each import as soon as it ends, while others run', async () => {
  const names = times(8, index => `Ann ${index}000`);

  const results = await Promise.all(
    names.map(async name => {
      await importPerson(name);
      return findPeople(name.slice(0, -1));
    }),
  );

  expect(results).toEqual(names.map(name => [name]));
});

test('a change of popularity reorders results without a new revision', async () => {
  const listRevisions = async () =>
    (await sql`table search_revisions`.execute(server.context.db)).rows;
  await server.importRows({
    people: createNamedRows(['Ann Holt', 'Ben Holm']),
  });
  const previousRevisions = await listRevisions();

  await server.importRows({ people: [{ id: 'Ben Holm', popularity: 9 }] });

  expect(await findPeople('hol')).toEqual(['Ben Holm', 'Ann Holt']);
  expect(await listRevisions()).toEqual(previousRevisions);
});

test('reloads its words when the database goes back to a backup', async () => {
  await importPerson('Ann Mary Jane Holt');
  await findPeople('holt');
  await server.reset();
  await sql`alter table search_words alter revision restart`.execute(
    server.context.db,
  );
  await importPerson('Ben Oakes');

  expect(await findPeople('oak')).toEqual(['Ben Oakes']);
});
