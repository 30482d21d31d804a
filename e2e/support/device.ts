import { expect, type Page } from "@playwright/test";
import { getButton } from "./gestures";

/** Sends the app to the background, or returns it to the foreground. */
export function setVisibility(page: Page, visibilityState: DocumentVisibilityState): Promise<void> {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

export function answerAuthentication(page: Page, answer: "Authenticate" | "Reject"): Promise<void> {
  return getButton(page.getByRole("dialog", { name: "Device authentication" }), answer).click();
}

/** Ends on the Account tab. */
export async function enableAppLock(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Account" }).click();
  await page.getByRole("switch", { name: "App lock" }).click();
  await answerAuthentication(page, "Authenticate");
  await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
}

/** Replaces an item of the device's storage. The app reads it at its next start. */
export async function writeStoredItem(page: Page, key: string, value: string): Promise<void> {
  await page.evaluate(
    (item) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open("storage");
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction("items", "readwrite");
          transaction.objectStore("items").put(item.value, item.key);
          transaction.oncomplete = resolve;
          transaction.onerror = reject;
        };
      }),
    { key, value },
  );
}
