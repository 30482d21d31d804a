import { randomBytes } from "node:crypto";
import { readFileContent, writeFileContent } from "@/core/remote/file-content";
import { runCommand } from "@/core/remote/run-command";
import { waitUntil } from "../support/wait-until";
import { createConnectedDevice, getServerSettings } from "./support/connected-device";
import { findFreePort } from "./support/daemon";
import { startOpenSsh } from "./support/ssh-servers";

let jumpHost;
let target;
let device;
beforeEach(async () => {
  jumpHost = await startOpenSsh();
  target = await startOpenSsh({ configLines: ["AllowTcpForwarding no"] });
  device = await createConnectedDevice((request) => !request.previousHost);
});
afterEach(async () => {
  await device.closeConnections();
  await Promise.all([jumpHost.stop(), target.stop()]);
});

function saveServer(server, overrides = {}) {
  return device.servers.addServer(
    getServerSettings(server, { authMethod: "key", ...overrides }),
    server.connectOptions.credential,
  );
}

async function connectThroughJumpHost(targetOverrides = {}, jumpOverrides = {}) {
  const jumpServerId = await saveServer(jumpHost, jumpOverrides);
  return device.connections.getClient(await saveServer(target, { jumpServerId, ...targetOverrides }));
}

test("reaches the target's files", async () => {
  const client = await connectThroughJumpHost();

  expect(await client.getHomeDirectory()).toBe(target.account.homeDirectory);
});

test("asks about the jump host's key and then the target's", async () => {
  await connectThroughJumpHost();

  expect(device.trustRequests.map((request) => request.address.port)).toEqual([jumpHost.port, target.port]);
});

test.each([
  ["jump host", () => jumpHost],
  ["target", () => target],
])("blocks the connection when the key of the %s has changed", async (_role, getServer) => {
  await device.knownHosts.trustHost(getServer().connectOptions.endpoint, {
    keyType: "ssh-ed25519",
    fingerprintSha256: "00",
  });

  await expect(connectThroughJumpHost()).rejects.toMatchObject({ code: "host-identity-changed" });
});

test("transfers a file that exceeds the tunnel's window in both directions", async () => {
  const client = await connectThroughJumpHost();
  const remotePath = `${target.account.homeDirectory}/random.bin`;
  const content = randomBytes(9 * 1024 * 1024);

  await writeFileContent(client, remotePath, content);

  expect(content.equals(await readFileContent(client, remotePath))).toBe(true);
});

test("passes through two jump hosts", async () => {
  await device.entitlement.update((entitlement) => ({ ...entitlement, tier: "pro" }));

  const client = await connectThroughJumpHost({}, { jumpServerId: await saveServer(jumpHost) });

  expect(await client.getHomeDirectory()).toBe(target.account.homeDirectory);
});

test("closes the connection to the jump host when the target ends its session", async () => {
  const client = await connectThroughJumpHost();

  process.kill(Number((await runCommand(client.shell, "echo $PPID")).stdout));

  await waitUntil(() => /Accepted publickey[\s\S]*(Connection (closed|reset)|Read error)/.test(jumpHost.getLog()));
  expect(Object.values(device.connections.getState())).toEqual(["disconnected"]);
});

test("names the jump host when it refuses the login", async () => {
  await expect(connectThroughJumpHost({}, { username: "unknown" })).rejects.toMatchObject({
    code: "login-refused",
    details: expect.stringContaining(`Jump host unknown@127.0.0.1:${jumpHost.port}`),
  });
});

test("reports a closed port behind the jump host as unreachable", async () => {
  await expect(connectThroughJumpHost({ port: await findFreePort() })).rejects.toMatchObject({ code: "unreachable" });
});

test("reports a jump host without TCP forwarding as forwarding-refused", async () => {
  const serverId = await saveServer(jumpHost, { jumpServerId: await saveServer(target) });

  await expect(device.connections.getClient(serverId)).rejects.toMatchObject({ code: "forwarding-refused" });
});

test("never connects directly when the jump host was deleted", async () => {
  const jumpServerId = await saveServer(jumpHost);
  const serverId = await saveServer(target, { jumpServerId });
  await device.servers.deleteServer(jumpServerId);

  await expect(device.connections.getClient(serverId)).rejects.toMatchObject({ code: "jump-host-missing" });
});

test("reports a cycle of jump hosts as jump-host-missing", async () => {
  const jumpServerId = await saveServer(jumpHost);
  const serverId = await saveServer(target, { jumpServerId });
  await device.servers.editServer(jumpServerId, { jumpServerId: serverId });

  await expect(device.connections.getClient(serverId)).rejects.toMatchObject({ code: "jump-host-missing" });
});
