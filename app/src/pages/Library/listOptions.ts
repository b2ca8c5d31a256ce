import {
  type FilmSort,
  type FilmSummary,
  getLastDay,
  isUpcoming,
  sortFilms,
} from '@forereel/core';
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
  const [upcoming, others] = partition(films, film =>
    sort === 'digital'
      ? film.digital_date !== null && getLastDay(film.digital_date) >= today
      : isUpcoming(film, today),
  );
  return [
    ...sortFilms(upcoming, sort),
    ...sortFilms(others, sort, 'descending'),
  ];
}
