import {
  type FilmSort,
  type FilmSummary,
  getLastDay,
  isUpcoming,
  sortFilms,
} from '@forereel/core';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

export type LibrarySort = FilmSort | 'added';

export interface ListOptions {
  sort: LibrarySort;
  query: string;
}

/** Dates run from today forwards, and then backwards, so that old films do not bury the next ones. */
export function sortLibraryFilms(
  films: FilmSummary[],
  sort: LibrarySort,
  today: string,
) {
  // The library arrives with its latest additions first.
  if (sort === 'added') return films;
  if (sort === 'title') return sortFilms(films, sort);
  if (sort === 'digital') {
    const [upcoming, others] = partition(
      films,
      ({ digital_date }) => digital_date && getLastDay(digital_date) >= today,
    );
    return [
      ...sortFilms(upcoming, sort),
      ...sortFilms(others, sort, 'descending'),
    ];
  }
  const [upcoming, past] = partition(sortFilms(films, sort), film =>
    isUpcoming(film, today),
  );
  // Many old films have a year and no date.
  const getDate = (film: FilmSummary) =>
    film.release?.date ?? String(film.year ?? '');
  return [...upcoming, ...orderBy(past, getDate, 'desc')];
}
