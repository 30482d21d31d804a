import { formatSymbolicMode, parseOctalMode } from "./permissions";

test.each([
  ["644", "rw-r--r--"],
  ["2775", "rwxrwsr-x"],
  ["1777", "rwxrwxrwt"],
  ["4600", "rwS------"],
])("formats mode %s as %s", (octal, expected) => {
  expect(formatSymbolicMode(parseOctalMode(octal))).toBe(expected);
});

test.each(["", "64", "648", "07777"])("rejects the octal mode %j", (text) => {
  expect(parseOctalMode(text)).toBeNull();
});
