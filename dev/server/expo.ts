import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

/** Runs the Expo CLI on the dev entry point, without any request to Expo's services. */
export function spawnExpo(args: string[], environment: NodeJS.ProcessEnv = {}) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...environment,
    },
  });
}
