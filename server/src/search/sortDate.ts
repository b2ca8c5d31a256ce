import { sql } from 'kysely';

/** The date that orders the row aliased as `film` in a filmography, the same in every country. */
export const FILM_SORT_DATE = sql`(
  select coalesce(
    min(date) filter (where type = 'theatrical' and country = 'US'),
    min(date),
    film.year::text
  )
  from release_dates where film_id = film.id
)`;
