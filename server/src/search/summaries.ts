import {
  type FilmDates,
  isUpcoming,
  type PersonSummary,
  type StudioSummary,
} from '@forereel/core';
import { type Expression, sql } from 'kysely';
import upperFirst from 'lodash/upperFirst.js';
import type { Config } from '../config';
import { selectFilmDates } from '../films/summaries';
import type { Viewer } from '../http/types';
import { FILM_YEAR, selectActiveTargets } from '../links/queries';
import { getMediaUrl } from '../media/urls';

type SqlValue = Expression<unknown> | string;
export type ProfileType = 'person' | 'studio';

interface ActiveFilm extends FilmDates {
  id: string;
  year: number | null;
}

export interface StudioSummaryRow {
  id: string;
  name: string;
  image_file: string | null;
  active_films: ActiveFilm[];
}

export interface PersonSummaryRow extends StudioSummaryRow {
  professions: string[];
  known_for: string | null;
}

/** The target's films that may be upcoming, as a JSON array of ActiveFilm. */
function selectActiveFilms(type: ProfileType, id: SqlValue, viewer: Viewer) {
  return sql`(
    select coalesce(json_agg(active), '[]')
    from (
      select distinct film_id from ${selectActiveTargets(viewer.today)} target
      where target_type = ${sql.lit(type)} and target_id = ${id} and last_event_day >= ${viewer.today}::date
    ) linked
    cross join lateral (
      select film.id, ${FILM_YEAR} as year, dates.*
      from films film cross join lateral ${selectFilmDates(sql`film.id`, viewer.country)} dates
      where film.id = linked.film_id
      limit 1
    ) active
  )`;
}

/** A lateral subquery with the PersonSummaryRow of `personId`. */
export function selectPersonSummary(personId: SqlValue, viewer: Viewer) {
  return sql`(
    select
      person.id, person.name,
      (select file_name from media_files where path = person.photo_url) as image_file,
      coalesce(person.professions, highlight.roles::text[], '{}') as professions,
      (select title from films where id = highlight.known_for_film_id) as known_for,
      ${selectActiveFilms('person', sql`person.id`, viewer)} as active_films
    from people person
    left join person_highlights highlight on highlight.person_id = person.id
    where person.id = ${personId}::text
    limit 1
  )`;
}

/** A lateral subquery with the StudioSummaryRow of `studioId`. */
export function selectStudioSummary(studioId: SqlValue, viewer: Viewer) {
  return sql`(
    select
      studio.id, studio.name,
      (select file_name from media_files where path = studio.logo_url) as image_file,
      ${selectActiveFilms('studio', sql`studio.id`, viewer)} as active_films
    from studios studio
    where studio.id = ${studioId}::text
    limit 1
  )`;
}

export function getUpcomingFilms(row: StudioSummaryRow, { today }: Viewer) {
  return row.active_films.filter(film => isUpcoming(film, today));
}

export function toPersonSummary(
  config: Config,
  viewer: Viewer,
  row: PersonSummaryRow,
): PersonSummary {
  return {
    id: row.id,
    name: row.name,
    photo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    professions: row.professions.map(upperFirst),
    known_for: row.known_for,
    upcoming_count: getUpcomingFilms(row, viewer).length,
  };
}

export function toStudioSummary(
  config: Config,
  viewer: Viewer,
  row: StudioSummaryRow,
): StudioSummary {
  return {
    id: row.id,
    name: row.name,
    logo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    upcoming_count: getUpcomingFilms(row, viewer).length,
  };
}
