import pDefer, { type DeferredPromise } from "p-defer";
import pLimit from "p-limit";
import { NETWORK_TIMEOUT_MS } from "@/core/async/timeout";
import type { ConnectOptions } from "@/core/remote/connect-options";
import { hasErrorCode, ignoreErrorCodes, RemoteError } from "@/core/remote/remote-error";
import { type SocketFactory, UntrustedCertificateError } from "@/core/remote/socket";
import { CERTIFICATE_KEY_TYPE } from "@/core/servers/known-hosts";
import type { ControlConnection } from "./control-connection";
import { type ControlPool, createControlPool } from "./control-pool";
import { configureTransfers, type FtpLoginSettings, isCertificateTrustedBySystem, logInOverFtp } from "./ftp-login";
import { type FtpReply, isNegative, parseWorkingDirectory } from "./ftp-reply";
import type { ListedEntry } from "./listing-parser";
import { detectQuirks, type ServerQuirks } from "./server-quirks";

/** A server keeps counting a connection for a moment after it was closed. */
const BUSY_RETRY_DELAYS_MS = [250, 750, 2_000];

/** The state that all control connections to one server share. */
export interface FtpSession {
  readonly sockets: SocketFactory;
  readonly pool: ControlPool;
  readonly isPassive: boolean;
  readonly homeDirectory: string;
  readonly quirks: ServerQuirks;
  /** Commands that the server has not announced, or has rejected, and for which there is an alternative. */
  readonly unsupportedCommands: Set<string>;
  /** LIST requests in flight, by directory, which lookups of single entries share. Clear it after each change. */
  readonly pendingListings: Map<string, Promise<ListedEntry[]>>;
  /** Resolves when any connection next shows that the server is alive. */
  waitForActivity(): Promise<void>;
}

/** Sends one password at a time and none after a refusal, so that parallel logins cannot trigger fail2ban. */
function createPasswordGuard(): FtpLoginSettings["guardPassword"] {
  const runExclusively = pLimit(1);
  let wasRefused = false;
  return (sendPassword) =>
    runExclusively(async () => {
      // The refusal can have been a connection limit in unknown words. A new session's first login decides that.
      if (wasRefused) throw new RemoteError("connection-lost", { details: "The server refused a further login" });
      await sendPassword().catch((error) => {
        wasRefused = hasErrorCode(error, "login-refused");
        throw error;
      });
    });
}

async function retryWhileBusy<T>(connect: () => Promise<T>): Promise<T> {
  for (const delayMs of BUSY_RETRY_DELAYS_MS) {
    const result = await ignoreErrorCodes(connect(), "too-many-connections");
    if (result !== null) return result;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  return connect();
}

/** Logs in on the first connection, which is the only one that can ask about a certificate. */
export async function openFtpSession(sockets: SocketFactory, options: ConnectOptions): Promise<FtpSession> {
  const { endpoint, trustedIdentity } = options;
  const unsupportedCommands = new Set<string>();
  let homeDirectory = "/";
  let nextActivity: DeferredPromise<void> | undefined;
  const settings: FtpLoginSettings = {
    sockets,
    endpoint,
    password: options.credential.password ?? "",
    timeoutMs: options.timeoutMs ?? NETWORK_TIMEOUT_MS,
    pinnedSha256: trustedIdentity?.keyType === CERTIFICATE_KEY_TYPE ? trustedIdentity.fingerprintSha256 : undefined,
    quirks: {},
    guardPassword: createPasswordGuard(),
    recordActivity() {
      nextActivity?.resolve();
      nextActivity = undefined;
    },
  };

  async function inspectServer(connection: ControlConnection): Promise<void> {
    const [features, , workingDirectory] = await Promise.all([
      connection.send("FEAT"),
      configureTransfers(connection),
      connection.send("PWD"),
    ]);
    // The feature "MLST" also announces MLSD (RFC 3659, section 7.8).
    if (!/\bMLS[TD]\b/i.test(features.text)) unsupportedCommands.add("MLST").add("MLSD");
    if (!/\bMFMT\b/i.test(features.text)) unsupportedCommands.add("MFMT");
    connection.quirks = { ...connection.quirks, ...detectQuirks(features.text) };
    settings.quirks = connection.quirks;
    homeDirectory = parseWorkingDirectory(workingDirectory) ?? homeDirectory;
  }

  async function openFirstConnection(): Promise<ControlConnection> {
    const logIn = (): Promise<ControlConnection> => logInOverFtp(settings, inspectServer);
    try {
      return await retryWhileBusy(logIn);
    } catch (error) {
      if (!(error instanceof UntrustedCertificateError)) throw error;
      const { fingerprintSha256 } = error;
      const isTrustedBySystem = settings.pinnedSha256
        ? await retryWhileBusy(() => isCertificateTrustedBySystem(settings))
        : undefined;
      await options.verifyIdentity({ keyType: CERTIFICATE_KEY_TYPE, fingerprintSha256, isTrustedBySystem });
      settings.pinnedSha256 = fingerprintSha256;
      return retryWhileBusy(logIn);
    }
  }

  async function openConnection(isOnlyConnection: boolean): Promise<ControlConnection> {
    const logIn = (): Promise<ControlConnection> => logInOverFtp(settings, configureTransfers);
    try {
      return await (isOnlyConnection ? retryWhileBusy(logIn) : logIn());
    } catch (error) {
      // Callers answer a lost connection with a new session, whose first connection asks about the certificate.
      throw error instanceof UntrustedCertificateError ? new RemoteError("connection-lost", error) : error;
    }
  }

  const firstConnection = await openFirstConnection();
  return {
    sockets,
    pool: createControlPool({ firstConnection, openConnection, onClose: (reason) => void options.onClose?.(reason) }),
    // The phone's socket library has no TLS for accepted connections.
    isPassive: endpoint.passiveMode || endpoint.protocol === "ftps",
    homeDirectory,
    quirks: settings.quirks,
    unsupportedCommands,
    pendingListings: new Map(),
    waitForActivity() {
      nextActivity ??= pDefer();
      return nextActivity.promise;
    },
  };
}

/**
 * Sends `commands`, each of which depends on the previous one, on one connection. Resolves with the first negative
 * reply, or else with the reply at `resultIndex`.
 */
export function sendSequence(
  session: FtpSession,
  commands: string[],
  resultIndex = commands.length - 1,
): Promise<FtpReply> {
  return session.pool.withConnection("command", async (connection, releaseEarly) => {
    const pendingReplies = connection.sendSequence(commands);
    releaseEarly();
    const replies = await pendingReplies;
    return replies.find(isNegative) ?? replies[resultIndex];
  });
}

export function sendCommand(session: FtpSession, command: string): Promise<FtpReply> {
  return sendSequence(session, [command]);
}
