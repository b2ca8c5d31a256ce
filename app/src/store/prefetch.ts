import { filmDetailSchema } from '@forereel/core';
import type { Thunk } from '.';
import { api, getFilmUrl } from './api';
import { isTransientError } from './requestErrors';
import { selectIsOutdatedPage } from './selectors';

const MAX_PAGE_AGE_MS = 12 * 60 * 60 * 1000;

/** Stores the pages of `filmIds` for offline use, one request at a time. */
export function prefetchFilmPages(
  filmIds: string[],
  signal: AbortSignal,
): Thunk {
  return async (dispatch, getState, { services, storage }) => {
    for (const id of filmIds) {
      const { userId } = getState().session;
      if (signal.aborted || !userId) return;
      const cached = await storage.responses.get(
        userId,
        getFilmUrl(id),
        filmDetailSchema,
      );
      if (
        cached &&
        services.clock.now().getTime() - cached.fetched_at < MAX_PAGE_AGE_MS &&
        !selectIsOutdatedPage(getState(), cached)
      ) {
        continue;
      }
      const { error } = await dispatch(
        api.endpoints.getFilm.initiate(id, {
          forceRefetch: true,
          subscribe: false,
        }),
      );
      if (isTransientError(error)) return;
    }
    await storage.responses.prune();
  };
}
