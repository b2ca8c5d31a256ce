import type { CalendarEntry, FilmDetail, ReminderKind } from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { api } from '../api';
import { getTargetKey } from '../writes';
import { selectServerEntries } from './calendar';
import { selectFeedQuery, selectServerFeedItems } from './feed';
import {
  selectFlaggedFilmIds,
  selectFollowsByKey,
  selectServerLibrary,
} from './library';
import { hasAlertingLink } from './membership';
import { REUSE_EQUAL_RESULT } from './memoization';

const selectRemindersQuery = api.endpoints.getReminders.select();

/** A saved film that neither the feed nor the calendar has is not linked. */
const selectLinksByFilmId = createSelector(
  [
    (state: RootState) => selectServerLibrary(state)?.saved,
    selectServerFeedItems,
    selectServerEntries,
  ],
  (saved, items, entries) =>
    new Map<string, CalendarEntry['links']>(
      saved && [
        ...saved.map(({ id }): [string, []] => [id, []]),
        ...items.map(({ id, links }) => [id, links] as const),
        ...entries.map(({ film_id, links }) => [film_id, links] as const),
      ],
    ),
);

/** Tells whether a reminder in a cached response survives the writes that the server has yet to see. */
const selectReminderPredicate = createSelector(
  [selectLinksByFilmId, selectFollowsByKey, selectFlaggedFilmIds],
  (linksByFilmId, followsByKey, { saved, hidden }) =>
    (filmId: string, kind: ReminderKind) => {
      if (hidden.has(filmId)) return false;
      if (kind === 'digital' && saved.has(filmId)) return true;
      const links = linksByFilmId.get(filmId);
      return !links || hasAlertingLink(filmId, links, followsByKey);
    },
);

export function selectFilmReminders(
  state: RootState,
  { id, reminders }: FilmDetail,
) {
  return reminders.filter(({ kind }) =>
    selectReminderPredicate(state)(id, kind),
  );
}

/** The server's reminders that agree with the phone's screens. Undefined until they are loaded. */
export const selectReminders = createSelector(
  [
    (state: RootState) => selectRemindersQuery(state).data,
    (state: RootState) => selectFeedQuery(state).data?.fetched_at ?? 0,
    selectServerFeedItems,
    selectReminderPredicate,
  ],
  (reminders, feedTime, feedItems, isActive) =>
    reminders?.items.filter(({ film_id, kind, release_date }) => {
      // The connection can drop after the feed has arrived and before the reminders have.
      const hasMoved =
        release_date &&
        feedTime > reminders.fetched_at &&
        release_date !==
          feedItems.find(item => item.id === film_id)?.theatrical_date;
      return !hasMoved && isActive(film_id, kind);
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
