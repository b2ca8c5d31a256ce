import { countAlertedUsers } from '../alerts/filmChanges';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { acquireLock } from '../database/locks';
import { scanDirectory } from './directory';
import { importMedia, stageMediaPaths } from './importMedia';
import { ProblemLog } from './problems';
import { propagateChanges } from './propagate';
import type { ImportReport } from './report';
import { applyFile } from './rows/apply';
import { createChangedIdTables } from './rows/changedIds';
import { numberReleaseDates } from './rows/releaseDates';
import { stageFile } from './rows/stage';
import { validateRows } from './rows/validate';
import { runInTransaction } from './transaction';
import type { ImportRun, StagedFile } from './types';

type ImportContext = Pick<ServerContext, 'db' | 'pool' | 'clock'> & {
  config: Pick<Config, 'MEDIA_DIR'>;
};

export interface ImportOptions {
  /** Reports what would change, and changes nothing. */
  isDryRun?: boolean;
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
  return { files: await numberReleaseDates(run, files), mediaCounts };
}

/** Imports all of `directory` or nothing. Invalid content throws an InvalidCatalogueError. */
export async function importCatalogue(
  { pool, clock, config }: ImportContext,
  directory: string,
  { isDryRun = false, onProgress = () => {}, onFilesRead }: ImportOptions = {},
): Promise<ImportReport> {
  const startTime = performance.now();
  const problems = new ProblemLog();
  const result = await runInTransaction(
    pool,
    isDryRun,
    async (transaction, client) => {
      await acquireLock(transaction, 'catalogueImport');
      const now = clock.now();
      const run = {
        transaction,
        client,
        problems,
        now,
        isDryRun,
        reportProgress: onProgress,
      };
      const { files, mediaCounts } = await readDirectory(
        run,
        directory,
        config.MEDIA_DIR,
      );
      await onFilesRead?.();

      await createChangedIdTables(transaction);
      const changes: ImportReport['changes'] = {};
      for (const file of files) {
        changes[file.table.name] = await applyFile(run, file);
      }
      if (mediaCounts) changes.media = mediaCounts;
      const { searchDurationMs } = await propagateChanges(run, files);
      const alertedUserCount = isDryRun
        ? await countAlertedUsers(transaction, now)
        : undefined;
      return { changes, searchDurationMs, alertedUserCount };
    },
  );
  return {
    ...result,
    isDryRun,
    warnings: problems.warnings,
    durationMs: performance.now() - startTime,
  };
}
