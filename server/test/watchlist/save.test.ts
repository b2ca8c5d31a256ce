import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from '../support/fixtures';
import type { TestUser } from '../support/server';
import { FILMS, listSavedIds, requestPreview } from './support';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  await server.importRows({
    films: FILMS,
    people: [
      { id: 'ruiz', name: 'Ana Ruiz' },
      { id: 'abe', name: 'Ken Abe' },
    ],
  });
  user = await server.createUser({ country: 'GB' });
});

function saveFilms(film_ids: string[], fields = {}) {
  return user.send('POST', '/watchlist', { film_ids, ...fields });
}

function importCredits(person_id: string, filmIds: string[], fields: object) {
  return server.importRows({
    credits: filmIds.map(film_id => ({ film_id, person_id, ...fields })),
  });
}

describe('saving', () => {
  test('stores each known film once', async () => {
    const { saved_count } = await saveFilms(['kiln', 'moth', 'kiln', 'gone']);
    expect(saved_count).toBe(2);
    expect(await listSavedIds(user)).toEqual(['kiln', 'moth']);
  });

  test('again with one write_id does not undo a later unsave', async () => {
    const write_id = randomUUID();
    await saveFilms(['kiln', 'moth'], { write_id });
    await user.send('PUT', '/film-state/kiln', { saved: false });
    await saveFilms(['kiln', 'moth'], { write_id });
    expect(await listSavedIds(user)).toEqual(['moth']);
  });

  test('again after a lost reply gives the same answer', async () => {
    const write_id = randomUUID();
    const result = await saveFilms(['kiln', 'moth'], { write_id });
    expect(await saveFilms(['kiln', 'moth'], { write_id })).toEqual(result);
  });

  test('reaches a film that was merged after the preview', async () => {
    await server.importRows({
      films: [{ id: 'delta-b', merged_into: 'delta-a' }],
    });
    await saveFilms(['delta-b']);
    expect(await listSavedIds(user)).toEqual(['delta-a']);
  });

  test('returns only the upcoming films', async () => {
    const { upcoming } = await saveFilms(['kiln', 'moth']);
    expect(upcoming).toMatchObject([{ id: 'kiln' }]);
  });
});

describe('recurring people', () => {
  const FILM_IDS = ['moth', 'eclat', 'delta-old'];

  test('include the director of two films', async () => {
    await importCredits('ruiz', ['moth', 'eclat'], { role: 'director' });
    await importCredits('abe', ['delta-old'], { role: 'director' });
    expect((await saveFilms(FILM_IDS)).people).toMatchObject([
      { id: 'ruiz', role: 'director', film_count: 2 },
    ]);
  });

  test.each([
    ['low billing', { order: 30 }],
    ['archive footage', { order: 0, character: 'Self (archive footage)' }],
  ])('leave out an actor with %s', async (_name, fields) => {
    await importCredits('abe', FILM_IDS, { role: 'actor', ...fields });
    expect((await saveFilms(FILM_IDS)).people).toEqual([]);
  });

  test('start with those who have films ahead', async () => {
    await importCredits('abe', FILM_IDS, { role: 'actor' });
    await importCredits('ruiz', ['moth', 'eclat', 'kiln'], { role: 'actor' });
    expect((await saveFilms(FILM_IDS)).people).toMatchObject([
      { id: 'ruiz' },
      { id: 'abe' },
    ]);
  });
});

describe('the export', () => {
  async function exportLibrary() {
    return (await user.request('GET', '/library/export')).body;
  }

  async function previewExport() {
    const response = await requestPreview(server, user, await exportLibrary());
    return response.json().rows;
  }

  test('lists follows, saved films and hidden films', async () => {
    await user.follow('person', 'ruiz', { roles: ['director'], alerts: false });
    await saveFilms(['kiln']);
    await user.send('PUT', '/film-state/moth', { hidden: true });
    expect((await exportLibrary()).split('\r\n')).toEqual([
      'Forereel List,Type,Name,Year,IMDb ID,Forereel ID,Roles,Alerts',
      'Following,Person,Ana Ruiz,,,ruiz,Director,Feed only',
      'Saved,Film,The Kiln,2027,tt0000001,kiln,,',
      'Hidden,Film,"Moth, Rising",2019,,moth,,',
    ]);
  });

  test('imports back as exactly its saved films', async () => {
    await saveFilms(['delta-b']);
    await user.follow('film', 'kiln');
    await user.send('PUT', '/film-state/moth', { hidden: true });
    expect(await previewExport()).toMatchObject([
      { status: 'matched', film_ids: ['delta-b'] },
    ]);
  });

  test.each(['=1+1', '+1', '-30-', '@home', "'=x"])(
    'keeps the title %s as text, there and back',
    async title => {
      await server.importRows({ films: [{ id: 'odd', title }] });
      await saveFilms(['odd']);
      expect(await exportLibrary()).toContain(`"'${title}"`);
      expect(await previewExport()).toMatchObject([{ title }]);
    },
  );
});
