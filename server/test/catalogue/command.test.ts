import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { runWithLock } from '../../src/database/locks';
import { createTemporaryDatabase } from '../support/postgres';
import {
  BLOCKED_BACKENDS,
  CATALOGUE,
  createDirectory,
  createFilmRows,
  setUpImporter,
} from './support';

const ENTRY_PATH = fileURLToPath(
  new URL('../../src/import.ts', import.meta.url),
);

const { server, importFiles, selectRows, waitForBlockedImport } =
  await setUpImporter();

function runCommand(
  commandArguments: string[],
  environment: NodeJS.ProcessEnv = {},
) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', ENTRY_PATH, ...commandArguments],
    {
      env: { DATABASE_URL: server.database.url, ...environment },
    },
  );
}

/** Calls `interrupt` once the command has written every row and waits to commit. */
async function interruptImport(
  interrupt: (command: ReturnType<typeof runCommand>) => unknown,
) {
  const directory = await createDirectory(CATALOGUE);
  return runWithLock(server.context.db, 'catalogueCommit', async () => {
    const command = runCommand([directory]);
    const failure = command.catch((error: unknown) => error);
    await waitForBlockedImport();
    await interrupt(command);
    return failure;
  });
}

it('shows progress and prints what changed', async () => {
  const { stdout, stderr } = await runCommand([
    await createDirectory(CATALOGUE),
  ]);

  expect(stderr).toContain('Reading films.csv');
  expect(stdout).toContain('films: 2 added, 0 updated, 0 removed, 0 unchanged');
});

it('migrates an empty database first', async ({ onTestFinished }) => {
  const database = await createTemporaryDatabase();
  onTestFinished(async () => {
    await database.drop();
  });

  const { stdout } = await runCommand([await createDirectory(CATALOGUE)], {
    DATABASE_URL: database.url,
  });

  expect(stdout).toContain('Imported.');
});

it("resolves a relative path against npm's calling directory", async () => {
  const { dir, base } = path.parse(await createDirectory(CATALOGUE));

  await runCommand([base], { INIT_CWD: dir });

  expect(await selectRows('select from films')).toHaveLength(2);
});

it.each([
  ['the command', ['--dry-run'], {}],
  ['npm', [], { npm_config_dry_run: 'true' }],
])(
  'saves nothing when --dry-run is given to %s',
  async (_receiver, flags, environment) => {
    const { stdout } = await runCommand(
      [await createDirectory(CATALOGUE), ...flags],
      environment,
    );

    expect(stdout).toContain('0 people would be alerted');
    expect(await selectRows('select from films')).toEqual([]);
  },
);

it('passes --snapshot and --force to the import', async () => {
  await importFiles({ 'films.csv': createFilmRows('id,title', 60, 'Harbour') });
  const directory = await createDirectory({
    'films.csv': 'id,title\nf1,Harbour',
  });

  const { stdout } = await runCommand([directory, '--snapshot', '--force']);

  expect(stdout).toContain('59 removed');
});

it('exits with status 1 and every error', async () => {
  const directory = await createDirectory({
    'films.csv': 'id,title\nf1,\nf2,',
  });

  await expect(runCommand([directory])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(
      /line 2, column title.*line 3, column title/s,
    ),
  });
});

it('prints its usage without a directory', async () => {
  await expect(runCommand([])).rejects.toThrow('Usage: npm run import');
});

it('leaves nothing behind when it is killed', async () => {
  await interruptImport(command => command.child.kill('SIGKILL'));

  const { changes } = await importFiles(CATALOGUE);

  expect(changes).toMatchObject({
    people: { added: 2 },
    release_dates: { added: 1 },
  });
});

it('saves nothing and says so when its connection is dropped', async () => {
  const failure = await interruptImport(() =>
    selectRows(`select pg_terminate_backend(pid) from ${BLOCKED_BACKENDS}`),
  );

  expect(failure).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('The import failed.'),
  });
  expect(await selectRows('select from people')).toEqual([]);
});
