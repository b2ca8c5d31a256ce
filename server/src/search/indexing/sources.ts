import type { TargetType } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';

export interface SourceRow {
  target_id: string;
  /** Empty when the row was removed from the catalogue. */
  names: string[];
  year?: number | null;
  popularity: number;
  roles?: string[] | null;
  known_for_film_id?: string | null;
}

const MAX_ROLE_COUNT = 3;

/** Keeps sums and products of imported values within the range of a double. */
const FILM_POPULARITY = sql`greatest(1e-9, least(entry.popularity, 1e15))`;

/** Stands in for votes: the credit count, halved for every ten years before 2020. */
const ESTIMATED_VOTES = sql`(
  (1 + (select count(*) from credits where film_id = film.id))
  * power(2, (least(coalesce(film.year, 2000), 2040) - 2020) / 10::float8)
)`;

/** The share of a film's popularity that a credit earns. */
const CREDIT_WEIGHT = sql`case credit.role
  when 'director' then 1
  when 'actor' then 4 / (4 + greatest(coalesce(credit."order", 4), 0)::float8)
  when 'writer' then 0.4
  when 'producer' then 0.4
  when 'other' then 0.1
end`;

const FILM_SOURCE = sql<SourceRow>`
  select
    changed.film_id as target_id, film.year,
    array_remove(array[film.title, film.original_title], null) as names,
    coalesce(film.popularity, sqrt(coalesce(film.rating_votes, 0) + ${ESTIMATED_VOTES}) / 10) as popularity
  from changed_films changed
  left join films film on film.id = changed.film_id
`;

// One grouped join, not a subquery per person, so that a large import can use hash joins.
const PERSON_SOURCE = sql<SourceRow>`
  select
    career.person_id as target_id, array_remove(array[person.name], null) as names,
    coalesce(person.popularity, career.popularity, 0) as popularity, career.known_for_film_id,
    array(
      select role::text from unnest(career.roles) as credited (role) where role is not null
      group by credited.role order by count(*) desc, credited.role limit ${sql.lit(MAX_ROLE_COUNT)}
    ) as roles
  from (
    select
      person_id, sum(popularity order by popularity) as popularity, array_agg(role) as roles,
      (array_agg(film_id order by votes desc nulls last, popularity desc, film_id))[1] as known_for_film_id
    from (
      select
        person_id, credit.film_id, credit.role,
        ${FILM_POPULARITY} * ${CREDIT_WEIGHT} as popularity, film.rating_votes * ${CREDIT_WEIGHT} as votes
      from (
        select person_id from changed_people
        union
        select person_id from changed_films join credits using (film_id)
      ) changed
      left join credits credit using (person_id)
      left join films film on film.id = credit.film_id
      left join search_entries entry on entry.target_type = 'film' and entry.target_id = credit.film_id
    ) weighted
    group by person_id
  ) career
  left join people person on person.id = career.person_id
`;

const STUDIO_SOURCE = sql<SourceRow>`
  select
    changed.studio_id as target_id, array_remove(array[studio.name], null) as names,
    coalesce(studio.popularity, (
      select sum(${FILM_POPULARITY}) from film_studios
      join search_entries entry on entry.target_type = 'film' and entry.target_id = film_id
      where studio_id = changed.studio_id
    ), 0) as popularity
  from (
    select studio_id from changed_studios
    union
    select studio_id from changed_films join film_studios using (film_id)
  ) changed
  left join studios studio on studio.id = changed.studio_id
`;

/** The entries that an import may have changed. Films come first: the others sum their popularity. */
export const SOURCES: { type: TargetType; query: RawBuilder<SourceRow> }[] = [
  { type: 'film', query: FILM_SOURCE },
  { type: 'person', query: PERSON_SOURCE },
  { type: 'studio', query: STUDIO_SOURCE },
];
