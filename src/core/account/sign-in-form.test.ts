import { emailFormSchema, extractCode } from "./sign-in-form";

test.each([
  ["012345", "012345"],
  ["123 456", "123456"],
  ["Your code is 123456. It works for 10 minutes.", "123456"],
  ["１２３４５６", "123456"],
  ["1234567", ""],
  ["12345", ""],
])("the code in %j is %j", (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});

test("an email is trimmed and lowercased", () => {
  expect(emailFormSchema.parse({ email: " You@Example.com " })).toEqual({ email: "you@example.com" });
});
