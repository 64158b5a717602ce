const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 15000;

/** Calls `retry` a while after each failure, waiting longer as failures mount. */
export function createRetryTimer(retry) {
  let timer;
  let delay = FIRST_DELAY_MS;
  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(retry, delay);
      delay = Math.min(delay * 2, LONGEST_DELAY_MS);
    },
    cancel() {
      clearTimeout(timer);
      delay = FIRST_DELAY_MS;
    },
  };
}
