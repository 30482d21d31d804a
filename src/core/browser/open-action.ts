import type { BrowserEntry } from "./browser-entry";
import { type FileKind, getFileKind } from "./file-kind";

export const MAX_PREVIEW_BYTES = 20_000_000;
const EDITABLE_KINDS: FileKind[] = ["text", "code", "config", "data"];

/** Decides what a tap on `entry` does. */
export function getOpenAction(entry: BrowserEntry): "browse" | "edit" | "preview" | "menu" {
  const { type, size } = entry.linkTarget ?? entry;
  if (type !== "file") return type === "directory" ? "browse" : "menu";
  const kind = getFileKind(entry.name);
  if (kind === "image" && size <= MAX_PREVIEW_BYTES) return "preview";
  return EDITABLE_KINDS.includes(kind) ? "edit" : "menu";
}
