import sodium from "libsodium-wrappers-sumo";
import { createCipher } from "@/core/crypto/cipher";
import { deriveRecoveryWrappingKey, generateRecoveryKey, matchesLastGroup } from "./recovery-key";

let cipher;
beforeAll(async () => {
  await sodium.ready;
  cipher = createCipher(sodium);
});

test("a Recovery Key is eight groups of four characters from Crockford's alphabet", () => {
  expect(generateRecoveryKey(cipher)).toMatch(/^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){7}$/);
});

test("the checksum detects a mistyped character", () => {
  const mistypedKey = generateRecoveryKey(cipher).replace(/.$/, (character) => (character === "A" ? "B" : "A"));

  expect(() => deriveRecoveryWrappingKey(cipher, mistypedKey)).toThrow("checksum");
});

test.each([
  ["011Z", true],
  [" oilz ", true],
  ["０１１Ｚ", true],
  ["011", false],
  ["", false],
  ["7QK2", false],
])("the input %j matches the last group 011Z: %s", (input, expected) => {
  expect(matchesLastGroup("7QK2-011Z", input)).toBe(expected);
});
