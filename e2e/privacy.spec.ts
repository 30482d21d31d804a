import { expect, test } from "./support/fixtures";
import { getButton, getRow } from "./support/gestures";
import { openConsole } from "./support/terminal";

test("browsing, the Editor and the Console request nothing from another origin", async ({
  page,
  openBrowser,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  page.on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));

  await openBrowser();
  await getRow(page, "nginx.conf").click();
  await expect(page.frameLocator("iframe").getByText("# Reverse proxy")).toBeVisible();
  await getButton(page, "Back").click();
  await openConsole(page);

  expect([...requestedOrigins]).toEqual([baseURL]);
});
