import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { DeviceStatus } from "@/core/device/device-status";
import type { ConnectionPool } from "@/core/remote/connection-pool";
import type { Server } from "@/core/servers/server";
import { findServer } from "@/core/servers/server-store";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { FileReplacer } from "./file-replacer";

export interface RecoveryDependencies {
  replacer: FileReplacer;
  connections: ConnectionPool;
  servers: ReadonlyStore<Server[]>;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

/** A recovery that fails keeps its records, so the next connection repeats it. */
function startRecovery({ replacer, connections }: RecoveryDependencies, serverId: string): void {
  ignoreRejection(connections.getClient(serverId).then((client) => replacer.recoverServer(serverId, client)));
}

/** Connects to each server that has something to undo, unless that would ask the user for a password. */
export function recoverAllServers(dependencies: RecoveryDependencies): void {
  const { replacer, connections, servers, deviceStatus } = dependencies;
  for (const serverId of replacer.getServerIdsToRecover()) {
    const server = findServer(servers.getState(), serverId);
    const isConnected = connections.getState()[serverId] === "connected";
    if (!server) ignoreRejection(replacer.forgetServer(serverId));
    else if (isConnected || (deviceStatus.getState().isOnline && !server.asksForPassword)) {
      startRecovery(dependencies, serverId);
    }
  }
}

/** Undoes interrupted replacements now, when the network returns and at each new connection. */
export function startAutomaticRecovery(dependencies: RecoveryDependencies): void {
  dependencies.connections.subscribe((statuses, previousStatuses) => {
    for (const [serverId, status] of Object.entries(statuses)) {
      if (status === "connected" && previousStatuses[serverId] !== status) startRecovery(dependencies, serverId);
    }
  });
  dependencies.deviceStatus.subscribe((status, previousStatus) => {
    if (status.isOnline && !previousStatus.isOnline) recoverAllServers(dependencies);
  });
  recoverAllServers(dependencies);
}
