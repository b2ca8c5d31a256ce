import {
  type FilmDates,
  isUpcoming,
  type PersonSummary,
  type Role,
  ROLE_LABELS,
  type StudioSummary,
} from '@forereel/core';
import { type RawBuilder, sql } from 'kysely';
import upperFirst from 'lodash/upperFirst.js';
import type { Config } from '../config';
import { selectFilmDates, type SqlValue } from '../films/summaries';
import type { Viewer } from '../http/types';
import { FILM_YEAR, selectActiveTargets } from '../links/queries';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';

export type ProfileType = 'person' | 'studio';

export interface ProfileRow {
  id: string;
  name: string;
  image_file: string | null;
  active_films: (FilmDates & { id: string; year: number | null })[];
}

export interface PersonRow extends ProfileRow {
  professions: string[] | null;
  roles: Role[];
  known_for: string | null;
}

/** How the summary of a person or of a studio is queried and presented. */
export interface ProfileKind<Row extends ProfileRow, Summary> {
  type: ProfileType;
  /** A lateral subquery with the Row of `id`. */
  selectSummary: (id: SqlValue, viewer: Viewer) => RawBuilder<Row>;
  toSummary: (config: Config, viewer: Viewer, row: Row) => Summary;
}

/** The targets of `type` of every film that isUpcoming may accept on `today`. */
export function selectUpcomingCandidates(type: ProfileType, today: string) {
  return sql`(
    select target_id, film_id from ${selectActiveTargets(today)} target
    where target_type = ${sql.lit(type)} and last_event_day >= ${today}::date
  )`;
}

function selectActiveFilms(type: ProfileType, id: SqlValue, viewer: Viewer) {
  return sql`to_json(array(
    select active from (
      select film.id, ${FILM_YEAR} as year, dates.*
      from films film cross join lateral ${selectFilmDates(sql`film.id`, viewer.country)} dates
      where film.id = any(array(
        select film_id from ${selectUpcomingCandidates(type, viewer.today)} target where target_id = ${id}
      ))
    ) active
  ))`;
}

export function getUpcomingFilms(row: ProfileRow, { today }: Viewer) {
  return row.active_films.filter(film => isUpcoming(film, today));
}

function formatProfessions({ professions, roles }: PersonRow) {
  return professions
    ? professions.map(profession => upperFirst(profession.replaceAll('_', ' ')))
    : roles.map(role => ROLE_LABELS[role]);
}

export const PERSON: ProfileKind<PersonRow, PersonSummary> = {
  type: 'person',
  selectSummary: (id, viewer) => sql`(
    select
      person.id, person.name, person.professions, coalesce(entry.roles::text[], '{}') as roles,
      ${selectFileName('person.photo_url')} as image_file,
      (select title from films where id = entry.known_for_film_id) as known_for,
      ${selectActiveFilms('person', sql`person.id`, viewer)} as active_films
    from people person
    left join search_entries entry on entry.target_type = 'person' and entry.target_id = person.id
    where person.id = ${id}::text
    limit 1
  )`,
  toSummary: (config, viewer, row) => ({
    id: row.id,
    name: row.name,
    photo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    professions: formatProfessions(row),
    known_for: row.known_for,
    upcoming_count: getUpcomingFilms(row, viewer).length,
  }),
};

export const STUDIO: ProfileKind<ProfileRow, StudioSummary> = {
  type: 'studio',
  selectSummary: (id, viewer) => sql`(
    select
      studio.id, studio.name,
      ${selectFileName('studio.logo_url')} as image_file,
      ${selectActiveFilms('studio', sql`studio.id`, viewer)} as active_films
    from studios studio
    where studio.id = ${id}::text
    limit 1
  )`,
  toSummary: (config, viewer, row) => ({
    id: row.id,
    name: row.name,
    logo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    upcoming_count: getUpcomingFilms(row, viewer).length,
  }),
};
