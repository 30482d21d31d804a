import { useEffect, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { getListingKey, type Listing } from "@/core/browser/directory-cache";
import { filterEntries, sortEntries } from "@/core/browser/sort-entries";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { useSettings } from "@/hooks/use-settings";
import { useStores } from "@/hooks/use-stores";

/** The `min-h` class of EntryRow. */
const MIN_ROW_HEIGHT_PT = 60;
/** A lower bound for the header and the path above the rows. */
const MIN_HEADER_HEIGHT_PT = 100;
/** Until a new order has lasted this long, only the rows that fit in the window are sorted and rendered. */
const SETTLE_DELAY_MS = 250;
const INITIAL_ROW_LIMIT = 2000;

export interface VisibleListing extends Listing {
  /** All that pass the query and the hidden-files setting. They are in order once `sortedEntries` holds them all. */
  visibleEntries: BrowserEntry[];
  /** The first of `visibleEntries` in the user's order. Sorting all of a large listing would delay its first rows. */
  sortedEntries: BrowserEntry[];
  /** Changes with the query and the order, but not with a refresh. */
  orderKey: string;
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

  const windowRowCount = Math.ceil((useWindowDimensions().height - MIN_HEADER_HEIGHT_PT) / MIN_ROW_HEIGHT_PT);
  const initialRowIndex = Math.ceil(initialScrollOffset / MIN_ROW_HEIGHT_PT);
  const [settledRowLimit, setSettledRowLimit] = useState(INITIAL_ROW_LIMIT + initialRowIndex);
  const orderKey = JSON.stringify([entries !== undefined, query, sortKey, sortsDescending]);
  const isSettled = useDebouncedValue(orderKey, SETTLE_DELAY_MS) === orderKey;
  const rowLimit = isSettled ? settledRowLimit : Math.max(1, windowRowCount);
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

  return { entries, error, visibleEntries, sortedEntries, orderKey, sortMoreEntries, refresh };
}
