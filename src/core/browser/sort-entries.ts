import type { Settings } from "@/core/settings/settings";
import { type BrowserEntry, opensAsDirectory } from "./browser-entry";

const NUMBER_WIDTH = 16;

/** Ignores case and accents, and orders "2" before "10". Intl.Collator is too slow for large listings on Hermes. */
function getCollationKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/[\u00c0-\u036f]+/g, (letters) => letters.normalize("NFD").replace(/[\u0300-\u036f]/g, ""))
    .replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

export function sortByName<T extends { name: string }>(items: T[]): T[] {
  return items
    .map((item) => ({ item, key: getCollationKey(item.name) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);
}

/** Puts directories first. `entriesByName` must come from `sortByName`, whose order breaks ties. */
export function sortEntries(
  entriesByName: BrowserEntry[],
  sortKey: Settings["sortKey"],
  isDescending: boolean,
): BrowserEntry[] {
  const entries = [...entriesByName];
  if (sortKey !== "name") entries.sort((first, second) => (first[sortKey] ?? 0) - (second[sortKey] ?? 0));
  if (isDescending) entries.reverse();
  return entries.filter(opensAsDirectory).concat(entries.filter((entry) => !opensAsDirectory(entry)));
}

export function filterEntries(entries: BrowserEntry[], query: string, showsHiddenFiles: boolean): BrowserEntry[] {
  const lowercaseQuery = query.toLowerCase();
  return entries.filter(
    ({ name }) => (showsHiddenFiles || !name.startsWith(".")) && name.toLowerCase().includes(lowercaseQuery),
  );
}
