import type { FilmState, FilmStateWrite } from '@forereel/core';
import { sql } from 'kysely';
import { runUserWrite } from '../alerts/userWrites';
import type { Database } from '../database/connection';
import { getTargetName } from '../films/targets';
import type { Viewer } from '../http/types';
import { getWriteTime, registerWrite } from './writes';

const FLAGS = ['saved', 'hidden'] as const;

interface FlagWrite {
  filmId: string;
  flag: (typeof FLAGS)[number];
  value: boolean;
  updatedAt: Date;
}

/** Each flag has its own timestamp, so a late save does not undo a hide. */
export async function writeFilmFlag(
  transaction: Database,
  { userId, now }: Viewer,
  { filmId, flag, value, updatedAt }: FlagWrite,
) {
  const flagColumn = sql.ref(flag);
  const timeColumn = sql.ref(`${flag}_updated_at`);
  await sql`
    insert into film_states as stored (user_id, film_id, ${flagColumn}, ${timeColumn})
    values (${userId}, ${filmId}, ${value}, ${updatedAt})
    on conflict (user_id, film_id) do update
    set ${flagColumn} = excluded.${flagColumn}, ${timeColumn} = excluded.${timeColumn}
    where stored.${timeColumn} is null or least(stored.${timeColumn}, ${now}) <= excluded.${timeColumn}
  `.execute(transaction);
}

export function updateFilmState(
  db: Database,
  viewer: Viewer,
  filmId: string,
  write: FilmStateWrite,
) {
  const { userId, now } = viewer;
  const target = { target_type: 'film', target_id: filmId } as const;
  return runUserWrite(
    db,
    { userId, now, target },
    async (transaction): Promise<FilmState> => {
      await getTargetName(transaction, target);
      const updatedAt = getWriteTime(write, now);
      if (await registerWrite(transaction, viewer, write)) {
        for (const flag of FLAGS) {
          const value = write[flag];
          if (value !== undefined) {
            await writeFilmFlag(transaction, viewer, {
              filmId,
              flag,
              value,
              updatedAt,
            });
          }
        }
      }
      const state = await transaction
        .selectFrom('film_states')
        .select(['saved', 'hidden', 'updated_at'])
        .where('user_id', '=', userId)
        .where('film_id', '=', filmId)
        .executeTakeFirst();
      const {
        saved = false,
        hidden = false,
        updated_at = updatedAt,
      } = state ?? {};
      return {
        film_id: filmId,
        saved,
        hidden,
        updated_at: updated_at.toISOString(),
      };
    },
  );
}
