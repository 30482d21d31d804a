import pDefer from "p-defer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import { withTimeout } from "@/core/async/timeout";
import { getErrorMessage, hasErrorCode, RemoteError, throwIfAborted } from "@/core/remote/remote-error";
import type { Socket } from "@/core/remote/socket";
import type { ControlConnection } from "./control-connection";
import type { LeaseKind } from "./control-pool";
import { type OpenDataSocket, prepareDataConnection } from "./data-connection";
import { type DataStream, watchDataStream } from "./data-stream";
import { type FtpReply, isNegative } from "./ftp-reply";
import type { FtpSession } from "./ftp-session";
import { createReplyError } from "./reply-error";

const MAX_SMALL_TRANSFER_BYTES = 256 * 1024;
/** A phone's send buffer holds about 1 MiB, and no progress is visible while a slow link drains it. */
const UPLOAD_TIMEOUT_FACTOR = 4;

export interface TransferRequest {
  command: string;
  /** For error messages. */
  path: string;
  /** Sent as REST, unless it is 0. */
  offset?: number;
  /** Commands in flight that must succeed before `command` is sent. */
  precondition?: Promise<unknown>;
  /** An interrupted upload waits for the final reply, because the server writes buffered data until then. */
  isUpload?: boolean;
  signal?: AbortSignal;
  /** Not called if the server reports success without opening the data connection. */
  transferData: (stream: DataStream) => Promise<void>;
}

interface StartedTransfer {
  socket?: Socket;
  finalReply: Promise<FtpReply>;
}

export function getTransferKind(byteCount: number): LeaseKind {
  return byteCount <= MAX_SMALL_TRANSFER_BYTES ? "small-transfer" : "large-transfer";
}

function createRefusalError(reply: FtpReply, { path, offset }: TransferRequest): RemoteError {
  const error = createReplyError(reply, path);
  // ProFTPD accepts REST and then answers "451 Append/Restart not permitted, try again".
  const isResumeRefused = offset && hasErrorCode(error, "operation-failed", "unsupported");
  return isResumeRefused ? new RemoteError("resume-refused", error) : error;
}

/** Sends the command while the data connection opens, which saves a round trip, and waits for both. */
async function startTransfer(
  connection: ControlConnection,
  openSocket: OpenDataSocket,
  request: TransferRequest,
): Promise<StartedTransfer> {
  const preliminaryReply = pDefer<undefined>();
  const finalReply = connection.sendWithoutTimeout(request.command, preliminaryReply.resolve);
  const opening = openSocket();
  // A server that refuses the command also drops the data connection, and its reply is the better explanation.
  ignoreRejection(opening);

  let earlyReply: FtpReply | undefined;
  try {
    earlyReply = await withTimeout(Promise.race([preliminaryReply.promise, finalReply]), connection.timeoutMs);
    if (!earlyReply) return { socket: await withTimeout(opening, connection.timeoutMs), finalReply };
  } catch (error) {
    // The server is still waiting for the data connection, and reads no command until its own timeout.
    connection.close(new RemoteError("data-connection-failed", { details: getErrorMessage(error) }));
    throw connection.closeReason;
  }
  if (!isNegative(earlyReply)) return { finalReply };
  const refusal = createRefusalError(earlyReply, request);
  // Some servers would apply an unused offset to the next transfer, and a failed handshake voids the TLS session.
  if (request.offset || hasErrorCode(refusal, "tls-failed", "data-connection-failed")) connection.close();
  throw refusal;
}

function createCompletionError(reply: FtpReply, path: string): RemoteError {
  const error = createReplyError(reply, path);
  // ProFTPD and Pure-FTPd report a broken data connection as 450 or 451.
  const isTransient = error.code === "operation-failed" && reply.code < 500;
  return isTransient ? new RemoteError("connection-lost", error) : error;
}

/** Resolves with the failure that the server reports for an interrupted transfer, if any. */
function waitForFailureReply(
  connection: ControlConnection,
  finalReply: Promise<FtpReply>,
  path: string,
): Promise<unknown> {
  return connection.waitOrClose(finalReply).then(
    (reply) => (isNegative(reply) ? createCompletionError(reply, path) : undefined),
    (closeReason: unknown) => closeReason,
  );
}

/**
 * A failed transfer costs its control connection. Servers answer ABOR with one reply or two, and after the data
 * connection is closed instead, vsftpd with TLS disconnects and Pure-FTPd with TLS does not answer RETR.
 */
async function completeTransfer(
  connection: ControlConnection,
  socket: Socket,
  finalReply: Promise<FtpReply>,
  { path, signal, isUpload, transferData }: TransferRequest,
): Promise<FtpReply> {
  const timeoutMs = connection.timeoutMs * (isUpload ? UPLOAD_TIMEOUT_FACTOR : 1);
  const interruptTransfer = (): void => socket.destroy();
  signal?.addEventListener("abort", interruptTransfer);
  try {
    throwIfAborted(signal);
    await watchDataStream(connection, socket, timeoutMs, transferData);
  } catch (error) {
    interruptTransfer();
    // A server whose disk is full closes the data connection, and then says why.
    const wasClosedByServer = hasErrorCode(error, "connection-lost") && !signal?.aborted;
    const replyError = (wasClosedByServer || isUpload) && (await waitForFailureReply(connection, finalReply, path));
    connection.close();
    throwIfAborted(signal);
    throw (wasClosedByServer && replyError) || error;
  } finally {
    signal?.removeEventListener("abort", interruptTransfer);
  }
  const reply = await connection.waitOrClose(finalReply, timeoutMs);
  if (!isNegative(reply)) return reply;
  connection.close();
  throw createCompletionError(reply, path);
}

/** Runs a command that uses a data connection. Resolves when the data has ended and the server has confirmed it. */
export async function runTransfer(
  session: FtpSession,
  connection: ControlConnection,
  request: TransferRequest,
): Promise<FtpReply> {
  const abortController = new AbortController();
  const closeDataConnection = (): void => abortController.abort();
  connection.signal.addEventListener("abort", closeDataConnection);
  try {
    if (request.precondition) ignoreRejection(request.precondition);
    const openSocket = await prepareDataConnection(session, connection, abortController.signal);
    await request.precondition;
    throwIfAborted(request.signal);
    if (request.offset) {
      // STOR would truncate the file after a refused REST, so this reply must be awaited.
      const reply = await connection.send(`REST ${request.offset}`);
      if (isNegative(reply)) throw new RemoteError("resume-refused", { path: request.path, details: reply.text });
    }
    const { socket, finalReply } = await startTransfer(connection, openSocket, request);
    return await (socket ? completeTransfer(connection, socket, finalReply, request) : finalReply);
  } finally {
    connection.signal.removeEventListener("abort", closeDataConnection);
    closeDataConnection();
  }
}
