import {
  filmographyQuerySchema,
  idParamsSchema,
  personDetailSchema,
  studioDetailSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { PERSON, STUDIO } from './summaries';
import { getProfile } from './profile';

export function registerProfileRoutes(api: Api, context: ServerContext) {
  api.get(
    '/people/:id',
    {
      schema: {
        summary: 'A person with their upcoming films and a page of past ones',
        params: idParamsSchema,
        querystring: filmographyQuerySchema,
        response: { 200: personDetailSchema },
      },
    },
    ({ viewer, params, query }) =>
      getProfile(context, viewer, PERSON, { ...params, ...query }),
  );

  api.get(
    '/studios/:id',
    {
      schema: {
        summary: 'A studio with its upcoming films and a page of past ones',
        params: idParamsSchema,
        querystring: filmographyQuerySchema,
        response: { 200: studioDetailSchema },
      },
    },
    ({ viewer, params, query }) =>
      getProfile(context, viewer, STUDIO, { ...params, ...query }),
  );
}
