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
  function compareIndexes(firstIndex: number, secondIndex: number): number {
    const first = entries[firstIndex];
    const second = entries[secondIndex];
    const isFirstDirectory = opensAsDirectory(first);
    if (isFirstDirectory !== opensAsDirectory(second)) return isFirstDirectory ? -1 : 1;
    const difference = sortKey === "name" ? 0 : (first[sortKey] ?? 0) - (second[sortKey] ?? 0);
    return direction * (difference || compareNames(first.name, second.name) || firstIndex - secondIndex);
  }

  const indexes = entries.map((_entry, index) => index);
  if (indexes.length > limit) quickselect(indexes, limit, 0, indexes.length - 1, compareIndexes);
  return indexes
    .slice(0, limit)
    .sort(compareIndexes)
    .map((index) => entries[index]);
}

export function filterEntries(entries: BrowserEntry[], query: string, showsHiddenFiles: boolean): BrowserEntry[] {
  const shownEntries = showsHiddenFiles ? entries : entries.filter(({ name }) => !name.startsWith("."));
  const pattern = new RegExp(escapeStringRegexp(query), "i");
  return query ? shownEntries.filter(({ name }) => pattern.test(name)) : shownEntries;
}
