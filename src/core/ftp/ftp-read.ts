import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { ReadFileOptions } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import type { DataStream } from "./data-stream";
import { getTransferKind, runTransfer } from "./data-transfer";
import { diagnoseAccess, withDiagnosis } from "./ftp-diagnosis";
import { probeSize } from "./ftp-probe";
import type { FtpSession } from "./ftp-session";

/** Interrupts RETR, which has no end offset, once the requested range has been delivered. */
class EndOfRange extends Error {}

export async function readFtpFile(session: FtpSession, path: string, options: ReadFileOptions): Promise<void> {
  const { offset, endOffset = Number.POSITIVE_INFINITY, onChunk, signal } = options;
  // The pool serves this command before the transfer, so the transfer can wait for it.
  const initialSize = probeSize(session, path);
  ignoreRejection(initialSize);
  // ProFTPD refuses an offset beyond the end of the file.
  if (offset > 0 && offset >= ((await initialSize) ?? endOffset)) return;
  let position = offset;

  async function deliverChunks(stream: DataStream): Promise<void> {
    for (let chunk = await stream.read(); chunk; chunk = await stream.read()) {
      const length = Math.min(chunk.length, endOffset - position);
      if (length > 0) await onChunk(chunk.subarray(0, length));
      if (length < chunk.length) throw new EndOfRange();
      position += length;
    }
    stream.end();
  }

  const transfer = session.pool.withConnection(
    getTransferKind(endOffset - offset),
    (connection, releaseEarly) =>
      runTransfer(session, connection, {
        command: `RETR ${path}`,
        path,
        offset,
        signal,
        async transferData(stream) {
          await deliverChunks(stream);
          // ProFTPD and Pure-FTPd answer out of order during a transfer. After the last byte, it is over for them.
          if (position === (await initialSize)) releaseEarly();
        },
      }),
    signal,
  );
  try {
    await withDiagnosis(transfer, () => diagnoseAccess(session, path, "file"));
  } catch (error) {
    if (error instanceof EndOfRange) return;
    throw error;
  }

  const size = (await initialSize) ?? position;
  // A log can grow while it is read.
  const hasGrown = position > size && position <= ((await probeSize(session, path)) ?? size);
  if (position !== size && !hasGrown) {
    throw new RemoteError("size-mismatch", { path, details: `The data ended at offset=${position}, but size=${size}` });
  }
}
