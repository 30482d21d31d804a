import { ignoreRejection } from "@/core/async/ignore-rejection";
import { addForegroundListener, type BackgroundContext, hasActiveJobs } from "./background-context";
import type { GracePeriod } from "./background-platform";

/** iOS grants about 30 s, and its expiration event leaves no time to store the offsets. */
export const GRACE_PERIOD_MS = 22_000;

/** Lets jobs run briefly after the app leaves the foreground, then suspends them. */
export function manageGracePeriod(context: BackgroundContext, gracePeriod: GracePeriod): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Reports whether a period was in progress. */
  function stopTimer(): boolean {
    const wasRunning = timer !== undefined;
    clearTimeout(timer);
    timer = undefined;
    return wasRunning;
  }

  function endPeriod(): void {
    if (stopTimer()) ignoreRejection(gracePeriod.end());
  }

  async function suspendJobs(): Promise<void> {
    if (!stopTimer()) return;
    await Promise.allSettled([context.transfers.suspendJobs()]);
    const hasNewPeriodBegun = timer !== undefined;
    if (!hasNewPeriodBegun) ignoreRejection(gracePeriod.end());
  }

  addForegroundListener(context, (isForeground) => {
    if (isForeground) {
      endPeriod();
    } else if (hasActiveJobs(context)) {
      timer = setTimeout(suspendJobs, GRACE_PERIOD_MS);
      gracePeriod.begin().catch(suspendJobs);
    }
  });
  context.transfers.jobs.subscribe(() => {
    if (!hasActiveJobs(context)) endPeriod();
  });
  gracePeriod.addExpirationListener(suspendJobs);
}
