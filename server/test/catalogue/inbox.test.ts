import { readdir, readFile, utimes } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MARKER_HINT_DELAY_MS, processInbox } from '../../src/catalogue/inbox';
import type { ServerContext } from '../../src/context';
import { runWithLock } from '../../src/database/locks';
import {
  BLOCKED_BACKENDS,
  createDirectory,
  createFilmRows,
  setUpImporter,
  writeFiles,
} from './support';

// The kernel stamps files with a clock that advances every few milliseconds.
const FILE_TIME_RESOLUTION_MS = 25;

const { server, importFiles, selectRows, waitForBlockedImport } =
  await setUpImporter();

let inbox: string;
let context: ServerContext;

function writeFilm(directory: string, title: string) {
  return writeFiles(inbox, {
    [`${directory}/films.csv`]: `id,title\nf1,${title}`,
  });
}

async function markAsReady(directory: string, flags = '') {
  await writeFiles(inbox, { [`${directory}.ready`]: flags });
  await sleep(FILE_TIME_RESOLUTION_MS);
}

async function submitFilm(directory: string, title: string) {
  await writeFilm(directory, title);
  await markAsReady(directory);
}

function processAfterHintDelay() {
  vi.setSystemTime(vi.getRealSystemTime() + 2 * MARKER_HINT_DELAY_MS);
  return processInbox(context);
}

/** Processes the inbox, and runs `action` after the first import has started. */
async function processWithInterruption(action: () => Promise<unknown>) {
  const { processing } = await runWithLock(
    context.db,
    'catalogueImport',
    async () => {
      const processing = Promise.allSettled([processInbox(context)]);
      await waitForBlockedImport();
      await action();
      return { processing };
    },
  );
  await processing;
}

function readReport() {
  return readFile(path.join(inbox, 'monday.report.txt'), 'utf8');
}

async function listTitles() {
  return (await selectRows('select title from films')).map(film => film.title);
}

beforeEach(async () => {
  inbox = await createDirectory();
  context = {
    ...server.context,
    config: { ...server.context.config, CATALOGUE_INBOX: inbox },
  };
});

afterEach(() => vi.useRealTimers());

it('does nothing without CATALOGUE_INBOX', async () => {
  await expect(processInbox(server.context)).resolves.toBeUndefined();
});

it('imports a marked directory and replaces its marker with a report', async () => {
  await submitFilm('monday', 'Harbour');

  await processInbox(context);

  expect(await listTitles()).toEqual(['Harbour']);
  expect(await readdir(inbox)).toEqual(['monday', 'monday.report.txt']);
  expect(await readReport()).toContain('films: 1 added');
});

it('imports directories in name order', async () => {
  await submitFilm('2027-01-02', 'Second');
  await submitFilm('2027-01-01', 'First');

  await processInbox(context);

  expect(await listTitles()).toEqual(['Second']);
});

it('imports once across several servers', async () => {
  await submitFilm('monday', 'Harbour');

  await Promise.all([
    processInbox(context),
    processInbox(context),
    processInbox(context),
  ]);

  expect(await readReport()).toContain('films: 1 added');
});

it('skips a directory whose name starts with a dot', async () => {
  await submitFilm('.upload', 'Harbour');

  await processInbox(context);

  expect(await listTitles()).toEqual([]);
});

it('reports the errors of a directory and continues with the next', async () => {
  await submitFilm('monday', '');
  await submitFilm('tuesday', 'Harbour');

  await processInbox(context);

  expect(await readReport()).toContain('films.csv, line 2, column title');
  expect(await listTitles()).toEqual(['Harbour']);
});

it('reports a directory that PostgreSQL refuses and continues with the next', async () => {
  // Each cell is within its limit, but together they outgrow an index entry.
  const createCell = (firstCodePoint: number) =>
    String.fromCodePoint(
      ...Array.from({ length: 500 }, (_, index) => firstCodePoint + index * 17),
    );
  await writeFiles(inbox, {
    'monday/ticket_sales.csv': `film_id,country,on_sale_at,ticket_url,chain,format
f1,US,2027-05-01T10:00Z,https://a.example,${createCell(0x4e00)},${createCell(0x7000)}`,
  });
  await submitFilm('monday', 'Meadow');
  await submitFilm('tuesday', 'Harbour');

  await processInbox(context);

  expect(await readReport()).toContain(
    'monday: PostgreSQL refused its content',
  );
  expect(await listTitles()).toEqual(['Harbour']);
});

