import { beforeEach, expect, it } from 'vitest';
import {
  CATALOGUE,
  createMerges,
  createPicture,
  setUpImporter,
} from '../catalogue/support';

const { server, importFiles } = await setUpImporter({
  APP_STORE_URL: 'https://ios.example/forereel',
  PLAY_STORE_URL: 'https://android.example/details?id=app.forereel',
});

async function getPage(path: string, headers = {}) {
  return (await server.api.inject({ url: `/open/${path}`, headers })).body;
}

function findPreviewTag(page: string, name: string) {
  return new RegExp(`property="og:${name}" content="([^"]*)"`).exec(page)?.[1];
}

beforeEach(() => importFiles(CATALOGUE));

it("previews a film's title and date", async () => {
  const page = await getPage('film/f1');

  expect(findPreviewTag(page, 'title')).toBe('Harbour');
  expect(findPreviewTag(page, 'description')).toBe(
    'In cinemas · Fri, Jun 4 · United States',
  );
});

it("shows the date of the browser's region", async () => {
  await importFiles({
    'release_dates.csv':
      'film_id,country,type,date\nf1,GB,theatrical,2027-06-11',
  });

  expect(
    await getPage('film/f1', { 'accept-language': 'cy, en-gb;q=0.8' }),
  ).toContain('<strong>In cinemas · Fri 11 Jun · United Kingdom</strong>');
});

it.each([
  ['2027,', 'Date to be announced'],
  ['1984,', '1984'],
  ['2027,cancelled', 'Cancelled'],
])(
  'describes an undated film with year and status %j as %s',
  async (cells, expected) => {
    await importFiles({ 'films.csv': `id,year,status\nf2,${cells}` });

    expect(findPreviewTag(await getPage('film/f2'), 'description')).toBe(
      expected,
    );
  },
);

it.each([
  ['film/f1', 'films.csv', 'id,poster_url\nf1,a.jpg'],
  ['person/p1', 'people.csv', 'id,photo_url\np1,a.jpg'],
  ['studio/s1', 'studios.csv', 'id,logo_url\ns1,a.jpg'],
])('shows and previews the picture of %s', async (path, fileName, content) => {
  await importFiles({
    [fileName]: content,
    'media/a.jpg': await createPicture('red').toBuffer(),
  });

  const page = await getPage(path);

  const imageUrl = findPreviewTag(page, 'image');
  expect(page).toContain(`src="${imageUrl}"`);
  expect((await server.api.inject(imageUrl)).statusCode).toBe(200);
});

it.each([
  'forereel://film/f1',
  'https://ios.example/forereel',
  'https://android.example/details?id=app.forereel',
])('links to %s', async url => {
  expect(await getPage('film/f1')).toContain(`href="${url}"`);
});

it.each([
  ['films', 'film', 'f1', 'f2'],
  ['people', 'person', 'p1', 'p2'],
  ['studios', 'studio', 's1', 's2'],
])(
  'leads from a merged id of %s to the new one',
  async (table, targetType, oldId, newId) => {
    await importFiles(createMerges(table, `${oldId},${newId}`));

    expect(await getPage(`${targetType}/${oldId}`)).toContain(
      `href="forereel://${targetType}/${newId}"`,
    );
  },
);

it('keeps markup in a title as text', async () => {
  await server.importRows({ films: [{ id: 'f1', title: '"><i>Harbour' }] });

  const page = await getPage('film/f1');

  expect(page).not.toContain('<i>');
  expect(findPreviewTag(page, 'title')).toBe('&quot;&gt;&lt;i&gt;Harbour');
});

it('answers an unknown id with a page', async () => {
  const response = await server.api.inject('/open/film/f9');

  expect(response.statusCode).toBe(404);
  expect(response.body).toContain('<h1>We could not find that film</h1>');
});
