import { hasErrorCode, isNetworkError } from "@/core/remote/remote-error";
import type { RunStatus } from "./job-run";
import { toStoredError } from "./stored-error";
import type { JobTotals, TransferJob } from "./transfer-job";

export const RETRY_DELAYS_MS = [2000, 4000, 8000];

/** Returns nothing for a run that has not reached its files, since the totals of an unfinished scan would mislead. */
export function getRunTotals({ manifest, phase }: RunStatus): Partial<JobTotals> {
  return phase === "transferring" ? { ...manifest?.totals } : {};
}

/** A refused login is not among these: repeating it gets the user banned. */
function isTransient(error: unknown): boolean {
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
  const attempts = hasProgressed ? 0 : job.attempts;
  if (!isTransient(error) || attempts >= retryDelaysMs.length) {
    return { state: "failed", error: toStoredError(error), attempts, finishedAt: Date.now() };
  }
  const retryAt = Date.now() + retryDelaysMs[attempts];
  return { state: "queued", error: toStoredError(error), attempts: attempts + 1, retryAt };
}
