import {
  type Follow,
  formatCount,
  FREE_LIMITS,
  joinLabels,
} from '@forereel/core';
import type { Thunk } from '.';
import { api } from './api';
import type { RequestError } from './requestErrors';
import { selectFollowCounts, selectIsNearLimit } from './selectors';
import { followBlocked } from './slices/blockedFollows';
import { noticeShown } from './slices/overlays';
import { getTargetKey, type QueuedWrite } from './writes';

export function showFollowResult(
  follow: Follow,
  addedFilmCount: number,
): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const message = joinLabels(
      addedFilmCount > 0
        ? `${formatCount(addedFilmCount, 'upcoming film')} added to your feed`
        : `Following ${follow.name}`,
      selectIsNearLimit(state) &&
        `${selectFollowCounts(state).follows} of ${FREE_LIMITS.follows}`,
    );
    const isNarrowed = follow.roles !== null || !follow.alerts;
    dispatch(
      noticeShown({ message, optionsFollow: isNarrowed ? undefined : follow }),
    );
  };
}

/** Tells the user that the server refused `queued`, and keeps a follow that Pro would allow. */
export function handleRefusal(
  queued: QueuedWrite,
  { limit, message }: RequestError,
): Thunk {
  return async (dispatch, getState, { flushState }) => {
    const { write } = queued;
    if (write.type === 'read') return;
    if (!limit || !('follow' in write)) {
      const name = 'follow' in write ? write.follow.name : write.film.title;
      dispatch(
        noticeShown({
          message: `Your change to ${name} was undone. ${message}`,
        }),
      );
      return;
    }
    // The phone allowed the follow, so it may not know that Pro has lapsed.
    dispatch(api.util.invalidateTags(['Account']));
    const latest = getState().outbox.findLast(
      other =>
        'follow' in other.write &&
        getTargetKey(other.write.follow) === getTargetKey(write.follow),
    );
    if (latest?.id !== queued.id) return;
    dispatch(followBlocked({ follow: write.follow, limit, wasQueued: true }));
    // The follow must be stored before it leaves the outbox.
    await flushState();
  };
}
