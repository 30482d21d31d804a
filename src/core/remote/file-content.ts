import type { ReadFileOptions, RemoteClient, WriteFileOptions } from "./remote-client";

/** Reads a byte range of `path` into memory. Without `endOffset`, the caller must know that the file is small. */
export async function readFileContent(
  client: RemoteClient,
  path: string,
  options: Partial<Omit<ReadFileOptions, "onChunk">> = {},
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await client.readFile(path, {
    offset: 0,
    ...options,
    onChunk: (chunk) => {
      chunks.push(chunk);
    },
  });
  return Buffer.concat(chunks);
}

/** Writes `content` directly to `path`. It is not atomic, so do not use it to replace a file. */
export function writeFileContent(
  client: RemoteClient,
  path: string,
  content: Uint8Array,
  options: Partial<Pick<WriteFileOptions, "disposition" | "mode" | "signal">> = {},
): Promise<void> {
  return client.writeFile(path, {
    disposition: "create",
    ...options,
    offset: 0,
    endOffset: content.length,
    readChunk: async (offset, length) => content.subarray(offset, offset + length),
  });
}
