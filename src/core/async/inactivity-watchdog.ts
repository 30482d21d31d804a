/** The number of keepalive intervals in one timeout. */
export const INTERVALS_PER_TIMEOUT = 3;

export interface InactivityWatchdog {
  start(): void;
  recordActivity(): void;
  stop(): void;
}

/**
 * Calls `onTimeout` after about `timeoutMs` without activity. It counts timer intervals, not clock time, so a suspended
 * app or a blocked thread does not look like a silent server.
 */
export function createInactivityWatchdog(timeoutMs: number, onTimeout: () => void): InactivityWatchdog {
  let inactiveIntervalCount = 0;
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    start() {
      timer = setInterval(() => {
        inactiveIntervalCount += 1;
        if (inactiveIntervalCount > INTERVALS_PER_TIMEOUT) onTimeout();
      }, timeoutMs / INTERVALS_PER_TIMEOUT);
    },
    recordActivity() {
      inactiveIntervalCount = 0;
    },
    stop: () => clearInterval(timer),
  };
}
