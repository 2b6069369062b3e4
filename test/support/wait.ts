import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  readValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) return value;
    await sleep(10);
  }
  throw new Error(`Timeout after ${timeoutMs} ms waiting for ${String(readValue)}`);
}
