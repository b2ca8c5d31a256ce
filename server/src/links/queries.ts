import { type FilmLink, NEWLY_RELEASED_DAYS } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';

/** The year of the row aliased as `film`, or else that of its first release anywhere. */
export const FILM_YEAR = sql`coalesce(
  film.year,
  (select left(min(date), 4)::int from release_dates where film_id = film.id)
)`;

/** The date that orders the row aliased as `film` in a filmography, the same in every country. */
export const FILM_SORT_DATE = sql`(
  select coalesce(
    min(date) filter (where type = 'theatrical' and country = 'US'),
    min(date),
    film.year::text
  )
  from release_dates where film_id = film.id
)`;

/** The targets of each film_id in `films`. OFFSET 0 keeps it an index lookup per film. */
export function selectTargetsOfFilms(films: RawBuilder<unknown>) {
  return sql`(
    select target.* from ${films} film
    cross join lateral (select * from film_targets where film_id = film.film_id offset 0) target
  )`;
}

/** The targets of films that can still be in a feed on `today`. */
export function selectActiveTargets(today: string) {
  return sql`(
    select * from active_film_targets
    where last_event_day >= ${today}::date - ${sql.lit(NEWLY_RELEASED_DAYS)}
  )`;
}

/**
 * The definition of feed membership, shared by feed, calendar and alerts: a row of
 * (user_id, film_id, target_type, target_id, role) per follow that links a film.
 */
export function selectLinks(
  targets: RawBuilder<unknown>,
  follows = sql`follows`,
) {
  return sql`(
    select follow.user_id, target.film_id, target.target_type, target.target_id, target.role
    from ${follows} follow
    join ${targets} target using (target_type, target_id)
    where (follow.roles is null or target.role = any(follow.roles))
      and not exists (
        select from film_states state
        where state.user_id = follow.user_id and state.film_id = target.film_id and state.hidden
      )
  )`;
}

/** Aggregates rows of `selectLinks`, aliased as `link`, in order of precedence. */
export const LINKS_AS_JSON = sql<FilmLink[]>`json_agg(
  json_build_object(
    'target_type', link.target_type,
    'target_id', link.target_id,
    'role', link.role,
    'jobs', '[]'::json,
    'minor_kind', null,
    'name', case link.target_type
      when 'person' then (select name from people where id = link.target_id)
      when 'studio' then (select name from studios where id = link.target_id)
    end
  )
  order by
    array_position(
      '{film,director,actor,studio,writer,producer,other}'::text[],
      coalesce(link.role::text, link.target_type::text)
    ),
    link.target_id
)`;
