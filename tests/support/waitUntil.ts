import { setTimeout as delay } from 'node:timers/promises';

/** On a busy machine, one function call can take 10 s. */
export const WAIT_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it does not throw, and returns its result. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() >= deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
