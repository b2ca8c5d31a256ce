import { getFilmYear, resolveSchedule } from '@forereel/core';
import type { InferResult } from 'kysely';
import { queryBuilder } from '../database/compiledQuery';
import { RELEASE_DATES } from './scheduleRows';

/** The input of toFilmListing for every film: enough to count or order films, and cheaper than summaries. */
export function selectFilmListings() {
  return queryBuilder
    .selectFrom('films')
    .select(['films.id', 'films.year', 'films.status', RELEASE_DATES]);
}

export type FilmListingRow = InferResult<
  ReturnType<typeof selectFilmListings>
>[number];

export function toFilmListing(row: FilmListingRow, country: string) {
  const { id, status, release_dates } = row;
  const { release } = resolveSchedule(
    { status, release_dates, re_releases: [], ticket_sales: [] },
    country,
  );
  return { id, status, release, year: getFilmYear(row) };
}
