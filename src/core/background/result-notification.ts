import { isJobActive, type TransferJob } from "@/core/transfers/transfer-job";
import { type BackgroundContext, isForeground } from "./background-context";

export interface TransferResult {
  doneCount: number;
  failedCount: number;
  suspendedCount: number;
}

function getActiveJobIds(jobs: readonly TransferJob[]): string[] {
  return jobs.filter(isJobActive).map((job) => job.id);
}

/** Calls `listener` when the queue becomes idle in the background, with the jobs that were active since it last was. */
export function addResultListener(context: BackgroundContext, listener: (result: TransferResult) => void): void {
  const activeJobIds = new Set(getActiveJobIds(context.transfers.jobs.getState()));
  let hasReportedSuspension = false;

  context.transfers.jobs.subscribe((jobs, previousJobs) => {
    if (isForeground(context)) hasReportedSuspension = false;
    // An unchanged job keeps its identity, and comparing references is cheaper than reading each job of a long queue.
    const changedJobs = jobs.filter((job, index) => job !== previousJobs[index]);
    for (const jobId of getActiveJobIds(changedJobs)) activeJobIds.add(jobId);
    if (jobs.some(isJobActive)) return;

    const endedJobs = jobs.filter((job) => activeJobIds.has(job.id));
    activeJobIds.clear();
    const doneCount = endedJobs.filter((job) => job.state === "done").length;
    const failedCount = endedJobs.filter((job) => job.state === "failed").length;
    const suspendedCount = endedJobs.filter((job) => job.isSuspended).length;
    // Each run of the background task suspends a long job again, which is no news.
    const shouldNotify = doneCount + failedCount > 0 || (suspendedCount > 0 && !hasReportedSuspension);
    if (!shouldNotify || isForeground(context)) return;
    hasReportedSuspension = suspendedCount > 0;
    listener({ doneCount, failedCount, suspendedCount });
  });
}
