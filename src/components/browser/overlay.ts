import type { BrowserEntry } from "@/core/browser/browser-entry";

export type EntryOverlay = {
  type: "entry-menu" | "rename" | "permissions" | "details" | "preview";
  entry: BrowserEntry;
};
export type MoveOverlay = { type: "move"; entries: BrowserEntry[] };
export type DirectoryOverlay = { type: "directory-menu" | "upload-menu" | "new-directory" | "new-file" | "go-to" };

/** The sheet or dialog that is open over a directory. */
export type Overlay = EntryOverlay | MoveOverlay | DirectoryOverlay;
