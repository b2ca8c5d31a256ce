import {
  MAX_ID_LENGTH,
  MAX_WATCHLIST_BYTES,
  MAX_WATCHLIST_ROWS,
  WATCHLIST_SIZE_MESSAGE,
  watchlistPreviewSchema,
  watchlistResultSchema,
  watchlistWriteSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import { ApiError, handleError } from '../http/errors';
import type { Api } from '../http/types';
import { exportLibrary } from './export';
import { previewWatchlist } from './preview';
import { saveWatchlist } from './save';

/** Takes a scope of its own, so that no other route accepts a binary body. */
function registerPreviewRoute(scope: Api, { db }: ServerContext) {
  scope.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  scope.post(
    '/watchlist/preview',
    {
      bodyLimit: MAX_WATCHLIST_BYTES,
      errorHandler(error, request, reply) {
        if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
          error.message = WATCHLIST_SIZE_MESSAGE;
        }
        handleError(error, request, reply);
      },
      schema: {
        summary: 'Match a Letterboxd, IMDb or Forereel export, storing nothing',
        description:
          "The body is the file's bytes, as application/octet-stream.",
        response: { 200: watchlistPreviewSchema },
      },
    },
    ({ body = Buffer.alloc(0) }) => {
      if (!Buffer.isBuffer(body)) {
        throw new ApiError(
          'invalid_request',
          'Send the file with the content type application/octet-stream.',
        );
      }
      return previewWatchlist(db, body);
    },
  );
}

export function registerWatchlistRoutes(api: Api, context: ServerContext) {
  api.register(async scope => registerPreviewRoute(scope, context));

  api.post(
    '/watchlist',
    {
      bodyLimit: MAX_WATCHLIST_ROWS * MAX_ID_LENGTH,
      schema: {
        summary: 'Save many films',
        body: watchlistWriteSchema,
        response: { 200: watchlistResultSchema },
      },
    },
    ({ viewer, body }) => saveWatchlist(context, viewer, body),
  );

  api.get(
    '/library/export',
    { schema: { summary: 'Follows, saved films and hidden films as CSV' } },
    async ({ viewer }, reply) =>
      reply
        .type('text/csv; charset=utf-8')
        .send(await exportLibrary(context.db, viewer.userId)),
  );
}
