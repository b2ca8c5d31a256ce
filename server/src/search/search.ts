import type { SearchGroup, SearchQuery, SearchResults } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import {
  type PersonSummaryRow,
  selectPersonSummary,
  selectStudioSummary,
  type StudioSummaryRow,
  toPersonSummary,
  toStudioSummary,
} from './summaries';

const PREVIEW_SIZES = { people: 5, studios: 3, films: 6 };
const PAGE_SIZE = 20;

export async function searchCatalogue(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: SearchQuery,
): Promise<SearchResults> {
  async function findPage<Row>(
    group: SearchGroup,
    summary: RawBuilder<unknown>,
  ) {
    const pageSize = query.group ? PAGE_SIZE : PREVIEW_SIZES[group];
    if (query.group && query.group !== group)
      return toPage<Row>([], 0, pageSize);
    const { rows } = await sql<Row>`
      select summary.* from (
        select id from ${sql.table(group)}
        where strpos(lower(${sql.ref(group === 'films' ? 'title' : 'name')}), lower(${query.q})) > 0
        order by popularity desc nulls last, id offset ${query.offset} limit ${pageSize + 1}
      ) found cross join lateral ${summary} summary
    `.execute(db);
    return toPage(rows, query.offset, pageSize);
  }
  const id = sql`found.id`;
  const [people, studios, films] = await Promise.all([
    findPage<PersonSummaryRow>('people', selectPersonSummary(id, viewer)),
    findPage<StudioSummaryRow>('studios', selectStudioSummary(id, viewer)),
    findPage<FilmSummaryRow>('films', selectFilmSummary(id, viewer)),
  ]);
  return {
    people: people.items.map(row => toPersonSummary(config, viewer, row)),
    studios: studios.items.map(row => toStudioSummary(config, viewer, row)),
    films: films.items.map(row => toFilmSummary(config, row)),
    next_offsets: {
      people: people.next_offset,
      studios: studios.next_offset,
      films: films.next_offset,
    },
  };
}
