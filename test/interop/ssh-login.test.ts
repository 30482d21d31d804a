import { execFileSync } from "node:child_process";
import { once } from "node:events";
import net from "node:net";
import { nodeSockets } from "@dev/node/node-sockets";
import { RemoteError } from "@/core/remote/remote-error";
import { runCommand } from "@/core/remote/run-command";
import { formatFingerprint } from "@/core/servers/fingerprint";
import { waitUntil } from "../support/wait-until";
import { findFreePort } from "./support/daemon";
import { startDropbear, startOpenSsh } from "./support/ssh-servers";

let server;
afterEach(() => server.stop());

function connectToPort(port, overrides = {}) {
  return server.connect({ endpoint: { ...server.connectOptions.endpoint, port }, ...overrides });
}

describe.each([
  ["OpenSSH", startOpenSsh, /Connection (closed|reset) by .*\[preauth\]/],
  ["Dropbear", startDropbear, /Exit before auth[\s\S]*Exit before auth/],
])("%s", (_name, startServer, disconnectLogPattern) => {
  beforeEach(async () => {
    server = await startServer();
  });

  test("logs in with a key", async () => {
    const client = await server.connect();

    expect(await client.getHomeDirectory()).toBe(server.account.homeDirectory);
  });

  test("logs in with a password", async () => {
    const client = await server.connect({ credential: { password: server.account.password } });

    expect(await client.getHomeDirectory()).toBe(server.account.homeDirectory);
  });

  test("reports a wrong password as login-refused", async () => {
    await expect(server.connect({ credential: { password: "wrong" } })).rejects.toMatchObject({
      code: "login-refused",
    });
  });

  test("sends not even the username to a server whose key is not trusted", async () => {
    const connecting = server.connect({
      credential: { password: server.account.password },
      verifyIdentity: () => Promise.reject(new RemoteError("host-untrusted")),
    });

    await expect(connecting).rejects.toMatchObject({ code: "host-untrusted" });
    await waitUntil(() => disconnectLogPattern.test(server.getLog()));
    expect(server.getLog()).not.toContain(server.account.username);
  });

  test("returns the output and the exit code of a command", async () => {
    const { shell } = await server.connect();

    const result = await runCommand(shell, "cat; echo problem >&2; exit 3", { input: Buffer.from("input") });

    expect(result).toEqual({ stdout: "input", stderr: "problem\n", exitCode: 3 });
  });
});

test("reports the fingerprint that ssh-keygen prints", async () => {
  server = await startOpenSsh();
  const verifyIdentity = jest.fn().mockResolvedValue(undefined);

  await server.connect({ verifyIdentity });

  const keygenOutput = execFileSync("ssh-keygen", ["-lf", `${server.stateDirectory}/host_ed25519`]).toString();
  expect(formatFingerprint(verifyIdentity.mock.calls[0][0])).toBe(keygenOutput.split(" ")[1]);
});

test("negotiates the type of the trusted host key", async () => {
  server = await startOpenSsh();
  const verifyIdentity = jest.fn().mockResolvedValue(undefined);

  await server.connect({ verifyIdentity, trustedIdentity: { keyType: "ecdsa-sha2-nistp256", fingerprintSha256: "" } });

  expect(verifyIdentity.mock.calls[0][0].keyType).toBe("ecdsa-sha2-nistp256");
});

test("logs in after a host key prompt that outlasts both the timeout and LoginGraceTime", async () => {
  server = await startOpenSsh({ configLines: ["LoginGraceTime 4"] });

  const connectSocket = jest.spyOn(nodeSockets, "connect");
  const isFirstSocketClosed = () => connectSocket.mock.calls[0][2].aborted;

  const client = await server.connect({ timeoutMs: 3000, verifyIdentity: () => waitUntil(isFirstSocketClosed) });

  expect(await client.getHomeDirectory()).toBe(server.account.homeDirectory);
});

test("reports a closed port as unreachable", async () => {
  server = await startOpenSsh();

  await expect(connectToPort(await findFreePort())).rejects.toMatchObject({ code: "unreachable" });
});

test("reports a server that never answers as unreachable", async () => {
  server = await startOpenSsh();
  const silentServer = net.createServer((socket) => socket.resume()).listen(0, "127.0.0.1");
  await once(silentServer, "listening");

  await expect(connectToPort(silentServer.address().port, { timeoutMs: 200 })).rejects.toMatchObject({
    code: "unreachable",
  });
  silentServer.close();
});

test("rejects a pending request when the server stops answering", async () => {
  server = await startOpenSsh();
  const client = await server.connect({ timeoutMs: 3000 });
  const sessionProcessId = Number((await runCommand(client.shell, "echo $PPID")).stdout);

  process.kill(sessionProcessId, "SIGSTOP");

  await expect(client.list("/")).rejects.toMatchObject({ code: "unreachable" });
  process.kill(sessionProcessId, "SIGCONT");
});

test("calls onClose when the server ends the connection", async () => {
  server = await startOpenSsh();
  const onClose = jest.fn();
  const client = await server.connect({ onClose });

  process.kill(Number((await runCommand(client.shell, "echo $PPID")).stdout));

  await waitUntil(() => onClose.mock.calls.length > 0);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("reports an FTP greeting as protocol-error", async () => {
  server = await startOpenSsh();
  const ftpServer = net
    .createServer((socket) =>
      socket
        .on("error", () => socket.destroy())
        .resume()
        .write("220 Ready\r\n"),
    )
    .listen(0, "127.0.0.1");
  await once(ftpServer, "listening");

  await expect(connectToPort(ftpServer.address().port)).rejects.toMatchObject({
    code: "protocol-error",
    details: "220 Ready",
  });
  ftpServer.close();
});
