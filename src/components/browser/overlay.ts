import type { BrowserEntry } from "@/core/browser/browser-entry";

/** The sheet or dialog that is open over a directory. */
export type Overlay =
  | { type: "entry-menu" | "rename" | "permissions" | "details" | "preview"; entry: BrowserEntry }
  | { type: "move"; entries: BrowserEntry[] }
  | { type: "directory-menu" | "upload-menu" | "new-directory" | "new-file" | "go-to" };
