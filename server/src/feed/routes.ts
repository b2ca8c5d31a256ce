import { feedSchema, hiddenQuerySchema } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { getFeed } from './feed';

export function registerFeedRoutes(api: Api, context: ServerContext) {
  api.get(
    '/feed',
    {
      schema: {
        summary: 'Coming Soon and Newly Released, whole',
        querystring: hiddenQuerySchema,
        response: { 200: feedSchema },
      },
    },
    ({ viewer, query }) => getFeed(context, viewer, query),
  );
}
