import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";

export interface ReplaceOptions {
  signal?: AbortSignal;
  /** Runs immediately before the target changes. If it rejects, the call rejects with that and the target stays. */
  beforeCommit?: () => Promise<void>;
}

/** Replaces remote files so that no reader sees half of one, and so that no failure loses the original. */
export interface FileReplacer {
  /**
   * Replaces or creates `path`, following links and keeping the mode and owner. Resolves with the resulting file. After
   * a network error the target has either its old or its new content once `recoverServer` has run.
   */
  replaceFile(
    serverId: string,
    client: RemoteClient,
    path: string,
    content: Uint8Array,
    options?: ReplaceOptions,
  ): Promise<RemoteEntry>;
  /**
   * Deletes the temporary files of interrupted replacements and restores their originals. It runs by itself at each
   * connection; await it before reading a file whose replacement was interrupted. Without such work it sends nothing.
   */
  recoverServer(serverId: string, client: RemoteClient): Promise<void>;
}
