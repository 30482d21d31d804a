// The "openssh-key-v1" container that PROTOCOL.key in the OpenSSH source describes.
import { utils } from "ssh2";
import { KeyError } from "./key-error";
import { assertKdfLimit, assertSupportedKeyType } from "./key-limits";
import { createWireReader, encodeFields, encodeUint32, type WireField } from "./wire-format";

const MAGIC = "openssh-key-v1\0";
const BLOCK_BYTES = 8;

/** The fields of a key in SSH wire order. Both lists start with the key type. */
export interface KeyFields {
  publicFields: WireField[];
  privateFields: WireField[];
}

/** Refuses an unsupported key before its passphrase is requested. Returns whether the key is encrypted. */
function checkHeader(container: Uint8Array): boolean {
  const reader = createWireReader(container.subarray(MAGIC.length));
  const [cipherName, _kdfName, kdfOptions] = [reader.readField(), reader.readField(), reader.readField()];
  const keyCount = reader.readUint32();
  if (keyCount !== 1) throw new KeyError("unknown-format", `keyCount=${keyCount}`);
  assertSupportedKeyType(createWireReader(reader.readField()).readField().toString());
  if (cipherName.toString() === "none") return false;

  const kdfReader = createWireReader(kdfOptions);
  const [_salt, rounds] = [kdfReader.readField(), kdfReader.readUint32()];
  assertKdfLimit("bcryptRounds", rounds);
  return true;
}

/** `container` is the decoded body of `pem`. Returns the key as unencrypted PEM that OpenSSL reads. */
export function decryptOpenSshKey(
  pem: string,
  container: Uint8Array,
  passphrase: string,
): { pem: string; comment: string } {
  const isEncrypted = checkHeader(container);
  if (isEncrypted && !passphrase) throw new KeyError("passphrase-required");
  const parsedKey = utils.parseKey(pem, passphrase);
  if ("getPrivatePEM" in parsedKey) return { pem: parsedKey.getPrivatePEM(), comment: parsedKey.comment };
  // The errors of ssh2's key parser have no codes: "Malformed OpenSSH private key", "Unsupported cipher for ...".
  const isFormatError = !isEncrypted || /^(Malformed|Unsupported (cipher|kdf|OpenSSH))/.test(parsedKey.message);
  throw new KeyError(isFormatError ? "unknown-format" : "wrong-passphrase", parsedKey.message);
}

/** Returns an unencrypted key file. */
export function encodeOpenSshPrivateKey({ publicFields, privateFields }: KeyFields, comment: string): string {
  // The two check integers only detect a wrong passphrase, so any equal pair is valid in an unencrypted key.
  const privateSection = Buffer.concat([encodeUint32(0), encodeUint32(0), encodeFields([...privateFields, comment])]);
  const paddingLength = (BLOCK_BYTES - (privateSection.length % BLOCK_BYTES)) % BLOCK_BYTES;
  const padding = Uint8Array.from({ length: paddingLength }, (_, index) => index + 1);
  const container = Buffer.concat([
    Buffer.from(MAGIC),
    encodeFields(["none", "none", ""]),
    encodeUint32(1),
    encodeFields([encodeFields(publicFields), Buffer.concat([privateSection, padding])]),
  ]);
  const body = container.toString("base64").replace(/.{1,70}/g, "$&\n");
  return `-----BEGIN OPENSSH PRIVATE KEY-----\n${body}-----END OPENSSH PRIVATE KEY-----\n`;
}
