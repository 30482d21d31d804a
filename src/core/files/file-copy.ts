import type { ReadFileOptions, RemoteClient, WriteFileOptions } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import type { LocalEntry, LocalFiles } from "./local-files";

/** The content for a remote file. */
export interface FileSource {
  size: number;
  readChunk: WriteFileOptions["readChunk"];
}

interface CopyOptions extends Omit<ReadFileOptions, "onChunk"> {
  remotePath: string;
  localPath: string;
  onWritten?: (endOffset: number) => void;
}

export function createMemorySource(content: Uint8Array): FileSource {
  return { size: content.length, readChunk: async (offset, length) => content.subarray(offset, offset + length) };
}

/** Keeps `file` open during `operation`. */
export async function withLocalSource<T>(
  localFiles: LocalFiles,
  file: Pick<LocalEntry, "path" | "size">,
  operation: (source: FileSource) => Promise<T>,
): Promise<T> {
  const reader = await localFiles.openReader(file.path);
  try {
    return await operation({ size: file.size, readChunk: (offset, length) => reader.read(offset, length) });
  } finally {
    await reader.close();
  }
}

/** Copies a byte range to the same offsets of a local file, and returns the offset where the copy ended. */
export async function copyToLocalFile(
  client: RemoteClient,
  localFiles: LocalFiles,
  { remotePath, localPath, onWritten, ...range }: CopyOptions,
): Promise<number> {
  const writer = await localFiles.openWriter(localPath, range.offset);
  let writtenOffset = range.offset;
  try {
    await client.readFile(remotePath, {
      ...range,
      async onChunk(chunk) {
        await writer.write(chunk);
        writtenOffset += chunk.length;
        onWritten?.(writtenOffset);
      },
    });
  } finally {
    await writer.close();
  }
  return writtenOffset;
}

export function verifySize(path: string, actualSize: number | undefined, expectedSize: number): void {
  if (actualSize === expectedSize) return;
  throw new RemoteError("size-mismatch", { path, details: `Expected ${expectedSize} bytes, found ${actualSize ?? 0}` });
}
