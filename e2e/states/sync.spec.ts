import pDefer from "p-defer";
import {
  buyPlan,
  chooseSyncPassword,
  createSeedServers,
  enterSyncPassword,
  fillField,
  fillSetUpSteps,
  SYNC_PASSWORD,
  setUpFirstDevice,
  signIn,
} from "../support/account-flows";
import { test } from "../support/api-fixtures";
import { checkState } from "../support/check-state";
import { getButton } from "../support/gestures";

function getSyncRow(page, status) {
  return page.getByRole("button").filter({ has: page.getByText(status, { exact: true }) });
}

async function signOut(page) {
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("alertdialog"), "Sign out").click();
}

test("setting up sync", async ({ openDevice, apiServer }) => {
  const page = await openDevice(createSeedServers(4));
  await signIn(page, apiServer);
  await buyPlan(page, "Personal");
  await page.getByRole("button", { name: "Set up sync" }).click();
  await page.getByText("A few unrelated words work well.").waitFor();
  await checkState(page, "sync-set-up-password");

  await fillField(page, "Sync password", "password1234");
  await getButton(page, "Continue").click();
  await page.getByText("This password is too easy to guess.").waitFor();
  await checkState(page, "sync-set-up-weak-password");

  const recoveryKey = await chooseSyncPassword(page);
  await checkState(page, "sync-set-up-recovery-key");

  await getButton(page, "I've saved it").click();
  await fillField(page, "Last group", "ABC");
  await getButton(page, "Turn on sync").click();
  await page.getByText("That isn't the last group.").waitFor();
  await checkState(page, "sync-set-up-wrong-group");

  await fillField(page, "Last group", recoveryKey.slice(-4));
  await getButton(page, "Turn on sync").click();
  await getSyncRow(page, "Up to date").waitFor();
  await checkState(page, "sync-up-to-date");
});

test("a service that stalls, fails and is out of reach", async ({ openDevice, apiServer }) => {
  const page = await openDevice(createSeedServers(4));
  await setUpFirstDevice(page, apiServer);
  const response = pDefer();
  await page.route(`${apiServer.url}/vault`, async (route) => route.fulfill(await response.promise));
  await getSyncRow(page, "Up to date").click();
  await getSyncRow(page, "Syncing").waitFor();
  await checkState(page, "sync-syncing");

  response.resolve({ status: 500, json: { code: "internal", message: "Internal error" } });
  await getSyncRow(page, "Sync failed").waitFor();
  await checkState(page, "sync-failed");

  await page.context().setOffline(true);
  await getSyncRow(page, "Offline").waitFor();
  await checkState(page, "sync-offline");
});

test("changing the password while the service is out of reach", async ({ openDevice, apiServer }) => {
  const page = await openDevice();
  await setUpFirstDevice(page, apiServer);
  await getButton(page, "Change sync password").click();
  await fillField(page, "Sync password", SYNC_PASSWORD);
  await checkState(page, "sync-current-password");

  await getButton(page, "Continue").click();
  await fillField(page, "New sync password", "lantern oboe gravel mist");
  await fillField(page, "Repeat password", "lantern oboe gravel mist");
  await page.getByText("Strong", { exact: true }).waitFor();
  await checkState(page, "sync-new-password");

  await page.context().setOffline(true);
  await getButton(page, "Save password").click();
  await getButton(page, "OK").click();
  await getSyncRow(page, "Sync pending").waitFor();
  await checkState(page, "sync-pending");
});

test("losing the password and the Recovery Key", async ({ openDevice, apiServer }) => {
  const page = await openDevice();
  await setUpFirstDevice(page, apiServer);
  await signOut(page);
  await signIn(page, apiServer);
  await checkState(page, "sync-locked");

  await enterSyncPassword(page, "a forgotten password");
  await getButton(page, "Unlock").click();
  await page.getByRole("alert").waitFor();
  await checkState(page, "sync-wrong-password");

  await getButton(page, "Recover with key").click();
  await fillField(page, "Recovery Key", "AAAA-BBBB-CCCC-DDDD-EEEE-FFFF-GGGG-HHHH");
  await getButton(page, "Unlock").click();
  await page.getByRole("alert").waitFor();
  await checkState(page, "sync-wrong-recovery-key");

  await getButton(page, "I've lost my Recovery Key too").click();
  await page.getByRole("heading", { name: "Reset sync" }).waitFor();
  await checkState(page, "sync-reset");

  await fillSetUpSteps(page);
  await getButton(page, "Reset sync").click();
  await getButton(page, "Replace vault").waitFor();
  await checkState(page, "sync-reset-confirmation");
});

test("syncing a device with a second account", async ({ openDevice, apiServer }) => {
  const page = await openDevice(createSeedServers(1));
  await setUpFirstDevice(page, apiServer);
  await signOut(page);
  await signIn(page, apiServer, "studio@example.com");
  await buyPlan(page, "Pro");
  await page.getByRole("button", { name: "Set up sync Your servers" }).waitFor();
  await checkState(page, "sync-not-set-up");

  await page.getByRole("button", { name: "Set up sync" }).click();
  await fillSetUpSteps(page);
  await getButton(page, "Turn on sync").click();
  await getButton(page, "Add servers").waitFor();
  await checkState(page, "sync-merge-confirmation");
});
