import type { WatchlistRow } from '@forereel/core';
import type { WatchlistEntry } from './entries';

const MAX_CANDIDATES = 50;

export interface FilmIdentity {
  id: string;
  year: number | null;
  imdb_id: string | null;
}

type Match = Pick<WatchlistRow, 'status' | 'film_ids'>;

function toMatch(films: FilmIdentity[], isCertain = films.length === 1): Match {
  if (films.length === 0) return { status: 'unmatched', film_ids: [] };
  return {
    status: isCertain ? 'matched' : 'ambiguous',
    film_ids: films
      .map(film => film.id)
      .sort()
      .slice(0, MAX_CANDIDATES),
  };
}

/** Decides among the films that share the entry's id, or else its title. */
export function matchEntry(
  entry: WatchlistEntry,
  filmsWithId: FilmIdentity[],
  filmsWithTitle: FilmIdentity[],
): Match {
  if (!entry.isFilm) return { status: 'skipped', film_ids: [] };
  if (filmsWithId.length > 0) return toMatch(filmsWithId);

  // Here, two IMDb ids are known to differ.
  const films = filmsWithTitle.filter(film => !entry.imdbId || !film.imdb_id);
  const sameYear = films.filter(film => film.year === entry.year);
  if (sameYear.length > 0) return toMatch(sameYear);

  // One source may date a film by its festival premiere, and another by its release.
  const adjacentYear = films.filter(
    ({ year }) => year && entry.year && Math.abs(year - entry.year) === 1,
  );
  if (adjacentYear.length > 0) return toMatch(adjacentYear);

  // With a year on one side only, even a single film may be the original of a remake.
  return toMatch(
    films.filter(film => film.year === null || entry.year === null),
    false,
  );
}
