import pLimit from "p-limit";
import { hasErrorCode } from "@/core/remote/remote-error";
import { getParentPath } from "@/core/remote/remote-path";
import type { WriteRequest } from "@/core/replacement/write-request";
import { getRemotePath, type JobRun } from "./job-run";
import { MAX_STREAMED_FILE_COUNT } from "./resource-limits";
import { uploadFile } from "./upload-file";

export interface DestinationDependencies {
  onDirectoryChange(serverId: string, path: string): void;
}

/** Creates the files and directories of one run on its server, and reports each directory that this changes. */
export interface RemoteDestination {
  /** Rejects with "already-exists" if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Also accepts an existing directory, or a link to one. */
  ensureDirectory(path: string): Promise<void>;
  uploadItem(itemId: string, disposition: WriteRequest["disposition"]): Promise<void>;
  /** Uploads a file below the job's directory, replacing one of the same name. */
  uploadChild(itemId: string): Promise<void>;
}

/** Repeats `claimName` once if the name that it found free was taken before it could create it. */
export async function retryIfNameTaken<T>(claimName: () => Promise<T>): Promise<T> {
  try {
    return await claimName();
  } catch (error) {
    if (!hasErrorCode(error, "already-exists")) throw error;
    return claimName();
  }
}

export function createRemoteDestination(run: JobRun, dependencies: DestinationDependencies): RemoteDestination {
  const { client } = run;
  const limitStreams = pLimit(MAX_STREAMED_FILE_COUNT);
  const createdDirectories = new Set<string>();

  function reportNewEntry(path: string): void {
    dependencies.onDirectoryChange(run.job.serverId, getParentPath(path));
  }

  async function createDirectory(path: string): Promise<void> {
    await client.createDirectory(path);
    createdDirectories.add(path);
    reportNewEntry(path);
  }

  async function ensureDirectory(path: string): Promise<void> {
    if (createdDirectories.has(path)) return;
    try {
      await createDirectory(path);
    } catch (error) {
      if (!hasErrorCode(error, "already-exists") || (await client.stat(path)).type !== "directory") throw error;
    }
  }

  async function uploadItem(itemId: string, disposition: WriteRequest["disposition"]): Promise<void> {
    await uploadFile(run, itemId, { disposition, limitStreams });
    reportNewEntry(getRemotePath(run, itemId));
  }

  function uploadChild(itemId: string): Promise<void> {
    const isInNewDirectory = createdDirectories.has(getParentPath(getRemotePath(run, itemId)));
    return uploadItem(itemId, isInNewDirectory ? "create-unchecked" : "replace");
  }

  return { createDirectory, ensureDirectory, uploadItem, uploadChild };
}
