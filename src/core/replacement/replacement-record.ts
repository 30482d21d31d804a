import * as z from "zod/mini";
import { getBaseName, getParentPath, joinPath, splitExtension } from "@/core/remote/remote-path";
import { remoteAccountSchema } from "@/core/servers/remote-account";
import type { DocumentFormat } from "@/core/storage/stored-document";

/** A longer suffix selects no handler of a web server, and could make the name exceed NAME_MAX. */
const MAX_EXTENSION_LENGTH = 32;

const recordShape = { id: z.uuid(), serverId: z.string(), account: remoteAccountSchema, targetPath: z.string() };

const siblingRecordSchema = z.object({
  ...recordShape,
  method: z.literal("sibling"),
  /** The transfer that can resume the sibling. */
  jobId: z.optional(z.string()),
  /** Set before the target is renamed aside. */
  hasAsideFile: z.optional(z.boolean()),
});

const inPlaceRecordSchema = z.object({
  ...recordShape,
  method: z.literal("in-place"),
  newSize: z.number(),
  originalModifiedAt: z.optional(z.number()),
  /** Set when the backup is complete, before the target is opened for writing. */
  hasBackup: z.optional(z.boolean()),
});

export type SiblingRecord = z.infer<typeof siblingRecordSchema>;
export type InPlaceRecord = z.infer<typeof inPlaceRecordSchema>;
/** What is needed to undo an unfinished replacement. */
export type ReplacementRecord = SiblingRecord | InPlaceRecord;

export const REPLACEMENT_RECORD_FORMAT: DocumentFormat<ReplacementRecord> = {
  key: "replacements",
  formatVersion: 1,
  schema: z.discriminatedUnion("method", [siblingRecordSchema, inPlaceRecordSchema]),
};

/** The name keeps the target's extension, so that a web server never sends PHP source as text. */
export function getSiblingPath({ id, targetPath }: SiblingRecord, content: "new" | "old"): string {
  const { extension } = splitExtension(getBaseName(targetPath));
  const name = `.siteskiff-${id}-${content}${extension.length > MAX_EXTENSION_LENGTH ? "" : extension}`;
  return joinPath(getParentPath(targetPath), name);
}
