import { filmDetailSchema, idParamsSchema } from '@forereel/core';
import type { ServerContext } from '../context';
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
