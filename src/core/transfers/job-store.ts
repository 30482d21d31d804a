import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPagedCollection, type PagedCollection } from "@/core/storage/paged-collection";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { type JobCounts, type TransferJob, transferJobSchema } from "./transfer-job";

/** The jobs. Changes reach the published stores only through `publish`, so that many of them cost one render. */
export interface JobStore extends PagedCollection<TransferJob> {
  published: ReadonlyStore<readonly TransferJob[]>;
  publishedCounts: ReadonlyStore<JobCounts>;
  /** Ignores an unknown `jobId`. */
  update(jobId: string, changes: Partial<TransferJob>): void;
  publish(): void;
}

export async function loadJobStore(storage: KeyValueStorage): Promise<JobStore> {
  const jobs = await loadPagedCollection(storage, { key: "transfers", formatVersion: 1, schema: transferJobSchema });
  const { setState, ...published } = createStore<readonly TransferJob[]>(jobs.getAll);
  const counts: JobCounts = { queued: 0, running: 0, paused: 0, failed: 0, done: 0, cancelled: 0 };
  for (const job of published.getState()) counts[job.state] += 1;
  const { setState: setCounts, ...publishedCounts } = createStore<JobCounts>(() => ({ ...counts }));
  let hasUnpublishedChanges = false;

  function recordChange(previousJob: TransferJob | undefined, nextJob: TransferJob | undefined): void {
    if (previousJob) counts[previousJob.state] -= 1;
    if (nextJob) counts[nextJob.state] += 1;
    hasUnpublishedChanges = true;
  }

  function setJob(job: TransferJob): void {
    recordChange(jobs.get(job.id), job);
    jobs.set(job);
  }

  return {
    ...jobs,
    published,
    publishedCounts,
    set: setJob,
    update(jobId, changes) {
      const job = jobs.get(jobId);
      if (job) setJob({ ...job, ...changes });
    },
    delete(jobId) {
      recordChange(jobs.get(jobId), undefined);
      jobs.delete(jobId);
    },
    publish() {
      if (!hasUnpublishedChanges) return;
      hasUnpublishedChanges = false;
      setCounts({ ...counts });
      setState(jobs.getAll(), true);
    },
  };
}
