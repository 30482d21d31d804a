import {
  addExpirationListener,
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from "expo-background-task";
import { defineTask } from "expo-task-manager";
import pDefer from "p-defer";

const TASK_NAME = "resume-transfers";
/** The shortest interval that the systems accept. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Call it at the entry's top level, because the system can start the app without rendering it.
 * `expiration` resolves if iOS ends the task early.
 */
export function defineTransferTask(runTask: (expiration: Promise<void>) => Promise<void>): void {
  defineTask(TASK_NAME, () => {
    const expiration = pDefer<void>();
    const subscription = addExpirationListener(expiration.resolve);
    return runTask(expiration.promise)
      .then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      )
      .finally(() => subscription.remove());
  });
}

export function setTaskScheduled(isScheduled: boolean): Promise<void> {
  if (!isScheduled) return unregisterTaskAsync(TASK_NAME);
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
