import type { SearchGroup, SearchQuery, SearchResults } from '@forereel/core';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import {
  PERSON,
  type PersonRow,
  type ProfileRow,
  STUDIO,
} from '../profiles/summaries';
import type { Dictionaries } from './dictionary/cache';
import { planSearch } from './query/plan';
import { splitWords } from './text/words';

const GROUPS = {
  people: { type: 'person', previewSize: 5 },
  studios: { type: 'studio', previewSize: 3 },
  films: { type: 'film', previewSize: 6 },
} as const;
const PAGE_SIZE = 20;
const MAX_RESULTS = 1000;
const MAX_QUERY_WORDS = 16;
const MAX_QUERY_TYPOS = 3;

export async function searchCatalogue(
  context: ServerContext,
  dictionaries: Dictionaries,
  viewer: Viewer,
  query: SearchQuery,
  maxTypoCount = 1,
): Promise<SearchResults> {
  const { db, config } = context;
  const { offset } = query;
  const words = splitWords(query.q).slice(0, MAX_QUERY_WORDS);

  async function findPage<Row>(
    group: SearchGroup,
    selectSummary: (
      id: Expression<unknown>,
      viewer: Viewer,
    ) => RawBuilder<unknown>,
  ) {
    const { type, previewSize } = GROUPS[group];
    const isRequested = (query.group ?? group) === group;
    const tiers = isRequested
      ? planSearch(type, words, dictionaries[type], maxTypoCount)
      : [];
    if (tiers.length === 0) {
      return { items: [], next_offset: null, hasMatch: false };
    }

    const pageSize = query.group ? PAGE_SIZE : previewSize;
    const resultLimit = Math.min(offset + pageSize + 1, MAX_RESULTS);
    // The first match is always selected, to tell a page past the end from no match at all.
    const { rows } = await sql<Row>`
      select summary.*
      from find_matches(${type}, ${JSON.stringify(tiers)}, ${resultLimit}) with ordinality as found (id, rank)
      cross join lateral ${selectSummary(sql`found.id`, viewer)} summary
      where found.rank > ${offset} or found.rank = 1
      order by found.rank
    `.execute(db);
    const page = toPage(offset > 0 ? rows.slice(1) : rows, offset, pageSize);
    return { ...page, hasMatch: rows.length > 0 };
  }

  const [people, studios, films] = await Promise.all([
    findPage<PersonRow>('people', PERSON.selectSummary),
    findPage<ProfileRow>('studios', STUDIO.selectSummary),
    findPage<FilmSummaryRow>('films', selectFilmSummary),
  ]);
  const hasMatch = people.hasMatch || studios.hasMatch || films.hasMatch;
  if (!hasMatch && maxTypoCount < MAX_QUERY_TYPOS) {
    return searchCatalogue(
      context,
      dictionaries,
      viewer,
      query,
      maxTypoCount + 1,
    );
  }
  return {
    people: people.items.map(row => PERSON.toSummary(config, viewer, row)),
    studios: studios.items.map(row => STUDIO.toSummary(config, viewer, row)),
    films: films.items.map(row => toFilmSummary(config, row)),
    next_offsets: {
      people: people.next_offset,
      studios: studios.next_offset,
      films: films.next_offset,
    },
  };
}
