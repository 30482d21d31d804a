const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all return at once after an outage. */
export interface RetryTimer {
  /** Replaces the pending retry. */
  schedule(retry: () => void): void;
  /** Cancels the pending retry and returns to the initial delay. */
  reset(): void;
}

export function createRetryTimer(): RetryTimer {
  let delayMs = INITIAL_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(retry) {
      clearTimeout(timer);
      timer = setTimeout(retry, (delayMs * (1 + Math.random())) / 2);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    reset() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
