import { sql } from 'kysely';
import { toLocalDay } from '../time/zones';
import type { SweepingChange } from './report';
import { countRows } from './rows/statistics';
import type { AppliedFile, ImportRun } from './types';

const MAX_UNFORCED_ROWS = 50;
const MAX_UNFORCED_SHARE = 1 / 5;

/** Keeps the dates that are upcoming before the import, for listSweepingChanges. */
export async function copyUpcomingDates({ transaction, now }: ImportRun) {
  await sql`
    create temporary table upcoming_dates on commit drop as
    select film_id, country, type, date from release_dates where last_day >= ${toLocalDay(now, 'UTC')}
  `.execute(transaction);
}

const LOST_UPCOMING_DATES = sql`
  upcoming_dates previous
  left join new_merges on target_type = 'film' and old_id = film_id
  where not exists (
    select from release_dates
    where (film_id, country, type, date)
      = (coalesce(new_id, previous.film_id), previous.country, previous.type, previous.date)
  )`;

/** Lists the changes that are too large to save without --force. */
export async function listSweepingChanges(
  { transaction }: ImportRun,
  files: AppliedFile[],
) {
  const changes: SweepingChange[] = [];
  for (const { name, counts, disruptedCount } of files) {
    // Spares a small import the count of a large table.
    if (disruptedCount <= MAX_UNFORCED_ROWS) continue;
    const { added, removed, merged = 0 } = counts;
    const rowCount = await countRows(transaction, sql.table(name));
    changes.push({
      subject: `rows of ${name}`,
      count: disruptedCount,
      total: rowCount - added + removed + merged,
    });
  }
  changes.push({
    subject: 'upcoming dates',
    count: await countRows(transaction, LOST_UPCOMING_DATES),
    total: await countRows(transaction, sql`upcoming_dates`),
  });
  return changes.filter(
    ({ count, total }) =>
      count > MAX_UNFORCED_ROWS && count / total > MAX_UNFORCED_SHARE,
  );
}

/** Counts before merges move them, since two follows of one user can become one. */
export async function countDisruptedUserRows({ transaction }: ImportRun) {
  return {
    followCount: await countRows(
      transaction,
      sql`follows join disrupted_targets using (target_type, target_id)`,
    ),
    saveCount: await countRows(
      transaction,
      sql`film_states join disrupted_targets on target_type = 'film' and target_id = film_id where saved`,
    ),
  };
}
