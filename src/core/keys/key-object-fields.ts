import { base64urlnopad } from "@scure/base";
import type { PlatformCrypto } from "@/core/ssh/ssh-platform";
import { KeyError } from "./key-error";
import type { KeyFields } from "./openssh-key-format";

const UNCOMPRESSED_POINT_PREFIX = Uint8Array.of(4);
const CURVE_NAMES: Partial<Record<string, string>> = { "P-256": "nistp256", "P-384": "nistp384", "P-521": "nistp521" };

export type PrivateKeyObject = ReturnType<PlatformCrypto["createPrivateKey"]>;

function decodeParameter(base64Url = ""): Uint8Array {
  return base64urlnopad.decode(base64Url);
}

/** Converts an unsigned JWK integer to an "mpint": minimal length, with a zero byte before a set high bit. */
function toMpint(base64Url: string | undefined): Uint8Array {
  const bytes = decodeParameter(base64Url);
  const magnitude = bytes.subarray(bytes.findIndex((byte) => byte !== 0));
  return magnitude[0] & 0x80 ? Buffer.concat([Buffer.alloc(1), magnitude]) : magnitude;
}

export function getKeyFields(keyObject: PrivateKeyObject): KeyFields {
  const { asymmetricKeyType } = keyObject;
  if (asymmetricKeyType !== "rsa" && asymmetricKeyType !== "ed25519" && asymmetricKeyType !== "ec") {
    throw new KeyError("unsupported-type", `asymmetricKeyType=${asymmetricKeyType}`);
  }
  const jwk = keyObject.export({ format: "jwk" });
  if (asymmetricKeyType === "rsa") {
    return {
      publicFields: ["ssh-rsa", ...[jwk.e, jwk.n].map(toMpint)],
      privateFields: ["ssh-rsa", ...[jwk.n, jwk.e, jwk.d, jwk.qi, jwk.p, jwk.q].map(toMpint)],
    };
  }
  if (asymmetricKeyType === "ed25519") {
    const publicKey = decodeParameter(jwk.x);
    const publicFields = ["ssh-ed25519", publicKey];
    return { publicFields, privateFields: [...publicFields, Buffer.concat([decodeParameter(jwk.d), publicKey])] };
  }
  const curveName = CURVE_NAMES[jwk.crv ?? ""];
  if (!curveName) throw new KeyError("unsupported-type", `crv=${jwk.crv}`);
  const point = Buffer.concat([UNCOMPRESSED_POINT_PREFIX, decodeParameter(jwk.x), decodeParameter(jwk.y)]);
  const publicFields = [`ecdsa-sha2-${curveName}`, curveName, point];
  return { publicFields, privateFields: [...publicFields, toMpint(jwk.d)] };
}
