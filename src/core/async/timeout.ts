import pDefer from "p-defer";
import { RemoteError } from "@/core/remote/remote-error";

export const NETWORK_TIMEOUT_MS = 15_000;

export interface SuspendableTimeout {
  /** Rejects with "unreachable" when the timeout expires. */
  expiration: Promise<never>;
  /** Stops the timer while `prompt` is pending, then restarts it from zero. */
  suspendDuring<T>(prompt: Promise<T>): Promise<T>;
  cancel(): void;
}

export function createTimeoutError(timeoutMs: number): RemoteError {
  return new RemoteError("unreachable", { details: `No response within ${timeoutMs} ms` });
}

export function startTimeout(timeoutMs: number): SuspendableTimeout {
  const expiration = pDefer<never>();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => expiration.reject(createTimeoutError(timeoutMs)), timeoutMs);
  let timer = startTimer();
  let isCancelled = false;

  return {
    expiration: expiration.promise,
    async suspendDuring(prompt) {
      clearTimeout(timer);
      try {
        return await prompt;
      } finally {
        if (!isCancelled) timer = startTimer();
      }
    },
    cancel() {
      isCancelled = true;
      clearTimeout(timer);
    },
  };
}

/** Rejects with "unreachable" if `operation` is still pending after `timeoutMs`. Does not stop `operation`. */
export function withTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  const timeout = startTimeout(timeoutMs);
  return Promise.race([operation, timeout.expiration]).finally(timeout.cancel);
}
