import { answerAuthentication, enableAppLock, setVisibility } from "./support/device";
import { expect, test } from "./support/fixtures";
import { getButton, getRow, selectMenuAction } from "./support/gestures";

test.beforeEach(async ({ page, openBrowser }) => {
  await openBrowser();
  await getButton(page, "Back").click();
  await enableAppLock(page);
});

test("the app starts locked and opens only after authentication", async ({ page }) => {
  await page.reload();
  await answerAuthentication(page, "Reject");
  await expect(page.getByRole("tablist")).toBeHidden();

  await getButton(page, "Unlock").click();
  await answerAuthentication(page, "Authenticate");

  await expect(page.getByRole("tablist")).toBeVisible();
});

test("an open dialog takes no keys while the app is locked, and keeps its text", async ({ page }) => {
  const nameField = page.getByRole("alertdialog").getByRole("textbox");
  await page.getByRole("tab", { name: "Servers" }).click();
  await getRow(page, "Production").click();
  await selectMenuAction(getRow(page, "robots.txt"), "Rename");
  await nameField.fill("humans.txt");

  await setVisibility(page, "hidden");
  await expect(nameField).toBeHidden();
  await page.keyboard.type("intruder");
  await setVisibility(page, "visible");
  await answerAuthentication(page, "Authenticate");

  await expect(nameField).toHaveValue("humans.txt");
});
