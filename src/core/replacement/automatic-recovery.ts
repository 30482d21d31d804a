import { RETRY_DELAYS_MS } from "@/core/async/retry-delays";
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

/**
 * Connects to `serverId` if it has something to undo, unless that would ask the user for a password. Never rejects: a
 * recovery that fails keeps its records, so the next connection repeats it.
 */
export async function attemptRecovery(dependencies: RecoveryDependencies, serverId: string): Promise<void> {
  const { replacer, connections, servers, deviceStatus } = dependencies;
  if (!replacer.getServerIdsToRecover().includes(serverId)) return;
  const server = findServer(servers.getState(), serverId);
  const isConnected = connections.getState()[serverId] === "connected";
  if (!server) {
    await Promise.allSettled([replacer.forgetServer(serverId)]);
  } else if (isConnected || (deviceStatus.getState().isOnline && !server.asksForPassword)) {
    const recovery = connections.getClient(serverId).then((client) => replacer.recoverServer(serverId, client));
    await Promise.allSettled([recovery]);
  }
}

/**
 * Undoes interrupted replacements now, when the network returns, at each new connection, and for a few seconds after
 * an interruption, since a site can be serving a half-written file.
 */
export function startAutomaticRecovery(dependencies: RecoveryDependencies): void {
  const { replacer, connections, servers, deviceStatus } = dependencies;
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function recoverServers(isSelected: (serverId: string) => boolean): void {
    const serverIds = replacer.getServerIdsToRecover().filter(isSelected);
    for (const serverId of serverIds) void attemptRecovery(dependencies, serverId);
  }

  function scheduleRetries(serverId: string, [delayMs, ...laterDelaysMs]: number[]): void {
    clearTimeout(retryTimers.get(serverId));
    const hasWork = deviceStatus.getState().isOnline && replacer.getServerIdsToRecover().includes(serverId);
    if (delayMs === undefined || !hasWork) return;
    async function retryRecovery(): Promise<void> {
      await attemptRecovery(dependencies, serverId);
      scheduleRetries(serverId, laterDelaysMs);
    }
    retryTimers.set(serverId, setTimeout(retryRecovery, delayMs));
  }

  recoverServers(() => true);
  replacer.onInterruption((serverId) => scheduleRetries(serverId, RETRY_DELAYS_MS));
  connections.subscribe((statuses, previousStatuses) =>
    recoverServers((serverId) => statuses[serverId] === "connected" && previousStatuses[serverId] !== "connected"),
  );
  deviceStatus.subscribe(({ isOnline }, previousStatus) => {
    if (!isOnline) for (const timer of retryTimers.values()) clearTimeout(timer);
    else if (!previousStatus.isOnline) recoverServers(() => true);
  });
  servers.subscribe((nextServers) => recoverServers((serverId) => !findServer(nextServers, serverId)));
}
