import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { waitUntil } from "@test/support/wait-until";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { RemoteError } from "@/core/remote/remote-error";

const PATH = "/site/config.php";
const OLD_TEXT = "old line\n".repeat(5000);
const NEW_TEXT = "new line\n".repeat(6000);
const OFFSET = 16 * 1024;

let fixture;
let remote;
let original;
beforeEach(async () => {
  fixture = await createTransferFixture();
  remote = fixture.remote;
  original = Object.assign(remote.files.addFile(PATH, OLD_TEXT), { mode: 0o600, modifiedAt: 1000 });
});
afterEach(() => fixture.stop());

async function replaceFile(path = PATH, options = {}, text = NEW_TEXT) {
  const client = await fixture.connections.getClient(SERVER_ID);
  return fixture.replacer.replaceFile(SERVER_ID, client, path, Buffer.from(text), options);
}

async function recoverServer() {
  await fixture.replacer.recoverServer(SERVER_ID, await fixture.connections.getClient(SERVER_ID));
}

function rejectWith(code) {
  return () => Promise.reject(new RemoteError(code));
}

function expectOnlyTarget(expectedText) {
  expect(remote.files.readText(PATH) === expectedText).toBe(true);
  expect(fixture.listSiteNames()).toEqual(["config.php"]);
  expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
  expect(fixture.replacer.getServerIdsToRecover()).toEqual([]);
}

describe("through a sibling", () => {
  test("replaces the content and keeps the mode", async () => {
    expect(await replaceFile()).toMatchObject({ path: PATH, name: "config.php", size: NEW_TEXT.length, mode: 0o600 });
    expectOnlyTarget(NEW_TEXT);
  });

  test("the sibling has the target's extension and mode before its first byte", async () => {
    ignoreRejection(replaceFile());
    await remote.interruptAt(0, "hang");

    const [siblingName] = fixture.listSiteNames();
    expect(siblingName).toMatch(/^\.siteskiff-.+\.php$/);
    expect(remote.files.getNode(`/site/${siblingName}`).mode).toBe(0o600);
  });

  test("replaces a link's target and keeps the link", async () => {
    remote.files.addLink("/enabled/config.php", "../site/config.php");

    await replaceFile("/enabled/config.php");

    expect(remote.files.getNode("/enabled/config.php").type).toBe("symlink");
    expectOnlyTarget(NEW_TEXT);
  });

  test("keeps the owner when the account may assign it", async () => {
    Object.assign(original, { owner: "33", group: "33" });

    await replaceFile();

    expect(remote.files.getNode(PATH)).not.toBe(original);
    expect(remote.files.getNode(PATH)).toMatchObject({ owner: "33", group: "33" });
  });

  test("refuses a read-only file", async () => {
    original.mode = 0o444;

    await expect(replaceFile()).rejects.toMatchObject({ code: "permission-denied", path: PATH });
    expectOnlyTarget(OLD_TEXT);
  });

  test("names the target, not the sibling, when a new file cannot be created", async () => {
    remote.files.getNode("/site").mode = 0o555;

    await expect(replaceFile("/site/new.php")).rejects.toMatchObject({ path: "/site/new.php" });
  });

  test("changes nothing when beforeCommit rejects", async () => {
    const error = new Error("The file changed");

    await expect(replaceFile(PATH, { beforeCommit: () => Promise.reject(error) })).rejects.toBe(error);
    expectOnlyTarget(OLD_TEXT);
  });

  test("creates no sibling when the journal cannot be stored", async () => {
    jest.spyOn(fixture.storage, "setItem").mockRejectedValueOnce(new Error("database or disk is full"));

    await expect(replaceFile()).rejects.toMatchObject({ code: "write-failed" });
    expect(remote.startOffsets).toEqual([]);
  });

  test("deletes a sibling whose name a cut link truncated, but no file of the user", async () => {
    remote.files.addFile("/site/.site");
    remote.createOverrides = (_client, failRequest) => ({
      writeFile: (path) => remote.files.addFile(path.slice(0, -20)) && failRequest("cut"),
    });
    await expect(replaceFile()).rejects.toMatchObject({ code: "connection-lost" });

    await recoverServer();

    expect(fixture.listSiteNames()).toEqual([".site", "config.php"]);
  });

  test("deletes the sibling by itself when the network returns", async () => {
    remote.interruptAt(OFFSET, "cut");
    await expect(replaceFile()).rejects.toMatchObject({ code: "connection-lost" });

    fixture.deviceStatus.setState({ isOnline: false });
    fixture.deviceStatus.setState({ isOnline: true });
    await waitUntil(() => fixture.storage.items.size === 0);

    expectOnlyTarget(OLD_TEXT);
  });
});

