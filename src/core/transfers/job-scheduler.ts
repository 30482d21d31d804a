import { ignoreRejection } from "@/core/async/ignore-rejection";
import { RETRY_DELAYS_MS } from "@/core/async/retry-delays";
import { attemptRecovery, type RecoveryDependencies } from "@/core/replacement/automatic-recovery";
import type { RunStatus } from "./job-run";
import { createProgressMonitor } from "./progress-monitor";
import { type RunDependencies, runJob } from "./run-job";
import { getFailureChanges, getRunTotals } from "./run-outcome";
import { isJobActive, isJobFinished, keepsTemporaryFiles, type TransferJob } from "./transfer-job";
import type { TransferQueue } from "./transfer-queue";
import { deleteWorkData, listJobIdsWithWorkData } from "./work-directory";

const MAX_RUNNING_JOB_COUNT = 3;

export interface SchedulerDependencies extends RunDependencies, RecoveryDependencies {
  retryDelaysMs?: readonly number[];
  onIdle(): void;
}

/** Runs queued jobs and records how each run ends. */
export interface JobScheduler extends Pick<TransferQueue, "progress" | "waitUntilIdle"> {
  /** Starts the jobs that can run, then publishes and stores all changes to the jobs. */
  commitChanges(): void;
  /** Gives the job a state other than "running", and aborts its run or drops its pending retry. */
  setJobState(job: TransferJob, changes: Partial<TransferJob> & Pick<TransferJob, "state">): void;
  /** Makes the pending retries for `serverId` due at once. */
  endBackoff(serverId: string): void;
  storeCheckpoints(): Promise<void>;
  /** Resolves when the current runs of uploads, aborted ones included, have ended. */
  waitForUploadRuns(): Promise<void>;
}

