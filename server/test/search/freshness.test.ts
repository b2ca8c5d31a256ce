import { sql } from 'kysely';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import {
  getSearchIndex,
  MAX_CHANGED_ENTRIES,
} from '../../src/search/indexing/searchIndex';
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

test('a change of popularity reorders results', async () => {
  await server.importRows({
    people: createNamedRows(['Ann Holt', 'Ben Holm']),
  });
  await findPeople('hol');

  await server.importRows({ people: [{ id: 'Ben Holm', popularity: 9 }] });

  expect(await findPeople('hol')).toEqual(['Ben Holm', 'Ann Holt']);
});

test('forgets what a restored database lacks, even when imports have passed its revision', async () => {
  await importPerson('Ann Holt');
  await findPeople('holt');
  await server.reset();
  await importPerson('Ben Holt');
  await importPerson('Eva Holt');

  expect(await findPeople('holt')).toEqual(['Ben Holt', 'Eva Holt']);
});

test('merges a large import into the base segment, and finds it before and after', async () => {
  await importPerson('Ann Holt');
  await findPeople('holt');
  const names = times(MAX_CHANGED_ENTRIES, index => `Extra ${index}`);
  await server.importRows({ people: createNamedRows(['Ben Holt', ...names]) });

  expect(await findPeople('holt')).toEqual(['Ben Holt', 'Ann Holt']);
  const index = getSearchIndex(server.context.db);
  await expect
    .poll(() => index.segments[0].loadedEntryNumbers.length, {
      timeout: 20_000,
    })
    .toBe(names.length + 2);
  expect(await findPeople('holt')).toEqual(['Ben Holt', 'Ann Holt']);
});

test('an import that changes no entry gives servers nothing to load', async () => {
  await server.importRows({ films: [{ id: 'f', title: 'Low Orbit' }] });
  await server.importRows({ films: [{ id: 'f', synopsis: 'A pilot waits.' }] });

  const { rows } = await sql`table search_revisions`.execute(server.context.db);
  expect(rows).toHaveLength(1);
});
