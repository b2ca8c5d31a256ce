import { type Filmography, type Role, sortFilms } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectFilmDates,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import { FILM_SORT_DATE } from '../links/queries';
import type { ProfileType } from './summaries';

const PAGE_SIZE = 24;

interface FilmographyQuery {
  type: ProfileType;
  id: string;
  upcomingIds: string[];
  offset: number;
}

/** A subquery with the film_id and sort_date of each of the profile's films. */
function selectDatedFilms({ type, id }: FilmographyQuery, viewer: Viewer) {
  // A studio has too many films to look up each one's local date.
  if (type === 'studio') {
    return sql`(select film_id, sort_date from film_studios where studio_id = ${id}::text)`;
  }
  return sql`(
    select film.id as film_id, coalesce(dates.theatrical_date, dates.digital_date, ${FILM_SORT_DATE}) as sort_date
    from films film
    cross join lateral ${selectFilmDates(sql`film.id`, viewer.country)} dates
    where film.id in (select film_id from credits where person_id = ${id}::text)
  )`;
}

function selectRoles({ type, id }: FilmographyQuery) {
  if (type === 'studio') return sql`'{}'::text[]`;
  return sql`array(
    select role::text from credits
    where film_id = listed.film_id and person_id = ${id}::text
    order by credits.role
  )`;
}

export async function getFilmography(
  { db, config }: ServerContext,
  viewer: Viewer,
  query: FilmographyQuery,
): Promise<Filmography> {
  async function loadItems(filmIds: RawBuilder<unknown> | string[]) {
    const { rows } = await sql<FilmSummaryRow & { roles: Role[] }>`
      select summary.*, ${selectRoles(query)} as roles
      from unnest((select ${filmIds}::text[])) with ordinality as listed (film_id, rank)
      cross join lateral ${selectFilmSummary(sql`listed.film_id`, viewer)} summary
      order by listed.rank
    `.execute(db);
    return rows.map(row => ({
      roles: row.roles,
      ...toFilmSummary(config, row),
    }));
  }

  const { upcomingIds, offset } = query;
  const [upcoming, past] = await Promise.all([
    offset === 0 && upcomingIds.length > 0 ? loadItems(upcomingIds) : [],
    loadItems(sql`array(
      select film_id from ${selectDatedFilms(query, viewer)} dated
      where film_id <> all(${upcomingIds}::text[])
      order by sort_date desc nulls last, film_id
      offset ${offset} limit ${sql.lit(PAGE_SIZE + 1)}
    )`),
  ]);
  const page = toPage(past, offset, PAGE_SIZE);
  return {
    upcoming: sortFilms(upcoming, 'theatrical'),
    past: page.items,
    next_offset: page.next_offset,
  };
}
