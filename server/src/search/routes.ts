import {
  searchQuerySchema,
  searchResultsSchema,
  suggestionsSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { getSearchIndex } from './indexing/searchIndex';
import { searchCatalogue } from './search';
import { getSuggestions } from './suggestions/suggestions';

export function registerSearchRoutes(api: Api, context: ServerContext) {
  api.addHook('onListen', async () => {
    await getSearchIndex(context.db).getSegments();
  });

  api.get(
    '/search',
    {
      schema: {
        summary: 'People, studios and films that match a query, best first',
        querystring: searchQuerySchema,
        response: { 200: searchResultsSchema },
      },
    },
    ({ viewer, query }) => searchCatalogue(context, viewer, query),
  );

  api.get(
    '/suggestions',
    {
      schema: {
        summary: 'People and studios worth following',
        response: { 200: suggestionsSchema },
      },
    },
    ({ viewer }) => getSuggestions(context, viewer),
  );
}
