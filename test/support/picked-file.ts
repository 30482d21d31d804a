import { writeLocalFile } from "@/core/files/local-file-content";
import type { LocalEntry } from "@/core/files/local-files";
import type { TestDevice } from "./test-device";

/** Writes `content` to the device and returns the entry that a picker would return for it. */
export async function createPickedFile(
  device: TestDevice,
  name: string,
  content: string | Uint8Array,
): Promise<LocalEntry> {
  const { localFiles } = device.services;
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  const path = localFiles.joinPath(localFiles.cacheDirectory, name);
  await localFiles.createDirectory(localFiles.cacheDirectory);
  await writeLocalFile(localFiles, path, bytes);
  return { name, path, size: bytes.length, isDirectory: false };
}
