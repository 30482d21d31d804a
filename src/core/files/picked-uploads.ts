import pLimit from "p-limit";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { TransferJob } from "@/core/transfers/transfer-job";
import type { TransferQueue } from "@/core/transfers/transfer-queue";
import type { PickedEntry } from "./file-picker";
import type { LocalEntry, LocalFiles } from "./local-files";

export interface PickedUploads {
  /** Like TransferQueue's, but it takes over a picker's temporary copies and keeps each while a job can need it. */
  enqueueUploads(serverId: string, entries: PickedEntry[], remoteDirectory: string): Promise<string[]>;
}

/** A cancelled job needs its source too, because it can be retried. */
function getNeededPaths(jobs: readonly TransferJob[]): string[] {
  return jobs.filter((job) => job.direction === "upload" && job.state !== "done").map((job) => job.localPath);
}

export function createPickedUploads(
  localFiles: LocalFiles,
  transfers: Pick<TransferQueue, "jobs" | "enqueueUploads">,
): PickedUploads {
  const copyDirectory = localFiles.joinPath(localFiles.privateDirectory, "upload-sources");
  const copyPaths = new Set<string>();
  // A copy has no job between its move and the end of enqueueUploads, and must not be deleted then.
  const runExclusively = pLimit(1);

  async function retainEntry({ isTemporaryCopy, ...entry }: PickedEntry): Promise<LocalEntry> {
    if (!isTemporaryCopy) return entry;
    const path = localFiles.joinPath(copyDirectory, crypto.randomUUID());
    await localFiles.createDirectory(copyDirectory);
    await localFiles.moveFile(entry.path, path);
    copyPaths.add(path);
    return { ...entry, path };
  }

  async function deleteUnneededCopies(): Promise<void> {
    const neededPaths = new Set(getNeededPaths(transfers.jobs.getState()));
    for (const path of [...copyPaths].filter((copyPath) => !neededPaths.has(copyPath))) {
      await localFiles.delete(path);
      copyPaths.delete(path);
    }
  }

  async function adoptStoredCopies(): Promise<void> {
    if (!(await localFiles.stat(copyDirectory))) return;
    for (const { path } of await localFiles.list(copyDirectory)) copyPaths.add(path);
    await deleteUnneededCopies();
  }

  // The next change or start repeats a failed deletion.
  ignoreRejection(runExclusively(adoptStoredCopies));
  transfers.jobs.subscribe(() => {
    if (copyPaths.size > 0) ignoreRejection(runExclusively(deleteUnneededCopies));
  });

  return {
    enqueueUploads: (serverId, entries, remoteDirectory) =>
      runExclusively(async () =>
        transfers.enqueueUploads(serverId, await Promise.all(entries.map(retainEntry)), remoteDirectory),
      ),
  };
}
