import type { RemoteClient } from "@/core/remote/remote-client";
import { RemoteError } from "@/core/remote/remote-error";
import type { RemoteShell } from "@/core/remote/remote-shell";
import { COMMAND_NOT_FOUND_EXIT_CODE, type CommandResult } from "@/core/remote/run-command";
import { getShell, runScript } from "@/core/remote/run-script";
import { joinArguments, quoteArgument } from "@/core/remote/shell-quoting";
import { findPm2 } from "./find-pm2";
import { type NodeProcess, parseProcessList } from "./node-process";
import { resolveStartRequest, type StartRequest } from "./start-request";

/** pm2 waits for an app's own `kill_timeout` and `listen_timeout`. */
const ACTION_TIMEOUT_MS = 120_000;
const LOG_LINE_COUNT = 200;
const MAX_DETAILS_LENGTH = 2_000;
const DIRECTORY_NOT_FOUND_EXIT_CODE = 80;
const SCRIPT_NOT_FOUND_EXIT_CODE = 81;
/** Each run of `pm2 logs` repeats the last lines, so it replaces the screen and the scrollback. */
const CLEAR_TERMINAL_COMMAND = "printf '\\033[H\\033[2J\\033[3J'";

// The files that `pm2 startup` installs for systemd, System V, OpenRC, the BSDs and launchd.
const STARTUP_PROBE_SCRIPT = `
user=$(id -un)
for file in /etc/systemd/system/*.wants/"pm2-$user.service" "/etc/init.d/pm2-$user" /etc/init.d/pm2 \\
  "/usr/local/etc/rc.d/pm2_$user" "/etc/rc.d/pm2_$user" "$HOME/Library/LaunchAgents/pm2.$user.plist"; do
  [ -e "$file" ] && exit
done
crontab -l 2>/dev/null | grep -q '^@reboot.*pm2 resurrect'`;

export const LOG_STREAMS = ["all", "out", "err"] as const;

export type LogStream = (typeof LOG_STREAMS)[number];
export type ProcessAction = "start" | "restart" | "reload" | "stop" | "delete";

export class Pm2NotFoundError extends Error {
  constructor() {
    super("pm2 is neither on PATH nor under a version manager");
    this.name = "Pm2NotFoundError";
  }
}

export interface Pm2Client {
  listProcesses(): Promise<NodeProcess[]>;
  runAction(action: ProcessAction, processId: number): Promise<void>;
  startScript(request: StartRequest): Promise<void>;
  /** Runs `pm2 save`. The list is restored after a reboot only if `hasStartupService`. */
  saveProcessList(): Promise<{ hasStartupService: boolean }>;
  /** Returns a command for the login shell that prints the logs until its PTY closes. */
  getLogsCommand(processId: number, stream: LogStream): string;
}

function throwIfFailed({ exitCode, stderr }: CommandResult): void {
  if (exitCode === 0) return;
  const details = stderr.trim().slice(-MAX_DETAILS_LENGTH) || `pm2 exited with code ${exitCode}`;
  throw new RemoteError("operation-failed", { details });
}

function createPm2Client(shell: RemoteShell, exportScript: string, onRemoved: () => void): Pm2Client {
  async function runWithPm2(script: string, timeoutMs?: number): Promise<CommandResult> {
    const result = await runScript(shell, `${exportScript}\n${script}`, timeoutMs);
    if (result.exitCode === COMMAND_NOT_FOUND_EXIT_CODE) onRemoved();
    return result;
  }

  return {
    async listProcesses() {
      // Uptime is computed from the server's clock, which can differ from the device's.
      const result = await runWithPm2("date +%s; pm2 jlist");
      throwIfFailed(result);
      return parseProcessList(result.stdout, Number.parseInt(result.stdout, 10) * 1000);
    },
    async runAction(action, processId) {
      throwIfFailed(await runWithPm2(joinArguments(["pm2", action, String(processId)]), ACTION_TIMEOUT_MS));
    },
    async startScript(request) {
      const { stdout: homeDirectory } = await runScript(shell, 'printf %s "$HOME"');
      const { scriptPath, workingDirectory, args } = resolveStartRequest(request, homeDirectory);
      const lines = [
        `cd ${quoteArgument(workingDirectory)} || exit ${DIRECTORY_NOT_FOUND_EXIT_CODE}`,
        `test -f ${quoteArgument(scriptPath)} || exit ${SCRIPT_NOT_FOUND_EXIT_CODE}`,
        joinArguments(["pm2", ...args]),
      ];
      const result = await runWithPm2(lines.join("\n"), ACTION_TIMEOUT_MS);
      if (result.exitCode === DIRECTORY_NOT_FOUND_EXIT_CODE)
        throw new RemoteError("not-found", { path: workingDirectory });
      if (result.exitCode === SCRIPT_NOT_FOUND_EXIT_CODE) throw new RemoteError("not-found", { path: scriptPath });
      throwIfFailed(result);
    },
    async saveProcessList() {
      throwIfFailed(await runWithPm2("pm2 save"));
      return { hasStartupService: (await runScript(shell, STARTUP_PROBE_SCRIPT)).exitCode === 0 };
    },
    getLogsCommand(processId, stream) {
      const args = ["pm2", "logs", String(processId), "--raw", "--lines", String(LOG_LINE_COUNT)];
      if (stream !== "all") args.push(`--${stream}`);
      const commands = [CLEAR_TERMINAL_COMMAND, exportScript, `exec ${joinArguments(args)}`];
      return joinArguments(["sh", "-c", commands.join("; ")]);
    },
  };
}

const pm2Clients = new WeakMap<RemoteClient, Pm2Client>();

/** Searches for pm2 once for each connection, and again after it was removed. Rejects with a Pm2NotFoundError. */
export async function getPm2Client(client: RemoteClient): Promise<Pm2Client> {
  const cachedClient = pm2Clients.get(client);
  if (cachedClient) return cachedClient;
  const shell = getShell(client);
  const exportScript = await findPm2(shell);
  if (exportScript === null) throw new Pm2NotFoundError();
  const pm2Client = createPm2Client(shell, exportScript, () => pm2Clients.delete(client));
  pm2Clients.set(client, pm2Client);
  return pm2Client;
}
