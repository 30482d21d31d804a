import pLimit from "p-limit";
import type { RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import { claimDownloadPath } from "./download-directory";
import { downloadFile } from "./download-file";
import type { TransferItem } from "./job-manifest";
import { type ChildItem, getRemoteSourcePath, type JobRun, type TransferSteps } from "./job-run";
import { assignLocalNames } from "./local-names";
import { MAX_STREAMED_FILE_COUNT } from "./resource-limits";

async function claimDestination(run: JobRun, create: (localPath: string) => Promise<void>): Promise<void> {
  run.updateJob(await claimDownloadPath(run.localFiles, run.job, create));
}

export function createDownloadSteps(run: JobRun): TransferSteps {
  const { client, localFiles, manifest } = run;
  const limitStreams = pLimit(MAX_STREAMED_FILE_COUNT);
  const limitRequests = pLimit(client.concurrency);

  /** A link to a file is copied as that file. A link to a directory is not followed, since it can lead anywhere. */
  async function followFileLink(entry: RemoteEntry): Promise<RemoteEntry> {
    if (entry.type !== "symlink") return entry;
    const request = limitRequests(() => client.stat(entry.path));
    const target = await ignoreErrorCodes(request, "not-found", "permission-denied", "operation-failed");
    return target?.type === "file" ? { ...target, name: entry.name } : entry;
  }

  async function expandDirectory(directory: TransferItem): Promise<ChildItem[]> {
    const entries = await Promise.all((await client.list(getRemoteSourcePath(run, directory.id))).map(followFileLink));
    const localNames = await assignLocalNames(entries.map(({ name }) => name));
    await localFiles.createDirectory(directory.localPath);
    return entries.map(({ name, type, size, modifiedAt }, index) => ({
      remoteName: name,
      localPath: localFiles.joinPath(directory.localPath, localNames[index]),
      isDirectory: type === "directory",
      size: type === "file" ? size : 0,
      modifiedAt,
      state: type === "file" || type === "directory" ? "pending" : "skipped",
    }));
  }

  async function transferFile({ id, localPath }: TransferItem): Promise<"done"> {
    const partialPath = await downloadFile(run, id, limitStreams);
    const { size } = manifest.getItem(id);
    if (!run.job.isDirectory) await claimDestination(run, (path) => localFiles.moveFile(partialPath, path));
    // The app can be killed after it has moved a file and before it has recorded that.
    else if ((await localFiles.stat(localPath))?.size !== size) await localFiles.moveFile(partialPath, localPath);
    return "done";
  }

  return {
    expandDirectory,
    transferFile,
    hasDestinationDirectory: async () => (await localFiles.stat(run.job.localPath)) !== null,
    async chooseDestinationDirectory() {
      await claimDestination(run, (path) => localFiles.createDirectory(path));
      return "done";
    },
  };
}
