import type { WatchlistResult } from '@forereel/core';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import type { ServerContext } from '../context';
import type { Viewer } from '../http/types';
import { selectPersonSummaries, toPersonSummary } from '../profiles/summaries';

const ROLES = ['director', 'actor'] as const;
const LEADING_CAST_SIZE = 5;
const CANDIDATES_PER_ROLE = 24;
const PEOPLE_PER_ROLE = 8;

async function listRecurringInRole(
  { db, config }: ServerContext,
  viewer: Viewer,
  filmIds: string[],
  role: (typeof ROLES)[number],
) {
  const counts = db
    .selectFrom('credits')
    .select(({ fn }) => ['person_id', fn.countAll().as('film_count')])
    .where(({ eb, fn, val }) => eb('film_id', '=', fn.any(val(filmIds))))
    .where('role', '=', role)
    .where('minor_kind', 'is', null)
    .$if(role === 'actor', query =>
      query.where(
        ({ fn, lit }) => fn.coalesce('order', lit(0)),
        '<',
        LEADING_CAST_SIZE,
      ),
    )
    .groupBy('person_id')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .orderBy('film_count', 'desc')
    .orderBy('person_id')
    .limit(CANDIDATES_PER_ROLE);
  const { rows } = await db.executeQuery(
    selectPersonSummaries(viewer.today)
      .innerJoin(counts.as('counts'), 'counts.person_id', 'people.id')
      .select('counts.film_count'),
  );
  const people = rows.map(row => ({
    role,
    film_count: Number(row.film_count),
    ...toPersonSummary(config, viewer, row),
  }));
  // Only those with films ahead add to the feed.
  return orderBy(
    people,
    [person => person.upcoming_count > 0, 'film_count', 'id'],
    ['desc', 'desc', 'asc'],
  ).slice(0, PEOPLE_PER_ROLE);
}

/** The directors, then the leading actors, of at least two of `filmIds`. */
export async function listRecurringPeople(
  context: ServerContext,
  viewer: Viewer,
  filmIds: string[],
): Promise<WatchlistResult['people']> {
  const lists = await Promise.all(
    ROLES.map(role => listRecurringInRole(context, viewer, filmIds, role)),
  );
  return uniqBy(lists.flat(), 'id');
}
