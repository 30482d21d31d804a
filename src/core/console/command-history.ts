import * as z from "zod/mini";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type ReadonlyStore } from "@/core/storage/persisted-store";

const MAX_HISTORY_ENTRIES = 500;
/** Keeps a full history below Android's limit of about 2 MB for one storage item. */
export const MAX_COMMAND_BYTES = 3_000;

const entrySchema = z.looseObject({ id: z.string(), command: z.string(), runAt: z.number(), isPinned: z.boolean() });

export type HistoryEntry = z.infer<typeof entrySchema>;

/** The distinct commands of one server, most recent first. */
export interface CommandHistory extends ReadonlyStore<HistoryEntry[]> {
  /** Evicts the oldest entry that is not pinned. Ignores a command above MAX_COMMAND_BYTES. */
  recordCommand(command: string): Promise<void>;
  setPinned(entryId: string, isPinned: boolean): Promise<void>;
  deleteEntry(entryId: string): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

export function getHistoryStorageKey(serverId: string): string {
  return `history.${serverId}`;
}

function addEntry(entries: HistoryEntry[], command: string): HistoryEntry[] {
  if (Buffer.byteLength(JSON.stringify(command)) > MAX_COMMAND_BYTES) return entries;
  const previousEntry = entries.find((entry) => entry.command === command);
  const nextEntries = [
    { id: crypto.randomUUID(), isPinned: false, ...previousEntry, command, runAt: Date.now() },
    ...entries.filter((entry) => entry !== previousEntry),
  ];
  if (nextEntries.length <= MAX_HISTORY_ENTRIES) return nextEntries;
  const evictedEntry = nextEntries.findLast((entry) => !entry.isPinned);
  return nextEntries.filter((entry) => entry !== evictedEntry);
}

export async function loadCommandHistory(storage: KeyValueStorage, serverId: string): Promise<CommandHistory> {
  const format = { key: getHistoryStorageKey(serverId), formatVersion: 1, schema: z.array(entrySchema) };
  const { update, ...store } = await loadPersistedStore(storage, format, []);
  return {
    ...store,
    recordCommand: (command) => update((entries) => addEntry(entries, command)),
    setPinned: (entryId, isPinned) =>
      update((entries) => entries.map((entry) => (entry.id === entryId ? { ...entry, isPinned } : entry))),
    deleteEntry: (entryId) => update((entries) => entries.filter((entry) => entry.id !== entryId)),
    deleteAllEntries: () => update(() => []),
  };
}

/** Returns the entries that contain each word of `query` in any letter case, pinned ones first. */
export function searchHistory(entries: HistoryEntry[], query: string): HistoryEntry[] {
  const words = query.toLowerCase().split(" ");
  const matches = entries.filter(({ command }) => words.every((word) => command.toLowerCase().includes(word)));
  return [...matches.filter((entry) => entry.isPinned), ...matches.filter((entry) => !entry.isPinned)];
}

/** Returns the entries that continue `prefix`, pinned ones first. */
export function getSuggestions(entries: HistoryEntry[], prefix: string): HistoryEntry[] {
  if (prefix === "") return [];
  return searchHistory(entries, "").filter(({ command }) => command.startsWith(prefix) && command !== prefix);
}
