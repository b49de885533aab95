import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const POLL_TIMEOUT_MS = 15_000;

export async function waitUntil(isExpected) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (!isExpected()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${isExpected}`);
    await delay(POLL_INTERVAL_MS);
  }
}
