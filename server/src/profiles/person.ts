import {
  isUpcoming,
  type PersonDetail,
  type Role,
  roleSchema,
} from '@forereel/core';
import type { Expression } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import partition from 'lodash/partition.js';
import type { ServerContext } from '../context';
import {
  compileQuery,
  type Placeholders,
  queryBuilder,
} from '../database/compiledQuery';
import { selectFilmListings, toFilmListing } from '../films/listing';
import { selectResolvedId } from '../films/mergedIds';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import { loadFilmography, sortLatestFirst } from './filmography';
import { selectPersonSummaries, toPersonSummary } from './summaries';

function selectCareer(personId: Expression<string>) {
  const credits = queryBuilder
    .selectFrom('credits')
    .where('person_id', '=', personId);
  return selectFilmListings()
    .where('films.id', 'in', credits.select('film_id'))
    .select(({ ref }) =>
      jsonArrayFrom(
        credits
          .select(['role', 'jobs', 'characters', 'minor_kind'])
          .where('film_id', '=', ref('films.id'))
          .orderBy('role'),
      ).as('credits'),
    );
}

const loadPersonRows = compileQuery(
  ({ id, today }: Placeholders<{ id: string; today: string }>) =>
    selectPersonSummaries(today)
      .where('people.id', '=', selectResolvedId('person', id))
      .select(({ ref }) => [
        'people.biography',
        jsonArrayFrom(selectCareer(ref('people.id'))).as('films'),
      ]),
);

/** Returns the page of person `id`, or of the person that they were merged into. */
export async function getPersonPage(
  context: ServerContext,
  viewer: Viewer,
  { id, offset, role }: { id: string; offset: number; role?: Role },
): Promise<PersonDetail> {
  const [person] = await loadPersonRows(context.db, {
    id,
    today: viewer.today,
  });
  if (!person) throw createNotFoundError('person');

  const listFilms = (role?: Role) =>
    person.films.filter(
      film => !role || film.credits.some(credit => credit.role === role),
    );
  const [upcoming, past] = partition(
    listFilms(role).map(film => toFilmListing(film, viewer.country)),
    film => isUpcoming(film, viewer.today),
  );
  const filmography = await loadFilmography(
    context,
    viewer,
    {
      upcomingIds: upcoming.map(film => film.id),
      pastIds: sortLatestFirst(past)
        .slice(offset)
        .map(film => film.id),
      offset,
    },
    new Map(person.films.map(film => [film.id, film.credits])),
  );
  return {
    biography: person.biography,
    roles: roleSchema.options
      .map(role => ({ role, film_count: listFilms(role).length }))
      .filter(({ film_count }) => film_count > 0),
    ...toPersonSummary(context.config, viewer, person),
    ...filmography,
  };
}
