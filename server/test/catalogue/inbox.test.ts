import { chmod, open, readdir, readFile, rm, utimes } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { BLOCK_BYTES } from '../../src/catalogue/inbox/copyProgress';
import {
  processInbox,
  QUIET_PERIOD_MS,
} from '../../src/catalogue/inbox/processInbox';
import type { ServerContext } from '../../src/context';
import { runWithLock } from '../../src/database/locks';
import { createDirectory, setUpImporter, writeFiles } from './support';

const { server, importFiles, selectRows, waitForBlockedImport } =
  await setUpImporter();

let inbox: string;
let context: ServerContext;

function writeFilm(directory: string, title: string) {
  return writeFiles(inbox, {
    [`${directory}/films.csv`]: `id,title\nf1,${title}`,
  });
}

function processAfterQuietPeriod() {
  vi.setSystemTime(vi.getRealSystemTime() + 2 * QUIET_PERIOD_MS);
  return processInbox(context);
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
  vi.setSystemTime(Date.now());
});

afterEach(() => vi.useRealTimers());

it('does nothing without CATALOGUE_INBOX', async () => {
  await expect(processInbox(server.context)).resolves.toBeUndefined();
});

it('imports a directory and leaves a report beside it', async () => {
  await writeFilm('monday', 'Harbour');

  await processAfterQuietPeriod();

  expect(await listTitles()).toEqual(['Harbour']);
  expect(await readReport()).toContain('films: 1 added');
});

it('imports directories in name order', async () => {
  await writeFilm('2027-01-02', 'Second');
  await writeFilm('2027-01-01', 'First');

  await processAfterQuietPeriod();

  expect(await listTitles()).toEqual(['Second']);
});

it('waits for a recent copy that preserved modification times', async () => {
  await writeFilm('monday', 'Harbour');
  for (const name of ['monday/films.csv', 'monday']) {
    await utimes(path.join(inbox, name), 0, 0);
  }

  await processInbox(context);

  expect(await readdir(inbox)).toEqual(['monday']);
});

it.each(['credits.csv.part', '.credits.csv.Xa81Qz'])(
  'waits while the partial file %s exists',
  async name => {
    await writeFilm('monday', 'Harbour');
    await writeFiles(inbox, { [`monday/${name}`]: '' });

    await processAfterQuietPeriod();

    expect(await listTitles()).toEqual([]);
  },
);

it.runIf(process.platform === 'linux').each([
  ['waits while a file is open for writing', 'a', []],
  ['imports a file that is open for reading', 'r', ['Harbour']],
])('%s', async (_description, flags, expectedTitles) => {
  await writeFilm('monday', 'Harbour');
  const file = await open(path.join(inbox, 'monday/films.csv'), flags);

  await processAfterQuietPeriod().finally(() => file.close());

  expect(await listTitles()).toEqual(expectedTitles);
});

describe('a file that ends on a block boundary', () => {
  const BLOCK = 'id,title,synopsis\nf1,Harbour,'.padEnd(BLOCK_BYTES, 'a');

  async function processFilms(text: string) {
    await writeFiles(inbox, { 'monday/films.csv': text });
    await processAfterQuietPeriod();
  }

  it('is rejected when that is in the middle of a row', async () => {
    await processFilms(BLOCK);

    expect(await listTitles()).toEqual([]);
    expect(await readReport()).toContain(
      'films.csv: the copy seems to have stopped',
    );
  });

  it('is imported once the copy finishes', async () => {
    await processFilms(BLOCK);
    await processFilms(`${BLOCK}aaa`);

    expect(await listTitles()).toEqual(['Harbour']);
  });

  it('is imported when it ends with a line break', async () => {
    await processFilms(`${BLOCK.slice(0, -1)}\n`);

    expect(await listTitles()).toEqual(['Harbour']);
  });
});

it('skips a directory whose name starts with a dot', async () => {
  await writeFilm('.upload', 'Harbour');

  await processAfterQuietPeriod();

  expect(await listTitles()).toEqual([]);
});

it('rolls back when a stalled copy resumes during the import', async () => {
  await writeFilm('monday', 'Har');

  const { processing } = await runWithLock(
    context.db,
    'catalogueImport',
    async () => {
      const processing = processAfterQuietPeriod();
      await waitForBlockedImport();
      await writeFilm('monday', 'Harb');
      return { processing };
    },
  );
  await processing;

  expect(await listTitles()).toEqual([]);
});

it('imports once across several servers', async () => {
  await writeFilm('monday', 'Harbour');

  await Promise.all([
    processAfterQuietPeriod(),
    processInbox(context),
    processInbox(context),
  ]);

  expect(await readReport()).toContain('films: 1 added');
});

it('does not repeat an import after a change of permissions', async () => {
  await writeFilm('monday', 'Harbour');
  await processAfterQuietPeriod();
  await importFiles({ 'films.csv': 'id,title\nf1,Newer' });
  await chmod(path.join(inbox, 'monday/films.csv'), 0o600);

  await processAfterQuietPeriod();

  expect(await listTitles()).toEqual(['Newer']);
});

it('reports the errors of a directory and continues with the next', async () => {
  await writeFilm('monday', '');
  await writeFilm('tuesday', 'Harbour');

  await processAfterQuietPeriod();

  expect(await readReport()).toContain('films.csv, line 2, column title');
  expect(await listTitles()).toEqual(['Harbour']);
});

it('imports a rejected directory once it is corrected', async () => {
  await writeFilm('monday', '');
  await processAfterQuietPeriod();
  await writeFilm('monday', 'Harbour');

  await processAfterQuietPeriod();

  expect(await readReport()).toContain('films: 1 added');
});

it('imports a directory again when its report is deleted', async () => {
  await writeFilm('monday', 'Harbour');
  await processAfterQuietPeriod();
  await rm(path.join(inbox, 'monday.report.txt'));

  await processAfterQuietPeriod();

  expect(await readReport()).toContain('Nothing changed.');
});
