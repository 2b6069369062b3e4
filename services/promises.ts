export function rejectAfterTimeout<Result>(task: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms`)), timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Like Promise.all, but it rejects only after every task has settled, so that none outlives the caller. */
export async function waitForAll<const Tasks extends readonly Promise<unknown>[]>(tasks: Tasks) {
  await Promise.allSettled(tasks);
  return Promise.all(tasks);
}
