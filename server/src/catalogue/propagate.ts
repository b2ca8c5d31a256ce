import { sql } from 'kysely';
import { queueFilmChanges, recordFilmChanges } from '../alerts/recordChanges';
import { refreshFilmTargets } from '../links/refresh';
import { refreshSearchIndex } from '../search/refreshIndex';
import { recordRelinkedStudios } from './rows/changedIds';
import { deleteOrphanedUserRows } from './rows/sideEffects';
import { analyzeIfLarge, countRows } from './rows/statistics';
import type { ImportRun, StagedFile } from './types';

/** Carries the changed ids into feeds, search, alerts and follows. */
export async function propagateChanges(run: ImportRun, files: StagedFile[]) {
  const { transaction } = run;
  run.reportProgress('Updating feeds');
  await sql`analyze changed_films, changed_people`.execute(transaction);
  await recordRelinkedStudios(transaction);
  await sql`analyze changed_studios`.execute(transaction);
  await refreshFilmTargets(transaction, run.now);
  await analyzeIfLarge(
    transaction,
    await countRows(transaction, sql`changed_films`),
    ['film_studios', 'active_film_targets', 'release_date_changes'],
  );

  run.reportProgress('Updating the search index');
  const searchStartTime = performance.now();
  await refreshSearchIndex(transaction);
  const searchDurationMs = performance.now() - searchStartTime;

  run.reportProgress('Queueing alerts');
  if (run.isDryRun) {
    // Until the rollback, this keeps earlier imports out of the count of alerted users.
    await transaction.deleteFrom('film_changes').execute();
    await queueFilmChanges(transaction);
  } else {
    await recordFilmChanges(transaction);
  }
  for (const file of files) await deleteOrphanedUserRows(transaction, file);
  return { searchDurationMs };
}
