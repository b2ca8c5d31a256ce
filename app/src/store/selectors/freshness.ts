import {
  type FilmDetail,
  type Filmography,
  type FilmSummary,
  isCountdownKind,
} from '@forereel/core';
import { createSelector } from '@reduxjs/toolkit';
import get from 'lodash/get';
import { shallowEqual } from 'react-redux';
import type { RootState } from '..';
import { api, DEVICE_CACHE_KEY } from '../api';
import { isTransientError } from '../requestErrors';
import type { Fetched } from '../storage';
import { selectCountry } from './account';
import { selectCalendarQuery } from './calendar';
import { selectFeedQuery, selectServerFeedItems } from './feed';
import { selectLibraryQuery, selectServerLibrary } from './library';

const selectSyncQuery = api.endpoints.getSyncStatus.select();
export const selectDeviceMutation =
  api.endpoints.setDevice.select(DEVICE_CACHE_KEY);

/** Undefined until the server has answered once since launch. */
export const selectSyncStatus = (state: RootState) =>
  selectSyncQuery(state).data;

export const selectHasCurrentLists = (state: RootState) =>
  [selectLibraryQuery, selectFeedQuery, selectCalendarQuery].every(
    selectQuery => selectQuery(state).isSuccess,
  );

/** A failed next page, which has a direction, is left to its list's own Retry. */
export const selectHasFailedQuery = createSelector(
  [(state: RootState) => state.api.queries],
  queries =>
    Object.values(queries).some(
      query => isTransientError(query?.error) && !get(query, 'direction'),
    ),
);

export const selectNeedsRetry = (state: RootState) =>
  !state.device.isServerReachable ||
  selectHasFailedQuery(state) ||
  isTransientError(selectDeviceMutation(state).error) ||
  state.outbox.some(queued => queued.hasFailed);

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

/** Covers what no list shows, such as a re-release, or a film that left the feed on being cancelled. */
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
      predatesNews(state, page)
    );
  }
  if (!('past' in page)) return false;
  return (
    isForOtherCountry ||
    [...page.upcoming, ...page.past].some(film => contradictsLists(state, film))
  );
}
