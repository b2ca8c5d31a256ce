import type { FilmState, FilmStateWrite } from '@forereel/core';
import { sql } from 'kysely';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { resolveMergedId } from '../films/mergedIds';
import { createNotFoundError } from '../films/targets';
import type { Viewer } from '../http/types';
import { checkAccountLimit } from './accountLimits';
import { getWriteTime, registerWrite } from './writes';

const FLAGS = ['saved', 'hidden'] as const;

export type FilmFlag = (typeof FLAGS)[number];

interface FlagWrite {
  filmIds: string[];
  flag: FilmFlag;
  value: boolean;
  updatedAt: Date;
  /** Keeps the time at which the flag was last set. */
  isRestore?: boolean;
}

async function countFlaggedFilms(db: Database, userId: string, flag: FilmFlag) {
  const { count } = await db
    .selectFrom('film_states')
    .innerJoin('films', 'films.id', 'film_id')
    .where('user_id', '=', userId)
    .where(flag, '=', true)
    .select(({ fn }) => fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Each flag has its own timestamp, so a late save does not undo a hide. */
export async function writeFilmFlag(
  transaction: Database,
  { userId, now }: Viewer,
  { filmIds, flag, value, updatedAt, isRestore = false }: FlagWrite,
) {
  const flagColumn = sql.ref(flag);
  const updateTime = sql.ref(`${flag}_updated_at`);
  const setTime = sql.ref(`${flag}_at`);
  await sql`
    insert into film_states as stored (user_id, film_id, ${flagColumn}, ${updateTime}, ${setTime})
    select ${userId}, unnest(${filmIds}::text[]), ${value}, ${updatedAt}, ${value ? updatedAt : null}
    on conflict (user_id, film_id) do update set
      ${flagColumn} = excluded.${flagColumn},
      ${updateTime} = excluded.${updateTime},
      ${setTime} = case
        when stored.${flagColumn} or ${isRestore} then coalesce(stored.${setTime}, excluded.${setTime})
        else coalesce(excluded.${setTime}, stored.${setTime})
      end
    where stored.${updateTime} is null or least(stored.${updateTime}, ${now}) <= excluded.${updateTime}
  `.execute(transaction);
  if (value) {
    checkAccountLimit(flag, await countFlaggedFilms(transaction, userId, flag));
  }
}

function findFilmState(db: Database, userId: string, filmId: string) {
  return db
    .selectFrom('film_states')
    .select(['saved', 'hidden', 'updated_at'])
    .where('user_id', '=', userId)
    .where('film_id', '=', filmId)
    .executeTakeFirst();
}

/** Returns the film's current id. A removed film stays writable for a user who has a state for it. */
async function getWritableFilmId(db: Database, userId: string, id: string) {
  const filmId = await resolveMergedId(db, 'film', id);
  const film = await db
    .selectFrom('films')
    .select('id')
    .where('id', '=', filmId)
    .executeTakeFirst();
  if (!film && !(await findFilmState(db, userId, filmId))) {
    throw createNotFoundError('film');
  }
  return filmId;
}

export function updateFilmState(
  db: Database,
  viewer: Viewer,
  requestedId: string,
  write: FilmStateWrite,
) {
  const { userId, now } = viewer;
  const target = { target_type: 'film', target_id: requestedId } as const;
  return runUserWrite(
    db,
    { userId, now, target },
    async (transaction): Promise<FilmState> => {
      const filmId = await getWritableFilmId(transaction, userId, requestedId);
      const updatedAt = getWriteTime(write, now);
      if (await registerWrite(transaction, viewer, write)) {
        for (const flag of FLAGS) {
          const value = write[flag];
          if (value === undefined) continue;
          await writeFilmFlag(transaction, viewer, {
            filmIds: [filmId],
            flag,
            value,
            updatedAt,
            isRestore: write.restore,
          });
        }
      }
      const {
        saved = false,
        hidden = false,
        updated_at = updatedAt,
      } = (await findFilmState(transaction, userId, filmId)) ?? {};
      return {
        film_id: filmId,
        saved,
        hidden,
        updated_at: updated_at.toISOString(),
      };
    },
  );
}