export async function startJobScheduler(dependencies: SchedulerDependencies): Promise<JobScheduler> {
  const { jobs, connections, deviceStatus, storage, localFiles, retryDelaysMs = RETRY_DELAYS_MS } = dependencies;
  /** Includes aborted runs whose requests are still in flight. */
  const runs = new Map<string, { status: RunStatus; abortController: AbortController }>();
  const uploadRuns = new Set<Promise<void>>();
  const backoffs = new Map<string, { serverId: string; timer: ReturnType<typeof setTimeout> }>();
  const jobIdsWithWorkData = new Set(await listJobIdsWithWorkData(localFiles));
  const cleaningJobIds = new Set<string>();
  const idleListeners: (() => void)[] = [];
  const monitor = createProgressMonitor(publishAndStore);

  function publishAndStore(): void {
    // Unstored changes stay pending, and the next flush repeats them.
    ignoreRejection(jobs.flush());
    jobs.publish();
  }

  function clearBackoff(jobId: string): void {
    clearTimeout(backoffs.get(jobId)?.timer);
    backoffs.delete(jobId);
    jobs.update(jobId, { retryAt: undefined });
  }

  function startBackoff({ id, serverId }: TransferJob, retryAt: number): void {
    const timer = setTimeout(() => {
      clearBackoff(id);
      advanceQueue();
    }, retryAt - Date.now());
    backoffs.set(id, { serverId, timer });
  }

  function deleteUnusedWorkData(jobId: string): void {
    const job = jobs.get(jobId);
    if ((job && !isJobFinished(job)) || !jobIdsWithWorkData.delete(jobId)) return;
    cleaningJobIds.add(jobId);
    // The next start of the app repeats a cleanup that failed.
    void Promise.allSettled([deleteWorkData(storage, localFiles, jobId)]).then(() => {
      cleaningJobIds.delete(jobId);
      advanceQueue();
    });
  }

  /** Deletes what the job no longer needs, on the device and on its server. */
  function cleanUpJob({ id, serverId }: TransferJob): void {
    if (runs.has(id) || !jobIdsWithWorkData.has(id)) return;
    // A job that failed for want of a connection does not try another one.
    const isDisconnected = jobs.get(id)?.error !== undefined && connections.getState()[serverId] !== "connected";
    if (!keepsTemporaryFiles(jobs.get(id)) && !isDisconnected) void attemptRecovery(dependencies, serverId);
    deleteUnusedWorkData(id);
  }

  async function superviseRun(job: TransferJob): Promise<void> {
    const status: RunStatus = { phase: "preparing", resumedFromBytes: 0 };
    const abortController = new AbortController();
    const stopWatching = monitor.watchRun(job, status);
    jobIdsWithWorkData.add(job.id);
    runs.set(job.id, { status, abortController });
    jobs.update(job.id, { state: "running", error: undefined });
    try {
      await runJob(job, status, abortController, dependencies);
      // A job that was stopped too late to take effect is done all the same.
      jobs.update(job.id, { state: "done", finishedAt: Date.now(), isSuspended: undefined });
    } catch (error) {
      if (jobs.get(job.id)?.state === "running") {
        const { doneBytes = 0, doneFileCount = 0 } = getRunTotals(status);
        const hasProgressed = doneBytes > job.doneBytes || doneFileCount > job.doneFileCount;
        const changes = getFailureChanges(job, error, hasProgressed, retryDelaysMs);
        jobs.update(job.id, changes);
        if (changes.retryAt !== undefined) startBackoff(job, changes.retryAt);
      }
    }
    jobs.update(job.id, getRunTotals(status));
    stopWatching();
    // The new state must be stored before the manifest is deleted, or a killed app would repeat the whole job.
    await Promise.allSettled([jobs.flush()]);
    runs.delete(job.id);
    cleanUpJob(job);
    advanceQueue();
  }

  /** Jobs that have not tried yet wait out their server's backoff, so that a long queue does not flood a dead server. */
  function canStart({ id, state, serverId, attempts }: TransferJob): boolean {
    if (state !== "queued" || runs.has(id) || backoffs.has(id) || cleaningJobIds.has(id)) return false;
    return attempts > 0 || ![...backoffs.values()].some((backoff) => backoff.serverId === serverId);
  }

  function isIdle(): boolean {
    return runs.size === 0 && cleaningJobIds.size === 0 && !jobs.find(isJobActive);
  }

  function advanceQueue(): void {
    while (deviceStatus.getState().isOnline && runs.size < MAX_RUNNING_JOB_COUNT) {
      const nextJob = jobs.find(canStart);
      if (!nextJob) break;
      const run: Promise<void> = superviseRun(nextJob).finally(() => uploadRuns.delete(run));
      if (nextJob.direction === "upload") uploadRuns.add(run);
    }
    // While jobs run, the monitor publishes, so that thousands of small jobs do not render thousands of times.
    if (runs.size === 0) publishAndStore();
    if (!isIdle()) return;
    dependencies.onIdle();
    for (const notifyListener of idleListeners.splice(0)) notifyListener();
  }

  jobIdsWithWorkData.forEach(deleteUnusedWorkData);
  return {
    progress: monitor.progress,
    commitChanges() {
      advanceQueue();
      publishAndStore();
    },
    setJobState(job, changes) {
      const run = runs.get(job.id);
      clearBackoff(job.id);
      jobs.update(job.id, {
        ...(run && getRunTotals(run.status)),
        error: undefined,
        isSuspended: undefined,
        ...changes,
      });
      run?.abortController.abort();
      cleanUpJob(job);
    },
    endBackoff(serverId) {
      for (const [jobId, backoff] of backoffs) if (backoff.serverId === serverId) clearBackoff(jobId);
    },
    async storeCheckpoints() {
      await Promise.all([jobs.flush(), ...[...runs.values()].map(({ status }) => status.manifest?.flush())]);
    },
    async waitForUploadRuns() {
      await Promise.all(uploadRuns);
    },
    waitUntilIdle: () => (isIdle() ? Promise.resolve() : new Promise((resolve) => idleListeners.push(resolve))),
  };
}
