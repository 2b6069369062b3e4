/** Returns a function that runs tasks one after the other. A failed task does not affect the next. */
export function createTaskQueue() {
  let tail: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
