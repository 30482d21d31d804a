/** The backoff before each automatic retry. */
export const RETRY_DELAYS_MS = [2000, 4000, 8000];
