import { createSeedServers, fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { test } from "../support/fixtures";
import { getButton } from "../support/gestures";

const PASSWORD = "plum trombone harbor 42";

test("Backup", async ({ page, openApp }) => {
  await openApp({ seedServers: createSeedServers(3) });
  await getButton(page, "More").click();
  await getButton(page, "Back up to a file").click();
  await getButton(page, "Create backup").waitFor();
  await checkState(page, "backup-form");

  await fillField(page, "Backup password", "short");
  await getButton(page, "Create backup").click();
  await page.getByRole("alert").first().waitFor();
  await checkState(page, "backup-invalid");

  await fillField(page, "Backup password", PASSWORD);
  await fillField(page, "Repeat password", PASSWORD);
  await getButton(page, "Create backup").click();
  await getButton(page.getByRole("dialog", { name: "Share sheet" }), "Done").click();
  await checkState(page, "backup-ready");
});
