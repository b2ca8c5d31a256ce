import type { StudioDetail } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { compileQuery, type Placeholders } from '../database/compiledQuery';
import { selectResolvedId } from '../films/mergedIds';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import { loadFilmography, PAGE_SIZE } from './filmography';
import {
  getUpcomingFilms,
  selectStudioSummaries,
  toStudioSummary,
} from './summaries';

const loadStudioRows = compileQuery(
  ({ id, today }: Placeholders<{ id: string; today: string }>) =>
    selectStudioSummaries(today).where(
      'studios.id',
      '=',
      selectResolvedId('studio', id),
    ),
);

/** Returns the page of studio `id`, or of the studio that it was merged into. */
export async function getStudioPage(
  context: ServerContext,
  viewer: Viewer,
  { id, offset }: { id: string; offset: number },
): Promise<StudioDetail> {
  const [studio] = await loadStudioRows(context.db, {
    id,
    today: viewer.today,
  });
  if (!studio) throw createNotFoundError('studio');

  const upcomingIds = getUpcomingFilms(studio, viewer).map(film => film.id);
  // A studio has too many films to resolve each one's listed date.
  const past = await context.db
    .selectFrom('film_studios')
    .select('film_id')
    .where('studio_id', '=', studio.id)
    .where(({ not, eb, fn, val }) =>
      not(eb('film_id', '=', fn.any(val(upcomingIds)))),
    )
    .orderBy('sort_date', order => order.desc().nullsLast())
    .orderBy('film_id')
    .offset(offset)
    .limit(sql.lit(PAGE_SIZE + 1))
    .execute();
  const filmography = await loadFilmography(context, viewer, {
    upcomingIds,
    pastIds: past.map(row => row.film_id),
    offset,
  });
  return { ...toStudioSummary(context.config, viewer, studio), ...filmography };
}
