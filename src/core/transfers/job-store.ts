import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPagedCollection, type PagedCollection } from "@/core/storage/paged-collection";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { type TransferJob, transferJobSchema } from "./transfer-job";

/** The jobs. Changes reach `published` only through `publish`, so that many of them cost one render. */
export interface JobStore extends PagedCollection<TransferJob> {
  published: ReadonlyStore<readonly TransferJob[]>;
  /** Ignores an unknown `jobId`. */
  update(jobId: string, changes: Partial<TransferJob>): void;
  publish(): void;
}

export async function loadJobStore(storage: KeyValueStorage): Promise<JobStore> {
  const jobs = await loadPagedCollection(storage, { key: "transfers", formatVersion: 1, schema: transferJobSchema });
  const { setState, ...published } = createStore<readonly TransferJob[]>(jobs.getAll);
  let hasUnpublishedChanges = false;

  function setJob(job: TransferJob): void {
    jobs.set(job);
    hasUnpublishedChanges = true;
  }

  return {
    ...jobs,
    published,
    set: setJob,
    update(jobId, changes) {
      const job = jobs.get(jobId);
      if (job) setJob({ ...job, ...changes });
    },
    delete(jobId) {
      jobs.delete(jobId);
      hasUnpublishedChanges = true;
    },
    publish() {
      if (!hasUnpublishedChanges) return;
      hasUnpublishedChanges = false;
      setState(jobs.getAll(), true);
    },
  };
}
