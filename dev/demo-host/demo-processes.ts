import { execFile } from "node:child_process";
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readlinkSync,
  rmSync,
  symlinkSync,
  unlinkSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { join } from "shlex";

function getPaths(homeDirectory: string): { launcherPath: string; pm2HomeLinkPath: string } {
  return {
    launcherPath: path.join(homeDirectory, ".local/bin/pm2"),
    pm2HomeLinkPath: path.join(homeDirectory, ".local/pm2-home"),
  };
}

async function runPm2(homeDirectory: string, args: string[]): Promise<void> {
  const env = { HOME: homeDirectory, PATH: "/usr/bin:/bin", NODE_ENV: "production" as const };
  await promisify(execFile)(getPaths(homeDirectory).launcherPath, args, { cwd: homeDirectory, env });
}

/** Stops the apps and the pm2 daemon, and uninstalls pm2. Does nothing if it is not installed. */
export async function stopDemoProcesses(homeDirectory: string): Promise<void> {
  const { launcherPath, pm2HomeLinkPath } = getPaths(homeDirectory);
  if (!existsSync(launcherPath)) return;
  const pm2Home = readlinkSync(pm2HomeLinkPath);
  if (existsSync(pm2Home)) await runPm2(homeDirectory, ["kill"]);
  rmSync(pm2Home, { recursive: true, force: true, maxRetries: 3 });
  unlinkSync(launcherPath);
  unlinkSync(pm2HomeLinkPath);
}

/** Installs the project's pm2 for the demo account and starts the sample apps. The daemon runs until it is stopped. */
export async function startDemoProcesses(homeDirectory: string): Promise<void> {
  await stopDemoProcesses(homeDirectory);
  const { launcherPath, pm2HomeLinkPath } = getPaths(homeDirectory);
  // PM2_HOME holds Unix sockets, whose paths must be shorter than a deep checkout allows.
  const pm2Home = mkdtempSync(path.join(tmpdir(), "siteskiff-pm2-"));
  // Together with PM2_DISABLE_VERSION_CHECK, this file keeps pm2 from making network requests.
  writeFileSync(path.join(pm2Home, "touch"), "");
  const launcherLines = [
    "#!/bin/sh",
    join(["export", `PM2_HOME=${pm2Home}`, "PM2_DISABLE_VERSION_CHECK=1"]),
    `${join(["export", `PATH=${path.dirname(process.execPath)}`])}:"$PATH"`,
    `${join(["exec", "node", require.resolve("pm2/bin/pm2")])} "$@"`,
  ];
  mkdirSync(path.dirname(launcherPath), { recursive: true });
  symlinkSync(pm2Home, pm2HomeLinkPath);
  writeFileSync(launcherPath, `${launcherLines.join("\n")}\n`, { mode: 0o755 });
  await runPm2(homeDirectory, ["start", "apps/ecosystem.config.js"]);
}
