import { readFileSync, writeFileSync } from "node:fs";
import { getFtpSeedServer, getSftpSeedServer } from "@dev/demo-host/demo-host";
import { expect, test } from "./support/fixtures";
import { getButton, getRow } from "./support/gestures";

function getContent(page) {
  return page.frameLocator("iframe").getByRole("textbox");
}

async function typeAtLineEnd(page, lineText, typedText) {
  await getContent(page).getByText(lineText).click();
  await page.keyboard.press("End");
  await page.keyboard.type(typedText);
  await expect(getButton(page, "Save")).toBeEnabled();
}

async function editConfig(page) {
  await getRow(page, "nginx.conf").click();
  await typeAtLineEnd(page, "client_max_body_size", " # mine");
  await expect(page.getByText("Ln 10, Col 34")).toBeVisible();
}

async function waitUntilSaved(page) {
  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
}

for (const [protocol, getSeedServer] of [
  ["SFTP", getSftpSeedServer],
  ["FTP", getFtpSeedServer],
]) {
  test.describe(`acceptance check 6 over ${protocol}`, () => {
    test.beforeEach(async ({ page, openBrowser, demoHost }) => {
      await openBrowser(getSeedServer(demoHost));
      await editConfig(page);
    });

    test("reopening shows a saved change", async ({ page }) => {
      await getButton(page, "Save").click();
      await waitUntilSaved(page);
      await getButton(page, "Back").click();

      await getRow(page, "nginx.conf").click();

      await expect(getContent(page)).toContainText("client_max_body_size 8m; # mine");
    });

    test("an external edit leads to the Overwrite or Reload prompt", async ({ page, demoHost }) => {
      writeFileSync(`${demoHost.siteDirectory}/nginx.conf`, "# external\n");

      await getButton(page, "Save").click();
      await expect(getButton(page, "Overwrite")).toBeVisible();
      await getButton(page, "Reload").click();

      await expect(getContent(page)).toHaveText("# external");
    });
  });
}

test("typing and Ctrl+S change only the typed bytes", async ({ page, openBrowser, demoHost }) => {
  const path = `${demoHost.siteDirectory}/nginx.conf`;
  writeFileSync(path, "\xef\xbb\xbfuser www;\r\nname caf\xe9 </script>\nend", "latin1");
  await openBrowser();
  await getRow(page, "nginx.conf").click();

  await typeAtLineEnd(page, "name", '"--');
  await page.keyboard.press("ControlOrMeta+s");

  await waitUntilSaved(page);
  expect(readFileSync(path, "latin1")).toBe('\xef\xbb\xbfuser www;\r\nname caf\xe9 </script>"--\nend');
});

test("replaces each match of a regular expression", async ({ page, openBrowser }) => {
  await openBrowser();
  await getRow(page, "nginx.conf").click();
  await getButton(page, "Find").click();
  await page.getByRole("switch", { name: "Regular expression" }).click();
  await page.getByRole("switch", { name: "Replace" }).click();
  await page.getByRole("textbox", { name: "Find" }).fill("proxy_(\\w+)");
  await page.getByRole("textbox", { name: "Replace with" }).fill("grpc_$1");
  await expect(page.getByText("1 of 2", { exact: true })).toBeVisible();

  await getButton(page, "Replace all").click();

  await expect(getContent(page)).toContainText(/grpc_pass.*grpc_set_header/);
});

test("a match in a long file stays in view when the window shrinks", async ({ page, openBrowser, demoHost }) => {
  const comments = "#\n".repeat(100);
  writeFileSync(`${demoHost.siteDirectory}/nginx.conf`, `${comments}gzip on;\n${comments}`);
  const selectedMatch = getContent(page).locator(".cm-searchMatch-selected");
  await openBrowser();
  await getRow(page, "nginx.conf").click();
  await getButton(page, "Find").click();
  await page.getByRole("textbox", { name: "Find" }).fill("gzip");
  await expect(selectedMatch).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 390, height: 300 });

  await expect.poll(() => getContent(page).evaluate(() => innerHeight)).toBeLessThan(300);
  await expect(selectedMatch).toBeInViewport({ ratio: 1 });
});

test("a symbol key types on the line that Go to line selected", async ({ page, openBrowser }) => {
  await openBrowser();
  await getRow(page, "nginx.conf").click();
  await page.getByRole("button", { name: "Go to line" }).click();
  await page.getByRole("textbox", { name: "Line number" }).fill("7");
  await getButton(page, "Go").click();

  await getButton(page, "#").click();

  await expect(getContent(page)).toContainText("#  listen 443 ssl;");
});

test("unsaved text is offered after the app was killed", async ({ page, openBrowser }) => {
  await openBrowser();
  await editConfig(page);
  await getButton(page, "Back").click();
  await getButton(page, "Keep as a draft").click();
  await expect(getRow(page, "nginx.conf")).toBeVisible();

  await page.goto("/");
  await page.getByRole("button", { name: "Unsaved changes in nginx.conf" }).click();
  await getButton(page, "Restore changes").click();

  await expect(getContent(page)).toContainText("8m; # mine");
});
