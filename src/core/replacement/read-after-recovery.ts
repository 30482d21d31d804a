import type { ConnectionPool } from "@/core/remote/connection-pool";
import type { RemoteClient } from "@/core/remote/remote-client";
import type { FileReplacer } from "./file-replacer";

/** Runs `operation`, which only reads `path`, unless an interrupted replacement has left just a fragment there. */
export function readAfterRecovery<T>(
  { connections, replacer }: { connections: ConnectionPool; replacer: FileReplacer },
  { serverId, path }: { serverId: string; path: string },
  operation: (client: RemoteClient) => Promise<T>,
): Promise<T> {
  return connections.runIdempotent(serverId, async (client) => {
    await replacer.recoverServer(serverId, client);
    await replacer.verifyRestored(serverId, client, path);
    return operation(client);
  });
}
