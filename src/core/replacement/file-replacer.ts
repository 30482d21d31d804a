import { createMemorySource } from "@/core/files/file-copy";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { hasErrorCode, isNetworkError } from "@/core/remote/remote-error";
import { getBaseName } from "@/core/remote/remote-path";
import { resolveTarget } from "./remote-lookup";
import { type JournalDependencies, loadReplacementJournal } from "./replacement-journal";
import { createInPlaceWriter } from "./write-in-place";
import type { ReplaceOptions, WriteRequest } from "./write-request";
import { writeThroughSibling } from "./write-through-sibling";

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
   * The general form of `replaceFile`, which resolves with null if the file is new. The caller awaits `recoverServer`
   * first, once for any number of files.
   */
  writeFile(request: WriteRequest): Promise<RemoteEntry | null>;
  /**
   * Deletes the temporary files of interrupted replacements and restores their originals. It runs by itself at each
   * connection; await it before reading a file whose replacement was interrupted. Without such work it sends nothing.
   * It rejects only with a network error.
   */
  recoverServer(serverId: string, client: RemoteClient): Promise<void>;
  /**
   * Waits while `path` is being overwritten in place, then rejects with "restore-failed" if it is the fragment that an
   * interrupted replacement left. It sends nothing unless the server has an unrestored original.
   */
  verifyRestored(serverId: string, client: RemoteClient, path: string): Promise<void>;
  /** Returns the servers for which `recoverServer` has work. */
  getServerIdsToRecover(): string[];
  /** Calls `listener` whenever a network error interrupts a write. */
  onInterruption(listener: (serverId: string) => void): void;
  /** Drops the records of a deleted server, and moves its unrestored originals to the download directory. */
  forgetServer(serverId: string): Promise<void>;
}

export async function loadFileReplacer(dependencies: JournalDependencies): Promise<FileReplacer> {
  const journal = await loadReplacementJournal(dependencies);
  const { recoverServer, verifyRestored, getServerIdsToRecover, forgetServer } = journal;
  const writeInPlace = createInPlaceWriter(journal, dependencies.localFiles);
  const interruptionListeners: ((serverId: string) => void)[] = [];

  async function writeTarget(request: WriteRequest): Promise<RemoteEntry | null> {
    const { client, path, disposition } = request;
    const target = disposition === "replace" ? await resolveTarget(client, path) : { path, entry: null };
    try {
      return await writeThroughSibling(journal, request, target);
    } catch (error) {
      // The directory is not writable, or the sibling cannot get the target's owner or mode.
      if (!target.entry || !hasErrorCode(error, "permission-denied")) throw error;
      return writeInPlace(request, target.path);
    }
  }

  async function writeFile(request: WriteRequest): Promise<RemoteEntry | null> {
    try {
      return await writeTarget(request);
    } catch (error) {
      if (isNetworkError(error)) for (const listener of interruptionListeners) listener(request.serverId);
      throw error;
    }
  }

  return {
    onInterruption: (listener) => void interruptionListeners.push(listener),
    recoverServer,
    verifyRestored,
    getServerIdsToRecover,
    forgetServer,
    writeFile,
    async replaceFile(serverId, client, path, content, options) {
      await recoverServer(serverId, client);
      const source = createMemorySource(content);
      const entry = await writeFile({ ...options, serverId, client, path, source, disposition: "replace" });
      return entry ? { ...entry, name: getBaseName(path), path } : client.stat(path);
    },
  };
}
