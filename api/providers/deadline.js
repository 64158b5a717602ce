import { ProviderFailure } from './failure.js';

export const PROVIDER_TIMEOUT_MS = 6000;

/** Runs `work(signal)`. Its signal aborts when time is up, when `outerSignal` does, and once the work has ended. */
export async function withDeadline(milliseconds, outerSignal, work) {
  if (outerSignal?.aborted) throw new ProviderFailure('cancelled');

  // React Native has neither AbortSignal.timeout nor AbortSignal.any.
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, milliseconds);
  outerSignal?.addEventListener('abort', abort);
  // Work that is still waiting its turn does not hear the signal, and must not hold up the answer.
  const aborted = new Promise((resolve, reject) => controller.signal.addEventListener('abort', reject));
  try {
    return await Promise.race([aborted, work(controller.signal)]);
  } catch (error) {
    throw controller.signal.aborted ? new ProviderFailure(outerSignal?.aborted ? 'cancelled' : 'timeout') : error;
  } finally {
    clearTimeout(timer);
    outerSignal?.removeEventListener('abort', abort);
    abort();
  }
}
