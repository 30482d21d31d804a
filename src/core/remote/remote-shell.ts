export interface TerminalSize {
  columns: number;
  rows: number;
}

/** Each stream delivers its next chunk only after the handler's promise resolves, which applies backpressure. */
export interface ChannelHandlers {
  onStdout: (chunk: Uint8Array) => void | Promise<void>;
  onStderr: (chunk: Uint8Array) => void | Promise<void>;
}

export interface CommandChannel {
  write(bytes: Uint8Array): Promise<void>;
  /** Closes standard input. */
  endInput(): Promise<void>;
  /** Resolves after all output, with the exit code or null if there is none. Rejects if the link is lost. */
  waitForExit(): Promise<number | null>;
  /** Closes the channel and discards undelivered output. Idempotent. */
  close(): Promise<void>;
}

export interface TerminalChannel extends CommandChannel {
  resize(size: TerminalSize): Promise<void>;
}

/** Both methods reject with "too-many-connections" at the server's channel limit, or else with "shell-unavailable". */
export interface RemoteShell {
  /** Runs `command` in the account's shell, without a PTY. */
  executeCommand(command: string, handlers: ChannelHandlers): Promise<CommandChannel>;
  /** Starts the account's shell on a PTY: interactively, or to run `command`. Closing the channel sends SIGHUP. */
  openShell(size: TerminalSize, handlers: ChannelHandlers, command?: string): Promise<TerminalChannel>;
}
