import { sql } from 'kysely';
import type { Database } from '../database/connection';

const FILM_MERGES = sql`(select old_id, new_id from new_merges where target_type = 'film')`;

/**
 * Stores in merged_links the films that the temporary table new_merges brings to the followers
 * of each old or new id. It must run while active_film_targets is as it was before the import.
 */
export async function stageMergedLinks(transaction: Database) {
  await sql`
    create temporary table merged_links on commit drop as
    with members as (
      select target_type, new_id, old_id as id from new_merges
      union
      select target_type, new_id, new_id from new_merges
    ),
    gained as (
      select follower.target_type, follower.id as target_id, target.film_id, target.role, target.minor_kind
      from members follower
      join members other using (target_type, new_id)
      join active_film_targets target on (target.target_type, target.target_id) = (other.target_type, other.id)
      where follower.target_type <> 'film' and other.id <> follower.id
      union all
      select target.target_type, target.target_id, target.film_id, target.role, target.minor_kind
      from members join active_film_targets target on target.film_id = members.id
      where members.target_type = 'film'
      union all
      select target_type, id, id, null, null from members where target_type = 'film'
    )
    select target_type, target_id, role, coalesce(merge.new_id, film_id) as film_id
    from gained left join ${FILM_MERGES} merge on merge.old_id = film_id
    where minor_kind is null
  `.execute(transaction);
}

/** A service that streamed the old film is not new to the film that replaces it. */
const MOVE_STREAMING_HISTORY = sql`
  with moved as (
    delete from streaming_history using ${FILM_MERGES} merge where film_id = old_id
    returning new_id, country, service_name, added_version, removed_version
  )
  insert into streaming_history select * from moved on conflict do nothing
`;

/** Of two rows with one key, the one that has reached the inbox stays. */
const MOVE_REMINDERS = sql`
  with recipients as (
    select user_id, old_id, new_id from ${FILM_MERGES} merge join known_facts on film_id = old_id
    union
    select user_id, old_id, new_id from ${FILM_MERGES} merge join film_states on film_id = old_id
  ),
  moved as (
    delete from reminders using recipients
    where reminders.user_id = recipients.user_id and film_id = old_id
    returning reminders.*, new_id
  )
  insert into reminders (id, user_id, film_id, kind, event_key, status, fire_at, due_at, expires_at, details, retry_tokens, is_read, sequence_number)
  select distinct on (user_id, new_id, kind, event_key)
    id, user_id, new_id, kind, event_key, status, fire_at, due_at, expires_at, details, retry_tokens, is_read, sequence_number
  from moved where status <> 'cancelled'
  order by user_id, new_id, kind, event_key, due_at nulls first
  on conflict (user_id, film_id, kind, event_key) do update
  set (id, status, fire_at, due_at, expires_at, is_read) =
    (excluded.id, excluded.status, excluded.fire_at, excluded.due_at, excluded.expires_at, excluded.is_read)
  where reminders.status in ('pending', 'cancelled')
`;

/** Keeps only the dates that the user was shown: a different one is a correction, and the rest is not news. */
const MOVE_KNOWN_FACTS = sql`
  with moved as (
    delete from known_facts using ${FILM_MERGES} merge where film_id = old_id
    returning user_id, new_id, facts
  ),
  candidates as (
    select user_id, new_id, facts, 1 as precedence from moved
    union all
    select user_id, new_id, facts, 0 from known_facts join ${FILM_MERGES} merge on film_id = new_id
  )
  insert into known_facts (user_id, film_id, facts)
  select distinct on (user_id, new_id) user_id, new_id, (
    select jsonb_object_agg(key, value) from jsonb_each(facts)
    where key in ('country', 'is_linked') or value ? 'date'
  )
  from candidates
  order by user_id, new_id, facts -> 'is_linked' desc, precedence
  on conflict (user_id, film_id) do update set facts = excluded.facts
`;

/** Omits every fact of a film that only the merge links to the user, so that none is news. */
const SILENCE_MERGED_LINKS = sql`
  insert into known_facts (user_id, film_id, facts)
  select distinct user_id, film_id, jsonb_build_object('country', country, 'is_linked', true)
  from merged_links join follows using (target_type, target_id) join settings using (user_id)
  where follows.alerts and (roles is null or role = any(roles))
  on conflict (user_id, film_id) do update set facts = excluded.facts
  where not (known_facts.facts -> 'is_linked')::boolean
`;

/** Omitted facts are completed at once, so that they cannot hide later news. */
const QUEUE_MERGED_FILMS = sql`
  insert into film_changes (film_id, version)
  select distinct film_id, (select nextval('catalogue_versions')) from merged_links
`;

/** Carries alerts and known facts to the new ids. Requires `stageMergedLinks`, and follows still on the old ids. */
export async function carryAlertsAcrossMerges(transaction: Database) {
  for (const statement of [
    MOVE_STREAMING_HISTORY,
    MOVE_REMINDERS,
    MOVE_KNOWN_FACTS,
    SILENCE_MERGED_LINKS,
    QUEUE_MERGED_FILMS,
  ]) {
    await statement.execute(transaction);
  }
}
