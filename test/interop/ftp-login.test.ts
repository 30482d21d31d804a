import { readFileSync } from "node:fs";
import { createNodeSockets } from "@dev/node/node-sockets";
import { connectFtp } from "@/core/ftp/ftp-client";
import { RemoteError } from "@/core/remote/remote-error";
import { ANONYMOUS_PASSWORD, ANONYMOUS_USERNAME } from "@/core/servers/server-form";
import { recordSockets } from "../support/recording-sockets";
import { startFtpServer } from "./support/ftp-servers";

const DAEMON_NAMES = ["vsftpd", "proftpd", "pure-ftpd"];

let server;
let recording;
afterEach(() => server.stop());

/** Logs in without a pin, lists the root and disconnects. */
async function listRoot({ rootCertificate, endpoint, ...overrides } = {}) {
  recording = recordSockets(createNodeSockets(rootCertificate));
  const client = await connectFtp(recording.sockets, {
    ...server.connectOptions,
    endpoint: { ...server.connectOptions.endpoint, ...endpoint },
    trustedIdentity: undefined,
    ...overrides,
  });
  return client.list("/").finally(client.close);
}

describe.each(["explicit", "implicit"])("the certificate of %s FTPS", (tlsMode) => {
  let identity;
  let verifyIdentity;
  beforeEach(async () => {
    server = await startFtpServer("vsftpd", tlsMode);
    identity = { keyType: "x509", fingerprintSha256: server.certificateSha256 };
    verifyIdentity = jest.fn(async () => undefined);
  });

  test("is put to the user once if it is self-signed", async () => {
    await listRoot({ verifyIdentity, endpoint: { host: "localhost" } });

    expect(verifyIdentity.mock.calls).toEqual([[identity]]);
  });

  test("needs no prompt if its chain and hostname are valid", async () => {
    await listRoot({
      verifyIdentity,
      rootCertificate: readFileSync(server.certificatePath),
      endpoint: { host: "localhost" },
    });

    expect(verifyIdentity).not.toHaveBeenCalled();
  });

  test("is put to the user if it is valid for another hostname", async () => {
    await listRoot({ verifyIdentity, rootCertificate: readFileSync(server.certificatePath) });

    expect(verifyIdentity).toHaveBeenCalledWith(identity);
  });

  test("needs no prompt if it is pinned", async () => {
    await listRoot({ verifyIdentity, trustedIdentity: identity });

    expect(verifyIdentity).not.toHaveBeenCalled();
  });

  test("is put to the user if it differs from the pin, although the system trusts it", async () => {
    await listRoot({
      verifyIdentity,
      trustedIdentity: { ...identity, fingerprintSha256: "00".repeat(32) },
      rootCertificate: readFileSync(server.certificatePath),
      endpoint: { host: "localhost" },
    });

    expect(verifyIdentity.mock.calls).toEqual([[{ ...identity, isTrustedBySystem: true }]]);
  });

  test("blocks the username if it differs from the pin and is declined", async () => {
    verifyIdentity.mockRejectedValue(new RemoteError("host-identity-changed"));
    const trustedIdentity = { ...identity, fingerprintSha256: "00".repeat(32) };

    await expect(listRoot({ verifyIdentity, trustedIdentity })).rejects.toMatchObject({
      code: "host-identity-changed",
    });
    expect(recording.countCommands("USER")).toBe(0);
  });
});

test.each(DAEMON_NAMES)("FTPS sends no username to %s without TLS", async (daemonName) => {
  server = await startFtpServer(daemonName, "plain");

  await expect(listRoot({ endpoint: { protocol: "ftps" } })).rejects.toMatchObject({ code: "tls-unavailable" });
  expect(recording.countCommands("USER")).toBe(0);
});

test.each(DAEMON_NAMES)("plain FTP sends no password to %s that requires TLS", async (daemonName) => {
  server = await startFtpServer(daemonName, "explicit");

  await expect(listRoot({ endpoint: { protocol: "ftp" } })).rejects.toMatchObject({ code: "tls-required" });
  expect(recording.countCommands("PASS")).toBe(0);
});

test.each(DAEMON_NAMES)("a password that %s refuses is sent once", async (daemonName) => {
  server = await startFtpServer(daemonName, "explicit");

  await expect(listRoot({ credential: { password: "wrong" } })).rejects.toMatchObject({ code: "login-refused" });
  expect(recording.countCommands("PASS")).toBe(1);
});

test("logs in anonymously", async () => {
  const configLines = [
    "<Anonymous ~siteskiff-test>",
    " User siteskiff-test",
    " UserAlias anonymous siteskiff-test",
    " RequireValidShell off",
    "</Anonymous>",
  ];
  server = await startFtpServer("proftpd", "plain", { configLines });

  const login = { endpoint: { username: ANONYMOUS_USERNAME }, credential: { password: ANONYMOUS_PASSWORD } };

  expect(await listRoot(login)).toEqual([]);
});
