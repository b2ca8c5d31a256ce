import type { Follow, Library } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';

interface FollowRow extends Omit<Follow, 'image_url' | 'film'> {
  image_file: string | null;
  film: FilmSummaryRow | null;
}

function selectFollows(viewer: Viewer) {
  return sql<FollowRow[]>`to_json(array(
    select json_build_object(
      'target_type', target_type, 'target_id', target_id, 'roles', roles, 'alerts', alerts, 'name', target.name,
      'image_file', ${selectFileName('target.image_path')},
      'film', case when target_type = 'film' then (
        select to_json(summary) from ${selectFilmSummary(sql`target_id`, viewer)} summary
      ) end
    )
    from follows cross join lateral (
      select name, photo_url as image_path from people where target_type = 'person' and id = target_id
      union all
      select name, logo_url from studios where target_type = 'studio' and id = target_id
      union all
      select title, poster_url from films where target_type = 'film' and id = target_id
    ) target
    where user_id = ${viewer.userId}
    order by created_at desc, target_id
  ))`;
}

function selectFlaggedFilms(viewer: Viewer, flag: 'saved' | 'hidden') {
  return sql<FilmSummaryRow[]>`to_json(array(
    select summary
    from film_states state cross join lateral ${selectFilmSummary(sql`state.film_id`, viewer)} summary
    where user_id = ${viewer.userId} and ${sql.ref(flag)}
    order by state.film_id
  ))`;
}

/** Reads the library in one statement, so that its lists come from one snapshot. */
export async function getLibrary(
  { db, config }: ServerContext,
  viewer: Viewer,
): Promise<Library> {
  const library = await db
    .selectNoFrom([
      selectFollows(viewer).as('follows'),
      selectFlaggedFilms(viewer, 'saved').as('saved'),
      selectFlaggedFilms(viewer, 'hidden').as('hidden'),
      sql<Date | null>`greatest(
        (select max(updated_at) from follows where user_id = ${viewer.userId}),
        (select max(updated_at) from follow_tombstones where user_id = ${viewer.userId}),
        (select max(updated_at) from film_states where user_id = ${viewer.userId})
      )`.as('updated_at'),
    ])
    .executeTakeFirstOrThrow();
  return {
    follows: library.follows.map(({ image_file, film, ...follow }) => ({
      ...follow,
      image_url: getMediaUrl(config, 'thumbnail', image_file),
      film: film && toFilmSummary(config, film),
    })),
    saved: library.saved.map(row => toFilmSummary(config, row)),
    hidden: library.hidden.map(row => toFilmSummary(config, row)),
    updated_at: library.updated_at?.toISOString() ?? null,
  };
}
