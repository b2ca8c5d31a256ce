import { addDays, sortFilms } from '@forereel/core';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { listFilmSummaries } from '../../films/summary';
import type { Viewer } from '../../http/types';

const FILM_COUNT = 10;
const WINDOW_DAYS = 60;
/** Some cinema dates are re-releases, or belong to cancelled films. */
const CANDIDATE_COUNT = 4 * FILM_COUNT;

/** Returns the most popular films that open in cinemas of the viewer's country soon, earliest first. */
export async function listFilmsOpeningSoon(
  context: ServerContext,
  viewer: Viewer,
) {
  const { userId, country, today } = viewer;
  const candidates = await context.db
    .selectFrom('release_dates as opening')
    .innerJoin('search_entries', join =>
      join
        .onRef('target_id', '=', 'film_id')
        .on('target_type', '=', sql.lit('film')),
    )
    .select(['film_id', 'date'])
    .where('country', '=', country)
    .where('type', 'in', ['theatrical', 'limited'])
    .where('ordinal', '=', 1)
    .where(({ between }) =>
      between('last_day', today, addDays(today, WINDOW_DAYS)),
    )
    .where('film_id', 'not in', ({ selectFrom }) =>
      selectFrom('film_states')
        .select('film_states.film_id')
        .where('user_id', '=', userId)
        .where('hidden', '=', true),
    )
    .orderBy('popularity', 'desc')
    .orderBy('film_id')
    .limit(CANDIDATE_COUNT)
    .execute();
  const films = await listFilmSummaries(context, viewer, [
    ...new Set(candidates.map(row => row.film_id)),
  ]);
  const openingFilms = films.filter(
    ({ id, release }) =>
      release?.country === country &&
      candidates.some(row => row.film_id === id && row.date === release.date),
  );
  return sortFilms(openingFilms.slice(0, FILM_COUNT), 'theatrical');
}
