import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { FileAccess } from "./file-access";
import { createWindowContent, type FileWindow, WINDOW_BYTES } from "./file-window";

export const MAX_EDITABLE_BYTES = 2 * 1024 * 1024;
const BINARY_PROBE_BYTES = 8 * 1024;

/** Why content cannot be edited. "incomplete": the number of bytes that arrived differs from the file's size. */
export type ContentRestriction = "too-large" | "binary" | "incomplete";

export interface FileContent {
  /** A lossless UTF-8 string with the file's own line endings, or a hex dump of a binary file. */
  text: string;
  restriction?: ContentRestriction;
  window?: FileWindow;
}

/** Reads one byte more than the expected size, which reveals a file that has grown. */
async function readLeadingBytes(access: FileAccess, maxBytes: number): Promise<{ bytes: Uint8Array; size: number }> {
  const size = await access.getSize();
  const bytes = await access.readRange(0, size > maxBytes ? WINDOW_BYTES : size + 1);
  if (size > maxBytes || bytes.length === size) return { bytes, size };
  return { bytes: await access.readRange(0, maxBytes + 1), size: await access.getSize() };
}

/** Loads all of a text file of at most `maxBytes`, and only the first window of any other file. */
export async function loadFile(access: FileAccess, maxBytes = MAX_EDITABLE_BYTES): Promise<FileContent> {
  const { bytes, size } = await readLeadingBytes(access, maxBytes);
  const isBinary = bytes.subarray(0, BINARY_PROBE_BYTES).includes(0);
  if (!isBinary && size <= maxBytes) {
    return { text: decodeLosslessUtf8(bytes), restriction: bytes.length === size ? undefined : "incomplete" };
  }
  return {
    ...createWindowContent(bytes.subarray(0, WINDOW_BYTES), { offset: 0, fileSize: size, isBinary, anchor: "start" }),
    restriction: isBinary ? "binary" : "too-large",
  };
}
