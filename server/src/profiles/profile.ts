import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import {
  getUpcomingFilms,
  type ProfileKind,
  type ProfileRow,
} from './summaries';
import { getFilmography } from './filmography';

/** Returns the page of a person or studio. Throws not_found without one. */
export async function getProfile<Row extends ProfileRow, Summary>(
  context: ServerContext,
  viewer: Viewer,
  { type, selectSummary, toSummary }: ProfileKind<Row, Summary>,
  { id, offset }: { id: string; offset: number },
) {
  const { rows } = await sql<Row>`${selectSummary(id, viewer)}`.execute(
    context.db,
  );
  const [row] = rows;
  if (!row) throw createNotFoundError(type);
  const upcomingIds = getUpcomingFilms(row, viewer).map(film => film.id);
  const filmography = await getFilmography(context, viewer, {
    type,
    id,
    upcomingIds,
    offset,
  });
  return { ...toSummary(context.config, viewer, row), ...filmography };
}
