import { existsSync } from 'node:fs';
import { access, constants, mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import { runWithLock } from '../../database/locks';
import { writeFileAtomically } from '../../media/storage';
import { SECOND_MS } from '../../time/durations';
import { importCatalogue } from '../importCatalogue';
import { InvalidCatalogueError } from '../problems';
import { formatReport } from '../report';
import type { CsvFile } from '../types';
import { findCutOffFiles, isOpenForWriting } from './copyProgress';
import { takeSnapshot } from './snapshot';

/** Outlasts a copy's pause between two files, which leaves no other sign. */
export const QUIET_PERIOD_MS = 10 * SECOND_MS;

// Imported directories stay in the inbox, so a large one is not scanned on every poll.
const LARGE_DIRECTORY_ENTRY_COUNT = 100;
const RESCAN_DELAY_PER_ENTRY_MS = 10;
const recentlyScanned = new LRUCache<string, true>({ max: 10_000 });

class DirectoryChangedError extends Error {}

function getReportPath(directory: string) {
  return `${directory}.report.txt`;
}

/** Returns the fingerprint of `directory` if it is complete and no report covers it. */
async function getPendingFingerprint(directory: string) {
  const reportPath = getReportPath(directory);
  const hasReport = existsSync(reportPath);
  if (hasReport && recentlyScanned.has(directory)) return undefined;
  const snapshot = await takeSnapshot(directory);
  if (!snapshot) return undefined;
  const { fingerprint, entryCount, lastChangeTime, hasPartialFile } = snapshot;

  if (hasReport && (await readFile(reportPath, 'utf8')).includes(fingerprint)) {
    if (entryCount >= LARGE_DIRECTORY_ENTRY_COUNT) {
      recentlyScanned.set(directory, true, {
        ttl: entryCount * RESCAN_DELAY_PER_ENTRY_MS,
      });
    }
    return undefined;
  }
  // File times follow the system clock, not context.clock.
  const isQuiet = Date.now() - lastChangeTime >= QUIET_PERIOD_MS;
  const isComplete =
    isQuiet && !hasPartialFile && !(await isOpenForWriting(directory));
  return isComplete ? fingerprint : undefined;
}

/** Resolves to the report's text, or to undefined if the directory changed while it was read. */
async function importDirectory(
  context: ServerContext,
  directory: string,
  fingerprint: string,
) {
  async function assertCompletelyCopied(files: CsvFile[]) {
    const errors = await findCutOffFiles(files);
    if (errors.length > 0) throw new InvalidCatalogueError(errors, []);
    const snapshot = await takeSnapshot(directory);
    if (snapshot?.fingerprint !== fingerprint) {
      throw new DirectoryChangedError();
    }
  }
  try {
    const report = await importCatalogue(context, directory, {
      onFilesRead: assertCompletelyCopied,
    });
    context.logger.info(
      { directory, changes: report.changes },
      'Catalogue imported',
    );
    return formatReport(report);
  } catch (error) {
    if (error instanceof DirectoryChangedError) return undefined;
    // Any other failure leaves no report, so the next poll retries.
    if (!(error instanceof InvalidCatalogueError)) throw error;
    context.logger.warn({ directory }, 'Catalogue rejected');
    return error.message;
  }
}

/** Imports the new and changed directories of CATALOGUE_INBOX, in name order. */
export async function processInbox(context: ServerContext) {
  const inbox = context.config.CATALOGUE_INBOX;
  if (!inbox) return;
  await mkdir(inbox, { recursive: true });
  // Without a report, a directory would be imported on every poll.
  await access(inbox, constants.W_OK);
  const directories = (await readdir(inbox, { withFileTypes: true }))
    .filter(entry => entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => path.join(inbox, entry.name));

  for (const directory of directories.sort()) {
    if (!(await getPendingFingerprint(directory))) continue;
    await runWithLock(context.db, 'catalogueInbox', async () => {
      // Another server may have imported it while this one waited for the lock.
      const fingerprint = await getPendingFingerprint(directory);
      const report =
        fingerprint && (await importDirectory(context, directory, fingerprint));
      if (!report) return;
      await writeFileAtomically(
        getReportPath(directory),
        `${report}\n\nFingerprint: ${fingerprint}\n`,
      );
    });
  }
}
