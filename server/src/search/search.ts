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
import type { Segment } from './indexing/segment';
import { findPages } from './query/pages';

type SummaryParameters = Record<SearchGroup, string[]> &
  Pick<Viewer, 'country' | 'today'>;

const loadSummaries = compileQuery(
  ({
    people,
    studios,
    films,
    country,
    today,
  }: Placeholders<SummaryParameters>) =>
    queryBuilder.selectNoFrom(({ fn }) => [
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
    ]),
);

function sortByIds<Row extends { id: string }>(
  ids: string[],
  rows: Row[] = [],
) {
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

async function searchSegments(
  { db, config }: ServerContext,
  segments: Segment[],
  viewer: Viewer,
  query: SearchQuery,
) {
  const { ids, ...ranking } = findPages(segments, query);
  const [rows] = await loadSummaries(db, {
    country: viewer.country,
    today: viewer.today,
    ...ids,
  });
  const results: SearchResults = {
    people: sortByIds(ids.people, rows?.people).map(row =>
      toPersonSummary(config, viewer, row),
    ),
    studios: sortByIds(ids.studios, rows?.studios).map(row =>
      toStudioSummary(config, viewer, row),
    ),
    films: sortByIds(ids.films, rows?.films).map(row =>
      toFilmSummary(config, viewer, row),
    ),
    ...ranking,
  };
  return { results, latestToken: rows?.token };
}

export async function searchCatalogue(
  context: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
) {
  const index = getSearchIndex(context.db);
  // The index is nearly always current, so the statement that reads the summaries also checks that.
  const { token, segments } = index.current;
  const { results, latestToken } = await searchSegments(
    context,
    segments,
    viewer,
    query,
  );
  if (latestToken === token) return results;
  return (
    await searchSegments(
      context,
      await index.getLatestSegments(),
      viewer,
      query,
    )
  ).results;
}
