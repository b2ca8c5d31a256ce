import { findExceededLimit } from '@forereel/core';
import type { Thunk } from '.';
import { drainOutbox } from './drain';
import {
  selectFollowCounts,
  selectFollowsByKey,
  selectIsPro,
} from './selectors';
import { followBlocked, selectBlockedFollows } from './slices/blockedFollows';
import { selectIsOffline } from './slices/device';
import { writeQueued } from './slices/outbox';
import { noticeShown } from './slices/overlays';
import { getTargetKey, type Write } from './writes';
import { createWriteTime } from './writeTime';

/** Applies `write` to every screen at once, stores it and sends it. */
export function submitWrite(write: Write): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    const state = getState();
    const { userId } = state.session;
    if (!userId) return;

    if (
      write.type === 'follow' &&
      !selectFollowsByKey(state).has(getTargetKey(write.follow))
    ) {
      const { follow } = write;
      const limit = selectIsPro(state)
        ? null
        : findExceededLimit(selectFollowCounts(state), follow.target_type);
      if (limit) {
        dispatch(followBlocked({ follow, limit, wasQueued: false }));
        return;
      }
      if (selectIsOffline(state)) {
        const effect = follow.film ? 'Its alerts start' : 'Your feed updates';
        dispatch(
          noticeShown({
            message: `Following ${follow.name}. ${effect} when you are back online.`,
          }),
        );
      }
    }

    const queued = {
      id: services.createId(),
      updatedAt: dispatch(createWriteTime()),
      write,
      isSent: false,
      isReported: false,
    };
    dispatch(writeQueued(queued));
    // With a full disk the write can still be sent from memory.
    await storage.outbox
      .add(userId, queued)
      .catch(services.crashReporter.recordError);
    await dispatch(drainOutbox());
  };
}

export function completeBlockedFollows(): Thunk<void> {
  return (dispatch, getState) => {
    if (!selectIsPro(getState())) return;
    for (const { follow } of selectBlockedFollows(getState())) {
      // Another phone may have made the follow since, with options of its own.
      const existing = selectFollowsByKey(getState()).get(getTargetKey(follow));
      dispatch(submitWrite({ type: 'follow', follow: existing ?? follow }));
    }
  };
}
