/** A file or directory on the device. `path` is opaque, a URI on phones; build child paths with `joinPath`. */
export interface LocalEntry {
  path: string;
  name: string;
  isDirectory: boolean;
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt?: number;
}

export interface LocalFileReader {
  /** Returns fewer than `length` bytes only at the end of the file. Calls can overlap. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface LocalFileWriter {
  /** Writes after the previous bytes. Calls must not overlap. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** The device's file system. Methods reject with LocalFileError. */
export interface LocalFiles {
  /** Visible to the user in the system's file manager. The three directories can be absent until they are created. */
  readonly downloadDirectory: string;
  /** Persistent, and visible only to this app. */
  readonly privateDirectory: string;
  /** The system can purge it. */
  readonly cacheDirectory: string;

  /** `name` must be one well-formed path component. */
  joinPath(directory: string, name: string): string;
  /** Returns null if `path` does not exist. */
  stat(path: string): Promise<LocalEntry | null>;
  list(directory: string): Promise<LocalEntry[]>;
  /** Also creates missing parents, and accepts an existing directory. */
  createDirectory(path: string): Promise<void>;
  /** Deletes recursively, and accepts a missing `path`. */
  delete(path: string): Promise<void>;
  /** Rejects with "already-exists" if `destinationPath` exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `path` must be a file in one of the three directories. `modifiedAt` is in milliseconds since the epoch. */
  setModifiedAt(path: string, modifiedAt: number): Promise<void>;
  openReader(path: string): Promise<LocalFileReader>;
  /** An `offset` of 0 creates or empties the file. Any other overwrites from there and does not truncate. */
  openWriter(path: string, offset: number): Promise<LocalFileWriter>;
}

export type LocalFileErrorCode = "not-found" | "already-exists" | "disk-full" | "permission-denied" | "io-failed";

export class LocalFileError extends Error {
  readonly code: LocalFileErrorCode;

  constructor(code: LocalFileErrorCode, details: string) {
    super(`${code}: ${details}`);
    this.name = "LocalFileError";
    this.code = code;
  }
}
