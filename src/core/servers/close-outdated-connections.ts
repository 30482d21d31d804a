import type { DirectoryCache } from "@/core/browser/directory-cache";
import type { ConnectionPool } from "@/core/remote/connection-pool";
import type { Server } from "./server";

const CONNECTION_FIELDS = [
  "protocol",
  "host",
  "port",
  "username",
  "ftpsMode",
  "passiveMode",
  "jumpServerId",
  "allowsLegacyAlgorithms",
  "deleted",
] as const;

function hasEndpointChanged(previousServer: Server, nextServer: Server | undefined): boolean {
  // An imported server can lack its username, which its first login then stores.
  return CONNECTION_FIELDS.some(
    (field) => previousServer[field] !== "" && nextServer?.[field] !== previousServer[field],
  );
}

/** Permits a new login to each edited server, and disconnects it if the edit changed how it is reached. */
export function closeOutdatedConnections(
  { connections, directories }: { connections: ConnectionPool; directories: DirectoryCache },
  previousServers: Server[],
  nextServers: Server[],
): void {
  const nextServersById = new Map(nextServers.map((server) => [server.id, server]));
  for (const previousServer of previousServers) {
    const nextServer = nextServersById.get(previousServer.id);
    if (nextServer?.updatedAt !== previousServer.updatedAt) connections.allowRetry(previousServer.id);
    if (hasEndpointChanged(previousServer, nextServer)) {
      void connections.disconnect(previousServer.id);
      directories.evictServer(previousServer.id);
    }
  }
}
