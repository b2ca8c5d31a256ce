import type { SearchQuery, SearchResults } from '@forereel/core';
import type { ServerContext } from '../context';
import { listCachedFilms } from '../films/filmCache';
import { toFilmSummary } from '../films/summary';
import type { Viewer } from '../http/types';
import { listCachedPeople, listCachedStudios } from '../profiles/summaryCache';
import { getSearchIndex } from './indexing/searchIndex';
import { findPages } from './query/pages';

export async function searchCatalogue(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<SearchResults> {
  const index = getSearchIndex(context.db);
  const segments = await index.getSegments(viewer.catalogueVersion);
  const { ids, ...ranking } = findPages(segments, query);
  const [people, studios, films] = await Promise.all([
    listCachedPeople(context, viewer, ids.people),
    listCachedStudios(context, viewer, ids.studios),
    listCachedFilms(context, viewer, ids.films),
  ]);
  return {
    people,
    studios,
    films: films.map(({ row, schedule }) =>
      toFilmSummary(context.config, viewer, row, schedule),
    ),
    ...ranking,
  };
}
