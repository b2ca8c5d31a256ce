import { type Expression, type RawBuilder, sql } from 'kysely';
import partition from 'lodash/partition.js';
import unionBy from 'lodash/unionBy.js';
import type { Database } from '../../database/connection';
import type { Viewer } from '../../http/types';
import {
  getUpcomingFilms,
  type ProfileType,
  selectUpcomingCandidates,
  type StudioRow,
} from '../../profiles/summaries';
import { selectCollaborators, selectPopular } from './candidates';

const COUNTS = { person: 8, studio: 4 };
/** Late in a year, most candidates have only films that are already out, so more are read. */
const CANDIDATES_PER_SUGGESTION = [3, 25, 250];

/** Lists people or studios that the viewer does not follow, as rows of `summaries`. */
export async function suggestProfiles<Row extends StudioRow>(
  db: Database,
  viewer: Viewer,
  type: ProfileType,
  summaries: Expression<Row>,
) {
  type Suggestion = Row & { works_with: string | null };
  const count = COUNTS[type];

  async function loadBest(candidates: RawBuilder<unknown>, limit = count) {
    const { rows } = await sql<Suggestion>`
      select summary.*, best.works_with
      from (
        select * from (${candidates}) candidate
        where target_id not in (
          select target_id from follows where user_id = ${viewer.userId} and target_type = ${sql.lit(type)}
        )
        order by score desc, target_id limit ${sql.lit(limit)}
      ) best
      join ${summaries} summary on summary.id = best.target_id
      order by best.score desc, best.target_id
    `.execute(db);
    return rows;
  }

  async function loadWithFilmsAhead(candidates: RawBuilder<unknown>) {
    const activeCandidates = sql`
      select * from (${candidates}) unfiltered where target_id in (
        select target_id from ${selectUpcomingCandidates(type, viewer.today).where('minor_kind', 'is', null)} active
      )`;
    let matches: Suggestion[] = [];
    for (const factor of CANDIDATES_PER_SUGGESTION) {
      const rows = await loadBest(activeCandidates, count * factor);
      matches = rows.filter(row => getUpcomingFilms(row, viewer).length > 0);
      if (matches.length >= count || rows.length < count * factor) break;
    }
    return matches;
  }

  /** Those whose films ahead all belong to more popular ones come last, so each follow adds to the feed. */
  async function loadPopular() {
    const filmIds = new Set<string>();
    return partition(await loadWithFilmsAhead(selectPopular(type)), row => {
      const previousCount = filmIds.size;
      for (const film of getUpcomingFilms(row, viewer)) filmIds.add(film.id);
      return filmIds.size > previousCount;
    }).flat();
  }

  const collaborators = selectCollaborators(type, viewer.userId);
  let rows = await loadWithFilmsAhead(collaborators);
  for (const loadMore of [loadPopular, () => loadBest(collaborators)]) {
    if (rows.length < count) rows = unionBy(rows, await loadMore(), 'id');
  }
  // A catalogue with no films ahead still gives a new user somewhere to start.
  return rows.length > 0 ? rows.slice(0, count) : loadBest(selectPopular(type));
}
