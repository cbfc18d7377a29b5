import { setTimeout as sleep } from 'node:timers/promises';

// Counting attempts instead of elapsed time gives a slow machine longer.
const MAX_ATTEMPTS = 3000;
const POLL_INTERVAL_MS = 10;

/** Retries `assertion` until it passes. Throws its last error if it never does. */
export async function waitUntil(assertion) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await assertion();
    } catch (error) {
      if (attempt === MAX_ATTEMPTS) throw error;
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
