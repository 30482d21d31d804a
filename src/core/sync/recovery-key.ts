import { base32crockford } from "@scure/base";
import type { Cipher } from "@/core/crypto/cipher";

const SECRET_BYTES = 16;
const CHECKSUM_BYTES = 4;
const GROUP_LENGTH = 4;
export const GROUP_SEPARATOR = "-";

/** The checksum comes first, so that the last group, which the user types back, consists of random bits. */
function encodeSecret(cipher: Cipher, secret: Uint8Array): string {
  const checksum = cipher.deriveSubkey(secret, "siteskiff/recovery-key/checksum").subarray(0, CHECKSUM_BYTES);
  return base32crockford.encode(Uint8Array.from([...checksum, ...secret]));
}

/** Removes separators and applies Crockford's rules for letter case and look-alike characters. */
function normalizeInput(input: string): string {
  return input
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}

/** Returns 128 random bits and their checksum as eight groups, such as "7QK2-M9XD-…". */
export function generateRecoveryKey(cipher: Cipher): string {
  return encodeSecret(cipher, cipher.generateRandomBytes(SECRET_BYTES)).replace(/.{4}(?!$)/g, `$&${GROUP_SEPARATOR}`);
}

/** Returns the key that wraps the data key. Throws if `recoveryKey` is malformed or its checksum is wrong. */
export function deriveRecoveryWrappingKey(cipher: Cipher, recoveryKey: string): Uint8Array {
  const characters = normalizeInput(recoveryKey);
  const secret = base32crockford.decode(characters).subarray(CHECKSUM_BYTES);
  if (secret.length !== SECRET_BYTES || encodeSecret(cipher, secret) !== characters) {
    throw new Error("recoveryKey has a wrong length or checksum");
  }
  return cipher.deriveSubkey(secret, "siteskiff/recovery-key/wrapping-key");
}

export function matchesLastGroup(recoveryKey: string, input: string): boolean {
  return normalizeInput(input) === recoveryKey.slice(-GROUP_LENGTH);
}
