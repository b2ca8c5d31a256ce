import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import partition from 'lodash/partition.js';
import unionBy from 'lodash/unionBy.js';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../../database/compiledQuery';
import type { Database } from '../../database/connection';
import type { Viewer } from '../../http/types';
import {
  getUpcomingFilms,
  type ProfileType,
  selectUpcomingCandidates,
  type StudioRow,
} from '../../profiles/summaries';
import { selectCollaborators, selectPopular } from './candidates';

/** Late in a year, most candidates have only films that are already out, so more are read. */
const CANDIDATES_PER_SUGGESTION = [3, 25, 250];

type CandidateParameters = Pick<Viewer, 'userId' | 'today'> & { limit: number };

/** Moves back each row whose upcoming films all belong to earlier rows, so each follow adds to the feed. */
function preferDistinctFilms<Row extends StudioRow>(
  rows: Row[],
  viewer: Viewer,
) {
  const filmIds = new Set<string>();
  return partition(rows, row => {
    const previousCount = filmIds.size;
    for (const film of getUpcomingFilms(row, viewer)) filmIds.add(film.id);
    return filmIds.size > previousCount;
  }).flat();
}

/** Returns a function that lists `count` people or studios that a viewer does not follow. */
export function createSuggester<
  Tables,
  Name extends keyof Tables,
  Row extends StudioRow,
>(
  type: ProfileType,
  count: number,
  selectSummary: (
    id: Expression<string>,
    today: Expression<string>,
  ) => SelectQueryBuilder<Tables, Name, Row>,
) {
  function compileLoader(
    selectCandidates: typeof selectCollaborators,
    isActiveOnly: boolean,
  ) {
    const loadRows = compileQuery(
      ({ userId, today, limit }: Placeholders<CandidateParameters>) => {
        const followedIds = queryBuilder
          .selectFrom('follows')
          .select('target_id')
          .where('user_id', '=', userId)
          .where('target_type', '=', sql.lit(type));
        const activeIds = selectUpcomingCandidates(type, today)
          .where('minor_kind', 'is', null)
          .clearSelect()
          .select('target_id');
        const best = queryBuilder
          .selectFrom(selectCandidates(type, userId).as('candidate'))
          .selectAll()
          .where('target_id', 'not in', followedIds)
          .$if(isActiveOnly, query => query.where('target_id', 'in', activeIds))
          .orderBy('score', 'desc')
          .orderBy('target_id')
          .limit(limit);
        return queryBuilder
          .selectFrom(best.as('best'))
          .select(({ ref }) => [
            'works_with',
            jsonObjectFrom(selectSummary(ref('best.target_id'), today))
              .$castTo<Row | null>()
              .as('summary'),
          ])
          .orderBy('score', 'desc')
          .orderBy('target_id');
      },
    );
    return async (db: Database, { userId, today }: Viewer, limit: number) =>
      (await loadRows(db, { userId, today, limit })).flatMap(
        ({ works_with, summary }) =>
          summary ? { works_with, ...summary } : [],
      );
  }

  const loadActiveCollaborators = compileLoader(selectCollaborators, true);
  const loadActivePopular = compileLoader(selectPopular, true);
  const loadCollaborators = compileLoader(selectCollaborators, false);
  const loadPopular = compileLoader(selectPopular, false);

  return async (db: Database, viewer: Viewer) => {
    async function loadWithUpcomingFilms(loadCandidates: typeof loadPopular) {
      let matches: Awaited<ReturnType<typeof loadPopular>> = [];
      for (const factor of CANDIDATES_PER_SUGGESTION) {
        const rows = await loadCandidates(db, viewer, count * factor);
        matches = rows.filter(row => getUpcomingFilms(row, viewer).length > 0);
        if (matches.length >= count || rows.length < count * factor) break;
      }
      return matches;
    }

    let rows = await loadWithUpcomingFilms(loadActiveCollaborators);
    if (rows.length < count) {
      const popular = await loadWithUpcomingFilms(loadActivePopular);
      rows = unionBy(rows, preferDistinctFilms(popular, viewer), 'id');
    }
    if (rows.length < count) {
      rows = unionBy(rows, await loadCollaborators(db, viewer, count), 'id');
    }
    // A catalogue with no films ahead still gives a new user somewhere to start.
    return rows.length > 0
      ? rows.slice(0, count)
      : loadPopular(db, viewer, count);
  };
}
