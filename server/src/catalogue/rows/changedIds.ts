import type { TargetType } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { TargetTable } from '../types';

export const TARGET_TYPES: Record<TargetTable, TargetType> = {
  people: 'person',
  studios: 'studio',
  films: 'film',
};

export async function createChangedIdTables(transaction: Database) {
  await sql`
    create temporary table changed_films (film_id text collate "C" primary key) on commit drop;
    create temporary table changed_people (person_id text collate "C" primary key) on commit drop;
    create temporary table changed_studios (studio_id text collate "C" primary key) on commit drop;
    create temporary table new_merges (like merged_ids including indexes) on commit drop;
    create temporary table disrupted_targets (
      target_type target_type, target_id text collate "C", primary key (target_type, target_id)
    ) on commit drop
  `.execute(transaction);
}

/** The statement that adds the rows of `idQuery` to the changed ids of `table`. */
export function insertChangedIds(
  table: TargetTable,
  idQuery: RawBuilder<unknown>,
) {
  return sql`
    insert into ${sql.table(`changed_${table}`)}
    select distinct * from (${idQuery}) ids order by 1
    on conflict do nothing`;
}

/** Adds the studios that gained or lost a film. Must run before film_studios is rebuilt. */
export async function recordRelinkedStudios(transaction: Database) {
  await insertChangedIds(
    'studios',
    sql`
      select studio_id
      from (select film_id, studio_id from film_studios join changed_films using (film_id)) previous
      full join (
        select film_id, unnest(studio_ids) as studio_id from films join changed_films on film_id = id
      ) listed using (film_id, studio_id)
      where previous.film_id is null or listed.film_id is null`,
  ).execute(transaction);
}
