import type { TargetKey } from '@forereel/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { createUnauthorizedError } from '../http/errors';
import { selectActiveTargets, selectLinks } from '../links/queries';
import { toLocalDay } from '../time/zones';
import { lockUsers, reconcileReminders } from './reconcile';
import { IS_UNSENT } from './unsent';

interface UserWriteScope {
  userId: string;
  now: Date;
  /** Limits reconciliation to the films of one person, studio or film. */
  target?: TargetKey;
}

function selectAffectedFilmIds({ userId, now, target }: UserWriteScope) {
  const activeTargets = selectActiveTargets(toLocalDay(now, 'UTC'));
  const activeFilms = target
    ? sql`${activeTargets} target where target_type = ${target.target_type} and target_id = ${target.target_id}`
    : sql`${selectLinks(activeTargets)} link where user_id = ${userId}`;
  // A film that is not active can only have reminders that are already due.
  return sql`array(
    select film_id::text from ${activeFilms}
    union
    select film_id from reminders where user_id = ${userId} and ${IS_UNSENT} and fire_at <= ${now}
  )`;
}

/** Starts from the user's follows, since a large import queues far more films than a user has. */
function selectQueuedFilmIds(userId: string) {
  return sql`array(
    select film_id from (
      select target.film_id::text from follows follow
      cross join lateral (
        select film_id from film_targets
        where target_type = follow.target_type and target_id = follow.target_id offset 0
      ) target
      where user_id = ${userId}
      union
      select film_id from reminders where user_id = ${userId} and ${IS_UNSENT}
    ) own
    where exists (select from film_changes where film_id = own.film_id offset 0)
  )`;
}

/** Applies queued imports to the user first, so that their news cannot be lost in the write. */
async function applyQueuedChanges(
  transaction: Database,
  { userId, now }: UserWriteScope,
  reconciledVersion: number,
) {
  const { version } = await transaction
    .selectFrom('film_changes')
    .select(({ fn }) => fn.max<number | null>('version').as('version'))
    .executeTakeFirstOrThrow();
  if (version === null || version <= reconciledVersion) return;
  await reconcileReminders(
    transaction,
    { userIds: [userId], filmIds: selectQueuedFilmIds(userId) },
    'catalogue',
    now,
  );
  await transaction
    .updateTable('settings')
    .set({ reconciled_version: version })
    .where('user_id', '=', userId)
    .execute();
}

/** Runs `write` under the user's lock and reconciles their reminders in the same transaction. */
export function runUserWrite<Result>(
  db: Database,
  scope: UserWriteScope,
  write: (transaction: Database) => Promise<Result>,
) {
  return db.transaction().execute(async transaction => {
    const userIds = [scope.userId];
    const [user] = await lockUsers(transaction, userIds);
    if (!user) throw createUnauthorizedError();
    await applyQueuedChanges(transaction, scope, user.reconciled_version);

    const result = await write(transaction);
    await reconcileReminders(
      transaction,
      { userIds, filmIds: selectAffectedFilmIds(scope) },
      'user',
      scope.now,
    );
    return result;
  });
}
