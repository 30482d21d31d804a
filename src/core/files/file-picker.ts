import type { LocalEntry } from "./local-files";

export interface PickedEntry extends LocalEntry {
  /** The picker copied the file to a directory that the system purges. Other entries stay readable after a restart. */
  isTemporaryCopy?: boolean;
}

/** The system's pickers. Each resolves with no entries if the user cancels. */
export interface FilePicker {
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedEntry[]>;
  pickPhotos(): Promise<PickedEntry[]>;
  pickDirectory(): Promise<PickedEntry[]>;
}
