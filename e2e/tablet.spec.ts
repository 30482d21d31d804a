import { getSftpSeedServer } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow } from "./support/gestures";
import { getTerminal, openConsole, submitCommand } from "./support/terminal";

const TABLET_VIEWPORT = { width: 1180, height: 820 };
const FOLDED_VIEWPORT = { width: 390, height: 844 };

test.use({ viewport: TABLET_VIEWPORT });

test.beforeEach(async ({ page, openApp, demoHost }) => {
  const production = getSftpSeedServer(demoHost);
  const assets = { ...production, settings: { ...production.settings, name: "CDN", initialPath: "bakery/assets" } };
  await openApp({ seedServers: [production, assets] });
  await getRow(page, "Production").click();
  await getButton(page, "Trust").click();
});

async function typeUnsavedText(page) {
  await getRow(page, "nginx.conf").click();
  await page.frameLocator("iframe").getByText("# Reverse proxy").click();
  await page.keyboard.type("unsaved");
  await expect(getButton(page, "Save")).toBeEnabled();
}

async function foldAndUnfold(page) {
  await page.setViewportSize(FOLDED_VIEWPORT);
  await expect(getRow(page, "CDN")).toBeHidden();
  await page.setViewportSize(TABLET_VIEWPORT);
  await expect(getRow(page, "CDN")).toBeVisible();
}

test("shows the servers to the left of the files", async ({ page }) => {
  const fileBox = await getRow(page, "nginx.conf").boundingBox();
  const serverBox = await getRow(page, "Production").boundingBox();

  expect(serverBox.x + serverBox.width).toBeLessThan(fileBox.x);
});

test("selecting another server replaces the right pane", async ({ page }) => {
  await getRow(page, "CDN").click();

  await expect(getRow(page, "site.css")).toBeVisible();
  await expect(getRow(page, "nginx.conf")).toBeHidden();
});

test("selecting another server asks about unsaved text first", async ({ page }) => {
  await typeUnsavedText(page);

  await getRow(page, "CDN").click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await page.keyboard.press("Escape");

  await expect(page.getByRole("heading", { name: "nginx.conf" })).toBeVisible();
});

test("folding keeps the directory", async ({ page }) => {
  await getRow(page, "logs").click();

  await foldAndUnfold(page);

  await expect(getRow(page, "access.log")).toBeVisible();
});

test("folding keeps unsaved text", async ({ page }) => {
  await typeUnsavedText(page);

  await foldAndUnfold(page);

  await expect(page.frameLocator("iframe").getByRole("textbox")).toContainText("unsaved");
});

test("folding keeps the shell", async ({ page }) => {
  await openConsole(page);
  await submitCommand(page, "RELEASE=v2");

  await foldAndUnfold(page);
  await submitCommand(page, "echo deploying $RELEASE");

  await expect(getTerminal(page)).toContainText("deploying v2");
});

test("folding keeps the search text", async ({ page }) => {
  await page.getByRole("searchbox").fill("CDN");

  await foldAndUnfold(page);

  await expect(page.getByRole("searchbox")).toHaveValue("CDN");
});

test("folding keeps a server's menu open", async ({ page }) => {
  await getButton(page, "Actions for CDN").click();

  await page.setViewportSize(FOLDED_VIEWPORT);
  await getButton(page, "Edit").click();

  await expect(page.getByRole("textbox", { name: "Name", exact: true })).toHaveValue("CDN");
});
