import { MAX_WATCHLIST_BYTES, MAX_WATCHLIST_ROWS } from '@forereel/core';
import AdmZip from 'adm-zip';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import type { TestUser } from '../support/server';
import { FILMS, listSavedIds, requestPreview } from './support';

const WATCHLIST =
  'Date,Name,Year,Letterboxd URI\n2026-05-01,The Kiln,2027,https://example.com/k\n';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    films: FILMS,
    people: [{ id: 'ruiz', name: 'Ana Ruiz' }],
    credits: [{ film_id: 'delta-a', person_id: 'ruiz', role: 'director' }],
  });
  user = await server.createUser({ country: 'GB' });
});

async function previewFile(file: string | Buffer) {
  return (await requestPreview(server, user, file)).json();
}

function createZip(files: Record<string, string>) {
  const zip = new AdmZip();
  for (const [name, text] of Object.entries(files)) {
    zip.addFile(name, Buffer.from(text));
  }
  return zip.toBuffer();
}

describe('matching', () => {
  test.each([
    ['title and year', 'The Kiln,2027,', 'matched', ['kiln']],
    ['a year off by one', 'the kiln,2026,', 'matched', ['kiln']],
    ['a year off by two', 'The Kiln,2025,', 'unmatched', []],
    ['an original title', 'Eclat,2020,', 'matched', ['eclat']],
    ['an alias', '나방,2019,', 'matched', ['moth']],
    ['a misspelt title', 'The Kilm,2027,', 'unmatched', []],
    [
      'an exact year beside an adjacent one',
      'Delta,2025,',
      'matched',
      ['delta-c'],
    ],
    [
      'two films of one year',
      'Delta,2024,',
      'ambiguous',
      ['delta-a', 'delta-b'],
    ],
    ['no year on either side', 'Far Orchard,,', 'matched', ['untimed']],
    ['a year in the file only', 'Far Orchard,1950,', 'ambiguous', ['untimed']],
    ['a year in the catalogue only', 'Shard,,', 'ambiguous', ['eclat']],
    [
      'an id with another title',
      'Der Ofen,1999,tt0000001',
      'matched',
      ['kiln'],
    ],
    [
      'the title of a film with another id',
      'The Kiln,2027,tt0000002',
      'unmatched',
      [],
    ],
    [
      'the title of a film without an id',
      'Shard,2020,tt0000002',
      'matched',
      ['eclat'],
    ],
  ])('%s', async (_name, line, status, film_ids) => {
    const { rows } = await previewFile(`Title,Year,Const\n${line}`);
    expect(rows).toMatchObject([{ status, film_ids }]);
  });

  test('a film without a year takes that of its first date', async () => {
    await server.importRows({
      release_dates: [
        { film_id: 'untimed', country: 'FR', type: 'theatrical', date: '2028' },
      ],
    });
    const { rows } = await previewFile('Title,Year\nFar Orchard,2028');
    expect(rows).toMatchObject([{ status: 'matched' }]);
  });

  test.each([
    ['TV Series', 'skipped'],
    ['tvMiniSeries', 'skipped'],
    ['TV Episode', 'skipped'],
    ['Video Game', 'skipped'],
    ['Feature Film', 'matched'],
    ['TV Movie', 'matched'],
  ])('the title type %s is %s', async (type, status) => {
    const { rows } = await previewFile(
      `const,Title,Title type\ntt0000001,The Kiln,${type}`,
    );
    expect(rows).toMatchObject([{ status }]);
  });

  test('a garbled title matches by id or not at all', async () => {
    const { rows } = await previewFile(
      Buffer.from('Title,Year,Const\nFöur,,tt0000001\nShardé,2020,', 'latin1'),
    );
    expect(rows.map(row => row.status)).toEqual(['matched', 'unmatched']);
  });

  test('the films of an ambiguous row come with what tells them apart', async () => {
    const { candidates } = await previewFile('Title,Year\nDelta,2024');
    expect(candidates).toMatchObject([
      { id: 'delta-a', runtime_min: 95, directors: ['Ana Ruiz'] },
      { id: 'delta-b', runtime_min: null, directors: [] },
    ]);
  });

  test('saves nothing', async () => {
    await previewFile(WATCHLIST);
    expect(await listSavedIds(user)).toEqual([]);
  });
});

test.each([
  ['a Letterboxd watchlist', WATCHLIST],
  ['a byte-order mark and CRLF', '\ufeffName,Year\r\nThe Kiln,2027\r\n'],
  ['semicolons and empty rows', 'NAME;YEAR\n;\nThe Kiln;2027.0\n\n'],
  ['mixed line endings', 'My films\r\nMay\nName,Year\r\nThe Kiln,2027\n'],
  ['a title row', 'My films\nTitle\tYear\nThe Kiln\t2027'],
  [
    'a list named like a film',
    'Letterboxd list export v7\nDate,Name,Tags,URL,Description\n2026-05-01,Shard,,,"Two\nlines"\n\nPosition,Name,Year,URL,Description\n1,The Kiln,2027,,',
  ],
  [
    'a Letterboxd ZIP',
    createZip({
      'lists/watchlist.csv': 'Name,Year\nDelta,1961',
      'watched.csv': 'Name,Year\nShard,2020',
      'watchlist.csv': WATCHLIST,
    }),
  ],
  ['a ZIP of a directory', createZip({ 'export/watchlist.csv': WATCHLIST })],
])('reads %s', async (_name, file) => {
  expect((await previewFile(file)).rows).toEqual([
    { title: 'The Kiln', year: 2027, status: 'matched', film_ids: ['kiln'] },
  ]);
});

test('reads the largest number of rows', async () => {
  const { rows } = await previewFile(
    `Name,Year\n${'"Moth, Rising",2019\n'.repeat(MAX_WATCHLIST_ROWS)}`,
  );
  expect(rows.filter(row => row.status === 'matched')).toHaveLength(
    MAX_WATCHLIST_ROWS,
  );
});

test.each([
  ['an empty file', () => '', 'not a list of films'],
  ['an address book', () => 'Name,Phone\nAna,123', 'not a list of films'],
  [
    'a picture',
    () => Buffer.from('89504e470d0a1a0a0000', 'hex'),
    'not a list of films',
  ],
  ['an unclosed quote', () => 'Name,Year\n"Delta,1961\nShard,2020', 'Line 2'],
  ['another ZIP', () => createZip({ 'sheet.xml': '<a/>' }), 'no watchlist.csv'],
  [
    'a truncated ZIP',
    () => createZip({ 'watchlist.csv': WATCHLIST }).subarray(0, 60),
    'could not be opened',
  ],
  [
    'too many rows',
    () => `Name,Year\n${'A,\n'.repeat(MAX_WATCHLIST_ROWS + 1)}`,
    '10,000 rows',
  ],
  ['too large a file', () => Buffer.alloc(MAX_WATCHLIST_BYTES + 1), '10 MB'],
  [
    'too large a file in a ZIP',
    () => createZip({ 'watchlist.csv': ' '.repeat(MAX_WATCHLIST_BYTES + 1) }),
    '10 MB',
  ],
])('refuses %s', async (_name, createFile, text) => {
  expect(await previewFile(createFile())).toEqual({
    error: 'invalid_request',
    message: expect.stringContaining(text),
  });
});
