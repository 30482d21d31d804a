// Writes the unencrypted "openssh-key-v1" container that PROTOCOL.key in the OpenSSH source describes.
import { base64urlnopad } from "@scure/base";
import { KeyError } from "./key-error";

const BLOCK_BYTES = 8;
const UNCOMPRESSED_POINT_PREFIX = Buffer.from([4]);
const CURVE_NAMES: Partial<Record<string, string>> = { "P-256": "nistp256", "P-384": "nistp384", "P-521": "nistp521" };

/** The fields of a key in SSH wire order. Both lists start with the key type. */
export interface KeyFields {
  publicFields: (Uint8Array | string)[];
  privateFields: (Uint8Array | string)[];
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value, 0);
  return bytes;
}

function encodeFields(fields: (Uint8Array | string)[]): Buffer {
  const values = fields.map((field) => (typeof field === "string" ? Buffer.from(field) : field));
  return Buffer.concat(values.flatMap((value) => [encodeUint32(value.length), value]));
}

function decodeParameter(base64Url = ""): Buffer {
  return Buffer.from(base64urlnopad.decode(base64Url.replace(/[=.]+$/, "")));
}

/** Converts an unsigned JWK integer to an "mpint": minimal length, with a zero byte before a set high bit. */
function toMpint(base64Url: string | undefined): Uint8Array {
  const bytes = decodeParameter(base64Url);
  const magnitude = bytes.subarray(bytes.findIndex((byte) => byte !== 0));
  return magnitude[0] & 0x80 ? Buffer.concat([Buffer.alloc(1), magnitude]) : magnitude;
}

export function getJwkFields(jwk: JsonWebKey): KeyFields {
  if (jwk.kty === "RSA") {
    return {
      publicFields: ["ssh-rsa", ...[jwk.e, jwk.n].map(toMpint)],
      privateFields: ["ssh-rsa", ...[jwk.n, jwk.e, jwk.d, jwk.qi, jwk.p, jwk.q].map(toMpint)],
    };
  }
  if (jwk.crv === "Ed25519") {
    const publicKey = decodeParameter(jwk.x);
    const publicFields = ["ssh-ed25519", publicKey];
    return { publicFields, privateFields: [...publicFields, Buffer.concat([decodeParameter(jwk.d), publicKey])] };
  }
  const curveName = CURVE_NAMES[jwk.crv ?? ""];
  if (!curveName) throw new KeyError("unsupported-type", `kty=${jwk.kty} crv=${jwk.crv}`);
  const point = Buffer.concat([UNCOMPRESSED_POINT_PREFIX, decodeParameter(jwk.x), decodeParameter(jwk.y)]);
  const publicFields = [`ecdsa-sha2-${curveName}`, curveName, point];
  return { publicFields, privateFields: [...publicFields, toMpint(jwk.d)] };
}

export function encodeOpenSshPrivateKey({ publicFields, privateFields }: KeyFields, comment: string): string {
  // The two check integers only detect a wrong passphrase, so any equal pair is valid in an unencrypted key.
  const privateSection = Buffer.concat([encodeUint32(0), encodeUint32(0), encodeFields([...privateFields, comment])]);
  const paddingLength = (BLOCK_BYTES - (privateSection.length % BLOCK_BYTES)) % BLOCK_BYTES;
  const padding = Uint8Array.from({ length: paddingLength }, (_, index) => index + 1);
  const container = Buffer.concat([
    Buffer.from("openssh-key-v1\0"),
    encodeFields(["none", "none", ""]),
    encodeUint32(1),
    encodeFields([encodeFields(publicFields), Buffer.concat([privateSection, padding])]),
  ]);
  const body = container.toString("base64").replace(/.{1,70}/g, "$&\n");
  return `-----BEGIN OPENSSH PRIVATE KEY-----\n${body}-----END OPENSSH PRIVATE KEY-----\n`;
}
