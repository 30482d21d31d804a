import type { LimitFunction } from "p-limit";
import { rejectOnAbort } from "@/core/async/abort";
import { copyToLocalFile, verifySize, withLocalSource } from "@/core/files/file-copy";
import { writeLocalFile } from "@/core/files/local-file-content";
import { readFileContent } from "@/core/remote/file-content";
import { hasErrorCode, RemoteError } from "@/core/remote/remote-error";
import { getResumeOffset } from "@/core/replacement/checkpoint";
import { statRegularFile } from "@/core/replacement/remote-lookup";
import { getRemoteSourcePath, isSameVersion, type JobRun, restartItem, rewindItem, setSourceVersion } from "./job-run";
import { limitBufferedAccess, MAX_BUFFERED_FILE_BYTES } from "./resource-limits";
import { getWorkDirectory } from "./work-directory";

const MINUTE_MS = 60_000;
const COMPARED_BYTES = 64 * 1024;

function verifyRestored({ job, client, replacer, signal }: JobRun, remotePath: string): Promise<void> {
  return rejectOnAbort(replacer.verifyRestored(job.serverId, client, remotePath), signal);
}

/** Downloads a small file in one read. Returns false, having written nothing, if its listed size is outdated. */
async function downloadBuffered(run: JobRun, itemId: string, partialPath: string): Promise<boolean> {
  const { client, localFiles, manifest, signal } = run;
  const { size, modifiedAt = 0 } = manifest.getItem(itemId);
  const remotePath = getRemoteSourcePath(run, itemId);
  await verifyRestored(run, remotePath);
  // The extra byte reveals a file that has grown.
  const content = await readFileContent(client, remotePath, { endOffset: size + 1, signal });
  if (content.length !== size) return false;
  // An FTP server without MLSD lists times without their seconds.
  if (modifiedAt % MINUTE_MS === 0) {
    manifest.updateItem(itemId, { modifiedAt: (await client.stat(remotePath)).modifiedAt });
  }
  await limitBufferedAccess(() => writeLocalFile(localFiles, partialPath, content));
  return true;
}

/** Copies what the partial file lacks, and returns the offset where the copy ended. */
async function copyRemainder(run: JobRun, itemId: string, partialPath: string): Promise<number> {
  const { client, localFiles, manifest, signal } = run;
  const item = manifest.getItem(itemId);
  const offset = getResumeOffset(item, (await localFiles.stat(partialPath))?.size, item.size);
  rewindItem(run, itemId, offset);
  if (offset > 0 && offset === item.size) return offset;
  try {
    return await copyToLocalFile(client, localFiles, {
      remotePath: getRemoteSourcePath(run, itemId),
      localPath: partialPath,
      offset,
      endOffset: item.size,
      signal,
      onWritten: (contiguousAckedOffset) => manifest.updateItem(itemId, { contiguousAckedOffset }),
    });
  } catch (error) {
    if (offset === 0 || !hasErrorCode(error, "resume-refused")) throw error;
    restartItem(run, itemId, "resume-refused");
    return copyRemainder(run, itemId, partialPath);
  }
}

/** Reports whether the source still has the partial file's first and last bytes at the same offsets. */
async function isPrefixOfSource(run: JobRun, itemId: string, partialPath: string): Promise<boolean> {
  const { size } = run.manifest.getItem(itemId);
  const length = Math.min(size, COMPARED_BYTES);
  return withLocalSource(run.localFiles, { path: partialPath, size }, async ({ readChunk }) => {
    for (const offset of [0, size - length]) {
      const range = { offset, endOffset: offset + length };
      const sourceBytes = await readFileContent(run.client, getRemoteSourcePath(run, itemId), range);
      if (Buffer.compare(sourceBytes, await readChunk(offset, length)) !== 0) return false;
    }
    return true;
  });
}

/**
 * Completes `partialPath`. A source that changes during the copy is downloaded once more. If it changes again, only a
 * file that is being appended to, such as a log, is accepted, at the size that it had when that second copy began.
 */
async function downloadStreamed(run: JobRun, itemId: string, partialPath: string): Promise<void> {
  const remotePath = getRemoteSourcePath(run, itemId);

  async function copyCurrentVersion(): Promise<"unchanged" | "grown" | "changed"> {
    await verifyRestored(run, remotePath);
    const source = await statRegularFile(run.client, remotePath);
    setSourceVersion(run, itemId, source);
    const copiedSize = await copyRemainder(run, itemId, partialPath);
    await verifyRestored(run, remotePath);
    const sourceAfterCopy = await run.client.stat(remotePath);
    if (!isSameVersion(source, sourceAfterCopy)) return sourceAfterCopy.size > source.size ? "grown" : "changed";
    verifySize(remotePath, copiedSize, source.size);
    return "unchanged";
  }

  if ((await copyCurrentVersion()) === "unchanged") return;
  restartItem(run, itemId, "source-changed");
  const change = await copyCurrentVersion();
  if (change === "unchanged" || (change === "grown" && (await isPrefixOfSource(run, itemId, partialPath)))) return;
  throw new RemoteError("size-mismatch", { path: remotePath, details: "The file changed during two downloads" });
}

/** Downloads one file into the job's work directory, and returns its path there. */
export async function downloadFile(run: JobRun, itemId: string, limitStreams: LimitFunction): Promise<string> {
  const { job, localFiles, manifest } = run;
  const { partialFileId = crypto.randomUUID(), size: listedSize } = manifest.getItem(itemId);
  const partialPath = localFiles.joinPath(getWorkDirectory(localFiles, job.id), partialFileId);
  manifest.updateItem(itemId, { partialFileId });
  const canBuffer = job.isDirectory && listedSize <= MAX_BUFFERED_FILE_BYTES;
  const isDownloaded = canBuffer && (await downloadBuffered(run, itemId, partialPath));
  if (!isDownloaded) await limitStreams(() => downloadStreamed(run, itemId, partialPath));

  const { size, modifiedAt } = manifest.getItem(itemId);
  verifySize(getRemoteSourcePath(run, itemId), (await localFiles.stat(partialPath))?.size, size);
  if (modifiedAt !== undefined) await localFiles.setModifiedAt(partialPath, modifiedAt);
  return partialPath;
}
