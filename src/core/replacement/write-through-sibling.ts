import { writeFileContent } from "@/core/remote/file-content";
import { OWNER_WRITE } from "@/core/remote/file-mode";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { hasErrorCode, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import { getResumeOffset } from "./checkpoint";
import { copyAccess, trySetModifiedAt } from "./file-attributes";
import { findEntry, type Target } from "./remote-lookup";
import type { ReplacementJournal } from "./replacement-journal";
import { getSiblingPath, type SiblingRecord } from "./replacement-record";
import type { WriteRequest } from "./write-request";

const MIN_PROBED_BYTES = 1024 * 1024;

/**
 * An empty sibling reveals that the owner cannot be kept before a large file is sent in vain. Reopening it also makes
 * the server enforce a read-only mode, which a rename would bypass.
 */
function needsProbe({ mode = OWNER_WRITE }: RemoteEntry, size: number): boolean {
  return size >= MIN_PROBED_BYTES || (mode & OWNER_WRITE) === 0;
}

async function writeSibling(
  { client, source, signal, resumption, ...request }: WriteRequest,
  original: RemoteEntry | null,
  record: SiblingRecord,
  offset: number,
): Promise<RemoteEntry | null> {
  const path = getSiblingPath(record, "new");
  const mode = original ? original.mode : request.mode;
  const isProbed = offset === 0 && original !== null && needsProbe(original, source.size);
  if (isProbed) {
    await writeFileContent(client, path, new Uint8Array(), { mode, signal });
    await copyAccess(client, original, path);
  }
  if (offset === 0 || offset < source.size) {
    const initialDisposition = isProbed ? "truncate" : "create";
    await client.writeFile(path, {
      disposition: offset > 0 ? "resume" : initialDisposition,
      offset,
      endOffset: source.size,
      mode,
      readChunk: source.readChunk,
      onAcknowledged: (contiguousAckedOffset) =>
        resumption?.onCheckpoint({ partialFileId: record.id, contiguousAckedOffset }),
      signal,
    });
  }
  const [sibling] = await Promise.all([
    original && copyAccess(client, original, path),
    trySetModifiedAt(client, path, request.modifiedAt),
  ]);
  return sibling;
}

async function renameOverTarget(
  journal: ReplacementJournal,
  client: RemoteClient,
  record: SiblingRecord,
): Promise<void> {
  const siblingPath = getSiblingPath(record, "new");
  try {
    return await client.renameOverwriting(siblingPath, record.targetPath);
  } catch (error) {
    // A file that is a mount point, as in a container, can be written but not renamed over.
    if (error instanceof RemoteError && error.code === "operation-failed") {
      throw new RemoteError("permission-denied", error);
    }
    if (!hasErrorCode(error, "unsupported")) throw error;
  }
  const asidePath = getSiblingPath(record, "old");
  await journal.storeRecord({ ...record, hasAsideFile: true });
  await client.rename(record.targetPath, asidePath);
  await client.rename(siblingPath, record.targetPath);
  await client.deleteFile(asidePath);
}

async function renameToNewTarget({ client, disposition }: WriteRequest, ...paths: [string, string]): Promise<void> {
  if (disposition !== "create-unchecked") return client.rename(...paths);
  try {
    await client.renameOverwriting(...paths);
  } catch (error) {
    if (!hasErrorCode(error, "unsupported")) throw error;
    await client.rename(...paths);
  }
}

/** Writes a hidden file beside the target, verifies it and renames it into place. */
export async function writeThroughSibling(
  journal: ReplacementJournal,
  request: WriteRequest,
  target: Target,
): Promise<RemoteEntry | null> {
  const { serverId, client, resumption } = request;

  async function writeAndCommit(record: SiblingRecord, offset: number): Promise<RemoteEntry | null> {
    const siblingPath = getSiblingPath(record, "new");
    try {
      return await journal.withRecord(client, record, async () => {
        const sibling = await writeSibling(request, target.entry, record, offset);
        await request.beforeCommit?.();
        throwIfAborted(request.signal);
        if (target.entry) await renameOverTarget(journal, client, record);
        else await renameToNewTarget(request, siblingPath, target.path);
        return sibling;
      });
    } catch (error) {
      // The user knows the target, not the sibling.
      if (!(error instanceof RemoteError) || error.path !== siblingPath) throw error;
      throw new RemoteError(error.code, { path: request.path, details: error.details });
    }
  }

  const previousRecord = journal.getRecord(resumption?.checkpoint.partialFileId ?? "");
  if (resumption && previousRecord?.method === "sibling") {
    const hasSameTarget = previousRecord.targetPath === target.path;
    const partialFile = hasSameTarget ? await findEntry(client, getSiblingPath(previousRecord, "new")) : null;
    const offset = getResumeOffset(resumption.checkpoint, partialFile?.size, request.source.size);
    await resumption.onResume(offset);
    if (offset === 0) {
      await journal.discardRecord(client, previousRecord);
    } else {
      try {
        return await writeAndCommit(previousRecord, offset);
      } catch (error) {
        // A server that accepts the offset but ignores it shows only in the size.
        if (!hasErrorCode(error, "resume-refused", "size-mismatch")) throw error;
        resumption.onRefused();
      }
    }
  }
  resumption?.onCheckpoint({ partialFileId: undefined, contiguousAckedOffset: 0 });
  const id = crypto.randomUUID();
  const account = journal.getAccount(serverId);
  return writeAndCommit(
    { id, method: "sibling", serverId, account, targetPath: target.path, jobId: resumption?.jobId },
    0,
  );
}
