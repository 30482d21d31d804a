import type { PromptQueue } from "@/core/async/prompt-queue";
import type { LocalEntry } from "@/core/files/local-files";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { StoredError } from "./stored-error";
import type { JobCounts, TransferJob } from "./transfer-job";

/** A remote file or directory, or a link to one. */
export interface DownloadSource {
  path: string;
  isDirectory: boolean;
  size: number;
}

export interface TransferProgress {
  /** "preparing" covers connecting and scanning; "asking" means that a conflict prompt is open for the job. */
  phase: "preparing" | "asking" | "transferring";
  doneBytes: number;
  doneFileCount: number;
  /** Averaged over the last seconds. */
  bytesPerSecond: number;
  /** No byte has moved for several seconds of the "transferring" phase. */
  isStalled: boolean;
  /** The bytes that this run kept from earlier ones; 0 if it did not resume. */
  resumedFromBytes: number;
}

export type ProgressByJobId = Partial<Record<string, TransferProgress>>;

export interface ConflictSide {
  isDirectory: boolean;
  size: number;
  modifiedAt?: number;
}

/** An upload whose name exists on the server. */
export interface ConflictRequest {
  jobId: string;
  serverId: string;
  remotePath: string;
  existing: ConflictSide;
  incoming: ConflictSide;
  /** False if one side is a directory and the other is not. */
  canReplace: boolean;
  /** The other uploads of the same `enqueueUploads` call that can still conflict. Offer "apply to all" if above 0. */
  remainingCount: number;
}

/** "replace" merges two directories: files of the same name are replaced, and the server's other files stay. */
export type ConflictChoice = NonNullable<TransferJob["conflictChoice"]>;

export interface ConflictAnswer {
  choice: ConflictChoice;
  appliesToAll: boolean;
}

export interface FileFailure {
  /** Relative to the job's directory. */
  relativePath: string;
  error: StoredError;
}

/** Actions ignore an unknown `jobId`, and a job whose state does not allow them. */
export interface TransferQueue {
  /** Oldest first. It changes when a job changes state, never for progress; an unchanged job keeps its identity. */
  jobs: ReadonlyStore<readonly TransferJob[]>;
  /** The number of `jobs` in each state. */
  counts: ReadonlyStore<JobCounts>;
  /** The running jobs by id. It changes at most 5 times a second; an unchanged entry keeps its identity. */
  progress: ReadonlyStore<ProgressByJobId>;
  conflicts: PromptQueue<ConflictRequest, ConflictAnswer>;

  /** Resolves with the job ids once the jobs are stored. Downloads go to `localFiles.downloadDirectory`. */
  enqueueDownloads(serverId: string, sources: DownloadSource[]): Promise<string[]>;
  enqueueUploads(serverId: string, sources: LocalEntry[], remoteDirectory: string): Promise<string[]>;
  /** Queues a copy of `directory` to "name (1)" beside it, and resolves with the job's id. */
  enqueueDuplicate(serverId: string, directory: string): Promise<string>;
  /** For a queued or running job. */
  pauseJob(jobId: string): void;
  /** For a paused job. */
  resumeJob(jobId: string): void;
  /** For a failed or cancelled job, and for a queued one that waits for its next automatic retry. */
  retryJob(jobId: string): void;
  /** For a job that is not finished. Deletes its partial files; the finished files of a directory stay. */
  cancelJob(jobId: string): void;
  /** Cancels the job if necessary and drops it from the list. A finished download stays on the device. */
  removeJob(jobId: string): void;
  pauseAll(): void;
  resumeAll(): void;
  /** For the failed jobs. */
  retryAll(): void;
  cancelAll(): void;
  /** Drops the done and cancelled jobs. */
  clearFinishedJobs(): void;
  /** Returns the first failures of a directory job; `failedFileCount` can be higher. */
  getFileFailures(jobId: string): Promise<FileFailure[]>;
  /**
   * Pauses all active jobs. Resolves when their offsets are stored and the aborted uploads have ended or timed out.
   * Call it before the system suspends the app.
   */
  suspendJobs(): Promise<void>;
  /** Continues the jobs that `suspendJobs` paused, but not those that the user paused. */
  resumeSuspended(): void;
  /** Resolves when no job is queued or running. Queued jobs wait as long as the device is offline. */
  waitUntilIdle(): Promise<void>;
}
