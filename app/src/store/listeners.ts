import {
  createListenerMiddleware,
  isAnyOf,
  isFulfilled,
  isRejectedWithValue,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RootState, ThunkDependencies } from '.';
import { api } from './api';
import { checkForChanges } from './refetch';
import type { RequestMeta } from './request';
import { hasErrorCode } from './requestErrors';
import { selectIsOutdatedPage, selectSyncStatus } from './selectors';
import { completeBlockedFollows } from './submitWrite';

/** Typed as one endpoint's, because RTK Query's helpers do not accept a union of endpoints. */
interface QueryActionMeta {
  baseQueryMeta?: RequestMeta;
  arg: { endpointName: 'getFilm'; originalArgs: string };
}

export function createListeners() {
  const { getAccount, claimPurchase, getFilm, getProfile } = api.endpoints;
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, ThunkDependencies, UnknownAction>
  >();

  // Revalidates every answer from SQLite, unless the first sync is still to do so.
  startListening({
    matcher: isFulfilled,
    effect(action, { dispatch, getState }) {
      const { baseQueryMeta, arg } = action.meta as QueryActionMeta;
      if (!baseQueryMeta?.isFromCache || !selectSyncStatus(getState())) return;
      const refetch = api.endpoints[arg.endpointName].initiate(
        arg.originalArgs,
        { forceRefetch: true, subscribe: false },
      );
      dispatch(refetch);
    },
  });

  // A page can hear of a change before the next poll does.
  startListening({
    matcher: getFilm.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      if (selectIsOutdatedPage(getState(), payload)) {
        dispatch(checkForChanges());
      }
    },
  });
  startListening({
    matcher: getProfile.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      if (payload.pages.some(page => selectIsOutdatedPage(getState(), page))) {
        dispatch(checkForChanges());
      }
    },
  });

  // RTK Query keeps a query's data after an error, which would show a removed page as alive.
  startListening({
    matcher: isRejectedWithValue(),
    effect({ payload, meta }: UnknownAction, { dispatch }) {
      const { endpointName, originalArgs } = (meta as QueryActionMeta).arg;
      const isPage = ['getFilm', 'getProfile'].includes(endpointName);
      if (!isPage || !hasErrorCode(payload, 'not_found')) return;
      dispatch(
        api.util.patchQueryData(endpointName, originalArgs, [
          { op: 'replace', path: [], value: undefined },
        ]),
      );
      dispatch(checkForChanges());
    },
  });

  startListening({
    matcher: isAnyOf(getAccount.matchFulfilled, claimPurchase.matchFulfilled),
    effect: (_action, { dispatch }) => dispatch(completeBlockedFollows()),
  });

  return middleware;
}
