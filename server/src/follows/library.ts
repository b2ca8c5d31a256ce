import { type Library, STREAMING_OFFER_KINDS } from '@forereel/core';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectFilmSummaries, toFilmSummary } from '../films/summary';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import type { FilmFlag } from './filmStates';
import { selectVisibleFollows } from './visibleFollows';

type LibraryParameters = Placeholders<Pick<Viewer, 'userId' | 'country'>>;

const WRITTEN_TABLES = ['follows', 'follow_tombstones', 'film_states'] as const;

function selectFollows({ userId, country }: LibraryParameters) {
  return selectVisibleFollows(userId)
    .leftJoin('media_files as image', join =>
      join.on('image.path', '=', ({ fn }) =>
        fn.coalesce('people.photo_url', 'studios.logo_url', 'film.poster_url'),
      ),
    )
    .select(({ ref }) => [
      'image.file_name as image_file',
      jsonObjectFrom(
        selectFilmSummaries(country).where('films.id', '=', ref('film.id')),
      ).as('film'),
    ]);
}

function selectFlaggedFilms(
  { userId, country }: LibraryParameters,
  flag: FilmFlag,
) {
  return selectFilmSummaries(country)
    .innerJoin('film_states as state', 'state.film_id', 'films.id')
    .where('state.user_id', '=', userId)
    .where(({ ref }) => ref(`state.${flag}`))
    .orderBy(`state.${flag}_at`, order => order.desc().nullsLast())
    .orderBy('films.id');
}

function selectSavedOffers({ userId, country }: LibraryParameters) {
  return queryBuilder
    .selectFrom('film_states as state')
    .innerJoin('watch_offers as offer', 'offer.film_id', 'state.film_id')
    .where('state.user_id', '=', userId)
    .where(({ ref }) => ref('state.saved'))
    .where('offer.country', '=', country)
    .where('offer.kind', 'in', STREAMING_OFFER_KINDS)
    .select(['offer.film_id', 'offer.service_name'])
    .distinct()
    .orderBy('offer.film_id')
    .orderBy('offer.service_name');
}

/** One statement, so that the lists come from one snapshot. */
const loadLibrary = compileQuery((parameters: LibraryParameters) =>
  queryBuilder.selectNoFrom(({ fn, selectFrom }) => [
    jsonArrayFrom(selectFollows(parameters)).as('follows'),
    jsonArrayFrom(selectFlaggedFilms(parameters, 'saved')).as('saved'),
    jsonArrayFrom(selectFlaggedFilms(parameters, 'hidden')).as('hidden'),
    jsonArrayFrom(selectSavedOffers(parameters)).as('saved_offers'),
    fn<Date | null>(
      'greatest',
      WRITTEN_TABLES.map(table =>
        selectFrom(table)
          .where('user_id', '=', parameters.userId)
          .select(({ fn }) => fn.max('updated_at').as('updated_at')),
      ),
    ).as('updated_at'),
  ]),
);

export async function getLibrary(
  { db, config }: ServerContext,
  viewer: Viewer,
): Promise<Library> {
  const [library] = await loadLibrary(db, viewer);
  if (!library) throw new Error('loadLibrary returned no row');
  return {
    follows: library.follows.map(({ image_file, film, ...follow }) => ({
      ...follow,
      image_url: getMediaUrl(config, 'thumbnail', image_file),
      film: film && toFilmSummary(config, viewer, film),
    })),
    saved: library.saved.map(row => toFilmSummary(config, viewer, row)),
    hidden: library.hidden.map(row => toFilmSummary(config, viewer, row)),
    saved_offers: library.saved_offers,
    updated_at: library.updated_at?.toISOString() ?? null,
  };
}
