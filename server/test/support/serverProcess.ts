import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { BASE_ENVIRONMENT } from './server';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));
const STARTUP_TIMEOUT_MS = 120_000;

export async function isHealthy(url: string) {
  try {
    return (await fetch(`${url}/health`)).ok;
  } catch {
    return false;
  }
}

/** Starts the production entry point as a child process on a free loopback port. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv & { DATABASE_URL: string },
  nodeArguments = ['--import', 'tsx', MAIN_PATH],
) {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      PATH: process.env.PATH,
      ...BASE_ENVIRONMENT,
      PUBLIC_URL: url,
      PORT: String(port),
      ...environment,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exit = once(child, 'exit');

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      child.kill('SIGKILL');
      throw new Error(`The server did not start (exit code ${child.exitCode})`);
    }
    await sleep(100);
  }
  return {
    url,
    pid: child.pid,
    /** Sends `signal` and resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
