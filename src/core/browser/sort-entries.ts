import quickselect from "quickselect";
import type { Settings } from "@/core/settings/settings";
import { type BrowserEntry, opensAsDirectory } from "./browser-entry";

/** Removes letter case and accents. Intl.Collator is too slow for large listings on Hermes. */
function foldName(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\u00c0-\u036f]+/g, (letters) => letters.normalize("NFD").replace(/[\u0300-\u036f]/g, ""));
}

function isDigitAt(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  return code >= 0x30 && code <= 0x39;
}

/** Compares by code unit, except that numbers compare by value: "v2" precedes "v10". */
function compareNames(first: string, second: string): number {
  if (first === second) return 0;
  let index = 0;
  while (first.charCodeAt(index) === second.charCodeAt(index)) index += 1;
  while (index > 0 && isDigitAt(first, index - 1)) index -= 1;

  if (isDigitAt(first, index) && isDigitAt(second, index)) {
    const difference = Number.parseInt(first.slice(index), 10) - Number.parseInt(second.slice(index), 10);
    if (difference) return difference;
  }
  return first < second ? -1 : 1;
}

export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return items
    .map((item) => ({ item, name: foldName(item.name) }))
    .sort((first, second) => compareNames(first.name, second.name))
    .map(({ item }) => item);
}

interface SortRecord {
  /** The index in the unsorted entries. */
  index: number;
  /** 0 for a directory, otherwise 1. */
  group: number;
  value: number;
  name: string;
}

/** Returns the first `limit` entries in order, without sorting the others. Directories come first; names break ties. */
export function sortEntries(
  entries: BrowserEntry[],
  sortKey: Settings["sortKey"],
  isDescending: boolean,
  limit = entries.length,
): BrowserEntry[] {
  const direction = isDescending ? -1 : 1;
  function compareRecords(first: SortRecord, second: SortRecord): number {
    if (first.group !== second.group) return first.group - second.group;
    return (
      direction * (first.value - second.value || compareNames(first.name, second.name) || first.index - second.index)
    );
  }

  const records = entries.map((entry, index) => ({
    index,
    group: opensAsDirectory(entry) ? 0 : 1,
    value: sortKey === "name" ? 0 : (entry[sortKey] ?? 0),
    name: foldName(entry.name),
  }));
  if (records.length > limit) quickselect(records, limit, 0, records.length - 1, compareRecords);
  return records
    .slice(0, limit)
    .sort(compareRecords)
    .map(({ index }) => entries[index]);
}

export function filterEntries(entries: BrowserEntry[], query: string, showsHiddenFiles: boolean): BrowserEntry[] {
  const lowercaseQuery = query.toLowerCase();
  return entries.filter(
    ({ name }) =>
      (showsHiddenFiles || !name.startsWith(".")) && (!query || name.toLowerCase().includes(lowercaseQuery)),
  );
}
