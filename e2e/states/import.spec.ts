import { readFileSync } from "node:fs";
import { fillField } from "../support/account-flows";
import { checkState } from "../support/check-state";
import { test } from "../support/fixtures";
import { getButton } from "../support/gestures";
import { createFileZillaXml, pickFile } from "../support/import-files";
import { createSeedServer, LONG_HOST, LONG_SERVER_NAME } from "../support/state-data";

const SAVED_SITE = { name: "Bakery", host: "bakery.example", port: 22 };
const INVALID_SITE = { name: "Garage", host: "garage.example", port: 99_999 };

function pickSites(page, sites) {
  return pickFile(page, "Choose files", "sitemanager.xml", createFileZillaXml(sites));
}

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ seedServers: [{ ...createSeedServer(SAVED_SITE), credential: {} }] });
  await getButton(page, "More").click();
});

test("Import from another app", async ({ page }) => {
  await getButton(page, "Import from another app").click();
  await getButton(page, "Choose files").waitFor();
  await checkState(page, "import-start");

  await pickFile(page, "Choose files", "menu.txt", "Croissant, 1.20");
  await page.getByText("This is not a list of sites").waitFor();
  await checkState(page, "import-failed");

  await pickSites(page, [SAVED_SITE, INVALID_SITE]);
  await page.getByText("Nothing to import").waitFor();
  await checkState(page, "import-nothing-new");

  await getButton(page, "Back").click();
  await pickSites(page, [
    { name: LONG_SERVER_NAME, host: LONG_HOST, port: 2222 },
    { name: "Florist", host: "florist.example", port: 22, password: "secret" },
    { ...SAVED_SITE, password: "secret" },
    INVALID_SITE,
  ]);
  await page.getByText("Florist", { exact: true }).waitFor();
  await checkState(page, "import-preview");

  await getButton(page, "Import 3 servers").click();
  await page.getByText("Imported 3 servers").waitFor();
});

test("Import of a backup", async ({ page }) => {
  await getButton(page, "Import from another app").click();
  await pickFile(page, "Choose files", "backup.json", readFileSync("test/fixtures/import/backup-v1.json", "utf8"));
  await getButton(page, "Unlock").waitFor();
  await checkState(page, "import-unlock");

  await fillField(page, "Backup password", "wrong");
  await getButton(page, "Unlock").click();
  await page.getByText("Wrong password").waitFor();
  await checkState(page, "import-unlock-refused");
});
