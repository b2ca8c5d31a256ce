import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { api, DEVICE_CACHE_KEY } from '../api';
import { isTransientError } from '../requestErrors';
import { selectCalendarQuery } from './calendar';
import { selectFeedQuery } from './feed';
import { selectLibraryQuery } from './library';

const selectSyncQuery = api.endpoints.getSyncStatus.select();
export const selectDeviceMutation =
  api.endpoints.setDevice.select(DEVICE_CACHE_KEY);

/** Undefined until the server has answered once since launch. */
export const selectSyncStatus = (state: RootState) =>
  selectSyncQuery(state).data;

/** A failed next page, which has a direction, is left to its list's own Retry. */
export const selectHasFailedQuery = createSelector(
  [(state: RootState) => state.api.queries],
  queries =>
    Object.values(queries).some(
      query =>
        query &&
        isTransientError(query.error) &&
        !('direction' in query && query.direction),
    ),
);

export const selectHasCurrentLists = (state: RootState) =>
  !selectHasFailedQuery(state) &&
  [selectLibraryQuery, selectFeedQuery, selectCalendarQuery].every(
    selectQuery => selectQuery(state).isSuccess,
  );

export const selectNeedsRetry = (state: RootState) =>
  !state.device.isServerReachable ||
  selectHasFailedQuery(state) ||
  isTransientError(selectDeviceMutation(state).error) ||
  state.outbox.some(queued => queued.hasFailed);
