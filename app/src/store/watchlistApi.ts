import type {
  WatchlistPreview,
  WatchlistResult,
  WatchlistWrite,
} from '@forereel/core';
import { api } from './api';

const UPLOAD_TIMEOUT_MS = 120_000;

export const watchlistApi = api.injectEndpoints({
  endpoints: build => ({
    previewWatchlist: build.mutation<WatchlistPreview, ArrayBuffer>({
      query: body => ({
        method: 'POST',
        url: '/watchlist/preview',
        headers: { 'content-type': 'application/octet-stream' },
        body,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
    saveWatchlist: build.mutation<WatchlistResult, WatchlistWrite>({
      query: body => ({ method: 'POST', url: '/watchlist', body }),
      invalidatesTags: ['Library', 'Releases'],
    }),
    exportLibrary: build.mutation<string, void>({
      query: () => ({
        url: '/library/export',
        responseHandler: 'content-type',
      }),
    }),
  }),
});
