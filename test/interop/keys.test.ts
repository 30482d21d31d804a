import { execFileSync } from "node:child_process";
import { appendFileSync, copyFileSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { keys } from "@dev/node/node-services";
import { generateKeyFile, startOpenSsh } from "./support/ssh-servers";

const PASSPHRASE = "pâss phrase 鍵";
const KEYGEN_ARGS = {
  Ed25519: ["-t", "ed25519"],
  "ECDSA-256": ["-t", "ecdsa", "-b", "256"],
  "ECDSA-384": ["-t", "ecdsa", "-b", "384"],
  "ECDSA-521": ["-t", "ecdsa", "-b", "521"],
  RSA: ["-t", "rsa", "-b", "2048"],
};

let server;
beforeAll(async () => {
  server = await startOpenSsh();
  for (const [keyType, keygenArgs] of Object.entries(KEYGEN_ARGS)) {
    generateKeyFile(getPath(keyType), keygenArgs);
    authorizeKey(readFileSync(`${getPath(keyType)}.pub`));
  }
});
afterAll(() => server.stop());

function getPath(fileName) {
  return path.join(server.stateDirectory, fileName);
}

function authorizeKey(publicKey) {
  appendFileSync(path.join(server.account.homeDirectory, ".ssh/authorized_keys"), `${publicKey}\n`);
}

function convertWithKeygen(keyType, passphrase, keygenArgs) {
  copyFileSync(getPath(keyType), getPath("converted"));
  execFileSync("ssh-keygen", ["-p", "-N", passphrase, ...keygenArgs, "-f", getPath("converted")]);
  return readFileSync(getPath("converted"), "utf8");
}

function convertWithPuttygen(keyType, passphrase, ppkParameters) {
  writeFileSync(getPath("passphrase"), passphrase);
  const options = ["--ppk-param", ppkParameters, "--new-passphrase", getPath("passphrase"), "-P"];
  execFileSync("puttygen", [getPath(keyType), ...options, "-C", "Zoë's laptop", "-o", getPath("converted.ppk")]);
  return readFileSync(getPath("converted.ppk"), "utf8");
}

const CONVERTERS = {
  OpenSSH: (keyType, passphrase) => convertWithKeygen(keyType, passphrase, ["-a", "1"]),
  PEM: (keyType, passphrase) => convertWithKeygen(keyType, passphrase, ["-m", "PEM"]),
  "PKCS#8": (keyType, passphrase) => convertWithKeygen(keyType, passphrase, ["-m", "PKCS8"]),
  "PPK 2": (keyType, passphrase) => convertWithPuttygen(keyType, passphrase, "version=2"),
  "PPK 3": (keyType, passphrase) => convertWithPuttygen(keyType, passphrase, "version=3,memory=256,passes=2"),
};

async function logIn(keyText, passphrase) {
  const client = await server.connect({ credential: { privateKey: await keys.importPrivateKey(keyText, passphrase) } });
  return client.getHomeDirectory().finally(client.close);
}

describe.each(Object.keys(CONVERTERS))("%s", (format) => {
  // ssh-keygen writes Ed25519 keys only in its own format.
  const keyTypes = Object.keys(KEYGEN_ARGS).filter((keyType) => keyType !== "Ed25519" || !/PEM|PKCS/.test(format));

  test.each(keyTypes)("logs in with an %s key", async (keyType) => {
    expect(await logIn(CONVERTERS[format](keyType, ""), "")).toBe(server.account.homeDirectory);
  });

  test.each(keyTypes)("logs in with an encrypted %s key", async (keyType) => {
    expect(await logIn(CONVERTERS[format](keyType, PASSPHRASE), PASSPHRASE)).toBe(server.account.homeDirectory);
  });

  test("logs in with a key pasted with CRLF and stray spaces", async () => {
    const keyText = CONVERTERS[format]("RSA", PASSPHRASE).replaceAll("\n", " \r\n  ");

    expect(await logIn(keyText, PASSPHRASE)).toBe(server.account.homeDirectory);
  });

  test.each([
    ["", "passphrase-required"],
    ["wrong", "wrong-passphrase"],
  ])("rejects the passphrase %j with %s", async (passphrase, code) => {
    await expect(logIn(CONVERTERS[format]("RSA", PASSPHRASE), passphrase)).rejects.toMatchObject({ code });
  });
});

test("logs in with an Ed25519 PKCS#8 key that OpenSSL encrypted with scrypt", async () => {
  const pem = execFileSync("openssl", ["genpkey", "-algorithm", "ed25519"]).toString();
  const encryptedPem = execFileSync("openssl", ["pkcs8", "-topk8", "-scrypt", "-passout", "pass:secret"], {
    input: pem,
  });
  authorizeKey((await keys.describePrivateKey(await keys.importPrivateKey(pem, ""))).publicKey);

  expect(await logIn(encryptedPem.toString(), "secret")).toBe(server.account.homeDirectory);
});

test.each(["argon2d", "argon2i", "argon2id"])("logs in with a PPK 3 key under %s with four lanes", async (kdf) => {
  const keyText = convertWithPuttygen("Ed25519", PASSPHRASE, `kdf=${kdf},memory=256,passes=2,parallelism=4`);

  expect(await logIn(keyText, PASSPHRASE)).toBe(server.account.homeDirectory);
});

test("rejects a wrong passphrase for an OpenSSH key under AES-GCM with wrong-passphrase", async () => {
  const keyText = convertWithKeygen("Ed25519", PASSPHRASE, ["-a", "1", "-Z", "aes256-gcm@openssh.com"]);

  await expect(logIn(keyText, "wrong")).rejects.toMatchObject({ code: "wrong-passphrase" });
});

test("rejects an altered PuTTY key with unknown-format", async () => {
  const keyText = CONVERTERS["PPK 3"]("Ed25519", "").replace("laptop", "desktop");

  await expect(logIn(keyText, "")).rejects.toMatchObject({ code: "unknown-format" });
});

test("generates a key whose public half ssh-keygen derives identically", async () => {
  const privateKey = await keys.generatePrivateKey();
  writeFileSync(getPath("generated"), privateKey, { mode: 0o600 });

  const expectedPublicKey = execFileSync("ssh-keygen", ["-y", "-f", getPath("generated")])
    .toString()
    .trim();

  expect((await keys.describePrivateKey(privateKey)).publicKey).toBe(expectedPublicKey);
});
