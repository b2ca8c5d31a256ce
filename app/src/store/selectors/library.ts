import {
  findExceededLimit,
  type Follow,
  FREE_LIMITS,
  type Library,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import type { RootState } from '..';
import { api } from '../api';
import { selectActivePreview } from '../slices/feedPreview';
import { applyWrite, getTargetKey } from '../writes';
import { selectIsPro } from './account';
import { REUSE_EQUAL_RESULT } from './memoization';

const EMPTY_LIBRARY: Library = {
  follows: [],
  saved: [],
  hidden: [],
  saved_offers: [],
  updated_at: null,
};

const NEAR_LIMIT_MARGIN = 3;

export const selectLibraryQuery = api.endpoints.getLibrary.select();
export const selectServerLibrary = (state: RootState) =>
  selectLibraryQuery(state).data;
export const selectHasLibrary = (state: RootState) =>
  selectServerLibrary(state) !== undefined;

/** The outbox without its delivery state, which changes no screen. */
export const selectWrites = createSelector(
  [(state: RootState) => state.outbox],
  outbox => outbox.map(queued => queued.write),
  REUSE_EQUAL_RESULT,
);

/** Counts follows, saves and hides. A user would not call reading an alert a change. */
export const selectUnsentWriteCount = (state: RootState) =>
  state.outbox.filter(({ isSent, write }) => !isSent && write.type !== 'read')
    .length;

/** The films of queued follows, which the server's feed and calendar may lack. */
export const selectQueuedFilms = createSelector(
  [selectWrites],
  writes =>
    uniqBy(
      writes.flatMap(
        write => (write.type === 'follow' && write.follow.film) || [],
      ),
      'id',
    ),
  REUSE_EQUAL_RESULT,
);

/** The server's library with the outbox applied. Every screen reads this, so all agree. */
export const selectLibrary = createSelector(
  [selectServerLibrary, selectWrites],
  (library, writes) =>
    writes.reduce<Library>(applyWrite, library ?? EMPTY_LIBRARY),
);

const selectFollows = (state: RootState) => selectLibrary(state).follows;

export const selectFollowsByKey = createSelector(
  [selectFollows],
  follows => new Map(follows.map(follow => [getTargetKey(follow), follow])),
);

function countFollows(follows: Follow[]) {
  return {
    follows: follows.length,
    studios: follows.filter(follow => follow.target_type === 'studio').length,
  };
}

export const selectFollowCounts = createSelector([selectFollows], countFollows);

export const selectIsNearLimit = (state: RootState) =>
  !selectIsPro(state) &&
  selectFollows(state).length >= FREE_LIMITS.follows - NEAR_LIMIT_MARGIN;

/** False for an account that a lapse of Pro has left over a free limit. */
export function selectCanRestoreFollow(state: RootState, follow: Follow) {
  const otherFollows = selectFollows(state).filter(other => other !== follow);
  return (
    selectIsPro(state) ||
    !findExceededLimit(countFollows(otherFollows), follow.target_type)
  );
}

export const selectFlaggedFilmIds = createSelector(
  [selectLibrary, selectActivePreview],
  ({ saved, hidden }, preview) => ({
    saved: new Set(preview?.savedFilmIds ?? saved.map(film => film.id)),
    hidden: new Set(hidden.map(film => film.id)),
  }),
);
