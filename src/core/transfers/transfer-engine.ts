import { startAutomaticRecovery } from "@/core/replacement/automatic-recovery";
import { type FileReplacer, loadFileReplacer } from "@/core/replacement/file-replacer";
import { loadJobStore } from "./job-store";
import { type QueueDependencies, startTransferQueue } from "./start-transfer-queue";
import { keepsTemporaryFiles } from "./transfer-job";
import type { TransferQueue } from "./transfer-queue";

export interface TransferEngine {
  transfers: TransferQueue;
  replacer: FileReplacer;
}

/** Loads the stored jobs and replacements, and continues or undoes them. */
export async function startTransferEngine(
  dependencies: Omit<QueueDependencies, "jobs" | "replacer">,
): Promise<TransferEngine> {
  const jobs = await loadJobStore(dependencies.storage);
  const canJobResume = (jobId: string): boolean => keepsTemporaryFiles(jobs.get(jobId));
  const replacer = await loadFileReplacer({ ...dependencies, canJobResume });
  const transfers = await startTransferQueue({ ...dependencies, jobs, replacer });
  startAutomaticRecovery({ ...dependencies, replacer });
  return { transfers, replacer };
}
