import type { SearchGroup, SearchQuery, SearchResults } from '@forereel/core';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectFilmSummaries, toFilmSummary } from '../films/summary';
import type { Viewer } from '../http/types';
import {
  selectPersonSummaries,
  selectStudioSummaries,
  toPersonSummary,
  toStudioSummary,
} from '../profiles/summaries';
import { getSearchIndex, LATEST_REVISION } from './indexing/searchIndex';
import { findPages } from './query/pages';

type SummaryParameters = Placeholders<
  Record<SearchGroup, string[]> & Pick<Viewer, 'country' | 'today'>
>;

const loadSummaries = compileQuery((values: SummaryParameters) => {
  const { people, studios, films, country, today } = values;
  return queryBuilder.selectNoFrom(({ fn }) => [
    LATEST_REVISION.select('token').as('token'),
    jsonArrayFrom(
      selectPersonSummaries(today).where('people.id', '=', fn.any(people)),
    ).as('people'),
    jsonArrayFrom(
      selectStudioSummaries(today).where('studios.id', '=', fn.any(studios)),
    ).as('studios'),
    jsonArrayFrom(
      selectFilmSummaries(country).where('films.id', '=', fn.any(films)),
    ).as('films'),
  ]);
});

function sortByIds<Row extends { id: string }>(ids: string[], rows: Row[]) {
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export async function searchCatalogue(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<SearchResults> {
  const { db, config } = context;
  const index = getSearchIndex(db);
  const { token, segments } = index;
  const { ids, ...ranking } = findPages(segments, query);
  const { country, today } = viewer;
  // The index is nearly always current, so the statement that reads the summaries also checks that.
  const [rows] = await loadSummaries(db, { country, today, ...ids });
  if (rows?.token !== token) {
    await index.getLatestSegments();
    return searchCatalogue(context, viewer, query);
  }
  return {
    people: sortByIds(ids.people, rows.people).map(row =>
      toPersonSummary(config, viewer, row),
    ),
    studios: sortByIds(ids.studios, rows.studios).map(row =>
      toStudioSummary(config, viewer, row),
    ),
    films: sortByIds(ids.films, rows.films).map(row =>
      toFilmSummary(config, viewer, row),
    ),
    ...ranking,
  };
}
