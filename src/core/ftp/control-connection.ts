import pDefer, { type DeferredPromise } from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { withTimeout } from "@/core/async/timeout";
import { encodeByteString } from "@/core/encoding/lossless-utf8";
import { RemoteError } from "@/core/remote/remote-error";
import type { Socket, TlsOptions } from "@/core/remote/socket";
import { createReplyParser, type FtpReply, isNegative, isPreliminary } from "./ftp-reply";
import type { ServerQuirks } from "./server-quirks";

export const SERVICE_CLOSING_CODE = 421;

interface PendingCommand {
  finalReply: DeferredPromise<FtpReply>;
  onPreliminaryReply?: () => void;
}

/** Reports whether `text` would end a command early, so that its remainder would run as another command. */
export function containsCommandTerminator(text: string): boolean {
  return /[\r\n\0]/.test(text);
}

/** Matches replies to commands, in order. Closing it rejects each pending command with the same error. */
export class ControlConnection {
  readonly socket: Socket;
  readonly timeoutMs: number;
  /** Reports that the server has sent or accepted bytes. */
  readonly recordActivity: () => void;
  quirks: ServerQuirks = {};
  tlsOptions?: TlsOptions;
  closeReason?: unknown;
  private readonly abortController = new AbortController();
  private readonly parser = createReplyParser();
  private readonly pendingCommands: PendingCommand[] = [];
  private lastWrite = Promise.resolve();
  private isReading = false;
  private isLoggedIn = false;

  constructor(socket: Socket, timeoutMs: number, recordActivity: () => void) {
    this.socket = socket;
    this.timeoutMs = timeoutMs;
    this.recordActivity = recordActivity;
  }

  /** Aborted when the connection closes. */
  get signal(): AbortSignal {
    return this.abortController.signal;
  }

  /** Firewalls that inspect plain FTP drop pipelined commands, so this also requires TLS. */
  get canPipeline(): boolean {
    return Boolean(this.tlsOptions && this.quirks.acceptsPipelining);
  }

  get pendingCount(): number {
    return this.pendingCommands.length;
  }

  readGreeting(): Promise<FtpReply> {
    return this.waitOrClose(this.expectReply());
  }

  /** Resolves with the final reply, also if that is negative. The timeout starts after the previous reply. */
  async send(command: string): Promise<FtpReply> {
    const previousReply = this.getLastPendingReply();
    const reply = this.sendWithoutTimeout(command);
    await previousReply;
    return this.waitOrClose(reply);
  }

  /** Sends none of `commands` if one is invalid. Without pipelining, it stops at the first negative reply. */
  async sendSequence(commands: string[]): Promise<FtpReply[]> {
    for (const command of commands) this.validateCommand(command);
    if (this.canPipeline) return Promise.all(commands.map((command) => this.send(command)));
    const replies: FtpReply[] = [];
    for (const command of commands) {
      if (!replies.some(isNegative)) replies.push(await this.send(command));
    }
    return replies;
  }

  /** For a command that transfers data. Throws "invalid-name" if the server would misread `command`. */
  sendWithoutTimeout(command: string, onPreliminaryReply?: () => void): Promise<FtpReply> {
    const bytes = this.encodeCommand(command);
    const previousReply = this.canPipeline ? undefined : this.getLastPendingReply();
    // Overlapping writes can merge into one TLS record, whose end ProFTPD and Pure-FTPd never read if it is long.
    this.lastWrite = Promise.all([previousReply, this.lastWrite])
      .then(() => this.socket.write(bytes))
      .catch((error) => this.close(error));
    return this.expectReply(onPreliminaryReply);
  }

  /** Closes the connection if `operation` fails or times out, because a late reply would match the wrong command. */
  waitOrClose<T>(operation: Promise<T>, timeoutMs = this.timeoutMs): Promise<T> {
    return withTimeout(operation, timeoutMs).catch((error) => {
      this.close(error);
      throw this.closeReason;
    });
  }

  async startTls(options: TlsOptions): Promise<void> {
    // Otherwise, text that was injected before the handshake would pass as part of a protected reply.
    if (this.parser.hasPartialReply()) throw new RemoteError("protocol-error", { details: "Data follows reply 234" });
    await this.waitOrClose(this.socket.startTls(options));
    this.tlsOptions = options;
  }

  /** From now on a read is always pending, so that the server's idle timeout closes this connection at once. */
  markLoggedIn(): void {
    this.isLoggedIn = true;
    this.startReading();
  }

  /** Only the first call has an effect. */
  close(reason: unknown = new RemoteError("connection-lost")): void {
    if (this.closeReason) return;
    this.closeReason = reason;
    this.socket.destroy();
    for (const { finalReply } of this.pendingCommands.splice(0)) finalReply.reject(reason);
    this.abortController.abort();
  }

  private getLastPendingReply(): Promise<FtpReply> | undefined {
    return this.pendingCommands.at(-1)?.finalReply.promise;
  }

  private validateCommand(command: string): void {
    const hasControlCharacter = /[^ -~\u0080-\uffff]/.test(command);
    if (containsCommandTerminator(command) || (hasControlCharacter && this.quirks.rewritesNames)) {
      throw new RemoteError("invalid-name", { details: "The server does not accept this control character" });
    }
  }

  private encodeCommand(command: string): Uint8Array {
    this.validateCommand(command);
    const line = encodeByteString(`${command}\r\n`);
    return Buffer.from(this.quirks.interpretsTelnet ? line.replaceAll("\xff", "\xff\xff") : line, "latin1");
  }

  private expectReply(onPreliminaryReply?: () => void): Promise<FtpReply> {
    if (this.closeReason) return Promise.reject(this.closeReason);
    const finalReply = pDefer<FtpReply>();
    ignoreRejection(finalReply.promise);
    this.pendingCommands.push({ finalReply, onPreliminaryReply });
    this.startReading();
    return finalReply.promise;
  }

  private startReading(): void {
    if (!this.isReading) this.readReplies().catch((error) => this.close(error));
  }

  private async readReplies(): Promise<void> {
    this.isReading = true;
    while (this.isLoggedIn || this.pendingCommands.length > 0) {
      const bytes = await this.socket.read();
      if (!bytes) throw new RemoteError("connection-lost", { details: "The server closed the connection" });
      for (const reply of this.parser.parseChunk(bytes)) this.handleReply(reply);
      this.recordActivity();
    }
    this.isReading = false;
  }

  private handleReply(reply: FtpReply): void {
    if (this.pendingCommands.length === 0 || (this.isLoggedIn && reply.code === SERVICE_CLOSING_CODE)) {
      throw new RemoteError("connection-lost", { details: reply.text });
    }
    if (isPreliminary(reply)) this.pendingCommands[0].onPreliminaryReply?.();
    else this.pendingCommands.shift()?.finalReply.resolve(reply);
  }
}
