import { execFileSync } from "node:child_process";
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { ConnectOptions } from "@/core/remote/connect-options";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { createTemporaryDirectory } from "../../support/temporary-directory";
import { findFreePort, startDaemon } from "./daemon";
import { createTestServer, type TestServer } from "./test-server";
import { createUnixAccount, type UnixAccount } from "./unix-account";

/** `connectOptions` logs in with the key at `privateKeyPath` and trusts any host key. */
export interface SshServer extends TestServer {
  port: number;
  account: UnixAccount;
  /** An Ed25519 key that the account accepts. */
  privateKeyPath: string;
}

interface SshServerOptions {
  /** Lines for sshd_config, which take precedence over the defaults. */
  configLines?: string[];
  loginShell?: string;
  /** Files that only the daemon sees, from target path to source path. */
  mounts?: Record<string, string>;
}

export function generateKeyFile(keyPath: string, keygenArgs = ["-t", "ed25519"], passphrase = ""): string {
  execFileSync("ssh-keygen", ["-q", ...keygenArgs, "-N", passphrase, "-C", "test", "-f", keyPath]);
  return readFileSync(keyPath, "utf8");
}

async function startSshServer(
  options: SshServerOptions,
  prepareCommand: (stateDirectory: string, port: number) => string[],
): Promise<SshServer> {
  const stateDirectory = createTemporaryDirectory();
  const account = createUnixAccount(stateDirectory, options.loginShell);
  const privateKeyPath = path.join(stateDirectory, "id_ed25519");
  const privateKey = generateKeyFile(privateKeyPath);
  mkdirSync(path.join(account.homeDirectory, ".ssh"), { mode: 0o700 });
  copyFileSync(`${privateKeyPath}.pub`, path.join(account.homeDirectory, ".ssh", "authorized_keys"));
  account.grantOwnership(account.homeDirectory);

  const port = await findFreePort();
  const daemon = await startDaemon(
    "unshare",
    account.wrapCommand(prepareCommand(stateDirectory, port), options.mounts),
    port,
  );
  const connectOptions: ConnectOptions = {
    endpoint: { ...DEFAULT_SERVER_SETTINGS, host: "127.0.0.1", port, username: account.username },
    credential: { privateKey },
    verifyIdentity: () => Promise.resolve(),
    answerChallenge: () => Promise.reject(new Error("Unexpected keyboard-interactive challenge")),
  };

  return { ...createTestServer(daemon, stateDirectory, connectOptions), port, account, privateKeyPath };
}

export function startOpenSsh(options: SshServerOptions = {}): Promise<SshServer> {
  return startSshServer(options, (stateDirectory, port) => {
    const configPath = path.join(stateDirectory, "sshd_config");
    const hostKeyLines = ["ed25519", "ecdsa"].map((keyType) => {
      const keyPath = path.join(stateDirectory, `host_${keyType}`);
      generateKeyFile(keyPath, ["-t", keyType]);
      return `HostKey ${keyPath}`;
    });
    const defaultLines = [
      `ListenAddress 127.0.0.1:${port}`,
      "PidFile none",
      "LogLevel VERBOSE",
      "KbdInteractiveAuthentication no",
      "Subsystem sftp internal-sftp",
    ];
    writeFileSync(configPath, [...(options.configLines ?? []), ...hostKeyLines, ...defaultLines, ""].join("\n"));
    mkdirSync("/run/sshd", { recursive: true });
    return ["/usr/sbin/sshd", "-D", "-e", "-f", configPath];
  });
}

export function startDropbear(): Promise<SshServer> {
  return startSshServer({}, (stateDirectory, port) => {
    const hostKeyPath = path.join(stateDirectory, "host_key");
    execFileSync("dropbearkey", ["-t", "ed25519", "-f", hostKeyPath], { stdio: "ignore" });
    return [
      "/usr/sbin/dropbear",
      "-F",
      "-E",
      "-r",
      hostKeyPath,
      "-p",
      `127.0.0.1:${port}`,
      "-P",
      path.join(stateDirectory, "pid"),
    ];
  });
}
