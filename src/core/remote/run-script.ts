import { encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { RemoteClient } from "./remote-client";
import { RemoteError } from "./remote-error";
import type { RemoteShell } from "./remote-shell";
import { type CommandResult, runCommand } from "./run-command";

const START_MARKER = "siteskiff-script-start";

/** Throws "shell-unavailable" unless `client` is an SSH connection. */
export function getShell(client: RemoteClient): RemoteShell {
  if (!client.shell) throw new RemoteError("shell-unavailable");
  return client.shell;
}

/**
 * Runs the POSIX `script` in sh, whatever the login shell is. The result's `stdout` omits what startup files print.
 * Rejects with "shell-unavailable" if the script never starts, as under nologin or a forced command.
 */
export async function runScript(shell: RemoteShell, script: string, timeoutMs?: number): Promise<CommandResult> {
  // sh reads the script from standard input, which its commands must therefore not inherit.
  const input = encodeLosslessUtf8(`{\necho ${START_MARKER}\n${script}\n} </dev/null\n`);
  const result = await runCommand(shell, "sh", { input, timeoutMs });
  const markerIndex = result.stdout.indexOf(`${START_MARKER}\n`);
  if (markerIndex === -1) {
    throw new RemoteError("shell-unavailable", { details: `${result.stdout}${result.stderr}`.trim() });
  }
  return { ...result, stdout: result.stdout.slice(markerIndex + START_MARKER.length + 1) };
}
