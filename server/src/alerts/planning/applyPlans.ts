import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { CohortPlan } from './plan';

const KEY = sql`user_id, film_id, kind, event_key`;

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
    cancellation as (
      select unnest(user_ids) as user_id, film_id, alert.*
      from plan, jsonb_to_recordset(cancellations) as alert (kind reminder_kind, event_key text, is_told boolean)
    ),
    cancelled as (
      update reminders
      set due_at = null, status = case
        when is_read or status = 'failed' or (${KEY}) in (select ${KEY} from cancellation where is_told)
        then 'failed' else 'cancelled'
      end::reminder_status
      where user_id = any(array(select unnest(user_ids) from plan where cancellations <> '[]'))
        and status in ('pending', 'failed')
        and (${KEY}) in (select ${KEY} from cancellation)
    ),
    upserted as (
      insert into reminders (id, ${KEY}, status, fire_at, due_at, expires_at, details, sequence_number)
      select
        md5(concat_ws('/', ${KEY}))::uuid, ${KEY}, 'pending', fire_at, fire_at, expires_at, details,
        (select nextval('reminder_writes'))
      from plan,
        jsonb_to_recordset(upserts) as alert (
          kind reminder_kind, event_key text, fire_at timestamptz, expires_at timestamptz, details jsonb
        ),
        unnest(user_ids) as user_id
      order by user_id
      on conflict (${KEY}) do update
      set status = 'pending', attempt_count = 0, retry_tokens = null, is_read = false,
        (fire_at, due_at, expires_at, details, sequence_number) =
          (excluded.fire_at, excluded.due_at, excluded.expires_at, excluded.details, excluded.sequence_number)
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
