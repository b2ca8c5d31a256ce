import { feedSchema } from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { getFeed } from './feed';

export function registerFeedRoutes(api: Api, context: ServerContext) {
  api.get(
    '/feed',
    {
      schema: {
        summary: 'Coming Soon and Newly Released, whole',
        response: { 200: feedSchema },
      },
    },
    ({ viewer }) => getFeed(context, viewer),
  );
}
