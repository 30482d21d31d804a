import type { LocalEntry, LocalFiles } from "@/core/files/local-files";
import { getBaseName, joinPath } from "@/core/remote/remote-path";
import { toLocalName } from "./local-names";
import type { TransferJob } from "./transfer-job";
import type { DownloadSource } from "./transfer-queue";
import { verifyUploadName } from "./upload-steps";

type JobSubject = Pick<
  TransferJob,
  "direction" | "name" | "isDirectory" | "remotePath" | "originalPath" | "localPath"
> & {
  size: number;
};

export type JobServer = Pick<TransferJob, "serverId" | "account">;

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

function createBatch(server: JobServer, subjects: JobSubject[]): TransferJob[] {
  const batchId = crypto.randomUUID();
  const createdAt = Date.now();
  return subjects.map(({ size, ...subject }) => ({
    // With a spread first, V8 gives each job its own hidden class, which slows every scan of the queue.
    id: crypto.randomUUID(),
    ...subject,
    ...UNSTARTED_JOB,
    ...server,
    batchId,
    state: "queued",
    attempts: 0,
    createdAt,
    totalBytes: subject.isDirectory ? 0 : size,
    fileCount: subject.isDirectory ? undefined : 1,
  }));
}

export function createDownloadJobs(
  server: JobServer,
  sources: DownloadSource[],
  localFiles: LocalFiles,
): TransferJob[] {
  const subjects = sources.map(({ path: remotePath, isDirectory, size }): JobSubject => {
    const name = toLocalName(getBaseName(remotePath));
    const localPath = localFiles.joinPath(localFiles.downloadDirectory, name);
    return { direction: "download", name, isDirectory, size, remotePath, localPath };
  });
  return createBatch(server, subjects);
}

export function createUploadJobs(server: JobServer, sources: LocalEntry[], remoteDirectory: string): TransferJob[] {
  const subjects = sources.map(({ path: localPath, name, isDirectory, size }): JobSubject => {
    verifyUploadName(name);
    return { direction: "upload", name, isDirectory, size, remotePath: joinPath(remoteDirectory, name), localPath };
  });
  return createBatch(server, subjects);
}

/** The job's first run chooses its final `name` and `remotePath`. */
export function createDuplicateJob(server: JobServer, originalPath: string): TransferJob {
  const name = getBaseName(originalPath);
  const [job] = createBatch(server, [
    { direction: "duplicate", name, isDirectory: true, size: 0, remotePath: originalPath, originalPath, localPath: "" },
  ]);
  return job;
}
