import fs from "node:fs";
import { getViewReason } from "@/core/editor/editor-state";
import { enterText } from "../support/editor-session";
import { createEditorDevice } from "./support/editor-device";
import { startFtpServer } from "./support/ftp-servers";
import { startOpenSsh } from "./support/ssh-servers";

const ORIGINAL_TEXT = "original line\n".repeat(10_000);
const EDITED_TEXT = "edited line\n".repeat(10_000);

describe.each([
  ["OpenSSH", () => startOpenSsh(), "requires-sudo"],
  ["ProFTPD", () => startFtpServer("proftpd", "plain"), "presumed-read-only"],
])("%s", (_name, startServer, rootFileViewReason) => {
  let server;
  let device;
  let directory;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    device = await createEditorDevice(server);
    directory = fs.mkdtempSync(`${server.account.homeDirectory}/site-`);
  });
  afterEach(() => device.close());

  function createFile(content) {
    const path = `${directory}/site.conf`;
    fs.writeFileSync(path, content);
    server.account.grantOwnership(directory);
    return path;
  }

  function openFile(path) {
    const isChrooted = server.connectOptions.endpoint.protocol === "ftp";
    return device.openFile(isChrooted ? path.slice(server.account.homeDirectory.length) : path);
  }

  async function saveText(path, text) {
    const session = await openFile(path);
    enterText(session, text);
    expect(await session.save()).toBe(true);
  }

  test("a save keeps a BOM, mixed line endings, invalid UTF-8 and a missing final newline", async () => {
    const path = createFile(Buffer.from("\xef\xbb\xbfport 80\r\ncaf\xe9\nend", "latin1"));
    const session = await openFile(path);

    enterText(session, session.getState().document.text.replace("80", "81"));
    await session.save();

    expect(fs.readFileSync(path, "latin1")).toBe("\xef\xbb\xbfport 81\r\ncaf\xe9\nend");
  });

  test("a save keeps the mode", async () => {
    const path = createFile("old");
    fs.chmodSync(path, 0o770);

    await saveText(path, "new");

    expect(fs.statSync(path).mode & 0o7777).toBe(0o770);
  });

  test("a save keeps another user's ownership of a group-writable file", async () => {
    const path = createFile("old");
    fs.chownSync(path, 33, server.account.userId);
    fs.chmodSync(path, 0o664);

    await saveText(path, "newer");

    expect(fs.statSync(path)).toMatchObject({ uid: 33, gid: server.account.userId, size: 5 });
  });

  test("a save through a symbolic link changes the target and keeps the link", async () => {
    const path = createFile("old");
    fs.symlinkSync("site.conf", `${directory}/enabled.conf`);

    await saveText(`${directory}/enabled.conf`, "new");

    expect(fs.readlinkSync(`${directory}/enabled.conf`)).toBe("site.conf");
    expect(fs.readFileSync(path, "utf8")).toBe("new");
  });

  test.each([
    ["writable", 0o755],
    ["read-only", 0o555],
  ])(
    "a save in a %s directory that is cut repeatedly loses and leaves nothing",
    async (_description, directoryMode) => {
      const path = createFile(ORIGINAL_TEXT);
      fs.chmodSync(directory, directoryMode);
      const session = await openFile(path);
      enterText(session, EDITED_TEXT);

      for (const byteCount of [1, 100, 300, 700, 1500, 5000, 60_000, EDITED_TEXT.length]) {
        void device.link.failAfter("upload", byteCount, "refuse");
        await expect(session.save()).rejects.toThrow();
        device.link.restore();

        const textAfterReconnection = (await openFile(path)).getState().document.text;
        expect({
          byteCount,
          isOriginal: textAfterReconnection === ORIGINAL_TEXT,
          names: fs.readdirSync(directory),
        }).toEqual({
          byteCount,
          isOriginal: true,
          names: ["site.conf"],
        });
      }
      await session.save();

      expect(fs.readFileSync(path, "utf8")).toBe(EDITED_TEXT);
    },
  );

  test("a file whose download is cut does not open", async () => {
    const path = createFile(ORIGINAL_TEXT);
    void device.link.failAfter("download", ORIGINAL_TEXT.length / 2, "refuse");

    const { document, loadError } = (await openFile(path)).getState();

    expect(document).toBeUndefined();
    expect(loadError).toMatchObject({ name: "RemoteError" });
  });

  test("a root-owned file opens in view mode", async () => {
    const path = createFile("old");
    fs.chownSync(path, 0, 0);

    expect(getViewReason((await openFile(path)).getState())).toBe(rootFileViewReason);
  });

  test("the start and the end of a 300 MB log open without downloading it", async () => {
    const path = createFile(ORIGINAL_TEXT);
    fs.truncateSync(path, 300_000_000);
    fs.appendFileSync(path, `${ORIGINAL_TEXT}last line\n`);
    const session = await openFile(path);

    await session.moveWindow("last");

    expect(session.getState().document.text).toMatch(/^(original line\n)+last line\n$/);
    // FTP has no end offset, so the socket buffers fill before the client can abort.
    expect(device.link.getByteCount("download")).toBeLessThan(30_000_000);
  });
});

test.each(["ForceCommand internal-sftp", "MaxSessions 1"])("OpenSSH with %s saves a file", async (configLine) => {
  const server = await startOpenSsh({ configLines: [configLine] });
  const device = await createEditorDevice(server);
  try {
    const path = `${server.account.homeDirectory}/site.conf`;
    fs.writeFileSync(path, "old");
    server.account.grantOwnership(path);
    const session = await device.openFile(path);

    enterText(session, "new");
    await session.save();

    expect(fs.readFileSync(path, "utf8")).toBe("new");
  } finally {
    await device.close();
    await server.stop();
  }
});
