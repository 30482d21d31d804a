import { isJobActive, type TransferJob } from "@/core/transfers/transfer-job";
import type { ProgressByJobId, TransferProgress } from "@/core/transfers/transfer-queue";

export interface TransferTotals {
  activeCount: number;
  doneBytes: number;
  totalBytes: number;
  bytesPerSecond: number;
}

/** Returns a value from 0 to 1 in whole percents, rounded down so that 1 means complete. */
export function getDoneFraction(doneBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? Math.min(1, Math.floor((doneBytes * 100) / totalBytes) / 100) : 0;
}

function getRate(progress: TransferProgress | undefined): number {
  return progress && !progress.isStalled ? progress.bytesPerSecond : 0;
}

/** Returns the bytes per second of all running jobs. */
export function getTotalRate(progressByJobId: ProgressByJobId): number {
  return Object.values(progressByJobId).reduce((sum, progress) => sum + getRate(progress), 0);
}

/** Sums the active jobs and the done ones that were queued with them, so that a job's end does not lower the total. */
export function getTransferTotals(jobs: readonly TransferJob[], progressByJobId: ProgressByJobId): TransferTotals {
  const totals = { activeCount: 0, doneBytes: 0, totalBytes: 0, bytesPerSecond: 0 };
  const firstActiveJob = jobs.find(isJobActive);
  const lastActiveJob = jobs.findLast(isJobActive);
  if (!firstActiveJob || !lastActiveJob) return totals;

  for (const job of jobs) {
    const { state, createdAt, finishedAt = 0 } = job;
    if (isJobActive(job)) {
      const progress = state === "running" ? progressByJobId[job.id] : undefined;
      totals.activeCount += 1;
      totals.doneBytes += progress?.doneBytes ?? job.doneBytes;
      totals.totalBytes += job.totalBytes;
      totals.bytesPerSecond += getRate(progress);
    } else if (state === "done" && createdAt <= lastActiveJob.createdAt && finishedAt >= firstActiveJob.createdAt) {
      totals.doneBytes += job.doneBytes;
      totals.totalBytes += job.doneBytes;
    }
  }
  return totals;
}
