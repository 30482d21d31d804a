import { readFileSync } from "node:fs";
import { expect, test } from "./support/fixtures";
import { getButton, getRow } from "./support/gestures";
import { createFileZillaXml, pickFile } from "./support/import-files";

async function importFile(page, name, content) {
  await getButton(page, "Import from another app").click();
  await pickFile(page, "Choose files", name, content);
}

test("a FileZilla site is imported and connects with its saved password", async ({ page, openApp, demoHost }) => {
  const xml = createFileZillaXml([
    { name: "Bakery", host: "127.0.0.1", port: demoHost.sshPort, password: demoHost.password },
  ]);
  await openApp();

  await importFile(page, "sitemanager.xml", xml);
  await getButton(page, "Import 1 server").click();
  await getRow(page, "Bakery").click();
  await getButton(page, "Trust").click();

  await expect(getRow(page, "bakery")).toBeVisible();
});

test("an ssh_config site asks for its username and key only at its first connection", async ({
  page,
  openApp,
  demoHost,
}) => {
  await openApp();
  await importFile(page, "config", `Host web\n  HostName 127.0.0.1\n  Port ${demoHost.sshPort}\n`);
  await getButton(page, "Import 1 server").click();

  await getRow(page, "web").click();
  await page.getByLabel("Username").fill(demoHost.username);
  await page.getByRole("radio", { name: "Key" }).click();
  await pickFile(page, "Choose a file", "id_ed25519", demoHost.privateKey);
  await getButton(page, "Log in").click();
  await getButton(page, "Trust").click();
  await expect(getRow(page, "bakery")).toBeVisible();

  await page.goto("/");
  await getRow(page, "web").click();
  await expect(getRow(page, "bakery")).toBeVisible();
});

test("a backup moves a server with its key and fingerprint to another device", async ({
  page,
  browser,
  openApp,
  openBrowser,
}) => {
  const password = "plum trombone harbor 42";
  await openBrowser();
  await getButton(page, "Back").click();
  await getButton(page, "More").click();
  await getButton(page, "Back up to a file").click();
  await page.getByRole("textbox", { name: "Backup password" }).fill(password);
  await page.getByRole("textbox", { name: "Repeat password" }).fill(password);
  await getButton(page, "Create backup").click();
  const download = page.waitForEvent("download");
  await page.getByRole("dialog", { name: "Share sheet" }).getByRole("link").click();
  const backup = readFileSync(await (await download).path(), "utf8");

  const newDevice = await browser.newPage();
  await openApp({ page: newDevice });
  await importFile(newDevice, "backup.json", backup);
  await newDevice.getByRole("textbox", { name: "Backup password" }).fill(password);
  await getButton(newDevice, "Unlock").click();
  await getButton(newDevice, "Import 1 server").click();
  await getRow(newDevice, "Production").click();

  await expect(getRow(newDevice, "nginx.conf")).toBeVisible();
  await newDevice.close();
});
