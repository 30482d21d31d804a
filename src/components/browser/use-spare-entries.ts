import { useEffect, useState } from "react";
import type { BrowserEntry } from "@/core/browser/browser-entry";

/** The request is sent by then, and a listing from a nearby server has arrived. */
const SPARE_ROW_DELAY_MS = 50;
/** Fills the window of a phone. */
const SPARE_ROW_COUNT = 12;

/** Their paths cannot exist on a server. */
const SPARE_ENTRIES = Array.from(
  { length: SPARE_ROW_COUNT },
  (_value, index): BrowserEntry => ({ name: "", path: `/dev/null/${index}`, type: "directory", size: 0, mode: 0 }),
);

/**
 * Returns blank entries from shortly after the first render. A hidden list mounts its rows with them while it waits for
 * the server, and then only has to recycle those rows for the listing.
 */
export function useSpareEntries(): BrowserEntry[] | undefined {
  const [spareEntries, setSpareEntries] = useState<BrowserEntry[]>();
  useEffect(() => {
    const timer = setTimeout(() => setSpareEntries(SPARE_ENTRIES), SPARE_ROW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return spareEntries;
}
