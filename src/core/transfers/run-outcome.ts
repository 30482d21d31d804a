import { hasErrorCode, isNetworkError } from "@/core/remote/remote-error";
import type { RunStatus } from "./job-run";
import { toStoredError } from "./stored-error";
import type { JobTotals, TransferJob } from "./transfer-job";

/** Returns nothing for a run that has not reached its files, since the totals of an unfinished scan would mislead. */
export function getRunTotals({ manifest, phase }: RunStatus): Partial<JobTotals> {
  return phase === "transferring" ? { ...manifest?.totals } : {};
}

/** A refused login is not among these: repeating it gets the user banned. */
function isLinkFailure(error: unknown): boolean {
  return isNetworkError(error) || hasErrorCode(error, "data-connection-failed", "too-many-connections");
}

/**
 * Returns the changes to `job` after a run of it failed with `error`. A run that made progress restores the retries, so
 * a large file gets through a link that drops any number of times.
 */
export function getFailureChanges(
  job: TransferJob,
  error: unknown,
  hasProgressed: boolean,
  retryDelaysMs: readonly number[],
): Partial<TransferJob> {
  const attempts = hasProgressed && isLinkFailure(error) ? 0 : job.attempts;
  // Over FTP, a data connection that a router closes early shows only in the size.
  const isTransient = isLinkFailure(error) || hasErrorCode(error, "size-mismatch");
  if (!isTransient || attempts >= retryDelaysMs.length) {
    return { state: "failed", error: toStoredError(error), attempts, finishedAt: Date.now() };
  }
  const retryAt = Date.now() + retryDelaysMs[attempts];
  return { state: "queued", error: toStoredError(error), attempts: attempts + 1, retryAt };
}
