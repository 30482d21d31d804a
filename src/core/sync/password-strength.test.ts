import { readFile } from "node:fs/promises";
import { createNewPasswordSchema, loadStrengthEstimator } from "./password-strength";

let estimateStrength;
beforeEach(async () => {
  estimateStrength = await loadStrengthEstimator((fileName) => readFile(`assets/generated/${fileName}`, "utf8"));
});

function getFirstError(password, confirmation = password) {
  return createNewPasswordSchema(estimateStrength).safeParse({ password, confirmation }).error?.issues[0].message;
}

test.each([
  ["x7#kQ", "tooShort"],
  ["Password1234", "tooWeak"],
  ["qwertyuiopasdf", "tooWeak"],
  ["siteskiff2027", "tooWeak"],
  ["walnut tugboat ember sonnet", undefined],
])("the password %j has the error %s", (password, expected) => {
  expect(getFirstError(password)).toBe(expected);
});

test("no password is accepted without the dictionary", () => {
  estimateStrength = undefined;

  expect(getFirstError("walnut tugboat ember sonnet")).toBe("tooWeak");
});

test("a different confirmation is refused", () => {
  expect(getFirstError("walnut tugboat ember sonnet", "walnut tugboat ember")).toBe("mismatch");
});
