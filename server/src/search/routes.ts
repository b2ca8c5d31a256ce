import {
  searchQuerySchema,
  searchResultsSchema,
  suggestionsSchema,
} from '@forereel/core';
import type { ServerContext } from '../context';
import type { Api } from '../http/types';
import { DictionaryCache } from './dictionary/cache';
import { searchCatalogue } from './search';
import { getSuggestions } from './suggestions/suggestions';

export function registerSearchRoutes(api: Api, context: ServerContext) {
  const dictionaryCache = new DictionaryCache(context.db);
  api.addHook('onListen', () => dictionaryCache.refresh());

  api.get(
    '/search',
    {
      schema: {
        summary: 'People, studios and films that match a query, best first',
        querystring: searchQuerySchema,
        response: { 200: searchResultsSchema },
      },
    },
    ({ viewer, query }) =>
      dictionaryCache.runWithLatest(dictionaries =>
        searchCatalogue(context, dictionaries, viewer, query),
      ),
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
