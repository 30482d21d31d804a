import { deleteEntries } from "@/core/browser/delete-entries";
import { describeEachTarget } from "./describe-each-target";

let client, files, root;

describeEachTarget((createTestContext) => {
  beforeEach(async () => {
    ({ client, files, root } = await createTestContext());
  });

  test("creates a directory", async () => {
    await client.createDirectory(`${root}/www`);

    expect(files.listNames(`${root}/www`)).toEqual([]);
  });

  test("does not create a directory that exists", async () => {
    await expect(client.createDirectory(root)).rejects.toMatchObject({ code: "already-exists" });
  });

  test("does not create a directory in a missing one", async () => {
    await expect(client.createDirectory(`${root}/a/b`)).rejects.toMatchObject({ code: "not-found" });
  });

  test("moves a directory with its content", async () => {
    files.addFile(`${root}/www/index.html`);
    files.addDirectory(`${root}/archive`);

    await client.rename(`${root}/www`, `${root}/archive/2024`);

    expect([files.listNames(root), files.listNames(`${root}/archive/2024`)]).toEqual([["archive"], ["index.html"]]);
  });

  describe("with two files", () => {
    beforeEach(() => {
      files.addFile(`${root}/a`, "first");
      files.addFile(`${root}/b`, "second");
    });

    test("rename does not overwrite a file", async () => {
      await expect(client.rename(`${root}/a`, `${root}/b`)).rejects.toMatchObject({ code: "already-exists" });
      expect(String(files.readContent(`${root}/b`))).toBe("second");
    });

    test("two simultaneous renames to one name lose neither file", async () => {
      await Promise.allSettled(["a", "b"].map((name) => client.rename(`${root}/${name}`, `${root}/c`)));

      const contents = files.listNames(root).map((name) => String(files.readContent(`${root}/${name}`)));
      expect(contents.sort()).toEqual(["first", "second"]);
    });

    test("rename does not overwrite a broken link", async () => {
      files.addLink(`${root}/link`, "missing");

      await expect(client.rename(`${root}/a`, `${root}/link`)).rejects.toMatchObject({ code: "already-exists" });
    });

    test("renameOverwriting replaces a file", async () => {
      await client.renameOverwriting(`${root}/a`, `${root}/b`);

      expect([files.listNames(root), String(files.readContent(`${root}/b`))]).toEqual([["b"], "first"]);
    });

    test("a rename of a missing file does not reuse the source of a failed rename", async () => {
      await Promise.allSettled([client.renameOverwriting(`${root}/a`, `${root}/missing/a`)]);

      await expect(client.renameOverwriting(`${root}/missing`, `${root}/b`)).rejects.toMatchObject({
        code: "not-found",
      });
      expect(files.listNames(root)).toEqual(["a", "b"]);
    });

    test("sets the mode", async () => {
      await client.setAttributes(`${root}/a`, { mode: 0o750 });

      expect(files.getMode(`${root}/a`)).toBe(0o750);
    });

    test("sets the modification time to the second", async () => {
      const modifiedAt = Date.UTC(2021, 6, 4, 13, 14, 15);

      await client.setAttributes(`${root}/a`, { modifiedAt });

      expect(await client.stat(`${root}/a`)).toMatchObject({ modifiedAt });
    });

    test.each([
      ["createDirectory", ["new"]],
      ["deleteFile", ["a"]],
      ["deleteDirectory", ["empty"]],
      ["rename", ["a", "new"]],
    ])("%s is denied in a read-only directory", async (method, names) => {
      files.addDirectory(`${root}/empty`);
      files.setMode(root, 0o555);

      const change = client[method](...names.map((name) => `${root}/${name}`));

      await expect(change).rejects.toMatchObject({ code: "permission-denied" });
    });

    test("deleteDirectory keeps a directory that is not empty", async () => {
      await expect(client.deleteDirectory(root)).rejects.toMatchObject({ code: "operation-failed" });
      expect(files.listNames(root)).toEqual(["a", "b"]);
    });
  });

  describe("recursive deletion", () => {
    beforeEach(() => {
      files.addFile(`${root}/site/.htaccess`);
      files.addFile(`${root}/site/assets/.cache/app.js`);
      files.addFile(`${root}/uploads/photo.jpg`);
    });

    async function deleteListed(name) {
      await deleteEntries(
        client,
        (await client.list(root)).filter((entry) => entry.name === name),
      );
    }

    test("removes a tree with its dotfiles", async () => {
      await deleteListed("site");

      expect(files.listNames(root)).toEqual(["uploads"]);
    });

    test("removes a broken link", async () => {
      files.addLink(`${root}/site/assets/broken`, "/missing");

      await deleteListed("site");

      expect(files.listNames(root)).toEqual(["uploads"]);
    });

    test("does not follow a link inside the tree", async () => {
      files.addLink(`${root}/site/uploads`, "../uploads");

      await deleteListed("site");

      expect([files.listNames(root), files.listNames(`${root}/uploads`)]).toEqual([["uploads"], ["photo.jpg"]]);
    });

    test("does not follow a selected link", async () => {
      files.addLink(`${root}/current`, "uploads");

      await deleteListed("current");

      expect([files.listNames(root), files.listNames(`${root}/uploads`)]).toEqual([["site", "uploads"], ["photo.jpg"]]);
    });
  });
});
