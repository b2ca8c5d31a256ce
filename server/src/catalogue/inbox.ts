import { existsSync } from 'node:fs';
import { access, constants, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { ServerContext } from '../context';
import { runWithLock } from '../database/locks';
import { writeFileAtomically } from '../media/storage';
import { SECOND_MS } from '../time/durations';
import { getLastChangeTime } from './changeTime';
import { importCatalogue } from './importCatalogue';
import { readMarkerOptions } from './markerOptions';
import { InvalidCatalogueError } from './problems';
import { formatReport } from './report';

/** A new directory that is unchanged for this long gets a report that asks for its marker. */
export const MARKER_HINT_DELAY_MS = 10 * SECOND_MS;

/** Only the sender knows that a copy is complete: one that stops between two files looks like a smaller catalogue. */
function getMarkerPath(directory: string) {
  return `${directory}.ready`;
}

function getReportPath(directory: string) {
  return `${directory}.report.txt`;
}

function formatMarkerHint(directory: string) {
  return `When the copy is complete, create an empty file named ${path.basename(getMarkerPath(directory))} beside the directory.`;
}

function writeReport(directory: string, text: string) {
  return writeFileAtomically(getReportPath(directory), `${text}\n`);
}

/** Resolves to the report's text. */
async function importDirectory(
  context: ServerContext,
  directory: string,
  markerTime: number,
) {
  async function assertUnchangedSinceMarker() {
    if ((await getLastChangeTime(directory)) > markerTime) {
      const cause = `the directory changed after it was marked as ready. ${formatMarkerHint(directory)}`;
      throw new InvalidCatalogueError(
        [{ file: path.basename(directory), cause }],
        [],
      );
    }
  }
  try {
    await assertUnchangedSinceMarker();
    const report = await importCatalogue(context, directory, {
      ...(await readMarkerOptions(getMarkerPath(directory))),
      onFilesRead: assertUnchangedSinceMarker,
    });
    context.logger.info(
      { directory, changes: report.changes },
      'Catalogue imported',
    );
    return formatReport(report);
  } catch (error) {
    // Any other failure leaves the marker, so the next poll retries.
    if (!(error instanceof InvalidCatalogueError)) throw error;
    context.logger.warn({ directory }, 'Catalogue rejected');
    return error.message;
  }
}

async function processMarkedDirectory(
  context: ServerContext,
  directory: string,
) {
  const markerPath = getMarkerPath(directory);
  const markerTime = await getLastChangeTime(markerPath);
  // Another server may have deleted the marker while this one waited for the lock.
  if (markerTime === Infinity) return;
  await writeReport(
    directory,
    await importDirectory(context, directory, markerTime),
  );
  // A marker that was renewed meanwhile asks for another import.
  if ((await getLastChangeTime(markerPath)) === markerTime) {
    await rm(markerPath);
  }
}

async function reportMissingMarker(
  { logger }: ServerContext,
  directory: string,
) {
  // File times follow the system clock, not context.clock.
  const idleMs = Date.now() - (await getLastChangeTime(directory));
  if (idleMs < MARKER_HINT_DELAY_MS) return;
  // Either may have appeared since the inbox was listed.
  if (
    existsSync(getMarkerPath(directory)) ||
    existsSync(getReportPath(directory))
  ) {
    return;
  }
  logger.warn({ directory }, 'Catalogue is not marked as ready');
  await writeReport(
    directory,
    `Not imported yet. ${formatMarkerHint(directory)}`,
  );
}

/** Imports the directories of CATALOGUE_INBOX that are marked as ready, in name order. */
export async function processInbox(context: ServerContext) {
  const inbox = context.config.CATALOGUE_INBOX;
  if (!inbox) return;
  await mkdir(inbox, { recursive: true });
  // A marker that cannot be deleted would repeat its import on every poll.
  await access(inbox, constants.W_OK);
  const entries = await readdir(inbox, { withFileTypes: true });
  // Markers that appear during an import wait for the next poll, which keeps the name order.
  const paths = new Set(entries.map(entry => path.join(inbox, entry.name)));
  const directories = entries
    .filter(entry => entry.isDirectory() && !entry.name.startsWith('.'))
    .map(entry => path.join(inbox, entry.name));

  for (const directory of directories.sort()) {
    if (paths.has(getMarkerPath(directory))) {
      await runWithLock(context.db, 'catalogueInbox', () =>
        processMarkedDirectory(context, directory),
      );
    } else if (!paths.has(getReportPath(directory))) {
      await reportMissingMarker(context, directory);
    }
  }
}
