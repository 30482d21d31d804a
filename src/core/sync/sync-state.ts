import * as z from "zod/mini";
import type { DocumentFormat } from "@/core/storage/stored-document";

const syncStateSchema = z.looseObject({
  /** The account that this device last synced with. It outlasts signing out. */
  userId: z.optional(z.string()),
  isUnlocked: z.boolean(),
  /** A password change that is not in the vault yet. */
  pendingPasswordWrap: z.optional(
    z.object({
      salt: z.string(),
      kdfParams: z.object({ memKiB: z.int(), iterations: z.int() }),
      wrappedKeyByPassword: z.string(),
    }),
  ),
  lastSync: z.optional(
    z.object({
      vaultVersion: z.int(),
      /** Identifies the vault's content. A version does not, since a restored database reuses versions. */
      vaultNonce: z.string(),
      localRevision: z.string(),
      completedAt: z.number(),
    }),
  ),
});

export type SyncState = z.infer<z.ZodMiniObject<typeof syncStateSchema.shape>>;

export const SYNC_STATE_FORMAT: DocumentFormat<SyncState> = { key: "sync", formatVersion: 1, schema: syncStateSchema };

/** Kept in secure storage. `dataKey` is base64. */
export const DATA_KEY_FORMAT: DocumentFormat<{ userId: string; dataKey: string }> = {
  key: "data-key",
  formatVersion: 1,
  schema: z.object({ userId: z.string(), dataKey: z.string() }),
};
