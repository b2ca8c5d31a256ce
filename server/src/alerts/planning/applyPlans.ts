import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { IS_UNSENT } from '../unsent';
import type { CohortPlan } from './plan';

/** Writes every plan for each of its users in one statement. A sent reminder is never reset. */
export async function applyPlans(transaction: Database, plans: CohortPlan[]) {
  await sql`
    with plan as (
      select * from jsonb_to_recordset(${JSON.stringify(plans)}::jsonb) as (
        user_ids uuid[], film_id text, cancellations jsonb, upserts jsonb,
        has_new_dates boolean, known_dates jsonb
      )
    ),
    cancelled as (
      update reminders set status = 'cancelled', due_at = null
      where user_id = any(array(select unnest(user_ids) from plan where cancellations <> '[]'))
        and ${IS_UNSENT}
        and (user_id, film_id, kind, event_key) in (
          select unnest(user_ids), film_id, kind, event_key
          from plan, jsonb_to_recordset(cancellations) as event (kind reminder_kind, event_key text)
        )
    ),
    upserted as (
      insert into reminders (id, user_id, film_id, kind, event_key, status, fire_at, due_at, expires_at, details)
      select
        md5(concat_ws('/', user_id, film_id, kind, event_key))::uuid, user_id, film_id, kind, event_key, 'pending',
        to_timestamp(fire_at / 1000), to_timestamp(fire_at / 1000), to_timestamp(expires_at / 1000), details
      from plan,
        jsonb_to_recordset(upserts) as event (
          kind reminder_kind, event_key text, fire_at float8, expires_at float8, details jsonb
        ),
        unnest(user_ids) as user_id
      on conflict (user_id, film_id, kind, event_key) do update
      set (status, fire_at, due_at, expires_at, details, attempt_count, retry_tokens, is_read) =
        ('pending', excluded.fire_at, excluded.due_at, excluded.expires_at, excluded.details, 0, null, false)
      where reminders.status = 'cancelled' or reminders.due_at is not null
    ),
    forgotten as (
      delete from known_dates
      using plan
      where known_dates.user_id = any(plan.user_ids) and known_dates.film_id = plan.film_id
        and has_new_dates and plan.known_dates is null
    )
    insert into known_dates (user_id, film_id, dates)
    select unnest(user_ids), film_id, known_dates from plan where has_new_dates and known_dates is not null
    on conflict (user_id, film_id) do update set dates = excluded.dates
  `.execute(transaction);
}
