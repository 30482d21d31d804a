import { createHmac, generateKeyPairSync } from "node:crypto";
import { keys } from "@dev/node/node-services";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { encodeFields } from "./wire-format";

const jwk = generateKeyPairSync("ed25519").privateKey.export({ format: "jwk" });
const publicBlob = encodeFields(["ssh-ed25519", Buffer.from(jwk.x, "base64url")]);
const privateBlob = encodeFields([Buffer.from(jwk.d, "base64url")]);

/** Returns an unencrypted file as PuTTYgen writes it on a Western European Windows. */
function createPpkFile(comment) {
  const macInput = encodeFields(["ssh-ed25519", "none", Buffer.from(comment, "latin1"), publicBlob, privateBlob]);
  const lines = [
    "PuTTY-User-Key-File-3: ssh-ed25519",
    "Encryption: none",
    `Comment: ${comment}`,
    "Public-Lines: 1",
    publicBlob.toString("base64"),
    "Private-Lines: 1",
    privateBlob.toString("base64"),
    `Private-MAC: ${createHmac("sha256", "").update(macInput).digest("hex")}`,
  ];
  return Buffer.from(lines.join("\r\n"), "latin1");
}

test.each(["", "deploy key ", " deploy key", "clé de José"])(
  "imports a PuTTY key with the comment %j",
  async (comment) => {
    const privateKey = await keys.importPrivateKey(decodeLosslessUtf8(createPpkFile(comment)), "");

    expect((await keys.describePrivateKey(privateKey)).publicKey).toContain(publicBlob.toString("base64"));
  },
);
