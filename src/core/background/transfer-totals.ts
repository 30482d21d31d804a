import { isJobActive, type TransferJob } from "@/core/transfers/transfer-job";
import type { TransferProgress } from "@/core/transfers/transfer-queue";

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

/** Sums the active jobs and the done ones that were queued with them, so that a job's end does not lower the total. */
export function getTransferTotals(
  jobs: readonly TransferJob[],
  progressByJobId: Partial<Record<string, TransferProgress>>,
): TransferTotals {
  const activeJobs = jobs.filter(isJobActive);
  const totals = { activeCount: activeJobs.length, doneBytes: 0, totalBytes: 0, bytesPerSecond: 0 };
  if (activeJobs.length === 0) return totals;

  const firstCreatedAt = activeJobs[0].createdAt;
  const lastCreatedAt = activeJobs[activeJobs.length - 1].createdAt;
  const doneJobs = jobs.filter(
    ({ state, createdAt, finishedAt = 0 }) =>
      state === "done" && createdAt <= lastCreatedAt && finishedAt >= firstCreatedAt,
  );
  for (const job of [...activeJobs, ...doneJobs]) {
    const progress = progressByJobId[job.id];
    totals.doneBytes += progress?.doneBytes ?? job.doneBytes;
    totals.totalBytes += job.state === "done" ? job.doneBytes : job.totalBytes;
    if (job.state === "running" && progress && !progress.isStalled) totals.bytesPerSecond += progress.bytesPerSecond;
  }
  return totals;
}
