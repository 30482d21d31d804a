import pDefer, { type DeferredPromise } from "p-defer";
import type { ChannelHandlers, RemoteShell } from "@/core/remote/remote-shell";

export interface FakeTerminal extends ChannelHandlers {
  command?: string;
  input: string;
  exit: DeferredPromise<number | null>;
}

/** A shell that runs nothing. It records terminals and scripts, and answers the scripts that look for and list pm2. */
export interface FakeShell extends RemoteShell {
  terminals: FakeTerminal[];
  /** Null if pm2 is not installed. */
  processes: { id: number; name: string; status: string }[] | null;
  countScripts(text: string): number;
}

export function createFakeShell(): FakeShell {
  const scripts: string[] = [];

  function getScriptOutput(script: string): string {
    if (!shell.processes) return "";
    if (!script.includes("pm2 jlist")) return "PATH=/usr/bin\n";
    const list = shell.processes.map(({ id, name, status }) => ({ pm_id: id, name, pm2_env: { status } }));
    return `0\n${JSON.stringify(list)}`;
  }

  const shell: FakeShell = {
    terminals: [],
    processes: [{ id: 0, name: "shop", status: "online" }],
    countScripts: (text) => scripts.filter((script) => script.includes(text)).length,
    executeCommand: async (_command, { onStdout }) => ({
      async write(bytes) {
        const script = Buffer.from(bytes).toString();
        scripts.push(script);
        const startMarker = /^echo (.+)$/m.exec(script)?.[1];
        await onStdout(Buffer.from(`${startMarker}\n${getScriptOutput(script)}`));
      },
      endInput: async () => undefined,
      waitForExit: async () => 0,
      close: async () => undefined,
    }),
    async openShell(_size, handlers, command) {
      const terminal: FakeTerminal = { ...handlers, command, input: "", exit: pDefer() };
      shell.terminals.push(terminal);
      return {
        async write(bytes) {
          terminal.input += Buffer.from(bytes).toString();
        },
        resize: async () => undefined,
        endInput: async () => undefined,
        waitForExit: () => terminal.exit.promise,
        close: async () => terminal.exit.resolve(null),
      };
    },
  };
  return shell;
}
