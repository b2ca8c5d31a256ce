import type { SearchGroup, SearchQuery, SearchResults } from '@forereel/core';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectFilmSummaries, toFilmSummary } from '../films/summary';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import {
  selectPersonSummaries,
  selectStudioSummaries,
  toPersonSummary,
  toStudioSummary,
} from '../profiles/summaries';
import { getSearchIndex, LATEST_REVISION } from './indexing/searchIndex';
import type { Segment } from './indexing/segment';
import { findMatches } from './query/findMatches';

const GROUPS = {
  people: { type: 'person', previewSize: 5 },
  studios: { type: 'studio', previewSize: 3 },
  films: { type: 'film', previewSize: 6 },
} as const;
const PAGE_SIZE = 20;
const MAX_RESULTS = 1000;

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

function findPages(segments: Segment[], { q, group, offset }: SearchQuery) {
  const getPageSize = (name: SearchGroup) =>
    group ? PAGE_SIZE : GROUPS[name].previewSize;
  const isRequested = (name: SearchGroup) => (group ?? name) === name;
  // The best match of each group decides which guesses are kept, so every page needs them.
  const getCount = (name: SearchGroup) =>
    isRequested(name)
      ? Math.min(offset + getPageSize(name) + 1, MAX_RESULTS)
      : 1;
  const matches = findMatches(segments, q, {
    person: getCount('people'),
    studio: getCount('studios'),
    film: getCount('films'),
  });
  const getPage = (name: SearchGroup) =>
    toPage(
      matches
        .filter(match => isRequested(name) && match.type === GROUPS[name].type)
        .slice(offset),
      offset,
      getPageSize(name),
    );
  return {
    people: getPage('people'),
    studios: getPage('studios'),
    films: getPage('films'),
  };
}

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
  const pages = findPages(segments, query);
  const ids = mapValues(pages, page => page.items.map(match => match.id));
  const [top] = sortBy(
    Object.values(pages).flatMap(page => page.items),
    'isGuess',
    'score',
  );
  const [rows] = await loadSummaries(db, {
    country: viewer.country,
    today: viewer.today,
    ...ids,
  });
  const results: SearchResults = {
    top:
      top && query.offset === 0
        ? { target_type: top.type, target_id: top.id }
        : null,
    people: sortByIds(ids.people, rows?.people).map(row =>
      toPersonSummary(config, viewer, row),
    ),
    studios: sortByIds(ids.studios, rows?.studios).map(row =>
      toStudioSummary(config, viewer, row),
    ),
    films: sortByIds(ids.films, rows?.films).map(row =>
      toFilmSummary(config, viewer, row),
    ),
    next_offsets: mapValues(pages, page => page.next_offset),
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
