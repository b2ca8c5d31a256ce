import type { Database } from '../database/connection';

/** Deletes the user's rows from the alert tables, which have no foreign key to users. */
export async function deleteAlertRecords(
  transaction: Database,
  userId: string,
) {
  for (const table of ['reminders', 'known_facts'] as const) {
    await transaction.deleteFrom(table).where('user_id', '=', userId).execute();
  }
}

/**
 * Deletes known facts once their film has had no event for a year and the inbox holds nothing
 * about it. Every fact is then in the past, and what is past is never news.
 */
export async function pruneAlertState(db: Database) {
  await db
    .deleteFrom('known_facts as known')
    .where(({ and, not, exists, selectFrom }) =>
      and([
        not(
          exists(
            selectFrom('active_film_targets').whereRef(
              'film_id',
              '=',
              'known.film_id',
            ),
          ),
        ),
        not(
          exists(
            selectFrom('film_changes').whereRef(
              'film_id',
              '=',
              'known.film_id',
            ),
          ),
        ),
        not(
          exists(
            selectFrom('reminders')
              .whereRef('user_id', '=', 'known.user_id')
              .whereRef('film_id', '=', 'known.film_id'),
          ),
        ),
      ]),
    )
    .execute();
  await db
    .deleteFrom('removed_films as removed')
    .where(({ and, not, exists, selectFrom }) =>
      and([
        not(
          exists(
            selectFrom('known_facts').whereRef('film_id', '=', 'removed.id'),
          ),
        ),
        not(
          exists(
            selectFrom('reminders').whereRef('film_id', '=', 'removed.id'),
          ),
        ),
      ]),
    )
    .execute();
}
