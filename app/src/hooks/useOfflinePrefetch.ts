import { createSelector } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services/context';
import { api } from '@/store/api';
import { prefetchFilmPages } from '@/store/prefetch';
import {
  selectCountry,
  selectLibrary,
  selectUpcomingFeedItems,
} from '@/store/selectors';
import { selectIsOffline } from '@/store/slices/device';
import { useStoreDispatch, useStoreSelector } from './useStore';

// Leaves the first seconds after a launch or a tap to the visible screen.
const PREFETCH_DELAY_MS = 1500;
const MAX_UPCOMING_FILMS = 10;
// An imported watchlist can have thousands.
const MAX_SAVED_FILMS = 100;

/** A summary keeps its identity until it changes, and then its page must be checked again. */
const selectPrefetchFilms = createSelector(
  [selectUpcomingFeedItems, selectLibrary],
  (upcoming, { saved }) => [
    ...upcoming.slice(0, MAX_UPCOMING_FILMS),
    ...saved.slice(0, MAX_SAVED_FILMS),
  ],
);

/** Caches every tab's data and the likeliest film pages, whether or not they were opened. */
export function useOfflinePrefetch() {
  api.endpoints.getAccount.useQuerySubscription();
  api.endpoints.getLibrary.useQuerySubscription();
  api.endpoints.getFeed.useQuerySubscription();
  api.endpoints.getCalendar.useQuerySubscription();

  const { crashReporter } = useServices();
  const dispatch = useStoreDispatch();
  const films = useStoreSelector(selectPrefetchFilms, shallowEqual);
  const country = useStoreSelector(selectCountry);
  const isOffline = useStoreSelector(selectIsOffline);

  useEffect(() => {
    if (isOffline) return;
    const filmIds = films.map(film => film.id);
    const controller = new AbortController();
    const timer = setTimeout(
      () =>
        dispatch(prefetchFilmPages(filmIds, controller.signal)).catch(
          crashReporter.recordError,
        ),
      PREFETCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [films, country, isOffline, dispatch, crashReporter]);
}
