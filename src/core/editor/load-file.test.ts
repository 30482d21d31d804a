import { moveWindow, WINDOW_BYTES } from "./file-window";
import { loadFile, MAX_EDITABLE_BYTES } from "./load-file";

const LOG_TEXT = Array.from({ length: 150_000 }, (_, index) => `requête ${index}\n`).join("");

function createAccess(content, reportedSize) {
  const access = {
    bytes: Buffer.from(content),
    readByteCount: 0,
    getSize: async () => reportedSize ?? access.bytes.length,
    async readRange(offset, endOffset) {
      const range = access.bytes.subarray(offset, endOffset);
      access.readByteCount += range.length;
      return range;
    },
  };
  return access;
}

test.each([
  ["an empty file", "", undefined],
  ["a file of exactly 2 MB", "a".repeat(MAX_EDITABLE_BYTES), undefined],
  ["a file one byte over 2 MB", "a".repeat(MAX_EDITABLE_BYTES + 1), "too-large"],
  ["a NUL at the end of the first 8 KB", `${"a".repeat(8191)}\0`, "binary"],
  ["a NUL after the first 8 KB", `${"a".repeat(8192)}\0`, undefined],
])("classifies %s", async (_description, content, expectedRestriction) => {
  expect((await loadFile(createAccess(content))).restriction).toBe(expectedRestriction);
});

test("restricts a file of which fewer bytes arrive than its size", async () => {
  expect((await loadFile(createAccess("half", 8))).restriction).toBe("incomplete");
});

test("loads all of a file that grew after its size was read", async () => {
  const access = createAccess("first\nsecond\n");
  jest.spyOn(access, "getSize").mockResolvedValueOnce(6);

  expect(await loadFile(access)).toEqual({ text: "first\nsecond\n" });
});

test("shows a binary file as a hex dump", async () => {
  const { text } = await loadFile(createAccess("PK\x03\x04\0\0abc"));

  expect(text.split("\n")).toEqual([
    "00000000  50 4b 03 04 00 00 61 62  PK....ab",
    "00000008  63                       c",
  ]);
});

test("reads only one window of a large file", async () => {
  const access = createAccess(LOG_TEXT);

  await loadFile(access);

  expect(access.readByteCount).toBe(WINDOW_BYTES);
});

test("paging forward shows each line of a large file once", async () => {
  const access = createAccess(LOG_TEXT);
  const pages = [await loadFile(access)];

  while (pages.at(-1).window.endOffset < access.bytes.length) {
    pages.push(await moveWindow(access, pages.at(-1).window, "next"));
  }

  expect(pages.map((page) => page.text).join("")).toBe(LOG_TEXT);
});

test("paging backward from the end shows each line of a large file once", async () => {
  const access = createAccess(LOG_TEXT);
  const pages = [await moveWindow(access, (await loadFile(access)).window, "last")];

  while (pages[0].window.offset > 0) pages.unshift(await moveWindow(access, pages[0].window, "previous"));

  expect(pages.map((page) => page.text).join("")).toBe(LOG_TEXT);
});

test.each([["rotated\n"], [""]])("the last window of a log that was rotated to %j shows that", async (newContent) => {
  const access = createAccess(LOG_TEXT);
  const { window } = await loadFile(access);
  access.bytes = Buffer.from(newContent);

  expect((await moveWindow(access, window, "last")).text).toBe(newContent);
});
