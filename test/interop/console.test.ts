import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createConsoleSession } from "@/core/console/console-session";
import { ESCAPE, INTERRUPT } from "@/core/console/key-encoding";
import { attachHeadlessPage } from "../support/headless-page";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { waitUntil } from "../support/wait-until";
import { startDropbear, startOpenSsh } from "./support/ssh-servers";

const PROMPT = "deploy@web1$ ";
// A shell that saved its history on hangup would race with the removal of its home directory.
const STARTUP_FILES = {
  ".bash_profile": `unset HISTFILE; PS1='${PROMPT}'`,
  ".zshrc": `PROMPT='${PROMPT}' RPROMPT='[main]'`,
  ".config/fish/config.fish": `set -g fish_history ''; function fish_prompt; echo -n '${PROMPT}'; end`,
  // Without this directory, fish generates completions in a background process.
  ".local/share/fish/generated_completions/empty": "",
  "robots.txt": "User-agent: *\n",
};

let server;
let client;
let session;
let page;
let recordedCommands;

function writeHomeFiles() {
  for (const [name, content] of Object.entries(STARTUP_FILES)) {
    const filePath = path.join(server.account.homeDirectory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  server.account.grantOwnership(server.account.homeDirectory);
}

function createSession() {
  recordedCommands = [];
  session = createConsoleSession({
    async getClient() {
      client = await server.connect();
      return client;
    },
    recordCommand: async (command) => void recordedCommands.push(command),
  });
  page = attachHeadlessPage(session);
}

const waitForPrompt = () => waitUntil(() => page.getTextBeforeCursor().endsWith(PROMPT));
const waitForLine = (line) => waitUntil(() => page.getLines().includes(line));

async function openShell(directory?) {
  createSession();
  session.open(directory);
  await waitForPrompt();
}

function submitLine(text) {
  session.inputLine.replaceText(text);
  session.inputLine.submit();
}

afterEach(() => session?.terminal.stop());

describe.each(["/bin/bash", "/usr/bin/zsh", "/usr/bin/fish"])("with the login shell %s", (loginShell) => {
  beforeAll(async () => {
    server = await startOpenSsh({ loginShell, configLines: ["SetEnv LANG=C.UTF-8"] });
    writeHomeFiles();
  });
  afterAll(() => server.stop());

  test("opens in a directory whose name contains shell syntax", async () => {
    const directory = path.join(server.account.homeDirectory, `a\\';touch x;'"$(touch x)! \x03\n-`);
    mkdirSync(directory);
    server.account.grantOwnership(directory);
    await openShell(directory);

    submitLine("touch marker; echo done");
    await waitForLine("done");

    expect(readdirSync(directory)).toEqual(["marker"]);
    expect(readdirSync(server.account.homeDirectory)).not.toContain("x");
  });

  test.each([
    ["wraps", "lorem ipsum ".repeat(9).trim()],
    ["fills its row exactly", "x".repeat(48 - `${PROMPT}echo `.length)],
    ["contains Chinese and Japanese", "你好，世界 こんにちは 日本語のとても長いテキストです"],
  ])("runs and records a command that %s", async (_name, text) => {
    await openShell();

    submitLine(`echo ${text}`);
    await waitForLine(text);

    expect(recordedCommands).toEqual([`echo ${text}`]);
  });

  test("completes the input line with Tab and records the completed command", async () => {
    await openShell();
    session.inputLine.replaceText("cat rob");

    session.inputLine.pressTab();
    await waitUntil(() => session.inputLine.getState().text === "cat robots.txt ");
    session.inputLine.submit();
    await waitForLine("User-agent: *");

    expect(recordedCommands).toEqual(["cat robots.txt"]);
  });
});

describe("with bash and sudo", () => {
  const directory = createTemporaryDirectory();
  beforeAll(async () => {
    const sudoersPath = path.join(directory, "sudoers");
    writeFileSync(sudoersPath, "Defaults !fqdn, !lecture, timestamp_timeout=0\nALL ALL=(ALL) /usr/bin/whoami\n", {
      mode: 0o440,
    });
    server = await startOpenSsh({ mounts: { "/etc/sudoers": sudoersPath } });
    writeHomeFiles();
  });
  beforeEach(() => openShell());
  afterAll(async () => {
    await server.stop();
    removeDirectory(directory);
  });

  test("masks the sudo password and does not record it", async () => {
    submitLine("sudo whoami");
    await waitUntil(() => session.inputLine.getState().isMasked);

    submitLine(server.account.password);
    await waitForLine("root");

    expect(recordedCommands).toEqual(["sudo whoami"]);
  });

  test("does not record unechoed input at a prompt that looks like a shell's", async () => {
    const command = `read -sp 'vault> ' key; echo; echo "got $key"`;
    submitLine(command);
    await waitUntil(() => page.getTextBeforeCursor() === "vault> ");

    submitLine("hunter2");
    await waitForLine("got hunter2");

    expect(recordedCommands).toEqual([command]);
  });

  test("records commands that are sent before the previous one has finished", async () => {
    submitLine("echo first");
    submitLine("echo second");
    await waitForLine("second");

    expect(recordedCommands).toEqual(["echo first", "echo second"]);
  });

  test("resizes the PTY with the page", async () => {
    page.resize({ columns: 100, rows: 12 });

    submitLine("stty size; echo done");
    await waitForLine("done");

    expect(page.getLines()).toContain("12 100");
  });

  test("keeps vim usable on a page that replaces a killed one", async () => {
    submitLine("vim robots.txt");
    await waitForLine("User-agent: *");

    page = attachHeadlessPage(session);
    await waitForLine("User-agent: *");
    session.inputLine.sendKey(`oDisallow: /admin${ESCAPE}:wq\r`);
    await waitForPrompt();

    expect(readFileSync(path.join(server.account.homeDirectory, "robots.txt"), "utf8")).toBe(
      "User-agent: *\nDisallow: /admin\n",
    );
  });

  test("displays less than 512 KiB of `yes` after Ctrl+C", async () => {
    let displayedByteCount = 0;
    session.terminal.attachPage((command) => {
      if (command.type === "write") displayedByteCount += Buffer.byteLength(command.base64, "base64");
      page.handleCommand(command);
    });
    submitLine("yes");
    await waitUntil(() => displayedByteCount > 1_000_000);

    displayedByteCount = 0;
    session.inputLine.sendKey(INTERRUPT);
    await waitForPrompt();

    expect(displayedByteCount).toBeLessThan(512 * 1024);
  });

  test("keeps the scrollback and starts a fresh shell after the link is lost", async () => {
    submitLine("marker=old; echo before; less robots.txt");
    await waitUntil(() => page.terminal.buffer.active.type === "alternate");
    await client.close();
    await waitUntil(() => session.terminal.getState().status === "failed");

    session.restart();
    await waitForPrompt();
    submitLine('echo "marker=$marker."');
    await waitForLine("marker=.");

    expect(page.getLines()).toContain("before");
  });
});

describe("with other servers and accounts", () => {
  afterEach(() => server.stop());

  test.each([
    ["nologin", { loginShell: "/usr/sbin/nologin" }],
    ["a forced internal-sftp", { configLines: ["ForceCommand internal-sftp"] }],
    ["a forced sftp-server, which stays silent", { configLines: ["ForceCommand /usr/lib/openssh/sftp-server"] }],
    ["a refused PTY", { configLines: ["PermitTTY no"] }],
  ])("fails with shell-unavailable under %s", async (_name, options) => {
    server = await startOpenSsh(options);
    createSession();

    session.open(server.account.homeDirectory);
    await waitUntil(() => session.terminal.getState().status === "failed");

    expect(session.terminal.getState().error).toMatchObject({ code: "shell-unavailable" });
  });

  test.each([
    ["a restricted shell, which refuses cd", () => startOpenSsh({ loginShell: "/bin/rbash" })],
    ["Dropbear", () => startDropbear()],
  ])("runs a command in %s", async (_name, startServer) => {
    server = await startServer();
    writeHomeFiles();
    await openShell("/tmp");

    submitLine("echo done");
    await waitForLine("done");

    expect(recordedCommands).toEqual(["echo done"]);
  });

  test("reports the server's session limit as too-many-connections", async () => {
    server = await startOpenSsh({ configLines: ["MaxSessions 1"] });
    client = await server.connect();
    await client.getHomeDirectory();

    const opening = client.shell.openShell({ columns: 80, rows: 24 }, { onStdout: jest.fn(), onStderr: jest.fn() });

    await expect(opening).rejects.toMatchObject({ code: "too-many-connections" });
  });
});
