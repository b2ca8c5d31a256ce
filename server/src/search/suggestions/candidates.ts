import { sql } from 'kysely';
import type { ProfileType } from '../../profiles/summaries';

// These bound the work for a user with many follows, or one who follows a large studio.
const MAX_FOLLOWS = sql.lit(20);
const MAX_FILMS_PER_FOLLOW = sql.lit(10);
/** Without it, a catalogue with no films ahead is read to its end. */
const MAX_POPULAR = sql.lit(3000);

/** Scores the cast, makers and studios of the latest films of the user's latest follows. */
export function selectCollaborators(type: ProfileType, userId: string) {
  return sql`
    select
      target.target_id, mode() within group (order by followed.name collate "C") as works_with,
      count(*) * (
        select sqrt(popularity) from search_entries
        where target_type = ${sql.lit(type)} and target_id = target.target_id
      ) as score
    from (
      select target_type, target_id, case target_type
        when 'person' then (select name from people where id = target_id)
        else (select name from studios where id = target_id)
      end as name
      from follows
      where user_id = ${userId} and target_type <> 'film'
      order by created_at desc, target_id limit ${MAX_FOLLOWS}
    ) followed
    cross join lateral (
      (select film_id from credits join films film on film.id = film_id
       where followed.target_type = 'person' and person_id = followed.target_id and minor_kind is null
       group by film_id, film.year order by film.year desc, film_id limit ${MAX_FILMS_PER_FOLLOW})
      union all
      (select film_id from film_studios
       where followed.target_type = 'studio' and studio_id = followed.target_id
       order by sort_date desc nulls last, film_id limit ${MAX_FILMS_PER_FOLLOW})
    ) latest
    cross join lateral (
      select distinct target_id from film_targets
      where film_id = latest.film_id and target_type = ${sql.lit(type)}
        and minor_kind is null and role is distinct from 'other'
    ) target
    group by target.target_id
  `;
}

export function selectPopular(type: ProfileType) {
  return sql`
    select target_id, null::text as works_with, popularity as score
    from search_entries where target_type = ${sql.lit(type)} and names <> '{}'
    order by popularity desc limit ${MAX_POPULAR}
  `;
}
