import pDefer from "p-defer";
import type { ClientChannel } from "ssh2";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { toBuffer } from "@/core/encoding/buffer";
import { encodeLosslessUtf8 } from "@/core/encoding/lossless-utf8";
import { ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import type { ChannelHandlers, RemoteShell, TerminalChannel } from "@/core/remote/remote-shell";
import type { RequestCallback, SshConnection } from "./ssh-connection";

const TERMINAL_TYPE = "xterm-256color";

function wrapChannel(connection: SshConnection, channel: ClientChannel, handlers: ChannelHandlers): TerminalChannel {
  const exit = pDefer<number | null>();
  const pendingWrites = new Set<() => void>();
  let exitCode: number | null = null;
  let isClosed = false;
  let delivery = Promise.resolve();

  function markClosed(): void {
    isClosed = true;
    // ssh2 never calls back a write that is waiting for the window of a closed channel.
    for (const finishWrite of pendingWrites) finishWrite();
    exit.resolve(exitCode);
  }

  async function close(): Promise<void> {
    markClosed();
    if (!connection.signal.aborted) channel.close();
  }

  function failChannel(error: unknown): Promise<void> {
    exit.reject(error);
    return close();
  }

  function forwardOutput(stream: NodeJS.ReadableStream, onChunk: ChannelHandlers["onStdout"]): void {
    // One read returns everything that arrived while the handler was busy, and rearms the "readable" event.
    async function deliverBufferedOutput(): Promise<void> {
      const chunk = stream.read() as Buffer | null;
      if (chunk && !isClosed) await onChunk(chunk);
    }
    stream.on("readable", () => {
      delivery = delivery.then(deliverBufferedOutput).catch(failChannel);
    });
  }

  function waitForEvent(emitter: NodeJS.EventEmitter, eventName: string): Promise<void> {
    return connection.request((callback) => emitter.once(eventName, () => callback(null)));
  }

  forwardOutput(channel, handlers.onStdout);
  forwardOutput(channel.stderr, handlers.onStderr);
  channel.on("error", (error: Error) => failChannel(new RemoteError("connection-lost", { details: error.message })));
  channel.on("exit", (code: number | null) => {
    exitCode = code;
  });
  Promise.all([waitForEvent(channel, "close"), waitForEvent(channel.stderr, "end")])
    .then(() => delivery)
    .then(markClosed, failChannel);
  ignoreRejection(exit.promise);

  return {
    close,
    waitForExit: () => exit.promise,
    write: (bytes) =>
      connection.request((callback) => {
        function finishWrite(): void {
          pendingWrites.delete(finishWrite);
          callback(null);
        }
        pendingWrites.add(finishWrite);
        if (isClosed || !channel.writable) finishWrite();
        else channel.write(toBuffer(bytes), finishWrite);
      }),
    async endInput() {
      if (!isClosed) channel.end();
    },
    async resize({ rows, columns }) {
      if (!isClosed) channel.setWindow(rows, columns, 0, 0);
    },
  };
}

function toChannelError({ message, reason }: Error & { reason?: number }): RemoteError {
  // Only a refused channel has a `reason`. Even an SFTP-only account may open one, so the cause is MaxSessions.
  return new RemoteError(reason ? "too-many-connections" : "shell-unavailable", { details: message });
}

/** ssh2 also accepts a Buffer as the command, which keeps the bytes of names that are not UTF-8. */
function encodeCommand(command: string): string {
  return toBuffer(encodeLosslessUtf8(command)) as unknown as string;
}

export function createSshShell(connection: SshConnection): RemoteShell {
  async function openChannel(
    send: (callback: RequestCallback<ClientChannel>) => void,
    handlers: ChannelHandlers,
  ): Promise<TerminalChannel> {
    // The channel is wrapped inside the callback, since its exit status can arrive in the same network read.
    const requestChannel = (): Promise<TerminalChannel> =>
      connection.request(
        (callback) => send((error, channel) => callback(error, channel && wrapChannel(connection, channel, handlers))),
        toChannelError,
      );
    // OpenSSH still counts a closed channel against MaxSessions if the next request arrives in the same read.
    return (await ignoreErrorCodes(requestChannel(), "too-many-connections")) ?? requestChannel();
  }

  return {
    executeCommand: (command, handlers) =>
      openChannel((callback) => connection.client.exec(encodeCommand(command), callback), handlers),
    openShell({ rows, columns }, handlers, command) {
      const pty = { term: TERMINAL_TYPE, rows, cols: columns };
      return openChannel((callback) => {
        if (command === undefined) connection.client.shell(pty, callback);
        else connection.client.exec(encodeCommand(command), { pty }, callback);
      }, handlers);
    },
  };
}
