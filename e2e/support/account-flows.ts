import type { ApiServer } from "@dev/api-server";
import type { SeedServer } from "@dev/preview-config";
import { expect, type Page } from "@playwright/test";
import { DEFAULT_SERVER_SETTINGS } from "@/core/servers/server";
import { getButton } from "./gestures";

export const EMAIL = "you@example.com";
export const SYNC_PASSWORD = "walnut tugboat ember sonnet";

/** Returns servers named "Site 1", "Site 2" and so on, which no test connects to. */
export function createSeedServers(serverCount: number): SeedServer[] {
  return Array.from({ length: serverCount }, (_, index) => ({
    settings: {
      ...DEFAULT_SERVER_SETTINGS,
      name: `Site ${index + 1}`,
      host: `web${index + 1}.example.com`,
      username: "deploy",
    },
    credential: { password: crypto.randomUUID() },
  }));
}

export async function openTab(page: Page, name: "Servers" | "Account"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function fillField(page: Page, name: string, value: string): Promise<void> {
  await page.getByRole("textbox", { name, exact: true }).fill(value);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await openTab(page, "Account");
  await getButton(page, "Sign in").click();
  await fillField(page, "Email", email);
  await getButton(page, "Send code").click();
}

/** Ends on the Account tab, where the other flows start. */
export async function signIn(page: Page, apiServer: ApiServer, email = EMAIL): Promise<void> {
  await requestCode(page, email);
  await fillField(page, "Six-digit code", await apiServer.waitForCode(email));
  await expect(getButton(page, "Sign out")).toBeVisible();
}

export async function buyPlan(page: Page, planName: "Personal" | "Pro"): Promise<void> {
  await getButton(page, "Plans and purchases").click();
  await getButton(page, `Buy ${planName}`).click();
  await expect(page.getByText(`${planName} is yours`)).toBeVisible();
  await getButton(page, "Close").click();
}

/** Completes the first step of a setup or a reset. Returns the Recovery Key as the second step displays it. */
export async function chooseSyncPassword(page: Page): Promise<string> {
  await fillField(page, "Sync password", SYNC_PASSWORD);
  await fillField(page, "Repeat password", SYNC_PASSWORD);
  await getButton(page, "Continue").click();
  return page.getByText(/^(\w{4}\s){7}\w{4}$/).innerText();
}

/** Fills in all steps of a setup or a reset, but does not submit the last. Returns the Recovery Key. */
export async function fillSetUpSteps(page: Page): Promise<string> {
  const recoveryKey = await chooseSyncPassword(page);
  await getButton(page, "I've saved it").click();
  await fillField(page, "Last group", recoveryKey.slice(-4));
  return recoveryKey;
}

/** Returns the Recovery Key. */
export async function setUpSync(page: Page): Promise<string> {
  await page.getByRole("button", { name: "Set up sync" }).click();
  const recoveryKey = await fillSetUpSteps(page);
  await getButton(page, "Turn on sync").click();
  await expect(page.getByText("Up to date")).toBeVisible();
  return recoveryKey;
}

/** Signs in, buys Personal and turns on sync. Returns the Recovery Key. */
export async function setUpFirstDevice(page: Page, apiServer: ApiServer): Promise<string> {
  await signIn(page, apiServer);
  await buyPlan(page, "Personal");
  return setUpSync(page);
}

export async function enterSyncPassword(page: Page, password = SYNC_PASSWORD): Promise<void> {
  await page.getByRole("button", { name: "Unlock sync" }).click();
  await fillField(page, "Sync password", password);
}

export async function unlockSync(page: Page): Promise<void> {
  await enterSyncPassword(page);
  await getButton(page, "Unlock").click();
  await expect(page.getByText("Up to date")).toBeVisible();
}
