import { mkdirSync, writeFileSync } from "node:fs";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { waitUntil } from "@test/support/wait-until";
import { duplicateFile } from "@/core/browser/duplicate-file";
import { createUserFileAccess } from "@/core/editor/file-access";
import { loadFile } from "@/core/editor/load-file";
import { RemoteError } from "@/core/remote/remote-error";

const PATH = "/site/config.php";

let fixture;
let files;
let isDiskFull;

async function replaceFile(text) {
  const client = await fixture.connections.getClient(SERVER_ID);
  return fixture.replacer.replaceFile(SERVER_ID, client, PATH, Buffer.from(text));
}

async function loadText(path = PATH) {
  return (await loadFile(createUserFileAccess(fixture, { serverId: SERVER_ID, path }))).text;
}

// Both the in-place write and its restoration truncate the target and then fail.
beforeEach(async () => {
  fixture = await createTransferFixture();
  await fixture.editServer({ host: "web1.example.com" });
  files = fixture.remote.files;
  files.addFile(PATH, "original");
  files.getNode("/site").mode = 0o555;
  isDiskFull = true;
  fixture.remote.createOverrides = (client) => ({
    async writeFile(path, options) {
      await client.writeFile(path, isDiskFull ? { ...options, endOffset: 0 } : options);
      if (isDiskFull) throw new RemoteError("disk-full");
    },
  });
  await expect(replaceFile("new content")).rejects.toMatchObject({ code: "disk-full" });
});
afterEach(() => fixture.stop());

describe("the Editor", () => {
  test("refuses to load the fragment", async () => {
    await expect(loadText()).rejects.toMatchObject({ code: "restore-failed", path: PATH });
  });

  test("refuses to load the fragment through a link", async () => {
    files.addLink("/enabled/config.php", "../site/config.php");

    await expect(loadText("/enabled/config.php")).rejects.toMatchObject({ code: "restore-failed" });
  });

  test("loads another file", async () => {
    files.addFile("/site/index.php", "other");

    expect(await loadText("/site/index.php")).toBe("other");
  });

  test("restores and loads the original once the disk has space", async () => {
    isDiskFull = false;

    expect(await loadText()).toBe("original");
  });

  test("loads a whole target whose backup cannot be deleted", async () => {
    files.getNode(PATH).content = Buffer.from("deployed since");
    jest.spyOn(fixture.localFiles, "delete").mockRejectedValue(new Error("EIO"));

    expect(await loadText()).toBe("deployed since");
  });
});

describe("a download", () => {
  test("refuses the fragment", async () => {
    expect(await fixture.runDownload("config.php")).toMatchObject({
      state: "failed",
      error: { code: "restore-failed" },
    });
    expect(fixture.listLocalFiles("downloadDirectory")).toEqual([]);
  });

  test("of a directory reports a link to the fragment and fetches the rest", async () => {
    files.addLink("/site/www/config.php", PATH);
    files.addFile("/site/www/index.php", "other");

    expect(await fixture.runDownload("www")).toMatchObject({ failedFileCount: 1, error: { code: "restore-failed" } });
    expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["www/index.php"]);
  });

  test("restores and fetches the original on Retry once the disk has space", async () => {
    const failedJob = await fixture.runDownload("config.php");
    isDiskFull = false;

    await fixture.runRetry(failedJob);

    expect(fixture.readDownload("config.php").toString()).toBe("original");
  });
});

test("Duplicate refuses the fragment", async () => {
  files.getNode("/site").mode = 0o755;
  const client = await fixture.connections.getClient(SERVER_ID);

  await expect(duplicateFile(client, PATH, { ...fixture, serverId: SERVER_ID })).rejects.toMatchObject({
    code: "restore-failed",
  });
});

describe("after the server's host is edited", () => {
  beforeEach(() => {
    isDiskFull = false;
    return fixture.editServer({ host: "web2.example.com" });
  });

  test("the backup is not written to the new host", async () => {
    expect(await loadText()).toBe("");
  });

  test("a write to the new host keeps the backup for the old host", async () => {
    await replaceFile("content of web2");

    await fixture.editServer({ host: "web1.example.com" });
    files.getNode(PATH).content = Buffer.alloc(0);

    expect(await loadText()).toBe("original");
  });
});

describe("deleting the server", () => {
  function deleteServer() {
    fixture.servers.setState([], true);
    return waitUntil(() => fixture.storage.items.size === 0);
  }

  test("moves the original to the download directory", async () => {
    await deleteServer();

    expect(fixture.readDownload("config.php").toString()).toBe("original");
    expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
  });

  test("keeps a download of the same name", async () => {
    mkdirSync(fixture.localFiles.downloadDirectory, { recursive: true });
    writeFileSync(`${fixture.localFiles.downloadDirectory}/config.php`, "downloaded");

    await deleteServer();

    expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["config (1).php", "config.php"]);
  });
});
