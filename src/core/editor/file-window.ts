import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { FileAccess } from "./file-access";
import { formatHexDump, HEX_DUMP_ROW_BYTES } from "./hex-dump";

export const WINDOW_BYTES = 128 * 1024;
const LINE_FEED = 0x0a;

/** The part of a large or binary file that is in memory. */
export interface FileWindow {
  offset: number;
  /** Exclusive. */
  endOffset: number;
  fileSize: number;
  isBinary: boolean;
  /** The end of the window that the user reads first. */
  anchor: "start" | "end";
}

export type WindowMove = "first" | "previous" | "next" | "last";

export interface WindowContent {
  text: string;
  window: FileWindow;
}

/** Drops the partial line at the end opposite to `anchor`, unless that line is all that `bytes` holds. */
function getLineRange(
  bytes: Uint8Array,
  { offset, fileSize, anchor }: Omit<FileWindow, "endOffset">,
): [number, number] {
  if (anchor === "end") return [offset === 0 ? 0 : bytes.subarray(0, -1).indexOf(LINE_FEED) + 1, bytes.length];
  const reachesEndOfFile = offset + bytes.length >= fileSize;
  return [0, reachesEndOfFile ? bytes.length : bytes.lastIndexOf(LINE_FEED) + 1 || bytes.length];
}

/** `bytes` were read at `window.offset`. */
export function createWindowContent(bytes: Uint8Array, window: Omit<FileWindow, "endOffset">): WindowContent {
  const [start, end] = window.isBinary ? [0, bytes.length] : getLineRange(bytes, window);
  return {
    text: window.isBinary ? formatHexDump(bytes, window.offset) : decodeLosslessUtf8(bytes.subarray(start, end)),
    window: { ...window, offset: window.offset + start, endOffset: window.offset + end },
  };
}

/** Reads the size again, since a log can have grown or been rotated. */
export async function moveWindow(access: FileAccess, current: FileWindow, move: WindowMove): Promise<WindowContent> {
  const fileSize = await access.getSize();
  const { isBinary } = current;
  if (move === "first" || fileSize === 0 || (move === "next" && current.endOffset < fileSize)) {
    const offset = move === "next" && fileSize > 0 ? current.endOffset : 0;
    const bytes = await access.readRange(offset, offset + WINDOW_BYTES);
    return createWindowContent(bytes, { offset, fileSize, isBinary, anchor: "start" });
  }

  const endOffset = move === "previous" ? Math.min(current.offset, fileSize) : fileSize;
  const offset = Math.ceil(Math.max(0, endOffset - WINDOW_BYTES) / HEX_DUMP_ROW_BYTES) * HEX_DUMP_ROW_BYTES;
  return createWindowContent(await access.readRange(offset, endOffset), { offset, fileSize, isBinary, anchor: "end" });
}
