import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';
import { refreshSearchIndex } from '../../src/search/refreshIndex';
import {
  CATALOGUE,
  createDateFile,
  type Files,
  setUpImporter,
} from './support';

// The temporary tables exist only inside the import, so the test reads them in place of search.
vi.mock('../../src/search/refreshIndex');

const { importFiles } = await setUpImporter();

async function listChangedIds(files: Files) {
  let ids: string[] | undefined;
  vi.mocked(refreshSearchIndex).mockImplementationOnce(async transaction => {
    const { rows } = await sql<{ id: string }>`
      select film_id as id from changed_films
      union all select person_id from changed_people
      union all select studio_id from changed_studios
      order by id
    `.execute(transaction);
    ids = rows.map(row => row.id);
  });
  await importFiles(files);
  return ids;
}

it.each<[string, Files, string[]]>([
  ['identical rows', CATALOGUE, []],
  ['a renamed person', { 'people.csv': 'id,name\np1,Ada Oak' }, ['p1']],
  ['a renamed studio', { 'studios.csv': 'id,name\ns1,East' }, ['s1']],
  ['a renamed film', { 'films.csv': 'id,title\nf1,Port' }, ['f1']],
  ['a moved date', createDateFile('2028'), ['f1']],
  [
    'a new credit',
    { 'credits.csv': 'film_id,person_id,role\nf1,p2,actor' },
    ['f1', 'p2'],
  ],
  [
    'a removed credit',
    { 'credits.csv': 'film_id,person_id,role,remove\nf2,p2,actor,yes' },
    ['f2', 'p2'],
  ],
  [
    'an added studio link',
    { 'films.csv': 'id,studio_ids\nf1,s1|s2' },
    ['f1', 's2'],
  ],
  [
    'a replaced studio link',
    { 'films.csv': 'id,studio_ids\nf1,s2' },
    ['f1', 's1', 's2'],
  ],
  ['a removed person', { 'people.csv': 'id,remove\np1,yes' }, ['f1', 'p1']],
  ['a removed studio', { 'studios.csv': 'id,remove\ns1,yes' }, ['f1', 's1']],
  ['a removed film', { 'films.csv': 'id,remove\nf1,yes' }, ['f1', 'p1', 's1']],
])('marks the ids changed by %s', async (_description, files, expected) => {
  await importFiles(CATALOGUE);

  expect(await listChangedIds(files)).toEqual(expected);
});
