import { rmSync } from "node:fs";
import { getFtpSeedServer, getSftpSeedServer } from "@dev/demo-host/demo-host";
import { expectAccessible } from "../support/accessibility";
import { checkState } from "../support/check-state";
import { expect, test } from "../support/fixtures";
import { getButton, getRow, openRowMenu, selectMenuAction } from "../support/gestures";
import { createFileZillaXml, pickFile } from "../support/import-files";
import { createFile, getJobRow, showTransfers, uploadFiles } from "../support/transfers";

test("the server editor, Import and Backup are accessible", async ({ page, openApp }) => {
  await openApp();
  await expectAccessible(page);

  await test.step("server editor with errors", async () => {
    await getButton(page, "Add").click();
    await getButton(page, "Initial path, group and more").click();
    await getButton(page, "Save").click();
    await page.getByText("Enter your username").waitFor();
    await expectAccessible(page);
    await getButton(page, "Close").click();
  });
  await test.step("import", async () => {
    await getButton(page, "Import from another app").click();
    await expectAccessible(page);
    const sites = ["Bakery", "Florist", "Garage"].map((name) => ({ name, host: `${name}.example`, port: 22 }));
    await pickFile(page, "Choose files", "sitemanager.xml", createFileZillaXml(sites));
    await getButton(page, "Import 3 servers").waitFor();
    await expectAccessible(page);
    await getButton(page, "Import 3 servers").click();
  });
  await test.step("backup", async () => {
    await getButton(page, "More").click();
    await getButton(page, "Back up to a file").click();
    await page.getByText("Imported 3 servers").waitFor({ state: "hidden" });
    await expectAccessible(page);
  });
});

test("the Browser and its overlays are accessible", async ({ page, openBrowser }) => {
  await openBrowser();
  await checkState(page, "browser");

  await test.step("menu and permissions", async () => {
    await openRowMenu(getRow(page, "nginx.conf"));
    await checkState(page, "browser-entry-menu");
    await getButton(page, "Permissions").click();
    await expectAccessible(page);
    await getButton(page, "Cancel").click();
  });
  await test.step("selection and move", async () => {
    await selectMenuAction(getRow(page, "nginx.conf"), "Select");
    await expectAccessible(page);
    await getButton(page, "Move").click();
    await getButton(page, "assets").waitFor();
    await expectAccessible(page);
  });
});

test.describe("on a dark tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 }, colorScheme: "dark" });

  test("Servers, the login prompts and Transfers are accessible", async ({ page, openApp, demoHost }) => {
    const settings = { ...getSftpSeedServer(demoHost).settings, authMethod: "password" };
    await openApp({ seedServers: [{ settings, credential: {} }, getFtpSeedServer(demoHost)] });
    await expectAccessible(page);

    await test.step("password and host key", async () => {
      await getRow(page, "Production").click();
      await page.getByRole("textbox", { name: "Password" }).fill(demoHost.password);
      await expectAccessible(page);
      await getButton(page, "Log in").click();
      await getButton(page, "Trust").waitFor();
      await expectAccessible(page);
      await getButton(page, "Trust").click();
    });
    await test.step("name conflict", async () => {
      await uploadFiles(page, "Files", createFile("robots.txt", "User-agent: *"));
      await getButton(page, "Replace").waitFor();
      await expectAccessible(page);
      await getButton(page, "Replace").click();
    });
    await test.step("finished and failed jobs", async () => {
      await openRowMenu(getRow(page, "hero.jpg"));
      rmSync(`${demoHost.siteDirectory}/hero.jpg`);
      await getButton(page, "Download").click();
      await showTransfers(page);
      await getJobRow(page, "hero.jpg").getByText("was not found").waitFor();
      await expectAccessible(page);
    });
  });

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
