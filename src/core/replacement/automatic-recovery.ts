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

/** Connects to `serverId` if it has something to undo, unless that would ask the user for a password. */
export function startRecovery(dependencies: RecoveryDependencies, serverId: string): void {
  const { replacer, connections, servers, deviceStatus } = dependencies;
  if (!replacer.getServerIdsToRecover().includes(serverId)) return;
  const server = findServer(servers.getState(), serverId);
  const isConnected = connections.getState()[serverId] === "connected";
  // A recovery that fails keeps its records, so the next connection repeats it.
  if (!server) {
    ignoreRejection(replacer.forgetServer(serverId));
  } else if (isConnected || (deviceStatus.getState().isOnline && !server.asksForPassword)) {
    ignoreRejection(connections.getClient(serverId).then((client) => replacer.recoverServer(serverId, client)));
  }
}

/** Undoes interrupted replacements now, when the network returns and at each new connection. */
export function startAutomaticRecovery(dependencies: RecoveryDependencies): void {
  const { replacer, connections, servers, deviceStatus } = dependencies;
  function recoverServers(isSelected: (serverId: string) => boolean): void {
    for (const serverId of replacer.getServerIdsToRecover().filter(isSelected)) startRecovery(dependencies, serverId);
  }

  recoverServers(() => true);
  connections.subscribe((statuses, previousStatuses) =>
    recoverServers((serverId) => statuses[serverId] === "connected" && previousStatuses[serverId] !== "connected"),
  );
  deviceStatus.subscribe((status, previousStatus) => recoverServers(() => status.isOnline && !previousStatus.isOnline));
  servers.subscribe((nextServers) => recoverServers((serverId) => !findServer(nextServers, serverId)));
}
