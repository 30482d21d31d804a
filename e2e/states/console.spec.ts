import { getFtpSeedServer } from "@dev/demo-host/demo-host";
import { checkState } from "../support/check-state";
import { writeStoredItem } from "../support/device";
import { getButton } from "../support/gestures";
import { holdLink } from "../support/hold-link";
import { expect, test } from "../support/link-fixtures";
import { getCommandInput, getTerminal, openConsole, submitCommand } from "../support/terminal";

const LONG_COMMAND = `grep --line-number --ignore-case --extended-regexp 'proxy_(pass|set_header)|client_max_body_size' nginx.conf | sort --reverse`;

test("a session from its start to its end", async ({ page, openBrowser }) => {
  await openBrowser();
  await openConsole(page);
  await submitCommand(page, 'read -sp "Password: " key');
  await page.getByLabel("Password").waitFor();
  await checkState(page, "console-password");

  await getButton(page, "More").click();
  await getButton(page, "End session").waitFor();
  await checkState(page, "console-menu");

  await getButton(page, "End session").click();
  await getButton(page.getByRole("alertdialog"), "End session").click();
  await getButton(page, "Reconnect").waitFor();
  await checkState(page, "console-ended");
});

test("suggestions and the history", async ({ page, openBrowser }) => {
  await openBrowser();
  await openConsole(page);
  await getButton(page, "History").click();
  await page.getByText("No commands yet").waitFor();
  await checkState(page, "console-history-empty");
  await getButton(page, "Close").click();

  for (const [command, expectedOutput] of [
    ["ls", "robots.txt"],
    ["grep listen nginx.conf", "443"],
    [LONG_COMMAND, "8m;"],
  ]) {
    await submitCommand(page, command);
    await expect(getTerminal(page)).toContainText(new RegExp(`${expectedOutput}.*deploy@web1`));
  }
  await getCommandInput(page).fill("grep");
  await getButton(page, `Insert ${LONG_COMMAND}`).waitFor();
  await checkState(page, "console-suggestions");

  await getButton(page, "History").click();
  await getButton(page, "Pin ls").click();
  await getButton(page, "Unpin ls").waitFor();
  await checkState(page, "console-history");

  await page.getByRole("searchbox", { name: "Search history" }).fill("systemctl");
  await page.getByText("No matching commands").waitFor();
  await checkState(page, "console-history-no-matches");
});

test("a session that does not start", async ({ page, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  holdLink(link);
  await getButton(page, "Console").click();
  await page.frameLocator("iframe").getByLabel("Type in the terminal").waitFor({ state: "attached" });
  await checkState(page, "console-connecting");

  link.refuse();
  await getButton(page, "Try again").waitFor();
  await checkState(page, "console-failed");
});

test("a session that drops offline", async ({ page, context, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  await openConsole(page);
  link.refuse();
  await getButton(page, "Reconnect").waitFor();
  await context.setOffline(true);
  await page.getByText("Offline · Production").waitFor();
  await checkState(page, "console-dropped");

  await getButton(page, "More").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Copy").waitFor();
  // A change of size clears the selection.
  await checkState(page, "console-selection", [390]);
});

test("a link to the Console of a server without a shell", async ({ page, openBrowser, demoHost }) => {
  await openBrowser(getFtpSeedServer(demoHost));
  await page.goto(`${new URL(page.url()).pathname}/console`);
  await page.getByText("This account has no shell").waitFor();
  await checkState(page, "console-no-shell");
});

test("a history that cannot be read", async ({ page, openBrowser }) => {
  await openBrowser();
  const serverId = new URL(page.url()).pathname.split("/").at(-1);
  await writeStoredItem(page, `history.${serverId}`, "{ truncated");
  await openConsole(page);
  await getButton(page, "History").click();
  await page.getByText("Could not read your saved data").waitFor();
  await checkState(page, "console-history-unreadable");
});
