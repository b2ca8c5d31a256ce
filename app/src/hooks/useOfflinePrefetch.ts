import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useServices } from '@/services/context';
import type { RootState } from '@/store';
import { api } from '@/store/api';
import { prefetchFilmPages } from '@/store/prefetch';
import { selectLibrary, selectNextFilms } from '@/store/selectors';
import { selectIsOffline } from '@/store/slices/device';
import { useStoreDispatch, useStoreSelector } from './useStore';

// Leaves the first seconds after a launch or a tap to the visible screen.
const PREFETCH_DELAY_MS = 1500;

function selectPrefetchFilmIds(state: RootState) {
  return [...selectNextFilms(state), ...selectLibrary(state).saved].map(
    film => film.id,
  );
}

/** Caches every tab's data and the likeliest film pages, whether or not they were opened. */
export function useOfflinePrefetch() {
  api.endpoints.getAccount.useQuerySubscription();
  api.endpoints.getLibrary.useQuerySubscription();
  api.endpoints.getFeed.useQuerySubscription();
  api.endpoints.getCalendar.useQuerySubscription();

  const { crashReporter } = useServices();
  const dispatch = useStoreDispatch();
  const filmIds = useStoreSelector(selectPrefetchFilmIds, shallowEqual);
  const isOffline = useStoreSelector(selectIsOffline);

  useEffect(() => {
    if (isOffline) return;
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
  }, [filmIds, isOffline, dispatch, crashReporter]);
}
