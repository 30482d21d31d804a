import * as z from "zod/mini";
import type { Cipher } from "@/core/crypto/cipher";
import { toBuffer } from "@/core/encoding/buffer";
import { ImportError } from "@/core/import/import-error";
import { decryptWithPassword, encryptWithPassword, passwordEnvelopeSchema } from "@/core/sync/password-encryption";
import { PAYLOAD_FORMAT_VERSION, type VaultPayload, vaultPayloadSchema } from "@/core/sync/vault-payload";

export const BACKUP_SIGNATURE = "siteskiff-backup";

/** A backup is a vault payload under a password, so `formatVersion` is the payload's. */
const headerSchema = z.object({ format: z.literal(BACKUP_SIGNATURE), formatVersion: z.int() });
const backupFileSchema = z.extend(headerSchema, passwordEnvelopeSchema.shape);

export type BackupFile = z.infer<typeof backupFileSchema>;

function getAdditionalData(formatVersion: number): string {
  return `${BACKUP_SIGNATURE}:${formatVersion}`;
}

/** Returns the JSON text of a backup file. Blocks the thread while Argon2id runs. */
export function encryptBackup(cipher: Cipher, payload: VaultPayload, password: string): string {
  const { formatVersion } = payload;
  const envelope = encryptWithPassword(
    cipher,
    Buffer.from(JSON.stringify(payload)),
    password,
    getAdditionalData(formatVersion),
  );
  return JSON.stringify({ format: BACKUP_SIGNATURE, formatVersion, ...envelope } satisfies BackupFile, null, 2);
}

export function parseBackupFile(json: string): BackupFile {
  const content: unknown = JSON.parse(json);
  if (headerSchema.parse(content).formatVersion > PAYLOAD_FORMAT_VERSION) throw new ImportError("newer-backup");
  return backupFileSchema.parse(content);
}

/** Blocks the thread while Argon2id runs. Altered content is indistinguishable from a wrong password. */
export function decryptBackup(cipher: Cipher, backup: BackupFile, password: string): VaultPayload {
  let plaintext: Uint8Array;
  try {
    plaintext = decryptWithPassword(cipher, backup, password, getAdditionalData(backup.formatVersion));
  } catch {
    throw new ImportError("wrong-password");
  }
  return vaultPayloadSchema.parse(JSON.parse(toBuffer(plaintext).toString()));
}
