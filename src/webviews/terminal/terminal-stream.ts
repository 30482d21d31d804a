import type { Terminal } from "@xterm/xterm";
import { ESCAPE } from "@/core/console/key-encoding";
import type { ReplaySegment, TerminalCommand, TerminalEvent } from "@/core/console/terminal-messages";
import type { TerminalSize } from "@/core/remote/remote-shell";
import { createCommandTracker } from "./command-tracker";

// "ESC[?1;2c" (attributes), "ESC[5;1R" (cursor), "ESC[I" (focus) or "ESC]11;rgb:0b0b/1414/1818" (color)
const REPORT_SEQUENCE = new RegExp(`^${ESCAPE}(\\[[?>]?[\\d;$]*[cnyRIO]$|[P\\]].)`);

export interface TerminalStream {
  handleCommand(command: TerminalCommand): void;
  /** Resizes the terminal to the space that it has, and reports the size. */
  fitTerminal(): void;
}

function decodeBase64(base64: string): Uint8Array {
  const byteString = atob(base64);
  return new Uint8Array(byteString.length).map((_, index) => byteString.charCodeAt(index));
}

/** The part of the page that needs no DOM: output, replay, input, size and prompt state. */
export function createTerminalStream(
  terminal: Terminal,
  measureSize: () => TerminalSize | undefined,
  postEvent: (event: TerminalEvent) => void,
): TerminalStream {
  const tracker = createCommandTracker(terminal, (command) => postEvent({ type: "command", command }));
  let isReplayComplete = false;
  let postedStateJson = "";

  function fitTerminal(): void {
    const size = isReplayComplete && measureSize();
    if (!size) return;
    terminal.resize(size.columns, size.rows);
    postEvent({ type: "resize", size });
  }

  function acknowledgeBatch(): void {
    const state = tracker.getPromptState();
    const stateJson = JSON.stringify(state);
    if (stateJson !== postedStateJson) postEvent({ type: "prompt", state });
    postedStateJson = stateJson;
    postEvent({ type: "written" });
  }

  function replaySegments(segments: ReplaySegment[]): void {
    // Writes are parsed later, in order, so each resize waits in the same queue.
    const enqueueCallback = (callback: () => void): void => terminal.write(new Uint8Array(), callback);
    isReplayComplete = false;
    postedStateJson = "";
    enqueueCallback(() => terminal.reset());
    for (const { size, base64 } of segments) {
      enqueueCallback(() => terminal.resize(size.columns, size.rows));
      terminal.write(decodeBase64(base64));
    }
    enqueueCallback(() => {
      isReplayComplete = true;
      fitTerminal();
      acknowledgeBatch();
    });
  }

  terminal.onData((data) => {
    if (!REPORT_SEQUENCE.test(data)) postEvent({ type: "input", data });
    // The answer to a replayed query would reach the shell as if it had been typed.
    else if (isReplayComplete) postEvent({ type: "report", data });
  });

  return {
    fitTerminal,
    handleCommand(command) {
      if (command.type === "replay") replaySegments(command.segments);
      if (command.type === "write") terminal.write(decodeBase64(command.base64), acknowledgeBatch);
      if (command.type === "trackInput") {
        tracker.trackInput(command.data);
        terminal.scrollToBottom();
      }
    },
  };
}
