import { useStore } from "zustand";
import type { TransferJob } from "@/core/transfers/transfer-job";
import { useStores } from "@/hooks/use-stores";

/**
 * Returns `listedJob`, or its current version if it is listed as running. The list is out of date while it scrolls, and
 * the progress of a job ends with its run.
 */
export function useCurrentJob(listedJob: TransferJob): TransferJob {
  const isRunning = listedJob.state === "running";
  const currentJob = useStore(useStores().transfers.jobs, (jobs) =>
    isRunning ? jobs.find(({ id }) => id === listedJob.id) : undefined,
  );
  return currentJob ?? listedJob;
}
