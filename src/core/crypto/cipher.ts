export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const SALT_BYTES = 16;

export interface KdfParams {
  memKiB: number;
  iterations: number;
}

/** The libsodium functions that both react-native-libsodium and libsodium-wrappers-sumo provide. */
export interface Sodium {
  crypto_pwhash_ALG_ARGON2ID13: number;
  randombytes_buf(length: number): Uint8Array;
  crypto_generichash(hashLength: number, message: string, key: Uint8Array): Uint8Array;
  crypto_pwhash(
    keyLength: number,
    password: string,
    salt: Uint8Array,
    opsLimit: number,
    memLimit: number,
    algorithm: number,
  ): Uint8Array;
  crypto_aead_xchacha20poly1305_ietf_encrypt(
    message: Uint8Array,
    additionalData: string,
    secretNonce: null,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
  crypto_aead_xchacha20poly1305_ietf_decrypt(
    secretNonce: null,
    ciphertext: Uint8Array,
    additionalData: string,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
}

/** All methods are synchronous. `derivePasswordKey` blocks the thread, so render a busy state before calling it. */
export interface Cipher {
  generateRandomBytes(length: number): Uint8Array;
  /** XChaCha20-Poly1305. Returns a random nonce of NONCE_BYTES followed by the ciphertext. */
  encrypt(plaintext: Uint8Array, key: Uint8Array, additionalData: string): Uint8Array;
  /** Throws if `key`, `additionalData` or any byte of `encrypted` is wrong. */
  decrypt(encrypted: Uint8Array, key: Uint8Array, additionalData: string): Uint8Array;
  /** Argon2id over the NFKC form of `password`. */
  derivePasswordKey(password: string, salt: Uint8Array, params: KdfParams): Uint8Array;
  /** BLAKE2b of `contextLabel`, keyed with `secret`, which must be at least 16 random bytes. */
  deriveSubkey(secret: Uint8Array, contextLabel: string): Uint8Array;
}

/** react-native-libsodium reads `input.slice().buffer`, which for a Buffer is all of the memory behind the view. */
function copyBytes(bytes: Uint8Array): Uint8Array {
  return new Uint8Array(bytes);
}

export function createCipher(sodium: Sodium): Cipher {
  return {
    generateRandomBytes: (length) => sodium.randombytes_buf(length),
    encrypt(plaintext, key, additionalData) {
      const nonce = sodium.randombytes_buf(NONCE_BYTES);
      const ciphertext = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        copyBytes(plaintext),
        additionalData,
        null,
        nonce,
        copyBytes(key),
      );
      return Buffer.concat([nonce, ciphertext]);
    },
    decrypt(encrypted, key, additionalData) {
      const nonce = copyBytes(encrypted.subarray(0, NONCE_BYTES));
      const ciphertext = copyBytes(encrypted.subarray(NONCE_BYTES));
      return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(null, ciphertext, additionalData, nonce, copyBytes(key));
    },
    derivePasswordKey: (password, salt, { memKiB, iterations }) =>
      sodium.crypto_pwhash(
        KEY_BYTES,
        password.normalize("NFKC"),
        copyBytes(salt),
        iterations,
        memKiB * 1024,
        sodium.crypto_pwhash_ALG_ARGON2ID13,
      ),
    deriveSubkey: (secret, contextLabel) => sodium.crypto_generichash(KEY_BYTES, contextLabel, copyBytes(secret)),
  };
}
