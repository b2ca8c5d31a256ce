import {
  buildFeed,
  type WatchlistResult,
  type WatchlistWrite,
} from '@forereel/core';
import { sql } from 'kysely';
import { runUserWrite } from '../alerts/userWrites';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { selectResolvedId } from '../films/mergedIds';
import { listFilmSummaries } from '../films/summary';
import { writeFilmFlag } from '../follows/filmStates';
import { getWriteTime, registerWrite } from '../follows/writes';
import type { Viewer } from '../http/types';
import { listRecurringPeople } from './recurringPeople';

/** An import can merge or remove films between the preview and its confirmation. */
async function listCurrentFilmIds(db: Database, requestedIds: string[]) {
  const requested = sql<{
    id: string;
  }>`(select unnest(${requestedIds}::text[]) as id)`;
  const films = await db
    .selectFrom('films')
    .select('id')
    .where('id', 'in', ({ selectFrom }) =>
      selectFrom(requested.as('requested')).select(({ ref }) =>
        selectResolvedId('film', ref('requested.id')).as('id'),
      ),
    )
    .execute();
  return films.map(film => film.id);
}

export async function saveWatchlist(
  context: ServerContext,
  viewer: Viewer,
  write: WatchlistWrite,
): Promise<WatchlistResult> {
  const filmIds = await runUserWrite(context.db, viewer, async transaction => {
    const currentIds = await listCurrentFilmIds(transaction, write.film_ids);
    if (await registerWrite(transaction, viewer, write)) {
      await writeFilmFlag(transaction, viewer, {
        filmIds: currentIds,
        flag: 'saved',
        value: true,
        updatedAt: getWriteTime(write, viewer.now),
      });
    }
    return currentIds;
  });
  const [films, people] = await Promise.all([
    listFilmSummaries(context, viewer, filmIds),
    listRecurringPeople(context, viewer, filmIds),
  ]);
  return {
    saved_count: filmIds.length,
    upcoming: buildFeed(films, viewer.today).coming_soon,
    people,
  };
}
