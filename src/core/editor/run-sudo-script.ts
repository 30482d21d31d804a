import pDefer from "p-defer";
import { withTimeout } from "@/core/async/timeout";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import type { CommandChannel, RemoteShell } from "@/core/remote/remote-shell";
import { COMMAND_NOT_FOUND_EXIT_CODE } from "@/core/remote/run-command";
import { joinArguments } from "@/core/remote/shell-quoting";
import { SudoError, type SudoErrorCode } from "./sudo-error";

const PROMPT_MARKER = "siteskiff-sudo-prompt";
const START_MARKER = "siteskiff-sudo-start";
/** Long enough to approve a second factor. */
const AUTHENTICATION_TIMEOUT_MS = 60_000;

export interface SudoScript {
  /** POSIX sh on one line, since a csh login shell rejects a quoted newline. */
  script: string;
  /** The script's positional parameters. */
  args: string[];
  input?: Uint8Array;
}

export interface SudoResult {
  exitCode: number | null;
  stdout: Uint8Array;
  stderr: string;
}

/** Collects the output of one stream. */
interface OutputRecorder {
  append(chunk: Uint8Array): void;
  getBytes(): Buffer;
  /** Resolves when `marker` has appeared `count` times. A later call replaces this one. */
  waitForMarker(marker: string, count: number): Promise<void>;
}

function createOutputRecorder(): OutputRecorder {
  const chunks: Uint8Array[] = [];
  let checkMarker: (() => void) | undefined;
  return {
    append(chunk) {
      chunks.push(chunk);
      checkMarker?.();
    },
    getBytes: () => Buffer.concat(chunks),
    waitForMarker(marker, count) {
      const found = pDefer<void>();
      checkMarker = () => {
        if (Buffer.concat(chunks).toString("latin1").split(marker).length <= count) return;
        checkMarker = undefined;
        found.resolve();
      };
      checkMarker();
      return found.promise;
    },
  };
}

function buildCommand({ script, args }: SudoScript, hasPassword: boolean): string {
  // -k neither uses nor leaves a cached credential.
  const authenticationArgs = hasPassword ? ["-k", "-S", "-p", PROMPT_MARKER] : ["-k", "-n"];
  const shellCommand = ["sh", "-c", `printf ${START_MARKER}; ${script}`, "sh", ...args];
  return joinArguments(["sudo", ...authenticationArgs, "--", ...shellCommand]);
}

/** Returns null once the script runs as root, or else the reason why it does not. */
async function authenticate(
  channel: CommandChannel,
  output: { stdout: OutputRecorder; stderr: OutputRecorder },
  password: string | undefined,
): Promise<SudoErrorCode | null> {
  const outcome = Promise.race([
    output.stdout.waitForMarker(START_MARKER, 1).then(() => null),
    channel.waitForExit().then((exitCode): SudoErrorCode => {
      if (exitCode === COMMAND_NOT_FOUND_EXIT_CODE) return "not-installed";
      return password === undefined ? "password-required" : "refused";
    }),
  ]);
  if (password === undefined) return outcome;

  const firstPrompt = output.stderr.waitForMarker(PROMPT_MARKER, 1).then(() => "prompted" as const);
  const firstEvent = await Promise.race([outcome, firstPrompt]);
  if (firstEvent !== "prompted") return firstEvent;
  await channel.write(Buffer.from(`${password}\n`));
  return Promise.race([outcome, output.stderr.waitForMarker(PROMPT_MARKER, 2).then(() => "wrong-password" as const)]);
}

/**
 * Runs a script as root, or rejects with a SudoError. sudo and the script share standard input, so `password` is sent
 * only after sudo's prompt and `input` only after the script has started: neither can be read as the other.
 */
export async function runSudoScript(
  shell: RemoteShell,
  sudoScript: SudoScript,
  password: string | undefined,
): Promise<SudoResult> {
  const stdout = createOutputRecorder();
  const stderr = createOutputRecorder();
  const getStderrText = (): string => decodeLosslessUtf8(stderr.getBytes()).replaceAll(PROMPT_MARKER, "").trim();
  const channel = await shell.executeCommand(buildCommand(sudoScript, password !== undefined), {
    onStdout: stdout.append,
    onStderr: stderr.append,
  });

  try {
    const errorCode = await withTimeout(authenticate(channel, { stdout, stderr }, password), AUTHENTICATION_TIMEOUT_MS);
    if (errorCode) throw new SudoError(errorCode, getStderrText());
    if (sudoScript.input?.length) await channel.write(sudoScript.input);
    await channel.endInput();
    const exitCode = await channel.waitForExit();
    // The login shell's startup files can print before the marker.
    const output = stdout.getBytes();
    const scriptOutput = output.subarray(output.indexOf(START_MARKER) + START_MARKER.length);
    return { exitCode, stdout: scriptOutput, stderr: getStderrText() };
  } finally {
    await channel.close();
  }
}
