import type { PersonDetail, StudioDetail } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import {
  getUpcomingFilms,
  type PersonSummaryRow,
  selectPersonSummary,
  selectStudioSummary,
  type StudioSummaryRow,
  toPersonSummary,
  toStudioSummary,
} from '../search/summaries';
import { getFilmography } from './filmography';

export async function getPersonDetail(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  offset: number,
): Promise<PersonDetail> {
  const {
    rows: [row],
  } = await sql<PersonSummaryRow>`${selectPersonSummary(id, viewer)}`.execute(
    context.db,
  );
  if (!row) throw createNotFoundError('person');
  const upcomingIds = getUpcomingFilms(row, viewer).map(film => film.id);
  return {
    ...toPersonSummary(context.config, viewer, row),
    ...(await getFilmography(context, viewer, {
      type: 'person',
      id,
      upcomingIds,
      offset,
    })),
  };
}

export async function getStudioDetail(
  context: ServerContext,
  viewer: Viewer,
  id: string,
  offset: number,
): Promise<StudioDetail> {
  const {
    rows: [row],
  } = await sql<StudioSummaryRow>`${selectStudioSummary(id, viewer)}`.execute(
    context.db,
  );
  if (!row) throw createNotFoundError('studio');
  const upcomingIds = getUpcomingFilms(row, viewer).map(film => film.id);
  return {
    ...toStudioSummary(context.config, viewer, row),
    ...(await getFilmography(context, viewer, {
      type: 'studio',
      id,
      upcomingIds,
      offset,
    })),
  };
}
