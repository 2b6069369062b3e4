export function rejectAfterTimeout<Result>(task: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timeout after ${timeoutMs} ms`)), timeoutMs);
    void task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
