import { getSftpSeedServer } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow, selectMenuAction } from "./support/gestures";

test("a generated key is installed over the password login and then replaces it", async ({
  page,
  openApp,
  demoHost,
}) => {
  const settings = { ...getSftpSeedServer(demoHost).settings, authMethod: "password" };
  await openApp({ seedServers: [{ settings, credential: { password: demoHost.password } }] });
  await selectMenuAction(getRow(page, "Production"), "Edit");

  await page.getByRole("radio", { name: "Key" }).click();
  await getButton(page, "Add a key").click();
  await getButton(page, "Generate a new key").click();
  await getButton(page, "Install on this server").click();
  await getButton(page, "Install").click();
  await getButton(page, "Trust").click();

  await expect(page.getByText("Key installed and tested")).toBeVisible();
  await getButton(page, "Save").click();
  await getRow(page, "Production").click();
  await expect(getRow(page, "nginx.conf")).toBeVisible();
});

test("a server without a key logs in with another server's", async ({ page, openApp, demoHost }) => {
  const production = getSftpSeedServer(demoHost);
  await openApp({
    seedServers: [production, { settings: { ...production.settings, name: "Staging" }, credential: {} }],
  });

  await getRow(page, "Staging").click();
  await getButton(page, "Use another server's key").click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Production" }).click();
  await getButton(page, "Log in").click();
  await getButton(page, "Trust").click();

  await expect(getRow(page, "nginx.conf")).toBeVisible();
});
