import pLimit from "p-limit";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { type BackgroundContext, hasActiveJobs, isForeground, observeContext } from "./background-context";
import type { ForegroundService, ProgressNotification } from "./background-platform";

/** Android drops the updates of a notification that changes several times a second. */
const UPDATE_INTERVAL_MS = 1000;

/** Runs `service` while jobs are active, also while they wait for a network. */
export function manageForegroundService(
  context: BackgroundContext,
  service: ForegroundService,
  getNotification: () => ProgressNotification,
): { isRunning(): boolean } {
  const runExclusively = pLimit(1);
  let isRunning = false;
  let isUpdateScheduled = false;

  async function applyCurrentState(): Promise<void> {
    if (isRunning && !hasActiveJobs(context)) {
      await service.stop();
      isRunning = false;
    } else if (!isRunning && hasActiveJobs(context) && isForeground(context)) {
      await service.showNotification(getNotification());
      isRunning = true;
    }
  }

  async function updateNotification(): Promise<void> {
    isUpdateScheduled = false;
    if (isRunning && hasActiveJobs(context)) await service.showNotification(getNotification());
  }

  // If the system refuses, the jobs still run in the foreground, and the next change tries again.
  function handleChange(): void {
    ignoreRejection(runExclusively(applyCurrentState));
    if (isUpdateScheduled || !hasActiveJobs(context)) return;
    isUpdateScheduled = true;
    setTimeout(() => ignoreRejection(runExclusively(updateNotification)), UPDATE_INTERVAL_MS);
  }

  observeContext(context, handleChange);
  context.transfers.progress.subscribe(handleChange);
  service.addTimeoutListener(() => {
    isRunning = false;
    if (!isForeground(context)) ignoreRejection(context.transfers.suspendJobs());
  });
  return { isRunning: () => isRunning };
}
