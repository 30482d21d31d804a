import * as z from "zod/mini";
import type { DocumentFormat } from "@/core/storage/stored-document";
import { LANGUAGES } from "./languages";

export const APPEARANCES = ["system", "light", "dark"] as const;
export const SORT_KEYS = ["name", "modifiedAt", "size"] as const;

const settingsSchema = z.looseObject({
  language: z.enum(["system", ...LANGUAGES]),
  appearance: z.enum(APPEARANCES),
  sortKey: z.enum(SORT_KEYS),
  sortsDescending: z.boolean(),
  showsHiddenFiles: z.boolean(),
});

/** Preferences of this device. They are not synced. */
export type Settings = z.infer<z.ZodMiniObject<typeof settingsSchema.shape>>;
export type Appearance = Settings["appearance"];

export const SETTINGS_FORMAT: DocumentFormat<Settings> = { key: "settings", formatVersion: 1, schema: settingsSchema };

export const DEFAULT_SETTINGS: Settings = {
  language: "system",
  appearance: "system",
  sortKey: "name",
  sortsDescending: false,
  showsHiddenFiles: true,
};
