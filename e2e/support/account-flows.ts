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

async function requestCode(page: Page): Promise<void> {
  await openTab(page, "Account");
  await getButton(page, "Sign in").click();
  await fillField(page, "Email", EMAIL);
  await getButton(page, "Send code").click();
}

/** Ends on the Account tab, where the other flows start. */
export async function signIn(page: Page, apiServer: ApiServer): Promise<void> {
  await requestCode(page);
  await fillField(page, "Six-digit code", await apiServer.waitForCode(EMAIL));
  await expect(getButton(page, "Sign out")).toBeVisible();
}

export async function buyPlan(page: Page, planName: "Personal" | "Pro"): Promise<void> {
  await getButton(page, "Plans and purchases").click();
  await getButton(page, `Buy ${planName}`).click();
  await expect(page.getByText(`${planName} is yours`)).toBeVisible();
  await getButton(page, "Close").click();
}

/** Returns the Recovery Key as it is displayed. */
export async function setUpSync(page: Page): Promise<string> {
  await page.getByRole("button", { name: "Set up sync" }).click();
  await fillField(page, "Sync password", SYNC_PASSWORD);
  await fillField(page, "Repeat password", SYNC_PASSWORD);
  await getButton(page, "Continue").click();
  const recoveryKey = await page.getByText(/^(\w{4}\s){7}\w{4}$/).innerText();
  await getButton(page, "I've saved it").click();
  await fillField(page, "Last group", recoveryKey.slice(-4));
  await getButton(page, "Turn on sync").click();
  await expect(page.getByText("Up to date")).toBeVisible();
  return recoveryKey;
}

export async function enterSyncPassword(page: Page, password = SYNC_PASSWORD): Promise<void> {
  await page.getByRole("button", { name: "Unlock sync" }).click();
  await fillField(page, "Sync password", password);
}

export async function unlockSync(page: Page, password = SYNC_PASSWORD): Promise<void> {
  await enterSyncPassword(page, password);
  await getButton(page, "Unlock").click();
  await expect(page.getByText("Up to date")).toBeVisible();
}
