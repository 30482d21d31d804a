import * as z from "zod/mini";
import type { Vault } from "@/core/api/backend";
import { type Cipher, NONCE_BYTES } from "@/core/crypto/cipher";
import { toBuffer } from "@/core/encoding/buffer";
import { decryptWithPassword, encryptWithPassword } from "./password-encryption";
import { deriveRecoveryWrappingKey } from "./recovery-key";
import { SyncError } from "./sync-error";
import { PAYLOAD_FORMAT_VERSION, type VaultPayload, vaultPayloadSchema } from "./vault-payload";

const ENCRYPTION_FORMAT_VERSION = 1;

/** A data key and the account that it belongs to. */
export interface VaultKey {
  userId: string;
  dataKey: Uint8Array;
}

/** The fields of a vault that a password change replaces together. */
export type PasswordWrap = Pick<Vault, "salt" | "kdfParams" | "wrappedKeyByPassword">;
export type VaultSecret = { password: string } | { recoveryKey: string };

/** Binds a ciphertext to its context, so that the API server cannot move it to another account, field or version. */
function getAdditionalData(userId: string, purpose: "password" | "recovery" | `payload/${number}`): string {
  return `siteskiff/vault/${ENCRYPTION_FORMAT_VERSION}/${userId}/${purpose}`;
}

/** Blocks the thread while Argon2id runs. */
export function wrapWithPassword(cipher: Cipher, { userId, dataKey }: VaultKey, password: string): PasswordWrap {
  const additionalData = getAdditionalData(userId, "password");
  const { salt, kdfParams, ciphertext } = encryptWithPassword(cipher, dataKey, password, additionalData);
  return { salt, kdfParams, wrappedKeyByPassword: ciphertext };
}

export function wrapWithRecoveryKey(cipher: Cipher, { userId, dataKey }: VaultKey, recoveryKey: string): string {
  const wrappingKey = deriveRecoveryWrappingKey(cipher, recoveryKey);
  return toBuffer(cipher.encrypt(dataKey, wrappingKey, getAdditionalData(userId, "recovery"))).toString("base64");
}

/** Throws "unlock-failed", whatever the cause. With a password it blocks the thread while Argon2id runs. */
export function unwrapDataKey(cipher: Cipher, userId: string, vault: Vault, secret: VaultSecret): Uint8Array {
  try {
    if ("password" in secret) {
      const envelope = { salt: vault.salt, kdfParams: vault.kdfParams, ciphertext: vault.wrappedKeyByPassword };
      return decryptWithPassword(cipher, envelope, secret.password, getAdditionalData(userId, "password"));
    }
    const wrappedKey = Buffer.from(vault.wrappedKeyByRecovery, "base64");
    const wrappingKey = deriveRecoveryWrappingKey(cipher, secret.recoveryKey);
    return cipher.decrypt(wrappedKey, wrappingKey, getAdditionalData(userId, "recovery"));
  } catch {
    throw new SyncError("unlock-failed");
  }
}

/** `version` is the version that the vault will have once it is stored. */
export function encryptPayload(
  cipher: Cipher,
  { userId, dataKey }: VaultKey,
  payload: VaultPayload,
  version: number,
): Pick<Vault, "nonce" | "ciphertext"> {
  const plaintext = Buffer.from(JSON.stringify(payload));
  const encrypted = toBuffer(cipher.encrypt(plaintext, dataKey, getAdditionalData(userId, `payload/${version}`)));
  return { nonce: encrypted.toString("base64", 0, NONCE_BYTES), ciphertext: encrypted.toString("base64", NONCE_BYTES) };
}

function decryptJson(cipher: Cipher, { userId, dataKey }: VaultKey, vault: Vault): unknown {
  try {
    const encrypted = Buffer.concat([Buffer.from(vault.nonce, "base64"), Buffer.from(vault.ciphertext, "base64")]);
    const plaintext = cipher.decrypt(encrypted, dataKey, getAdditionalData(userId, `payload/${vault.version}`));
    return JSON.parse(toBuffer(plaintext).toString());
  } catch {
    throw new SyncError("unlock-failed");
  }
}

/** Throws "unlock-failed" if `vault` is not authentic, and "newer-format" if this release cannot represent it. */
export function decryptPayload(cipher: Cipher, key: VaultKey, vault: Vault): VaultPayload {
  const { data: payload } = z.safeParse(vaultPayloadSchema, decryptJson(cipher, key, vault));
  if (!payload || payload.formatVersion > PAYLOAD_FORMAT_VERSION) throw new SyncError("newer-format");
  return payload;
}
