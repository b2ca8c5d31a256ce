import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { LOCK_KEYS } from '../database/locks';
import { applyPlans } from './planning/applyPlans';
import { loadCohorts, type ReconcileScope } from './planning/loadCohorts';
import { planCohort } from './planning/plan';
import type { ChangeSource } from './planning/types';
import { IS_UNSENT } from './unsent';

/** Excludes other writers of these users, and import commits, until the transaction ends. */
export async function lockUsers(transaction: Database, userIds: string[]) {
  const { rows } = await sql<{ reconciled_version: number }>`
    select reconciled_version from settings
    where user_id = any(${userIds}::uuid[])
      and (select true from pg_advisory_xact_lock_shared(${sql.lit(LOCK_KEYS.catalogueCommit)}))
    order by user_id
    for update
  `.execute(transaction);
  return rows;
}

export async function planReminders(
  transaction: Database,
  scope: ReconcileScope,
  source: ChangeSource,
  now: Date,
) {
  const cohorts = await loadCohorts(transaction, scope, now);
  return cohorts.flatMap(cohort => planCohort(cohort, source, now) ?? []);
}

/** Makes the stored reminders in `scope` equal the expected ones. Requires `lockUsers`. */
export async function reconcileReminders(
  transaction: Database,
  scope: ReconcileScope,
  source: ChangeSource,
  now: Date,
) {
  if (source === 'catalogue') {
    // Waits for date news in mid-delivery: whether it was sent decides the next alert.
    await sql`
      select from reminders
      where user_id = any(${scope.userIds}::uuid[]) and kind in ('announced', 'date_changed') and ${IS_UNSENT}
      for update
    `.execute(transaction);
  }
  const plans = await planReminders(transaction, scope, source, now);
  if (plans.length > 0) await applyPlans(transaction, plans);
}
