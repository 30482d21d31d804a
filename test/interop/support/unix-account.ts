import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { chmodSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { join } from "shlex";

const USERNAME = "siteskiff-test";
const USER_ID = 61_234;

/** An unprivileged account that exists only inside a daemon's mount namespace. The machine's accounts do not change. */
export interface UnixAccount {
  username: string;
  password: string;
  userId: number;
  homeDirectory: string;
  /** Gives the account everything in `directory`. */
  grantOwnership(directory: string): void;
  /** Returns the arguments of `unshare` that run `command` with the account, and with `extraMounts` (target to source). */
  wrapCommand(command: string[], extraMounts?: Record<string, string>): string[];
}

export function createUnixAccount(stateDirectory: string, loginShell = "/bin/bash"): UnixAccount {
  if (process.getuid?.() !== 0) throw new Error("The interoperability tests require root, to log in as another user");
  const password = randomUUID();
  const passwordHash = execFileSync("openssl", ["passwd", "-6", "-stdin"], { input: password }).toString().trim();
  const homeDirectory = path.join(stateDirectory, "home");
  chmodSync(stateDirectory, 0o755);
  mkdirSync(homeDirectory);

  const databases = {
    passwd: `${readFileSync("/etc/passwd")}${USERNAME}:x:${USER_ID}:${USER_ID}::${homeDirectory}:${loginShell}\n`,
    group: `${readFileSync("/etc/group")}${USERNAME}:x:${USER_ID}:\n`,
    shadow: `root:*:19000::::::\n${USERNAME}:${passwordHash}:19000::::::\n`,
  };
  const accountMounts: Record<string, string> = {};
  for (const [name, content] of Object.entries(databases)) {
    accountMounts[`/etc/${name}`] = path.join(stateDirectory, name);
    writeFileSync(path.join(stateDirectory, name), content);
  }

  return {
    username: USERNAME,
    password,
    userId: USER_ID,
    homeDirectory,
    grantOwnership: (directory) => execFileSync("chown", ["-hR", `${USER_ID}:${USER_ID}`, directory]),
    wrapCommand(command, extraMounts = {}) {
      const mountCommands = Object.entries({ ...accountMounts, ...extraMounts }).map(([target, source]) =>
        join(["mount", "--bind", source, target]),
      );
      return ["--mount", "sh", "-c", [...mountCommands, `exec ${join(command)}`].join(" && ")];
    },
  };
}
