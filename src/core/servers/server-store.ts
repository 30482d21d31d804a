import * as z from "zod/mini";
import { RemoteError } from "@/core/remote/remote-error";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type PersistedStore } from "@/core/storage/persisted-store";
import type { DocumentFormat } from "@/core/storage/stored-document";
import type { CredentialStore } from "./credential-store";
import { type Credential, getNextTimestamp, type Server, type ServerSettings, serverSchema } from "./server";

const SERVERS_FORMAT: DocumentFormat<Server[]> = { key: "servers", formatVersion: 1, schema: z.array(serverSchema) };

export interface NewServer {
  /** Defaults to a random id. The id of a deleted server restores that server. */
  id?: string;
  /** Defaults to now. A restored server keeps its own, so that it never wins a merge against a newer edit. */
  updatedAt?: number;
  settings: ServerSettings;
  credential: Credential;
}

/** The state includes tombstones, which are servers with `deleted` set. */
export interface ServerStore extends PersistedStore<Server[]> {
  /** Throws "server-missing" for an unknown or deleted server. */
  getServer(serverId: string): Server;
  /** Returns the new server's id. */
  addServer(settings: ServerSettings, credential: Credential): Promise<string>;
  /** Adds all of `newServers` or none, and returns their ids. */
  addServers(newServers: NewServer[]): Promise<string[]>;
  /** Keeps the stored credential if `credential` is omitted. */
  editServer(serverId: string, changes: Partial<ServerSettings>, credential?: Credential): Promise<void>;
  deleteServer(serverId: string): Promise<void>;
  /** Sets `lastConnectedAt`. It leaves `updatedAt` alone, so connecting never wins a merge against an edit. */
  recordConnection(serverId: string): Promise<void>;
}

export function findServer(servers: Server[], serverId: string | undefined): Server | undefined {
  return servers.find((server) => server.id === serverId && !server.deleted);
}

/** Throws "server-missing" for an unknown or deleted server. */
export function requireServer(servers: Server[], serverId: string): Server {
  const server = findServer(servers, serverId);
  if (!server) throw new RemoteError("server-missing", { details: `serverId=${serverId}` });
  return server;
}

export function omitTombstones(servers: Server[]): Server[] {
  return servers.filter((server) => !server.deleted);
}

export async function loadServerStore(storage: KeyValueStorage, credentials: CredentialStore): Promise<ServerStore> {
  const store = await loadPersistedStore(storage, SERVERS_FORMAT, []);

  function getServer(serverId: string): Server {
    return requireServer(store.getState(), serverId);
  }

  function applyChanges(serverId: string, changes: Partial<Server>): Server[] {
    return store.getState().map((server) => (server.id === serverId ? { ...server, ...changes } : server));
  }

  function editServer(serverId: string, changes: Partial<Server>, credential?: Credential): Promise<void> {
    return store.update(async () => {
      const updatedAt = getNextTimestamp(getServer(serverId).updatedAt);
      if (credential) await credentials.setCredential(serverId, credential);
      return applyChanges(serverId, { ...changes, updatedAt });
    });
  }

  async function addServers(newServers: NewServer[]): Promise<string[]> {
    const additions = newServers.map(({ id = crypto.randomUUID(), ...addition }) => ({ ...addition, id }));
    await store.update(async (servers) => {
      const serversById = new Map(servers.map((server) => [server.id, server]));
      let createdAt = servers.reduce((latest, server) => Math.max(latest, server.createdAt), 0);
      for (const { id, settings, updatedAt: requestedUpdatedAt = Date.now() } of additions) {
        const previousServer = serversById.get(id);
        if (previousServer && !previousServer.deleted) throw new Error(`A server with id=${id} already exists`);
        createdAt = getNextTimestamp(createdAt);
        const updatedAt = Math.max(requestedUpdatedAt, (previousServer?.updatedAt ?? 0) + 1);
        serversById.set(id, { ...settings, id, createdAt, updatedAt, lastConnectedAt: undefined, deleted: false });
      }
      await Promise.all(additions.map(({ id, credential }) => credentials.setCredential(id, credential)));
      return [...serversById.values()];
    });
    return additions.map(({ id }) => id);
  }

  return {
    ...store,
    getServer,
    editServer,
    addServers,
    async addServer(settings, credential) {
      const [serverId] = await addServers([{ settings, credential }]);
      return serverId;
    },
    async deleteServer(serverId) {
      await editServer(serverId, { deleted: true });
      await credentials.deleteCredential(serverId);
    },
    recordConnection: (serverId) => store.update(() => applyChanges(serverId, { lastConnectedAt: Date.now() })),
  };
}
