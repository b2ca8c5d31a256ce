import type { TargetType } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';

const MAX_PROFESSION_COUNT = 3;
const MIN_PROFESSION_SHARE = 0.1;

/** Keeps sums and products of imported values within the range of a double. */
const FILM_POPULARITY = sql`greatest(1e-9, least(entry.popularity, 1e15))`;

/** Stands in for votes: the credit count, halved for every ten years before 2020. */
const ESTIMATED_VOTES = sql`(
  (1 + (select count(*) from credits where film_id = film.id))
  * power(2, (least(coalesce(film.year, 2000), 2040) - 2020) / 10::float8)
)`;

const BILLING_WEIGHT = sql`4 / (4 + greatest(coalesce(credit."order", 4), 0)::float8)`;

/** The share of a film's popularity that a credit earns. */
const POPULARITY_WEIGHT = sql`case credit.role
  when 'director' then 1
  when 'actor' then ${BILLING_WEIGHT}
  when 'writer' then 0.4
  when 'producer' then 0.2
  when 'other' then 0.1
end`;

/** Cameos and producing take less time than directing, so a director may have more of them. */
const PROFESSION_WEIGHT = sql`case credit.role
  when 'director' then 1.5
  when 'actor' then least(1, 2 * ${BILLING_WEIGHT})
  when 'producer' then 0.4
  else 1
end`;

/** Rounds to steps of 5%, so that a few new votes do not change the entries of a film's whole crew. */
function roundPopularity(sum: RawBuilder<unknown>) {
  return sql`exp(round(ln(${sum}) * 20) / 20)`;
}

const FILM_SOURCE = sql`
  select
    changed.film_id as target_id, film.year, null::text[] as professions, null as known_for_film_id,
    array_remove(array[film.title, nullif(film.original_title, film.title)] || film.aliases, null) as names,
    coalesce(film.popularity, sqrt(coalesce(film.rating_votes, 0) + ${ESTIMATED_VOTES}) / 10) as popularity
  from changed_films changed
  left join films film on film.id = changed.film_id
`;

// Grouped joins, not a subquery per person, so that a large import can use hash joins.
const PERSON_SOURCE = sql`
  with changed as (
    select person_id from changed_people
    union
    select person_id from changed_films join credits using (film_id)
  ),
  credited as (
    select person_id, film_id, role, "order", jobs from changed join credits using (person_id)
    where minor_kind is null
  ),
  by_profession as (
    select
      person_id, coalesce(job, credit.role::text) collate "C" as profession, sum(${PROFESSION_WEIGHT}) as weight,
      max(sum(${PROFESSION_WEIGHT})) over (partition by person_id) as top_weight
    from (
      select person_id, role, "order", unnest(case when role = 'other' and jobs <> '{}' then jobs else '{null}' end) as job
      from credited
    ) credit
    group by 1, 2
  ),
  professions as (
    select person_id, (array_agg(profession order by weight desc, profession))[:${sql.lit(MAX_PROFESSION_COUNT)}] as professions
    from by_profession where weight >= top_weight * ${sql.lit(MIN_PROFESSION_SHARE)}
    group by person_id
  ),
  careers as (
    select
      person_id, sum(popularity) as popularity,
      (array_agg(film_id order by votes desc nulls last, popularity desc, film_id))[1] as known_for_film_id
    from (
      select
        person_id, credit.film_id,
        ${FILM_POPULARITY} * ${POPULARITY_WEIGHT} as popularity, film.rating_votes * ${POPULARITY_WEIGHT} as votes
      from credited credit
      join films film on film.id = credit.film_id
      join search_entries entry on entry.target_type = 'film' and entry.target_id = film.id
    ) weighted
    group by person_id
  )
  select
    person_id as target_id, null::integer as year, professions.professions, known_for_film_id,
    array_remove(person.name || person.aliases, null) as names,
    coalesce(person.popularity, ${roundPopularity(sql`careers.popularity`)}, 0) as popularity
  from changed
  left join professions using (person_id)
  left join careers using (person_id)
  left join people person on person.id = person_id
`;

const STUDIO_SOURCE = sql`
  select
    changed.studio_id as target_id, null::integer as year, null::text[] as professions, null as known_for_film_id,
    array_remove(studio.name || studio.aliases, null) as names,
    coalesce(studio.popularity, (
      select ${roundPopularity(sql`sum(${FILM_POPULARITY})`)} from film_studios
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
export const SOURCES: { type: TargetType; query: RawBuilder<unknown> }[] = [
  { type: 'film', query: FILM_SOURCE },
  { type: 'person', query: PERSON_SOURCE },
  { type: 'studio', query: STUDIO_SOURCE },
];
