import { findExceededLimit } from '@forereel/core';
import type { RootState, Thunk } from '.';
import { drainOutbox } from './drain';
import {
  selectFollowCounts,
  selectFollowsByKey,
  selectIsPro,
  selectLibrary,
} from './selectors';
import { selectIsOffline } from './slices/device';
import { writeQueued } from './slices/outbox';
import { blockedFollowChanged, noticeShown } from './slices/overlays';
import { getTargetKey, type Write } from './writes';

/** Stays after every write this device knows of, even when its clock is behind. */
function getNextWriteTime(state: RootState, now: Date) {
  const knownTimes = [
    selectLibrary(state).updated_at,
    state.outbox.at(-1)?.updatedAt,
  ];
  return new Date(
    Math.max(
      now.getTime(),
      ...knownTimes.map(time => (time ? Date.parse(time) + 1 : 0)),
    ),
  ).toISOString();
}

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
        dispatch(blockedFollowChanged({ limit, follow }));
        return;
      }
      if (selectIsOffline(state)) {
        dispatch(
          noticeShown({
            message: `Following ${follow.name}. Your feed updates when you are back online.`,
          }),
        );
      }
    }

    const queued = {
      id: services.createId(),
      updatedAt: getNextWriteTime(state, services.clock.now()),
      write,
      isSent: false,
    };
    dispatch(writeQueued(queued));
    // With a full disk the write can still be sent from memory.
    await storage.outbox
      .add(userId, queued)
      .catch(services.crashReporter.recordError);
    await dispatch(drainOutbox());
  };
}

/** Submits `write` and shows `message` with an action that reverses it. */
export function submitUndoableWrite(write: Write, message: string): Thunk {
  return dispatch => {
    const undoWrite: Write =
      'film' in write
        ? { ...write, value: !write.value }
        : { ...write, type: write.type === 'follow' ? 'unfollow' : 'follow' };
    dispatch(noticeShown({ message, undoWrite }));
    return dispatch(submitWrite(write));
  };
}
