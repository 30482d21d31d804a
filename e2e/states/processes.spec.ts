import { execFileSync } from "node:child_process";
import { startDemoProcesses, stopDemoProcesses } from "@dev/demo-host/demo-processes";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { getButton } from "../support/gestures";
import { holdLink } from "../support/hold-link";
import { test } from "../support/link-fixtures";
import { DARK_TABLET } from "../support/state-data";
import { getTerminal } from "../support/terminal";

const LONG_NAME = "boulangerie-du-vieux-port-order-confirmation-and-newsletter-worker";

test.use(DARK_TABLET);
test.afterEach(({ demoHost }) => stopDemoProcesses(demoHost.homeDirectory));

test("a list that does not load", async ({ page, openBrowser, link, linkedServer }) => {
  await openBrowser(linkedServer);
  holdLink(link);
  await getButton(page, "Processes").click();
  await page.getByRole("progressbar", { name: "Loading" }).waitFor();
  await checkState(page, "processes-loading");

  link.refuse();
  await getButton(page, "Try again").waitFor();
  await checkState(page, "processes-failed");
});

test("a server without pm2, then with its apps and their logs", async ({ page, openBrowser, demoHost }) => {
  await openBrowser();
  await getButton(page, "Processes").click();
  await getButton(page, "Open Console").waitFor();
  await checkState(page, "processes-no-pm2");

  await startDemoProcesses(demoHost.homeDirectory);
  await getButton(page, "Try again").click();
  await page.getByText("Errored", { exact: true }).waitFor();
  await checkState(page, "processes-list");

  await getButton(page, "Logs: shop").click();
  await getTerminal(page).getByText("listening").waitFor();
  await checkState(page, "processes-logs");
});

test("an app that waits to restart", async ({ page, openBrowser, demoHost }) => {
  await startDemoProcesses(demoHost.homeDirectory);
  const pm2Path = `${demoHost.homeDirectory}/.local/bin/pm2`;
  execFileSync(pm2Path, ["delete", "all"]);
  execFileSync(pm2Path, ["start", "exit 1", "--name", "newsletter-worker", "--restart-delay", "600000"]);
  await openBrowser();
  await getButton(page, "Processes").click();
  await page.getByText("Waiting to restart").waitFor();
  await checkState(page, "processes-waiting");
});

test("a first app with a long name", async ({ page, openBrowser, demoHost, link, linkedServer }) => {
  await startDemoProcesses(demoHost.homeDirectory);
  execFileSync(`${demoHost.homeDirectory}/.local/bin/pm2`, ["delete", "all"]);
  await openBrowser(linkedServer);
  await getButton(page, "Processes").click();
  await page.getByText("No processes yet").waitFor();
  await checkState(page, "processes-empty");

  await getButton(page, "Start a process").click();
  await fillField(page, "Name", "all");
  await getButton(page, "Start").click();
  await page.getByText("Enter the path of the script.").waitFor();
  await checkState(page, "processes-start-invalid");

  await fillField(page, "Script path", "missing.js");
  await fillField(page, "Name", LONG_NAME);
  await getButton(page, "Start").click();
  await page.getByText("missing.js was not found").waitFor();
  await checkState(page, "processes-start-failed");

  await fillField(page, "Script path", "server.js");
  await getButton(page, "Start").click();
  await getButton(page, `More: ${LONG_NAME}`).click();
  await getButton(page, "Reload").waitFor();
  await checkState(page, "processes-menu");

  await getButton(page, "Close").click();
  await getButton(page, `Stop: ${LONG_NAME}`).click();
  await getButton(page, "Stop").waitFor();
  await checkState(page, "processes-stop-confirmation");

  await getButton(page, "Stop").click();
  await page.getByText("Stopped", { exact: true }).waitFor();
  link.refuse();
  await page.getByText("This list may be out of date.").waitFor();
  await checkState(page, "processes-stopped-and-stale");
});
