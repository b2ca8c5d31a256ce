/** Calls `sendHeartbeat` every `intervalMs` while `task` runs. A failed call is ignored. */
export async function runWithHeartbeat<Result>(
  intervalMs: number,
  sendHeartbeat: () => Promise<unknown>,
  task: () => Promise<Result>,
) {
  let lastHeartbeat: Promise<unknown> = Promise.resolve();
  const timer = setInterval(() => {
    lastHeartbeat = lastHeartbeat.then(sendHeartbeat).catch(() => {});
  }, intervalMs);
  try {
    return await task();
  } finally {
    clearInterval(timer);
    await lastHeartbeat;
  }
}
