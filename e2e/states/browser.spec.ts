import { mkdirSync, symlinkSync, writeFileSync } from "node:fs";
import { checkState } from "../support/check-state";
import { test } from "../support/ftp-fixtures";
import { getButton, getRow, selectMenuAction, swipeLeft } from "../support/gestures";
import { holdLink } from "../support/hold-link";
import {
  changeSettings,
  createSeedServer,
  LONG_DIRECTORY_NAME,
  LONG_FILE_NAME,
  LONG_SERVER_NAME,
} from "../support/state-data";

test("a directory that is swiped, selected and filtered", async ({ page, openBrowser }) => {
  await openBrowser();
  await checkState(page, "browser");

  await selectMenuAction(getRow(page, "nginx.conf"), "Select");
  await page.getByText("assets", { exact: true }).click();
  await page.getByRole("heading", { name: "2 selected" }).waitFor();
  await checkState(page, "browser-selection");

  await getButton(page, "Close").click();
  await swipeLeft(getRow(page, "logs"));
  await getButton(page, "Rename").hover();
  await checkState(page, "browser-swiped");

  await getButton(page, "Filter by name").click();
  await page.getByRole("searchbox", { name: "Filter by name" }).fill("wp-config");
  await page.getByText("Nothing to show").waitFor();
  await checkState(page, "browser-no-match");
});

test("long names, and an empty and a loading directory", async ({
  page,
  openBrowser,
  demoHost,
  link,
  linkedServer,
}) => {
  mkdirSync(`${demoHost.siteDirectory}/${LONG_DIRECTORY_NAME}`);
  writeFileSync(`${demoHost.siteDirectory}/${LONG_FILE_NAME}`, "");
  symlinkSync(`/srv/${LONG_DIRECTORY_NAME}`, `${demoHost.siteDirectory}/archive`);
  await openBrowser(changeSettings(linkedServer, { name: LONG_SERVER_NAME }));
  await page.getByText("broken link").waitFor();
  await checkState(page, "browser-long-names");

  await getRow(page, LONG_DIRECTORY_NAME).click();
  await page.getByText("This folder is empty").waitFor();
  await checkState(page, "browser-empty");

  await getButton(page, "Back").click();
  holdLink(link);
  await getRow(page, "releases").click();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await checkState(page, "browser-loading");
});

test("a lost connection without and with cached rows", async ({ page, context, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  // The request fails first, because Chromium's offline mode also holds the preview's RPC socket.
  link.refuse();
  await getRow(page, "releases").click();
  await getButton(page, "Try again").waitFor();
  await context.setOffline(true);
  await page.getByRole("heading", { name: "offline" }).waitFor();
  await checkState(page, "browser-offline");

  await context.setOffline(false);
  await getButton(page, "Back").click();
  await page.getByText("This list may be out of date").waitFor();
  await checkState(page, "browser-unreachable-cached");

  await context.setOffline(true);
  await page.getByText(/You.re offline/).waitFor();
  await checkState(page, "browser-offline-cached");
});

test("a directory that the server denies", async ({ page, openApp, scriptedFtpServer }) => {
  scriptedFtpServer.handlers.CWD = () => "250 OK";
  scriptedFtpServer.handlers.LIST = () => "530 Permission denied";
  const initialPath = `/var/www/${LONG_DIRECTORY_NAME}`;
  await openApp({ seedServers: [createSeedServer({ protocol: "ftp", port: scriptedFtpServer.port, initialPath })] });
  await getRow(page, "Production").click();
  await page.getByRole("heading", { name: "Permission denied" }).waitFor();
  await checkState(page, "browser-denied");
});
