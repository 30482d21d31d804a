import * as z from "zod/mini";
import { remoteAccountSchema } from "@/core/servers/remote-account";
import { storedErrorSchema } from "./stored-error";

/** Times are milliseconds since the epoch. */
export const transferJobSchema = z.object({
  id: z.uuid(),
  serverId: z.string(),
  /** The job runs only while its server still logs in to this account. */
  account: remoteAccountSchema,
  /** A "duplicate" copies a directory within its server. */
  direction: z.enum(["upload", "download", "duplicate"]),
  /** The destination's name, for example "logo (1).png" after Keep both. Pass it through `toDisplayText`. */
  name: z.string(),
  isDirectory: z.boolean(),
  remotePath: z.string(),
  /** The directory that a duplicate copies to `remotePath`. */
  originalPath: z.optional(z.string()),
  /** For a download, final only when the job is done. Empty for a duplicate. */
  localPath: z.string(),
  /** For a directory, 0 until it has been scanned. */
  totalBytes: z.number(),
  /** As of the last change of `state`. The progress store has the current value of a running job. */
  doneBytes: z.number(),
  state: z.enum(["queued", "running", "paused", "failed", "done", "cancelled"]),
  /** Why the job failed, or why a queued job waits for a retry. */
  error: z.optional(storedErrorSchema),
  /** The automatic retries spent since the job last made progress. */
  attempts: z.int(),
  createdAt: z.number(),
  finishedAt: z.optional(z.number()),
  /** When a queued job's next automatic retry is due. */
  retryAt: z.optional(z.number()),
  /** The system paused the job, and `resumeSuspended` continues it. */
  isSuspended: z.optional(z.boolean()),
  /** Why a file started again from offset 0. */
  restartReason: z.optional(z.enum(["source-changed", "resume-refused"])),
  /** 1 for a file. For a directory, absent until it has been scanned. */
  fileCount: z.optional(z.int()),
  doneFileCount: z.int(),
  /** Files that the user skipped, and entries that cannot be copied, such as sockets and broken links. */
  skippedFileCount: z.int(),
  /** A directory job with failed files ends as "failed", and Retry repeats only those. */
  failedFileCount: z.int(),
  /** Shared by the jobs that were queued together, which "apply to all" refers to. */
  batchId: z.optional(z.string()),
  /** The user's answer for this upload, or for all of its batch. */
  conflictChoice: z.optional(z.enum(["replace", "keep-both", "skip"])),
  /** The job has chosen its destination directory, and created it if necessary. */
  hasDestination: z.optional(z.boolean()),
});

export type TransferJob = z.infer<typeof transferJobSchema>;
export type TransferState = TransferJob["state"];
export type JobCounts = Record<TransferState, number>;
export type RestartReason = NonNullable<TransferJob["restartReason"]>;
export type JobTotals = Pick<
  TransferJob,
  "totalBytes" | "doneBytes" | "fileCount" | "doneFileCount" | "skippedFileCount" | "failedFileCount"
>;

/** Reports whether the queue will work on `job` without a user action. */
export function isJobActive({ state }: TransferJob): boolean {
  return state === "queued" || state === "running";
}

/** Reports whether `job` can never run again without Retry, and holds no partial data. */
export function isJobFinished({ state }: TransferJob): boolean {
  return state === "done" || state === "cancelled";
}

/** Reports whether the temporary files of `job` stay on its server. Those of a failed job do not. */
export function keepsTemporaryFiles(job: TransferJob | undefined): boolean {
  return job !== undefined && (isJobActive(job) || job.state === "paused");
}
