import { randomBytes, X509Certificate } from "node:crypto";
import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { getFtpSeedServer, getFtpsSeedServer, startDemoHost } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow, selectMenuAction } from "./support/gestures";
import { createFile, getJobRow, readSharedFile, showTransfers, uploadFiles } from "./support/transfers";

test("an added FTPS server asks about its certificate once", async ({ page, openApp, demoHost, stateDirectory }) => {
  const certificate = new X509Certificate(readFileSync(`${stateDirectory}/certificate.pem`));
  await openApp();

  await getButton(page, "Add").click();
  await page.getByRole("radio", { name: "FTPS" }).click();
  await page.getByLabel("Name", { exact: true }).fill("Portfolio");
  await page.getByLabel("Host").fill("127.0.0.1");
  await page.getByLabel("Port", { exact: true }).fill(String(demoHost.ftpPort));
  await page.getByLabel("Username").fill(demoHost.username);
  await page.getByRole("textbox", { name: "Password" }).fill(demoHost.password);
  await getButton(page, "Save").click();
  await getRow(page, "Portfolio").click();

  const wrappedFingerprint = new RegExp(certificate.fingerprint256.replaceAll(":", "[:\\s]+"));
  await expect(page.getByRole("dialog", { name: "Trust this certificate?" })).toContainText(wrappedFingerprint);
  await getButton(page, "Trust").click();
  await expect(getRow(page, "bakery")).toBeVisible();

  await page.goto("/");
  await getRow(page, "Portfolio").click();
  await expect(getRow(page, "bakery")).toBeVisible();
});

test("a file that is uploaded over FTPS downloads with the same bytes", async ({ page, openBrowser, demoHost }) => {
  const content = randomBytes(700_000);
  await openBrowser(getFtpsSeedServer(demoHost));

  await uploadFiles(page, "Files", [createFile("menu.pdf", content)]);
  await selectMenuAction(getRow(page, "menu.pdf"), "Download");
  await showTransfers(page);

  const downloadRow = getJobRow(page, "menu.pdf").and(page.getByRole("button", { name: ", Download, " }));
  expect(content.equals(await readSharedFile(downloadRow.filter({ hasText: "Done" })))).toBe(true);
});

test("a changed certificate blocks the connection", async ({ page, openBrowser, demoHost, stateDirectory }) => {
  await openBrowser(getFtpsSeedServer(demoHost));
  // This directory has no link, whose pending lookup would reconnect before the user does.
  await getRow(page, "logs").click();
  await expect(getRow(page, "access.log")).toBeVisible();
  await demoHost.stop();
  rmSync(`${stateDirectory}/certificate.pem`);
  const reinstalledHost = await startDemoHost(stateDirectory, { ftpPort: demoHost.ftpPort });

  await getButton(page, "Back").click();

  await expect(page.getByRole("heading", { name: "This server's certificate has changed" })).toBeVisible();
  await getButton(page, "Cancel").click();
  await expect(page.getByText("Connection blocked")).toBeVisible();
  await reinstalledHost.stop();
});

test("active FTP deletes a directory with its .htaccess", async ({ page, openBrowser, demoHost }) => {
  const { settings, credential } = getFtpSeedServer(demoHost);
  writeFileSync(`${demoHost.siteDirectory}/assets/.htaccess`, "Options -Indexes\n");
  await openBrowser({ settings: { ...settings, passiveMode: false }, credential });

  await selectMenuAction(getRow(page, "assets"), "Delete");
  await getButton(page.getByRole("alertdialog"), "Delete").click();

  await expect.poll(() => existsSync(`${demoHost.siteDirectory}/assets`)).toBe(false);
});
