import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { ReadFileOptions } from "@/core/remote/remote-client";
import { runChunkPipeline } from "./chunk-pipeline";
import type { FlowWindow } from "./flow-window";
import type { SftpChannel, SftpHandle } from "./sftp-channel";

interface Chunk {
  bytes: Uint8Array;
  isEndOfFile: boolean;
}

/** A server can return fewer bytes than requested before the end of the file, so this repeats the request. */
async function readChunk(channel: SftpChannel, handle: SftpHandle, offset: number, length: number): Promise<Chunk> {
  const bytes = new Uint8Array(length);
  let filledBytes = 0;
  while (filledBytes < length) {
    const byteCount = await channel.read(handle, offset + filledBytes, bytes.subarray(filledBytes));
    if (byteCount === 0) return { bytes: bytes.subarray(0, filledBytes), isEndOfFile: true };
    filledBytes += byteCount;
  }
  return { bytes, isEndOfFile: false };
}

export async function readSftpFile(
  channel: SftpChannel,
  window: FlowWindow,
  path: string,
  { onChunk, ...range }: ReadFileOptions,
): Promise<void> {
  const handle = await channel.openFile(path, "r");
  try {
    await runChunkPipeline({
      ...range,
      window,
      maxChunkBytes: channel.maxReadBytes,
      sendRequest: (offset, length) => readChunk(channel, handle, offset, length),
      async onResult({ bytes, isEndOfFile }) {
        if (bytes.length > 0) await onChunk(bytes);
        return isEndOfFile ? "stop" : "continue";
      },
    });
  } finally {
    // Closing a read handle cannot affect the data, so it does not cost the caller a round trip.
    ignoreRejection(channel.closeHandle(handle));
  }
}
