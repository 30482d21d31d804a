import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { buildGoBinary, getBinaryPath } from "../go-binary";
import type { SeedServer } from "../preview-config";
import { createSampleHome } from "./sample-home";

const BINARY_NAME = "demo-host";

interface DemoPorts {
  sshPort: number;
  /** Serves plain FTP and explicit FTPS. The remote path "/" is `homeDirectory`. */
  ftpPort: number;
}

interface DemoHostOptions extends Partial<DemoPorts> {
  /** Makes each SSH login keyboard-interactive: the password, then this code. */
  oneTimeCode?: string;
  /** The only cipher that SSH offers. */
  sshCipher?: string;
}

export interface DemoHost extends DemoPorts {
  username: string;
  password: string;
  privateKey: string;
  homeDirectory: string;
  /** The sample site inside `homeDirectory`. */
  siteDirectory: string;
  stop(): Promise<void>;
}

export function buildDemoHost(): void {
  buildGoBinary("dev/demo-host", BINARY_NAME);
}

/** Requires `buildDemoHost`. Secrets and files persist in `stateDirectory`. An omitted port selects a free one. */
export async function startDemoHost(
  stateDirectory: string,
  { sshPort = 0, ftpPort = 0, oneTimeCode = "", sshCipher = "" }: DemoHostOptions = {},
): Promise<DemoHost> {
  const homeDirectory = path.join(stateDirectory, "home");
  createSampleHome(homeDirectory);
  const child = spawn(
    getBinaryPath(BINARY_NAME),
    [
      `-state-directory=${stateDirectory}`,
      `-ssh-port=${sshPort}`,
      `-ftp-port=${ftpPort}`,
      `-one-time-code=${oneTimeCode}`,
      `-ssh-cipher=${sshCipher}`,
    ],
    { stdio: ["pipe", "pipe", "inherit"] },
  );
  const exited = once(child, "exit");
  const [announcement] = await Promise.race([once(createInterface(child.stdout), "line"), exited]);
  if (typeof announcement !== "string") throw new Error(`${BINARY_NAME} exited with code ${announcement}`);

  return {
    ...JSON.parse(announcement),
    homeDirectory,
    siteDirectory: path.join(homeDirectory, "bakery"),
    async stop() {
      child.stdin.end();
      await exited;
    },
  };
}

export function getSftpSeedServer({ username, privateKey, sshPort }: DemoHost): SeedServer {
  return {
    settings: {
      ...DEFAULT_SERVER_SETTINGS,
      name: "Production",
      group: "Bakery",
      host: "127.0.0.1",
      port: sshPort,
      username,
      authMethod: "key",
      initialPath: "bakery",
    },
    credential: { privateKey },
  };
}

export function getFtpSeedServer({ username, password, ftpPort }: DemoHost): SeedServer {
  return {
    settings: {
      ...DEFAULT_SERVER_SETTINGS,
      name: "Old site",
      group: "Bakery",
      protocol: "ftp",
      host: "127.0.0.1",
      port: ftpPort,
      username,
      initialPath: "bakery",
    },
    credential: { password },
  };
}

export function getFtpsSeedServer(demoHost: DemoHost): SeedServer {
  const { settings, credential } = getFtpSeedServer(demoHost);
  return { settings: { ...settings, name: "Shared hosting", protocol: "ftps", ftpsMode: "explicit" }, credential };
}
