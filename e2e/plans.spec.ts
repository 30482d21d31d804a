import { buyPlan, createSeedServers, openTab, signIn } from "./support/account-flows";
import { expect, test } from "./support/api-fixtures";
import { getButton, getRow } from "./support/gestures";

test("acceptance check 2: Add with two servers on Free opens Plans and creates no server", async ({
  page,
  openApp,
}) => {
  await openApp({ seedServers: createSeedServers(2) });

  await getButton(page, "Add").click();

  await expect(page.getByRole("heading", { name: "Plans" })).toBeVisible();
  await expect(page.getByText("You've used both servers on Free.")).toBeVisible();
  await getButton(page, "Close").click();
  await expect(page.getByText("2 of 2 on Free")).toBeVisible();
});

test("a purchase made signed out unlocks a server on another device after sign-in", async ({
  openDevice,
  apiServer,
}) => {
  const deviceA = await openDevice();
  const deviceB = await openDevice(createSeedServers(3));
  await signIn(deviceB, apiServer);
  await openTab(deviceB, "Servers");
  await expect(getRow(deviceB, "Site 3")).toContainText("Locked");

  await openTab(deviceA, "Account");
  await buyPlan(deviceA, "Personal");
  await signIn(deviceA, apiServer);

  await expect(deviceB.getByText("3 of 5 on Personal")).toBeVisible();
  await expect(getRow(deviceB, "Site 3")).not.toContainText("Locked");
});
