import { utils } from "ssh2";
import type { HostIdentity } from "@/core/servers/known-hosts";
import { getKeyIdentity } from "@/core/ssh/public-key";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { importPrivateKey } from "./import-private-key";
import { KeyError } from "./key-error";

export interface KeyDescription extends HostIdentity {
  /** The line for authorized_keys. */
  publicKey: string;
}

/** Operations on SSH private keys. Methods reject with KeyError. */
export interface KeyService {
  /** Returns an unencrypted OpenSSH key. Decrypting blocks the thread for seconds, so render a busy state first. */
  importPrivateKey(text: string, passphrase: string): Promise<string>;
  describePrivateKey(privateKey: string): Promise<KeyDescription>;
}

export function createKeyService(crypto: PlatformCrypto): KeyService {
  return {
    importPrivateKey: async (text, passphrase) => importPrivateKey(crypto, text, passphrase),
    async describePrivateKey(privateKey) {
      const parsedKey = utils.parseKey(privateKey);
      if (!("getPublicSSH" in parsedKey)) throw new KeyError("unknown-format", parsedKey.message);
      const publicKeyBlob = parsedKey.getPublicSSH();
      return {
        ...getKeyIdentity(crypto, publicKeyBlob),
        publicKey: `${parsedKey.type} ${publicKeyBlob.toString("base64")}`,
      };
    },
  };
}
