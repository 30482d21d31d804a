import { generateKeyPairSync } from "node:crypto";
import { keys } from "@dev/node/node-services";
import { BerWriter } from "asn1";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { encodeFields, encodeUint32 } from "./wire-format";

function generatePem(type, options = {}, encoding = {}) {
  return generateKeyPairSync(type, options).privateKey.export({ type: "pkcs8", format: "pem", ...encoding });
}

function toPem(label, bytes) {
  return `-----BEGIN ${label}-----\n${bytes.toString("base64")}\n-----END ${label}-----\n`;
}

function getErrorCode(text, passphrase = "") {
  return keys.importPrivateKey(text, passphrase).catch((error) => error.code);
}

describe("a pasted key", () => {
  test.each([
    ["CRLF line ends", (text) => text.replaceAll("\n", "\r\n")],
    ["stray spaces around each line", (text) => text.replace(/^.*$/gm, "  $& \t")],
    ["its line breaks turned into spaces", (text) => text.replaceAll("\n", " ")],
    ["non-breaking spaces", (text) => text.replaceAll(" ", "\u00a0")],
    ["a BOM and text around it", (text) => `\ufeffHere is the key:\n${text}\nRegards`],
  ])("is read with %s", async (_description, distortText) => {
    const privateKey = await keys.generatePrivateKey();

    expect(await keys.importPrivateKey(distortText(privateKey), "")).toBe(privateKey);
  });

  test("keeps its encryption headers when its line breaks are lost", async () => {
    const pem = generatePem(
      "ec",
      { namedCurve: "P-256" },
      { type: "sec1", cipher: "aes-128-cbc", passphrase: "secret" },
    );

    expect(await keys.importPrivateKey(pem.replaceAll("\n", " "), "secret")).toBe(
      await keys.importPrivateKey(pem, "secret"),
    );
  });

  test("ignores a passphrase that it does not need", async () => {
    const privateKey = await keys.generatePrivateKey();

    expect(await keys.importPrivateKey(privateKey, "unneeded")).toBe(privateKey);
  });
});

test("reads a key file that PowerShell saved as UTF-16", async () => {
  const privateKey = await keys.generatePrivateKey();
  const text = decodeLosslessUtf8(Buffer.from(`\ufeff${privateKey}`, "utf16le"));

  expect(await keys.importPrivateKey(text, "")).toBe(privateKey);
});

describe("error codes", () => {
  const encryptedPem = generatePem("ed25519", {}, { cipher: "aes-256-cbc", passphrase: "secret" });

  test("a missing passphrase is passphrase-required", async () => {
    expect(await getErrorCode(encryptedPem)).toBe("passphrase-required");
  });

  test("a wrong passphrase is wrong-passphrase", async () => {
    expect(await getErrorCode(encryptedPem, "wrong")).toBe("wrong-passphrase");
  });

  test("an authorized_keys line is public-key", async () => {
    const { publicKey } = await keys.describePrivateKey(await keys.generatePrivateKey());

    expect(await getErrorCode(publicKey)).toBe("public-key");
  });

  test("a PEM public key is public-key", async () => {
    const pem = generateKeyPairSync("ed25519").publicKey.export({ type: "spki", format: "pem" });

    expect(await getErrorCode(pem)).toBe("public-key");
  });

  test("other text is unknown-format", async () => {
    expect(await getErrorCode("correct horse battery staple")).toBe("unknown-format");
  });

  test("a key with a missing line is unknown-format", async () => {
    const lines = (await keys.generatePrivateKey()).split("\n");

    expect(await getErrorCode(lines.filter((_line, index) => index !== 3).join("\n"))).toBe("unknown-format");
  });

  test.each([
    ["ed448", {}],
    ["ec", { namedCurve: "secp256k1" }],
  ])("a key of type %s %j is unsupported-type", async (type, options) => {
    expect(await getErrorCode(generatePem(type, options))).toBe("unsupported-type");
  });
});

describe("an excessive KDF cost is refused before any derivation", () => {
  function createPbes2Pem(kdfOid, costParameters) {
    const writer = new BerWriter();
    writer.startSequence();
    for (const oid of ["1.2.840.113549.1.5.13", kdfOid]) {
      writer.startSequence();
      writer.writeOID(oid);
      writer.startSequence();
    }
    writer.writeString("saltsalt");
    for (const parameter of costParameters) writer.writeInt(parameter);
    for (let depth = 5; depth > 0; depth--) writer.endSequence();
    return toPem("ENCRYPTED PRIVATE KEY", writer.buffer);
  }

  test("bcrypt rounds in an OpenSSH key", async () => {
    const kdfOptions = Buffer.concat([encodeFields(["salt"]), encodeUint32(1_000_000)]);
    const container = Buffer.concat([
      Buffer.from("openssh-key-v1\0"),
      encodeFields(["aes256-ctr", "bcrypt", kdfOptions]),
      encodeUint32(1),
      encodeFields([encodeFields(["ssh-ed25519"]), Buffer.alloc(16)]),
    ]);

    expect(await getErrorCode(toPem("OPENSSH PRIVATE KEY", container), "secret")).toBe("kdf-limit-exceeded");
  });

  test.each([
    ["PBKDF2 iterations", "1.2.840.113549.1.5.12", [2_000_000_000]],
    ["scrypt parallelism", "1.3.6.1.4.1.11591.4.11", [16_384, 8, 10_000]],
  ])("%s in a PKCS#8 key", async (_description, kdfOid, costParameters) => {
    expect(await getErrorCode(createPbes2Pem(kdfOid, costParameters), "secret")).toBe("kdf-limit-exceeded");
  });

  test.each([{ memory: 4_000_000 }, { passes: 1_000_000 }, { parallelism: 1_000 }])(
    "Argon2 %j in a PuTTY key",
    async ({ memory = 8192, passes = 1, parallelism = 1 }) => {
      const text = `PuTTY-User-Key-File-3: ssh-ed25519
        Encryption: aes256-cbc
        Key-Derivation: Argon2id
        Argon2-Memory: ${memory}
        Argon2-Passes: ${passes}
        Argon2-Parallelism: ${parallelism}
        Argon2-Salt: 00112233445566778899aabbccddeeff
        Private-MAC: 00`;

      expect(await getErrorCode(text, "secret")).toBe("kdf-limit-exceeded");
    },
  );
});

test("generates a different key each time", async () => {
  expect(await keys.generatePrivateKey()).not.toBe(await keys.generatePrivateKey());
});

test("describes a generated key as one Ed25519 line for authorized_keys", async () => {
  const { publicKey } = await keys.describePrivateKey(await keys.generatePrivateKey());

  expect(publicKey).toMatch(/^ssh-ed25519 [\w+/]{68} siteskiff$/);
});
