import { type FileLocation, isSameLocation } from "./file-access";

const MAX_REMEMBERED_FILES = 8;

interface CompletedSave extends FileLocation {
  previousText: string;
  savedText: string;
}

/**
 * What the last save of each file replaced. It outlives the Editor, so the user can test a change in the Console and
 * then undo it, but it is never written to the device.
 */
export interface PreviousVersions {
  recordSave(save: CompletedSave): void;
  /** Returns undefined unless `currentText` is what that save wrote. */
  findPreviousText(location: FileLocation, currentText: string): string | undefined;
}

export function createPreviousVersions(): PreviousVersions {
  let saves: CompletedSave[] = [];
  return {
    recordSave(save) {
      saves = [save, ...saves.filter((other) => !isSameLocation(other, save))].slice(0, MAX_REMEMBERED_FILES);
    },
    findPreviousText: (location, currentText) =>
      saves.find((save) => isSameLocation(save, location) && save.savedText === currentText)?.previousText,
  };
}
