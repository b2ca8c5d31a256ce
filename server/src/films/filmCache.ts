import { type FilmSchedule, resolveSchedule } from '@forereel/core';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { type FilmSummaryRow, loadSummaryRows } from './summary';

export interface ScheduledFilm {
  row: FilmSummaryRow;
  schedule: FilmSchedule;
}

interface FilmReference {
  film_id: string;
  /** last_import.imported_at, read by the statement that found the film. */
  imported_at: string | null;
}

/** Sizes count release dates, of about 100 bytes each, and this many for the rest of a film. */
const FILM_BASE_SIZE = 10;
const MAX_CACHE_SIZE = 200_000;

const caches = new WeakMap<Database, LRUCache<string, ScheduledFilm>>();

function getCache(db: Database) {
  const cache =
    caches.get(db) ??
    new LRUCache({
      maxSize: MAX_CACHE_SIZE,
      sizeCalculation: ({ row }) => FILM_BASE_SIZE + row.release_dates.length,
    });
  caches.set(db, cache);
  return cache;
}

/**
 * Pairs each reference with its film in `country`. A film can have dozens of dates and is in many
 * feeds, so it is read once per import. The import's time is in the key, so no entry is ever stale.
 */
export async function joinCachedFilms<Reference extends FilmReference>(
  db: Database,
  country: string,
  references: Reference[],
) {
  const cache = getCache(db);
  const getKey = (id: string) =>
    `${references[0]?.imported_at} ${country} ${id}`;
  const films = new Map(
    references.map(({ film_id }) => [film_id, cache.get(getKey(film_id))]),
  );
  const ids = [...films.keys()].filter(id => !films.get(id));
  const rows =
    ids.length > 0 ? await loadSummaryRows(db, { ids, country }) : [];
  for (const row of rows) {
    const film = { row, schedule: resolveSchedule(row, country) };
    films.set(row.id, film);
    cache.set(getKey(row.id), film);
  }
  return references.flatMap(reference => {
    const film = films.get(reference.film_id);
    return film ? { film, ...reference } : [];
  });
}
