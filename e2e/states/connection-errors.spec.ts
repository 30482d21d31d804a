import { getSftpSeedServer, startDemoHost } from "@dev/demo-host/demo-host";
import { checkState } from "../support/check-state";
import { test } from "../support/ftp-fixtures";
import { getButton, getRow, selectMenuAction } from "../support/gestures";
import { changeSettings, createSeedServer } from "../support/state-data";

/** After the server's version line and before its host key. */
const KEY_EXCHANGE_OFFSET_BYTES = 100;

async function connectUntilError(page, serverName, expectedTitle) {
  await getRow(page, serverName).click();
  await page.getByRole("heading", { name: expectedTitle }).waitFor();
}

test("each step of an SFTP login", async ({ page, openApp, link }) => {
  await openApp({ seedServers: [createSeedServer({ port: link.port })] });
  void link.failAfter("download", KEY_EXCHANGE_OFFSET_BYTES, "cut");
  await connectUntilError(page, "Production", "Connection lost");
  await checkState(page, "connection-lost");

  const stalled = link.failAfter("download", 0, "stall");
  await getButton(page, "Try again").click();
  await stalled;
  await checkState(page, "connection-pending");

  link.refuse();
  await getButton(page, "Try again").click();
  await page.getByRole("heading", { name: "Server not reachable" }).waitFor();
  await checkState(page, "connection-unreachable");

  link.restore();
  await getButton(page, "Try again").click();
  await getButton(page, "Cancel").click();
  await page.getByRole("heading", { name: "Server not trusted" }).waitFor();
  await checkState(page, "connection-untrusted");

  await getButton(page, "Check the fingerprint").click();
  await getButton(page, "Trust").click();
  await page.getByRole("heading", { name: "Login refused" }).waitFor();
  await getButton(page, "Details").click();
  await checkState(page, "connection-login-refused");
});

test("a server with outdated encryption", async ({ page, openApp, stateDirectory }) => {
  const legacyHost = await startDemoHost(stateDirectory, { sshCipher: "aes128-cbc" });
  await openApp({ seedServers: [getSftpSeedServer(legacyHost)] });
  await connectUntilError(page, "Production", "No encryption method in common");
  await checkState(page, "connection-outdated");
  await legacyHost.stop();
});

test("a protocol that does not match its port", async ({ page, openApp, demoHost }) => {
  await openApp({
    seedServers: [
      createSeedServer({ name: "Implicit", protocol: "ftps", ftpsMode: "implicit", port: demoHost.ftpPort }),
      createSeedServer({ name: "Plain", protocol: "ftp", port: demoHost.sshPort }),
    ],
  });
  await connectUntilError(page, "Implicit", "Could not secure the connection");
  await checkState(page, "connection-tls-failed");

  await getButton(page, "Back").click();
  await connectUntilError(page, "Plain", "Unexpected reply from the server");
  await checkState(page, "connection-wrong-protocol");
});

test("FTPS on a server without TLS", async ({ page, openApp, scriptedFtpServer }) => {
  const server = createSeedServer({ protocol: "ftps", port: scriptedFtpServer.port });
  await openApp({ seedServers: [server] });
  await connectUntilError(page, "Production", "This server has no TLS");
  await checkState(page, "connection-tls-unavailable");
});

test("the refusals of an FTP server", async ({ page, openApp, scriptedFtpServer: { port, handlers } }) => {
  const defaultHandlers = { ...handlers };
  handlers.USER = () => "521 This server requires TLS";
  await openApp({ seedServers: [createSeedServer({ protocol: "ftp", port })] });
  await connectUntilError(page, "Production", "requires encryption");
  await checkState(page, "connection-tls-required");

  handlers.GREETING = () => "421 Too many connections";
  await getButton(page, "Try again").click();
  await page.getByRole("heading", { name: "too many connections" }).waitFor();
  await checkState(page, "connection-limit-reached");

  Object.assign(handlers, defaultHandlers, { LIST: () => "425 Cannot open data connection" });
  await getButton(page, "Try again").click();
  await page.getByRole("heading", { name: "Could not open a data connection" }).waitFor();
  await checkState(page, "connection-data-failed");
});

test("a jump host that refuses to forward, and a deleted one", async ({ page, openApp, demoHost }) => {
  const server = getSftpSeedServer(demoHost);
  await openApp({ seedServers: [server, changeSettings(server, { name: "Bastion" })] });
  await selectMenuAction(getRow(page, "Production"), "Edit");
  await getButton(page, "Initial path, group and more").click();
  await page.getByRole("button", { name: "Jump host" }).click();
  await page.getByRole("radio", { name: "Bastion" }).click();
  await getButton(page, "Save").click();
  await getRow(page, "Production").click();
  await getButton(page, "Trust").click();
  await page.getByRole("heading", { name: "The jump host refused" }).waitFor();
  await checkState(page, "connection-forwarding-refused");

  await getButton(page, "Back").click();
  await selectMenuAction(getRow(page, "Bastion"), "Delete");
  await getButton(page.getByRole("alertdialog"), "Delete").click();
  await getRow(page, "Bastion").waitFor({ state: "hidden" });
  await connectUntilError(page, "Production", "Jump host not available");
  await checkState(page, "connection-jump-host-missing");
});

test("a locked and a deleted server", async ({ page, openApp, demoHost }) => {
  const seedServers = ["Production", "Staging", "Archive"].map((name) =>
    createSeedServer({ name, port: demoHost.sshPort }),
  );
  await openApp({ seedServers });
  await selectMenuAction(getRow(page, "Archive"), "Processes");
  await getButton(page, "See plans").waitFor();
  await checkState(page, "connection-server-locked");

  await page.goto(`/servers/${crypto.randomUUID()}`);
  await page.getByRole("heading", { name: "This server was deleted" }).waitFor();
  await checkState(page, "connection-server-deleted");
});
