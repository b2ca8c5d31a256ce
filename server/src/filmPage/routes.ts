import {
  catalogueIdSchema,
  filmDetailSchema,
  idParamsSchema,
  targetTypeSchema,
} from '@forereel/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { getTargetName } from '../films/targets';
import { renderCard } from '../http/html';
import type { Api } from '../http/types';
import { getFilmPage } from './film';

export function registerFilmRoutes(api: Api, context: ServerContext) {
  api.get(
    '/films/:id',
    {
      schema: {
        summary: "A film's page, for the user's country",
        params: idParamsSchema,
        response: { 200: filmDetailSchema },
      },
    },
    ({ viewer, params }) => getFilmPage(context, viewer, params.id),
  );
}

/** Shared links are https because messaging apps do not make a custom scheme tappable. */
export function registerShareRoute(api: Api, { db, config }: ServerContext) {
  api.get(
    '/open/:target_type/:target_id',
    {
      schema: {
        summary: 'The page behind a shared link',
        params: z.object({
          target_type: targetTypeSchema,
          target_id: catalogueIdSchema,
        }),
      },
    },
    async ({ params }, reply) => {
      const page = renderCard({
        heading: await getTargetName(db, params),
        text: 'Follow on Forereel to hear about release dates, ticket sales and opening day.',
        action: {
          label: 'Open in Forereel',
          url: `${config.APP_URL}${params.target_type}/${encodeURIComponent(params.target_id)}`,
        },
      });
      return reply.type('text/html; charset=utf-8').send(page);
    },
  );
}
