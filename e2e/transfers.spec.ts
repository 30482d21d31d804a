import { createHash, randomBytes } from "node:crypto";
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { getButton, getRow, selectMenuAction, swipeLeft } from "./support/gestures";
import { expect, test } from "./support/link-fixtures";
import { createFile, getJobRow, getPercent, readSharedFile, showTransfers, uploadFiles } from "./support/transfers";

const BACKUP_SIZE_BYTES = 50_000_000;

function getSha256(content) {
  return createHash("sha256").update(content).digest("hex");
}

test("acceptance check 4: a 50 MB download resumes from 40% after a long outage", async ({
  page,
  context,
  demoHost,
  link,
  linkedServer,
  openBrowser,
}) => {
  test.slow();
  const content = randomBytes(BACKUP_SIZE_BYTES);
  writeFileSync(`${demoHost.siteDirectory}/backup.tar.gz`, content);
  await page.clock.install();
  await openBrowser(linkedServer);
  const row = getJobRow(page, "backup.tar.gz");

  void link.failAfter("download", 0.45 * BACKUP_SIZE_BYTES, "stall");
  await selectMenuAction(getRow(page, "backup.tar.gz"), "Download");
  await showTransfers(page);
  await expect.poll(() => getPercent(row), { intervals: [100], timeout: 90_000 }).toBeGreaterThanOrEqual(40);
  await context.setOffline(true);
  link.refuse();
  await expect(row).toContainText("Waiting for network");

  // Each step is longer than the three retries together.
  for (let minuteCount = 0; minuteCount < 5; minuteCount += 1) {
    await page.clock.fastForward("01:00");
    await expect(row).toContainText("Waiting for network");
  }

  link.restore();
  // The second stall holds the resumed job on screen.
  void link.failAfter("download", 0.2 * BACKUP_SIZE_BYTES, "stall");
  await context.setOffline(false);
  await expect(row).toContainText(/resumed from 4\d%/);
  link.restore();

  await expect(row).toContainText("Done", { timeout: 90_000 });
  // A restart from offset 0 would have moved the first 40% twice.
  expect(link.getByteCount("download")).toBeLessThan(1.4 * BACKUP_SIZE_BYTES);
  expect(getSha256(await readSharedFile(row))).toBe(getSha256(content));
});

test("acceptance check 5: a finished download opens the share sheet and shows in Files", async ({
  page,
  demoHost,
  openBrowser,
}) => {
  const expectedFile = `hero.jpg (${statSync(`${demoHost.siteDirectory}/hero.jpg`).size} bytes)`;
  await openBrowser();
  await selectMenuAction(getRow(page, "hero.jpg"), "Download");
  await showTransfers(page);

  await getJobRow(page, "hero.jpg").filter({ hasText: "Done" }).click();
  const shareSheet = page.getByRole("dialog", { name: "Share sheet" });
  await expect(shareSheet).toContainText(expectedFile);
  await getButton(shareSheet, "Done").click();

  await getButton(page, "Open in Files: hero.jpg").click();
  await expect(page.getByRole("dialog", { name: "Files app" })).toContainText(expectedFile);
});

test("a paused download resumes after a restart of the app", async ({
  page,
  demoHost,
  link,
  linkedServer,
  openBrowser,
}) => {
  const content = randomBytes(4_000_000);
  writeFileSync(`${demoHost.siteDirectory}/backup.tar.gz`, content);
  await openBrowser(linkedServer);
  const row = getJobRow(page, "backup.tar.gz");
  void link.failAfter("download", content.length / 2, "stall");
  await selectMenuAction(getRow(page, "backup.tar.gz"), "Download");
  await showTransfers(page);
  await expect.poll(() => getPercent(row)).toBeGreaterThan(0);
  await getButton(page, "Pause: backup.tar.gz").click();
  await expect(row).toContainText("Paused");

  await page.reload();
  await getButton(page, "Resume: backup.tar.gz").click();

  await expect(row).toContainText("Done");
  expect(getSha256(await readSharedFile(row))).toBe(getSha256(content));
});

