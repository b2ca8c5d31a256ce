import { type FilmSummary, NEWLY_RELEASED_DAYS } from '@forereel/core';
import { type Expression, sql } from 'kysely';
import type { Config } from '../config';
import type { Viewer } from '../http/types';
import { FILM_YEAR } from '../links/queries';
import { getMediaUrl } from '../media/urls';

export type SqlValue = Expression<unknown> | string;

export interface FilmSummaryRow extends Omit<
  FilmSummary,
  'poster_url' | 'poster_thumbnail_url'
> {
  poster_file: string | null;
}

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

/** A lateral subquery with the FilmSummaryRow of `filmId`. */
export function selectFilmSummary(filmId: SqlValue, { country, now }: Viewer) {
  return sql`(
    select
      film.id, film.title, ${FILM_YEAR} as year, film.rating_avg,
      poster.file_name as poster_file, poster.dominant_color as poster_color,
      dates.*, coalesce(sale.on_sale_at <= ${now}, false) as tickets_on_sale
    from films film
    left join media_files poster on poster.path = film.poster_url
    cross join lateral ${selectFilmDates(sql`film.id`, country)} dates
    left join lateral ${selectCurrentSale(sql`film.id`, country, now)} sale on true
    where film.id = ${filmId}::text
    limit 1
  )`;
}

/** Spread the result last: V8 is slow to add properties after a leading spread. */
export function toFilmSummary(
  config: Config,
  row: FilmSummaryRow,
): FilmSummary {
  return {
    id: row.id,
    title: row.title,
    year: row.year,
    rating_avg: row.rating_avg,
    poster_url: getMediaUrl(config, 'large', row.poster_file),
    poster_thumbnail_url: getMediaUrl(config, 'thumbnail', row.poster_file),
    poster_color: row.poster_color,
    theatrical_date: row.theatrical_date,
    is_us_fallback: row.is_us_fallback,
    digital_date: row.digital_date,
    tickets_on_sale: row.tickets_on_sale,
  };
}
