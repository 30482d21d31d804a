import type { ConnectionPool } from "@/core/remote/connection-pool";
import { readFileContent } from "@/core/remote/file-content";
import type { FileReplacer } from "@/core/replacement/file-replacer";
import { readAfterRecovery } from "@/core/replacement/read-after-recovery";
import { statRegularFile } from "@/core/replacement/remote-lookup";

export interface FileLocation {
  serverId: string;
  path: string;
}

/** Rejects on a conflict. Resolves with the text that the file must still have, or undefined if any may be replaced. */
type ConflictCheck = () => Promise<string | undefined>;

/** One remote file, as the logged-in user or through sudo. Every method follows links. */
export interface FileAccess {
  /** Rejects with "unsupported" for anything but a regular file. */
  getSize(): Promise<number>;
  /** Returns fewer bytes if the file ends before `endOffset`. */
  readRange(offset: number, endOffset: number): Promise<Uint8Array>;
  /** The file keeps its content if `checkForConflict` rejects or the link is lost before `content` has arrived. */
  replaceContent(content: Uint8Array, checkForConflict: ConflictCheck): Promise<void>;
}

export interface FileAccessDependencies {
  connections: ConnectionPool;
  replacer: FileReplacer;
}

export function isSameLocation(first: FileLocation, second: FileLocation): boolean {
  return first.serverId === second.serverId && first.path === second.path;
}

export function createUserFileAccess(dependencies: FileAccessDependencies, location: FileLocation): FileAccess {
  const { connections, replacer } = dependencies;
  const { serverId, path } = location;
  return {
    getSize: async () =>
      (await readAfterRecovery(dependencies, location, (client) => statRegularFile(client, path))).size,
    readRange: (offset, endOffset) =>
      readAfterRecovery(dependencies, location, (client) => readFileContent(client, path, { offset, endOffset })),
    async replaceContent(content, checkForConflict) {
      const client = await connections.getVerifiedClient(serverId);
      await replacer.replaceFile(serverId, client, path, content, { beforeCommit: checkForConflict });
    },
  };
}
