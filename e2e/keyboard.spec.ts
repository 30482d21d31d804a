import { getSftpSeedServer } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow } from "./support/gestures";
import { DARK_TABLET } from "./support/state-data";

test.describe("on a tablet", () => {
  test.use(DARK_TABLET);

  test("a row's menu opens and closes from the keyboard", async ({ page, openApp, demoHost }) => {
    await openApp({ seedServers: [getSftpSeedServer(demoHost)] });

    await getButton(page, "Actions for Production").press("Enter");
    await getButton(page, "Duplicate").waitFor();
    await page.keyboard.press("Tab");
    await expect(getButton(page, "Close")).toBeFocused();
    await page.keyboard.press("Escape");

    await expect(page.getByRole("dialog")).toBeHidden();
  });
});

test("Return moves through the server editor and saves in its last field", async ({ page, openApp }) => {
  const values = { Name: "Bakery", Host: "bakery.example", Username: "deploy", Password: "secret" };
  await openApp();
  await getButton(page, "Add").click();
  await page.getByRole("textbox", { name: "Name", exact: true }).focus();

  for (const [name, value] of Object.entries(values)) {
    await expect(page.getByRole("textbox", { name, exact: true })).toBeFocused();
    await page.keyboard.type(`${value}\n`);
  }

  await expect(getRow(page, "Bakery")).toContainText("deploy@bakery.example");
});
