import type { TargetKey } from '@forereel/core';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { createUnauthorizedError } from '../http/errors';
import { selectMemberships } from '../membership/queries';
import { applyPlans } from './planning/applyPlans';
import { selectCohorts } from './planning/cohorts';
import {
  getFirstAlertDay,
  selectPairsOfTarget,
  selectPairsOfUser,
  type UserScope,
} from './planning/pairs';
import { lockUsers, planCohorts, reconcileFilmChanges } from './reconcile';

interface UserWriteScope {
  userId: string;
  now: Date;
  /** Limits reconciliation to the films of one person, studio or film. */
  target?: TargetKey;
}

const loadCohortsOfUser = compileQuery((scope: Placeholders<UserScope>) =>
  selectCohorts(selectPairsOfUser(scope)),
);

const loadCohortsOfTarget = compileQuery(
  (scope: Placeholders<UserScope & TargetKey>) =>
    selectCohorts(selectPairsOfTarget(scope)),
);

const loadQueuedFilms = compileQuery(
  ({ userId }: Placeholders<{ userId: string }>) => {
    const ownFilms = queryBuilder
      .selectFrom(selectMemberships().as('membership'))
      .select('film_id')
      .where('user_id', '=', userId)
      .union(
        queryBuilder
          .selectFrom('film_states')
          .select('film_id')
          .where('user_id', '=', userId),
      )
      .union(
        queryBuilder
          .selectFrom('known_facts')
          .select('film_id')
          .where('user_id', '=', userId),
      );
    return queryBuilder
      .selectFrom(ownFilms.as('own'))
      .select('film_id')
      .where(
        'film_id',
        'in',
        queryBuilder.selectFrom('film_changes').select('film_id'),
      );
  },
);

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
  const films = await loadQueuedFilms(transaction, { userId });
  await reconcileFilmChanges(
    transaction,
    { userIds: [userId], filmIds: films.map(film => film.film_id) },
    now,
  );
  await transaction
    .updateTable('settings')
    .set({ reconciled_version: version })
    .where('user_id', '=', userId)
    .execute();
}

function loadAffectedCohorts(
  transaction: Database,
  { userId, now, target }: UserWriteScope,
) {
  const scope = { userId, now, firstDay: getFirstAlertDay(now) };
  return target
    ? loadCohortsOfTarget(transaction, { ...target, ...scope })
    : loadCohortsOfUser(transaction, scope);
}

/** Runs `write` under the user's lock and reconciles their alerts in the same transaction. */
export function runUserWrite<Result>(
  db: Database,
  scope: UserWriteScope,
  write: (transaction: Database) => Promise<Result>,
) {
  return db.transaction().execute(async transaction => {
    const [user] = await lockUsers(transaction, [scope.userId]);
    if (!user) throw createUnauthorizedError();
    await applyQueuedChanges(transaction, scope, user.reconciled_version);

    const result = await write(transaction);
    const cohorts = await loadAffectedCohorts(transaction, scope);
    await applyPlans(
      transaction,
      planCohorts(cohorts, 'user', scope.now),
      scope.now,
    );
    return result;
  });
}
