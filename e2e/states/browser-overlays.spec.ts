import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { getButton, getRow, openRowMenu, selectMenuAction } from "../support/gestures";
import { holdLink } from "../support/hold-link";
import { test } from "../support/link-fixtures";
import { changeSettings, LONG_DIRECTORY_NAME, LONG_FILE_NAME } from "../support/state-data";

test.beforeEach(async ({ openBrowser, demoHost, linkedServer }) => {
  mkdirSync(`${demoHost.siteDirectory}/${LONG_DIRECTORY_NAME}`);
  writeFileSync(`${demoHost.siteDirectory}/${LONG_FILE_NAME}`, Buffer.alloc(1_234_567));
  writeFileSync(`${demoHost.siteDirectory}/damaged.png`, "not an image");
  await openBrowser(changeSettings(linkedServer, { bookmarks: ["/etc/nginx", `/var/www/${LONG_DIRECTORY_NAME}`] }));
});

test("the sheets and dialogs of a directory", async ({ page }) => {
  await getButton(page, "Sort").click();
  await page.getByRole("switch", { name: "Descending" }).waitFor();
  await checkState(page, "browser-sort");

  await getButton(page, "Close").click();
  await getButton(page, "Upload").click();
  await getButton(page, "Files").waitFor();
  await checkState(page, "browser-upload-menu");

  await getButton(page, "Close").click();
  await getButton(page, "More").click();
  await getButton(page, "New file").waitFor();
  await checkState(page, "browser-directory-menu");

  await getButton(page, "New file").click();
  await getButton(page, "Create").waitFor();
  await checkState(page, "browser-new-file");

  await getButton(page, "Cancel").click();
  await getButton(page, "bakery").click();
  await fillField(page, "Path", "missing");
  await getButton(page, "Go").click();
  await page.getByText("was not found").waitFor();
  await checkState(page, "browser-go-to-failed");
});

test("the sheets and dialogs of a file", async ({ page }) => {
  const row = getRow(page, LONG_FILE_NAME);
  await openRowMenu(row);
  await checkState(page, "browser-entry-menu");

  await getButton(page, "Details").click();
  await page.getByText("Owner and group").waitFor();
  await checkState(page, "browser-details");

  await getButton(page.getByRole("dialog", { name: "Details" }), "Close").click();
  await selectMenuAction(row, "Permissions");
  await page.getByRole("alertdialog").waitFor();
  await checkState(page, "browser-permissions");

  await fillField(page, "Octal", "98");
  await page.getByText("Enter 3 or 4 digits").waitFor();
  await checkState(page, "browser-permissions-invalid");

  await getButton(page, "Cancel").click();
  await selectMenuAction(row, "Rename");
  await page.getByRole("alertdialog").waitFor();
  await checkState(page, "browser-rename");

  await getButton(page, "Cancel").click();
  await selectMenuAction(row, "Delete");
  await page.getByRole("alertdialog").waitFor();
  await checkState(page, "browser-delete");
});

test("moving a file", async ({ page, demoHost, link }) => {
  writeFileSync(`${demoHost.siteDirectory}/assets/${LONG_FILE_NAME}`, "");
  await selectMenuAction(getRow(page, LONG_FILE_NAME), "Select");
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  await getButton(page, "Move").click();
  await getButton(page, "assets").waitFor();
  await checkState(page, "browser-move");

  await getButton(page, "assets").click();
  await page.getByText("No folders in here").waitFor();
  await checkState(page, "browser-move-empty");

  await getButton(page, "Move here").click();
  await getButton(page, "OK").waitFor();
  await checkState(page, "browser-move-failed");

  await getButton(page, "OK").click();
  holdLink(link);
  await selectMenuAction(getRow(page, LONG_FILE_NAME), "Duplicate");
  await page.getByText("Duplicating…").waitFor();
  await checkState(page, "browser-operation-pending");
});

test("the image preview", async ({ page, demoHost, link }) => {
  await getRow(page, "hero.jpg").click();
  await page.getByRole("img", { name: "hero.jpg" }).waitFor();
  await checkState(page, "browser-preview");

  await getButton(page, "Close").click();
  await getRow(page, "damaged.png").click();
  await page.getByText("This image cannot be shown").waitFor();
  await checkState(page, "browser-preview-undecodable");

  await getButton(page, "Close").click();
  rmSync(`${demoHost.siteDirectory}/damaged.png`);
  await getRow(page, "damaged.png").click();
  await page.getByText("was not found").waitFor();
  await checkState(page, "browser-preview-failed");

  await getButton(page, "Close").click();
  holdLink(link);
  await getRow(page, "hero.jpg").click();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await checkState(page, "browser-preview-loading");
});
