import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { enterText } from "../support/editor-session";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { waitUntil } from "../support/wait-until";
import { createEditorDevice } from "./support/editor-device";
import { startOpenSsh } from "./support/ssh-servers";

/** Exceeds the SSH channel's window, so this process must run again before the script has read all of it. */
const LONG_TEXT = "edited\n".repeat(500_000);

let server;
let device;
let directory;
let configDirectory;

function installBusyBox(binaryDirectory) {
  fs.mkdirSync(binaryDirectory);
  execFileSync("busybox", ["--install", "-s", binaryDirectory]);
  return binaryDirectory;
}

/** The daemon sees its own /etc/sudoers, in which `rule` applies to every user. */
function useSudoServer(rule, { loginShell, tools = "GNU" } = {}) {
  beforeAll(async () => {
    configDirectory = createTemporaryDirectory();
    const searchPath = tools === "BusyBox" ? installBusyBox(`${configDirectory}/bin`) : "/usr/bin:/bin";
    const settings = `!fqdn, !syslog, !lecture, loglinelen=0, logfile=${configDirectory}/sudo.log`;
    const sudoers = `Defaults ${settings}, secure_path="${searchPath}"\nALL ALL=(root) ${rule}\n`;
    fs.writeFileSync(`${configDirectory}/sudoers`, sudoers, { mode: 0o440 });
    server = await startOpenSsh({ loginShell, mounts: { "/etc/sudoers": `${configDirectory}/sudoers` } });
    fs.writeFileSync(`${server.account.homeDirectory}/.bashrc`, "echo Welcome\n");
  });
  afterAll(async () => {
    await server.stop();
    removeDirectory(configDirectory);
  });
  beforeEach(async () => {
    device = await createEditorDevice(server);
    directory = fs.mkdtempSync(`${server.stateDirectory}/etc-`);
    fs.chmodSync(directory, 0o755);
  });
  afterEach(() => device.close());
}

function createRootFile(name = "nginx.conf", mode = 0o644) {
  fs.writeFileSync(`${directory}/${name}`, "original\n", { mode });
  return `${directory}/${name}`;
}

async function openWithSudo(path, password) {
  const session = await device.openFile(path);
  await session.enableSudo(password);
  return session;
}

async function saveWithSudo(path, text, password) {
  const session = await openWithSudo(path, password);
  enterText(session, text);
  expect(await session.save()).toBe(true);
}

/** Writes `externalText` to `path` while a save is sending its content, and returns the resulting conflict. */
async function saveDuringExternalChange(path, externalText, password) {
  const session = await openWithSudo(path, password);
  enterText(session, LONG_TEXT);
  // The staging directory appears before the script reads any content.
  const watcher = fs.watch(directory, () => {
    watcher.close();
    fs.writeFileSync(path, externalText);
  });
  await session.save();
  return session.getState().conflict;
}

describe("when sudo asks for a password", () => {
  useSudoServer("ALL");

  test("saves exactly the edited bytes and leaves no staging directory", async () => {
    const path = createRootFile();

    await saveWithSudo(path, "caf\udce9\r\nend", server.account.password);

    expect(fs.readFileSync(path, "latin1")).toBe("caf\xe9\r\nend");
    expect(fs.readdirSync(directory)).toEqual(["nginx.conf"]);
  });

  test("puts the password on no command line", async () => {
    await saveWithSudo(createRootFile(), "edited\n", server.account.password);

    const sudoLog = fs.readFileSync(`${configDirectory}/sudo.log`, "utf8");
    expect(sudoLog).toContain("cksum");
    expect(sudoLog).not.toContain(server.account.password);
  });

  test("detects a change that keeps the size and is made while the new content is being sent", async () => {
    const conflict = await saveDuringExternalChange(createRootFile(), "external\n", server.account.password);

    expect(conflict?.serverText).toBe("external\n");
  });

  test("reports that a password is required", async () => {
    await expect(openWithSudo(createRootFile())).rejects.toMatchObject({ code: "password-required" });
  });

  test("reports a wrong password", async () => {
    await expect(openWithSudo(createRootFile(), "wrong")).rejects.toMatchObject({ code: "wrong-password" });
  });

  test("offers sudo for a file that only root can read", async () => {
    const session = await device.openFile(createRootFile("secret.env", 0o600));

    expect(session.getState()).toMatchObject({ permission: "requires-sudo", loadError: { code: "permission-denied" } });
  });

  test("opens a file that only root can read", async () => {
    const session = await openWithSudo(createRootFile("secret.env", 0o600), server.account.password);

    expect(session.getState()).toMatchObject({ loadError: undefined, document: { text: "original\n" } });
  });
});

