import {
  type FilmDetail,
  type Filmography,
  type FilmSummary,
  isCountdownKind,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '..';
import { api } from '../api';
import type { Fetched } from '../storage';
import { selectCountry } from './account';
import { selectServerEntries } from './calendar';
import { selectServerFeedItems } from './feed';
import { selectServerLibrary } from './library';

const selectListedFilmsById = createSelector(
  [selectServerLibrary, selectServerFeedItems],
  (library, feedItems) => {
    const { follows = [], saved = [], hidden = [] } = library ?? {};
    const followedFilms = follows.flatMap(follow => follow.film ?? []);
    return new Map(
      [...followedFilms, ...saved, ...hidden, ...feedItems].map(film => [
        film.id,
        film,
      ]),
    );
  },
);

function contradictsLists(state: RootState, film: FilmSummary) {
  const listed = selectListedFilmsById(state).get(film.id);
  const fields = [
    'release',
    'digital_date',
    'status',
    'tickets_on_sale',
  ] as const;
  return (
    listed !== undefined &&
    fields.some(field => !shallowEqual(listed[field], film[field]))
  );
}

function contradictsCalendar(state: RootState, film: FilmDetail) {
  const reminderTimes = film.reminders.map(reminder => reminder.at);
  const localDates = film.local_dates.map(({ date }) => date);
  return selectServerEntries(state)
    .filter(entry => entry.film_id === film.id)
    .some(
      ({ type, date, next_reminder }) =>
        (type === 'rerelease' && !localDates.includes(date)) ||
        (next_reminder && !reminderTimes.includes(next_reminder.at)),
    );
}

/** Covers what no list shows, such as a film that left the feed on being cancelled. */
function predatesNews(state: RootState, film: Fetched<FilmDetail>) {
  return api.util
    .selectCachedArgsForQuery(state, 'getAlerts')
    .flatMap(
      args =>
        api.endpoints.getAlerts.select(args)(state).data?.pages[0]?.items ?? [],
    )
    .some(
      ({ film_id, kind, fire_at }) =>
        film_id === film.id &&
        !isCountdownKind(kind) &&
        Date.parse(fire_at) > film.fetched_at + state.settings.clockOffsetMs,
    );
}

/** Whether `response` is the page of a film, person or studio that disagrees with the rest of the app. */
export function selectIsOutdatedPage(state: RootState, response: Fetched) {
  const page = response as Fetched<FilmDetail | Filmography>;
  const isForOtherCountry = page.country !== selectCountry(state);
  if ('cast' in page) {
    return (
      isForOtherCountry ||
      contradictsLists(state, page) ||
      contradictsCalendar(state, page) ||
      predatesNews(state, page)
    );
  }
  if (!('past' in page)) return false;
  return (
    isForOtherCountry ||
    [...page.upcoming, ...page.past].some(film => contradictsLists(state, film))
  );
}