it('imports a rejected directory once it is corrected and marked', async () => {
  await submitFilm('monday', '');
  await processInbox(context);
  await submitFilm('monday', 'Harbour');

  await processInbox(context);

  expect(await readReport()).toContain('films: 1 added');
});

it('retries an import that lost its database connection', async () => {
  await submitFilm('monday', 'Harbour');
  await processWithInterruption(() =>
    selectRows(
      `select pg_terminate_backend(pid, 60000) from ${BLOCKED_BACKENDS}`,
    ),
  );
  expect(await listTitles()).toEqual([]);

  await processInbox(context);

  expect(await listTitles()).toEqual(['Harbour']);
});

describe('a marker with flags', () => {
  beforeEach(async () => {
    await importFiles({
      'films.csv': createFilmRows('id,title', 60, 'Harbour'),
    });
    await writeFilm('monday', 'Harbour');
  });

  it.each([
    ['--snapshot --force\n', '59 removed'],
    ['--snapshot', 'it needs --force'],
    ['--snapshto', 'monday.ready: "--snapshto" is not a flag'],
  ])('%j gives a report with: %s', async (flags, expected) => {
    await markAsReady('monday', flags);

    await processInbox(context);

    expect(await readReport()).toContain(expected);
  });
});

describe('a directory without a marker', () => {
  beforeEach(() => writeFilm('monday', 'Harbour'));

  it('gets no report while it is being copied', async () => {
    await processInbox(context);

    expect(await readdir(inbox)).toEqual(['monday']);
  });

  it('is not imported, and gets a report that names the marker', async () => {
    await processAfterHintDelay();

    expect(await listTitles()).toEqual([]);
    expect(await readReport()).toContain(
      'create an empty file named monday.ready',
    );
  });

  it('is imported whole once a stalled copy finishes', async () => {
    await processAfterHintDelay();
    await writeFiles(inbox, { 'monday/people.csv': 'id,name\np1,Ada Vale' });
    await markAsReady('monday');

    await processInbox(context);

    expect(await readReport()).toMatch(/people: 1 added.*\nfilms: 1 added/);
  });

  it('is not asked for a marker that arrives during an earlier import', async () => {
    await submitFilm('friday', 'Meadow');
    vi.setSystemTime(vi.getRealSystemTime() + 2 * MARKER_HINT_DELAY_MS);

    await processWithInterruption(() => markAsReady('monday'));

    expect(await readdir(inbox)).toEqual([
      'friday',
      'friday.report.txt',
      'monday',
      'monday.ready',
    ]);
  });

  it('is left alone once it has been imported', async () => {
    await markAsReady('monday');
    await processInbox(context);
    await importFiles({ 'films.csv': 'id,title\nf1,Newer' });

    await processAfterHintDelay();

    expect(await listTitles()).toEqual(['Newer']);
    expect(await readReport()).toContain('films: 1 added');
  });
});

describe('a directory that changes after its marker', () => {
  beforeEach(() => submitFilm('monday', 'Harbour'));

  it('is rejected, even if the copy preserves modification times', async () => {
    await writeFilm('monday', 'Mead');
    await utimes(path.join(inbox, 'monday/films.csv'), 0, 0);

    await processInbox(context);

    expect(await listTitles()).toEqual([]);
    expect(await readReport()).toContain('changed after it was marked');
  });

  it('is rolled back when the import has started', async () => {
    await processWithInterruption(() => writeFilm('monday', 'Mead'));

    expect(await listTitles()).toEqual([]);
    expect(await readReport()).toContain('changed after it was marked');
  });

  it('is imported when it was marked again during the import', async () => {
    await processWithInterruption(() => submitFilm('monday', 'Meadow'));

    await processInbox(context);

    expect(await listTitles()).toEqual(['Meadow']);
  });
});
