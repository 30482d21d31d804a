import { useEffect, useMemo } from "react";
import { useStore } from "zustand";
import type { BrowserEntry } from "@/core/browser/browser-entry";
import { getListingKey, type Listing } from "@/core/browser/directory-cache";
import { filterEntries, sortByName, sortEntries } from "@/core/browser/sort-entries";
import { useSettings } from "@/hooks/use-settings";
import { useStores } from "@/hooks/use-stores";

export interface VisibleListing extends Listing {
  /** `entries` in the user's order, without those that the query or the hidden-files setting excludes. */
  visibleEntries: BrowserEntry[];
  refresh(): Promise<void>;
}

/** Returns the cached listing of `path` at once, and refreshes it. */
export function useListing(serverId: string, path: string, query = ""): VisibleListing {
  const { directories, connections } = useStores();
  const [{ sortKey, sortsDescending, showsHiddenFiles }] = useSettings();
  const { entries, error } = useStore(directories, (listings) => listings.get(getListingKey(serverId, path))) ?? {};
  useEffect(() => {
    void directories.refresh(serverId, path);
  }, [directories, serverId, path]);

  const entriesByName = useMemo(() => sortByName(entries ?? []), [entries]);
  const sortedEntries = useMemo(
    () => sortEntries(entriesByName, sortKey, sortsDescending),
    [entriesByName, sortKey, sortsDescending],
  );
  const visibleEntries = useMemo(
    () => filterEntries(sortedEntries, query, showsHiddenFiles),
    [sortedEntries, query, showsHiddenFiles],
  );

  function refresh(): Promise<void> {
    connections.allowRetry(serverId);
    return directories.refresh(serverId, path);
  }

  return { entries, error, visibleEntries, refresh };
}
