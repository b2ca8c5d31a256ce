import { ROLE_LABELS } from '@forereel/core';
import upperFirst from 'lodash/upperFirst.js';
import Papa from 'papaparse';
import type { Database } from '../database/connection';
import type { FilmFlag } from '../follows/filmStates';
import { selectVisibleFollows } from '../follows/visibleFollows';

// Leading apostrophes are included so that escaping can be reversed for every title.
const FORMULA = /^'*[=+\-@\t\r]/;
/** The apostrophe that keeps a cell as text in a spreadsheet. */
export const ESCAPED_FORMULA = /^'(?='*[=+\-@\t\r])/;

const COLUMNS = [
  'Forereel List',
  'Type',
  'Name',
  'Year',
  'IMDb ID',
  'Forereel ID',
  'Roles',
  'Alerts',
];

async function listFollowRows(db: Database, userId: string) {
  const { rows } = await db.executeQuery(
    selectVisibleFollows(userId).select(['film.year', 'film.imdb_id']),
  );
  return rows.map(follow => [
    'Following',
    upperFirst(follow.target_type),
    follow.name,
    follow.year,
    follow.imdb_id,
    follow.target_id,
    follow.roles?.map(role => ROLE_LABELS[role]).join(', '),
    follow.alerts ? 'On' : 'Feed only',
  ]);
}

async function listFilmRows(db: Database, userId: string, flag: FilmFlag) {
  const films = await db
    .selectFrom('film_states')
    .innerJoin('films', 'films.id', 'film_id')
    .where('user_id', '=', userId)
    .where(flag, '=', true)
    .select(['id', 'title', 'year', 'imdb_id'])
    .orderBy(`${flag}_at`, 'desc')
    .orderBy('id')
    .execute();
  return films.map(({ id, title, year, imdb_id }) => [
    upperFirst(flag),
    'Film',
    title,
    year,
    imdb_id,
    id,
  ]);
}

/** Writes the user's follows, saved films and hidden films as one CSV file. */
export async function exportLibrary(db: Database, userId: string) {
  const data = [
    ...(await listFollowRows(db, userId)),
    ...(await listFilmRows(db, userId, 'saved')),
    ...(await listFilmRows(db, userId, 'hidden')),
  ];
  return Papa.unparse({ fields: COLUMNS, data }, { escapeFormulae: FORMULA });
}
