import pDefer from "p-defer";
import { hasErrorCode } from "@/core/remote/remote-error";
import type { RemoteShell } from "@/core/remote/remote-shell";
import { runScript } from "@/core/remote/run-script";
import { joinArguments } from "@/core/remote/shell-quoting";
import type { TerminalTaskContext } from "./terminal-session";

const FIRST_OUTPUT_TIMEOUT_MS = 4_000;

/** `directory` must be absolute, so that it cannot be read as an option. */
export function getChangeDirectoryCommand(directory: string): string {
  return joinArguments(["cd", directory]);
}

/** Rejects with "shell-unavailable" if the account cannot run commands. Any other failure is inconclusive. */
async function probeShell(shell: RemoteShell): Promise<void> {
  try {
    await runScript(shell, "true");
  } catch (error) {
    if (hasErrorCode(error, "shell-unavailable")) throw error;
  }
}

/**
 * Runs the account's login shell in `directory` until it exits. Servers accept the request even for an account without
 * a shell, whose program then exits at once (nologin, internal-sftp) or stays silent (sftp-server).
 */
export async function runLoginShell(
  { signal, activity, runOnTerminal }: TerminalTaskContext,
  shell: RemoteShell,
  directory?: string,
): Promise<void> {
  // Typing `cd` instead would pass the name through the line editor, which executes control characters.
  const command = directory && `${getChangeDirectoryCommand(directory)}; exec "$SHELL" -l`;
  const probeFailure = pDefer<never>();
  const timer = setTimeout(() => {
    if (!activity.hasOutput) probeShell(shell).catch(probeFailure.reject);
  }, FIRST_OUTPUT_TIMEOUT_MS);
  const exitCode = await Promise.race([runOnTerminal(shell, command), probeFailure.promise]).finally(() =>
    clearTimeout(timer),
  );
  if (activity.hasInput || signal.aborted) return;

  await probeShell(shell);
  // A restricted shell refuses `cd` and `exec`, but starts in the home directory.
  if (command && exitCode !== 0) await runOnTerminal(shell);
}
