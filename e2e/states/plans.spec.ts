import { createSeedServers } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { test } from "../support/fixtures";
import { getButton } from "../support/gestures";

function setBillingMode(page, mode) {
  return page.evaluate((value) => {
    fakeBilling.mode = value;
  }, mode);
}

test("buying a plan at the server limit", async ({ page, openApp }) => {
  await openApp({ seedServers: createSeedServers(2) });
  await getButton(page, "Add").click();
  await page.getByText("$9.99").waitFor();
  await checkState(page, "plans-limit-reached");

  await getButton(page, "Restore purchases").click();
  await page.getByText("No purchase to restore").waitFor();
  await checkState(page, "plans-nothing-to-restore");

  await setBillingMode(page, "defer");
  await getButton(page, "Buy Personal").click();
  await page.getByText("Waiting for the store").waitFor();
  await checkState(page, "plans-deferred");

  await setBillingMode(page, "grant");
  await getButton(page, "Buy Personal").click();
  await page.getByText("Personal is yours").waitFor();
  await checkState(page, "plans-owned");

  await getButton(page, "Restore purchases").click();
  await page.getByText("Personal is restored").waitFor();
  await checkState(page, "plans-restored");
});

test("a store that does not answer, with locked servers", async ({ page, openApp }) => {
  await openApp({ seedServers: createSeedServers(4) });
  await setBillingMode(page, "stall");
  await getButton(page, "Add").click();
  await page.getByRole("progressbar", { name: "Loading" }).first().waitFor();
  await checkState(page, "plans-loading");
  await getButton(page, "Close").click();

  await setBillingMode(page, "fail");
  await getButton(page, "Add").click();
  await getButton(page, "Try again").waitFor();
  await checkState(page, "plans-failed");

  await page.evaluate(() => Object.assign(fakeBilling, { getProducts: async () => [] }));
  await getButton(page, "Try again").click();
  await page.getByText("Not available").first().waitFor();
  await checkState(page, "plans-no-products");
});
