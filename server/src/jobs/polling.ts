import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

interface PollingOptions {
  name: string;
  intervalMs: number;
  logger: Logger;
}

/**
 * Runs `task` every `intervalMs`, or again at once when it resolves to true.
 * Returns a function that stops the loop after the current run.
 */
export function startPolling(
  { name, intervalMs, logger }: PollingOptions,
  task: () => Promise<boolean | void>,
) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      const hasMoreWork = await task().catch((error: unknown) =>
        logger.error({ err: error, job: name }, 'Job failed'),
      );
      // sleep() rejects only when the signal aborts it.
      if (!hasMoreWork) {
        await sleep(intervalMs, undefined, { signal }).catch(() => {});
      }
    }
  }

  const loop = runLoop();
  return async function stopPolling() {
    controller.abort();
    await loop;
  };
}
