import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { MAX_PROBLEMS_PER_FILE, MEGABYTE } from '../../src/catalogue/limits';
import {
  CATALOGUE,
  createDirectory,
  type Files,
  setUpImporter,
} from './support';

const { importFiles, listErrors, listDirectoryErrors, selectRows } =
  await setUpImporter();

it('reports all errors together, with file, line, column and cause', async () => {
  const errors = await listErrors({
    'films.csv':
      'id,title,poster_url,studio_ids\nf1,Harbour,,\nf1,Meadow,,\nf2,Dune,../a.jpg,s9',
    'credits.csv': 'film_id,person_id,role\nf2,p9,actor',
    'release_dates.csv': 'film_id,country,type,date\nf1,XX,theatrical,2027',
    'ticket_sales.csv':
      'film_id,country,on_sale_at,ticket_url\nf1,US,2027-03-05T10:00Z,ftp://a.example',
  });

  expect(errors.toSorted()).toEqual([
    'credits.csv, line 2, column person_id: unknown person id "p9"',
    'films.csv, line 3, column title: conflicts with line 2, a different row with the same key (f1)',
    'films.csv, line 4, column poster_url: "../a.jpg" leaves the media/ directory',
    'films.csv, line 4, column studio_ids: unknown studio id "s9"',
    'release_dates.csv, line 2, column country: "XX" is not a two-letter country code such as US or GB',
    'ticket_sales.csv, line 2, column ticket_url: "ftp://a.example" is not an http(s) link',
  ]);
});

it('saves nothing when one row is invalid', async () => {
  await listErrors({
    ...CATALOGUE,
    're_releases.csv': 'film_id,country,start_date\nf9,US,2027-03-05',
  });

  expect(
    await selectRows('select id from people union select id from films'),
  ).toEqual([]);
});

it('counts titles, empty rows and line breaks in cells as lines', async () => {
  const errors = await listErrors({
    'films.csv':
      'Films\r\n\r\nid,title,synopsis\r\nf1,Harbour,"One\r\nTwo"\r\n\r\nf2,,\r\n',
  });

  expect(errors).toEqual([
    'films.csv, line 7, column title: a value is required',
  ]);
});

it.each<[string, Files]>([
  [
    'films.csv: the text is not UTF-8',
    { 'films.csv': Buffer.from('id,title\nf1,Amélie', 'latin1') },
  ],
  [
    'people.csv: the text is not UTF-8',
    { 'people.csv': Buffer.from('\uFEFFid,name', 'utf16le') },
  ],
  ['the file is empty', { 'films.csv': '' }],
  [
    'line 1: the header has no column named id',
    { 'films.csv': 'title\nHarbour' },
  ],
  ['two columns named title', { 'films.csv': 'id,title,Title\nf1,A,B' }],
  [
    'line 2: a quoted cell is not closed',
    { 'films.csv': 'id,title\nf1,"Harbour\nf2,Meadow' },
  ],
  [
    'line 2, column 3: the row has 3 cells',
    { 'films.csv': 'id,title\nf1,Oui, Amélie' },
  ],
  [
    'column title: no stored row has this key',
    { 'films.csv': 'id,year\nf3,2027' },
  ],
  ['is not an IMDb title id', { 'films.csv': 'id,imdb_id\nf1,nm0000123' }],
  ['contains a NUL character', { 'films.csv': 'id,title\nf1,A\0B' }],
  [
    'column remove: "maybe" is neither yes nor no',
    { 'films.csv': 'id,remove\nf1,maybe' },
  ],
  [
    'column remove: conflicts with line 2',
    { 'films.csv': 'id,remove\nf1,\nf1,yes' },
  ],
  [
    '"a.jpg" is neither under media/',
    { 'films.csv': 'id,poster_url\nf1,a.jpg' },
  ],
  [
    'column date: a value is required',
    { 'release_dates.csv': 'film_id,country,type,date\nf1,US,theatrical' },
  ],
  [
    '"p1" is removed by people.csv',
    { ...CATALOGUE, 'people.csv': 'id,remove\np1,yes' },
  ],
  [
    'also named re_releases.csv',
    {
      're-releases.csv': 'film_id,country,start_date',
      're_releases.csv': 'film_id,country,start_date',
    },
  ],
  ['the directory has no catalogue file', { 'films.xlsx': '' }],
])('reports: %s', async (expected, files) => {
  await importFiles(CATALOGUE);

  expect(await listErrors(files)).toEqual([expect.stringContaining(expected)]);
});

it('reports a missing directory', async () => {
  const directory = path.join(await createDirectory(), 'missing');

  expect(await listDirectoryErrors(directory)).toEqual([
    `${directory}: not a readable directory (ENOENT)`,
  ]);
});

it('does not report the ids of an unreadable file as unknown', async () => {
  const errors = await listErrors({
    ...CATALOGUE,
    'people.csv': 'name\nAda Vale',
  });

  expect(errors).toEqual([expect.stringContaining('people.csv')]);
});

describe('limits', () => {
  it.each([
    ['films.csv', 1000],
    ['media/a.jpg', 50],
    ['media/a.mp4', 2000],
  ])('refuses %s above %d MB', async (name, limit) => {
    const directory = await createDirectory({ [name]: '' });
    await truncate(path.join(directory, name), limit * MEGABYTE + 1);

    expect(await listDirectoryErrors(directory)).toEqual([
      `${name}: the file is larger than the limit of ${limit} MB`,
    ]);
  });

  it.each([
    [501, 'longer than the limit of 500 characters'],
    [2 * MEGABYTE, 'line 2: the row is larger than the limit of 1 MB'],
  ])('refuses a title of %d characters', async (length, expected) => {
    const errors = await listErrors({
      'films.csv': `id,title\nf1,${'a'.repeat(length)}`,
    });

    expect(errors).toEqual([expect.stringContaining(expected)]);
  });

  it('refuses an id that outgrows its limit when normalized', async () => {
    // U+0958 is two code points in every normal form.
    const errors = await listErrors({
      'films.csv': `id,title\n${'\u0958'.repeat(150)},Harbour`,
    });

    expect(errors).toEqual([
      expect.stringMatching(/line 2, column id: .* limit of 200 characters/),
    ]);
  });

  it('cuts off a long list of warnings', async () => {
    const { warnings } = await importFiles({
      'release_dates.csv': `film_id,country,type,date\n${'f1,SU,tv,1980\n'.repeat(1000)}`,
    });

    expect(warnings.slice(MAX_PROBLEMS_PER_FILE)).toMatchObject([
      { cause: 'only the first 200 warnings are listed' },
    ]);
  });

  it('cuts off a long list of errors', async () => {
    const errors = await listErrors({
      'films.csv': `id,title\n${'f1,\n'.repeat(50_000)}`,
    });

    expect(errors.slice(MAX_PROBLEMS_PER_FILE)).toEqual([
      'films.csv: only the first 200 errors are listed',
    ]);
  });
});
