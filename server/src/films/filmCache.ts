import { type FilmSchedule, resolveSchedule } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Viewer } from '../http/types';
import { createCatalogueCache } from './catalogueCache';
import { type FilmSummaryRow, loadSummaryRows } from './summary';

export interface ScheduledFilm {
  id: string;
  row: FilmSummaryRow;
  schedule: FilmSchedule;
}

/** Sizes count release dates, of about 100 bytes each, and this many for the rest of a film. */
const FILM_BASE_SIZE = 10;
const MAX_CACHE_SIZE = 200_000;

/** A film can have dozens of dates, and is in many feeds and search results. */
export const listCachedFilms = createCatalogueCache<ScheduledFilm>(
  {
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ row }) => FILM_BASE_SIZE + row.release_dates.length,
  },
  async ({ db }, { country }, ids) => {
    const rows = await loadSummaryRows(db, { ids, country });
    return rows.map(row => ({
      id: row.id,
      row,
      schedule: resolveSchedule(row, country),
    }));
  },
);

/** Pairs each reference with its film in the viewer's country. */
export async function joinCachedFilms<Reference extends { film_id: string }>(
  context: Pick<ServerContext, 'db' | 'config'>,
  viewer: Viewer,
  references: Reference[],
) {
  const ids = references.map(reference => reference.film_id);
  const films = await listCachedFilms(context, viewer, ids);
  const filmsById = new Map(films.map(film => [film.id, film]));
  return references.flatMap(reference => {
    const film = filmsById.get(reference.film_id);
    return film ? { film, ...reference } : [];
  });
}
