import { chmodSync, copyFileSync, rmSync, writeFileSync } from "node:fs";
import { getFtpSeedServer } from "@dev/demo-host/demo-host";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { getButton, getRow, selectMenuAction } from "../support/gestures";
import { holdLink } from "../support/hold-link";
import { test } from "../support/link-fixtures";

const LONG_NAME = "www.boulangerie-patisserie-du-vieux-port.example.production-with-redirects.conf";
const LOG_LINE = '203.0.113.7 - - [09/Jan/2027:09:41:07 +0000] "GET /sourdough HTTP/1.1" 200 5120\n';

function waitForContent(page) {
  return page.getByText("Ln 1, Col 1").waitFor();
}

/** Opens the file and types a "#" at its start. */
async function editFile(page, name = "nginx.conf") {
  await getRow(page, name).click();
  await getButton(page, "#").click();
  await page.getByText("Unsaved changes", { exact: true }).waitFor();
}

test("editing and saving", async ({ page, openBrowser }) => {
  await openBrowser();
  await editFile(page);
  await checkState(page, "editor-unsaved");

  await getButton(page, "Save").click();
  await page.getByText("Saved", { exact: true }).waitFor();
  await checkState(page, "editor-saved");

  await getButton(page, "More").click();
  await getButton(page, "Reload from server").waitFor();
  await checkState(page, "editor-menu");
});

test("finding text and going to a line", async ({ page, openBrowser }) => {
  await openBrowser();
  await getRow(page, "nginx.conf").click();
  await getButton(page, "Find").click();
  await fillField(page, "Find", "fastcgi_pass");
  await page.getByText("No matches").waitFor();
  await checkState(page, "editor-find-no-matches");

  await page.getByRole("switch", { name: "Regular expression" }).click();
  await fillField(page, "Find", "proxy_(");
  await page.getByText("Invalid pattern").waitFor();
  await checkState(page, "editor-find-invalid");

  await fillField(page, "Find", "proxy_");
  await page.getByRole("switch", { name: "Replace" }).click();
  await page.getByText("1 of 2", { exact: true }).waitFor();
  await checkState(page, "editor-replace");

  await page.getByRole("button", { name: "Go to line" }).click();
  await fillField(page, "Line number", "999");
  await page.getByRole("alert").waitFor();
  await checkState(page, "editor-go-to-line");
});

test("a file that does not load", async ({ page, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  holdLink(link);
  await getRow(page, "nginx.conf").click();
  await page.frameLocator("iframe").locator(".cm-editor").waitFor({ state: "attached" });
  await checkState(page, "editor-loading");

  link.refuse();
  await getButton(page, "Try again").waitFor();
  await checkState(page, "editor-load-failed");
});

test("a save that fails", async ({ page, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  await editFile(page);
  holdLink(link);
  await getButton(page, "Save").click();
  await page.getByText("Saving", { exact: true }).waitFor();
  await checkState(page, "editor-saving");

  link.refuse();
  await page.getByText("Your changes are still in the Editor.").waitFor();
  await checkState(page, "editor-save-failed");
});

test("a file that changes on the server", async ({ page, openBrowser, demoHost }) => {
  const path = `${demoHost.siteDirectory}/nginx.conf`;
  await openBrowser();
  await editFile(page);

  rmSync(path);
  await getButton(page, "Save").click();
  await getButton(page, "Create it again").waitFor();
  await checkState(page, "editor-conflict-deleted");
  await getButton(page, "Cancel").click();

  writeFileSync(path, `# ${LOG_LINE}upstream shop {\n  server 127.0.0.1:4000;\n}\n`);
  await getButton(page, "Save").click();
  await getButton(page, "Overwrite").waitFor();
  await checkState(page, "editor-conflict");

  await getButton(page, "Show differences").click();
  await page.getByRole("heading", { name: "Differences" }).waitFor();
  await checkState(page, "editor-differences");
  await getButton(page, "Close").click();
  await getButton(page, "Cancel").click();

  writeFileSync(path, LOG_LINE.repeat(2_000));
  await getButton(page, "Save").click();
  await getButton(page, "Show differences").click();
  await page.getByText("Too many differences to show").waitFor();
  await checkState(page, "editor-too-many-differences");
});

test("the draft of a file with a long name", async ({ page, openBrowser, demoHost }) => {
  copyFileSync(`${demoHost.siteDirectory}/nginx.conf`, `${demoHost.siteDirectory}/${LONG_NAME}`);
  await openBrowser();
  await editFile(page, LONG_NAME);
  await getButton(page, "Back").click();
  await getButton(page, "Keep as a draft").waitFor();
  await checkState(page, "editor-leave");

  await getButton(page, "Keep as a draft").click();
  await getRow(page, "nginx.conf").waitFor();
  await getButton(page, "Back").click();
  await page.getByRole("button", { name: "Unsaved changes in" }).waitFor();
  await checkState(page, "editor-draft-reminder");

  await page.getByRole("button", { name: "Unsaved changes in" }).click();
  await getButton(page, "Restore changes").waitFor();
  await waitForContent(page);
  await checkState(page, "editor-draft");
});

test("long names, long lines and bytes that are not UTF-8", async ({ page, openBrowser, demoHost }) => {
  writeFileSync(`${demoHost.siteDirectory}/${LONG_NAME}`, `# Caf\xe9\r\n# ${LOG_LINE}server {\n}\n`, "latin1");
  await openBrowser();
  await editFile(page, LONG_NAME);
  await checkState(page, "editor-long-names");
});

test("files that are too large or binary", async ({ page, openBrowser, demoHost }) => {
  writeFileSync(`${demoHost.siteDirectory}/access.log`, LOG_LINE.repeat(40_000));
  await openBrowser();
  await selectMenuAction(getRow(page, "access.log"), "Open in editor");
  await getButton(page, "More").waitFor();
  await getButton(page, "Jump to end").waitFor();
  await checkState(page, "editor-large-file");

  await getButton(page, "Back").click();
  await selectMenuAction(getRow(page, "hero.jpg"), "Open in editor");
  await page.getByText("Hex", { exact: true }).waitFor();
  await checkState(page, "editor-hex");
});

test("a file that the server lists as read-only", async ({ page, openBrowser, demoHost }) => {
  chmodSync(`${demoHost.siteDirectory}/nginx.conf`, 0o444);
  await openBrowser(getFtpSeedServer(demoHost));
  await getRow(page, "nginx.conf").click();
  await getButton(page, "Edit anyway").waitFor();
  await waitForContent(page);
  await checkState(page, "editor-read-only");
});
