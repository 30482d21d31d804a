import { expectAccessible } from "../support/accessibility";
import { createSeedServers, EMAIL, fillField, openTab, SYNC_PASSWORD } from "../support/account-flows";
import { test } from "../support/api-fixtures";
import { getButton } from "../support/gestures";

const SETTINGS_SCREEN_NAMES = ["Trusted servers", "Language", "Appearance"];

test("Account, Plans, sign-in and sync are accessible", async ({ openDevice, apiServer }) => {
  const page = await openDevice(createSeedServers(3));
  await openTab(page, "Account");

  for (const name of SETTINGS_SCREEN_NAMES) {
    await test.step(name, async () => {
      await page.getByRole("button", { name }).click();
      await page.getByRole("heading", { name, exact: true }).waitFor();
      await expectAccessible(page);
      await getButton(page, "Back").click();
    });
  }
  await test.step("plans", async () => {
    await getButton(page, "Plans and purchases").click();
    await getButton(page, "Buy Personal").click();
    await page.getByText("Personal is yours").waitFor();
    await expectAccessible(page);
  });
  await test.step("email and code", async () => {
    await getButton(page, "Sign in").click();
    await fillField(page, "Email", EMAIL);
    await expectAccessible(page);
    await getButton(page, "Send code").click();
    await getButton(page, "Paste code").waitFor();
    await expectAccessible(page);
    await fillField(page, "Six-digit code", await apiServer.waitForCode(EMAIL));
  });
  await test.step("sync password and Recovery Key", async () => {
    await page.getByRole("button", { name: "Set up sync Your servers" }).click();
    await fillField(page, "Sync password", SYNC_PASSWORD);
    await fillField(page, "Repeat password", SYNC_PASSWORD);
    await page.getByText("Signed in", { exact: true }).waitFor({ state: "hidden" });
    await expectAccessible(page);
    await getButton(page, "Continue").click();
    const recoveryKey = await page.getByText(/^(\w{4}\s){7}\w{4}$/).innerText();
    await expectAccessible(page);
    await getButton(page, "I've saved it").click();
    await fillField(page, "Last group", recoveryKey.slice(-4));
    await getButton(page, "Turn on sync").click();
  });
  await test.step("synced account", async () => {
    await getButton(page, "Change sync password").waitFor();
    await page.getByText("Sync is on").waitFor({ state: "hidden" });
    await expectAccessible(page);
  });
  await test.step("recovery with a wrong key", async () => {
    await getButton(page, "Recover with key").click();
    await fillField(page, "Recovery Key", "AAAA");
    await getButton(page, "Unlock").click();
    await page.getByRole("alert").waitFor();
    await expectAccessible(page);
  });
});
