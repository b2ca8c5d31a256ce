import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { chown, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDirectory } from './catalogue';

const NOBODY_ID = 65_534;
// PostgreSQL refuses to run as root.
const OWNER =
  process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;

const BIN_DIRECTORY =
  spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim() ??
  '';

/** False where PostgreSQL runs only in a container or on another machine. */
export const CAN_START_CLUSTER = existsSync(path.join(BIN_DIRECTORY, 'initdb'));

/** Starts a PostgreSQL server that a test may stop. It listens only on a socket in its own directory. */
export async function startPostgresCluster() {
  const directory = await createTemporaryDirectory();
  if (OWNER) await chown(directory, OWNER.uid, OWNER.gid);

  function runProgram(name: string, ...programArguments: string[]) {
    return promisify(execFile)(
      path.join(BIN_DIRECTORY, name),
      programArguments,
      {
        ...OWNER,
        cwd: directory,
        env: { PGDATA: directory, LC_ALL: 'C' },
      },
    );
  }

  async function start() {
    if (existsSync(path.join(directory, 'postmaster.pid'))) return;
    await runProgram(
      'pg_ctl',
      'start',
      '--log=server.log',
      `--options=-h '' -k '${directory}'`,
    );
  }

  /** An immediate stop is a crash: the next start recovers from the write-ahead log. */
  async function stop(mode: 'fast' | 'immediate') {
    await runProgram('pg_ctl', 'stop', `--mode=${mode}`);
  }

  await runProgram(
    'initdb',
    '--username=forereel',
    '--auth=trust',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://forereel@${encodeURIComponent(directory)}:5432`,
    start,
    stop,
    async destroy() {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
