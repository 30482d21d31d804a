import { existsSync, mkdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { startDemoHost } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow, selectMenuAction, swipeLeft } from "./support/gestures";

test.beforeEach(({ openBrowser }) => openBrowser());

async function selectDirectoryAction(page, actionName) {
  await getButton(page, "More").click();
  await getButton(page.getByRole("dialog"), actionName).click();
}

async function submitDialog(page, text, buttonName) {
  await page.getByRole("alertdialog").getByRole("textbox").fill(text);
  await getButton(page.getByRole("alertdialog"), buttonName).click();
}

async function addDirectories(page, demoHost, directoryCount) {
  for (let index = 1; index <= directoryCount; index += 1) mkdirSync(`${demoHost.siteDirectory}/site-${index}`);
  await selectDirectoryAction(page, "Refresh");
  await getRow(page, "site-1").hover();
}

/** Scrolls to the end of the list, which can grow, until the row `title` is there. */
async function scrollToRow(page, title) {
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    expect(await getRow(page, title).isVisible()).toBe(true);
  }).toPass();
}

test("acceptance check 3: a renamed file has its new name after a refresh", async ({ page }) => {
  await swipeLeft(getRow(page, "robots.txt"));
  await getButton(page, "Rename").click();
  await submitDialog(page, "humans.txt", "Rename");
  await selectDirectoryAction(page, "Refresh");

  await expect(getRow(page, "humans.txt")).toBeVisible();
  await expect(getRow(page, "robots.txt")).toBeHidden();
});

test("acceptance check 3: a non-empty directory is deleted only after confirmation", async ({ page, demoHost }) => {
  await selectMenuAction(getRow(page, "releases"), "Delete");
  await expect(page.getByRole("alertdialog")).toContainText("Everything inside is deleted too.");
  expect(existsSync(`${demoHost.siteDirectory}/releases/v2/index.html`)).toBe(true);

  await getButton(page.getByRole("alertdialog"), "Delete").click();

  await expect(page.getByText("Deleted", { exact: true })).toBeVisible();
  await expect(getRow(page, "releases")).toBeHidden();
  expect(existsSync(`${demoHost.siteDirectory}/releases`)).toBe(false);
});

test("renaming onto an existing name overwrites nothing", async ({ page, demoHost }) => {
  await selectMenuAction(getRow(page, "robots.txt"), "Rename");
  await submitDialog(page, "nginx.conf", "Rename");

  await expect(page.getByRole("alertdialog")).toContainText("nginx.conf already exists");
  expect(readFileSync(`${demoHost.siteDirectory}/nginx.conf`, "utf8")).toContain("upstream shop");
});

test("a link to a directory shows its target and opens", async ({ page }) => {
  await expect(getRow(page, "current")).toContainText("→ releases/v2");

  await getRow(page, "current").click();

  await expect(getRow(page, "index.html")).toBeVisible();
});

test("selected files move to a picked directory", async ({ page, demoHost }) => {
  await selectMenuAction(getRow(page, "robots.txt"), "Select");
  await page.getByRole("checkbox", { name: "hero.jpg" }).click();
  await getButton(page, "Move").click();
  await getButton(page.getByRole("dialog"), "assets").click();
  await getButton(page, "Move here").click();

  await expect(page.getByText("Moved", { exact: true })).toBeVisible();
  expect(existsSync(`${demoHost.siteDirectory}/assets/robots.txt`)).toBe(true);
  expect(existsSync(`${demoHost.siteDirectory}/assets/hero.jpg`)).toBe(true);
});

test("a permission checkbox changes the mode on the server", async ({ page, demoHost }) => {
  await selectMenuAction(getRow(page, "server.js"), "Permissions");
  await page.getByLabel("Octal").fill("640");
  await page.getByRole("checkbox", { name: "Owner: Execute" }).click();
  await getButton(page, "Save").click();

  await expect(getRow(page, "server.js")).toContainText("rwxr-----");
  expect(statSync(`${demoHost.siteDirectory}/server.js`).mode & 0o777).toBe(0o740);
});

