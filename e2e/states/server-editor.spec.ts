import { startDemoHost } from "@dev/demo-host/demo-host";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { getButton } from "../support/gestures";
import { test } from "../support/link-fixtures";
import { createSeedServer, LONG_GROUP_NAME, LONG_HOST, LONG_SERVER_NAME } from "../support/state-data";

async function testLogin(page, port, password) {
  await fillField(page, "Host", `deploy@127.0.0.1:${port}`);
  await fillField(page, "Password", password);
  await getButton(page, "Test").click();
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({
    seedServers: [createSeedServer({ name: LONG_SERVER_NAME, host: LONG_HOST, group: LONG_GROUP_NAME })],
  });
  await getButton(page, "Add").click();
  await getButton(page, "Save").waitFor();
});

test("the fields of each protocol", async ({ page }) => {
  await checkState(page, "server-editor-empty");

  await getButton(page, "Initial path, group and more").click();
  await getButton(page, "Save").click();
  await page.getByText("Enter your username").waitFor();
  await checkState(page, "server-editor-invalid");

  await page.getByRole("radio", { name: "FTPS" }).click();
  await checkState(page, "server-editor-ftps");

  await page.getByRole("radio", { name: "FTP", exact: true }).click();
  await checkState(page, "server-editor-ftp");

  await page.getByRole("switch", { name: "Passive mode" }).click();
  await checkState(page, "server-editor-ftp-options");
});

test("the jump host and the question before discarding", async ({ page }) => {
  await getButton(page, "Initial path, group and more").click();
  await page.getByRole("button", { name: "Jump host" }).click();
  await page.getByRole("radio", { name: "None" }).waitFor();
  await checkState(page, "server-editor-jump-hosts");

  await page.getByRole("radio", { name: LONG_SERVER_NAME }).click();
  await page.getByRole("switch", { name: "Allow outdated encryption" }).click();
  await checkState(page, "server-editor-sftp-options");

  await getButton(page, "Close").click();
  await getButton(page, "Discard").waitFor();
  await checkState(page, "server-editor-discard");
});

test("a pending, refused and successful Test", async ({ page, demoHost, link }) => {
  const stalled = link.failAfter("download", 0, "stall");
  await testLogin(page, link.port, "wrong");
  await stalled;
  await checkState(page, "server-editor-testing");

  link.restore();
  await getButton(page, "Test").click();
  await getButton(page, "Trust").click();
  await page.getByText("Login refused", { exact: true }).waitFor();
  await getButton(page, "Details").click();
  await checkState(page, "server-editor-test-refused");

  await testLogin(page, link.port, demoHost.password);
  await page.getByText("Connected in").waitFor();
  await checkState(page, "server-editor-test-passed");
});

test("a Test of a server with outdated encryption", async ({ page, stateDirectory }) => {
  const legacyHost = await startDemoHost(stateDirectory, { sshCipher: "aes128-cbc" });
  await testLogin(page, legacyHost.sshPort, legacyHost.password);
  await page.getByRole("switch", { name: "Allow outdated encryption" }).waitFor();
  await checkState(page, "server-editor-test-outdated");
  await legacyHost.stop();
});

test("a server that no longer exists", async ({ page }) => {
  await page.goto(`/server-editor?editedServerId=${crypto.randomUUID()}`);
  await page.getByText("This server was deleted").waitFor();
  await checkState(page, "server-editor-load-failed");
});