test("each conflicting upload follows its own answer", async ({ page, demoHost, openBrowser }) => {
  const readSiteFile = (name) => readFileSync(`${demoHost.siteDirectory}/${name}`, "utf8");
  const originalConfig = readSiteFile("nginx.conf");
  await openBrowser();

  await uploadFiles(page, "Files", createFile("nginx.conf", "new config"));
  await getButton(page.getByRole("alertdialog", { name: "nginx.conf already exists" }), "Skip").click();
  await uploadFiles(page, "Files", createFile("robots.txt", "new rules"));
  await getButton(page.getByRole("alertdialog", { name: "robots.txt already exists" }), "Replace").click();
  await showTransfers(page);

  await expect(getJobRow(page, "nginx.conf")).toContainText("Skipped");
  await expect(getJobRow(page, "robots.txt")).toContainText("Done");
  expect([readSiteFile("nginx.conf"), readSiteFile("robots.txt")]).toEqual([originalConfig, "new rules"]);
});

test("Keep both with Apply to all answers every conflict of an upload", async ({ page, demoHost, openBrowser }) => {
  await openBrowser();

  await uploadFiles(page, "Files", [createFile("nginx.conf", "new config"), createFile("robots.txt", "new rules")]);
  await page.getByRole("checkbox", { name: "Apply to all" }).click();
  await getButton(page, "Keep both").click();

  await expect(getRow(page, "nginx (1).conf")).toBeVisible();
  await expect(getRow(page, "robots (1).txt")).toBeVisible();
  expect(readFileSync(`${demoHost.siteDirectory}/robots (1).txt`, "utf8")).toBe("new rules");
});

test("a cancelled Replace keeps the old file and leaves no temporary one", async ({
  page,
  demoHost,
  link,
  linkedServer,
  openBrowser,
}) => {
  const originalNames = readdirSync(demoHost.siteDirectory);
  const originalImage = readFileSync(`${demoHost.siteDirectory}/hero.jpg`);
  await openBrowser(linkedServer);
  const stalled = link.failAfter("upload", 1_000_000, "stall");
  await uploadFiles(page, "Files", createFile("hero.jpg", randomBytes(3_000_000)));
  await getButton(page, "Replace").click();
  await showTransfers(page);
  await stalled;

  await swipeLeft(getJobRow(page, "hero.jpg"));
  await getButton(page, "Cancel").click();
  await getButton(page, "Cancel transfer").click();
  await expect(getJobRow(page, "hero.jpg")).toContainText("Cancelled");
  link.restore();
  await page.getByRole("tab", { name: "Servers" }).click();

  await expect.poll(() => readdirSync(demoHost.siteDirectory)).toEqual(originalNames);
  expect(readFileSync(`${demoHost.siteDirectory}/hero.jpg`)).toEqual(originalImage);
});

test("a directory uploads and downloads as one job each", async ({ page, stateDirectory, openBrowser }) => {
  mkdirSync(`${stateDirectory}/dist/pages`, { recursive: true });
  writeFileSync(`${stateDirectory}/dist/index.html`, "<h1>Hi</h1>");
  writeFileSync(`${stateDirectory}/dist/pages/[id].js`, "export {};");
  await openBrowser();

  await uploadFiles(page, "Folder", `${stateDirectory}/dist`);
  await expect(getButton(page, "Show transfers: 1 done")).toBeVisible();
  await selectMenuAction(getRow(page, "dist"), "Download");
  await showTransfers(page);

  await expect(getJobRow(page, "dist")).toHaveText([/Done.*2 files · 21 B/, /2 files · 21 B.*Done/]);
  await getButton(page, "Open in Files: dist").click();
  await expect(page.getByRole("dialog", { name: "Files app" })).toContainText("pages/[id].js (10 bytes)");
});
