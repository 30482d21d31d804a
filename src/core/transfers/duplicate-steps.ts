import pLimit from "p-limit";
import { getCopyMode } from "@/core/remote/file-mode";
import type { RemoteEntry } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import { getBaseName } from "@/core/remote/remote-path";
import { trySetAttributes } from "@/core/replacement/file-attributes";
import { findAvailablePath, findEntry } from "@/core/replacement/remote-lookup";
import { downloadFile } from "./download-file";
import { ROOT_ITEM_ID, type TransferItem } from "./job-manifest";
import { type ChildItem, getRemotePath, getRemoteSourcePath, type JobRun, type TransferSteps } from "./job-run";
import { createRemoteDestination, type DestinationDependencies, retryIfNameTaken } from "./remote-destination";
import { MAX_BUFFERED_FILE_BYTES, MAX_STREAMED_FILE_COUNT } from "./resource-limits";
import { getWorkDirectory } from "./work-directory";

/** The larger files of one job that occupy the device's storage at once. */
const MAX_STAGED_FILE_COUNT = 4;

/** Neither SFTP nor FTP has a standard command that copies, so each file passes through the job's work directory. */
export function createDuplicateSteps(run: JobRun, dependencies: DestinationDependencies): TransferSteps {
  const { client, localFiles, manifest } = run;
  const destination = createRemoteDestination(run, dependencies);
  const limitStreams = pLimit(MAX_STREAMED_FILE_COUNT);
  const limitStagedFiles = pLimit(MAX_STAGED_FILE_COUNT);

  async function claimDirectory(): Promise<"done"> {
    const remotePath = await findAvailablePath(client, getRemoteSourcePath(run, ROOT_ITEM_ID), true);
    if (remotePath === run.job.originalPath) throw new RemoteError("not-found", { path: remotePath });
    await destination.createDirectory(remotePath);
    run.updateJob({ remotePath, name: getBaseName(remotePath) });
    return "done";
  }

  function toChildItem(entry: RemoteEntry): ChildItem {
    const { name, type, size, modifiedAt } = entry;
    return {
      remoteName: name,
      localPath: localFiles.joinPath(getWorkDirectory(localFiles, run.job.id), crypto.randomUUID()),
      isDirectory: type === "directory",
      isLink: type === "symlink",
      size: type === "file" ? size : 0,
      modifiedAt,
      mode: getCopyMode(entry),
      state: type === "other" ? "skipped" : "pending",
    };
  }

  async function expandDirectory(directory: TransferItem): Promise<ChildItem[]> {
    const sourcePath = getRemoteSourcePath(run, directory.id);
    const copyPath = getRemotePath(run, directory.id);
    const mode = directory.id === ROOT_ITEM_ID ? getCopyMode(await client.stat(sourcePath)) : directory.mode;
    const entries = await client.list(sourcePath);
    await destination.ensureDirectory(copyPath);
    if (mode !== undefined) await trySetAttributes(client, copyPath, { mode });
    return entries.map(toChildItem);
  }

  /** FTP cannot create links, and a copy that is meant as a backup must not pass for complete without them. */
  async function verifyLinkAdded({ id }: TransferItem): Promise<"done"> {
    if (await findEntry(client, getRemotePath(run, id))) return "done";
    throw new RemoteError("link-not-copied", { path: getRemoteSourcePath(run, id) });
  }

  async function copyFile({ id, localPath }: TransferItem): Promise<"done"> {
    if (!(await localFiles.stat(localPath))) {
      await localFiles.moveFile(await downloadFile(run, id, limitStreams), localPath);
      manifest.updateItem(id, { partialFileId: undefined, contiguousAckedOffset: 0 });
    }
    await destination.uploadChild(id);
    await localFiles.delete(localPath);
    return "done";
  }

  return {
    expandDirectory,
    hasDestinationDirectory: async () => (await findEntry(client, run.job.remotePath)) !== null,
    chooseDestinationDirectory: () => retryIfNameTaken(claimDirectory),
    transferFile(file) {
      if (file.isLink) return verifyLinkAdded(file);
      return file.size > MAX_BUFFERED_FILE_BYTES ? limitStagedFiles(copyFile, file) : copyFile(file);
    },
  };
}