describe("on a server that cannot rename over a file", () => {
  /** Resolves when the server has performed `renameCount` renames, the last of which it never answers. */
  function hangAfterRenames(renameCount) {
    let performedCount = 0;
    return new Promise((resolve) => {
      remote.createOverrides = (client, failRequest) => ({
        renameOverwriting: rejectWith("unsupported"),
        async rename(...paths) {
          await client.rename(...paths);
          if (++performedCount !== renameCount) return;
          resolve();
          await failRequest("hang");
        },
      });
    });
  }

  async function killAppAfterRenames(renameCount) {
    const hang = hangAfterRenames(renameCount);
    ignoreRejection(replaceFile());
    await hang;
  }

  test("replaces the file and deletes the old one last", async () => {
    remote.createOverrides = () => ({ renameOverwriting: rejectWith("unsupported") });

    await replaceFile();

    expectOnlyTarget(NEW_TEXT);
  });

  test.each([
    ["restores the old file if the app was killed between the renames", 1, OLD_TEXT],
    ["keeps the new file if the app was killed after both renames", 2, NEW_TEXT],
  ])("%s", async (_name, renameCount, expectedText) => {
    await killAppAfterRenames(renameCount);

    await fixture.restartApp();
    await recoverServer();

    expectOnlyTarget(expectedText);
  });

  test("keeps both files if another program created the target in between", async () => {
    await killAppAfterRenames(1);
    remote.files.addFile(PATH, "theirs");

    await fixture.restartApp();
    await recoverServer();

    expect(fixture.listSiteNames()).toEqual(["config (1).php", "config.php"]);
    expect(remote.files.readText(PATH)).toBe("theirs");
  });
});

test("writes in place when the owner would change", async () => {
  original.owner = "33";
  remote.createOverrides = () => ({ setAttributes: rejectWith("permission-denied") });

  await replaceFile();

  expect(remote.files.getNode(PATH)).toBe(original);
  expectOnlyTarget(NEW_TEXT);
});

describe("in a directory that is not writable", () => {
  beforeEach(() => {
    remote.files.getNode("/site").mode = 0o555;
  });

  async function cutReplacement() {
    remote.interruptAt(OLD_TEXT.length, "cut");
    await expect(replaceFile()).rejects.toMatchObject({ code: "connection-lost" });
  }

  test("writes in place and deletes its backup", async () => {
    await replaceFile();

    expectOnlyTarget(NEW_TEXT);
  });

  test("restores the original at once when the disk fills", async () => {
    remote.interruptAt(OLD_TEXT.length, rejectWith("disk-full"));

    await expect(replaceFile()).rejects.toMatchObject({ code: "disk-full" });
    expectOnlyTarget(OLD_TEXT);
  });

  test("restores the original and its time after a cut link and a killed app", async () => {
    await cutReplacement();

    await fixture.restartApp();
    await recoverServer();

    expectOnlyTarget(OLD_TEXT);
    expect(original.modifiedAt).toBe(1000);
  });

  test("reconnects by itself to restore the original", async () => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
    await cutReplacement();

    jest.advanceTimersByTime(2000);
    jest.useRealTimers();
    await waitUntil(() => fixture.storage.items.size === 0);

    expectOnlyTarget(OLD_TEXT);
  });

  test("repeats a restoration that was itself interrupted", async () => {
    await cutReplacement();
    remote.createOverrides = (client, failRequest) => ({
      writeFile: (path, options) =>
        client.writeFile(path, { ...options, endOffset: OFFSET }).then(() => failRequest("cut")),
    });
    await expect(recoverServer()).rejects.toMatchObject({ code: "connection-lost" });
    remote.createOverrides = undefined;

    await recoverServer();

    expectOnlyTarget(OLD_TEXT);
  });

  test("does not restore over what another program has written since", async () => {
    await cutReplacement();
    original.content = Buffer.from("deployed since");

    await recoverServer();

    expectOnlyTarget("deployed since");
  });

  test("drops a backup that could not be restored once a later replacement has succeeded", async () => {
    await cutReplacement();
    remote.createOverrides = (client) => ({
      writeFile: (path, options) =>
        options.endOffset === OLD_TEXT.length ? rejectWith("disk-full")() : client.writeFile(path, options),
    });

    await replaceFile();

    expectOnlyTarget(NEW_TEXT);
  });

  test("two simultaneous replacements do not mix", async () => {
    const otherText = "other\n".repeat(4000);

    await Promise.all([replaceFile(), replaceFile(PATH, {}, otherText)]);

    expect([NEW_TEXT, otherText].includes(remote.files.readText(PATH))).toBe(true);
  });
});
