import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue, timeoutMs = 30_000) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within ${timeoutMs} ms: ${getValue}`);
}
