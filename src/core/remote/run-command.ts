import { withTimeout } from "@/core/async/timeout";
import { decodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { RemoteError } from "./remote-error";
import type { RemoteShell } from "./remote-shell";

export const COMMAND_NOT_FOUND_EXIT_CODE = 127;
const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

export interface CommandResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

interface RunCommandOptions {
  input?: Uint8Array;
  timeoutMs?: number;
}

/** Runs `command` to completion and closes its channel. Rejects with "unreachable" after `timeoutMs`. */
export async function runCommand(
  shell: RemoteShell,
  command: string,
  { input, timeoutMs = DEFAULT_TIMEOUT_MS }: RunCommandOptions = {},
): Promise<CommandResult> {
  const stdoutChunks: Uint8Array[] = [];
  const stderrChunks: Uint8Array[] = [];
  let outputBytes = 0;
  function appendChunk(chunks: Uint8Array[], chunk: Uint8Array): void {
    outputBytes += chunk.length;
    if (outputBytes > MAX_OUTPUT_BYTES) {
      throw new RemoteError("limit-exceeded", { details: `Command output exceeds ${MAX_OUTPUT_BYTES} bytes` });
    }
    chunks.push(chunk);
  }

  const channel = await shell.executeCommand(command, {
    onStdout: (chunk) => appendChunk(stdoutChunks, chunk),
    onStderr: (chunk) => appendChunk(stderrChunks, chunk),
  });
  async function sendInputAndWait(): Promise<number | null> {
    if (input) await channel.write(input);
    await channel.endInput();
    return channel.waitForExit();
  }

  try {
    return {
      exitCode: await withTimeout(sendInputAndWait(), timeoutMs),
      stdout: decodeLosslessUtf8(Buffer.concat(stdoutChunks)),
      stderr: decodeLosslessUtf8(Buffer.concat(stderrChunks)),
    };
  } finally {
    await channel.close();
  }
}
