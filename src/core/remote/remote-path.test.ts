import { findAvailableName, isValidEntryName, isWithinDirectory, toAbsolutePath } from "./remote-path";

test.each([
  ["logs", "/var/www/logs"],
  ["../lib/", "/var/lib"],
  ["/etc//nginx/.", "/etc/nginx"],
  ["../../..", "/"],
])("resolves %s against /var/www", (path, expected) => {
  expect(toAbsolutePath("/var/www", path)).toBe(expected);
});

test("a sibling with the same prefix is not within a directory", () => {
  expect(isWithinDirectory("/var/www", "/var/www2")).toBe(false);
});

test.each(["", ".", "..", "../secret", "a\0b"])("rejects the entry name %j", (name) => {
  expect(isValidEntryName(name)).toBe(false);
});

test.each([
  ["logo.png", ["logo.png"], "logo (1).png"],
  ["logo.png", ["logo.png", "logo (1).png"], "logo (2).png"],
  ["site.tar.gz", ["site.tar.gz"], "site (1).tar.gz"],
  [".htaccess", [".htaccess"], ".htaccess (1)"],
  ["logo.png", [], "logo.png"],
])("finds an available name for %s beside %j", async (name, takenNames, expected) => {
  expect(await findAvailableName(name, (candidate) => takenNames.includes(candidate))).toBe(expected);
});
