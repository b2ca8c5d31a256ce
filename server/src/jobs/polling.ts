import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

/** News passes through two jobs, and waits up to this long for each. */
export const ALERT_POLL_INTERVAL_MS = 100;
export const FAILURE_DELAY_MS = 1000;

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
  // sleep() rejects only when the signal aborts it.
  const pause = (delayMs: number) =>
    sleep(delayMs, undefined, { signal }).catch(() => {});

  async function runLoop() {
    while (!signal.aborted) {
      try {
        if (!(await task())) await pause(intervalMs);
      } catch (error) {
        logger.error({ err: error, job: name }, 'Job failed');
        await pause(Math.max(intervalMs, FAILURE_DELAY_MS));
      }
    }
  }

  const loop = runLoop();
  return async function stopPolling() {
    controller.abort();
    await loop;
  };
}
