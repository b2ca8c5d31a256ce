import {
  type CalendarEntry,
  type FilmSummary,
  getLastDay,
  sortCalendarEntries,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '..';
import { api } from '../api';
import { selectToday } from './account';
import {
  selectFlaggedFilmIds,
  selectFollowsByKey,
  selectHasLibrary,
  selectQueuedFilms,
} from './library';
import { listCurrentLinks } from './membership';
import { REUSE_EQUAL_RESULT } from './memoization';

export const selectCalendarQuery = api.endpoints.getCalendar.select();

/** Includes the hidden films, once there is a library to say which they are. */
export const selectServerEntries = createSelector(
  [(state: RootState) => selectCalendarQuery(state).data, selectHasLibrary],
  (calendar, hasLibrary) =>
    calendar
      ? [...calendar.items, ...((hasLibrary && calendar.hidden) || [])]
      : [],
  REUSE_EQUAL_RESULT,
);

/** A summary gives only the cinema date. The film's other entries come with the next sync. */
function listSummaryEntries(film: FilmSummary): CalendarEntry[] {
  if (!film.theatrical_date || !film.release) return [];
  return [
    {
      id: `theatrical:${film.id}`,
      type: 'theatrical',
      date: film.theatrical_date,
      time: null,
      country: film.release.country,
      is_us_fallback: film.is_us_fallback,
      label: null,
      format: null,
      film_id: film.id,
      title: film.title,
      poster_thumbnail_url: film.poster_thumbnail_url,
      next_reminder: null,
      links: [],
    },
  ];
}

const selectAllEntries = createSelector(
  [selectServerEntries, selectQueuedFilms],
  (entries, queuedFilms) =>
    sortCalendarEntries([
      ...entries,
      ...queuedFilms
        .filter(film => !entries.some(entry => entry.film_id === film.id))
        .flatMap(listSummaryEntries),
    ]),
);

export const selectCalendarEntries = createSelector(
  [
    selectAllEntries,
    selectHasLibrary,
    selectFollowsByKey,
    selectFlaggedFilmIds,
    selectToday,
  ],
  (entries, hasLibrary, followsByKey, { hidden }, today) =>
    entries.filter(
      ({ film_id, links, date }) =>
        getLastDay(date) >= today &&
        !hidden.has(film_id) &&
        (!hasLibrary ||
          listCurrentLinks(film_id, links, followsByKey).length > 0),
    ),
  REUSE_EQUAL_RESULT,
);
