import { checkState } from "../support/check-state";
import { answerAuthentication, enableAppLock, writeStoredItem } from "../support/device";
import { test } from "../support/fixtures";
import { getButton } from "../support/gestures";

test("the lock screen", async ({ page, openApp }) => {
  await openApp();
  await enableAppLock(page);
  await page.reload();
  await answerAuthentication(page, "Reject");
  await getButton(page, "Unlock").waitFor();
  await checkState(page, "shell-locked");
});

test("stored data that cannot be read", async ({ page, openApp }) => {
  await openApp();
  await writeStoredItem(page, "servers", "{ truncated");
  await page.goto("/");
  await page.getByText("Could not read your saved data").waitFor();
  await getButton(page, "Details").click();
  await checkState(page, "shell-startup-failure");
});
