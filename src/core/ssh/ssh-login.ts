import type { ConnectConfig } from "ssh2";
import { createInactivityWatchdog, INTERVALS_PER_TIMEOUT } from "@/core/async/inactivity-watchdog";
import { createTimeoutError, startTimeout } from "@/core/async/timeout";
import type { LoginChallenge, LoginOptions } from "@/core/remote/connect-options";
import { hasErrorCode, RemoteError } from "@/core/remote/remote-error";
import { formatServerAddress } from "@/core/servers/server";
import { getAlgorithms } from "./algorithms";
import { createAuthHandler } from "./authentication";
import { openForwardedStream } from "./forwarded-stream";
import { getKeyIdentity } from "./public-key";
import { createSshConnection, type SshConnection } from "./ssh-connection";
import type { SshPlatform } from "./ssh-platform";
import { createStreamDuplex } from "./stream-duplex";

// ssh2 would skip "220 ProFTPD Server" or "HTTP/1.1 400 Bad Request" as a banner, and then time out.
const FOREIGN_GREETING = /^(220[ -]|HTTP\/).*/;

/** Names the jump host in a failure, which would otherwise seem to come from the target. */
function logInToJumpHost(platform: SshPlatform, options: LoginOptions, timeoutMs: number): Promise<SshConnection> {
  return logInOverSsh(platform, options, timeoutMs).catch((error) => {
    if (!(error instanceof RemoteError)) throw error;
    const details = `Jump host ${formatServerAddress(options.endpoint)}: ${error.details ?? error.code}`;
    throw new RemoteError(error.code, { details });
  });
}

/** Returns options that reply to the first repetition of `challenge` with `answers`, which no server has received. */
function withUnsentAnswers(options: LoginOptions, challenge: LoginChallenge, answers: string[]): LoginOptions {
  let isSent = false;
  return {
    ...options,
    async answerChallenge(nextChallenge) {
      if (isSent || JSON.stringify(nextChallenge) !== JSON.stringify(challenge)) {
        return options.answerChallenge(nextChallenge);
      }
      isSent = true;
      return answers;
    },
  };
}

/** Connects, verifies the host key and authenticates, through `options.jumpHost` if there is one. */
export async function logInOverSsh(
  platform: SshPlatform,
  options: LoginOptions,
  timeoutMs: number,
  canReconnect = true,
): Promise<SshConnection> {
  const { endpoint, credential } = options;
  const jumpConnection = options.jumpHost && (await logInToJumpHost(platform, options.jumpHost, timeoutMs));
  const connection = createSshConnection();
  const loginTimeout = startTimeout(timeoutMs);
  // ssh2's own keepalive limit ignores file data, so it would end a download that saturates a slow link.
  const watchdog = createInactivityWatchdog(timeoutMs, () => connection.close(createTimeoutError(timeoutMs)));
  let hasReceivedBytes = false;
  let verifiedKeyBlob: Buffer | undefined;
  /** Set while a prompt is open. Waits for the user's answer, then returns the options for a second attempt. */
  let getRetryOptions: (() => Promise<LoginOptions>) | undefined;

  loginTimeout.expiration.catch(connection.close);
  jumpConnection?.signal.addEventListener("abort", () => connection.close());
  connection.signal.addEventListener("abort", () => {
    watchdog.stop();
    jumpConnection?.close();
  });

  function handleReceive(bytes: Buffer): void {
    watchdog.recordActivity();
    const foreignGreeting = hasReceivedBytes ? null : FOREIGN_GREETING.exec(bytes.toString("latin1"));
    hasReceivedBytes = true;
    if (foreignGreeting) connection.close(new RemoteError("protocol-error", { details: foreignGreeting[0] }));
  }

  async function waitForUser<T>(prompt: Promise<T>, toRetryOptions: (answer: T) => LoginOptions): Promise<T> {
    getRetryOptions = () => prompt.then(toRetryOptions);
    const answer = await loginTimeout.suspendDuring(prompt);
    getRetryOptions = undefined;
    return answer;
  }

  async function verifyHostKey(publicKeyBlob: Buffer): Promise<void> {
    await waitForUser(options.verifyIdentity(getKeyIdentity(platform.crypto, publicKeyBlob)), () => options);
    verifiedKeyBlob = publicKeyBlob;
  }

  function answerChallenge(challenge: LoginChallenge): Promise<string[]> {
    return waitForUser(options.answerChallenge(challenge), (answers) => withUnsentAnswers(options, challenge, answers));
  }

  const config: ConnectConfig = {
    username: endpoint.username,
    algorithms: getAlgorithms(endpoint.allowsLegacyAlgorithms, options.trustedIdentity?.keyType),
    // ssh2's readyTimeout would keep running while a prompt is open.
    readyTimeout: 0,
    keepaliveInterval: timeoutMs / INTERVALS_PER_TIMEOUT,
    keepaliveCountMax: Number.POSITIVE_INFINITY,
    hostVerifier: (publicKeyBlob: Buffer, sendVerdict: (isTrusted: boolean) => void) => {
      // ssh2 also calls this for each rekeying, where only the same key is acceptable.
      if (verifiedKeyBlob) sendVerdict(verifiedKeyBlob.equals(publicKeyBlob));
      else
        verifyHostKey(Buffer.from(publicKeyBlob))
          .then(() => sendVerdict(true))
          .catch(connection.close);
    },
    authHandler: createAuthHandler({
      username: endpoint.username,
      credential,
      answerChallenge,
      onFailure: connection.close,
    }),
  };
  connection.client.on("change password", (details) => connection.close(new RemoteError("login-refused", { details })));

  async function startSession(): Promise<void> {
    const stream = jumpConnection
      ? await openForwardedStream(jumpConnection, endpoint)
      : await platform.sockets.connect(endpoint.host, endpoint.port, connection.signal);
    const duplex = createStreamDuplex(stream, handleReceive);
    connection.signal.addEventListener("abort", () => duplex.destroy());
    connection.client.connect({ ...config, sock: duplex as unknown as ConnectConfig["sock"] });
  }

  try {
    startSession().catch(connection.close);
    await connection.request((callback) => connection.client.once("ready", () => callback(null)));
    if (!connection.signal.aborted) watchdog.start();
    return connection;
  } catch (error) {
    if (!canReconnect || !getRetryOptions || !hasErrorCode(error, "connection-lost")) throw error;
  } finally {
    loginTimeout.cancel();
  }
  // The connection ended during a prompt: LoginGraceTime expired, or the user left for an authenticator app.
  return logInOverSsh(platform, await getRetryOptions(), timeoutMs, false);
}
