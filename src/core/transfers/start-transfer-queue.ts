import { withTimeout } from "@/core/async/timeout";
import type { DirectoryCache } from "@/core/browser/directory-cache";
import { getRemoteAccount } from "@/core/servers/remote-account";
import { omitTombstones } from "@/core/servers/server-store";
import { createConflictResolver } from "./conflict-resolver";
import { createDownloadJobs, createDuplicateJob, createUploadJobs, type JobServer, UNSTARTED_JOB } from "./create-jobs";
import { createDirectoryInvalidator } from "./directory-invalidator";
import { loadJobManifest } from "./job-manifest";
import { type SchedulerDependencies, startJobScheduler } from "./job-scheduler";
import { isJobActive, isJobFinished, type TransferJob } from "./transfer-job";
import type { FileFailure, TransferQueue } from "./transfer-queue";

const MAX_LISTED_FAILURE_COUNT = 100;
/** Fits in the background time that iOS has left after GRACE_PERIOD_MS. */
const SUSPENSION_TIMEOUT_MS = 5_000;

export interface QueueDependencies
  extends Omit<SchedulerDependencies, "conflictResolver" | "onDirectoryChange" | "onIdle"> {
  directories: Pick<DirectoryCache, "invalidate">;
}

/** Starts the queue, which continues the stored jobs that the user has not paused. */
export async function startTransferQueue(dependencies: QueueDependencies): Promise<TransferQueue> {
  const { jobs, storage, localFiles, connections, servers, deviceStatus } = dependencies;
  const conflictResolver = createConflictResolver(jobs);
  const invalidator = createDirectoryInvalidator(dependencies.directories);
  const scheduler = await startJobScheduler({
    ...dependencies,
    conflictResolver,
    onDirectoryChange: invalidator.addDirectory,
    onIdle: invalidator.flush,
  });

  function changeJob(jobId: string, applyChange: (job: TransferJob) => void): void {
    const job = jobs.get(jobId);
    if (job) applyChange(job);
    scheduler.commitChanges();
  }

  function changeAllJobs(applyChange: (job: TransferJob) => void): void {
    jobs.getAll().forEach(applyChange);
    scheduler.commitChanges();
  }

  /** Only an action of the user permits another login after a refused one. */
  function permitConnection(serverId: string): void {
    connections.allowRetry(serverId);
    scheduler.endBackoff(serverId);
  }

  function requeueJob(job: TransferJob): void {
    permitConnection(job.serverId);
    scheduler.setJobState(job, { state: "queued", attempts: 0, finishedAt: undefined });
  }

  function resumeJob(job: TransferJob): void {
    if (job.state === "paused") requeueJob(job);
  }

  function retryJob(job: TransferJob): void {
    if (job.state === "cancelled") jobs.update(job.id, UNSTARTED_JOB);
    if (job.state === "cancelled" || job.state === "failed" || job.retryAt !== undefined) requeueJob(job);
  }

  function pauseJob(job: TransferJob, isSuspended?: true): void {
    if (isJobActive(job)) scheduler.setJobState(job, { state: "paused", isSuspended });
  }

  function cancelJob(job: TransferJob): void {
    if (!isJobFinished(job)) scheduler.setJobState(job, { state: "cancelled", finishedAt: Date.now() });
  }

  function removeJob(job: TransferJob): void {
    cancelJob(job);
    jobs.delete(job.id);
  }

  /** Stops the job's run or backoff without spending an attempt. */
  function interruptJob(job: TransferJob): void {
    if (job.state === "running" || job.retryAt !== undefined) scheduler.setJobState(job, { state: "queued" });
  }

  function resumeSuspendedJob(job: TransferJob): void {
    if (job.isSuspended) scheduler.setJobState(job, { state: "queued" });
  }

  function cancelJobsOfDeletedServers(): void {
    const serverIds = new Set(omitTombstones(servers.getState()).map(({ id }) => id));
    for (const job of jobs.getAll()) if (!serverIds.has(job.serverId)) cancelJob(job);
  }

  function getJobServer(serverId: string): JobServer {
    return { serverId, account: getRemoteAccount(servers.getState(), serverId) };
  }

  async function addJobs(serverId: string, newJobs: TransferJob[]): Promise<string[]> {
    newJobs.forEach(jobs.set);
    try {
      await jobs.flush();
      permitConnection(serverId);
    } catch (error) {
      newJobs.forEach(removeJob);
      throw error;
    } finally {
      scheduler.commitChanges();
    }
    return newJobs.map(({ id }) => id);
  }

  async function getFileFailures(jobId: string): Promise<FileFailure[]> {
    const failedItems = (await loadJobManifest(storage, jobId)).getItems("failed").slice(0, MAX_LISTED_FAILURE_COUNT);
    return failedItems.flatMap(({ id, error }) => (error ? [{ relativePath: id, error }] : []));
  }

  cancelJobsOfDeletedServers();
  changeAllJobs((job) => {
    interruptJob(job);
    resumeSuspendedJob(job);
  });
  servers.subscribe(() => {
    cancelJobsOfDeletedServers();
    scheduler.commitChanges();
  });
  deviceStatus.subscribe(({ isOnline }, previousStatus) => {
    if (isOnline !== previousStatus.isOnline) changeAllJobs(interruptJob);
  });

  return {
    jobs: jobs.published,
    counts: jobs.publishedCounts,
    progress: scheduler.progress,
    conflicts: conflictResolver.prompts,
    enqueueDownloads: async (serverId, sources) =>
      addJobs(serverId, createDownloadJobs(getJobServer(serverId), sources, localFiles)),
    enqueueUploads: async (serverId, sources, remoteDirectory) =>
      addJobs(serverId, createUploadJobs(getJobServer(serverId), sources, remoteDirectory)),
    async enqueueDuplicate(serverId, directory) {
      const [jobId] = await addJobs(serverId, [createDuplicateJob(getJobServer(serverId), directory)]);
      return jobId;
    },
    pauseJob: (jobId) => changeJob(jobId, pauseJob),
    resumeJob: (jobId) => changeJob(jobId, resumeJob),
    retryJob: (jobId) => changeJob(jobId, retryJob),
    cancelJob: (jobId) => changeJob(jobId, cancelJob),
    removeJob: (jobId) => changeJob(jobId, removeJob),
    pauseAll: () => changeAllJobs((job) => pauseJob(job)),
    resumeAll: () => changeAllJobs(resumeJob),
    retryAll: () => changeAllJobs((job) => job.state === "failed" && retryJob(job)),
    cancelAll: () => changeAllJobs(cancelJob),
    clearFinishedJobs: () => changeAllJobs((job) => isJobFinished(job) && removeJob(job)),
    getFileFailures,
    async suspendJobs() {
      changeAllJobs((job) => pauseJob(job, true));
      // An aborted upload that was writing in place is restoring the original.
      const uploadsEnded = Promise.allSettled([withTimeout(scheduler.waitForUploadRuns(), SUSPENSION_TIMEOUT_MS)]);
      await scheduler.storeCheckpoints().finally(() => uploadsEnded);
    },
    resumeSuspended: () => changeAllJobs(resumeSuspendedJob),
    waitUntilIdle: scheduler.waitUntilIdle,
  };
}
