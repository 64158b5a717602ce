import { setTimeout as delay } from 'node:timers/promises';

/** Waits in real time, whatever Jest has done to the clock, until `isDone()`. The test's own limit ends a vain wait. */
export async function until(isDone) {
  while (!isDone()) await delay(5, undefined, { ref: false });
}
