import type { LocalEntry } from "./local-files";

/** The system's pickers. Each resolves with no entries if the user cancels. */
export interface FilePicker {
  pickFiles(options: { allowsMultiple: boolean }): Promise<LocalEntry[]>;
  pickPhotos(): Promise<LocalEntry[]>;
  pickDirectory(): Promise<LocalEntry[]>;
}
