import { resolveLinks } from "@/core/browser/browser-entry";
import { describeEachTarget } from "./describe-each-target";

let client, files, root;

describeEachTarget((createTestContext) => {
  beforeEach(async () => {
    ({ client, files, root } = await createTestContext());
  });

  async function listTypes(path) {
    return Object.fromEntries((await client.list(path)).map(({ name, type }) => [name, type]));
  }

  test("lists an empty directory", async () => {
    expect(await client.list(root)).toEqual([]);
  });

  test("lists files, dotfiles, directories and links", async () => {
    files.addFile(`${root}/.htaccess`);
    files.addFile(`${root}/www/index.html`);
    files.addLink(`${root}/current`, "www");

    expect(await listTypes(root)).toEqual({ ".htaccess": "file", www: "directory", current: "symlink" });
  });

  test("lists a broken link", async () => {
    files.addLink(`${root}/storage`, "/missing");

    expect(await listTypes(root)).toEqual({ storage: "symlink" });
  });

  test("lists a file's path, size, mode and time", async () => {
    const modifiedAt = Date.UTC(2020, 1, 29);
    files.addFile(`${root}/a.txt`, "hello");
    files.setMode(`${root}/a.txt`, 0o640);
    await client.setAttributes(`${root}/a.txt`, { modifiedAt });

    expect(await client.list(root)).toMatchObject([{ path: `${root}/a.txt`, size: 5, mode: 0o640, modifiedAt }]);
  });

  test("lists the setgid and sticky bits", async () => {
    files.addDirectory(`${root}/shared`);
    files.setMode(`${root}/shared`, 0o3775);

    expect(await client.list(root)).toMatchObject([{ mode: 0o3775 }]);
  });

  test("lists a directory of 1,000 entries", async () => {
    for (let index = 0; index < 1000; index++) files.addFile(`${root}/${index}.jpg`);

    expect(await client.list(root)).toHaveLength(1000);
  });

  test("lists a directory through a link", async () => {
    files.addFile(`${root}/www/index.html`);
    files.addLink(`${root}/current`, "www");

    expect(await client.list(`${root}/current`)).toMatchObject([{ path: `${root}/current/index.html` }]);
  });

  test("refuses to list an unreadable directory instead of showing it empty", async () => {
    files.addFile(`${root}/private/secret`);
    files.setMode(`${root}/private`, 0o300);

    await expect(client.list(`${root}/private`)).rejects.toMatchObject({
      code: "permission-denied",
      path: `${root}/private`,
    });
  });

  test.each(["list", "stat", "lstat", "deleteFile", "deleteDirectory"])("%s reports a missing path", async (method) => {
    await expect(client[method](`${root}/missing`)).rejects.toMatchObject({ code: "not-found" });
  });

  test("stat describes the root directory", async () => {
    expect(await client.stat("/")).toMatchObject({ type: "directory", path: "/" });
  });

  test.each([0o644, 0o777])("stat describes a file with mode %d", async (mode) => {
    files.addFile(`${root}/.env`, "abc");
    files.setMode(`${root}/.env`, mode);

    expect(await client.stat(`${root}/.env`)).toMatchObject({ name: ".env", type: "file", size: 3, mode });
  });

  describe("with links", () => {
    beforeEach(() => {
      files.addFile(`${root}/shared/.env`, "SECRET=1");
      files.setMode(`${root}/shared/.env`, 0o600);
      files.addLink(`${root}/releases/v2/.env`, "../../shared/.env");
      files.addLink(`${root}/current`, "releases/v2");
    });

    test.each(["current", "current/.env"])("lstat does not follow %s", async (name) => {
      expect(await client.lstat(`${root}/${name}`)).toMatchObject({ type: "symlink" });
    });

    test("stat describes the target", async () => {
      expect(await client.stat(`${root}/current/.env`)).toMatchObject({ type: "file", size: 8, mode: 0o600 });
    });

    test("resolvePath follows each component", async () => {
      expect(await client.resolvePath(`${root}/current/.env`)).toBe(`${root}/shared/.env`);
    });

    test("the Browser learns a link's text and its target's type", async () => {
      const entries = await resolveLinks(client, await client.list(root));

      expect(entries.at(-1)).toMatchObject({ linkText: "releases/v2", linkTarget: { type: "directory" } });
    });

    test("readLink separates a name and a target that both contain an arrow", async () => {
      files.addFile(`${root}/c -> d`);
      files.addLink(`${root}/a -> b`, "c -> d");

      expect(await client.readLink(`${root}/a -> b`)).toBe("c -> d");
    });

    test("stat reports a broken link as missing", async () => {
      files.addLink(`${root}/broken`, "missing");

      await expect(client.stat(`${root}/broken`)).rejects.toMatchObject({ code: "not-found" });
    });
  });
});
