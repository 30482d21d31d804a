import { startDemoProcesses, stopDemoProcesses } from "@dev/demo-host/demo-processes";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/gestures";
import { getCommandInput, getTerminal } from "./support/terminal";

const getCard = (page, name) => page.getByRole("group", { name, exact: true });

test.beforeEach(async ({ page, demoHost, openBrowser }) => {
  await startDemoProcesses(demoHost.homeDirectory);
  await openBrowser();
  await getButton(page, "Processes").click();
  await expect(getCard(page, "shop")).toContainText("Online");
});

test.afterEach(({ demoHost }) => stopDemoProcesses(demoHost.homeDirectory));

test("acceptance 8: Restart increases the restart count of an online process", async ({ page }) => {
  await expect(getCard(page, "shop").getByLabel("Restarts: 0")).toBeVisible();

  await getButton(page, "Restart: shop").click();

  await expect(getCard(page, "shop").getByLabel("Restarts: 1")).toBeVisible();
});

test("takes a process from the Start form through Stop to Delete", async ({ page }) => {
  await getButton(page, "Start a process").click();
  await page.getByLabel("Script path").fill("server.js");
  await page.getByLabel("Name", { exact: true }).fill("preview");
  await getButton(page, "Start").click();
  await expect(getCard(page, "preview")).toContainText("Online");

  await getButton(page, "Stop: preview").click();
  await getButton(page.getByRole("alertdialog"), "Stop").click();
  await expect(getCard(page, "preview")).toContainText("Stopped");

  await getButton(page, "More: preview").click();
  await getButton(page, "Delete").click();
  await getButton(page.getByRole("alertdialog"), "Delete").click();
  await expect(getCard(page, "shop")).toBeVisible();
  await expect(getCard(page, "preview")).toBeHidden();
});

test("shows earlier log lines and follows new ones", async ({ page }) => {
  await getButton(page, "Logs: shop").click();
  const listeningRow = getTerminal(page).locator("> div", { hasText: "Shop listening on port" });
  const [port] = /\d+/.exec(await listeningRow.textContent());

  // pm2 subscribes to new lines only after it has printed the earlier ones.
  await expect(async () => {
    await page.request.get(`http://127.0.0.1:${port}/sourdough`);
    expect(await getTerminal(page).textContent()).toContain("GET /sourdough");
  }).toPass();
});

test("explains pm2 startup after saving the list", async ({ page }) => {
  await page.getByRole("button", { name: "Keep after reboot" }).click();

  await getButton(page.getByRole("alertdialog"), "Open Console").click();

  await expect(getCommandInput(page)).toHaveValue("pm2 startup");
});
