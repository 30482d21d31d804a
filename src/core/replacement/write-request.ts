import type { FileSource } from "@/core/files/file-copy";
import type { RemoteClient } from "@/core/remote/remote-client";
import type { Checkpoint } from "./checkpoint";

export interface ReplaceOptions {
  signal?: AbortSignal;
  /** Runs immediately before the target changes. If it rejects, the call rejects with that and the target stays. */
  beforeCommit?: () => Promise<unknown>;
}

export interface Resumption {
  /** An interrupted write keeps its temporary file while this job can still resume. */
  jobId: string;
  /** The last checkpoint of an earlier call. With an offset of 0, its temporary file is deleted. */
  checkpoint: Checkpoint;
  onCheckpoint(checkpoint: Checkpoint): void;
  /** Writing continues from `offset` once the result has resolved. */
  onResume(offset: number): Promise<void>;
  onRefused(): void;
}

export interface WriteRequest extends ReplaceOptions {
  serverId: string;
  client: RemoteClient;
  path: string;
  source: FileSource;
  /**
   * "replace" also creates. "create" rejects with "already-exists" if `path` exists. "create-unchecked" saves that
   * check's round trips, and is for a directory that the caller has just created.
   */
  disposition: "replace" | "create" | "create-unchecked";
  /** For a new file; a replaced one keeps its mode. */
  mode?: number;
  /** Applied if the server permits it. */
  modifiedAt?: number;
  resumption?: Resumption;
}