describe.each(["GNU", "BusyBox"])("with %s tools, when sudo asks for no password", (tools) => {
  useSudoServer("NOPASSWD: ALL", { tools });

  test.each([["edited\n"], [""]])("a password that was given anyway does not join the content %j", async (text) => {
    const path = createRootFile();

    await saveWithSudo(path, text, server.account.password);

    expect(fs.readFileSync(path, "utf8")).toBe(text);
  });

  test("keeps the owner, group and mode", async () => {
    const path = createRootFile("nginx.conf", 0o640);
    fs.chownSync(path, 33, 4);

    await saveWithSudo(path, "edited\n");

    expect(fs.statSync(path)).toMatchObject({ uid: 33, gid: 4, mode: fs.constants.S_IFREG | 0o640 });
  });

  test.each([
    ["symbolic", fs.symlinkSync],
    ["hard", fs.linkSync],
  ])("a save through a %s link changes the linked file", async (_kind, createLink) => {
    const path = createRootFile();
    createLink(path, `${directory}/link.conf`);

    await saveWithSudo(`${directory}/link.conf`, "edited\n");

    expect(fs.readFileSync(path, "utf8")).toBe("edited\n");
  });

  test("detects a conflict", async () => {
    const path = createRootFile("secret.env", 0o600);
    const session = await openWithSudo(path);
    enterText(session, "edited\n");
    fs.writeFileSync(path, "external\n");

    await session.save();

    expect(session.getState().conflict.serverText).toBe("external\n");
  });

  test("detects a change that is made while the new content is being sent", async () => {
    const path = createRootFile();

    const conflict = await saveDuringExternalChange(path, "external change\n");

    expect(conflict?.serverText).toBe("external change\n");
  });

  test("Overwrite recreates a deleted file with mode 0644", async () => {
    const path = createRootFile();
    const session = await openWithSudo(path);
    enterText(session, "edited\n");
    fs.rmSync(path);

    await session.save({ overwritesConflict: true });

    expect(fs.statSync(path)).toMatchObject({ size: 7, mode: fs.constants.S_IFREG | 0o644 });
  });

  describe("a bind-mounted file", () => {
    let path;
    let session;
    beforeEach(async () => {
      path = createRootFile();
      const volume = fs.mkdtempSync(`${server.stateDirectory}/volume-`);
      server.runInMountNamespace("mount", "-t", "tmpfs", "-o", "size=64k", "tmpfs", volume);
      server.runInMountNamespace("cp", path, `${volume}/file`);
      server.runInMountNamespace("mount", "--bind", `${volume}/file`, path);
      session = await openWithSudo(path);
    });

    test("is overwritten in place", async () => {
      enterText(session, "edited\n");

      await session.save();

      expect(server.runInMountNamespace("cat", path)).toBe("edited\n");
    });

    test("gets its original back if the new content fills its volume", async () => {
      enterText(session, "edited\n".repeat(20_000));

      await expect(session.save()).rejects.toMatchObject({ code: "disk-full" });
      expect(server.runInMountNamespace("cat", path)).toBe("original\n");
      expect(fs.readdirSync(directory)).toEqual(["nginx.conf"]);
    });

    test("has its original kept and named if that cannot be written back", async () => {
      // A sparse file can be larger than its volume.
      server.runInMountNamespace("truncate", "--size=200000", path);
      enterText(session, "edited\n".repeat(20_000));

      const error = await session.save({ overwritesConflict: true }).catch((reason) => reason);

      expect(error.code).toBe("rollback-failed");
      expect(fs.readFileSync(error.path, "utf8") === "original\n".padEnd(200_000, "\0")).toBe(true);
    });
  });

  test("a save that is cut leaves the original and no staging directory", async () => {
    const path = createRootFile();
    const session = await openWithSudo(path);
    enterText(session, "edited\n".repeat(100_000));
    void device.link.failAfter("upload", 300_000, "refuse");

    await expect(session.save()).rejects.toMatchObject({ code: "connection-lost" });

    await waitUntil(() => fs.readdirSync(directory).length === 1);
    expect(fs.readFileSync(path, "utf8")).toBe("original\n");
  });

  test("shows the end of a large log that only root can read", async () => {
    const path = createRootFile("access.log", 0o600);
    fs.appendFileSync(path, `${"request\n".repeat(400_000)}last\n`);
    const session = await openWithSudo(path);

    await session.moveWindow("last");

    expect(session.getState().document.text).toMatch(/^(request\n)+last\n$/);
  });
});

describe.each(["/bin/bash", "/usr/bin/fish"])("with the login shell %s", (loginShell) => {
  useSudoServer("NOPASSWD: ALL", { loginShell });

  test("a name with shell metacharacters stays a name", async () => {
    const path = createRootFile('it\\\'s $(echo x) `y` "z"!*;\n');

    await saveWithSudo(path, "edited\n");

    expect(fs.readFileSync(path, "utf8")).toBe("edited\n");
  });
});

describe("when sudo allows only another command", () => {
  useSudoServer("/usr/bin/true");

  test("reports sudo's refusal", async () => {
    await expect(openWithSudo(createRootFile(), server.account.password)).rejects.toMatchObject({
      code: "refused",
      details: expect.stringContaining("not allowed"),
    });
  });
});
