import { useState } from "react";
import type { BrowserEntry } from "@/core/browser/browser-entry";

export interface Selection {
  /** Undefined outside selection mode. */
  paths?: ReadonlySet<string>;
  /** The selected entries that are still visible. Actions never touch one that a filter hides. */
  entries: BrowserEntry[];
  select(entries: BrowserEntry[]): void;
  toggle(entry: BrowserEntry): void;
  end(): void;
}

export function useSelection(visibleEntries: BrowserEntry[]): Selection {
  const [paths, setPaths] = useState<ReadonlySet<string>>();
  return {
    paths,
    entries: paths ? visibleEntries.filter((entry) => paths.has(entry.path)) : [],
    select: (entries) => setPaths(new Set(entries.map((entry) => entry.path))),
    toggle(entry) {
      const nextPaths = new Set(paths);
      if (!nextPaths.delete(entry.path)) nextPaths.add(entry.path);
      setPaths(nextPaths);
    },
    end: () => setPaths(undefined),
  };
}
