import {
  buildFeed,
  FALLBACK_COUNTRY,
  type FeedItem,
  formatReason,
  FREE_LIMITS,
  getLastDay,
  isUpcoming,
  type Library,
  type Settings,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import merge from 'lodash/merge';
import { shallowEqual } from 'react-redux';
import type { RootState } from '.';
import { api } from './api';
import { applyWrite, getTargetKey } from './writes';

const EMPTY_LIBRARY: Library = {
  follows: [],
  saved: [],
  hidden: [],
  updated_at: null,
};

const NEAR_LIMIT_MARGIN = 3;
const NEXT_FILM_COUNT = 10;

// Most writes leave a list as it was, and then nothing is sorted or drawn again.
const REUSE_EQUAL_RESULT = {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

const selectCalendarQuery = api.endpoints.getCalendar.select();
const selectLibraryQuery = api.endpoints.getLibrary.select();
const selectFeedQuery = api.endpoints.getFeed.select();

const selectServerLibrary = (state: RootState) =>
  selectLibraryQuery(state).data;
const selectToday = (state: RootState) => state.device.today;

export const selectAccount = (state: RootState) => state.settings.account;
export const selectFilmSort = (state: RootState) => state.settings.filmSort;
export const selectIsPro = (state: RootState) =>
  selectAccount(state)?.entitlement.tier === 'pro';

export const selectSettings = createSelector(
  [selectAccount, (state: RootState) => state.settings.pendingUpdates],
  (account, updates): Settings | null =>
    account && merge({}, account.settings, ...Object.values(updates)),
);

export const selectDateLocale = createSelector(
  [(state: RootState) => selectAccount(state)?.settings.country, selectToday],
  (country, today) => ({ country: country ?? FALLBACK_COUNTRY, today }),
);

/** The server's library with the outbox applied. Every screen reads this, so all agree. */
export const selectLibrary = createSelector(
  [selectServerLibrary, (state: RootState) => state.outbox],
  (library, outbox) =>
    outbox.reduce<Library>(
      (result, { write }) => applyWrite(result, write),
      library ?? EMPTY_LIBRARY,
    ),
);

const selectFollows = (state: RootState) => selectLibrary(state).follows;

export const selectFollowsByKey = createSelector(
  [selectFollows],
  follows => new Map(follows.map(follow => [getTargetKey(follow), follow])),
);

export const selectFollowCounts = createSelector([selectFollows], follows => ({
  follows: follows.length,
  studios: follows.filter(follow => follow.target_type === 'studio').length,
}));

export const selectIsNearLimit = (state: RootState) =>
  !selectIsPro(state) &&
  selectFollows(state).length >= FREE_LIMITS.follows - NEAR_LIMIT_MARGIN;

export const selectFlaggedFilmIds = createSelector(
  [selectLibrary],
  ({ saved, hidden }) => ({
    saved: new Set(saved.map(film => film.id)),
    hidden: new Set(hidden.map(film => film.id)),
  }),
);

/** The server's feed items, each without the links that local writes have removed. */
const selectFeedItems = createSelector(
  [
    (state: RootState) => selectFeedQuery(state).data,
    (state: RootState) => selectServerLibrary(state) !== undefined,
    selectFollowsByKey,
  ],
  (feed, hasLibrary, followsByKey) => {
    const items = feed ? [...feed.coming_soon, ...feed.newly_released] : [];
    if (!hasLibrary) return items;
    return items.map((item): FeedItem => {
      const links = item.links.filter(link => {
        const follow = followsByKey.get(getTargetKey(link));
        return (
          follow &&
          (!follow.roles || !link.role || follow.roles.includes(link.role))
        );
      });
      if (links.length === item.links.length) return item;
      return {
        ...item,
        links,
        reason: links[0] ? formatReason(links[0]) : item.reason,
      };
    });
  },
);

/** Films that cached responses still list although the user has hidden or unfollowed them. */
export const selectExcludedFilmIds = createSelector(
  [selectFeedItems, selectFlaggedFilmIds],
  (items, { hidden }) =>
    new Set([
      ...hidden,
      ...items.filter(item => item.links.length === 0).map(item => item.id),
    ]),
);

const selectVisibleFeedItems = createSelector(
  [selectFeedItems, selectExcludedFilmIds],
  (items, excludedIds) => items.filter(item => !excludedIds.has(item.id)),
  REUSE_EQUAL_RESULT,
);

export const selectFeed = createSelector(
  [selectVisibleFeedItems, selectToday, selectFilmSort],
  buildFeed<FeedItem>,
);

/** The soonest upcoming films. The server sends them in date order. */
export const selectNextFilms = createSelector(
  [selectVisibleFeedItems, selectToday],
  (items, today) =>
    items.filter(item => isUpcoming(item, today)).slice(0, NEXT_FILM_COUNT),
);

export const selectCalendarEntries = createSelector(
  [
    (state: RootState) => selectCalendarQuery(state).data?.items,
    selectExcludedFilmIds,
    selectToday,
  ],
  (entries, excludedIds, today) =>
    (entries ?? []).filter(
      entry =>
        !excludedIds.has(entry.film_id) && getLastDay(entry.date) >= today,
    ),
  REUSE_EQUAL_RESULT,
);
