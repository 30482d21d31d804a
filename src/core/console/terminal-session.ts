import pDefer from "p-defer";
import { createStore } from "zustand/vanilla";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { throwIfAborted } from "@/core/remote/remote-error";
import type { RemoteShell, TerminalChannel, TerminalSize } from "@/core/remote/remote-shell";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { TerminalEvent } from "./terminal-messages";
import { createTerminalOutput, type TerminalOutput } from "./terminal-output";

/** Undoes what an interrupted full-screen program has set, and keeps the scrollback. */
const RESET_SEQUENCE = [
  "\x18", // Cancel an incomplete sequence.
  "\x1b7\x1b[?1049l", // Leave the alternate screen. That restores the saved cursor even on the normal screen.
  "\x1b[?1;1000;1002;1003;1004;1006;2004l\x1b[?25h", // Reset the key, mouse, focus and paste modes; show the cursor.
  "\x1b[!p", // Reset the attributes and the scroll region.
  "\r\n\r\n\x1b[J",
].join("");

export interface TerminalSessionState {
  status: "idle" | "connecting" | "connected" | "exited" | "failed";
  /** Set while `status` is "failed". */
  error?: unknown;
  /** There is a scrollback to show. */
  hasOutput: boolean;
}

export interface TerminalTaskContext {
  /** Aborted when the task is replaced or stopped, or has ended. */
  signal: AbortSignal;
  /** Whether the user has typed, and the server has printed, during this task. */
  activity: { hasInput: boolean; hasOutput: boolean };
  /** Runs `command`, or an interactive shell, on the terminal. Resolves with its exit code. */
  runOnTerminal(shell: RemoteShell, command?: string): Promise<number | null>;
}

/** A terminal that outlives both the pages that display it and the channels that run on it. */
export interface TerminalSession
  extends ReadonlyStore<TerminalSessionState>,
    Pick<TerminalOutput, "attachPage" | "sendCommand"> {
  /** Replaces the current task. The outcome of `task` becomes the state. */
  start(task: (context: TerminalTaskContext) => Promise<unknown>): void;
  stop(): void;
  sendInput(data: string): void;
  handleEvent(event: TerminalEvent): void;
}

interface RunningTask {
  controller: AbortController;
  activity: TerminalTaskContext["activity"];
  channel?: TerminalChannel;
}

export function createTerminalSession(): TerminalSession {
  const { setState, ...store } = createStore<TerminalSessionState>(() => ({ status: "idle", hasOutput: false }));
  const output = createTerminalOutput();
  const firstMeasurement = pDefer<void>();
  let size: TerminalSize;
  let currentTask: RunningTask | undefined;
  let needsReset = false;

  /** Ignores a failure of `operation`, since `waitForExit` reports the same one. */
  function withChannel(operation: (channel: TerminalChannel) => Promise<void>): void {
    if (currentTask?.channel) ignoreRejection(operation(currentTask.channel));
  }

  function writeToChannel(data: string): void {
    withChannel((channel) => channel.write(encodeLosslessUtf8(data)));
  }

  function endTask(state: Pick<TerminalSessionState, "status" | "error">): void {
    withChannel((channel) => channel.close());
    currentTask?.controller.abort();
    currentTask = undefined;
    setState({ error: undefined, ...state });
  }

  async function runOnTerminal(task: RunningTask, shell: RemoteShell, command?: string): Promise<number | null> {
    const { signal } = task.controller;
    async function handleOutput(chunk: Uint8Array): Promise<void> {
      if (signal.aborted) return;
      if (!task.activity.hasOutput) setState({ hasOutput: true });
      task.activity.hasOutput = true;
      needsReset = true;
      await output.write(chunk);
    }

    await firstMeasurement.promise;
    throwIfAborted(signal);
    const requestedSize = size;
    const channel = await shell.openShell(requestedSize, { onStdout: handleOutput, onStderr: handleOutput }, command);
    try {
      throwIfAborted(signal);
      task.channel = channel;
      setState({ status: "connected" });
      if (size !== requestedSize) await channel.resize(size);
      return await channel.waitForExit();
    } finally {
      await channel.close();
    }
  }

  return {
    ...store,
    attachPage: output.attachPage,
    sendCommand: output.sendCommand,
    start(runTask) {
      endTask({ status: "connecting" });
      if (needsReset) void output.write(Buffer.from(RESET_SEQUENCE));
      needsReset = false;
      const task: RunningTask = { controller: new AbortController(), activity: { hasInput: false, hasOutput: false } };
      currentTask = task;
      runTask({
        signal: task.controller.signal,
        activity: task.activity,
        runOnTerminal: (shell, command) => runOnTerminal(task, shell, command),
      }).then(
        () => currentTask === task && endTask({ status: "exited" }),
        (error) => currentTask === task && endTask({ status: "failed", error }),
      );
    },
    stop: () => endTask({ status: "exited" }),
    sendInput(data) {
      if (!currentTask?.channel) return;
      currentTask.activity.hasInput = true;
      output.sendCommand({ type: "trackInput", data });
      writeToChannel(data);
    },
    handleEvent(event) {
      if (event.type === "written") output.acknowledgeBatch();
      if (event.type === "report") writeToChannel(event.data);
      if (event.type === "resize") {
        size = event.size;
        firstMeasurement.resolve();
        output.setSize(size);
        withChannel((channel) => channel.resize(size));
      }
    },
  };
}
