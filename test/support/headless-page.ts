import { Terminal as HeadlessTerminal } from "@xterm/headless";
import type { Terminal } from "@xterm/xterm";
import type { ConsoleSession } from "@/core/console/console-session";
import type { SendTerminalCommand, TerminalEvent } from "@/core/console/terminal-messages";
import type { TerminalSize } from "@/core/remote/remote-shell";
import { readTextBeforeCursor } from "@/webviews/terminal/screen-text";
import { createTerminalStream } from "@/webviews/terminal/terminal-stream";

/** The terminal page without a DOM. */
export interface HeadlessPage {
  terminal: Terminal;
  handleCommand: SendTerminalCommand;
  resize(size: TerminalSize): void;
  /** The screen and the scrollback, with wrapped rows joined. */
  getLines(): string[];
  getTextBeforeCursor(): string;
}

export function createHeadlessPage(postEvent: (event: TerminalEvent) => void): HeadlessPage {
  const terminal = new HeadlessTerminal({ allowProposedApi: true }) as unknown as Terminal;
  let size = { columns: 48, rows: 20 };
  const stream = createTerminalStream(terminal, () => size, postEvent);
  return {
    terminal,
    handleCommand: stream.handleCommand,
    getTextBeforeCursor: () => readTextBeforeCursor(terminal),
    resize(nextSize) {
      size = nextSize;
      stream.fitTerminal();
    },
    getLines() {
      const buffer = terminal.buffer.active;
      return Array.from({ length: buffer.length }, (_, row) => buffer.getLine(row))
        .map((line) => (line?.isWrapped ? "" : "\n") + line?.translateToString(true))
        .join("")
        .trim()
        .split("\n");
    },
  };
}

export function attachHeadlessPage(session: ConsoleSession): HeadlessPage & { detach(): void } {
  const page = createHeadlessPage(session.handleEvent);
  return { ...page, detach: session.terminal.attachPage(page.handleCommand) };
}
