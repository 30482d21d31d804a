import type { LimitFunction } from "p-limit";
import { RETRY_DELAYS_MS } from "@/core/async/retry-delays";
import { createMemorySource, type FileSource, withLocalSource } from "@/core/files/file-copy";
import { readLocalFile } from "@/core/files/local-file-content";
import { type LocalEntry, LocalFileError, type LocalFiles } from "@/core/files/local-files";
import { hasErrorCode, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import type { Resumption, WriteRequest } from "@/core/replacement/write-request";
import { getRemotePath, isSameVersion, type JobRun, restartItem, rewindItem, setSourceVersion } from "./job-run";
import { limitBufferedAccess, MAX_BUFFERED_FILE_BYTES } from "./resource-limits";
import type { TransferJob } from "./transfer-job";

interface UploadOptions extends Pick<WriteRequest, "disposition"> {
  limitStreams: LimitFunction;
}

export async function getLocalEntry(localFiles: LocalFiles, path: string): Promise<LocalEntry> {
  const entry = await localFiles.stat(path);
  if (!entry) throw new LocalFileError("not-found", `path=${path}`);
  return entry;
}

/**
 * After a stalled link, vsftpd keeps the partial file locked for minutes and leaves each STOR of it unanswered. The last
 * retry therefore starts a new file.
 */
function isPartialFileLocked({ attempts, error }: TransferJob): boolean {
  return attempts >= RETRY_DELAYS_MS.length && error?.code === "data-connection-failed";
}

function createResumption(run: JobRun, itemId: string): Resumption {
  return {
    jobId: run.job.id,
    checkpoint: run.manifest.getItem(itemId),
    onCheckpoint(checkpoint) {
      if (checkpoint.contiguousAckedOffset === 0) rewindItem(run, itemId, 0);
      run.manifest.updateItem(itemId, checkpoint);
    },
    onResume(offset) {
      rewindItem(run, itemId, offset);
      // A stored offset above this one would vouch for holes that the next writes can leave.
      return run.manifest.flush();
    },
    onRefused: () => restartItem(run, itemId, "resume-refused"),
  };
}

/** Uploads one file. A source that changes during the upload is sent once more, and is never published half changed. */
export async function uploadFile(run: JobRun, itemId: string, options: UploadOptions): Promise<void> {
  const { client, localFiles, manifest, signal } = run;
  const { localPath, mode } = manifest.getItem(itemId);
  const path = getRemotePath(run, itemId);

  async function hasSourceChanged(): Promise<boolean> {
    return !isSameVersion(manifest.getItem(itemId), await getLocalEntry(localFiles, localPath));
  }

  async function writeSource(source: FileSource): Promise<void> {
    throwIfAborted(signal);
    await run.replacer.writeFile({
      serverId: run.job.serverId,
      client,
      path,
      source,
      disposition: options.disposition,
      mode,
      modifiedAt: manifest.getItem(itemId).modifiedAt,
      resumption: createResumption(run, itemId),
      signal,
      async beforeCommit() {
        if (await hasSourceChanged()) throw new RemoteError("size-mismatch", { path, details: "The source changed" });
      },
    });
  }

  async function uploadCurrentVersion(): Promise<void> {
    const file = await getLocalEntry(localFiles, localPath);
    setSourceVersion(run, itemId, file);
    if (file.size > MAX_BUFFERED_FILE_BYTES) {
      return options.limitStreams(() => withLocalSource(localFiles, file, writeSource));
    }
    const content = await limitBufferedAccess(() => readLocalFile(localFiles, file));
    // With the expected size, a short read fails the write.
    return writeSource({ ...createMemorySource(content), size: file.size });
  }

  if (isPartialFileLocked(run.job)) restartItem(run, itemId, "resume-refused");
  try {
    await uploadCurrentVersion();
  } catch (error) {
    if (!hasErrorCode(error, "size-mismatch") || !(await hasSourceChanged())) throw error;
    await uploadCurrentVersion();
  }
}
