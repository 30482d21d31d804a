import fc from "fast-check";
import { MAX_DIRECTORY_ENTRIES } from "@/core/remote/remote-client";
import { parseFactsLine, parseListing, parseListLine } from "./listing-parser";

const UNIX_FILE = "-rw-r--r--    1 1000     1000     12345678 Jan 09  2024 ";
const NAME_PARTS = [
  "a",
  " ",
  ";",
  "; ",
  " -> ",
  "\n",
  "\u2028",
  "\udce9",
  "total",
  " 1 May 5 2020 ",
  "type=dir;",
  "<DIR>",
];
const entryName = fc.array(fc.constantFrom(...NAME_PARTS), { minLength: 1 }).map((parts) => parts.join(""));

test.each([
  ["Unix", UNIX_FILE, parseListLine],
  ["IIS", "01-09-24  05:21PM             12345678 ", parseListLine],
  ["MLSD", "type=file;size=12345678; ", parseFactsLine],
])("keeps any name in the %s format", (_format, attributes, parseLine) => {
  fc.assert(
    fc.property(entryName, (name) => {
      const entries = parseListing(`${attributes}${name}\r\n`, "/", parseLine);

      expect(entries).toMatchObject([{ name, type: "file", size: 12_345_678 }]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ["01-09-24  05:21PM       <DIR>          wwwroot", { name: "wwwroot", type: "directory", mode: undefined }],
  ["01-09-2024  12:05AM           5368709120 a.zip", { size: 5 * 2 ** 30, modifiedAt: Date.UTC(2024, 0, 9, 0, 5) }],
  ["-rw-r-----. 1 web www 6 Jan  9  2024 selinux", { name: "selinux", mode: 0o640, owner: "web", group: "www" }],
  ["drwxr-sr-x+ 2 web www 6 Jan  9  2024 acl", { type: "directory", mode: 0o2755 }],
  ["-rw-r--r-- 1 web www 6 2024-01-09 17:21 iso", { name: "iso", modifiedAt: Date.UTC(2024, 0, 9, 17, 21) }],
  ["Lrwxrwxrwx 1 ftp ftp 11 Jan  9  2024 current", { name: "current", type: "symlink" }],
  ["dtrwxrwxrwx 1 ftp ftp 4096 Jan  9  2024 tmp", { name: "tmp", type: "directory" }],
  ["lrwxrwxrwx 1 0 0 6 Jan  9  2024 a -> b -> c", { name: "a", linkText: "b -> c" }],
  ["lrwxrwxrwx 1 0 0 1 Jan  9  2024 a -> b -> c", { name: "a -> b", linkText: "c" }],
  ["prw-r--r-- 1 0 0 0 Jan  9  2024 fifo", { type: "other" }],
])("parses the LIST line %j", (line, expected) => {
  expect(parseListLine(line)).toMatchObject(expected);
});

test.each([
  ["Type=Dir;Modify=20240109172129.5; www", { type: "directory", modifiedAt: Date.UTC(2024, 0, 9, 17, 21, 29) }],
  ["type=OS.unix=slink:/my files;size=9; link", { name: "link", type: "symlink" }],
  ["type=file;UNIX.owner=0;UNIX.ownername=web; a", { owner: "0" }],
  ["type=file;perm=adfr; a", { isWritable: false }],
  ["type=file;modify=unknown; a", { modifiedAt: undefined }],
])("parses the MLSD line %j", (line, expected) => {
  expect(parseFactsLine(line)).toMatchObject(expected);
});

test("omits the total, dot entries and names that leave the directory", () => {
  const lines = ["total 8", ...[".", "..", "../secret", "index.html"].map((name) => UNIX_FILE + name)];

  expect(parseListing(lines.join("\n"), "/www", parseListLine)).toMatchObject([{ path: "/www/index.html" }]);
});

test("rejects an unknown format instead of listing nothing", () => {
  expect(() => parseListing("LOGIN.COM;1  2/4  9-JAN-2024\r\n", "/", parseListLine)).toThrow("protocol-error");
});

test("rejects too many entries", () => {
  expect(() => parseListing("a\r\n".repeat(MAX_DIRECTORY_ENTRIES + 1), "/", parseListLine)).toThrow("limit-exceeded");
});
