import {
  type FilmSummary,
  type Library,
  STREAMING_OFFER_KINDS,
} from '@forereel/core';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { listFilmSummaries } from '../films/summary';
import type { Viewer } from '../http/types';
import { getMediaUrl } from '../media/urls';
import type { FilmFlag } from './filmStates';
import { selectVisibleFollows } from './visibleFollows';

type LibraryParameters = Placeholders<Pick<Viewer, 'userId' | 'country'>>;

const WRITTEN_TABLES = ['follows', 'follow_tombstones', 'film_states'] as const;

function selectFollows({ userId }: LibraryParameters) {
  return selectVisibleFollows(userId)
    .leftJoin('media_files as image', join =>
      join.on('image.path', '=', ({ fn }) =>
        fn.coalesce('people.photo_url', 'studios.logo_url', 'film.poster_url'),
      ),
    )
    .select(['image.file_name as image_file', 'film.id as film_id']);
}

function selectFlaggedFilms({ userId }: LibraryParameters, flag: FilmFlag) {
  return queryBuilder
    .selectFrom('film_states')
    .select('film_id')
    .where('user_id', '=', userId)
    .where(({ ref }) => ref(flag))
    .orderBy(`${flag}_at`, order => order.desc().nullsLast())
    .orderBy('film_id');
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
  context: ServerContext,
  viewer: Viewer,
): Promise<Library> {
  const [library] = await loadLibrary(context.db, viewer);
  if (!library) throw new Error('loadLibrary returned no row');
  const { follows, saved, hidden } = library;
  const summaries = await listFilmSummaries(
    context,
    viewer,
    [...follows, ...saved, ...hidden].flatMap(row => row.film_id ?? []),
  );
  const films = new Map<string | null, FilmSummary>(
    summaries.map(film => [film.id, film]),
  );
  return {
    follows: follows.map(({ image_file, film_id, ...follow }) => ({
      ...follow,
      image_url: getMediaUrl(context.config, 'thumbnail', image_file),
      film: films.get(film_id) ?? null,
    })),
    saved: saved.flatMap(row => films.get(row.film_id) ?? []),
    hidden: hidden.flatMap(row => films.get(row.film_id) ?? []),
    saved_offers: library.saved_offers,
    updated_at: library.updated_at?.toISOString() ?? null,
  };
}
