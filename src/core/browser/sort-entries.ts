import escapeStringRegexp from "escape-string-regexp";
import quickselect from "quickselect";
import type { Settings } from "@/core/settings/settings";
import { type BrowserEntry, opensAsDirectory } from "./browser-entry";
import { compareNames } from "./compare-names";

export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return [...items].sort((first, second) => compareNames(first.name, second.name));
}

/** Returns the first `limit` entries in order, without sorting the others. Directories come first; names break ties. */
export function sortEntries(
  entries: BrowserEntry[],
  sortKey: Settings["sortKey"],
  isDescending: boolean,
  limit = entries.length,
): BrowserEntry[] {
  const direction = isDescending ? -1 : 1;
  function compareEntries(first: BrowserEntry, second: BrowserEntry): number {
    const isFirstDirectory = opensAsDirectory(first);
    if (isFirstDirectory !== opensAsDirectory(second)) return isFirstDirectory ? -1 : 1;
    const difference = sortKey === "name" ? 0 : (first[sortKey] ?? 0) - (second[sortKey] ?? 0);
    // A server can list one name twice.
    return direction * (difference || compareNames(first.name, second.name) || first.size - second.size);
  }

  const selectedEntries = entries.slice();
  if (entries.length > limit) quickselect(selectedEntries, limit, 0, entries.length - 1, compareEntries);
  return selectedEntries.slice(0, limit).sort(compareEntries);
}

export function filterEntries(entries: BrowserEntry[], query: string, showsHiddenFiles: boolean): BrowserEntry[] {
  const shownEntries = showsHiddenFiles ? entries : entries.filter(({ name }) => !name.startsWith("."));
  const pattern = new RegExp(escapeStringRegexp(query), "i");
  return query ? shownEntries.filter(({ name }) => pattern.test(name)) : shownEntries;
}
