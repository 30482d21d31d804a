import { mkdirSync, rmSync, symlinkSync, truncateSync, writeFileSync } from "node:fs";
import { checkState } from "../support/check-state";
import { getButton, getRow, openRowMenu, selectMenuAction } from "../support/gestures";
import { expect, test } from "../support/link-fixtures";
import { changeSettings, DARK_TABLET, LONG_FILE_NAME, LONG_SERVER_NAME } from "../support/state-data";
import { createFile, getJobRow, getPercent, showTransfers, uploadFiles } from "../support/transfers";

const DAY_MS = 24 * 3_600_000;

function createSparseFile(path, sizeBytes) {
  writeFileSync(path, "");
  truncateSync(path, sizeBytes);
}

test("Transfers without a job", async ({ page, openApp }) => {
  await openApp();
  await page.getByRole("tab", { name: "Transfers" }).click();
  await page.getByText("No transfers yet").waitFor();
  await checkState(page, "transfers-empty");
});

test.describe("on a link too slow for a job to finish", () => {
  test.use({ linkShape: { bytesPerSecond: 4_000_000 } });

  test("unfinished jobs", async ({ page, context, openBrowser, demoHost, link, linkedServer }) => {
    for (const name of ["access.log", LONG_FILE_NAME, "error.log", "mail.log", "slow.log"]) {
      createSparseFile(`${demoHost.siteDirectory}/logs/${name}`, 200_000_000);
    }
    await openBrowser(linkedServer);
    await getRow(page, "logs").click();
    await selectMenuAction(getRow(page, "access.log"), "Select");
    await getButton(page, "Select all").click();
    await getButton(page, "Download").click();
    await page.getByText("5 transfers").waitFor();
    await checkState(page, "browser-transferring");

    await showTransfers(page);
    // A job shows where it resumed only from 1%.
    for (const name of [LONG_FILE_NAME, "error.log"]) {
      await expect.poll(() => getPercent(getJobRow(page, name))).toBeGreaterThan(0);
    }
    await getButton(page, "Pause: access.log").click();
    await getButton(page, "Resume: access.log").waitFor();
    await checkState(page, "transfers-running");

    await getButton(page, "More").click();
    await getButton(page, "Cancel all").waitFor();
    await checkState(page, "transfers-menu");

    await getButton(page, "Cancel all").click();
    await getButton(page, "Keep").waitFor();
    await checkState(page, "transfers-cancel");

    await getButton(page, "Keep").click();
    link.stall();
    await getJobRow(page, "error.log").getByText("Stalled").waitFor();
    await checkState(page, "transfers-stalled");

    await context.setOffline(true);
    link.refuse();
    await getJobRow(page, "error.log").getByText("Waiting for network").waitFor();
    await checkState(page, "transfers-offline");

    truncateSync(`${demoHost.siteDirectory}/logs/error.log`, 150_000_000);
    link.restore();
    await context.setOffline(false);
    await getJobRow(page, "error.log").getByText("Started over").waitFor();
    await getJobRow(page, LONG_FILE_NAME).getByText("resumed from").waitFor();
    await checkState(page, "transfers-resumed");

    await page.getByRole("radio", { name: "Failed" }).click();
    await page.getByText("Nothing has failed").waitFor();
    await checkState(page, "transfers-no-match");
  });
});

test("a directory that merges, except for one file", async ({ page, openBrowser, demoHost, stateDirectory }) => {
  mkdirSync(`${stateDirectory}/assets`);
  writeFileSync(`${stateDirectory}/assets/print.css`, "body {}");
  writeFileSync(`${stateDirectory}/assets/${LONG_FILE_NAME}`, "content");
  mkdirSync(`${demoHost.siteDirectory}/assets/${LONG_FILE_NAME}`);
  await openBrowser();
  await uploadFiles(page, "Folder", `${stateDirectory}/assets`);
  await getButton(page, "Replace").waitFor();
  await checkState(page, "transfers-conflict-directory");

  await getButton(page, "Replace").click();
  await showTransfers(page);
  await getJobRow(page, "assets").filter({ hasText: "1 file failed" }).click();
  await page.getByText(LONG_FILE_NAME, { exact: true }).waitFor();
  await checkState(page, "transfers-failed-files");
});

test("duplicated directories, on the next day", async ({ page, openBrowser, demoHost }) => {
  symlinkSync("v2", `${demoHost.siteDirectory}/releases/latest`);
  await openBrowser();
  await selectMenuAction(getRow(page, "assets"), "Duplicate");
  await getButton(page, "Show transfers: 1 done").waitFor();
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await selectMenuAction(getRow(page, "releases"), "Duplicate");
  await getButton(page, "Show transfers: 1 failed").click();
  await page.getByText("Earlier").waitFor();
  await checkState(page, "transfers-duplicates");
});

test("a job that waits for its next attempt", async ({ page, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  link.refuse();
  await selectMenuAction(getRow(page, "hero.jpg"), "Download");
  await showTransfers(page);
  await getJobRow(page, "hero.jpg").getByText("Trying again shortly").waitFor();
  await checkState(page, "transfers-retrying");
});

test.describe("on a dark tablet", () => {
  test.use(DARK_TABLET);

  test("conflicts, and finished and failed jobs", async ({ page, openBrowser, demoHost, linkedServer }) => {
    writeFileSync(`${demoHost.siteDirectory}/${LONG_FILE_NAME}`, "old content");
    await openBrowser(changeSettings(linkedServer, { name: LONG_SERVER_NAME }));
    await uploadFiles(page, "Files", createFile("logs", "content"));
    await getButton(page, "Skip").waitFor();
    await checkState(page, "transfers-conflict-type");

    await getButton(page, "Skip").click();
    await uploadFiles(page, "Files", [createFile(LONG_FILE_NAME, "content"), createFile("robots.txt", "content")]);
    await page.getByRole("checkbox", { name: "Apply to all" }).click();
    await checkState(page, "transfers-conflict");

    await getButton(page, "Replace").click();
    await getButton(page, "Show transfers: 2 done").waitFor();
    await selectMenuAction(getRow(page, "nginx.conf"), "Download");
    await openRowMenu(getRow(page, "hero.jpg"));
    rmSync(`${demoHost.siteDirectory}/hero.jpg`);
    await getButton(page, "Download").click();
    await showTransfers(page);
    await getJobRow(page, "hero.jpg").getByText("was not found").waitFor();
    await getButton(page, "Open in Files: nginx.conf").waitFor();
    await checkState(page, "transfers-finished");

    await getJobRow(page, "hero.jpg").click();
    await getButton(page, "Retry").waitFor();
    await checkState(page, "transfers-failed-job");

    await getButton(page, "Cancel transfer").click();
    await getJobRow(page, "hero.jpg").getByText("Cancelled").waitFor();
    await checkState(page, "transfers-cancelled");

    await openRowMenu(getJobRow(page, "nginx.conf"));
    await checkState(page, "transfers-download-menu");

    await getButton(page, "Delete from this device").click();
    await page.getByRole("alertdialog").waitFor();
    await checkState(page, "transfers-delete-download");
  });
});
