import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CATALOGUE, setUpImporter } from './support';

const { server, importFiles, selectRows } = await setUpImporter();

it.each(
  Object.entries({
    commas: 'id,title,rating_avg\nf1,1917,8.2\nf2,"Oui, Amélie",7\n',
    'semicolons and decimal commas':
      'id;title;rating_avg\nf1;1917;8,2\nf2;Oui, Amélie;7',
    tabs: 'id\ttitle\trating_avg\nf1\t1917\t8.2\nf2\tOui, Amélie\t7',
    'a byte-order mark':
      '\uFEFF"id",title,rating_avg\nf1,1917,8.2\nf2,"Oui, Amélie",7',
    CRLF: 'id,rating_avg,title\r\nf2,7,"Oui, Amélie"\r\nf1,8.2,1917\r\n',
    CR: 'id,title,rating_avg\rf1,1917,8.2\rf2,"Oui, Amélie",7\r',
    'mixed line endings':
      'id,title,rating_avg\r\nf1,1917,8.2\nf2,"Oui, Amélie",7\r\n',
    'case and spacing in the header':
      ' ID , Title,Rating Avg\nf1,1917,8.2\nf2,"Oui, Amélie",7',
    'spaces around cells':
      'id,title,rating_avg\n f1 , "1917", 8.2\nf2,"Oui, Amélie" ,7',
    'empty rows and columns':
      '\nid,title,rating_avg,,\n,,,,\nf1,1917,8.2,,\n\nf2,"Oui, Amélie",7\n \n',
    'a title above the header':
      'Films, spring, 2027\n\nid;title;rating_avg\nf1;1917;8.2\nf2;Oui, Amélie;7',
    'a repeated header':
      'id,title,rating_avg\nf1,1917,8.2\nid,title,rating_avg\nf2,"Oui, Amélie",7',
    'decomposed accents':
      'id,title,rating_avg\nf1,1917,8.2\nf2,"Oui, Ame\u0301lie",7',
  }),
)('reads a file with %s', async (_description, text) => {
  const { warnings } = await importFiles({ 'films.csv': text });

  expect(warnings).toEqual([]);
  expect(
    await selectRows('select id, title, rating_avg from films order by id'),
  ).toEqual([
    { id: 'f1', title: '1917', rating_avg: 8.2 },
    { id: 'f2', title: 'Oui, Amélie', rating_avg: 7 },
  ]);
});

it('reads file names and codes in any case, and NA as Namibia', async () => {
  await importFiles({
    'Films.CSV': 'id,title\nf1,Harbour',
    'Release Dates.csv':
      'film_id,country,type,date\nf1, na ,Theatrical,"March 5, 2027"',
  });

  expect(
    await selectRows('select country, type, date from release_dates'),
  ).toEqual([{ country: 'NA', type: 'theatrical', date: '2027-03-05' }]);
});

it('reads characters and quoted cells that span chunks', async () => {
  const synopsis = `${'é🎬'.repeat(150)}\n"quoted", end`;
  const films = Array.from({ length: 500 }, (_, index) => ({
    id: `f${index}`,
    title: 'Harbour',
    synopsis,
  }));

  await server.importRows({ films });

  expect(
    await selectRows('select synopsis, count(*)::int from films group by 1'),
  ).toEqual([{ synopsis, count: 500 }]);
});

it('stores text that is special in CSV, COPY or arrays unchanged', async () => {
  const unit = fc.constantFrom(...'"\\\n\t,;{}.N ', 'NULL');
  const texts = fc.sample(fc.string({ unit }), { numRuns: 300, seed: 1 });
  const films = texts
    .map(text => text.trim())
    .filter(Boolean)
    .map((text, index) => ({
      id: `f${1000 + index}`,
      title: text,
      genres: [text],
    }));

  await server.importRows({ films });

  expect(
    await selectRows('select id, title, genres from films order by id'),
  ).toEqual(films);
});

it('names unknown files and columns', async () => {
  const { warnings } = await importFiles({
    ...CATALOGUE,
    'awards.csv': 'id\n',
    'media/notes.txt': '',
    'studios.csv': 'id,name,Founded\ns1,North,1920\ns2,South,1930',
  });

  expect(warnings).toEqual([
    { file: 'awards.csv', cause: 'unknown file, not imported' },
    { file: 'media/notes.txt', cause: 'unknown file, not imported' },
    {
      file: 'studios.csv',
      line: 1,
      column: 'Founded',
      cause: 'unknown column, not imported',
    },
  ]);
});
