import { assignLocalNames, toLocalName } from "./local-names";

test.each([
  ["../../etc/passwd", ".._.._etc_passwd"],
  ["..\\notes.txt", ".._notes.txt"],
  ["..", "_"],
  ["", "_"],
  ["caf\udce9.txt", "caf\ufffd.txt"],
  ["line\nbreak", "line\ufffdbreak"],
  ["写真 🎉 100%.png", "写真 🎉 100%.png"],
])("the local name of %j is %j", (remoteName, expectedName) => {
  expect(toLocalName(remoteName)).toBe(expectedName);
});

test("a long name is shortened between characters and keeps its extension", () => {
  expect(toLocalName(`${"🎉".repeat(100)}.png`)).toBe(`${"🎉".repeat(59)}.png`);
});

test.each([
  ["case", ["README.md", "readme.md"], ["README.md", "readme (1).md"]],
  ["Unicode normalization", ["caf\u00e9", "cafe\u0301"], ["caf\u00e9", "cafe\u0301 (1)"]],
  ["bytes that are not UTF-8", ["\udce9.txt", "\udce8.txt"], ["\ufffd.txt", "\ufffd (1).txt"]],
])("names that differ only in %s get distinct local names", async (_name, remoteNames, expectedNames) => {
  expect(await assignLocalNames(remoteNames)).toEqual(expectedNames);
});
