import { sql } from 'kysely';
import { countQueuedAlerts } from '../alerts/affectedUsers';
import { carryAlertsAcrossMerges, stageMergedLinks } from '../alerts/merges';
import { queueFilmChanges, recordFilmChanges } from '../alerts/recordChanges';
import { acquireLock } from '../database/locks';
import { refreshFilmTargets } from '../membership/refresh';
import { refreshSearchIndex } from '../search/refreshIndex';
import { moveUserRows } from './merges/userRows';
import type { UserImpact } from './report';
import { recordRelinkedStudios } from './rows/changedIds';
import { analyzeIfLarge, countRows } from './rows/statistics';
import { countDisruptedUserRows } from './sweeping';
import type { ImportRun } from './types';

async function refreshFeeds(run: ImportRun) {
  const { transaction } = run;
  run.reportProgress('Updating feeds');
  await sql`analyze changed_films, changed_people`.execute(transaction);
  await recordRelinkedStudios(transaction);
  await sql`analyze changed_studios`.execute(transaction);
  await stageMergedLinks(transaction);
  await refreshFilmTargets(transaction, run.now);
  await analyzeIfLarge(
    transaction,
    await countRows(transaction, sql`changed_films`),
    ['film_studios', 'active_film_targets', 'release_date_changes'],
  );
}

/** Carries the changed ids into feeds, search, users' rows and alerts. */
export async function propagateChanges(run: ImportRun) {
  const { transaction } = run;
  await refreshFeeds(run);

  run.reportProgress('Updating the search index');
  const searchStartTime = performance.now();
  await refreshSearchIndex(transaction);
  const searchDurationMs = performance.now() - searchStartTime;

  run.reportProgress('Queueing alerts');
  if ((await countRows(transaction, sql`new_merges`)) > 0) {
    // No user may write to an old id once its rows have moved.
    await acquireLock(transaction, 'catalogueCommit');
    await carryAlertsAcrossMerges(transaction);
    await moveUserRows(transaction);
  }
  await recordFilmChanges(transaction, run.now);
  return { searchDurationMs };
}

/** Counts what propagateChanges would do to users. The transaction must then be rolled back. */
export async function previewImpact(run: ImportRun): Promise<UserImpact> {
  const { transaction, now } = run;
  await refreshFeeds(run);

  run.reportProgress('Counting alerts');
  const userRowCounts = await countDisruptedUserRows(run);
  // This keeps earlier imports out of the count of alerts.
  await transaction.deleteFrom('film_changes').execute();
  await carryAlertsAcrossMerges(transaction);
  await moveUserRows(transaction);
  await queueFilmChanges(transaction, now);
  return { ...userRowCounts, ...(await countQueuedAlerts(transaction, now)) };
}
