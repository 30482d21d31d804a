import { deleteEntries } from "@/core/browser/delete-entries";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import { describeEachTarget } from "./describe-each-target";

/** Each name, and the name of a sibling that a careless client or server would address instead. */
const PORTABLE_NAMES = [
  [" leading", "leading"],
  ["two  spaces", "two spaces"],
  ["type=dir; a;b", "a;b"],
  ["a -> b", "a"],
  ['"quoted" it\'s', "quoted it's"],
  ["[ab]", "a"],
  ["{a,b}", "a"],
  ["?", "a"],
  ['say "hi"', "say hi"],
  ["no #1", "no"],
  ["-la", "la"],
  ["~", "a"],
  ["100%s%n", "100"],
  ["メニュー 💩", "メニュー"],
  ["caf\udce9", "café"],
  ["a\udcff\udcff\udcfeb", "a\udcff\udcfeb"],
];
/** Pure-FTPd cannot create these. */
const RESTRICTED_NAMES = [
  ["trailing ", "trailing"],
  ["trailing ", "trailing_"],
];

let client, files, root;

describeEachTarget((createTestContext) => {
  beforeEach(async () => {
    ({ client, files, root } = await createTestContext());
  });

  describe.each([...PORTABLE_NAMES, ...RESTRICTED_NAMES])("the existing name %j beside %j", (name, siblingName) => {
    let path;
    beforeEach(() => {
      path = `${root}/${name}`;
      files.addFile(`${root}/${siblingName}`, "sibling");
    });

    test("is listed, examined and downloaded", async () => {
      files.addFile(path, "abc");

      expect(await client.list(root)).toContainEqual(expect.objectContaining({ name, path, size: 3 }));
      expect(await client.stat(path)).toMatchObject({ type: "file", size: 3, mode: files.getMode(path) });
      expect(String(await readFileContent(client, path))).toBe("abc");
    });

    test("receives attributes", async () => {
      const attributes = { mode: 0o700, modifiedAt: Date.UTC(2021, 0, 1) };
      files.addFile(path);

      await client.setAttributes(path, attributes);

      expect(await client.stat(path)).toMatchObject(attributes);
    });

    test("is renamed", async () => {
      files.addFile(path);

      await client.rename(path, `${root}/renamed`);

      expect(files.listNames(root)).toEqual([siblingName, "renamed"].sort());
    });

    test("is deleted as a directory and as a file", async () => {
      files.addFile(`${path}/${name}`);

      await deleteEntries(client, [await client.lstat(path)]);

      expect(files.listNames(root)).toEqual([siblingName]);
    });
  });

  describe.each([
    ["an upload", (path) => writeFileContent(client, path, Buffer.from("new"))],
    ["a new directory", (path) => client.createDirectory(path)],
    ["a rename", (path) => client.rename(`${root}/source`, path)],
  ])("%s", (_description, createEntry) => {
    beforeEach(() => files.addFile(`${root}/source`, "new"));

    test.each(PORTABLE_NAMES)("creates the name %j", async (name) => {
      files.addDirectory(`${root}/www`);

      await createEntry(`${root}/www/${name}`);

      expect(files.listNames(`${root}/www`)).toEqual([name]);
    });

    test.each([...RESTRICTED_NAMES, ["*", "a"], ["a\\b", "ab"], ["a\tb", "a_b"], ["a\r\nNOOP", "a"], ["a\nb", "a"]])(
      "creates %j or refuses it, and never touches %j",
      async (name, siblingName) => {
        files.addFile(`${root}/www/${siblingName}`, "sibling");

        const wasRefused =
          (await ignoreErrorCodes(createEntry(`${root}/www/${name}`), "invalid-name", "permission-denied")) === null;

        expect(files.listNames(`${root}/www`)).toEqual(wasRefused ? [siblingName] : [name, siblingName].sort());
        expect(String(files.readContent(`${root}/www/${siblingName}`))).toBe("sibling");
      },
    );
  });
});
