import { chmodSync, existsSync, mkdirSync, symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";
import { findPm2 } from "@/core/processes/find-pm2";
import { getPm2Client, Pm2NotFoundError } from "@/core/processes/pm2-client";
import { createProcessMonitor } from "@/core/processes/process-monitor";
import { createConnectionPool } from "@/core/remote/connection-pool";
import { runScript } from "@/core/remote/run-script";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { waitUntil } from "../support/wait-until";
import { startOpenSsh } from "./support/ssh-servers";

const NVM_BIN_DIRECTORY = ".nvm/versions/node/v20.19.0/bin";
const APP_SOURCE = 'console.log("started in " + process.cwd()); setInterval(() => {}, 1000);';

// The account may be unable to read the project or Node.js, so the daemon sees both mounted in this directory.
const mountDirectory = createTemporaryDirectory();
const mounts = {
  [path.join(mountDirectory, "node")]: process.execPath,
  [path.join(mountDirectory, "node_modules")]: path.resolve("node_modules"),
};

let server;
let client;

beforeAll(() => {
  chmodSync(mountDirectory, 0o755);
  writeFileSync(path.join(mountDirectory, "node"), "");
  mkdirSync(path.join(mountDirectory, "node_modules"));
});
afterAll(() => removeDirectory(mountDirectory));

function getHomePath(name) {
  return path.join(server.account.homeDirectory, name);
}

function writeHomeFile(name, content) {
  mkdirSync(path.dirname(getHomePath(name)), { recursive: true });
  writeFileSync(getHomePath(name), content);
  server.account.grantOwnership(getHomePath(name.split("/")[0]));
}

async function startServer({ configLines = [], ...options } = {}) {
  server = await startOpenSsh({
    ...options,
    mounts,
    configLines: [...configLines, "SetEnv PM2_DISABLE_VERSION_CHECK=1"],
  });
  writeHomeFile(".pm2/touch", "");
  client = await server.connect();
}

function installPm2(binDirectory) {
  mkdirSync(getHomePath(binDirectory), { recursive: true });
  symlinkSync(path.join(mountDirectory, "node"), getHomePath(`${binDirectory}/node`));
  symlinkSync(path.join(mountDirectory, "node_modules/pm2/bin/pm2"), getHomePath(`${binDirectory}/pm2`));
}

async function runWithPm2(script) {
  const { stdout } = await runScript(client.shell, `${await findPm2(client.shell)}\n${script}`);
  return stdout.trim();
}

describe("finding pm2", () => {
  afterEach(() => server.stop());

  test.each([
    ["nvm", NVM_BIN_DIRECTORY],
    ["fnm", ".local/share/fnm/node-versions/v20.19.0/installation/bin"],
    ["Volta", ".volta/bin"],
    ["asdf", ".asdf/installs/nodejs/20.19.0/bin"],
  ])("finds it under %s, which no startup file loads", async (_name, binDirectory) => {
    await startServer();
    installPm2(binDirectory);

    expect(await runWithPm2("command -v pm2")).toBe(getHomePath(`${binDirectory}/pm2`));
  });

  test.each([
    [
      "/bin/bash",
      ".bash_profile",
      'printf Welcome; [[ $- == *i* ]] && export PATH="$HOME/my tools:$PATH" PM2_HOME=/srv/pm2',
    ],
    ["/usr/bin/zsh", ".zshrc", 'printf Welcome; export PATH="$HOME/my tools:$PATH" PM2_HOME=/srv/pm2'],
    [
      "/usr/bin/fish",
      ".config/fish/config.fish",
      'printf Welcome; status is-interactive; and set -x PATH "$HOME/my tools" $PATH; and set -x PM2_HOME /srv/pm2',
    ],
  ])("takes PATH and PM2_HOME from the interactive %s", async (loginShell, startupFile, content) => {
    await startServer({ loginShell });
    installPm2("my tools");
    writeHomeFile(startupFile, content);

    expect(await runWithPm2('command -v pm2; echo "$PM2_HOME"')).toBe(`${getHomePath("my tools/pm2")}\n/srv/pm2`);
  });

  test("rejects with Pm2NotFoundError if it is not installed", async () => {
    await startServer();

    await expect(getPm2Client(client)).rejects.toBeInstanceOf(Pm2NotFoundError);
  });

  test.each([
    ["nologin", { loginShell: "/usr/sbin/nologin" }],
    ["a forced internal-sftp", { configLines: ["ForceCommand internal-sftp"] }],
    ["a forced sftp-server", { configLines: ["ForceCommand /usr/lib/openssh/sftp-server"] }],
  ])("rejects with shell-unavailable under %s", async (_name, options) => {
    await startServer(options);

    await expect(getPm2Client(client)).rejects.toMatchObject({ code: "shell-unavailable" });
  });
});

describe("pm2 under nvm", () => {
  let monitor;
  const findProcesses = (name) => monitor.getState().processes.filter((process) => process.name === name);

  async function openLogs(processId) {
    const command = (await getPm2Client(client)).getLogsCommand(processId, "all");
    const chunks = [];
    const onOutput = (chunk) => void chunks.push(chunk);
    const channel = await client.shell.openShell(
      { columns: 80, rows: 24 },
      { onStdout: onOutput, onStderr: onOutput },
      command,
    );
    await waitUntil(() => /started in .*\r\n/.test(Buffer.concat(chunks).toString()));
    return { channel, output: Buffer.concat(chunks).toString() };
  }

  async function startApp(name, scriptPath = "app.js", workingDirectory = "") {
    await monitor.startScript({ scriptPath, name, workingDirectory });
    return findProcesses(name)[0];
  }

  beforeAll(async () => {
    await startServer({ configLines: ["MaxSessions 3"] });
    installPm2(NVM_BIN_DIRECTORY);
    writeHomeFile(".bashrc", "echo '[{\"motd\": true}]'; echo '[]'");
    writeHomeFile("app.js", APP_SOURCE);
    monitor = createProcessMonitor(
      createConnectionPool(async () => client),
      "server",
    );
  });
  afterAll(async () => {
    await runWithPm2("pm2 kill");
    await server.stop();
  });

  test("lists no processes amid the notices of a starting daemon", async () => {
    await monitor.refresh();

    expect(monitor.getState()).toMatchObject({ processes: [], error: undefined });
  });

  test("closes the channel of each of 100 refreshes", async () => {
    const countLogLines = (text) => server.getLog().split(text).length;
    const getOpenChannelCount = () => countLogLines("Starting session") - countLogLines("Close session");
    const pm2 = await getPm2Client(client);

    for (let index = 0; index < 100; index++) await pm2.listProcesses();

    await expect(waitUntil(() => getOpenChannelCount() === 0)).resolves.toBeUndefined();
  }, 300_000);

  test("starts a script named a b;$(touch x).js without executing its name", async () => {
    writeHomeFile("my site/a b;$(touch x).js", APP_SOURCE);

    const { id } = await startApp("quoted", "a b;$(touch x).js", "~/my site");
    const { channel, output } = await openLogs(id);
    await channel.close();

    expect(output).toContain(`started in ${getHomePath("my site")}`);
    expect([existsSync(getHomePath("x")), existsSync(getHomePath("my site/x"))]).toEqual([false, false]);
  });

  test.each(["--help", "-v", "--"])("reads neither the name %s nor a script's name as an option", async (name) => {
    writeHomeFile("--watch.js", APP_SOURCE);

    expect(await startApp(name, "--watch.js")).toMatchObject({
      status: "online",
      scriptPath: getHomePath("--watch.js"),
    });
  });

  test("names a script that does not exist", async () => {
    await expect(startApp("typo", "ap.js")).rejects.toMatchObject({ code: "not-found", path: getHomePath("ap.js") });
  });

  test("restarts one instance of a cluster", async () => {
    writeHomeFile("cluster.config.js", 'module.exports = { apps: [{ name: "web", script: "app.js", instances: 2 }] };');
    await startApp("", "cluster.config.js");

    await monitor.runAction("restart", findProcesses("web")[1]);

    expect(findProcesses("web").map((process) => process.restartCount)).toEqual([0, 1]);
  });

  test("leaves no log reader on the server after its channel is closed", async () => {
    const { channel } = await openLogs((await startApp("logged")).id);
    const isReaderRunning = async () =>
      (await runScript(client.shell, 'pgrep -u "$USER" -f "pm2 logs"')).exitCode === 0;
    expect(await isReaderRunning()).toBe(true);

    await channel.close();

    await waitUntil(async () => !(await isReaderRunning()));
  });
});
