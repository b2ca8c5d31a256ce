import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { compileQuery, type Placeholders } from '../database/compiledQuery';
import { selectResolvedId } from '../films/mergedIds';
import { selectPendingReminders } from '../films/pendingReminders';
import { selectFilmSummaries } from '../films/summary';
import type { Viewer } from '../http/types';
import { selectFileName } from '../media/queries';

type FilmPageParameters = Pick<Viewer, 'userId' | 'country' | 'now'> & {
  id: string;
};

export const loadFilmPageRows = compileQuery(
  ({ id, userId, country, now }: Placeholders<FilmPageParameters>) =>
    selectFilmSummaries(country)
      .where('films.id', '=', selectResolvedId('film', id))
      .select(({ selectFrom, fn, ref }) => [
        'films.original_title',
        'films.synopsis',
        'films.runtime_min',
        'films.genres',
        selectFileName('films.trailer_url').as('trailer_file'),
        selectPendingReminders(userId, ref('films.id'), now).as('reminders'),
        jsonArrayFrom(
          selectFrom('studios')
            .select([
              'studios.id',
              'name',
              selectFileName('studios.logo_url').as('image_file'),
            ])
            .where('studios.id', '=', fn.any('films.studio_ids'))
            .orderBy(eb =>
              eb.fn('array_position', ['films.studio_ids', 'studios.id']),
            ),
        ).as('studios'),
        jsonArrayFrom(
          selectFrom('credits')
            .innerJoin('people', 'people.id', 'person_id')
            .select([
              'person_id',
              'name',
              'role',
              'jobs',
              'characters',
              'minor_kind',
            ])
            .select(selectFileName('people.photo_url').as('image_file'))
            .whereRef('film_id', '=', 'films.id')
            .orderBy('role')
            .orderBy('order')
            .orderBy('name'),
        ).as('credits'),
        jsonArrayFrom(
          selectFrom('watch_offers')
            .select(['service_name', 'kind', 'url'])
            .select(selectFileName('watch_offers.logo_url').as('image_file'))
            .whereRef('film_id', '=', 'films.id')
            .where('country', '=', country)
            .orderBy('kind')
            .orderBy('service_name'),
        ).as('watch_offers'),
        jsonArrayFrom(
          selectFrom('release_dates')
            .select(['type', 'certification'])
            .whereRef('film_id', '=', 'films.id')
            .where('country', '=', country)
            .where('certification', 'is not', null)
            .orderBy('last_day'),
        ).as('certifications'),
        jsonArrayFrom(
          selectFrom('release_date_changes as change')
            .select(['country', 'type', 'previous_date', 'date', 'changed_at'])
            .whereRef('film_id', '=', 'films.id')
            .orderBy('change.id', 'desc'),
        ).as('date_changes'),
      ]),
);

export type FilmPageRow = Awaited<ReturnType<typeof loadFilmPageRows>>[number];
