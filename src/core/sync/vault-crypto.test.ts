import fixture from "@test/fixtures/vault/format-1.json";
import sodium from "libsodium-wrappers-sumo";
import { createCipher } from "@/core/crypto/cipher";
import { generateRecoveryKey } from "./recovery-key";
import { decryptPayload, encryptPayload, unwrapDataKey, wrapWithPassword } from "./vault-crypto";

const { userId, password, recoveryKey, vault, payload } = fixture;

let cipher, key;
beforeAll(async () => {
  await sodium.ready;
  cipher = createCipher(sodium);
  key = { userId, dataKey: unwrapDataKey(cipher, userId, vault, { recoveryKey }) };
});

test.each([
  ["its password", { password }],
  ["its password in another Unicode form", { password: password.normalize("NFD") }],
  ["its Recovery Key", { recoveryKey }],
  ["its Recovery Key in lowercase without separators", { recoveryKey: recoveryKey.toLowerCase().replaceAll("-", "") }],
  ["its Recovery Key with spaces and a line break", { recoveryKey: `${recoveryKey.replaceAll("-", " ")}\n` }],
])("a vault of format 1 opens with %s", (_description, secret) => {
  const dataKey = unwrapDataKey(cipher, userId, vault, secret);

  expect(decryptPayload(cipher, { userId, dataKey }, vault)).toEqual(payload);
});

test("a wrong password fails", () => {
  expect(() => unwrapDataKey(cipher, userId, vault, { password: "wrong" })).toThrow("unlock-failed");
});

test("another valid Recovery Key fails", () => {
  expect(() => unwrapDataKey(cipher, userId, vault, { recoveryKey: generateRecoveryKey(cipher) })).toThrow(
    "unlock-failed",
  );
});

test("a vault served to another user fails", () => {
  expect(() => unwrapDataKey(cipher, "other-user", vault, { recoveryKey })).toThrow("unlock-failed");
});

test("a payload served under another version fails", () => {
  expect(() => decryptPayload(cipher, key, { ...vault, version: vault.version + 1 })).toThrow("unlock-failed");
});

test.each([
  { kdfParams: { memKiB: 65_535, iterations: 5 } },
  { kdfParams: { memKiB: 262_145, iterations: 5 } },
  { kdfParams: { memKiB: 65_536, iterations: 2 } },
  { kdfParams: { memKiB: 65_536, iterations: 11 } },
  { salt: "AAAA" },
])("served parameters %j are refused before any derivation", (parameters) => {
  const derivePasswordKey = jest.fn();

  expect(() =>
    unwrapDataKey({ ...cipher, derivePasswordKey }, userId, { ...vault, ...parameters }, { password }),
  ).toThrow("unlock-failed");
  expect(derivePasswordKey).not.toHaveBeenCalled();
});

test("a new password wrap uses 64 MiB and 5 iterations", () => {
  expect(wrapWithPassword(cipher, key, password).kdfParams).toEqual({ memKiB: 65_536, iterations: 5 });
});

test("unknown fields survive at every level", () => {
  const [record] = payload.servers;
  const newerPayload = {
    ...payload,
    snippets: ["uptime"],
    servers: [{ server: { ...record.server, color: "teal" }, credential: { otpSeed: "abc" }, notes: "text" }],
  };

  const encrypted = encryptPayload(cipher, key, newerPayload, vault.version);

  expect(decryptPayload(cipher, key, { ...vault, ...encrypted })).toEqual(newerPayload);
});
