import { expect, test } from 'vitest';
import { buildFeed, sortFilms } from '../src';

const TODAY = '2027-01-08';

function createFilm(
  title: string,
  theatrical_date: string | null,
  digital_date: string | null = null,
) {
  return {
    title,
    year: 2027,
    release: theatrical_date && {
      date: theatrical_date,
      type: 'theatrical',
      country: 'GB',
    },
    theatrical_date,
    digital_date,
    is_us_fallback: false,
  };
}

const getTitles = films => films.map(film => film.title);

test('a day sorts before its month, its year and no date', () => {
  const films = [
    createFilm('A', null),
    createFilm('B', '2027'),
    createFilm('C', '2027-12'),
    createFilm('D', '2027-12-31'),
  ];
  expect(getTitles(sortFilms(films, 'theatrical'))).toEqual([
    'D',
    'C',
    'B',
    'A',
  ]);
});

test('the digital sort puts films without a digital date last', () => {
  const films = [
    createFilm('A', '2027-02-01'),
    createFilm('B', '2027-03-01', '2027-09-01'),
    createFilm('C', '2027-04-01', '2027-05-01'),
  ];
  expect(getTitles(sortFilms(films, 'digital'))).toEqual(['C', 'B', 'A']);
});

test('the title sort ignores accents and compares numbers by value', () => {
  const films = ['Fox 10', 'Fox 2', 'Écho'].map(title =>
    createFilm(title, null),
  );
  expect(getTitles(sortFilms(films, 'title'))).toEqual([
    'Écho',
    'Fox 2',
    'Fox 10',
  ]);
});

test('Newly Released starts with the latest release', () => {
  const { newly_released } = buildFeed(
    [createFilm('A', '2026-12-20'), createFilm('B', '2027-01-07')],
    TODAY,
  );
  expect(getTitles(newly_released)).toEqual(['B', 'A']);
});

test('the digital sort uses a foreign digital date that lists the film', () => {
  const release = { date: '2027-05-01', type: 'digital', country: 'US' };
  const films = [
    createFilm('A', '2027-03-01', '2027-09-01'),
    { ...createFilm('B', null), release },
  ];
  expect(getTitles(sortFilms(films, 'digital'))).toEqual(['B', 'A']);
});

test.each(['theatrical', 'digital', 'title'])(
  'films that are not out here end Coming Soon in the %s sort',
  sort => {
    const films = [
      { ...createFilm('A', '2026-10-02', '2027-02-01'), is_us_fallback: true },
      createFilm('B', '2027-02-01'),
      createFilm('C', null),
    ];
    expect(getTitles(buildFeed(films, TODAY, sort).coming_soon)).toEqual([
      'B',
      'C',
      'A',
    ]);
  },
);
