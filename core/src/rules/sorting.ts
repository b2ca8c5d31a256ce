import type { FilmSummary } from '../api/catalogue';
import { getDatePrecision, getLastDay } from './dates';
import { getListedRelease } from './release';

export type FilmSort = 'theatrical' | 'digital' | 'title';

const collator = new Intl.Collator('en', { numeric: true });

function getSortDate(film: FilmSummary, sort: FilmSort) {
  if (sort === 'title') return null;
  if (sort === 'digital') return film.digital_date;
  return getListedRelease(film)?.date ?? null;
}

/** A month sorts after each of its days, and a year after each of its months. */
export function getDateSortKey(date: string) {
  return `${getLastDay(date)} ${getDatePrecision(date)}`;
}

/** Films without the sort's date come last in either direction; ties go by title. */
export function sortFilms<Film extends FilmSummary>(
  films: readonly Film[],
  sort: FilmSort,
  direction: 'ascending' | 'descending' = 'ascending',
) {
  const sign = direction === 'ascending' ? 1 : -1;
  return films
    .map(film => {
      const date = getSortDate(film, sort);
      return { film, key: date && getDateSortKey(date) };
    })
    .sort((a, b) => {
      if (a.key === b.key) return collator.compare(a.film.title, b.film.title);
      if (a.key === null) return 1;
      if (b.key === null) return -1;
      return a.key < b.key ? -sign : sign;
    })
    .map(({ film }) => film);
}
