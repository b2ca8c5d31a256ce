import {
  type FilmSummary,
  getFilmYear,
  listCurrentSales,
  resolveSchedule,
} from '@forereel/core';
import type { InferResult } from 'kysely';
import chunk from 'lodash/chunk.js';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import {
  compileJsonQuery,
  type Placeholders,
  queryBuilder,
  type SqlValue,
} from '../database/compiledQuery';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import { selectScheduleColumns } from './scheduleRows';

// A film's dates in every country take far more memory than its summary.
const FILMS_PER_BATCH = 500;

/** The input of toFilmSummary for every film. Narrow it by `films.id`. */
export function selectFilmSummaries(country: SqlValue<string>) {
  return queryBuilder
    .selectFrom('films')
    .leftJoin('media_files as poster', 'poster.path', 'films.poster_url')
    .select(({ exists, selectFrom }) => [
      'films.id',
      'films.title',
      'films.year',
      'films.rating_avg',
      'films.rating_votes',
      'poster.file_name as poster_file',
      'poster.dominant_color as poster_color',
      exists(
        selectFrom('watch_offers')
          .whereRef('film_id', '=', 'films.id')
          .where('country', '=', country),
      ).as('has_watch_offers'),
      ...selectScheduleColumns(country),
    ]);
}

export type FilmSummaryRow = InferResult<
  ReturnType<typeof selectFilmSummaries>
>[number];

/** Spread the result last: V8 is slow to add properties after a leading spread. */
export function toFilmSummary(
  config: Config,
  { country, now, today }: Pick<Viewer, 'country' | 'now' | 'today'>,
  row: FilmSummaryRow,
  schedule = resolveSchedule(row, country),
): FilmSummary {
  const { release, countdown, digital } = schedule;
  return {
    id: row.id,
    title: row.title,
    year: getFilmYear(row),
    status: row.status,
    release,
    rating_avg: row.rating_votes === 0 ? null : row.rating_avg,
    poster_url: getMediaUrl(config, 'large', row.poster_file),
    poster_thumbnail_url: getMediaUrl(config, 'thumbnail', row.poster_file),
    poster_color: row.poster_color,
    theatrical_date: countdown?.date ?? null,
    is_us_fallback: countdown !== null && countdown.country !== country,
    digital_date: digital?.date ?? null,
    tickets_on_sale: listCurrentSales(schedule, today).some(
      sale => sale.on_sale_at <= now,
    ),
    has_watch_offers: Boolean(row.has_watch_offers),
  };
}

export const loadSummaryRows = compileJsonQuery(
  ({ ids, country }: Placeholders<{ ids: string[]; country: string }>) =>
    selectFilmSummaries(country).where(({ eb, fn }) =>
      eb('films.id', '=', fn.any(ids)),
    ),
);

/** Returns the summaries in the order of `ids`, without those that the catalogue lacks. */
export async function listFilmSummaries(
  { db, config }: Pick<ServerContext, 'db' | 'config'>,
  viewer: Pick<Viewer, 'country' | 'now' | 'today'>,
  ids: string[],
) {
  const summaries = new Map<string, FilmSummary>();
  for (const batch of chunk([...new Set(ids)], FILMS_PER_BATCH)) {
    const rows = await loadSummaryRows(db, {
      ids: batch,
      country: viewer.country,
    });
    for (const row of rows) {
      summaries.set(row.id, toFilmSummary(config, viewer, row));
    }
  }
  return ids.flatMap(id => summaries.get(id) ?? []);
}
