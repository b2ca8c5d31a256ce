import type { Thunk } from '.';
import { api } from './api';
import { refetchData, removeWrites } from './refetch';
import { hasErrorCode, type RequestError } from './requestErrors';
import { writeChanged } from './slices/outbox';
import { handleRefusal, showFollowResult } from './writeResults';
import { getWriteKey, type QueuedWrite } from './writes';

/** Reports a fault of the server's or the app's once, however often the write is retried. */
function reportFailure(
  { id, write, isReported }: QueuedWrite,
  error: RequestError,
): Thunk {
  return async (dispatch, _getState, { services, storage }) => {
    const isFault = hasErrorCode(
      error,
      'invalid_request',
      'internal_error',
      'unavailable',
    );
    if (!isFault || isReported) return;
    dispatch(writeChanged({ id, isReported: true }));
    services.crashReporter.recordError(
      new Error(`Syncing a ${write.type} write failed with ${error.error}`),
    );
    await storage.outbox.markReported(id);
  };
}

/** Resolves to the error if `queued` must be retried later. */
function sendWrite(queued: QueuedWrite): Thunk<Promise<RequestError | null>> {
  return async (dispatch, getState, { storage }) => {
    const { id, write } = queued;
    const response = await dispatch(
      api.endpoints.sendWrite.initiate(queued, { track: false }),
    );
    if (response.data) {
      dispatch(writeChanged({ id, isSent: true }));
      // A later tap has its own notice, which this one must not replace.
      const isLatestWrite = getState().outbox.at(-1)?.id === id;
      if (
        isLatestWrite &&
        write.type === 'follow' &&
        'following' in response.data &&
        response.data.following
      ) {
        dispatch(
          showFollowResult(write.follow, response.data.added_film_count),
        );
      }
      await storage.outbox.markSent(id);
      return null;
    }

    const error = response.error as RequestError;
    dispatch(writeChanged({ id, hasFailed: true }));
    await dispatch(reportFailure(queued, error));
    // An unfollow that has yet to succeed may make room for this follow.
    const isAwaitingUnfollow = getState().outbox.some(
      other =>
        other.write.type === 'unfollow' && other.hasFailed && !other.isSent,
    );
    const isRefused =
      hasErrorCode(error, 'invalid_request', 'not_found') ||
      (hasErrorCode(error, 'limit_reached') && !isAwaitingUnfollow);
    if (!isRefused) return error;
    await dispatch(handleRefusal(queued, error));
    await dispatch(removeWrites([id]));
    return null;
  };
}

/** A server error holds back only its own target's writes. Resolves to false if another error stopped them all. */
function sendWritesInOrder(): Thunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const failedKeys = new Set<string>();
    const findNextWrite = () =>
      getState().outbox.find(
        ({ isSent, write }) => !isSent && !failedKeys.has(getWriteKey(write)),
      );

    for (let queued = findNextWrite(); queued; queued = findNextWrite()) {
      const error = await dispatch(sendWrite(queued));
      if (!error) continue;
      if (
        !hasErrorCode(error, 'internal_error', 'unavailable', 'limit_reached')
      ) {
        return false;
      }
      failedKeys.add(getWriteKey(queued.write));
    }
    return true;
  };
}

/** Taps made during a stalled request share one attempt, rather than each waiting for its own timeout. */
export function sendQueuedWrites(): Thunk<Promise<boolean>> {
  return (dispatch, _getState, dependencies) => {
    dependencies.waitingDrain ??= dependencies.enqueueDrain(() => {
      dependencies.waitingDrain = undefined;
      return dispatch(sendWritesInOrder());
    });
    return dependencies.waitingDrain;
  };
}

/** Sends the queued writes, and refetches what they change. */
export function drainOutbox(): Thunk {
  return async (dispatch, _getState, { services }) => {
    try {
      if (await dispatch(sendQueuedWrites())) await dispatch(refetchData([]));
    } catch (error) {
      services.crashReporter.recordError(error as Error);
    }
  };
}
