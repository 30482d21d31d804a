import { utils } from "ssh2";
import { getErrorMessage } from "@/core/remote/remote-error";
import type { HostIdentity } from "@/core/servers/known-hosts";
import { getKeyIdentity } from "@/core/ssh/public-key";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { KeyError } from "./key-error";
import { MAX_KEY_FILE_BYTES } from "./key-limits";
import { getKeyFields } from "./key-object-fields";
import { encodeOpenSshPrivateKey } from "./openssh-key-format";
import { importPemKey } from "./pem-key";
import { parsePpkFile } from "./ppk-file";
import { type DeriveArgon2, importPpkKey } from "./ppk-key";

const GENERATED_KEY_COMMENT = "siteskiff";

export interface KeyDescription extends HostIdentity {
  /** The line for authorized_keys. */
  publicKey: string;
}

/** Operations on SSH private keys. Methods reject with KeyError. */
export interface KeyService {
  /**
   * Converts an OpenSSH, PEM, PKCS#8 or PuTTY key to an unencrypted OpenSSH key. Decrypting blocks the thread for
   * seconds, so render a busy state first. Decode a file with `decodeLosslessUtf8`.
   */
  importPrivateKey(text: string, passphrase: string): Promise<string>;
  /** Returns a new Ed25519 key as an unencrypted OpenSSH key. */
  generatePrivateKey(): Promise<string>;
  describePrivateKey(privateKey: string): Promise<KeyDescription>;
}

export function createKeyService(crypto: PlatformCrypto, deriveArgon2: DeriveArgon2): KeyService {
  return {
    async importPrivateKey(rawText, passphrase) {
      if (rawText.length > MAX_KEY_FILE_BYTES) throw new KeyError("unknown-format", `length=${rawText.length}`);
      // Windows PowerShell redirects output as UTF-16, which puts a zero byte beside each ASCII character.
      const text = rawText.replaceAll("\0", "");
      try {
        const ppkFile = parsePpkFile(text);
        return ppkFile
          ? importPpkKey(crypto, deriveArgon2, ppkFile, passphrase)
          : importPemKey(crypto, text, passphrase);
      } catch (error) {
        throw error instanceof KeyError ? error : new KeyError("unknown-format", getErrorMessage(error));
      }
    },
    async generatePrivateKey() {
      const { privateKey } = crypto.generateKeyPairSync("ed25519", {
        publicKeyEncoding: { type: "spki", format: "pem" },
        privateKeyEncoding: { type: "pkcs8", format: "pem" },
      });
      return encodeOpenSshPrivateKey(getKeyFields(crypto.createPrivateKey(privateKey)), GENERATED_KEY_COMMENT);
    },
    async describePrivateKey(privateKey) {
      const parsedKey = utils.parseKey(privateKey);
      if (!("getPublicSSH" in parsedKey)) throw new KeyError("unknown-format", parsedKey.message);
      const publicKeyBlob = parsedKey.getPublicSSH();
      // A line break in the comment would add a second entry to authorized_keys.
      const comment = parsedKey.comment.replace(/\s+/g, " ");
      return {
        ...getKeyIdentity(crypto, publicKeyBlob),
        publicKey: `${parsedKey.type} ${publicKeyBlob.toString("base64")} ${comment}`.trim(),
      };
    },
  };
}
