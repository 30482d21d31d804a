import * as z from "zod/mini";
import { type Cipher, type KdfParams, SALT_BYTES } from "@/core/crypto/cipher";
import { toBuffer } from "@/core/encoding/buffer";

const KDF_PARAMS: KdfParams = { memKiB: 65_536, iterations: 5 };

/**
 * Binary fields are base64, and `ciphertext` starts with its nonce. The bounds of `kdfParams` stop untrusted input
 * from weakening the derivation or exhausting the device's memory.
 */
export const passwordEnvelopeSchema = z.object({
  // react-native-libsodium reads SALT_BYTES without checking the length.
  salt: z.string().check(z.refine((salt) => Buffer.from(salt, "base64").length === SALT_BYTES)),
  kdfParams: z.object({
    memKiB: z.int().check(z.minimum(65_536), z.maximum(262_144)),
    iterations: z.int().check(z.minimum(3), z.maximum(10)),
  }),
  ciphertext: z.string(),
});

export type PasswordEnvelope = z.infer<typeof passwordEnvelopeSchema>;

/** Blocks the thread while Argon2id runs. */
export function encryptWithPassword(
  cipher: Cipher,
  plaintext: Uint8Array,
  password: string,
  additionalData: string,
): PasswordEnvelope {
  const salt = cipher.generateRandomBytes(SALT_BYTES);
  const key = cipher.derivePasswordKey(password, salt, KDF_PARAMS);
  return {
    salt: toBuffer(salt).toString("base64"),
    kdfParams: KDF_PARAMS,
    ciphertext: toBuffer(cipher.encrypt(plaintext, key, additionalData)).toString("base64"),
  };
}

/** Blocks the thread while Argon2id runs. Throws if `envelope` is out of bounds or any argument is wrong. */
export function decryptWithPassword(
  cipher: Cipher,
  envelope: PasswordEnvelope,
  password: string,
  additionalData: string,
): Uint8Array {
  const { salt, kdfParams, ciphertext } = passwordEnvelopeSchema.parse(envelope);
  const key = cipher.derivePasswordKey(password, Buffer.from(salt, "base64"), kdfParams);
  return cipher.decrypt(Buffer.from(ciphertext, "base64"), key, additionalData);
}
