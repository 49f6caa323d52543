import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 15;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () =>
    Value | false | undefined | Promise<Value | false | undefined>,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${timeoutMs} ms waiting until ${description}`,
  );
}
