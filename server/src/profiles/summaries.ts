import {
  formatProfession,
  isUpcoming,
  type PersonSummary,
  type StudioSummary,
} from '@forereel/core';
import { type Expression, type InferResult, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import uniq from 'lodash/uniq.js';
import upperFirst from 'lodash/upperFirst.js';
import type { Config } from '../config';
import { queryBuilder, type SqlValue } from '../database/compiledQuery';
import {
  type FilmListingRow,
  selectFilmListings,
  toFilmListing,
} from '../films/listing';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';
import { getMediaUrl } from '../media/urls';

export type ProfileType = 'person' | 'studio';

/** The targets of `type` of every film that isUpcoming may accept on `today`. */
export function selectUpcomingCandidates(
  type: ProfileType,
  today: SqlValue<string>,
) {
  return queryBuilder
    .selectFrom('active_film_targets')
    .select(['target_id', 'film_id'])
    .where('target_type', '=', sql.lit(type))
    .where('last_event_day', '>=', today);
}

function selectActiveFilms(
  type: ProfileType,
  id: Expression<string>,
  today: SqlValue<string>,
) {
  const filmIds = selectUpcomingCandidates(type, today)
    .where('target_id', '=', id)
    .clearSelect()
    .select('film_id');
  return jsonArrayFrom(selectFilmListings().where('films.id', 'in', filmIds));
}

/** The input of toPersonSummary for every person. Narrow it by `people.id`. */
export function selectPersonSummaries(today: SqlValue<string>) {
  return queryBuilder
    .selectFrom('people')
    .leftJoin('search_entries as entry', join =>
      join
        .on('entry.target_type', '=', sql.lit('person'))
        .onRef('entry.target_id', '=', 'people.id'),
    )
    .select(({ selectFrom, ref }) => [
      'people.id',
      'people.name',
      'people.professions',
      'entry.professions as credited_as',
      selectFileName('people.photo_url').as('image_file'),
      selectFrom('films')
        .select('title')
        .whereRef('films.id', '=', 'entry.known_for_film_id')
        .as('known_for'),
      selectActiveFilms('person', ref('people.id'), today).as('active_films'),
    ]);
}

/** The input of toStudioSummary for every studio. Narrow it by `studios.id`. */
export function selectStudioSummaries(today: SqlValue<string>) {
  return queryBuilder
    .selectFrom('studios')
    .select(({ ref }) => [
      'studios.id',
      'studios.name',
      selectFileName('studios.logo_url').as('image_file'),
      selectActiveFilms('studio', ref('studios.id'), today).as('active_films'),
    ]);
}

export type PersonRow = InferResult<
  ReturnType<typeof selectPersonSummaries>
>[number];
export type StudioRow = InferResult<
  ReturnType<typeof selectStudioSummaries>
>[number];

export function getUpcomingFilms(
  row: { active_films: FilmListingRow[] },
  { country, today }: Viewer,
) {
  return row.active_films
    .map(film => toFilmListing(film, country))
    .filter(film => isUpcoming(film, today));
}

/** The catalogue's own professions come before those that search derives from credits. */
function formatProfessions({ professions, credited_as }: PersonRow) {
  return professions
    ? professions.map(profession => upperFirst(profession.replaceAll('_', ' ')))
    : uniq(credited_as?.map(formatProfession));
}

export function toPersonSummary(
  config: Config,
  viewer: Viewer,
  row: PersonRow,
): PersonSummary {
  return {
    id: row.id,
    name: row.name,
    photo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    professions: formatProfessions(row),
    known_for: row.known_for,
    upcoming_count: getUpcomingFilms(row, viewer).length,
  };
}

export function toStudioSummary(
  config: Config,
  viewer: Viewer,
  row: StudioRow,
): StudioSummary {
  return {
    id: row.id,
    name: row.name,
    logo_url: getMediaUrl(config, 'thumbnail', row.image_file),
    upcoming_count: getUpcomingFilms(row, viewer).length,
  };
}
