import { type RawBuilder, sql } from 'kysely';
import { MAX_PROBLEMS_PER_FILE } from '../limits';
import type { Problem } from '../problems';
import type { ImportRun, StagedFile } from '../types';
import {
  selectIncompleteRows,
  selectInvalidIds,
  selectMissingMedia,
  selectUnmatchedRemovals,
} from './checks';
import { combineRepeatedKeys } from './repeatedKeys';

async function runCheck(
  run: ImportRun,
  file: StagedFile,
  query: RawBuilder<unknown>,
): Promise<Problem[]> {
  const { rows } = await sql<Omit<Problem, 'file'>>`
    ${query} order by line limit ${MAX_PROBLEMS_PER_FILE + 1}
  `.execute(run.transaction);
  return rows.map(row => ({ file: file.name, ...row }));
}

function* listChecks(file: StagedFile, files: StagedFile[]) {
  // Several dates may share a key.
  if (!file.valueColumns.includes('date')) yield combineRepeatedKeys(file);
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
}

/** Logs the problems that involve more than one row, and combines the rows of one key. */
export async function validateRows(run: ImportRun, files: StagedFile[]) {
  for (const file of files) {
    run.reportProgress(`Checking ${file.name}`);
    for (const query of listChecks(file, files)) {
      for (const error of await runCheck(run, file, query)) {
        run.problems.addError(error);
      }
    }
    if (!file.table.keys.id) continue;
    // Not an error, since importing the same removal twice must succeed.
    for (const warning of await runCheck(
      run,
      file,
      selectUnmatchedRemovals(file),
    )) {
      run.problems.addWarning(warning);
    }
  }
}
