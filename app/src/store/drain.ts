import type { Thunk } from '.';
import { api } from './api';
import { refetchData, removeWrites } from './refetch';
import { hasErrorCode, type RequestError } from './requestErrors';
import { writeChanged } from './slices/outbox';
import { handleRefusal, showFollowResult } from './writeResults';
import type { QueuedWrite } from './writes';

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

/** Resolves to false when `queued` must be retried later. */
function sendWrite(queued: QueuedWrite): Thunk<Promise<boolean>> {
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
      return true;
    }

    const error = response.error as RequestError;
    dispatch(writeChanged({ id, hasFailed: true }));
    await dispatch(reportFailure(queued, error));
    const isRefused = hasErrorCode(
      error,
      'invalid_request',
      'limit_reached',
      'not_found',
    );
    if (!isRefused) return false;
    await dispatch(handleRefusal(queued, error));
    await dispatch(removeWrites([id]));
    return true;
  };
}

/** Sends the queued writes in order. Resolves to false if it stopped at one that needs a retry. */
export function sendQueuedWrites(): Thunk<Promise<boolean>> {
  return (dispatch, getState, dependencies) => {
    const findNextWrite = () =>
      getState().outbox.find(queued => !queued.isSent);

    // Taps made during a stalled request share one attempt, rather than each waiting for its own timeout.
    dependencies.waitingDrain ??= dependencies.enqueueDrain(async () => {
      dependencies.waitingDrain = undefined;
      for (let queued = findNextWrite(); queued; queued = findNextWrite()) {
        if (!(await dispatch(sendWrite(queued)))) return false;
      }
      return true;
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
