import type { BrowserEntry } from "@/core/browser/browser-entry";
import { useKeyedState } from "@/hooks/use-keyed-state";

export interface Selection {
  /** Undefined outside selection mode. */
  paths?: ReadonlySet<string>;
  /** The selected entries that are still visible. Actions never touch one that a filter hides. */
  entries: BrowserEntry[];
  select(entries: BrowserEntry[]): void;
  toggle(entry: BrowserEntry): void;
  end(): void;
}

/** Selection mode ends when `directoryPath` changes. */
export function useSelection(directoryPath: string, visibleEntries: BrowserEntry[]): Selection {
  const [paths, setPaths] = useKeyedState<ReadonlySet<string> | undefined>(directoryPath, undefined);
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
