import path from 'node:path';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { acquireLock } from '../database/locks';
import { scanDirectory } from './directory';
import { importMedia, stageMediaPaths } from './importMedia';
import { InvalidCatalogueError, isContentError, ProblemLog } from './problems';
import { previewImpact, propagateChanges } from './propagate';
import {
  formatImpact,
  formatSweepingChanges,
  type ImportReport,
} from './report';
import { applyFile } from './rows/apply';
import { createChangedIdTables } from './rows/changedIds';
import { stageFile } from './rows/stage';
import { validateRows } from './rows/validate';
import { copyUpcomingDates, listSweepingChanges } from './sweeping';
import { runInTransaction } from './transaction';
import type { AppliedFile, ImportRun, StagedFile } from './types';

type ImportContext = Pick<ServerContext, 'db' | 'pool' | 'clock'> & {
  config: Pick<Config, 'MEDIA_DIR'>;
};

export interface ImportOptions {
  /** Reports what would change, and changes nothing. */
  isDryRun?: boolean;
  /** Removes the stored rows that a file of the directory lacks. */
  isSnapshot?: boolean;
  /** Saves sweeping changes too. */
  isForced?: boolean;
  onProgress?: (message: string) => void;
  /** Runs once every file has been read. Throwing cancels the import. */
  onFilesRead?: () => Promise<void>;
}

/** Stages and checks the whole directory, and throws its errors together. */
async function readDirectory(
  run: ImportRun,
  directory: string,
  mediaDirectory: string,
) {
  const { csvFiles, mediaFiles } = await scanDirectory(directory, run.problems);
  const files: StagedFile[] = [];
  for (const file of csvFiles) files.push(await stageFile(run, file));
  await stageMediaPaths(run, mediaFiles);
  await validateRows(run, files);
  const mediaCounts =
    mediaFiles.length > 0
      ? await importMedia(run, mediaFiles, directory, mediaDirectory)
      : undefined;
  run.problems.throwIfInvalid();
  return { files, mediaCounts };
}

async function importDirectory(
  run: ImportRun,
  directory: string,
  mediaDirectory: string,
  { isForced, onFilesRead }: ImportOptions,
) {
  await createChangedIdTables(run.transaction);
  const { files, mediaCounts } = await readDirectory(
    run,
    directory,
    mediaDirectory,
  );
  await onFilesRead?.();

  await copyUpcomingDates(run);
  const appliedFiles: AppliedFile[] = [];
  for (const file of files) appliedFiles.push(await applyFile(run, file));
  const changes: ImportReport['changes'] = Object.fromEntries(
    appliedFiles.map(file => [file.name, file.counts]),
  );
  if (mediaCounts) changes.media = mediaCounts;
  const sweepingChanges = isForced
    ? []
    : await listSweepingChanges(run, appliedFiles);

  if (run.isDryRun) {
    const impact = await previewImpact(run);
    return { changes, sweepingChanges, impact, searchDurationMs: 0 };
  }
  if (sweepingChanges.length > 0) {
    const cause = `${formatSweepingChanges(sweepingChanges)} ${formatImpact(await previewImpact(run))}`;
    run.problems.addError({ file: path.basename(directory), cause });
    run.problems.throwIfInvalid();
  }
  return { changes, sweepingChanges, ...(await propagateChanges(run)) };
}

/** Imports all of `directory` or nothing. Invalid content throws an InvalidCatalogueError. */
export async function importCatalogue(
  { pool, clock, config }: ImportContext,
  directory: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const {
    isDryRun = false,
    isSnapshot = false,
    onProgress = () => {},
  } = options;
  const startTime = performance.now();
  const problems = new ProblemLog();
  try {
    const result = await runInTransaction(
      pool,
      isDryRun,
      async (transaction, client) => {
        await acquireLock(transaction, 'catalogueImport');
        const run = {
          transaction,
          client,
          problems,
          now: clock.now(),
          isDryRun,
          isSnapshot,
          reportProgress: onProgress,
        };
        return importDirectory(run, directory, config.MEDIA_DIR, options);
      },
    );
    return {
      ...result,
      warnings: problems.warnings,
      durationMs: performance.now() - startTime,
    };
  } catch (error) {
    if (!isContentError(error)) throw error;
    const cause = `PostgreSQL refused its content: ${error.message}`;
    throw new InvalidCatalogueError(
      [{ file: path.basename(directory), cause }],
      problems.warnings,
    );
  }
}
