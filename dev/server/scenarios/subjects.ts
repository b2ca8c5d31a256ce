import type { DevBackend } from '../backend';

export const FILM_ID_PREFIX = 'announced-';

export type Scenario = (backend: DevBackend) => unknown;

/** The settings of the user who signed in last, whom the scenarios are aimed at. */
export function getLatestUser({ context }: DevBackend) {
  return context.db
    .selectFrom('sessions')
    .innerJoin('settings', 'settings.user_id', 'sessions.user_id')
    .select([
      'settings.user_id',
      'country',
      'timezone',
      'reminder_time',
      'services',
    ])
    .orderBy('expires_at', 'desc')
    .executeTakeFirstOrThrow(() => new Error('Sign in first.'));
}

/** The film that a scenario announced last, with the latest user's country. */
export async function getAnnouncedFilm(backend: DevBackend) {
  const { country } = await getLatestUser(backend);
  const { id } = await backend.context.db
    .selectFrom('films')
    .select('id')
    .where('id', '^@', FILM_ID_PREFIX)
    .orderBy('id', 'desc')
    .executeTakeFirstOrThrow(() => new Error('Announce a film first.'));
  return { film_id: id, country };
}

export async function findOpeningDay(backend: DevBackend) {
  const film = await getAnnouncedFilm(backend);
  const row = await backend.context.db
    .selectFrom('release_dates')
    .select('date')
    .where(({ and }) => and({ ...film, type: 'theatrical' }))
    .executeTakeFirst();
  return row?.date;
}
