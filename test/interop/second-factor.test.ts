import { writeFileSync } from "node:fs";
import path from "node:path";
import { nodeSockets } from "@dev/node/node-sockets";
import { writeFileContent } from "@/core/remote/file-content";
import { runCommand } from "@/core/remote/run-command";
import { createTemporaryDirectory, removeDirectory } from "../support/temporary-directory";
import { waitUntil } from "../support/wait-until";
import { answerPrompts, createConnectedDevice, getServerSettings } from "./support/connected-device";
import { startOpenSsh } from "./support/ssh-servers";

// The test vector of RFC 4226, appendix D.
const HOTP_SECRET_HEX = Buffer.from("12345678901234567890").toString("hex");
const FIRST_CODE = "755224";
const KEY_AND_CODE = "AuthenticationMethods publickey,keyboard-interactive";

let server;
let pamDirectory;
beforeEach(() => {
  pamDirectory = createTemporaryDirectory();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
  removeDirectory(pamDirectory);
});

/** Starts OpenSSH with a PAM stack of its own, which requests each of `factors` in turn. */
async function startWithPam(factors, configLines = []) {
  const usersPath = path.join(pamDirectory, "users.oath");
  const modules = { password: "pam_unix.so nodelay", code: `pam_oath.so usersfile=${usersPath}` };
  const authLines = factors.map((factor) => `auth requisite ${modules[factor]}\n`).join("");
  writeFileSync(
    path.join(pamDirectory, "sshd"),
    `${authLines}account required pam_permit.so\nsession required pam_permit.so\n`,
  );
  server = await startOpenSsh({
    configLines: ["UsePAM yes", "KbdInteractiveAuthentication yes", ...configLines],
    mounts: { "/etc/pam.d": pamDirectory },
  });
  writeFileSync(usersPath, `HOTP ${server.account.username} - ${HOTP_SECRET_HEX}\n`);
}

async function logIn(overrides) {
  return (await server.connect(overrides)).getHomeDirectory();
}

test("logs in with a key followed by a one-time code", async () => {
  await startWithPam(["code"], [KEY_AND_CODE]);
  const answerChallenge = jest.fn().mockResolvedValue([FIRST_CODE]);

  expect(await logIn({ answerChallenge })).toBe(server.account.homeDirectory);
  expect(answerChallenge.mock.calls).toEqual([
    [{ instructions: "", fields: [{ label: expect.stringContaining("One-time password"), isSecret: true }] }],
  ]);
});

test("stops after one wrong code", async () => {
  await startWithPam(["code"], [KEY_AND_CODE]);
  const answerChallenge = jest.fn().mockResolvedValue(["000000"]);

  await expect(logIn({ answerChallenge })).rejects.toMatchObject({ code: "login-refused" });
  expect(answerChallenge).toHaveBeenCalledTimes(1);
});

test("sends the stored password and asks only for the code", async () => {
  await startWithPam(["password", "code"]);
  const answerChallenge = jest.fn().mockResolvedValue([FIRST_CODE]);

  await logIn({ credential: { password: server.account.password }, answerChallenge });

  expect(answerChallenge).toHaveBeenCalledTimes(1);
});

test("does not send the stored password as a one-time password", async () => {
  await startWithPam(["code"]);

  const homeDirectory = await logIn({ credential: { password: "stored" }, answerChallenge: async () => [FIRST_CODE] });

  expect(homeDirectory).toBe(server.account.homeDirectory);
});

test("sends the stored password to a server that takes it only through keyboard-interactive", async () => {
  await startWithPam(["password"], ["PasswordAuthentication no"]);

  expect(await logIn({ credential: { password: server.account.password } })).toBe(server.account.homeDirectory);
});

test("sends a wrong password only once, although two methods would take it", async () => {
  await startWithPam(["password"]);

  await expect(logIn({ credential: { password: "wrong" } })).rejects.toMatchObject({ code: "login-refused" });

  await waitUntil(() => /Connection (closed|reset) by authenticating user/.test(server.getLog()));
  expect(server.getLog().match(/Failed (password|keyboard-interactive)/g)).toHaveLength(1);
});

test("falls back to the password method when keyboard-interactive has no prompts", async () => {
  server = await startOpenSsh({ configLines: ["KbdInteractiveAuthentication yes"] });

  expect(await logIn({ credential: { password: server.account.password } })).toBe(server.account.homeDirectory);
});

test("asks for the password when the server requires one after the key", async () => {
  server = await startOpenSsh({ configLines: ["AuthenticationMethods publickey,password"] });

  expect(await logIn({ answerChallenge: async () => [server.account.password] })).toBe(server.account.homeDirectory);
});

test("uses a code that is entered after both the timeout and LoginGraceTime", async () => {
  await startWithPam(["code"], [KEY_AND_CODE, "LoginGraceTime 4"]);
  const connectSocket = jest.spyOn(nodeSockets, "connect");
  const isFirstSocketClosed = () => connectSocket.mock.calls[0][2].aborted;
  const answerChallenge = jest.fn(() => waitUntil(isFirstSocketClosed).then(() => [FIRST_CODE]));

  await logIn({ timeoutMs: 3000, answerChallenge });

  expect(answerChallenge).toHaveBeenCalledTimes(1);
});

test("asks for one code for a listing, a command and an upload together", async () => {
  await startWithPam(["code"], [KEY_AND_CODE]);
  const device = await createConnectedDevice();
  const challenges = answerPrompts(device.loginPrompts.challenge, () => [FIRST_CODE]);
  const serverId = await device.servers.addServer(
    getServerSettings(server, { authMethod: "key" }),
    server.connectOptions.credential,
  );
  const operations = [
    (client) => client.list("/"),
    (client) => runCommand(client.shell, "true"),
    (client) => writeFileContent(client, `${server.account.homeDirectory}/upload.bin`, Buffer.alloc(9 * 1024 * 1024)),
  ];

  await Promise.all(operations.map((operation) => device.connections.getClient(serverId).then(operation)));

  expect(challenges).toHaveLength(1);
  await device.closeConnections();
});
