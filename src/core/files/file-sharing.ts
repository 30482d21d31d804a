/** Hands local files to other apps. `path` is a path of LocalFiles, and must exist. */
export interface FileSharing {
  /** The file manager cannot see the app's files, so `openInFiles` first asks for a directory to copy into. */
  readonly copiesBeforeOpening: boolean;
  /** Opens the share sheet for a file, and resolves when it closes. */
  shareFile(path: string): Promise<void>;
  /** Shows a file or directory of the download directory in the system's file manager. */
  openInFiles(path: string): Promise<void>;
}
