import type { LocalEntry, LocalFiles } from "./local-files";

/** Reads all of `file` into memory. The caller checks `file.size` against its own limit first. */
export async function readLocalFile(localFiles: LocalFiles, file: LocalEntry): Promise<Uint8Array> {
  const reader = await localFiles.openReader(file.path);
  try {
    return await reader.read(0, file.size);
  } finally {
    await reader.close();
  }
}

/** Creates or overwrites `path`, not atomically. */
export async function writeLocalFile(localFiles: LocalFiles, path: string, content: Uint8Array): Promise<void> {
  const writer = await localFiles.openWriter(path, 0);
  try {
    await writer.write(content);
  } finally {
    await writer.close();
  }
}
