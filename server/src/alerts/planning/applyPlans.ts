import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { CohortPlan } from './plan';

/** Writes every plan for each of its users in one statement. An alert in the inbox is never reset. */
export async function applyPlans(
  transaction: Database,
  plans: CohortPlan[],
  now: Date,
) {
  if (plans.length === 0) return;
  await sql`
    with plan as (
      select * from jsonb_to_recordset(${JSON.stringify(plans)}::jsonb) as (
        user_ids uuid[], film_id text, cancellations jsonb, upserts jsonb, has_new_facts boolean, facts jsonb
      )
    ),
    cancelled as (
      update reminders
      set due_at = null, status = case
        when is_told or is_read or status = 'failed' then 'failed' else 'cancelled'
      end::reminder_status
      from plan,
        jsonb_to_recordset(cancellations) as alert (event_key text, details jsonb, is_told boolean),
        unnest(user_ids) as recipient (user_id)
      where (reminders.user_id, reminders.film_id, reminders.kind, reminders.event_key)
          = (recipient.user_id, plan.film_id, (alert.details ->> 'kind')::reminder_kind, alert.event_key)
        and status in ('pending', 'failed')
    ),
    upserted as (
      insert into reminders (id, user_id, film_id, kind, event_key, status, fire_at, due_at, expires_at, details)
      select
        md5(concat_ws('/', user_id, film_id, details ->> 'kind', event_key))::uuid, user_id, film_id,
        (details ->> 'kind')::reminder_kind, event_key, 'pending', fire_at, fire_at, expires_at, details
      from plan,
        jsonb_to_recordset(upserts) as alert (event_key text, fire_at timestamptz, expires_at timestamptz, details jsonb),
        unnest(user_ids) as user_id
      on conflict (user_id, film_id, kind, event_key) do update
      set (status, fire_at, due_at, expires_at, details, attempt_count, retry_tokens, is_read) =
        ('pending', excluded.fire_at, excluded.due_at, excluded.expires_at, excluded.details, 0, null, false)
      where reminders.status = 'cancelled' or (reminders.status = 'pending' and reminders.fire_at > ${now})
    ),
    forgotten as (
      delete from known_facts
      using plan
      where known_facts.user_id = any(plan.user_ids) and known_facts.film_id = plan.film_id
        and has_new_facts and plan.facts is null
    )
    insert into known_facts (user_id, film_id, facts)
    select unnest(user_ids), film_id, facts from plan where has_new_facts and facts is not null
    on conflict (user_id, film_id) do update set facts = excluded.facts
  `.execute(transaction);
}
