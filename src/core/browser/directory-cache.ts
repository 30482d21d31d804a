import { createStore } from "zustand/vanilla";
import type { ConnectionPool } from "@/core/remote/connection-pool";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { type BrowserEntry, resolveLinks } from "./browser-entry";

const MAX_CACHED_DIRECTORIES = 40;

export interface Listing {
  /** The last successful result. It stays available while a refresh runs or fails. */
  entries?: BrowserEntry[];
  error?: unknown;
}

/** Recently seen directories, by `getListingKey`. */
export interface DirectoryCache extends ReadonlyStore<ReadonlyMap<string, Listing>> {
  /** Lists `path` again. It never rejects; a failure is published as the listing's `error`. */
  refresh(serverId: string, path: string): Promise<void>;
  /** Refreshes `path` if it is cached. Call it after changing the directory's content. */
  invalidate(serverId: string, path: string): void;
  evictServer(serverId: string): void;
}

export function getListingKey(serverId: string, path: string): string {
  return `${serverId}:${path}`;
}

export function createDirectoryCache(connections: ConnectionPool): DirectoryCache {
  const { setState, ...store } = createStore<ReadonlyMap<string, Listing>>(() => new Map());
  const latestRequests = new Map<string, symbol>();

  function setListing(key: string, listing: Listing): void {
    const otherListings = [...store.getState()].filter(([otherKey]) => otherKey !== key);
    setState(new Map([...otherListings.slice(1 - MAX_CACHED_DIRECTORIES), [key, listing]]), true);
  }

  async function refresh(serverId: string, path: string): Promise<void> {
    const key = getListingKey(serverId, path);
    const cachedEntries = store.getState().get(key)?.entries;
    const request = Symbol(key);
    latestRequests.set(key, request);
    function publishListing(listing: Listing): void {
      if (latestRequests.get(key) === request) setListing(key, listing);
    }

    publishListing({ entries: cachedEntries });
    try {
      await connections.runIdempotent(serverId, async (client) => {
        const entries = await client.list(path);
        // A first listing appears before its links are resolved; a cached one already shows their targets.
        if (!cachedEntries) publishListing({ entries });
        publishListing({ entries: await resolveLinks(client, entries) });
      });
    } catch (error) {
      publishListing({ entries: cachedEntries, error });
    }
  }

  return {
    ...store,
    refresh,
    evictServer(serverId) {
      const keyPrefix = getListingKey(serverId, "");
      setState(new Map([...store.getState()].filter(([key]) => !key.startsWith(keyPrefix))), true);
    },
    invalidate(serverId, path) {
      if (store.getState().has(getListingKey(serverId, path))) void refresh(serverId, path);
    },
  };
}
