import { expect, test } from 'vitest';
import { findFilmIdsByTitle } from '../../src/search/titles';
import { setUpServer } from '../support/fixtures';

const server = await setUpServer();

const FILM = {
  id: 'f',
  title: "The Miller's Tale",
  original_title: 'Le Récit',
  aliases: 'Wheat & Chaff',
};

function findIds(...titles: string[]) {
  return findFilmIdsByTitle(server.context.db, titles);
}

test('ignores case, accents and punctuation in any name of a film', async () => {
  await server.importRows({ films: [FILM] });

  expect(
    await findIds('THE MILLERS TALE', 'le recit', 'Wheat and Chaff'),
  ).toEqual([['f'], ['f'], ['f']]);
});

test('finds no film by a similar title', async () => {
  await server.importRows({ films: [FILM] });

  expect(await findIds("Miller's Tale", 'Le Réci', 'Récit Le', '')).toEqual([
    [],
    [],
    [],
    [],
  ]);
});

test('finds every film of a title, and no person', async () => {
  await server.importRows({
    people: [{ id: 'p', name: 'Ali' }],
    films: ['a', 'b'].map(id => ({ id, title: 'Ali' })),
  });

  expect(await findIds('Ali')).toEqual([['a', 'b']]);
});

test('follows a change of title', async () => {
  await server.importRows({ films: [FILM] });
  await findIds(FILM.title);
  await server.importRows({ films: [{ id: 'f', title: 'Renamed' }] });

  expect(await findIds(FILM.title, 'Renamed')).toEqual([[], ['f']]);
});
