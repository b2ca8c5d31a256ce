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
import { planSearch } from './query/plan';
import { loadVocabularies } from './query/vocabulary';
import { PERSON, type PersonRow, type ProfileRow, STUDIO } from './summaries';
import { splitWords } from './text/words';

const GROUPS = {
  people: { type: 'person', previewSize: 5 },
  studios: { type: 'studio', previewSize: 3 },
  films: { type: 'film', previewSize: 6 },
} as const;
const PAGE_SIZE = 20;
const MAX_RESULTS = 1000;
const MAX_QUERY_WORDS = 16;

export async function searchCatalogue(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<SearchResults> {
  const { offset } = query;
  const words = splitWords(query.q).slice(0, MAX_QUERY_WORDS);
  const groups = query.group ? [GROUPS[query.group]] : Object.values(GROUPS);
  const vocabularies = await loadVocabularies(
    db,
    groups.map(group => group.type),
    words,
  );

  async function findPage<Row>(
    group: SearchGroup,
    selectSummary: (
      id: Expression<unknown>,
      viewer: Viewer,
    ) => RawBuilder<unknown>,
  ) {
    const { type, previewSize } = GROUPS[group];
    const pageSize = query.group ? PAGE_SIZE : previewSize;
    const resultLimit = Math.min(offset + pageSize + 1, MAX_RESULTS);
    const vocabulary = vocabularies.get(type);
    const tiers = vocabulary
      ? planSearch(type, words, vocabulary, resultLimit)
      : [];
    if (tiers.length === 0) return toPage<Row>([], offset, pageSize);
    const { rows } = await sql<Row>`
      select summary.*
      from find_matches(${type}, ${JSON.stringify(tiers)}, ${resultLimit}) with ordinality as found (id, rank)
      cross join lateral ${selectSummary(sql`found.id`, viewer)} summary
      where found.rank > ${offset}
      order by found.rank
    `.execute(db);
    return toPage(rows, offset, pageSize);
  }

  const [people, studios, films] = await Promise.all([
    findPage<PersonRow>('people', PERSON.selectSummary),
    findPage<ProfileRow>('studios', STUDIO.selectSummary),
    findPage<FilmSummaryRow>('films', selectFilmSummary),
  ]);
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
