import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

/** Polls `readValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(readValue) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${readValue}`);
}
