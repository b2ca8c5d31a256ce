import {
  type Follow,
  formatCount,
  FREE_LIMITS,
  joinLabels,
} from '@forereel/core';
import type { Thunk } from '.';
import { api } from './api';
import type { RequestError } from './request';
import { selectFollowCounts, selectIsNearLimit } from './selectors';
import { writeSent, writesRemoved } from './slices/outbox';
import { blockedFollowChanged, noticeShown } from './slices/overlays';
import type { QueuedWrite, Write } from './writes';

/** The errors that a retry cannot change. */
const REFUSAL_CODES: RequestError['error'][] = [
  'invalid_request',
  'limit_reached',
  'not_found',
];
const SERVER_FAULT_CODES: RequestError['error'][] = [
  'invalid_request',
  'internal_error',
  'unavailable',
];

function showFollowResult(follow: Follow, addedFilmCount: number): Thunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const message = joinLabels(
      addedFilmCount > 0
        ? `${formatCount(addedFilmCount, 'upcoming film')} added to your feed`
        : `Following ${follow.name}`,
      selectIsNearLimit(state) &&
        `${selectFollowCounts(state).follows} of ${FREE_LIMITS.follows}`,
    );
    const canNarrowRoles =
      follow.target_type === 'person' && follow.roles === null;
    dispatch(
      noticeShown({
        message,
        rolesFollow: canNarrowRoles ? follow : undefined,
      }),
    );
  };
}

function createRefusalAction(write: Write, { limit, message }: RequestError) {
  if (limit && 'follow' in write) {
    return blockedFollowChanged({ limit, follow: write.follow });
  }
  const name = 'follow' in write ? write.follow.name : write.film.title;
  return noticeShown({
    message: `Your change to ${name} was undone. ${message}`,
  });
}

function removeWrites(ids: string[]): Thunk {
  return (dispatch, _getState, { storage }) => {
    dispatch(writesRemoved(ids));
    return storage.outbox.remove(ids);
  };
}

/** Resolves to false when `queued` must be retried later. */
function sendWrite(queued: QueuedWrite): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { services, storage }) => {
    const response = await dispatch(
      api.endpoints.sendWrite.initiate(queued, { track: false }),
    );
    if (response.data) {
      dispatch(writeSent(queued.id));
      // A later tap has its own notice, which this one must not replace.
      const isLatestWrite = getState().outbox.at(-1)?.id === queued.id;
      if (
        isLatestWrite &&
        queued.write.type === 'follow' &&
        'following' in response.data &&
        response.data.following
      ) {
        dispatch(
          showFollowResult(queued.write.follow, response.data.added_film_count),
        );
      }
      await storage.outbox.markSent(queued.id);
      return true;
    }

    const error = response.error as RequestError;
    if (SERVER_FAULT_CODES.includes(error.error)) {
      services.crashReporter.recordError(
        new Error(
          `Syncing a ${queued.write.type} write failed with ${error.error}`,
        ),
      );
    }
    if (!REFUSAL_CODES.includes(error.error)) return false;
    dispatch(createRefusalAction(queued.write, error));
    await dispatch(removeWrites([queued.id]));
    dispatch(api.util.invalidateTags(['Account', 'Library']));
    return true;
  };
}

/** Drops the sent writes once a library response that includes them has arrived. */
function confirmSentWrites(): Thunk {
  return async (dispatch, getState) => {
    const sentIds = getState()
      .outbox.filter(queued => queued.isSent)
      .map(queued => queued.id);
    if (sentIds.length === 0) return;
    // A request that is already in flight may predate the writes.
    while (api.endpoints.getLibrary.select()(getState()).isLoading) {
      await dispatch(
        api.endpoints.getLibrary.initiate(undefined, { subscribe: false }),
      );
    }
    const { isSuccess } = await dispatch(
      api.endpoints.getLibrary.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    dispatch(api.util.invalidateTags(['Releases']));
    if (isSuccess) await dispatch(removeWrites(sentIds));
  };
}

/** Sends the queued writes in order, stopping at the first that needs a retry. */
export function drainOutbox(): Thunk {
  return (dispatch, getState, dependencies) => {
    const findNextWrite = () =>
      getState().outbox.find(queued => !queued.isSent);

    async function sendAllWrites() {
      for (let queued = findNextWrite(); queued; queued = findNextWrite()) {
        if (!(await dispatch(sendWrite(queued)))) return;
      }
      await dispatch(confirmSentWrites());
    }

    dependencies.lastDrain = dependencies.lastDrain
      .then(sendAllWrites)
      .catch(dependencies.services.crashReporter.recordError);
    return dependencies.lastDrain;
  };
}
