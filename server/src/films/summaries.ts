import { NEWLY_RELEASED_DAYS } from '@forereel/core';
import { type Expression, sql } from 'kysely';
import type { Config } from '../config';
import type { Viewer } from '../http/types';
import * as summary from './summary';

export type SqlValue = Expression<unknown> | string;

export type FilmSummaryRow = summary.FilmSummaryRow & {
  viewer: { country: string; today: string; now: string };
};

/** A one-row lateral subquery with the FilmDates of a film in `country`. */
export function selectFilmDates(filmId: SqlValue, country: SqlValue) {
  return sql`(
    select
      coalesce(local_date, us_date) as theatrical_date,
      local_date is null and us_date is not null as is_us_fallback,
      digital_date
    from (
      select
        min(date) filter (where type = 'theatrical' and country = ${country}::text) as local_date,
        min(date) filter (where type = 'theatrical' and country = 'US') as us_date,
        min(date) filter (where type = 'digital' and country = ${country}::text) as digital_date
      from release_dates where film_id = ${filmId}
    ) found
  )`;
}

/** A lateral subquery with the film's ticket sale, unless its last cinema run is over. */
export function selectCurrentSale(
  filmId: SqlValue,
  country: SqlValue,
  now: Date,
) {
  return sql`(
    select sale.on_sale_at, sale.ticket_url, sale.chain
    from ticket_sales sale
    where sale.film_id = ${filmId} and sale.country = ${country}::text
      and ${now}::timestamptz::date - ${sql.lit(NEWLY_RELEASED_DAYS)} <= greatest(
        sale.on_sale_at::date,
        (select max(last_day) from release_dates
         where film_id = sale.film_id and type = 'theatrical' and country in (sale.country, 'US')),
        (select max(start_date) from re_releases where film_id = sale.film_id and country = sale.country)
      )
    limit 1
  )`;
}

/** The film's re-releases in `country`, earliest first, as a JSON array. */
export function selectReReleases(filmId: SqlValue, country: SqlValue) {
  return sql`to_json(array(
    select json_build_object('start_date', start_date, 'label', label) from re_releases
    where film_id = ${filmId} and country = ${country}::text
    order by start_date
  ))`;
}

/** @deprecated Use selectFilmSummaries of ./summary. */
export function selectFilmSummary(filmId: SqlValue, viewer: Viewer) {
  return sql`${summary
    .selectFilmSummaries(viewer.country)
    .select(sql`${JSON.stringify(viewer)}::json`.as('viewer'))
    .where('films.id', '=', sql<string>`${filmId}::text`)}`;
}

/** @deprecated Use toFilmSummary of ./summary. */
export function toFilmSummary(config: Config, row: FilmSummaryRow) {
  const viewer = { ...row.viewer, now: new Date(row.viewer.now) };
  return summary.toFilmSummary(config, viewer, row);
}
