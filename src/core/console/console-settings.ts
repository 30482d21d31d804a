import * as z from "zod/mini";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type PersistedStore } from "@/core/storage/persisted-store";

const settingsSchema = z.looseObject({ fontSize: z.number() });

export type ConsoleSettingsStore = PersistedStore<z.infer<typeof settingsSchema>>;

export function loadConsoleSettings(storage: KeyValueStorage): Promise<ConsoleSettingsStore> {
  return loadPersistedStore(
    storage,
    { key: "console-settings", formatVersion: 1, schema: settingsSchema },
    { fontSize: 12 },
  );
}
