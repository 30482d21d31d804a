import { CERTIFICATE_KEY_TYPE, type HostIdentity } from "./known-hosts";

const KEY_TYPE_NAMES: Partial<Record<string, string>> = {
  "ssh-ed25519": "Ed25519",
  "ecdsa-sha2-nistp256": "ECDSA",
  "ecdsa-sha2-nistp384": "ECDSA",
  "ecdsa-sha2-nistp521": "ECDSA",
  "ssh-rsa": "RSA",
  "ssh-dss": "DSA",
  [CERTIFICATE_KEY_TYPE]: "SHA-256",
};

export function formatKeyType(keyType: string): string {
  return KEY_TYPE_NAMES[keyType] ?? keyType;
}

/** Formats a key as `ssh-keygen -l` does, and a certificate as `openssl x509 -fingerprint` does. */
export function formatFingerprint({ keyType, fingerprintSha256 }: HostIdentity): string {
  if (keyType === CERTIFICATE_KEY_TYPE) {
    const hexBytes = fingerprintSha256.toUpperCase().replace(/(..)(?!$)/g, "$1:");
    // Eleven bytes fit on the narrowest phone, so no line ends inside a byte.
    return hexBytes.replace(/(.{32}):/g, "$1\n");
  }
  return `SHA256:${Buffer.from(fingerprintSha256, "hex").toString("base64").replace(/=+$/, "")}`;
}