test("deleting a name that is not UTF-8 leaves the name that looks the same", async ({ page, demoHost }) => {
  const latin1Path = Buffer.from(`${demoHost.siteDirectory}/caf\xe9`, "latin1");
  writeFileSync(latin1Path, "1");
  writeFileSync(`${demoHost.siteDirectory}/caf\ufffd`, "22");
  await selectDirectoryAction(page, "Refresh");

  await selectMenuAction(getRow(page, "caf\ufffd").filter({ hasText: "1 B" }), "Delete");
  await getButton(page.getByRole("alertdialog"), "Delete").click();

  await expect.poll(() => existsSync(latin1Path)).toBe(false);
  expect(existsSync(`${demoHost.siteDirectory}/caf\ufffd`)).toBe(true);
});

test("a duplicated directory holds the same files", async ({ page, demoHost }) => {
  await selectMenuAction(getRow(page, "assets"), "Duplicate");
  await getButton(page, "Show transfers: 1 done").waitFor();

  expect(readFileSync(`${demoHost.siteDirectory}/assets (1)/site.css`)).toEqual(
    readFileSync(`${demoHost.siteDirectory}/assets/site.css`),
  );
});

test("an image opens in a preview", async ({ page }) => {
  await getRow(page, "hero.jpg").click();

  await expect(page.getByRole("img", { name: "hero.jpg" })).toHaveJSProperty("naturalWidth", 1200);
});

test("browsing continues after the server dropped the connection", async ({ page, demoHost, stateDirectory }) => {
  await demoHost.stop();
  const restartedHost = await startDemoHost(stateDirectory, { sshPort: demoHost.sshPort });

  await getRow(page, "assets").click();

  await expect(getRow(page, "site.css")).toBeVisible();
  await restartedHost.stop();
});

test("swiping a row closes the row that was open", async ({ page }) => {
  await swipeLeft(getRow(page, "robots.txt"));

  await swipeLeft(getRow(page, "nginx.conf"));

  await expect(getButton(page, "Rename")).toHaveCount(1);
});

test("tapping a swiped row closes it without opening the file", async ({ page }) => {
  const { y, height } = await getRow(page, "robots.txt").boundingBox();
  await swipeLeft(getRow(page, "robots.txt"));
  await getButton(page, "Rename").waitFor();

  await page.mouse.click(40, y + height / 2);

  await expect(getButton(page, "Rename")).toBeHidden();
  await expect(getRow(page, "robots.txt")).toBeInViewport({ ratio: 1 });
});

test("a new order is shown from its first row", async ({ page, demoHost }) => {
  await addDirectories(page, demoHost, 100);
  await scrollToRow(page, "server.js");

  await getButton(page, "Sort").click();
  await page.getByRole("switch", { name: "Descending" }).click();
  await getButton(page, "Close").click();

  await expect(getRow(page, "site-100")).toBeInViewport();
});

test("a new order reaches the rows below the window", async ({ page, demoHost }) => {
  await addDirectories(page, demoHost, 100);
  await getRow(page, "site-14").waitFor();

  await getButton(page, "Sort").click();
  await page.getByRole("switch", { name: "Descending" }).click();
  await getButton(page, "Close").click();

  await expect(getRow(page, "site-85")).toBeVisible();
  await expect(getRow(page, "site-14")).toBeHidden();
});

test("going back restores the scroll position at the end of a large directory", async ({ page, demoHost }) => {
  await addDirectories(page, demoHost, 2500);
  await scrollToRow(page, "site-2500");
  await getRow(page, "site-2500").click();
  await page.getByText("This folder is empty").waitFor();

  await getButton(page, "Back").click();

  await expect(getRow(page, "site-2500")).toBeInViewport();
});

test("going back restores the scroll position of the parent directory", async ({ page, demoHost }) => {
  for (let index = 10; index < 40; index += 1) mkdirSync(`${demoHost.siteDirectory}/site-${index}`);
  await selectDirectoryAction(page, "Refresh");
  await getRow(page, "site-10").hover();
  await page.mouse.wheel(0, 1500);
  await getRow(page, "site-35").click();
  await page.getByText("This folder is empty").waitFor();

  await getButton(page, "Back").click();

  await expect(getRow(page, "site-35")).toBeInViewport();
});
