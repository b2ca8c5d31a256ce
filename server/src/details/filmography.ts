import { type Filmography, type Role, sortFilms } from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../context';
import {
  type FilmSummaryRow,
  selectFilmSummary,
  toFilmSummary,
} from '../films/summaries';
import { toPage } from '../http/pagination';
import type { Viewer } from '../http/types';
import type { ProfileType } from '../search/summaries';

const PAGE_SIZE = 24;

interface FilmographyQuery {
  type: ProfileType;
  id: string;
  upcomingIds: string[];
  offset: number;
}

export async function getFilmography(
  { db, config }: ServerContext,
  viewer: Viewer,
  { type, id, upcomingIds, offset }: FilmographyQuery,
): Promise<Filmography> {
  async function loadItems(filmIds: RawBuilder<unknown>) {
    const { rows } = await sql<FilmSummaryRow & { roles: Role[] }>`
      select summary.*, array(
        select role::text from credits where film_id = summary.id and person_id = ${type === 'person' ? id : null}::text order by credits.role
      ) as roles
      from unnest(${filmIds}::text[]) with ordinality as listed (film_id, position)
      cross join lateral ${selectFilmSummary(sql`listed.film_id`, viewer)} summary
      order by listed.position
    `.execute(db);
    return rows.map(row => ({
      ...toFilmSummary(config, row),
      roles: row.roles,
    }));
  }
  const [upcoming, past] = await Promise.all([
    offset === 0 ? loadItems(sql`${upcomingIds}`) : [],
    loadItems(sql`array(
      select film_id from film_targets join films film on film.id = film_id
      where target_type = ${sql.lit(type)} and target_id = ${id}::text and film_id <> all(${upcomingIds}::text[])
      order by film.year desc nulls last, film_id offset ${offset} limit ${PAGE_SIZE + 1}
    )`),
  ]);
  const page = toPage(past, offset, PAGE_SIZE);
  return {
    upcoming: sortFilms(upcoming, 'theatrical', viewer.today),
    past: page.items,
    next_offset: page.next_offset,
  };
}
