import { RemoteError } from "@/core/remote/remote-error";
import type { Socket } from "@/core/remote/socket";
import type { ControlConnection } from "./control-connection";
import { type FtpReply, isNegative, parsePassivePort } from "./ftp-reply";
import type { FtpSession } from "./ftp-session";

/** Call it together with the transfer command: servers accept, or connect, only after they have read that. */
export type OpenDataSocket = () => Promise<Socket>;

function requireAccepted(reply: FtpReply): FtpReply {
  if (isNegative(reply)) throw new RemoteError("data-connection-failed", { details: reply.text });
  return reply;
}

function isIpv6(address: string): boolean {
  return address.includes(":");
}

async function enterPassiveMode(session: FtpSession, connection: ControlConnection): Promise<FtpReply> {
  // Some firewalls open a port only for PASV, and most servers refuse PASV over IPv6.
  const [command, fallbackCommand] = isIpv6(connection.socket.remoteAddress) ? ["EPSV", "PASV"] : ["PASV", "EPSV"];
  if (!session.unsupportedCommands.has(command)) {
    const reply = await connection.send(command);
    if (!isNegative(reply)) return reply;
  }
  const fallbackReply = requireAccepted(await connection.send(fallbackCommand));
  session.unsupportedCommands.add(command);
  return fallbackReply;
}

async function preparePassive(
  session: FtpSession,
  connection: ControlConnection,
  signal: AbortSignal,
): Promise<OpenDataSocket> {
  const port = parsePassivePort(await enterPassiveMode(session, connection));
  return async () => {
    // The address in the reply is often a private one, and a hostile server could name any host.
    const socket = await session.sockets.connect(connection.socket.remoteAddress, port, signal);
    if (connection.tlsOptions) await socket.startTls({ ...connection.tlsOptions, sessionOwner: connection.socket });
    return socket;
  };
}

function formatPortCommand(address: string, port: number): string {
  if (isIpv6(address)) return `EPRT |2|${address.replace(/%.*/, "")}|${port}|`;
  return `PORT ${[...address.split("."), port >> 8, port & 0xff].join(",")}`;
}

async function prepareActive(
  session: FtpSession,
  connection: ControlConnection,
  signal: AbortSignal,
): Promise<OpenDataSocket> {
  const { localAddress, remoteAddress } = connection.socket;
  const listener = await session.sockets.listen(localAddress, remoteAddress, signal);
  requireAccepted(await connection.send(formatPortCommand(localAddress, listener.port)));
  return () => listener.accepted;
}

/** Agrees on the port of the next data connection. Aborting `signal` destroys that connection. */
export function prepareDataConnection(
  session: FtpSession,
  connection: ControlConnection,
  signal: AbortSignal,
): Promise<OpenDataSocket> {
  return (session.isPassive ? preparePassive : prepareActive)(session, connection, signal);
}
