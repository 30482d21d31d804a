import { getErrorMessage } from "@/core/remote/remote-error";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { KeyError } from "./key-error";
import { getKeyFields, type PrivateKeyObject } from "./key-object-fields";
import { decryptOpenSshKey, encodeOpenSshPrivateKey } from "./openssh-key-format";
import { assertPkcs8KdfLimit } from "./pkcs8-kdf";

// -----BEGIN RSA PRIVATE KEY----- ... -----END RSA PRIVATE KEY-----
const PEM_BLOCK = /-----BEGIN ([A-Z ]*PRIVATE KEY)-----(.*?)-----END \1-----/;
// Proc-Type: 4,ENCRYPTED
const PEM_HEADER = /(Proc-Type|DEK-Info): ?(\S+)/g;
// "ssh-ed25519 AAAAC3Nz... me@laptop" or "---- BEGIN SSH2 PUBLIC KEY ----"
const PUBLIC_KEY = /(ssh|ecdsa)-[\w@.-]+\s+AAAA|BEGIN [A-Z0-9 ]*PUBLIC KEY/;

/** Rebuilds the PEM block in `text`, whose line breaks and spaces a mail or chat app can have changed. */
function findPemBlock(text: string): { label: string; pem: string; body: Buffer } {
  const match = PEM_BLOCK.exec(text.replace(/\s+/g, " "));
  if (!match) throw new KeyError(PUBLIC_KEY.test(text) ? "public-key" : "unknown-format");
  const [, label, content] = match;
  const headers = [...content.matchAll(PEM_HEADER)].map(([, name, value]) => `${name}: ${value}\n`).join("");
  const base64 = content.replace(PEM_HEADER, "").replaceAll(" ", "");
  const lines = base64.replace(/.{1,64}/g, "$&\n");
  return {
    label,
    pem: `-----BEGIN ${label}-----\n${headers && `${headers}\n`}${lines}-----END ${label}-----\n`,
    body: Buffer.from(base64, "base64"),
  };
}

function decryptPem(crypto: PlatformCrypto, pem: string, passphrase: string): PrivateKeyObject {
  if (!passphrase) throw new KeyError("passphrase-required");
  try {
    return crypto.createPrivateKey({ key: pem, format: "pem", passphrase });
  } catch (error) {
    throw new KeyError("wrong-passphrase", getErrorMessage(error));
  }
}

/** Converts an OpenSSH, PKCS#1, SEC 1 or PKCS#8 key to an unencrypted OpenSSH key. */
export function importPemKey(crypto: PlatformCrypto, text: string, passphrase: string): string {
  const { label, pem, body } = findPemBlock(text);
  if (label === "OPENSSH PRIVATE KEY") {
    const decryptedKey = decryptOpenSshKey(pem, body, passphrase);
    return encodeOpenSshPrivateKey(getKeyFields(crypto.createPrivateKey(decryptedKey.pem)), decryptedKey.comment);
  }
  const isEncryptedPkcs8 = label === "ENCRYPTED PRIVATE KEY";
  if (isEncryptedPkcs8) assertPkcs8KdfLimit(body);
  const isEncrypted = isEncryptedPkcs8 || pem.includes("DEK-Info:");
  const keyObject = isEncrypted ? decryptPem(crypto, pem, passphrase) : crypto.createPrivateKey(pem);
  return encodeOpenSshPrivateKey(getKeyFields(keyObject), "");
}
