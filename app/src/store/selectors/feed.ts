import {
  buildFeed,
  compareText,
  type FeedItem,
  formatReason,
  isUpcoming,
  sortFilms,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { shallowEqual } from 'react-redux';
import type { RootState } from '..';
import { api } from '../api';
import { selectActivePreview } from '../slices/feedPreview';
import { selectFilmSort, selectToday } from './account';
import {
  selectFlaggedFilmIds,
  selectFollowsByKey,
  selectHasLibrary,
  selectQueuedFilms,
} from './library';
import { listCurrentLinks } from './membership';
import { REUSE_EQUAL_RESULT } from './memoization';

const MAX_NEWS_COUNT = 10;

export const selectFeedQuery = api.endpoints.getFeed.select();
const selectServerFeed = (state: RootState) => selectFeedQuery(state).data;

/** Includes the hidden films, once there is a library to say which they are. */
export const selectServerFeedItems = createSelector(
  [selectServerFeed, selectHasLibrary],
  (feed, hasLibrary) =>
    feed
      ? [
          ...feed.coming_soon,
          ...feed.newly_released,
          ...((hasLibrary && feed.hidden) || []),
        ]
      : [],
  REUSE_EQUAL_RESULT,
);

/** The server's items and the queued films, with the links that the phone's follows give them. */
const selectFeedItems = createSelector(
  [
    selectServerFeedItems,
    selectQueuedFilms,
    selectHasLibrary,
    selectFollowsByKey,
  ],
  (serverItems, queuedFilms, hasLibrary, followsByKey) => {
    if (!hasLibrary) return [...serverItems];
    const queuedItems = queuedFilms.map((film): FeedItem => ({
      ...film,
      reason: '',
      links: [],
      news: null,
    }));
    return uniqBy([...serverItems, ...queuedItems], 'id').flatMap(item => {
      const links = listCurrentLinks(item.id, item.links, followsByKey);
      if (!links[0]) return [];
      return shallowEqual(links, item.links)
        ? item
        : { ...item, links, reason: formatReason(links[0]) };
    });
  },
);

const selectVisibleFeedItems = createSelector(
  [
    (state: RootState) =>
      selectActivePreview(state)?.items ?? selectFeedItems(state),
    selectFlaggedFilmIds,
  ],
  (items, { hidden }) => items.filter(item => !hidden.has(item.id)),
  REUSE_EQUAL_RESULT,
);

export const selectFeed = createSelector(
  [selectVisibleFeedItems, selectToday, selectFilmSort],
  buildFeed<FeedItem>,
);

/** The feed's films that have news, newest first. */
export const selectFeedNews = createSelector([selectFeed], feed =>
  [...feed.coming_soon, ...feed.newly_released]
    .flatMap(film => (film.news ? { film, ...film.news } : []))
    .sort((a, b) => compareText(b.at, a.at))
    .slice(0, MAX_NEWS_COUNT),
);

/** In date order, whatever the user's sort. */
export const selectUpcomingFeedItems = createSelector(
  [selectVisibleFeedItems, selectToday],
  (items, today) =>
    sortFilms(
      items.filter(item => isUpcoming(item, today)),
      'theatrical',
    ),
);
