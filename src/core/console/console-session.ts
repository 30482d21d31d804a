import { createStore } from "zustand/vanilla";
import { toDisplayText } from "@/core/encoding/lossless-utf8";
import type { RemoteClient } from "@/core/remote/remote-client";
import { getShell } from "@/core/remote/run-script";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import { createInputLine, type InputLine } from "./input-line";
import { getChangeDirectoryCommand, runLoginShell } from "./login-shell";
import type { TerminalEvent } from "./terminal-messages";
import { createTerminalSession, type TerminalSession } from "./terminal-session";

interface ConsoleSessionState {
  /** A `cd` to the directory that the Console was opened from, if a shell in use was started in another. */
  suggestedCommand?: string;
  /** The last command could not be stored. */
  historyError?: unknown;
}

/** The Console of one server. It lives in the stores, independently of any screen. */
export interface ConsoleSession extends ReadonlyStore<ConsoleSessionState> {
  terminal: TerminalSession;
  inputLine: InputLine;
  /** Starts a shell in the absolute `directory`, unless one is running that the user has typed in. */
  open(directory?: string): void;
  /** Replaces the shell and keeps the scrollback. */
  restart(): void;
  handleEvent(event: TerminalEvent): void;
}

interface ConsoleSessionOptions {
  getClient(): Promise<RemoteClient>;
  recordCommand(command: string): Promise<void>;
}

export function createConsoleSession({ getClient, recordCommand }: ConsoleSessionOptions): ConsoleSession {
  const { setState, ...store } = createStore<ConsoleSessionState>(() => ({}));
  const terminal = createTerminalSession();
  let requestedDirectory: string | undefined;
  let isShellInUse = false;
  const inputLine = createInputLine((data) => {
    isShellInUse = true;
    if (store.getState().suggestedCommand) setState({ suggestedCommand: undefined });
    terminal.sendInput(data);
  });

  function restart(): void {
    const directory = requestedDirectory;
    isShellInUse = false;
    setState({ suggestedCommand: undefined });
    inputLine.stopMirroring();
    terminal.start(async (context) => runLoginShell(context, getShell(await getClient()), directory));
  }

  return {
    ...store,
    terminal,
    inputLine,
    restart,
    open(directory) {
      const { status } = terminal.getState();
      const isRunning = status === "connecting" || status === "connected";
      if (isRunning && (directory === undefined || directory === requestedDirectory)) return;
      requestedDirectory = directory;
      if (!isRunning || !isShellInUse) restart();
      // The shell may be running an editor, so `cd` is only offered, and only if it has no control characters.
      else if (directory && toDisplayText(directory) === directory) {
        setState({ suggestedCommand: getChangeDirectoryCommand(directory) });
      }
    },
    handleEvent(event) {
      if (event.type === "input") inputLine.sendKey(event.data);
      else if (event.type === "prompt") inputLine.setPromptState(event.state);
      else if (event.type === "command") {
        recordCommand(event.command).then(
          () => setState({ historyError: undefined }),
          (historyError) => setState({ historyError }),
        );
      } else terminal.handleEvent(event);
    },
  };
}
