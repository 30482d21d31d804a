import type { LocalEntry } from "@/core/files/local-files";
import type { RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { getBaseName, isValidEntryName } from "@/core/remote/remote-path";
import { findAvailablePath, findEntry } from "@/core/replacement/remote-lookup";
import type { ConflictResolver } from "./conflict-resolver";
import { ROOT_ITEM_ID, type TransferItem } from "./job-manifest";
import { type ChildItem, getRemotePath, isSameVersion, type JobRun, type TransferSteps } from "./job-run";
import { createRemoteDestination, type DestinationDependencies, retryIfNameTaken } from "./remote-destination";
import { getLocalEntry } from "./upload-file";

/** Servers keep modification times in whole seconds. */
const REMOTE_TIME_RESOLUTION_MS = 1000;

export interface UploadDependencies extends DestinationDependencies {
  conflictResolver: ConflictResolver;
}

/** An Android document provider can put anything in a display name. */
export function verifyUploadName(name: string): void {
  if (!isValidEntryName(name)) throw new RemoteError("invalid-name", { details: `name=${name}` });
}

/** Reports whether `existing` is the job's own file, which an earlier run renamed without receiving the reply. */
function isOwnUpload({ job, manifest }: JobRun, source: LocalEntry, existing: RemoteEntry): boolean {
  if (job.isDirectory || job.conflictChoice === "replace") return false;
  const item = manifest.getItem(ROOT_ITEM_ID);
  const wasFullySent = item.partialFileId !== undefined && item.contiguousAckedOffset === item.size;
  const hasSameTime = Math.abs((existing.modifiedAt ?? 0) - (source.modifiedAt ?? 0)) < REMOTE_TIME_RESOLUTION_MS;
  return wasFullySent && isSameVersion(item, source) && existing.size === source.size && hasSameTime;
}

export function createUploadSteps(run: JobRun, dependencies: UploadDependencies): TransferSteps {
  const { client, localFiles } = run;
  const destination = createRemoteDestination(run, dependencies);

  /** Checks the job's own name on the server, and changes it after Keep both. */
  async function resolveConflict(): Promise<"create" | "replace" | "skipped" | "done"> {
    const { remotePath, localPath, isDirectory } = run.job;
    const source = await getLocalEntry(localFiles, localPath);
    const entry = await findEntry(client, remotePath);
    if (!entry) return "create";
    if (isOwnUpload(run, source, entry)) return "done";

    const linkTarget = entry.type === "symlink" ? await ignoreErrorCodes(client.stat(remotePath), "not-found") : null;
    const { type, size, modifiedAt } = linkTarget ?? entry;
    const choice = await dependencies.conflictResolver.getChoice(run, {
      existing: { isDirectory: type === "directory", size, modifiedAt },
      incoming: { isDirectory, size: source.size, modifiedAt: source.modifiedAt },
    });
    if (choice !== "keep-both") return choice === "skip" ? "skipped" : "replace";
    const availablePath = await findAvailablePath(client, remotePath, isDirectory);
    run.updateJob({ remotePath: availablePath, name: getBaseName(availablePath) });
    return "create";
  }

  async function uploadSingleFile(): Promise<"done" | "skipped"> {
    const disposition = await resolveConflict();
    if (disposition === "done" || disposition === "skipped") return disposition;
    await destination.uploadItem(ROOT_ITEM_ID, disposition);
    return "done";
  }

  async function claimDirectory(): Promise<"done" | "skipped"> {
    const disposition = await resolveConflict();
    if (disposition === "create") await destination.createDirectory(run.job.remotePath);
    return disposition === "skipped" ? "skipped" : "done";
  }

  async function expandDirectory(directory: TransferItem): Promise<ChildItem[]> {
    const entries = await localFiles.list(directory.localPath);
    for (const { name } of entries) verifyUploadName(name);
    await destination.ensureDirectory(getRemotePath(run, directory.id));
    return entries.map(({ name, path: localPath, isDirectory, size, modifiedAt }) => ({
      remoteName: name,
      localPath,
      isDirectory,
      size: isDirectory ? 0 : size,
      modifiedAt,
      state: "pending",
    }));
  }

  return {
    expandDirectory,
    hasDestinationDirectory: async () => (await findEntry(client, run.job.remotePath)) !== null,
    chooseDestinationDirectory: () => retryIfNameTaken(claimDirectory),
    async transferFile({ id }) {
      if (id === ROOT_ITEM_ID) return retryIfNameTaken(uploadSingleFile);
      await destination.uploadChild(id);
      return "done";
    },
  };
}
