import type { FilmDetail } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { api } from '../api';
import { getTargetKey } from '../writes';
import { selectServerEntries } from './calendar';
import { selectFeedQuery, selectServerFeedItems } from './feed';
import {
  selectFlaggedFilmIds,
  selectFollowsByKey,
  selectHasLibrary,
} from './library';
import { hasAlertingLink } from './membership';
import { REUSE_EQUAL_RESULT } from './memoization';

const selectRemindersQuery = api.endpoints.getReminders.select();

/** Films that cached responses may still have reminders for, although they are hidden or no follow alerts. */
export const selectExcludedFilmIds = createSelector(
  [
    selectServerFeedItems,
    selectServerEntries,
    selectHasLibrary,
    selectFollowsByKey,
    selectFlaggedFilmIds,
  ],
  (items, entries, hasLibrary, followsByKey, { hidden }) => {
    const films = [
      ...items,
      ...entries.map(({ film_id, links }) => ({ id: film_id, links })),
    ];
    const silentIds = films
      .filter(
        ({ id, links }) =>
          hasLibrary && !hasAlertingLink(id, links, followsByKey),
      )
      .map(film => film.id);
    return new Set([...hidden, ...silentIds]);
  },
);

/** The server's reminders that agree with the phone's screens. Undefined until they are loaded. */
export const selectReminders = createSelector(
  [
    (state: RootState) => selectRemindersQuery(state).data,
    (state: RootState) => selectFeedQuery(state).data?.fetched_at ?? 0,
    selectServerFeedItems,
    selectExcludedFilmIds,
    selectFlaggedFilmIds,
  ],
  (reminders, feedTime, feedItems, excludedIds, { saved, hidden }) =>
    reminders?.items.filter(({ film_id, kind, release_date }) => {
      if (kind === 'digital' && saved.has(film_id)) return !hidden.has(film_id);
      // The connection can drop after the feed has arrived and before the reminders have.
      const hasMoved =
        release_date &&
        feedTime > reminders.fetched_at &&
        release_date !==
          feedItems.find(item => item.id === film_id)?.theatrical_date;
      return !hasMoved && !excludedIds.has(film_id);
    }),
  REUSE_EQUAL_RESULT,
);

function listPossibleLinks({ cast, crew, studios }: FilmDetail) {
  return [
    ...[...cast, ...crew].map(
      credit =>
        ({
          ...credit,
          target_type: 'person',
          target_id: credit.person_id,
        }) as const,
    ),
    ...studios.map(
      ({ id }) =>
        ({
          target_type: 'studio',
          target_id: id,
          role: null,
          minor_kind: null,
        }) as const,
    ),
  ];
}

/** Whether only following the film itself would make it send alerts. */
export function selectIsUnlinkedFilm(state: RootState, filmId: string) {
  const followsByKey = selectFollowsByKey(state);
  if (
    followsByKey.has(getTargetKey({ target_type: 'film', target_id: filmId }))
  ) {
    return false;
  }
  // A page that was opened by a merged id is cached under that id.
  const page = api.util
    .selectCachedArgsForQuery(state, 'getFilm')
    .map(id => api.endpoints.getFilm.select(id)(state).data)
    .find(film => film?.id === filmId);
  const links = page
    ? listPossibleLinks(page)
    : selectServerFeedItems(state).find(item => item.id === filmId)?.links;
  return links !== undefined && !hasAlertingLink(filmId, links, followsByKey);
}
