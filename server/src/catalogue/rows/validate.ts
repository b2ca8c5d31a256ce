import { type RawBuilder, sql } from 'kysely';
import { MAX_PROBLEMS_PER_FILE } from '../limits';
import { redirectStagedRows, skipMergedRemovals } from '../merges/redirect';
import { clearMerges, skipMergedRows, storeMerges } from '../merges/resolve';
import type { Problem } from '../problems';
import type { ImportRun, StagedFile, TargetTable } from '../types';
import {
  selectIncompleteRows,
  selectInvalidIds,
  selectInvalidMergeTargets,
  selectMissingMedia,
  selectUnmatchedRemovals,
} from './checks';
import { combineRepeatedKeys } from './repeatedKeys';
import { stageMissingRows } from './snapshot';

async function runCheck(
  run: ImportRun,
  file: StagedFile,
  query: RawBuilder<unknown>,
  severity: 'error' | 'warning' = 'error',
) {
  const { rows } = await sql<Omit<Problem, 'file'>>`
    ${query} order by line limit ${MAX_PROBLEMS_PER_FILE + 1}
  `.execute(run.transaction);
  for (const row of rows) {
    const problem = { file: file.name, ...row };
    if (severity === 'error') run.problems.addError(problem);
    else run.problems.addWarning(problem);
  }
}

/** Decides which ids of `target` exist after the import, before references to them are checked. */
async function resolveIds(
  run: ImportRun,
  file: StagedFile,
  target: TargetTable,
) {
  if (file.hasMergeColumn) {
    await runCheck(run, file, clearMerges(target), 'warning');
    await runCheck(run, file, storeMerges(target));
    await sql`analyze merged_ids, new_merges`.execute(run.transaction);
  }
  await runCheck(run, file, skipMergedRows(target), 'warning');
  // Not an error, since importing the same removal twice must succeed.
  await runCheck(run, file, selectUnmatchedRemovals(file), 'warning');
  await stageMissingRows(run, file);
}

function* listChecks(file: StagedFile, files: StagedFile[]) {
  const { keys, values } = file.table;
  for (const [column, schema] of Object.entries({ ...keys, ...values })) {
    const isInFile = column in keys || file.valueColumns.includes(column);
    const target = schema.idOf ?? schema.idsOf;
    if (!isInFile && schema.isRequired) {
      yield selectIncompleteRows(file, column);
    }
    if (isInFile && schema.isMediaPath) yield selectMissingMedia(file, column);
    if (isInFile && target) {
      yield* selectInvalidIds(file, column, target, files);
    }
  }
  if (keys.id?.idOf && file.hasMergeColumn && file.isComplete) {
    yield* selectInvalidMergeTargets(keys.id.idOf, files);
  }
}

/**
 * Logs the problems that involve more than one row. On the way it combines the rows
 * of one key, and replaces merged ids.
 */
export async function validateRows(run: ImportRun, files: StagedFile[]) {
  for (const file of files) {
    run.reportProgress(`Checking ${file.name}`);
    // Several dates may share a key.
    if (!file.valueColumns.includes('date')) {
      await runCheck(run, file, combineRepeatedKeys(file));
    }
    const target = file.table.keys.id?.idOf;
    if (target) await resolveIds(run, file, target);
    for (const query of skipMergedRemovals(file)) {
      await runCheck(run, file, query, 'warning');
    }
    for (const statement of redirectStagedRows(file)) {
      await statement.execute(run.transaction);
    }
    for (const query of listChecks(file, files)) {
      await runCheck(run, file, query);
    }
  }
}
