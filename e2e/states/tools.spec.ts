import { writeFileSync } from "node:fs";
import { startDemoProcesses, stopDemoProcesses } from "@dev/demo-host/demo-processes";
import { expectAccessible } from "../support/accessibility";
import { test } from "../support/fixtures";
import { getButton, getRow } from "../support/gestures";
import { getCommandInput, getTerminal, openConsole, submitCommand } from "../support/terminal";

test("the Editor and the Console are accessible", async ({ page, openBrowser, demoHost }) => {
  await openBrowser();

  await test.step("unsaved text", async () => {
    await getRow(page, "nginx.conf").click();
    await getButton(page, "#").click();
    await page.getByText("Unsaved changes").waitFor();
    await expectAccessible(page);
  });
  await test.step("find and replace", async () => {
    await getButton(page, "Find").click();
    await page.getByRole("textbox", { name: "Find" }).fill("proxy_");
    await page.getByRole("switch", { name: "Replace" }).click();
    await page.getByText("1 of 2", { exact: true }).waitFor();
    await expectAccessible(page);
    await getButton(page, "Close find").click();
  });
  await test.step("conflict and differences", async () => {
    writeFileSync(`${demoHost.siteDirectory}/nginx.conf`, "# external\n".repeat(20));
    await getButton(page, "Save").click();
    await getButton(page, "Overwrite").waitFor();
    await expectAccessible(page);
    await getButton(page, "Show differences").click();
    await page.getByRole("heading", { name: "Differences" }).waitFor();
    await expectAccessible(page);
    await getButton(page, "Reload").click();
  });
  await test.step("menu", async () => {
    await getButton(page, "More").click();
    await getButton(page, "Reload from server").waitFor();
    await expectAccessible(page);
    await getButton(page, "Close").click();
    await getButton(page, "Back").click();
  });
  await test.step("console with a suggestion, and history", async () => {
    await openConsole(page);
    await submitCommand(page, "uptime");
    await getCommandInput(page).fill("up");
    await getButton(page, "Insert uptime").waitFor();
    await expectAccessible(page);
    await getButton(page, "History").click();
    await getButton(page, "Pin uptime").waitFor();
    await expectAccessible(page);
  });
});

test.describe("on a dark tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 }, colorScheme: "dark" });
  test.afterEach(({ demoHost }) => stopDemoProcesses(demoHost.homeDirectory));

  test("Processes is accessible", async ({ page, openBrowser, demoHost }) => {
    await openBrowser();

    await test.step("pm2 missing", async () => {
      await getButton(page, "Processes").click();
      await getButton(page, "Open Console").waitFor();
      await expectAccessible(page);
    });
    await test.step("list", async () => {
      await startDemoProcesses(demoHost.homeDirectory);
      await getButton(page, "Try again").click();
      await getButton(page, "Logs: shop").waitFor();
      await expectAccessible(page);
    });
    await test.step("logs", async () => {
      await getButton(page, "Logs: shop").click();
      await getTerminal(page).getByText("listening").waitFor();
      await expectAccessible(page);
      await getButton(page, "Back").click();
    });
    await test.step("start form with an error", async () => {
      await getButton(page, "Start a process").click();
      await getButton(page, "Start").click();
      await page.getByRole("alert").waitFor();
      await expectAccessible(page);
    });
  });
});
