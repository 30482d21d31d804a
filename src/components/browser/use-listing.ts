import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { getListingKey, type Listing } from "@/core/browser/directory-cache";
import { filterEntries, sortEntries } from "@/core/browser/sort-entries";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useKeyedState } from "@/hooks/use-keyed-state";
import { useSettings } from "@/hooks/use-settings";
import { useStores } from "@/hooks/use-stores";
import { MIN_ROW_HEIGHT_PT } from "./entry-row";

const SETTLE_DELAY_MS = 250;
/** More than a list mounts in the tallest window. */
const UNSETTLED_ROW_LIMIT = 50;
const INITIAL_ROW_LIMIT = 2000;

export interface VisibleListing extends Listing {
  /** All that pass the query and the hidden-files setting. They are in order once `sortedEntries` holds them all. */
  visibleEntries: BrowserEntry[];
  /** The first of `visibleEntries` in the user's order. Sorting all of a large listing would delay its first rows. */
  sortedEntries: BrowserEntry[];
  /** Changes with the directory, the query and the order, but not with a refresh. */
  orderKey: string;
  /** False until `orderKey` has lasted SETTLE_DELAY_MS. Work on rows beyond the window waits for it. */
  isSettled: boolean;
  /** Extends `sortedEntries`. Call it when the list nears its end. */
  sortMoreEntries(): void;
  refresh(): Promise<void>;
}

/** Returns the cached listing of `path` at once, and refreshes it. The list opens at `initialScrollOffset`. */
export function useListing(serverId: string, path: string, query = "", initialScrollOffset = 0): VisibleListing {
  const { directories, connections } = useStores();
  const [{ sortKey, sortsDescending, showsHiddenFiles }] = useSettings();
  const { entries, error } = useStore(directories, (listings) => listings.get(getListingKey(serverId, path))) ?? {};
  useEffect(() => {
    void directories.refresh(serverId, path);
    return directories.subscribe((listings) => {
      const isEvicted = !listings.has(getListingKey(serverId, path));
      if (isEvicted) void directories.refresh(serverId, path);
    });
  }, [directories, serverId, path]);

  const initialRowIndex = Math.ceil(initialScrollOffset / MIN_ROW_HEIGHT_PT);
  const [settledRowLimit, setSettledRowLimit] = useKeyedState(path, INITIAL_ROW_LIMIT + initialRowIndex);
  const orderKey = JSON.stringify([path, entries !== undefined, query, sortKey, sortsDescending]);
  const isSettled = useDebouncedValue(orderKey, SETTLE_DELAY_MS) === orderKey;
  const rowLimit = isSettled ? settledRowLimit : UNSETTLED_ROW_LIMIT;
  const filteredEntries = useMemo(
    () => filterEntries(entries ?? [], query, showsHiddenFiles),
    [entries, query, showsHiddenFiles],
  );
  const sortedEntries = useMemo(
    () => sortEntries(filteredEntries, sortKey, sortsDescending, rowLimit),
    [filteredEntries, sortKey, sortsDescending, rowLimit],
  );
  const isPartlySorted = rowLimit < filteredEntries.length;
  const visibleEntries = isPartlySorted ? filteredEntries : sortedEntries;

  function sortMoreEntries(): void {
    if (isPartlySorted && isSettled) setSettledRowLimit(rowLimit * 2);
  }

  function refresh(): Promise<void> {
    connections.allowRetry(serverId);
    return directories.refresh(serverId, path);
  }

  return { entries, error, visibleEntries, sortedEntries, orderKey, isSettled, sortMoreEntries, refresh };
}
