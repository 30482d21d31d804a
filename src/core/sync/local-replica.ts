import type { KnownHost } from "@/core/servers/known-hosts";
import type { Credential, Server } from "@/core/servers/server";
import type { ServerDataStores } from "@/core/servers/server-data-stores";
import { isSameJson, mergeKnownHosts, mergeServerRecords } from "./merge";
import type { ServerRecord, VaultPayload } from "./vault-payload";

/** A tombstone keeps the `storedAt` of its record, so that it expires here when it does in the vault. */
type LocalServer = Server & Pick<ServerRecord, "storedAt">;

interface MergeResult {
  /** What the vault should contain. */
  payload: VaultPayload;
  /** The revision that `payload` includes. */
  revision: string;
  /** Set if an edit is missing from `payload` because its credential could not be read. */
  readError?: unknown;
}

/** The synced data of this device. */
export interface LocalReplica {
  /** Changes with every edit, so no separate queue of changes can fall out of step with the data. */
  getRevision(): string;
  subscribe(listener: () => void): void;
  /** Stores whatever is newer in `remotePayload`. */
  mergePayload(remotePayload: VaultPayload, vaultUpdatedAt: number): Promise<MergeResult>;
}

function formatRevision(servers: Server[], knownHosts: KnownHost[]): string {
  return `${servers.map(({ updatedAt }) => updatedAt)};${knownHosts.map(({ trustedAt }) => trustedAt)}`;
}

/** Returns `previous` if it has the same elements, so that its store neither writes nor notifies. */
function reuseIfUnchanged<T>(previous: T[], next: T[]): T[] {
  const previousElements = new Set(previous);
  return previous.length === next.length && next.every((element) => previousElements.has(element)) ? previous : next;
}

export function createLocalReplica({ servers, credentials, knownHosts }: ServerDataStores): LocalReplica {
  // Secure storage is slow. An edit replaces the Server object, which invalidates its entry.
  const credentialCache = new WeakMap<Server, Credential | undefined>();

  async function readRecord(localServer: Server): Promise<ServerRecord> {
    if (!localServer.deleted && !credentialCache.has(localServer)) {
      credentialCache.set(localServer, (await credentials.getCredential(localServer.id)) ?? undefined);
    }
    return getCachedRecord(localServer);
  }

  function getCachedRecord(localServer: LocalServer): ServerRecord {
    const { lastConnectedAt: _lastConnectedAt, storedAt, ...server } = localServer;
    return { server, credential: credentialCache.get(localServer), storedAt };
  }

  /** Stores the credential of `record`, and returns the server to store. */
  async function applyRecord(record: ServerRecord, localServer?: Server): Promise<LocalServer> {
    const { server, credential, storedAt } = record;
    if (localServer && isSameJson({ server, credential, storedAt }, getCachedRecord(localServer))) return localServer;
    if (credential) await credentials.setCredential(server.id, credential);
    else await credentials.deleteCredential(server.id);
    const nextServer = { ...server, storedAt, lastConnectedAt: localServer?.lastConnectedAt };
    credentialCache.set(nextServer, credential);
    return nextServer;
  }

  async function mergeServers(
    localServers: Server[],
    remoteRecords: ServerRecord[],
    vaultUpdatedAt: number,
  ): Promise<{ records: ServerRecord[]; nextServers: Server[]; readError?: unknown }> {
    const remoteTimestamps = new Map(remoteRecords.map(({ server }) => [server.id, server.updatedAt]));
    const localRecords: ServerRecord[] = [];
    const withheldServers = new Map<string, Server>();
    let readError: unknown;
    for (const server of localServers) {
      try {
        localRecords.push(await readRecord(server));
      } catch (error) {
        // The vault repairs an unreadable credential, unless it may be newer than the vault's.
        if (server.updatedAt <= (remoteTimestamps.get(server.id) ?? 0)) continue;
        withheldServers.set(server.id, server);
        readError = error;
      }
    }

    const records = mergeServerRecords(localRecords, remoteRecords, vaultUpdatedAt);
    const localServersById = new Map(localServers.map((server) => [server.id, server]));
    const writes = records
      .filter(({ server }) => !withheldServers.has(server.id))
      .map((record) => applyRecord(record, localServersById.get(record.server.id)));
    // If one write fails, the others must still end before the next edit starts.
    await Promise.allSettled(writes);
    const nextServers = [...withheldServers.values(), ...(await Promise.all(writes))];
    return { records, nextServers: reuseIfUnchanged(localServers, nextServers), readError };
  }

  async function mergePayload(remotePayload: VaultPayload, vaultUpdatedAt: number): Promise<MergeResult> {
    // Fills the cache first, since edits and connections wait for the update below.
    await Promise.allSettled(servers.getState().map(readRecord));

    const payload = { ...remotePayload };
    let mergedServers: Server[] = [];
    let readError: unknown;
    // Host keys go first, so that a server never appears without the key that it is known by.
    await knownHosts.update((localHosts) => {
      payload.knownHosts = mergeKnownHosts(localHosts, remotePayload.knownHosts);
      return isSameJson(payload.knownHosts, localHosts) ? localHosts : payload.knownHosts;
    });
    await servers.update(async (localServers) => {
      const result = await mergeServers(localServers, remotePayload.servers, vaultUpdatedAt);
      payload.servers = result.records;
      mergedServers = result.nextServers;
      readError = result.readError;
      return mergedServers;
    });
    return { payload, revision: formatRevision(mergedServers, payload.knownHosts), readError };
  }

  return {
    mergePayload,
    getRevision: () => formatRevision(servers.getState(), knownHosts.getState()),
    subscribe(listener) {
      servers.subscribe(listener);
      knownHosts.subscribe(listener);
    },
  };
}
