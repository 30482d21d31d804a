import * as z from "zod/mini";
import type { DocumentFormat } from "@/core/storage/stored-document";

export interface EditorSettings {
  /** In points. */
  fontSize: number;
  wrapsLines: boolean;
}

export const EDITOR_SETTINGS_FORMAT: DocumentFormat<EditorSettings> = {
  key: "editor.settings",
  formatVersion: 1,
  schema: z.looseObject({ fontSize: z.number(), wrapsLines: z.boolean() }),
};

export const DEFAULT_EDITOR_SETTINGS: EditorSettings = { fontSize: 13, wrapsLines: true };
