import {
  filmographyQuerySchema,
  idParamsSchema,
  personDetailSchema,
  personQuerySchema,
  studioDetailSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { getPersonPage } from './person';
import { getStudioPage } from './studio';

export function registerProfileRoutes(api: Api, context: ServerContext) {
  api.get(
    '/people/:id',
    {
      schema: {
        summary: 'A person with their upcoming films and a page of past ones',
        params: idParamsSchema,
        querystring: personQuerySchema,
        response: { 200: personDetailSchema },
      },
    },
    ({ viewer, params, query }) =>
      getPersonPage(context, viewer, { ...params, ...query }),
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
      getStudioPage(context, viewer, { ...params, ...query }),
  );
}
