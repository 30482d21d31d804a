import { checkState } from "../support/check-state";
import { test } from "../support/fixtures";
import { getButton, getRow, openRowMenu, swipeLeft } from "../support/gestures";
import { createSeedServer, DARK_TABLET, LONG_GROUP_NAME, LONG_HOST, LONG_SERVER_NAME } from "../support/state-data";

const SERVERS = [
  createSeedServer({ name: LONG_SERVER_NAME, host: LONG_HOST, port: 2222, group: LONG_GROUP_NAME }),
  createSeedServer({ name: "Portfolio", protocol: "ftps", port: 21, host: "ftp.portfolio.example" }),
  createSeedServer({ name: "Old shop", protocol: "ftp", port: 21, host: "ftp.shop.example" }),
];

test("Servers without a server", async ({ page, openApp }) => {
  await openApp();
  await checkState(page, "servers-empty");
});

test("Servers with long names and a locked server", async ({ page, openApp }) => {
  await openApp({ seedServers: SERVERS });
  await getRow(page, "Old shop").getByText("Locked").waitFor();
  await checkState(page, "servers-list");

  await swipeLeft(getRow(page, LONG_SERVER_NAME));
  await getButton(page, "Delete").hover();
  await checkState(page, "servers-swiped", [320, 390]);

  await page.getByRole("searchbox").fill("florist");
  await page.getByText("No server matches").waitFor();
  await checkState(page, "servers-no-match");
});

test.describe("on a dark tablet", () => {
  test.use(DARK_TABLET);

  test("the menus of Servers", async ({ page, openApp }) => {
    await openApp({ seedServers: [SERVERS[0], SERVERS[2]] });
    await getRow(page, "Old shop").waitFor();
    await checkState(page, "servers-at-limit");

    await getButton(page, "More").click();
    await getButton(page, "Back up to a file").waitFor();
    await checkState(page, "servers-menu");

    await getButton(page, "Close").click();
    await openRowMenu(getRow(page, LONG_SERVER_NAME));
    await checkState(page, "servers-server-menu");

    await getButton(page, "Delete").click();
    await page.getByRole("alertdialog").waitFor();
    await checkState(page, "servers-delete");
  });
});
