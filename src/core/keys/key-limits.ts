import { KeyError } from "./key-error";

/** An RSA-16384 key has 13 KB. */
export const MAX_KEY_FILE_BYTES = 64 * 1024;

const SUPPORTED_KEY_TYPE = /^(ssh-ed25519|ssh-rsa|ecdsa-sha2-nistp(256|384|521))$/;

/** A key file chooses its own KDF cost, and the derivation blocks the JavaScript thread. */
const KDF_LIMITS = {
  bcryptRounds: 256,
  pbkdfIterations: 2_000_000,
  /** N * r * p. */
  scryptCost: 2 ** 21,
  argon2MemoryKiB: 256 * 1024,
  argon2Parallelism: 16,
  /** Memory * passes. */
  argon2TotalKiB: 4 * 1024 * 1024,
};

export function assertKdfLimit(parameter: keyof typeof KDF_LIMITS, value: number): void {
  if (!Number.isInteger(value) || value < 1) throw new KeyError("unknown-format", `${parameter}=${value}`);
  if (value > KDF_LIMITS[parameter]) {
    throw new KeyError("kdf-limit-exceeded", `${parameter}=${value} exceeds ${KDF_LIMITS[parameter]}`);
  }
}

export function assertSupportedKeyType(keyType: string): void {
  if (!SUPPORTED_KEY_TYPE.test(keyType)) throw new KeyError("unsupported-type", `keyType=${keyType}`);
}
