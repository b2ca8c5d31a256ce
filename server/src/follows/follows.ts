import {
  findExceededLimit,
  type FollowResult,
  type FollowWrite,
  isUpcoming,
  LIMIT_MESSAGES,
  type TargetType,
  type UnfollowWrite,
} from '@forereel/core';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { toFilmListing } from '../films/listing';
import { createNotFoundError } from '../films/targets';
import { ApiError } from '../http/errors';
import type { Viewer } from '../http/types';
import { checkAccountLimit } from './accountLimits';
import { writeFilmFlag } from './filmStates';
import { type FollowKey, listExclusiveFilms, loadFollowState } from './queries';
import { getWriteTime, registerWrite } from './writes';

async function prepareWrite(
  transaction: Database,
  { userId, now }: Viewer,
  write: UnfollowWrite,
) {
  const { target_type, target_id } = write;
  const requestedKey = { user_id: userId, target_type, target_id };
  const [state] = await loadFollowState(transaction, requestedKey);
  if (!state) throw new Error('loadFollowState returned no row');
  const updatedAt = getWriteTime(write, now);
  const storedAt = state.followed_at ?? state.unfollowed_at;
  return {
    key: { ...requestedKey, target_id: state.target_id },
    state,
    updatedAt,
    isFollowing: state.followed_at !== null,
    // A stored time can be ahead of this server's clock, and a current write must still win.
    isLatest: storedAt === null || storedAt <= updatedAt || now <= updatedAt,
  };
}

function checkFollowLimits(
  { isPro }: Viewer,
  counts: { follows: number; studios: number },
  targetType: TargetType,
) {
  const limit = isPro ? null : findExceededLimit(counts, targetType);
  if (limit) {
    throw new ApiError('limit_reached', LIMIT_MESSAGES[limit], { limit });
  }
  checkAccountLimit('follows', counts.follows + 1);
}

async function countAddedFilms(
  transaction: Database,
  { country, today }: Viewer,
  key: FollowKey,
) {
  const films = await listExclusiveFilms(transaction, { ...key, today });
  return films.filter(film => isUpcoming(toFilmListing(film, country), today))
    .length;
}

export function followTarget(db: Database, viewer: Viewer, write: FollowWrite) {
  const { userId, now } = viewer;
  return runUserWrite(
    db,
    { userId, now, target: write },
    async (transaction): Promise<FollowResult> => {
      const { key, state, updatedAt, isFollowing, isLatest } =
        await prepareWrite(transaction, viewer, write);
      if (!state.is_in_catalogue) throw createNotFoundError(key.target_type);
      if (!(await registerWrite(transaction, viewer, write)) || !isLatest) {
        return { following: isFollowing, added_film_count: 0 };
      }

      // Kysely leaves out undefined values, so omitted options keep the stored ones.
      const options = {
        roles: write.roles,
        alerts: write.alerts,
        updated_at: updatedAt,
      };
      if (isFollowing) {
        await transaction
          .updateTable('follows')
          .set(options)
          .where(({ and }) => and(key))
          .execute();
        return { following: true, added_film_count: 0 };
      }

      checkFollowLimits(viewer, state, key.target_type);
      const createdAt = write.restore ? (state.first_followed_at ?? now) : now;
      await transaction
        .insertInto('follows')
        .values({ ...key, ...options, created_at: createdAt })
        .execute();
      if (key.target_type === 'film' && !write.restore) {
        await writeFilmFlag(transaction, viewer, {
          filmIds: [key.target_id],
          flag: 'hidden',
          value: false,
          updatedAt,
        });
      }
      return {
        following: true,
        added_film_count: await countAddedFilms(transaction, viewer, key),
      };
    },
  );
}

export function unfollowTarget(
  db: Database,
  viewer: Viewer,
  write: UnfollowWrite,
) {
  const { userId, now } = viewer;
  return runUserWrite(
    db,
    { userId, now, target: write },
    async (transaction): Promise<FollowResult> => {
      const { key, state, updatedAt, isFollowing, isLatest } =
        await prepareWrite(transaction, viewer, write);
      const unchanged = { following: isFollowing, added_film_count: 0 };
      if (!state.is_in_catalogue && !isFollowing) return unchanged;
      if (!(await registerWrite(transaction, viewer, write)) || !isLatest) {
        return unchanged;
      }

      const removed = await transaction
        .deleteFrom('follows')
        .where(({ and }) => and(key))
        .returning('created_at')
        .executeTakeFirst();
      const times = { created_at: removed?.created_at, updated_at: updatedAt };
      await transaction
        .insertInto('follow_tombstones')
        .values({ ...key, ...times })
        .onConflict(conflict =>
          conflict
            .columns(['user_id', 'target_id', 'target_type'])
            .doUpdateSet(times),
        )
        .execute();
      return { following: false, added_film_count: 0 };
    },
  );
}
