import type { Suggestions } from '@forereel/core';
import { sql } from 'kysely';
import partition from 'lodash/partition.js';
import unionBy from 'lodash/unionBy.js';
import type { ServerContext } from '../../context';
import type { Viewer } from '../../http/types';
import {
  getUpcomingFilms,
  PERSON,
  type ProfileKind,
  type ProfileRow,
  STUDIO,
} from '../../profiles/summaries';
import {
  type Candidates,
  filterActive,
  selectCollaborators,
  selectPopular,
} from './candidates';

const PERSON_COUNT = 8;
const STUDIO_COUNT = 4;
/** Late in a year, most candidates have only films that are already out, so more are read. */
const CANDIDATES_PER_SUGGESTION = [3, 25, 250];

/** Moves back each row whose upcoming films all belong to earlier rows, so each follow adds to the feed. */
function preferDistinctFilms<Row extends ProfileRow>(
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

async function suggestProfiles<Row extends ProfileRow, Summary>(
  { db, config }: ServerContext,
  viewer: Viewer,
  { type, selectSummary, toSummary }: ProfileKind<Row, Summary>,
  count: number,
) {
  type SuggestionRow = Row & { works_with: string | null };

  async function loadUnfollowed(candidates: Candidates, limit: number) {
    const { rows } = await sql<SuggestionRow>`
      select summary.*, best.works_with
      from (
        select * from ${candidates} candidate
        where target_id not in (
          select target_id from follows where user_id = ${viewer.userId} and target_type = ${sql.lit(type)}
        )
        order by score desc, target_id limit ${sql.lit(limit)}
      ) best
      cross join lateral ${selectSummary(sql`best.target_id`, viewer)} summary
      order by best.score desc, best.target_id
    `.execute(db);
    return rows;
  }

  async function loadWithUpcomingFilms(candidates: Candidates) {
    let matches: SuggestionRow[] = [];
    for (const factor of CANDIDATES_PER_SUGGESTION) {
      const limit = count * factor;
      const rows = await loadUnfollowed(
        filterActive(candidates, type, viewer),
        limit,
      );
      matches = rows.filter(row => getUpcomingFilms(row, viewer).length > 0);
      if (matches.length >= count || rows.length < limit) break;
    }
    return matches;
  }

  async function loadPopular() {
    const rows = await loadWithUpcomingFilms(selectPopular(type));
    // A catalogue with no films ahead still gives a new user somewhere to start.
    return rows.length > 0
      ? preferDistinctFilms(rows, viewer)
      : loadUnfollowed(selectPopular(type), count);
  }

  const collaborators = selectCollaborators(type, viewer);
  let rows = await loadWithUpcomingFilms(collaborators);
  if (rows.length < count) {
    rows = unionBy(rows, await loadUnfollowed(collaborators, count), 'id');
  }
  if (rows.length < count) rows = unionBy(rows, await loadPopular(), 'id');
  return rows.slice(0, count).map(row => ({
    ...toSummary(config, viewer, row),
    works_with: row.works_with,
  }));
}

export async function getSuggestions(
  context: ServerContext,
  viewer: Viewer,
): Promise<Suggestions> {
  const [people, studios] = await Promise.all([
    suggestProfiles(context, viewer, PERSON, PERSON_COUNT),
    suggestProfiles(context, viewer, STUDIO, STUDIO_COUNT),
  ]);
  return { people, studios };
}
