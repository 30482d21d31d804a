import { GROUP_AND_OTHER_WRITE_BITS } from "@/core/remote/file-mode";
import type { RemoteClient, RemoteEntry } from "@/core/remote/remote-client";
import { ignoreErrorCodes } from "@/core/remote/remote-error";
import type { RemoteShell } from "@/core/remote/remote-shell";
import { runCommand } from "@/core/remote/run-command";
import { joinArguments } from "@/core/remote/shell-quoting";

const PROBE_TIMEOUT_MS = 5_000;
const WRITE_BITS = 0o222;
const ROOT_OWNERS: (string | undefined)[] = ["0", "root"];
const WRITE_PERMISSIONS = ["writable", "read-only", "presumed-read-only", "requires-sudo"] as const;

/**
 * A shell reports "read-only" for the account's own file and "requires-sudo" for another user's. Without a shell there
 * is only the listing, whose permissions some servers invent: "presumed-read-only".
 */
export type WritePermission = (typeof WRITE_PERMISSIONS)[number];

// It prints nothing if the shell does not see the file, as where only SFTP is confined to a chroot.
const PROBE_SCRIPT = [
  'if [ -w "$1" ]; then echo writable',
  'elif [ -O "$1" ]; then echo read-only',
  'elif [ -e "$1" ]; then echo requires-sudo',
  "fi",
].join("; ");

async function probeWithShell(shell: RemoteShell, path: string): Promise<WritePermission | undefined> {
  const command = joinArguments(["sh", "-c", PROBE_SCRIPT, "sh", path]);
  const result = await ignoreErrorCodes(
    runCommand(shell, command, { timeoutMs: PROBE_TIMEOUT_MS }),
    "shell-unavailable",
    "too-many-connections",
    "unreachable",
  );
  // The login shell's startup files can print before the script.
  return WRITE_PERMISSIONS.find((permission) => result?.stdout.endsWith(`${permission}\n`));
}

/** Neither protocol reveals the account's ids, so the mode decides only in two clear cases. */
async function inferFromEntry(
  client: RemoteClient,
  { isWritable, mode, owner }: RemoteEntry,
): Promise<WritePermission> {
  if (isWritable !== undefined) return isWritable ? "writable" : "presumed-read-only";
  if (mode === undefined) return "writable";
  if ((mode & WRITE_BITS) === 0) return "presumed-read-only";
  if ((mode & GROUP_AND_OTHER_WRITE_BITS) !== 0 || !ROOT_OWNERS.includes(owner)) return "writable";
  // Servers with virtual accounts report root as the owner of everything.
  const home = await ignoreErrorCodes(client.stat(await client.getHomeDirectory()), "not-found", "permission-denied");
  return home?.owner === undefined || ROOT_OWNERS.includes(home.owner) ? "writable" : "presumed-read-only";
}

/** Never opens `path` for writing: that triggers file watchers, and object-store gateways can store an empty object. */
export async function getWritePermission(client: RemoteClient, path: string): Promise<WritePermission> {
  // The SFTP request comes first, so that the probe cannot take the only session that the server allows.
  const entry = await client.stat(path);
  return (client.shell && (await probeWithShell(client.shell, path))) ?? inferFromEntry(client, entry);
}
