import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { isJobActive } from "@/core/transfers/transfer-job";
import { addForegroundListener, type BackgroundContext, bindSystemSetting, isForeground } from "./background-context";
import type { BackgroundPlatform, NotificationContent, ProgressNotification } from "./background-platform";
import { runBackgroundTask } from "./background-task";
import { manageForegroundService } from "./foreground-service";
import { manageGracePeriod } from "./grace-period";
import { type NotificationPermission, trackNotificationPermission } from "./notification-permission";
import { addResultListener, type TransferResult } from "./result-notification";
import { getTransferTotals, type TransferTotals } from "./transfer-totals";

/** The texts hold counts but no names, because a lock screen shows them. */
export interface NotificationTexts {
  describeProgress(totals: TransferTotals, isOnline: boolean): ProgressNotification;
  describeResult(result: TransferResult): NotificationContent;
}

export interface BackgroundTransfers {
  notificationPermission: ReadonlyStore<NotificationPermission>;
  /** The body of the system's background task. `expiration` resolves if the system ends it early. */
  runTask(expiration: Promise<void>): Promise<void>;
}

/** Connects the queue to the system for the lifetime of the JavaScript runtime. */
export function startBackgroundTransfers(
  context: BackgroundContext,
  platform: BackgroundPlatform,
  texts: NotificationTexts,
): BackgroundTransfers {
  const { transfers, deviceStatus } = context;
  const { foregroundService, gracePeriod, notifier } = platform;

  function getProgressNotification(): ProgressNotification {
    const totals = getTransferTotals(transfers.jobs.getState(), transfers.progress.getState());
    return texts.describeProgress(totals, deviceStatus.getState().isOnline);
  }
  function needsKeepAwake(): boolean {
    return isForeground(context) && transfers.jobs.getState().some((job) => job.state === "running");
  }
  function needsTask(): boolean {
    return transfers.jobs.getState().some((job) => isJobActive(job) || job.isSuspended);
  }

  // This listener comes first, so that the result is posted before the app gives up its background time.
  addResultListener(context, (result) => ignoreRejection(notifier.showNotification(texts.describeResult(result))));
  const service = foregroundService && manageForegroundService(context, foregroundService, getProgressNotification);
  if (gracePeriod) manageGracePeriod(context, gracePeriod);
  bindSystemSetting(context, needsKeepAwake, platform.setKeepAwake);
  bindSystemSetting(context, needsTask, platform.setTaskScheduled);
  addForegroundListener(context, (hasReturned) => {
    if (hasReturned) transfers.resumeSuspended();
  });

  return {
    notificationPermission: trackNotificationPermission(context, notifier),
    runTask: (expiration) => runBackgroundTask(context, expiration, () => service?.isRunning() ?? false),
  };
}
