import type { LocalEntry, LocalFiles } from "@/core/files/local-files";
import { getBaseName, joinPath } from "@/core/remote/remote-path";
import { toLocalName } from "./local-names";
import type { TransferJob } from "./transfer-job";
import type { DownloadSource } from "./transfer-queue";
import { verifyUploadName } from "./upload-steps";

type JobSubject = Pick<TransferJob, "direction" | "name" | "isDirectory" | "remotePath" | "localPath"> & {
  size: number;
};

/** The fields of a job that has not run yet. */
export const UNSTARTED_JOB = {
  doneBytes: 0,
  doneFileCount: 0,
  skippedFileCount: 0,
  failedFileCount: 0,
  restartReason: undefined,
  conflictChoice: undefined,
  hasDestination: undefined,
} satisfies Partial<TransferJob>;

function createBatch(serverId: string, subjects: JobSubject[]): TransferJob[] {
  const batchId = crypto.randomUUID();
  const createdAt = Date.now();
  return subjects.map(({ size, ...subject }) => ({
    ...subject,
    ...UNSTARTED_JOB,
    id: crypto.randomUUID(),
    serverId,
    batchId,
    state: "queued",
    attempts: 0,
    createdAt,
    totalBytes: subject.isDirectory ? 0 : size,
    fileCount: subject.isDirectory ? undefined : 1,
  }));
}

export function createDownloadJobs(serverId: string, sources: DownloadSource[], localFiles: LocalFiles): TransferJob[] {
  const subjects = sources.map(({ path: remotePath, isDirectory, size }): JobSubject => {
    const name = toLocalName(getBaseName(remotePath));
    const localPath = localFiles.joinPath(localFiles.downloadDirectory, name);
    return { direction: "download", name, isDirectory, size, remotePath, localPath };
  });
  return createBatch(serverId, subjects);
}

export function createUploadJobs(serverId: string, sources: LocalEntry[], remoteDirectory: string): TransferJob[] {
  const subjects = sources.map(({ path: localPath, name, isDirectory, size }): JobSubject => {
    verifyUploadName(name);
    return { direction: "upload", name, isDirectory, size, remotePath: joinPath(remoteDirectory, name), localPath };
  });
  return createBatch(serverId, subjects);
}
