import { verifySize } from "@/core/files/file-copy";
import { OWNER_WRITE } from "@/core/remote/file-mode";
import type { WriteFileOptions } from "@/core/remote/remote-client";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import type { DataStream } from "./data-stream";
import { getTransferKind, runTransfer } from "./data-transfer";
import { setFtpMode, validateNewPath } from "./ftp-changes";
import { diagnoseCreation, withDiagnosis } from "./ftp-diagnosis";
import { probeSize } from "./ftp-probe";
import type { FtpSession } from "./ftp-session";
import { statFtpPath } from "./ftp-stat";

const CHUNK_BYTES = 256 * 1024;
const READABLE_BY_ALL = 0o444;

async function sendChunks(stream: DataStream, path: string, options: WriteFileOptions): Promise<void> {
  for (let offset = options.offset; offset < options.endOffset; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, options.endOffset - offset);
    const chunk = await options.readChunk(offset, length);
    if (chunk.length !== length) {
      const details = `Read ${chunk.length} of ${length} bytes at offset=${offset}`;
      throw new RemoteError("size-mismatch", { path, details });
    }
    await stream.write(chunk);
    // FTP acknowledges only whole files. One stream leaves no gaps, so the file's size bounds this offset safely.
    options.onAcknowledged?.(offset + length);
  }
  stream.end();
}

async function storeFile(session: FtpSession, path: string, options: WriteFileOptions): Promise<void> {
  const { offset, endOffset, signal } = options;
  const transfer = session.pool.withConnection(
    getTransferKind(endOffset - offset),
    (connection) =>
      runTransfer(session, connection, {
        command: `STOR ${path}`,
        path,
        offset,
        signal,
        isUpload: true,
        transferData: (stream) => sendChunks(stream, path, options),
      }),
    signal,
  );
  await withDiagnosis(transfer, () => diagnoseCreation(session, path)).finally(() => session.pendingListings.clear());
}

async function applyMode(session: FtpSession, path: string, mode: number | undefined): Promise<void> {
  if (mode === undefined) return;
  await ignoreErrorCodes(setFtpMode(session, path, mode), "unsupported", "permission-denied", "operation-failed");
}

async function verifyStoredSize(session: FtpSession, path: string, expectedSize: number): Promise<void> {
  const size = (await probeSize(session, path)) ?? (await statFtpPath(session, path)).size;
  verifySize(path, size, expectedSize);
}

export async function writeFtpFile(session: FtpSession, path: string, options: WriteFileOptions): Promise<void> {
  const { mode } = options;
  validateNewPath(session, path);
  // STOR takes no mode, so private content goes into a file that was created empty and then restricted.
  if (mode !== undefined && (mode & READABLE_BY_ALL) !== READABLE_BY_ALL) {
    if (options.offset === 0) await storeFile(session, path, { ...options, endOffset: 0 });
    await applyMode(session, path, mode | OWNER_WRITE);
  }
  await storeFile(session, path, options);
  await Promise.all([verifyStoredSize(session, path, options.endOffset), applyMode(session, path, mode)]);
}
