import { utils } from "ssh2";
import { getErrorMessage } from "@/core/remote/remote-error";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { KeyError } from "./key-error";
import { encodeOpenSshPrivateKey, getJwkFields } from "./openssh-key-format";

// -----BEGIN RSA PRIVATE KEY----- ... -----END RSA PRIVATE KEY-----
const PEM_BLOCK = /-----BEGIN ([A-Z ]*PRIVATE KEY)-----([\s\S]*?)-----END \1-----/;
// Proc-Type: 4,ENCRYPTED
const PEM_HEADER = /(Proc-Type|DEK-Info):\s*(\S+)/g;
// "ssh-ed25519 AAAAC3Nz... me@laptop" or "---- BEGIN SSH2 PUBLIC KEY ----"
const PUBLIC_KEY = /(ssh|ecdsa)-[\w@.-]+\s+AAAA|BEGIN [A-Z0-9 ]*PUBLIC KEY/;

/** Rebuilds the PEM block in `text`, whose line breaks and indentation a mail or chat app can have changed. */
function normalizePem(text: string): string {
  const match = PEM_BLOCK.exec(text);
  if (!match) throw new KeyError(PUBLIC_KEY.test(text) ? "public-key" : "unknown-format");
  const [, label, content] = match;
  const headers = [...content.matchAll(PEM_HEADER)].map(([, name, value]) => `${name}: ${value}\n`).join("");
  const body = content
    .replace(PEM_HEADER, "")
    .replace(/\s/g, "")
    .replace(/.{1,64}/g, "$&\n");
  return `-----BEGIN ${label}-----\n${headers && `${headers}\n`}${body}-----END ${label}-----\n`;
}

function decryptOpenSshKey(pem: string, passphrase: string): { pem: string; comment: string } {
  const parsedKey = utils.parseKey(pem, passphrase || undefined);
  if ("getPrivatePEM" in parsedKey) return { pem: parsedKey.getPrivatePEM(), comment: parsedKey.comment };
  // The errors of ssh2's key parser have no codes.
  if (parsedKey.message.includes("passphrase"))
    throw new KeyError(passphrase ? "wrong-passphrase" : "passphrase-required");
  throw new KeyError(parsedKey.message.includes("key type") ? "unsupported-type" : "unknown-format", parsedKey.message);
}

function parsePem(
  crypto: PlatformCrypto,
  pem: string,
  passphrase: string,
): ReturnType<PlatformCrypto["createPrivateKey"]> {
  const isEncrypted = pem.includes("ENCRYPTED");
  if (isEncrypted && !passphrase) throw new KeyError("passphrase-required");
  try {
    return crypto.createPrivateKey({ key: pem, format: "pem", passphrase: isEncrypted ? passphrase : undefined });
  } catch (error) {
    throw new KeyError(isEncrypted ? "wrong-passphrase" : "unknown-format", getErrorMessage(error));
  }
}

/** Converts an OpenSSH, PEM or PKCS#8 private key to an unencrypted OpenSSH key. Throws KeyError. */
export function importPrivateKey(crypto: PlatformCrypto, text: string, passphrase: string): string {
  const normalizedPem = normalizePem(text);
  const { pem, comment } = normalizedPem.startsWith("-----BEGIN OPENSSH")
    ? decryptOpenSshKey(normalizedPem, passphrase)
    : { pem: normalizedPem, comment: "" };
  const keyObject = parsePem(crypto, pem, passphrase);
  if (keyObject.asymmetricKeyType === "dsa") throw new KeyError("unsupported-type", "asymmetricKeyType=dsa");
  return encodeOpenSshPrivateKey(getJwkFields(keyObject.export({ format: "jwk" })), comment);
}
