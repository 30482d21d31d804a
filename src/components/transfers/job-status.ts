import type { TransferJob } from "@/core/transfers/transfer-job";
import type { TransferProgress } from "@/core/transfers/transfer-queue";

/** A job's state, refined by what the user would ask next. */
export type JobStatus =
  Exclude<TransferJob["state"], "running"> | TransferProgress["phase"] | "offline" | "retrying" | "stalled" | "skipped";

export function wasJobSkipped(job: TransferJob): boolean {
  return job.state === "done" && job.direction === "upload" && job.doneFileCount === 0 && job.skippedFileCount > 0;
}

export function hasJobStarted(job: TransferJob): boolean {
  return job.state === "running" || job.doneBytes > 0 || job.retryAt !== undefined;
}

export function isFinishedDownload(job: TransferJob): boolean {
  return job.state === "done" && job.direction === "download";
}

export function getJobStatus(job: TransferJob, progress: TransferProgress | undefined, isOnline: boolean): JobStatus {
  if (job.state === "running") return progress?.isStalled ? "stalled" : (progress?.phase ?? "preparing");
  if (job.state === "queued" && !isOnline) return "offline";
  if (job.state === "queued" && job.retryAt !== undefined) return "retrying";
  return wasJobSkipped(job) ? "skipped" : job.state;
}
