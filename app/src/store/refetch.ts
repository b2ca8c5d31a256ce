import clamp from 'lodash/clamp';
import type { Thunk } from '.';
import { ALL_TAGS, api } from './api';
import { selectHasCurrentLists, selectSyncStatus } from './selectors';
import { writesRemoved } from './slices/outbox';
import { clockOffsetMeasured } from './slices/settings';

type Tag = (typeof ALL_TAGS)[number];

const USER_TAGS = ALL_TAGS.filter(tag => tag !== 'Catalogue');
const FORCED = { forceRefetch: true, subscribe: false };

export function removeWrites(ids: string[]): Thunk {
  return (dispatch, _getState, { storage }) => {
    dispatch(writesRemoved(ids));
    return storage.outbox.remove(ids);
  };
}

/** Loops, because a query that is invalidated in flight starts again when it settles. */
export function waitForQueries(): Thunk {
  return async dispatch => {
    const listRunning = () => dispatch(api.util.getRunningQueriesThunk());
    while (listRunning().length > 0) await Promise.all(listRunning());
  };
}

/**
 * Refetches the library, feed, calendar, reminders, inbox and film pages together, with
 * whatever else has one of `tags`, and drops the sent writes that they then include.
 */
export function refetchData(tags: readonly Tag[]): Thunk {
  return async (dispatch, getState) => {
    const { getAccount, getLibrary, getFeed, getCalendar } = api.endpoints;
    const sentIds = getState()
      .outbox.filter(queued => queued.isSent)
      .map(queued => queued.id);
    dispatch(
      api.util.invalidateTags(['Library', 'Releases', 'Alerts', ...tags]),
    );
    // Invalidation refetches only what a screen shows, and these are needed regardless.
    dispatch(getLibrary.initiate(undefined, FORCED));
    dispatch(getFeed.initiate(undefined, FORCED));
    dispatch(getCalendar.initiate(undefined, FORCED));
    if (tags.includes('Account')) {
      dispatch(getAccount.initiate(undefined, FORCED));
    }
    await dispatch(waitForQueries());
    if (sentIds.length > 0 && selectHasCurrentLists(getState())) {
      await dispatch(removeWrites(sentIds));
    }
  };
}

/** Reads the server's change markers and its clock. Resolves to whether the server answered. */
export function fetchSyncStatus(): Thunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const startTime = services.clock.now().getTime();
    const { isSuccess, data } = await dispatch(
      api.endpoints.getSyncStatus.initiate(undefined, FORCED),
    );
    if (isSuccess) {
      // The server read its clock at some point during the request, so a slow one only bounds the offset.
      const serverTime = Date.parse(data.server_time);
      const offsetMs = clamp(
        getState().settings.clockOffsetMs,
        serverTime - services.clock.now().getTime(),
        serverTime - startTime,
      );
      dispatch(clockOffsetMeasured(offsetMs));
    }
    return isSuccess;
  };
}

/** Refetches only if a change marker has moved, so it is cheap enough to poll. */
export function checkForChanges(): Thunk {
  return async (dispatch, getState) => {
    const previous = selectSyncStatus(getState());
    await dispatch(fetchSyncStatus());
    const current = selectSyncStatus(getState());
    if (current?.catalogue_version !== previous?.catalogue_version) {
      await dispatch(refetchData(ALL_TAGS));
    } else if (current?.user_version !== previous?.user_version) {
      await dispatch(refetchData(USER_TAGS));
    }
  };
}

/** Replaces the stored responses with the server's. Offline it keeps them, as they are all there is. */
export function discardCache(): Thunk {
  return async (dispatch, getState, { storage }) => {
    const { userId } = getState().session;
    if (!userId || !(await dispatch(fetchSyncStatus()))) return;
    await storage.responses.clear(userId);
    await dispatch(refetchData(ALL_TAGS));
  };
}
