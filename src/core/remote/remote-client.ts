import type { RemoteShell } from "./remote-shell";

export const MAX_DIRECTORY_ENTRIES = 500_000;

export type RemoteEntryType = "file" | "directory" | "symlink" | "other";

/** Names and paths are lossless UTF-8 strings (core/encoding); pass them through `toDisplayText` before rendering. */
export interface RemoteEntry {
  name: string;
  path: string;
  type: RemoteEntryType;
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt?: number;
  /** The permission bits, at most 0o7777. */
  mode?: number;
  /** A decimal id over SFTP; an id or a name over FTP. */
  owner?: string;
  group?: string;
  /** Whether the account can write this file, where the server says so (the "perm" fact of FTP). */
  isWritable?: boolean;
}

export type RemoteAttributes = Partial<Pick<RemoteEntry, "mode" | "modifiedAt">> & {
  ownership?: { owner: string; group: string };
};

export interface ReadFileOptions {
  offset: number;
  /** Exclusive. The read also stops, without an error, at the end of the file. Passing it saves round trips. */
  endOffset?: number;
  /** Receives the bytes in order. The next call waits for the returned promise. */
  onChunk: (chunk: Uint8Array) => void | Promise<void>;
  signal?: AbortSignal;
}

export interface WriteFileOptions {
  /**
   * "create" is for a path that does not exist; SFTP rejects with "already-exists" otherwise, and FTP cannot check.
   * "truncate" creates or empties the file. "resume" keeps the bytes before `offset`, or rejects with "resume-refused".
   */
  disposition: "create" | "truncate" | "resume";
  /** 0 unless `disposition` is "resume". */
  offset: number;
  /** Exclusive. */
  endOffset: number;
  /** Permission bits, applied before any byte is written if the server supports modes. */
  mode?: number;
  /** Returns exactly `length` bytes of the source at `offset`. Calls can overlap. */
  readChunk: (offset: number, length: number) => Promise<Uint8Array>;
  /** Receives the end of the prefix that has been acknowledged without a gap. */
  onAcknowledged?: (contiguousAckedOffset: number) => void;
  signal?: AbortSignal;
}

/** One logged-in session. Paths are absolute, calls can overlap, and a lost link rejects each pending call once. */
export interface RemoteClient {
  /** The number of small operations that callers should keep in flight to hide the round-trip time. */
  readonly concurrency: number;
  /** Present on SSH connections. */
  readonly shell?: RemoteShell;

  getHomeDirectory(): Promise<string>;
  /** Does not follow links among the entries. Omits names that `isValidEntryName` rejects. */
  list(path: string): Promise<RemoteEntry[]>;
  /** Follows links. */
  stat(path: string): Promise<RemoteEntry>;
  /** Does not follow a link in the last component. */
  lstat(path: string): Promise<RemoteEntry>;
  /** Returns the target as stored in the link, which can be relative. */
  readLink(path: string): Promise<string>;
  /** Returns the absolute path of the existing file that `path` refers to after following links. */
  resolvePath(path: string): Promise<string>;
  /** Rejects with "already-exists" if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects with "already-exists" if `destinationPath` exists, or if an overlapping call takes it first. */
  rename(sourcePath: string, destinationPath: string): Promise<void>;
  /** Renames over `destinationPath` in one step, or rejects with "unsupported" and changes nothing. */
  renameOverwriting(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a link, never a link's target. */
  deleteFile(path: string): Promise<void>;
  /** The directory must be empty. */
  deleteDirectory(path: string): Promise<void>;
  /**
   * Present if the server can report a link to a directory as a directory. Deletes `path` if it is such a link or an
   * empty directory, and reports whether it did.
   */
  tryDeleteAsLink?(path: string): Promise<boolean>;
  /** Follows links. Rejects with "unsupported" if the server cannot set one of `attributes`. */
  setAttributes(path: string, attributes: RemoteAttributes): Promise<void>;
  readFile(path: string, options: ReadFileOptions): Promise<void>;
  /** Rejects with "size-mismatch" unless the file ends at `endOffset`. Settles only when no write is in flight. */
  writeFile(path: string, options: WriteFileOptions): Promise<void>;
  /** Resolves when the server has answered a request. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
