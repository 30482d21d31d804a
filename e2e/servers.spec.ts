import { rmSync } from "node:fs";
import { getSftpSeedServer, startDemoHost } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow, swipeLeft } from "./support/gestures";

test("acceptance check 1: a server added with a key is listed and asks for its fingerprint", async ({
  page,
  openApp,
  demoHost,
}) => {
  await openApp();
  await expect(page.getByText("Add your first server")).toBeVisible();

  await getButton(page, "Add").click();
  await page.getByLabel("Name", { exact: true }).fill("Production");
  await page.getByLabel("Host").fill(`sftp://deploy@127.0.0.1:${demoHost.sshPort}${demoHost.siteDirectory}`);
  await page.getByRole("radio", { name: "Key" }).click();
  await getButton(page, "Add a key").click();
  await getButton(page, "Paste a key").click();
  await page.getByRole("textbox", { name: "Private key" }).fill(demoHost.privateKey);
  await getButton(page, "Use this key").click();
  await getButton(page, "Save").click();
  await getRow(page, "Production").click();

  await expect(page.getByRole("dialog", { name: "Trust this server?" })).toContainText(/SHA256:[\w+/]{43}/);
  await getButton(page, "Trust").click();
  await expect(getRow(page, "nginx.conf")).toBeVisible();
});

test("acceptance check 12: a changed host key shows a red warning and blocks the connection", async ({
  page,
  openBrowser,
  demoHost,
  stateDirectory,
}) => {
  await openBrowser();
  await getButton(page, "Back").click();
  await demoHost.stop();
  rmSync(`${stateDirectory}/host_key`);
  const reinstalledHost = await startDemoHost(stateDirectory, { sshPort: demoHost.sshPort });

  await getRow(page, "Production").click();

  await expect(page.getByRole("heading", { name: "This server's key has changed" })).toHaveCSS(
    "color",
    "rgb(171, 28, 28)",
  );
  await getButton(page, "Cancel").click();
  await expect(page.getByText("Connection blocked")).toBeVisible();
  await expect(getRow(page, "nginx.conf")).toBeHidden();
  await reinstalledHost.stop();
});

test.describe("Test in the server editor", () => {
  test.beforeEach(async ({ page, openApp, demoHost }) => {
    await openApp();
    await getButton(page, "Add").click();
    await page.getByLabel("Host").fill(`deploy@127.0.0.1:${demoHost.sshPort}`);
  });

  test("confirms a correct password", async ({ page, demoHost }) => {
    await page.getByRole("textbox", { name: "Password" }).fill(demoHost.password);
    await getButton(page, "Test").click();
    await getButton(page, "Trust").click();

    await expect(page.getByText(/Connected in [\d.]+ s/)).toBeVisible();
  });

  test("reports a wrong password", async ({ page }) => {
    await page.getByRole("textbox", { name: "Password" }).fill("wrong");
    await getButton(page, "Test").click();
    await getButton(page, "Trust").click();

    await expect(page.getByText("Login refused", { exact: true })).toBeVisible();
  });
});

test("a swipe deletes a server after confirmation", async ({ page, openApp, demoHost }) => {
  await openApp({ seedServers: [getSftpSeedServer(demoHost)] });

  await swipeLeft(getRow(page, "Production"));
  await getButton(page, "Delete").click();
  await getButton(page.getByRole("alertdialog"), "Delete").click();

  await expect(page.getByText("Add your first server")).toBeVisible();
});

test("a server and its trusted key survive a restart", async ({ page, openBrowser }) => {
  await openBrowser();

  await page.goto("/");
  await getRow(page, "Production").click();

  await expect(getRow(page, "nginx.conf")).toBeVisible();
});
