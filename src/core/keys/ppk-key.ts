import { encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { KeyError } from "./key-error";
import { encodeOpenSshPrivateKey, type KeyFields } from "./openssh-key-format";
import type { Argon2Parameters, Argon2Variant, PpkFile } from "./ppk-file";
import { createWireReader, encodeFields, encodeUint32 } from "./wire-format";

const CIPHER_KEY_BYTES = 32;
const IV_BYTES = 16;
const MAC_KEY_BYTES = 32;
const ED25519_SEED_BYTES = 32;

/** The signature of react-native-quick-crypto's `argon2Sync`, which Node 20 lacks. */
export type DeriveArgon2 = (
  variant: Argon2Variant,
  parameters: Argon2Parameters & { message: Uint8Array; tagLength: number },
) => Uint8Array;

interface PpkSecrets {
  cipherKey: Uint8Array;
  iv: Uint8Array;
  macKey: Uint8Array;
}

function deriveVersion2Secrets(crypto: PlatformCrypto, passphrase: Buffer): PpkSecrets {
  const hashWithPrefix = (prefix: Buffer): Buffer =>
    crypto
      .createHash("sha1")
      .update(Buffer.concat([prefix, passphrase]))
      .digest();
  const keyBlocks = [0, 1].map((blockIndex) => hashWithPrefix(encodeUint32(blockIndex)));
  return {
    cipherKey: Buffer.concat(keyBlocks).subarray(0, CIPHER_KEY_BYTES),
    iv: Buffer.alloc(IV_BYTES),
    macKey: hashWithPrefix(Buffer.from("putty-private-key-file-mac-key")),
  };
}

/** All three secrets of an unencrypted file are empty. */
function deriveVersion3Secrets(deriveArgon2: DeriveArgon2, { kdf }: PpkFile, passphrase: Buffer): PpkSecrets {
  const macKeyOffset = CIPHER_KEY_BYTES + IV_BYTES;
  const tagLength = macKeyOffset + MAC_KEY_BYTES;
  const tag = kdf ? deriveArgon2(kdf.variant, { ...kdf, message: passphrase, tagLength }) : Buffer.alloc(0);
  return {
    cipherKey: tag.subarray(0, CIPHER_KEY_BYTES),
    iv: tag.subarray(CIPHER_KEY_BYTES, macKeyOffset),
    macKey: tag.subarray(macKeyOffset),
  };
}

function decryptBlob(crypto: PlatformCrypto, blob: Buffer, { cipherKey, iv }: PpkSecrets): Buffer {
  const decipher = crypto.createDecipheriv("aes-256-cbc", cipherKey, iv).setAutoPadding(false);
  return Buffer.concat([decipher.update(blob), decipher.final()]);
}

function readFields(blob: Buffer, fieldCount: number): Buffer[] {
  return Array.from({ length: fieldCount }, createWireReader(blob).readField);
}

function getPpkFields({ keyType, publicBlob }: PpkFile, privateBlob: Buffer): KeyFields {
  if (keyType === "ssh-ed25519") {
    const publicFields = readFields(publicBlob, 2);
    // PuTTY stores the seed as a little-endian integer, whose trailing zero bytes can be absent.
    const seed = Buffer.alloc(ED25519_SEED_BYTES);
    seed.set(readFields(privateBlob, 1)[0]);
    return { publicFields, privateFields: [...publicFields, Buffer.concat([seed, publicFields[1]])] };
  }
  const publicFields = readFields(publicBlob, 3);
  if (keyType !== "ssh-rsa") return { publicFields, privateFields: [...publicFields, ...readFields(privateBlob, 1)] };
  const [, publicExponent, modulus] = publicFields;
  const [privateExponent, primeP, primeQ, coefficient] = readFields(privateBlob, 4);
  return {
    publicFields,
    privateFields: [keyType, modulus, publicExponent, privateExponent, coefficient, primeP, primeQ],
  };
}

/** Decrypts `file`, verifies its MAC, and returns an unencrypted OpenSSH key. */
export function importPpkKey(
  crypto: PlatformCrypto,
  deriveArgon2: DeriveArgon2,
  file: PpkFile,
  passphrase: string,
): string {
  const isEncrypted = file.encryption !== "none";
  if (isEncrypted && !passphrase) throw new KeyError("passphrase-required");
  const passphraseBytes = Buffer.from(isEncrypted ? passphrase : "");
  const secrets =
    file.version === 2
      ? deriveVersion2Secrets(crypto, passphraseBytes)
      : deriveVersion3Secrets(deriveArgon2, file, passphraseBytes);
  const privateBlob = isEncrypted ? decryptBlob(crypto, file.privateBlob, secrets) : file.privateBlob;
  // The MAC covers the bytes of the comment, which PuTTYgen writes in the Windows code page.
  const computeMac = (comment: string): string =>
    crypto
      .createHmac(file.version === 2 ? "sha1" : "sha256", secrets.macKey)
      .update(encodeFields([file.keyType, file.encryption, encodeLosslessUtf8(comment), file.publicBlob, privateBlob]))
      .digest("hex");
  const comment = file.commentCandidates.find((candidate) => computeMac(candidate) === file.mac);
  if (comment === undefined) {
    throw new KeyError(isEncrypted ? "wrong-passphrase" : "unknown-format", "Private-MAC mismatch");
  }
  return encodeOpenSshPrivateKey(getPpkFields(file, privateBlob), comment);
}
