import type { i18n } from "i18next";
import { ENTITLEMENT_FORMAT, type Entitlement, FREE_ENTITLEMENT } from "@/core/account/entitlement";
import { getLockedServerIds } from "@/core/account/tiers";
import { createPromptQueue } from "@/core/async/prompt-queue";
import { createDirectoryCache, type DirectoryCache } from "@/core/browser/directory-cache";
import { type ConnectionPool, createConnectionPool } from "@/core/remote/connection-pool";
import { RemoteError } from "@/core/remote/remote-error";
import { closeOutdatedConnections } from "@/core/servers/close-outdated-connections";
import { type CredentialStore, createCredentialStore } from "@/core/servers/credential-store";
import { type KnownHostStore, loadKnownHostStore } from "@/core/servers/known-hosts";
import type { LoginPrompts } from "@/core/servers/login-options";
import { createServerConnector, type ServerConnector } from "@/core/servers/server-connector";
import { loadServerStore, type ServerStore } from "@/core/servers/server-store";
import { resolveLocale } from "@/core/settings/languages";
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, type Settings } from "@/core/settings/settings";
import { loadPersistedStore, type PersistedStore } from "@/core/storage/persisted-store";
import { applyLocale, createI18n } from "@/i18n/create-i18n";
import type { Services } from "@/services/services";
import type { DialogQueue } from "./dialog-queue";

/** The state that every feature builds on. */
export interface BaseStores {
  settings: PersistedStore<Settings>;
  i18n: i18n;
  dialogs: DialogQueue;
  entitlement: PersistedStore<Entitlement>;
  servers: ServerStore;
  credentials: CredentialStore;
  knownHosts: KnownHostStore;
  loginPrompts: LoginPrompts;
  connector: ServerConnector;
  connections: ConnectionPool;
  directories: DirectoryCache;
}

function createLocalizedI18n({ deviceStatus }: Services, settings: PersistedStore<Settings>): i18n {
  const instance = createI18n();
  function updateLocale(): void {
    applyLocale(instance, resolveLocale(settings.getState().language, deviceStatus.getState().languageTags));
  }
  updateLocale();
  settings.subscribe(updateLocale);
  deviceStatus.subscribe(updateLocale);
  return instance;
}

export async function loadBaseStores(services: Services): Promise<BaseStores> {
  const { storage, connectRemote, deviceStatus } = services;
  const credentials = createCredentialStore(services.secureStorage);
  const [settings, entitlement, servers, knownHosts] = await Promise.all([
    loadPersistedStore(storage, SETTINGS_FORMAT, DEFAULT_SETTINGS),
    loadPersistedStore(storage, ENTITLEMENT_FORMAT, FREE_ENTITLEMENT),
    loadServerStore(storage, credentials),
    loadKnownHostStore(storage),
  ]);
  const loginPrompts: LoginPrompts = {
    trust: createPromptQueue(),
    challenge: createPromptQueue(),
    credential: createPromptQueue(),
  };
  const connector = createServerConnector({ connectRemote, servers, credentials, knownHosts, loginPrompts });
  const getLockedIds = (): Set<string> => getLockedServerIds(servers.getState(), entitlement.getState().tier);
  const connections = createConnectionPool(async (serverId, onClose) => {
    if (getLockedIds().has(serverId)) throw new RemoteError("server-locked");
    return connector.connectSavedServer(serverId, onClose);
  });
  const directories = createDirectoryCache(connections);

  function disconnectLockedServers(): void {
    for (const serverId of getLockedIds()) void connections.disconnect(serverId);
  }

  entitlement.subscribe(disconnectLockedServers);
  servers.subscribe(disconnectLockedServers);
  servers.subscribe((nextServers, previousServers) =>
    closeOutdatedConnections({ connections, directories }, previousServers, nextServers),
  );
  deviceStatus.subscribe((status, previousStatus) => {
    const hasResumed = status.isForeground && !previousStatus.isForeground;
    if (hasResumed || status.isOnline !== previousStatus.isOnline) void connections.probeConnections();
  });

  return {
    settings,
    i18n: createLocalizedI18n(services, settings),
    dialogs: createPromptQueue(),
    entitlement,
    servers,
    credentials,
    knownHosts,
    loginPrompts,
    connector,
    connections,
    directories,
  };
}
