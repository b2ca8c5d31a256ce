import { sql } from 'kysely';
import type { Database } from '../../database/connection';

const MOVE_FOLLOWS = sql`
  with moved as (
    delete from follows using new_merges
    where follows.target_type = new_merges.target_type and target_id = old_id
    returning user_id, follows.target_type, new_id as target_id, roles, alerts, created_at, updated_at
  )
  insert into follows (user_id, target_type, target_id, roles, alerts, created_at, updated_at)
  select
    user_id, target_type, target_id, case when every(roles is not null) then array_agg(distinct role) end,
    bool_or(alerts), min(created_at), max(updated_at)
  from (
    select * from moved
    union all
    select user_id, target_type, target_id, own.roles, own.alerts, own.created_at, own.updated_at
    from follows own join moved using (user_id, target_type, target_id)
  ) combined
  left join unnest(roles) as role on true
  group by user_id, target_type, target_id
  on conflict (user_id, target_id, target_type) do update
  set (roles, alerts, created_at, updated_at) = (excluded.roles, excluded.alerts, excluded.created_at, excluded.updated_at)`;

const MOVE_TOMBSTONES = sql`
  with moved as (
    delete from follow_tombstones tombstone using new_merges
    where tombstone.target_type = new_merges.target_type and target_id = old_id
    returning user_id, tombstone.target_type, new_id, created_at, updated_at
  )
  insert into follow_tombstones as own (user_id, target_type, target_id, created_at, updated_at)
  select user_id, target_type, new_id, min(created_at), max(updated_at) from moved group by user_id, target_type, new_id
  on conflict (user_id, target_id, target_type) do update
  set created_at = least(own.created_at, excluded.created_at), updated_at = greatest(own.updated_at, excluded.updated_at)`;

// A user who hid one duplicate and saved or unhid the other keeps the film. Following it unhides it.
const MOVE_FILM_STATES = sql`
  with moved as (
    delete from film_states using new_merges where target_type = 'film' and film_id = old_id
    returning user_id, new_id as film_id, saved, hidden, saved_at, hidden_at, saved_updated_at, hidden_updated_at
  )
  insert into film_states (user_id, film_id, saved, hidden, saved_at, hidden_at, saved_updated_at, hidden_updated_at)
  select
    user_id, film_id, bool_or(saved), bool_or(hidden) and every(hidden or (hidden_updated_at is null and not saved)),
    max(saved_at), max(hidden_at), max(saved_updated_at), max(hidden_updated_at)
  from (
    select * from moved
    union all
    select user_id, film_id, own.saved, own.hidden, own.saved_at, own.hidden_at, own.saved_updated_at, own.hidden_updated_at
    from film_states own join moved using (user_id, film_id)
  ) combined
  group by user_id, film_id
  on conflict (user_id, film_id) do update
  set (saved, saved_at, saved_updated_at) = (excluded.saved, excluded.saved_at, excluded.saved_updated_at),
    (hidden, hidden_at, hidden_updated_at) = (excluded.hidden, excluded.hidden_at, excluded.hidden_updated_at)`;

/** Moves users' rows along new_merges. A user who has both ids keeps all that either gave them. */
export async function moveUserRows(transaction: Database) {
  for (const statement of [MOVE_FOLLOWS, MOVE_TOMBSTONES, MOVE_FILM_STATES]) {
    await statement.execute(transaction);
  }
}
