import pMap from "p-map";
import { LocalFileError } from "@/core/files/local-files";
import { hasErrorCode, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import { ROOT_ITEM_ID, type TransferItem } from "./job-manifest";
import type { JobRun, TransferSteps } from "./job-run";
import { toStoredError } from "./stored-error";

export const MAX_JOB_ITEM_COUNT = 100_000;

/** Reports whether `error` concerns one file, so that the other files of a directory can still succeed. */
function isFileError(error: unknown): boolean {
  if (error instanceof LocalFileError) return error.code !== "disk-full";
  return hasErrorCode(
    error,
    "permission-denied",
    "not-found",
    "already-exists",
    "invalid-name",
    "size-mismatch",
    "resume-refused",
    "restore-failed",
    "link-not-copied",
    "unsupported",
    "operation-failed",
  );
}

/** Records each file error in its item. Any other error aborts the run, and is thrown once all items have settled. */
async function processItems(
  { client, manifest, signal, abort }: JobRun,
  items: TransferItem[],
  processItem: (item: TransferItem) => Promise<TransferItem["state"]>,
): Promise<void> {
  const fatalErrors: unknown[] = [];
  async function settleItem(item: TransferItem): Promise<void> {
    if (fatalErrors.length > 0) return;
    try {
      throwIfAborted(signal);
      manifest.updateItem(item.id, { state: await processItem(item), partialFileId: undefined });
    } catch (error) {
      if (item.id === ROOT_ITEM_ID || !isFileError(error)) {
        fatalErrors.push(error);
        abort();
        return;
      }
      manifest.updateItem(item.id, { state: "failed", error: toStoredError(error), contiguousAckedOffset: 0 });
    }
  }
  await pMap(items, settleItem, { concurrency: client.concurrency });
  if (fatalErrors.length > 0) throw fatalErrors[0];
}

/** Adds everything below the pending directories to the manifest, one level at a time. */
export async function scanDirectories(run: JobRun, steps: TransferSteps): Promise<void> {
  const { manifest } = run;
  async function addChildren(directory: TransferItem): Promise<"done"> {
    const children = await steps.expandDirectory(directory);
    if (manifest.getItemCount() + children.length > MAX_JOB_ITEM_COUNT) {
      const details = `More than ${MAX_JOB_ITEM_COUNT} files and directories in one transfer`;
      throw new RemoteError("limit-exceeded", { path: run.job.remotePath, details });
    }
    const idPrefix = directory.id === ROOT_ITEM_ID ? "" : `${directory.id}/`;
    for (const { remoteName, ...child } of children) {
      manifest.setItem({ ...child, id: idPrefix + remoteName, contiguousAckedOffset: 0 });
    }
    // A directory must not be stored as done before its children are stored.
    await manifest.flush();
    return "done";
  }

  const getPendingDirectories = (): TransferItem[] => manifest.getItems("pending").filter((item) => item.isDirectory);
  for (let level = getPendingDirectories(); level.length > 0; level = getPendingDirectories()) {
    await processItems(run, level, addChildren);
  }
}

export function transferFiles(run: JobRun, steps: TransferSteps): Promise<void> {
  return processItems(run, run.manifest.getItems("pending"), steps.transferFile);
}
