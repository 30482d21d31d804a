import { once } from "node:events";
import net from "node:net";
import type { ConnectOptions } from "@/core/remote/connect-options";
import { CERTIFICATE_KEY_TYPE } from "@/core/servers/known-hosts";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { type Certificate, generateCertificate } from "../../support/certificate";
import { createTemporaryDirectory } from "../../support/temporary-directory";
import { startDaemon } from "./daemon";
import {
  type FtpDaemonName,
  type FtpDaemonSettings,
  getDaemonEnvironment,
  prepareDaemonCommand,
  type TlsMode,
} from "./ftp-daemon-configs";
import { createTestServer, type TestServer } from "./test-server";
import { createUnixAccount } from "./unix-account";

// Below Linux's ephemeral range, so that no outgoing connection takes one of these ports.
const FIRST_RESERVABLE_PORT = 21_000;
const LAST_RESERVABLE_PORT = 32_000;
const PORTS_PER_SERVER = 128;

/** Each daemon in each TLS mode that it supports. */
export const FTP_SERVER_VARIANTS: [FtpDaemonName, TlsMode][] = [
  ["vsftpd", "plain"],
  ["vsftpd", "explicit"],
  ["vsftpd", "implicit"],
  ["proftpd", "plain"],
  ["proftpd", "explicit"],
  ["proftpd", "implicit"],
  ["pure-ftpd", "plain"],
  ["pure-ftpd", "explicit"],
];

/**
 * The account is confined to its home, so the remote path "/" is `account.homeDirectory`. `connectOptions` has the
 * account's password and the certificate's pin.
 */
export type FtpServer = TestServer & Certificate & FtpDaemonSettings;

type FtpServerOptions = Partial<Pick<FtpDaemonSettings, "host" | "maxConnections" | "configLines">>;

/** Reserves a range against other test processes by listening on the port that precedes it. */
async function reservePorts(): Promise<{ ports: number[]; lock: net.Server }> {
  for (let lockPort = FIRST_RESERVABLE_PORT; lockPort < LAST_RESERVABLE_PORT; lockPort += PORTS_PER_SERVER) {
    const lock = net.createServer().listen(lockPort, "127.0.0.1").unref();
    const [result] = await Promise.allSettled([once(lock, "listening")]);
    if (result.status === "fulfilled") {
      return { lock, ports: Array.from({ length: PORTS_PER_SERVER - 1 }, (_, index) => lockPort + 1 + index) };
    }
  }
  throw new Error(`No free port range between ${FIRST_RESERVABLE_PORT} and ${LAST_RESERVABLE_PORT}`);
}

/** With TLS, the daemon requires it for both connections, and vsftpd and ProFTPD also require session reuse. */
export async function startFtpServer(
  daemonName: FtpDaemonName,
  tlsMode: TlsMode,
  { host = "127.0.0.1", maxConnections = 40, configLines = [] }: FtpServerOptions = {},
): Promise<FtpServer> {
  const stateDirectory = createTemporaryDirectory();
  const account = createUnixAccount(stateDirectory);
  account.grantOwnership(account.homeDirectory);
  const certificate = generateCertificate(stateDirectory);
  const { ports, lock } = await reservePorts();
  const [port, ...passivePorts] = ports;
  const settings = {
    ...certificate,
    stateDirectory,
    account,
    host,
    port,
    passivePorts,
    tlsMode,
    maxConnections,
    configLines,
  };
  const command = account.wrapCommand(prepareDaemonCommand(daemonName, settings));
  const daemon = await startDaemon("unshare", command, port, getDaemonEnvironment(), host);
  const connectOptions: ConnectOptions = {
    endpoint: {
      ...DEFAULT_SERVER_SETTINGS,
      ...(tlsMode === "plain" ? { protocol: "ftp" } : { protocol: "ftps", ftpsMode: tlsMode }),
      host,
      port,
      username: account.username,
    },
    credential: { password: account.password },
    trustedIdentity: { keyType: CERTIFICATE_KEY_TYPE, fingerprintSha256: certificate.certificateSha256 },
    verifyIdentity: () => Promise.resolve(),
    answerChallenge: () => Promise.reject(new Error("FTP has no keyboard-interactive challenge")),
  };

  const server = createTestServer(daemon, stateDirectory, connectOptions);
  return { ...settings, ...server, stop: () => server.stop().finally(() => lock.close()) };
}
