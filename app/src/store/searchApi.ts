import type {
  DateLocale,
  SearchQuery,
  SearchResults,
  Suggestions,
} from '@forereel/core';
import { api } from './api';

/** Each screen has suggestions of its own, so that one cannot replace the rows of another. */
export type SuggestionsKey = DateLocale & { screen: string };

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    searchCatalogue: build.infiniteQuery<
      SearchResults,
      Omit<SearchQuery, 'offset'>,
      number
    >({
      infiniteQueryOptions: {
        initialPageParam: 0,
        // Only the requested group of a paged search has a next offset.
        getNextPageParam: ({ next_offsets }) =>
          next_offsets.people ?? next_offsets.studios ?? next_offsets.films,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/search',
        params: { ...queryArg, offset: pageParam },
      }),
      providesTags: ['Catalogue'],
      keepUnusedDataFor: 0,
    }),
    getSuggestions: build.query<Suggestions, SuggestionsKey>({
      query: () => ({ url: '/suggestions' }),
      // Loaded suggestions have no tag, so that no refresh moves them.
      providesTags: result => (result ? [] : ['Catalogue']),
      keepUnusedDataFor: 0,
    }),
  }),
});
