import type { ConnectionPool } from "@/core/remote/connection-pool";
import type { Server } from "./server";

const CONNECTION_FIELDS = [
  "protocol",
  "host",
  "port",
  "username",
  "authMethod",
  "ftpsMode",
  "passiveMode",
  "jumpServerId",
  "allowsLegacyAlgorithms",
  "deleted",
] as const;

/** Permits a new login to each edited server, and disconnects it if the edit changed how it is reached. */
export function closeOutdatedConnections(
  connections: ConnectionPool,
  previousServers: Server[],
  nextServers: Server[],
): void {
  const nextServersById = new Map(nextServers.map((server) => [server.id, server]));
  for (const previousServer of previousServers) {
    const nextServer = nextServersById.get(previousServer.id);
    if (nextServer?.updatedAt !== previousServer.updatedAt) connections.allowRetry(previousServer.id);
    if (CONNECTION_FIELDS.some((field) => nextServer?.[field] !== previousServer[field])) {
      void connections.disconnect(previousServer.id);
    }
  }
}
