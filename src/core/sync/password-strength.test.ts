import { newPasswordSchema } from "./password-strength";

function getFirstError(password, confirmation = password) {
  return newPasswordSchema.safeParse({ password, confirmation }).error?.issues[0].message;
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

test("a different confirmation is refused", () => {
  expect(getFirstError("walnut tugboat ember sonnet", "walnut tugboat ember")).toBe("mismatch");
});
