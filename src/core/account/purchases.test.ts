import { setImmediate as flushPromises } from "node:timers/promises";
import { MemoryApi } from "@test/fakes/memory-backend";
import { createApiDevice, EMAIL, getServerNames, restartDevice, signIn } from "@test/support/sync-devices";
import { addServer } from "@test/support/test-device";
import { BillingError } from "./billing-error";
import { getLockedServerIds } from "./tiers";

let api, phone, tablet;
beforeEach(async () => {
  api = new MemoryApi();
  phone = await createApiDevice(api);
  tablet = await createApiDevice(api);
});

const getTier = ({ stores }) => stores.entitlement.getState().tier;

async function returnToForeground({ services }) {
  services.deviceStatus.setState({ isForeground: false });
  services.deviceStatus.setState({ isForeground: true });
  await flushPromises();
}

test("a purchase made signed out reaches the other device after sign-in", async () => {
  await signIn(tablet);
  await phone.stores.purchases.buyTier("pro");

  await signIn(phone);
  await flushPromises();

  expect(getTier(tablet)).toBe("pro");
});

test("a receipt that could not be posted is posted later", async () => {
  await signIn(phone);
  await flushPromises();
  phone.services.backend.isReachable = false;
  await expect(phone.stores.purchases.buyTier("personal")).resolves.toBe("purchased");

  phone.services.backend.isReachable = true;
  await returnToForeground(phone);

  expect(api.usersByEmail.get(EMAIL).tier).toBe("personal");
});

test.each([
  ["cancel", "cancelled"],
  ["defer", "pending"],
])("a purchase in the mode %s grants nothing", async (mode, expectedStatus) => {
  phone.services.billing.mode = mode;

  await expect(phone.stores.purchases.buyTier("pro")).resolves.toBe(expectedStatus);
  expect(getTier(phone)).toBe("free");
});

test("a purchase that completes outside the app applies on return", async () => {
  await phone.services.billing.buy("personal");

  await returnToForeground(phone);

  expect(getTier(phone)).toBe("personal");
});

test("an unreachable store leaves the last known tier", async () => {
  await phone.stores.purchases.buyTier("personal");
  phone.services.billing.mode = "fail";

  const restartedPhone = await restartDevice(phone);

  await expect(restartedPhone.stores.purchases.buyTier("pro")).rejects.toThrow(BillingError);
  expect(getTier(restartedPhone)).toBe("personal");
});

test("a refund locks the newest servers and deletes none", async () => {
  await phone.stores.purchases.buyTier("pro");
  await addServer(phone, { name: "First" });
  await addServer(phone, { name: "Second" });
  const newestId = await addServer(phone, { name: "Third" });
  jest.spyOn(phone.services.billing, "currentEntitlement").mockResolvedValue(null);

  await returnToForeground(phone);

  expect([...getLockedServerIds(phone.stores.servers.getState(), getTier(phone))]).toEqual([newestId]);
  expect(getServerNames(phone)).toEqual(["First", "Second", "Third"]);
});

test("signing out falls back from the account's tier to the device's own purchase", async () => {
  await phone.stores.purchases.buyTier("personal");
  await signIn(phone);
  await signIn(tablet);
  await tablet.stores.purchases.buyTier("pro");
  await flushPromises();
  expect(getTier(phone)).toBe("pro");

  await phone.stores.session.signOut();
  await flushPromises();

  expect(getTier(phone)).toBe("personal");
});

test("restoring a purchase of another account reports it", async () => {
  await signIn(phone);
  await phone.stores.purchases.buyTier("pro");
  await phone.stores.session.signOut();
  await signIn(phone, "other@example.com");

  await expect(phone.stores.purchases.restorePurchase()).rejects.toMatchObject({ code: "purchaseClaimed" });
});
