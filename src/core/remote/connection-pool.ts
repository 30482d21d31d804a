import { createStore } from "zustand/vanilla";
import { withTimeout } from "@/core/async/timeout";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { RemoteClient } from "./remote-client";
import { hasErrorCode, isNetworkError, RemoteError, type RemoteErrorCode } from "./remote-error";

const PROBE_TIMEOUT_MS = 5_000;
/** Repeating these attempts would reopen a dismissed prompt, or get the user banned by fail2ban. */
const BLOCKING_ERROR_CODES: RemoteErrorCode[] = [
  "login-refused",
  "host-untrusted",
  "host-identity-changed",
  "cancelled",
];

export type ConnectionStatus = "disconnected" | "connecting" | "connected";

/** Holds at most one client for each server, shared by all features. The state maps a server id to its status. */
export interface ConnectionPool extends ReadonlyStore<Partial<Record<string, ConnectionStatus>>> {
  /** Connects if necessary. After a refused login or a declined prompt, it rejects at once until `allowRetry`. */
  getClient(serverId: string): Promise<RemoteClient>;
  /** Runs `operation`, and repeats it on a new connection if the existing one proves to be dead. */
  runIdempotent<T>(serverId: string, operation: (client: RemoteClient) => Promise<T>): Promise<T>;
  /** Returns a client that has just answered. For operations that must not be repeated. */
  getVerifiedClient(serverId: string): Promise<RemoteClient>;
  /** Permits a new login attempt. Call it only for an explicit user action. */
  allowRetry(serverId: string): void;
  disconnect(serverId: string): Promise<void>;
  /** Closes each connection that no longer answers, for example after the app was suspended. */
  probeConnections(): Promise<void>;
}

interface PoolEntry {
  connecting: Promise<RemoteClient>;
  client?: RemoteClient;
}

export type OpenClient = (serverId: string, onClose: (reason?: unknown) => void) => Promise<RemoteClient>;

export function createConnectionPool(openClient: OpenClient): ConnectionPool {
  const { setState, ...statuses } = createStore<Partial<Record<string, ConnectionStatus>>>(() => ({}));
  const entries = new Map<string, PoolEntry>();
  const blockingErrors = new Map<string, unknown>();

  function removeEntry(serverId: string, entry: PoolEntry, reason?: unknown): void {
    if (entries.get(serverId) !== entry) return;
    if (hasErrorCode(reason, ...BLOCKING_ERROR_CODES)) blockingErrors.set(serverId, reason);
    entries.delete(serverId);
    setState({ [serverId]: "disconnected" });
  }

  function createEntry(serverId: string): PoolEntry {
    async function handleConnected(client: RemoteClient): Promise<RemoteClient> {
      if (entries.get(serverId) !== entry) {
        await client.close();
        throw new RemoteError("connection-lost", { details: "Disconnected while connecting" });
      }
      entry.client = client;
      setState({ [serverId]: "connected" });
      return client;
    }
    function handleFailed(error: unknown): never {
      removeEntry(serverId, entry, error);
      throw error;
    }

    const entry: PoolEntry = {
      connecting: openClient(serverId, (reason) => removeEntry(serverId, entry, reason)).then(
        handleConnected,
        handleFailed,
      ),
    };
    entries.set(serverId, entry);
    setState({ [serverId]: "connecting" });
    return entry;
  }

  async function getClient(serverId: string): Promise<RemoteClient> {
    if (blockingErrors.has(serverId)) throw blockingErrors.get(serverId);
    return (entries.get(serverId) ?? createEntry(serverId)).connecting;
  }

  async function closeEntry(serverId: string, entry: PoolEntry): Promise<void> {
    removeEntry(serverId, entry);
    await entry.client?.close();
  }

  async function probeEntry(serverId: string, entry: PoolEntry): Promise<void> {
    if (!entry.client) return;
    await withTimeout(entry.client.ping(), PROBE_TIMEOUT_MS).catch(() => closeEntry(serverId, entry));
  }

  async function runIdempotent<T>(serverId: string, operation: (client: RemoteClient) => Promise<T>): Promise<T> {
    const entry = entries.get(serverId);
    if (entry?.client) {
      try {
        return await operation(entry.client);
      } catch (error) {
        if (!isNetworkError(error)) throw error;
        await probeEntry(serverId, entry);
      }
    }
    return operation(await getClient(serverId));
  }

  return {
    ...statuses,
    getClient,
    runIdempotent,
    getVerifiedClient: (serverId) => runIdempotent(serverId, (client) => client.ping().then(() => client)),
    allowRetry(serverId) {
      blockingErrors.delete(serverId);
    },
    async disconnect(serverId) {
      const entry = entries.get(serverId);
      if (entry) await closeEntry(serverId, entry);
    },
    async probeConnections() {
      await Promise.all([...entries].map(([serverId, entry]) => probeEntry(serverId, entry)));
    },
  };
}
