import { ProviderFailure } from './failure.js';

export const PROVIDER_TIMEOUT_MS = 6000;

/** Runs `work(signal)`. Its signal aborts when time is up, when `outerSignal` does, and once the work has ended. */
export async function withDeadline(milliseconds, outerSignal, work) {
  if (outerSignal?.aborted) throw new ProviderFailure('cancelled');

  // Held by name to the end: Node collects a timeout that only `any` refers to, and it then never fires.
  const timeout = AbortSignal.timeout(milliseconds);
  const ended = new AbortController();
  const signal = AbortSignal.any([timeout, ended.signal, outerSignal].filter(Boolean));
  // Work that is still waiting its turn does not hear the signal, and must not hold up the answer.
  const aborted = new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  try {
    return await Promise.race([aborted, work(signal)]);
  } catch (error) {
    if (outerSignal?.aborted) throw new ProviderFailure('cancelled');
    throw timeout.aborted ? new ProviderFailure('timeout') : error;
  } finally {
    ended.abort();
  }
}
