import { ignoreRejection } from "@/core/async/ignore-rejection";
import { type CommandHistory, getHistoryStorageKey, loadCommandHistory } from "@/core/console/command-history";
import { type ConsoleSession, createConsoleSession } from "@/core/console/console-session";
import { type ConsoleSettingsStore, loadConsoleSettings } from "@/core/console/console-settings";
import { createProcessMonitor, type ProcessMonitor } from "@/core/processes/process-monitor";
import { omitTombstones } from "@/core/servers/server-store";
import type { Services } from "@/services/services";
import type { BaseStores } from "./base-stores";

/** Each getter creates its object on first use and keeps it until the server is deleted. */
export interface ConsoleStores {
  consoleSettings: ConsoleSettingsStore;
  getConsoleSession(serverId: string): ConsoleSession;
  getCommandHistory(serverId: string): Promise<CommandHistory>;
  getProcessMonitor(serverId: string): ProcessMonitor;
}

function getOrCreate<T>(values: Map<string, T>, key: string, createValue: () => T): T {
  const value = values.get(key) ?? createValue();
  values.set(key, value);
  return value;
}

export async function loadConsoleStores(
  { storage }: Services,
  { servers, connections }: BaseStores,
): Promise<ConsoleStores> {
  const sessions = new Map<string, ConsoleSession>();
  const histories = new Map<string, Promise<CommandHistory>>();
  const monitors = new Map<string, ProcessMonitor>();

  function getCommandHistory(serverId: string): Promise<CommandHistory> {
    return getOrCreate(histories, serverId, () => {
      const loading = loadCommandHistory(storage, serverId);
      loading.catch(() => histories.delete(serverId));
      return loading;
    });
  }

  function removeServerState(serverId: string): void {
    sessions.get(serverId)?.terminal.stop();
    for (const values of [sessions, histories, monitors]) values.delete(serverId);
    // Each start repeats the removal while the server's tombstone exists.
    ignoreRejection(storage.removeItem(getHistoryStorageKey(serverId)));
  }

  for (const server of servers.getState()) {
    if (server.deleted) removeServerState(server.id);
  }
  servers.subscribe((nextServers, previousServers) => {
    const remainingIds = new Set(omitTombstones(nextServers).map((server) => server.id));
    for (const { id } of omitTombstones(previousServers)) {
      if (!remainingIds.has(id)) removeServerState(id);
    }
  });

  return {
    consoleSettings: await loadConsoleSettings(storage),
    getCommandHistory,
    getConsoleSession: (serverId) =>
      getOrCreate(sessions, serverId, () =>
        createConsoleSession({
          getClient: () => connections.getVerifiedClient(serverId),
          recordCommand: async (command) => (await getCommandHistory(serverId)).recordCommand(command),
        }),
      ),
    getProcessMonitor: (serverId) => getOrCreate(monitors, serverId, () => createProcessMonitor(connections, serverId)),
  };
}
