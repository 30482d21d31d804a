import pLimit from "p-limit";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { DeviceStatus } from "@/core/device/device-status";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { isJobActive } from "@/core/transfers/transfer-job";
import type { TransferQueue } from "@/core/transfers/transfer-queue";

export interface BackgroundContext {
  transfers: Pick<TransferQueue, "jobs" | "progress" | "suspendJobs" | "resumeSuspended" | "waitUntilIdle">;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

export function hasActiveJobs({ transfers }: BackgroundContext): boolean {
  return transfers.jobs.getState().some(isJobActive);
}

export function isForeground({ deviceStatus }: BackgroundContext): boolean {
  return deviceStatus.getState().isForeground;
}

/** Calls `listener` now, and after each change of the jobs or the device's status. */
export function observeContext({ transfers, deviceStatus }: BackgroundContext, listener: () => void): void {
  transfers.jobs.subscribe(listener);
  deviceStatus.subscribe(listener);
  listener();
}

export function addForegroundListener(
  { deviceStatus }: Pick<BackgroundContext, "deviceStatus">,
  listener: (isForeground: boolean) => void,
): void {
  deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground !== previousStatus.isForeground) listener(status.isForeground);
  });
}

/** Keeps a system setting equal to `getValue()`. Calls do not overlap, and the next change repeats a failed one. */
export function bindSystemSetting(
  context: BackgroundContext,
  getValue: () => boolean,
  applyValue: (value: boolean) => Promise<void>,
): void {
  const runExclusively = pLimit(1);
  let appliedValue: boolean | undefined;
  async function applyCurrentValue(): Promise<void> {
    const value = getValue();
    if (value === appliedValue) return;
    await applyValue(value);
    appliedValue = value;
  }
  observeContext(context, () => ignoreRejection(runExclusively(applyCurrentValue)));
}
