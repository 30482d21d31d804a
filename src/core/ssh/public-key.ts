import type { HostIdentity } from "@/core/servers/known-hosts";
import type { PlatformCrypto } from "./ssh-platform";

const LENGTH_PREFIX_BYTES = 4;

/** `publicKeyBlob` is in SSH wire format, which starts with the length-prefixed key type (RFC 4253, section 6.6). */
export function getKeyIdentity(crypto: PlatformCrypto, publicKeyBlob: Buffer): HostIdentity {
  const keyTypeEnd = LENGTH_PREFIX_BYTES + publicKeyBlob.readUInt32BE(0);
  return {
    keyType: publicKeyBlob.toString("latin1", LENGTH_PREFIX_BYTES, keyTypeEnd),
    fingerprintSha256: crypto.createHash("sha256").update(publicKeyBlob).digest("hex"),
  };
}
