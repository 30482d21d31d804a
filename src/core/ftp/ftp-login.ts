import { withTimeout } from "@/core/async/timeout";
import type { Endpoint } from "@/core/remote/connect-options";
import { RemoteError, type RemoteErrorCode } from "@/core/remote/remote-error";
import { type SocketFactory, UntrustedCertificateError } from "@/core/remote/socket";
import { ControlConnection, containsCommandTerminator, SERVICE_CLOSING_CODE } from "./control-connection";
import { type FtpReply, isNegative } from "./ftp-reply";
import { detectQuirks, type ServerQuirks } from "./server-quirks";

const PASSWORD_REQUIRED_CODE = 331;
// Servers use 421, 530, 534 and 550 for each of these causes, so only the text tells them from a wrong password.
// "530 Non-anonymous sessions must use encryption." or "550 SSL/TLS required on the control channel"
const TLS_REQUIRED_TEXT = /\b(encryption|SSL|TLS|cleartext|AUTH first)\b/i;
// "530 Sorry, the maximum number of clients (2) for this user are already connected."
const CONNECTION_LIMIT_TEXT = /(too many|maximum number of|more than) (\w+ )?(clients|connections|sessions|users)/i;

export interface FtpLoginSettings {
  sockets: SocketFactory;
  endpoint: Endpoint;
  password: string;
  timeoutMs: number;
  pinnedSha256?: string;
  /** What an earlier connection has detected. */
  quirks: ServerQuirks;
  recordActivity: () => void;
  /** Decides when, and whether, the password is sent. */
  guardPassword: (sendPassword: () => Promise<void>) => Promise<void>;
}

function requireSuccess(reply: FtpReply, endpoint: Endpoint, defaultCode: RemoteErrorCode): void {
  if (reply.code < 300) return;
  const context = { details: reply.text };
  if (endpoint.protocol === "ftp" && TLS_REQUIRED_TEXT.test(reply.text)) throw new RemoteError("tls-required", context);
  // A busy server is tried again, so reply 421 alone does not suffice once the login has been sent.
  const isUnavailable = reply.code === SERVICE_CLOSING_CODE && defaultCode !== "login-refused";
  const isBusy = isUnavailable || CONNECTION_LIMIT_TEXT.test(reply.text);
  throw new RemoteError(isBusy ? "too-many-connections" : defaultCode, context);
}

async function negotiateTransport(connection: ControlConnection, settings: FtpLoginSettings): Promise<void> {
  const { endpoint, pinnedSha256 } = settings;
  const tlsOptions = { hostname: endpoint.host, pinnedSha256 };
  const ftpsMode = endpoint.protocol === "ftps" ? (endpoint.ftpsMode ?? "explicit") : undefined;

  if (ftpsMode === "implicit") await connection.startTls(tlsOptions);
  const greeting = await connection.readGreeting();
  requireSuccess(greeting, endpoint, "protocol-error");
  connection.quirks = { ...detectQuirks(greeting.text), ...settings.quirks };
  if (ftpsMode === "explicit") {
    requireSuccess(await connection.send("AUTH TLS"), endpoint, "tls-unavailable");
    await connection.startTls(tlsOptions);
  }
}

async function authenticate(connection: ControlConnection, settings: FtpLoginSettings): Promise<void> {
  const { endpoint, password } = settings;
  const userReply = await connection.send(`USER ${endpoint.username}`);
  if (userReply.code !== PASSWORD_REQUIRED_CODE) return requireSuccess(userReply, endpoint, "login-refused");
  await settings.guardPassword(async () => {
    requireSuccess(await connection.send(`PASS ${password}`), endpoint, "login-refused");
  });
}

/** Selects UTF-8 names where that is optional, binary transfers, and their encryption if the control connection has TLS. */
export async function configureTransfers(connection: ControlConnection): Promise<void> {
  const commands = ["OPTS UTF8 ON", "TYPE I", ...(connection.tlsOptions ? ["PBSZ 0", "PROT P"] : [])];
  const [, typeReply, , protectionReply] = await Promise.all(commands.map((command) => connection.send(command)));
  if (isNegative(typeReply)) throw new RemoteError("protocol-error", { details: typeReply.text });
  if (protectionReply && isNegative(protectionReply)) {
    throw new RemoteError("tls-failed", { details: protectionReply.text });
  }
}

/** Connects, verifies the certificate and runs `prepare`. A failure closes the connection. */
async function openControlConnection(
  settings: FtpLoginSettings,
  prepare?: (connection: ControlConnection) => Promise<void>,
): Promise<ControlConnection> {
  const { sockets, endpoint, timeoutMs } = settings;
  const abortController = new AbortController();
  try {
    const socket = await withTimeout(sockets.connect(endpoint.host, endpoint.port, abortController.signal), timeoutMs);
    const connection = new ControlConnection(socket, timeoutMs, settings.recordActivity);
    abortController.signal.addEventListener("abort", () => connection.close());
    await negotiateTransport(connection, settings);
    await prepare?.(connection);
    return connection;
  } catch (error) {
    abortController.abort();
    throw error;
  }
}

/** Reports whether the server's certificate is accepted without a pin. Sends no credential. */
export async function isCertificateTrustedBySystem(settings: FtpLoginSettings): Promise<boolean> {
  try {
    (await openControlConnection({ ...settings, pinnedSha256: undefined })).close();
    return true;
  } catch (error) {
    if (error instanceof UntrustedCertificateError) return false;
    throw error;
  }
}

/** Opens a connection, logs in and runs `initialize`. A failure closes the connection. */
export async function logInOverFtp(
  settings: FtpLoginSettings,
  initialize: (connection: ControlConnection) => Promise<void>,
): Promise<ControlConnection> {
  if (containsCommandTerminator(settings.endpoint.username + settings.password)) {
    throw new RemoteError("login-refused", { details: "The username or the password contains a line break" });
  }
  return openControlConnection(settings, async (connection) => {
    await authenticate(connection, settings);
    connection.markLoggedIn();
    await initialize(connection);
  });
}
