import { copyToLocalFile, type FileSource, verifySize, withLocalSource } from "@/core/files/file-copy";
import { readLocalFile, writeLocalFile } from "@/core/files/local-file-content";
import type { LocalEntry, LocalFiles } from "@/core/files/local-files";
import { readFileContent } from "@/core/remote/file-content";
import type { RemoteClient, RemoteEntry, WriteFileOptions } from "@/core/remote/remote-client";
import { claimDownloadPath } from "@/core/transfers/download-directory";
import { trySetModifiedAt } from "./file-attributes";
import { findEntry } from "./remote-lookup";
import type { InPlaceRecord } from "./replacement-record";
import type { WriteRequest } from "./write-request";

/** This much of a file tells an interrupted write from another program's later one. It covers each editable file. */
const COMPARED_BYTES = 2 * 1024 * 1024;

interface BackupPaths {
  directory: string;
  original: string;
  newContentPrefix: string;
}

/** Backups can hold secrets, so they are in the private directory. */
export function getBackupPaths(localFiles: LocalFiles, { id }: InPlaceRecord): BackupPaths {
  const directory = localFiles.joinPath(localFiles.joinPath(localFiles.privateDirectory, "replacements"), id);
  return {
    directory,
    original: localFiles.joinPath(directory, "original"),
    newContentPrefix: localFiles.joinPath(directory, "new-content-prefix"),
  };
}

/** Truncates and rewrites `path`, which keeps its owner and mode, and verifies the size. */
export async function overwriteFile(
  client: RemoteClient,
  path: string,
  { size, readChunk }: FileSource,
  { modifiedAt, ...options }: Pick<WriteFileOptions, "onAcknowledged" | "signal"> & { modifiedAt?: number },
): Promise<RemoteEntry> {
  await client.writeFile(path, { ...options, disposition: "truncate", offset: 0, endOffset: size, readChunk });
  await trySetModifiedAt(client, path, modifiedAt);
  const entry = await client.lstat(path);
  verifySize(path, entry.size, size);
  return entry;
}

export async function createBackup(
  { client, source, signal }: WriteRequest,
  localFiles: LocalFiles,
  record: InPlaceRecord,
  originalSize: number,
): Promise<void> {
  const paths = getBackupPaths(localFiles, record);
  await localFiles.createDirectory(paths.directory);
  const copiedSize = await copyToLocalFile(client, localFiles, {
    remotePath: record.targetPath,
    localPath: paths.original,
    offset: 0,
    signal,
  });
  verifySize(record.targetPath, copiedSize, originalSize);
  const prefix = await source.readChunk(0, Math.min(source.size, COMPARED_BYTES));
  await writeLocalFile(localFiles, paths.newContentPrefix, prefix);
}

/** Pipelined writes can leave holes, which read as zeros. */
function isPartialCopy(actual: Uint8Array, expected: Uint8Array): boolean {
  return actual.every((byte, index) => byte === expected[index] || byte === 0);
}

async function isTargetDamaged(
  client: RemoteClient,
  localFiles: LocalFiles,
  record: InPlaceRecord,
  original: LocalEntry,
  newContentPrefix: LocalEntry,
): Promise<boolean> {
  const target = await findEntry(client, record.targetPath);
  // Some FTP servers delete the file of an aborted upload.
  if (!target) return true;
  if (target.type !== "file") return false;
  const [targetBytes, originalBytes, newBytes] = await Promise.all([
    readFileContent(client, target.path, { endOffset: COMPARED_BYTES }),
    readLocalFile(localFiles, { ...original, size: Math.min(original.size, COMPARED_BYTES) }),
    readLocalFile(localFiles, newContentPrefix),
  ]);
  const isFullyCompared = target.size <= COMPARED_BYTES;
  const matchesOriginal = target.size === original.size && Buffer.compare(targetBytes, originalBytes) === 0;
  const matchesNewContent = target.size === record.newSize && Buffer.compare(targetBytes, newBytes) === 0;
  if (matchesOriginal && (isFullyCompared || target.modifiedAt === record.originalModifiedAt)) return false;
  if (matchesNewContent && isFullyCompared) return false;

  const isInterruptedWrite = target.size <= record.newSize && isPartialCopy(targetBytes, newBytes);
  const isInterruptedRestore = target.size <= original.size && isPartialCopy(targetBytes, originalBytes);
  return isInterruptedWrite || isInterruptedRestore;
}

/** Returns the backup of the original, or null if the target is whole or another program has rewritten it since. */
export async function findOriginalToRestore(
  client: RemoteClient,
  localFiles: LocalFiles,
  record: InPlaceRecord,
): Promise<LocalEntry | null> {
  const paths = getBackupPaths(localFiles, record);
  const original = await localFiles.stat(paths.original);
  const newContentPrefix = await localFiles.stat(paths.newContentPrefix);
  if (!record.hasBackup || !original || !newContentPrefix) return null;
  return (await isTargetDamaged(client, localFiles, record, original, newContentPrefix)) ? original : null;
}

export async function restoreBackup(
  client: RemoteClient,
  localFiles: LocalFiles,
  record: InPlaceRecord,
): Promise<void> {
  const original = await findOriginalToRestore(client, localFiles, record);
  if (!original) return;
  await withLocalSource(localFiles, original, (source) =>
    overwriteFile(client, record.targetPath, source, { modifiedAt: record.originalModifiedAt }),
  );
}

/** For a backup that can no longer be restored, which can be the only copy of the original. */
export async function moveBackupToDownloads(localFiles: LocalFiles, record: InPlaceRecord): Promise<void> {
  const { original } = getBackupPaths(localFiles, record);
  if (!record.hasBackup || !(await localFiles.stat(original))) return;
  const source = { remotePath: record.targetPath, isDirectory: false };
  await claimDownloadPath(localFiles, source, (localPath) => localFiles.moveFile(original, localPath));
}
