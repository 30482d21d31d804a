import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Polls `isSatisfied` on real timers, also while Jest's timers are fake. */
export async function waitUntil(isSatisfied: () => unknown, timeoutMs = 60_000): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += POLL_INTERVAL_MS) {
    if (await isSatisfied()) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not satisfied within timeoutMs=${timeoutMs}: ${isSatisfied}`);
}
