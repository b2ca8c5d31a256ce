import type { WatchlistPreview } from '@forereel/core';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';
import { queryBuilder } from '../database/compiledQuery';
import type { Database } from '../database/connection';
import { findFilmIdsByTitle } from '../search/titles';
import { readEntries, type WatchlistEntry } from './entries';
import { matchEntry } from './matching';

// What the decoder leaves of a letter in another encoding. Without it, "Léon" would match "Lon".
const REPLACEMENT_CHARACTER = '\ufffd';

function matchAny(values: (string | null)[]) {
  return queryBuilder.fn.any(sql.val(values.filter(value => value !== null)));
}

function selectFilms(db: Database) {
  return db.selectFrom('films').select(({ fn, selectFrom }) => [
    'id',
    'imdb_id',
    fn
      .coalesce(
        'year',
        selectFrom('release_dates')
          .select(sql<number | null>`left(min(date), 4)::int`.as('year'))
          .whereRef('film_id', '=', 'films.id')
          .$asScalar(),
      )
      .as('year'),
  ]);
}

/** For each entry, the ids of the films that have its title or its original title. */
async function findIdsByTitles(db: Database, entries: WatchlistEntry[]) {
  const titles = union(
    entries.flatMap(entry => [entry.title, entry.originalTitle]),
  ).filter(title => title && !title.includes(REPLACEMENT_CHARACTER));
  const ids = await findFilmIdsByTitle(db, titles);
  const idsByTitle = new Map(titles.map((title, index) => [title, ids[index]]));
  return entries.map(({ title, originalTitle }) =>
    union(idsByTitle.get(title), idsByTitle.get(originalTitle)),
  );
}

/** For each entry of a Forereel export, the current id of its film. */
async function resolveFilmIds(db: Database, entries: WatchlistEntry[]) {
  const merges = await db
    .selectFrom('merged_ids')
    .select(['old_id', 'new_id'])
    .where('target_type', '=', 'film')
    .where('old_id', '=', matchAny(entries.map(entry => entry.filmId)))
    .execute();
  const newIds = new Map(merges.map(merge => [merge.old_id, merge.new_id]));
  return entries.map(({ filmId }) => filmId && (newIds.get(filmId) ?? filmId));
}

async function matchEntries(db: Database, entries: WatchlistEntry[]) {
  const idsByTitle = await findIdsByTitles(db, entries);
  const exportedIds = await resolveFilmIds(db, entries);
  const films = await selectFilms(db)
    .where('id', '=', matchAny([...idsByTitle.flat(), ...exportedIds]))
    .union(
      selectFilms(db).where(
        'imdb_id',
        '=',
        matchAny(entries.map(entry => entry.imdbId)),
      ),
    )
    .execute();
  const filmsById = new Map(films.map(film => [film.id, film]));
  const filmsByImdbId = groupBy(films, 'imdb_id');

  return entries.map((entry, index) => {
    const exportedFilm = filmsById.get(exportedIds[index] ?? '');
    const filmsWithId = exportedFilm
      ? [exportedFilm]
      : (filmsByImdbId[entry.imdbId ?? ''] ?? []);
    const filmsWithTitle = (idsByTitle[index] ?? []).flatMap(
      id => filmsById.get(id) ?? [],
    );
    return {
      title: entry.title,
      year: entry.year,
      ...matchEntry(entry, filmsWithId, filmsWithTitle),
    };
  });
}

async function listCandidates(db: Database, filmIds: string[]) {
  const films = await selectFilms(db)
    .select(({ selectFrom }) => [
      'title',
      'runtime_min',
      jsonArrayFrom(
        selectFrom('credits')
          .innerJoin('people', 'people.id', 'person_id')
          .select('name')
          .whereRef('film_id', '=', 'films.id')
          .where('role', '=', 'director')
          .orderBy('name'),
      ).as('directors'),
    ])
    .where('id', '=', matchAny(filmIds))
    .orderBy('id')
    .execute();
  return films.map(film => ({
    ...film,
    directors: film.directors.map(director => director.name),
  }));
}

export async function previewWatchlist(
  db: Database,
  file: Buffer,
): Promise<WatchlistPreview> {
  const rows = await matchEntries(db, await readEntries(file));
  const candidateIds = rows.flatMap(row =>
    row.status === 'ambiguous' ? row.film_ids : [],
  );
  return { rows, candidates: await listCandidates(db, candidateIds) };
}
