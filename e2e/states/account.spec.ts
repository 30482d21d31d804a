import { createSeedServers, fillField, openTab, requestCode, signIn } from "../support/account-flows";
import { test } from "../support/api-fixtures";
import { checkState } from "../support/check-state";
import { getButton } from "../support/gestures";

const LONG_EMAIL = "marie-dominique.de-la-fontaine@boulangerie-du-vieux-port.example.com";

test("the settings while signed out", async ({ page, openApp }) => {
  await openApp({ seedServers: createSeedServers(3) });
  await openTab(page, "Account");
  await page.getByText("3 servers, 1 locked").waitFor();
  await checkState(page, "account-signed-out");

  for (const [name, stateName] of [
    ["Trusted servers", "account-trusted-empty"],
    ["Language", "account-language"],
    ["Appearance", "account-appearance"],
  ]) {
    await page.getByRole("button", { name }).click();
    await page.getByRole("heading", { name, exact: true }).waitFor();
    await checkState(page, stateName);
    await getButton(page, "Back").click();
  }
});

test("a trusted server", async ({ page, openBrowser }) => {
  await openBrowser();
  await getButton(page, "Back").click();
  await openTab(page, "Account");
  await page.getByRole("button", { name: "Trusted servers" }).click();
  await page.getByRole("button", { name: "Forget" }).waitFor();
  await checkState(page, "account-trusted");
});

test("a code that cannot be sent", async ({ page, openApp }) => {
  await openApp();
  await requestCode(page, "marie");
  await page.getByText("Enter an address such as").waitFor();
  await checkState(page, "sign-in-invalid-email");

  await fillField(page, "Email", LONG_EMAIL);
  await getButton(page, "Send code").click();
  await page.getByText("Can't reach Siteskiff").waitFor();
  await checkState(page, "sign-in-unreachable");
});

test("signing in with a long address", async ({ openDevice, apiServer }) => {
  const page = await openDevice(createSeedServers(1));
  await requestCode(page, LONG_EMAIL);
  const code = await apiServer.waitForCode(LONG_EMAIL);
  await fillField(page, "Six-digit code", code.slice(0, 3));
  await checkState(page, "sign-in-code");

  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.evaluate(() => navigator.clipboard.writeText("no digits"));
  await getButton(page, "Paste code").click();
  await page.getByText("There's no code on the clipboard").waitFor();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await getButton(page, "Send a new code").waitFor();
  await checkState(page, "sign-in-nothing-copied");

  await fillField(page, "Six-digit code", code === "000000" ? "111111" : "000000");
  await page.getByText("That code isn't right").waitFor();
  await checkState(page, "sign-in-wrong-code");

  await fillField(page, "Six-digit code", code);
  await getButton(page, "Sign out").waitFor();
  await checkState(page, "account-signed-in");

  await getButton(page, "Plans and purchases").click();
  await getButton(page, "Buy Pro").click();
  await page.getByText("Pro is yours").waitFor();
  await checkState(page, "plans-owned-signed-in");
  await getButton(page, "Close").click();

  await getButton(page, "Delete account").click();
  await page.getByText("Delete your account?").waitFor();
  await checkState(page, "account-delete-confirmation");
});

test("a session that another device ended", async ({ openDevice, apiServer }) => {
  const page = await openDevice();
  const otherDevice = await openDevice();
  await signIn(page, apiServer);
  await signIn(otherDevice, apiServer);
  await getButton(otherDevice, "Sign out other devices").click();
  await getButton(otherDevice, "Sign them out").click();
  await page.getByText("You were signed out").waitFor();
  await checkState(page, "account-expired");
});
