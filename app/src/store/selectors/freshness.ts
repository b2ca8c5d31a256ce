import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { ALL_TAGS, api, DEVICE_CACHE_KEY } from '../api';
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

/** Counts only what a sync refetches. A failed next page, which has a direction, has its list's own Retry. */
const selectHasFailedTaggedQuery = createSelector(
  [(state: RootState) => state.api],
  apiState =>
    api.util
      .selectInvalidatedBy({ api: apiState }, ALL_TAGS)
      .some(({ queryCacheKey }) => {
        const query = apiState.queries[queryCacheKey];
        return (
          query &&
          isTransientError(query.error) &&
          !('direction' in query && query.direction)
        );
      }),
);

export const selectHasFailedQuery = (state: RootState) =>
  isTransientError(selectSyncQuery(state).error) ||
  selectHasFailedTaggedQuery(state);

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
