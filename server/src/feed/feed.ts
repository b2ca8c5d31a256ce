import {
  buildFeed,
  type Feed,
  type FilmLink,
  formatReason,
} from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { loadJsonRows } from '../database/jsonRows';
import {
  type FilmSummaryRow,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import type { Viewer } from '../http/types';
import {
  LINKS_AS_JSON,
  selectActiveTargets,
  selectLinks,
} from '../links/queries';

export async function getFeed(
  { db, config }: ServerContext,
  viewer: Viewer,
): Promise<Feed> {
  const query = sql<FilmSummaryRow & { links: [FilmLink, ...FilmLink[]] }>`
    select summary.*, linked.links
    from (
      select film_id, ${LINKS_AS_JSON} as links
      from ${selectLinks(selectActiveTargets(viewer.today))} link
      where user_id = ${viewer.userId}
      group by film_id
    ) linked
    cross join lateral ${selectFilmSummary(sql`linked.film_id`, viewer)} summary
  `;
  const rows = await loadJsonRows(db, query);
  const items = rows.map(row => ({
    reason: formatReason(row.links[0]),
    links: row.links,
    ...toFilmSummary(config, row),
  }));
  return buildFeed(items, viewer.today);
}
