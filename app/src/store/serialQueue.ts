/** Returns a function that runs each task after the earlier ones have settled. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

export type SerialQueue = ReturnType<typeof createSerialQueue>;
