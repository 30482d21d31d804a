import { setImmediate as flushPromises } from "node:timers/promises";
import { MemoryApi } from "@test/fakes/memory-backend";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import deviceFixture from "@test/fixtures/vault/device-format-1.json";
import vaultFixture from "@test/fixtures/vault/format-1.json";
import { createApiDevice, EMAIL, getServerNames, restartDevice, setUpSync, signIn } from "@test/support/sync-devices";
import { addServer } from "@test/support/test-device";

let api, phone, serverId;
beforeEach(async () => {
  api = new MemoryApi();
  phone = await createApiDevice(api);
  serverId = await addServer(phone, { name: "Bakery" });
});

const getSecureKeys = ({ services }) => [...services.secureStorage.items.keys()];

function createStorageFromFixture(documents) {
  return createMemoryStorage(
    Object.fromEntries(Object.entries(documents).map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

test("a signed-out device never contacts the API", async () => {
  await phone.stores.purchases.buyTier("pro");
  phone.services.deviceStatus.setState({ isForeground: false });
  phone.services.deviceStatus.setState({ isForeground: true });
  await restartDevice(phone);
  await flushPromises();

  expect(phone.services.backend.requestLog).toEqual([]);
});

test("a device with documents of format 1 is still signed in and unlocked", async () => {
  const user = { id: vaultFixture.userId, email: EMAIL, tier: "personal", vault: vaultFixture.vault };
  api.usersByToken.set("sample-token", user);

  const device = await createApiDevice(api, {
    storage: createStorageFromFixture(deviceFixture.storage),
    secureStorage: createStorageFromFixture(deviceFixture.secureStorage),
  });
  await flushPromises();

  expect(getServerNames(device)).toEqual(["Portfolio", "Production"]);
  expect(user.vault).toMatchObject(deviceFixture.storage.sync.data.pendingPasswordWrap);
});

describe("the token is revoked", () => {
  beforeEach(() => signIn(phone));

  async function signOutDuringOutage() {
    phone.services.backend.isReachable = false;
    await phone.stores.session.signOut();
    await flushPromises();
    phone.services.backend.isReachable = true;
  }

  async function getValidTokens() {
    await flushPromises();
    return [...api.usersByToken.keys()];
  }

  test("on signing out", async () => {
    await phone.stores.session.signOut();

    expect(await getValidTokens()).toEqual([]);
  });

  test("when the network returns after signing out offline", async () => {
    phone.services.deviceStatus.setState({ isOnline: false });
    await signOutDuringOutage();

    phone.services.deviceStatus.setState({ isOnline: true });

    expect(await getValidTokens()).toEqual([]);
  });

  test("at the next start after signing out during an outage", async () => {
    await signOutDuringOutage();

    await restartDevice(phone);

    expect(await getValidTokens()).toEqual([]);
  });

  test("at the next start after a keychain failure during the sign-out", async () => {
    jest.spyOn(phone.services.secureStorage, "setItem").mockRejectedValueOnce(new Error("errSecIO"));
    await phone.stores.session.signOut();

    await restartDevice(phone);

    expect(await getValidTokens()).toEqual([]);
  });

  test("after an iOS reinstall", async () => {
    await restartDevice(phone, { storage: createMemoryStorage() });

    expect(await getValidTokens()).toEqual([]);
  });

  test("for each earlier session, and not for the current one", async () => {
    await signOutDuringOutage();
    await signIn(phone);
    await signOutDuringOutage();
    await signIn(phone);
    const currentToken = (await getValidTokens()).at(-1);

    await restartDevice(phone);

    expect(await getValidTokens()).toEqual([currentToken]);
  });

  test("no more than once if the API has already revoked it", async () => {
    await signOutDuringOutage();
    api.revokeTokens(() => true);

    await restartDevice(phone);
    await flushPromises();

    expect(getSecureKeys(phone)).not.toContain("pending-revocations");
  });
});

describe("with sync set up", () => {
  beforeEach(() => setUpSync(phone));

  test("signing out leaves only the credentials in secure storage", async () => {
    await phone.stores.session.signOut();
    await flushPromises();

    expect(getSecureKeys(phone)).toEqual([`credential.${serverId}`]);
  });

  test("signing out offline removes the data key, and keeps the token only to revoke it", async () => {
    phone.services.backend.isReachable = false;

    await phone.stores.session.signOut();
    await flushPromises();

    expect(phone.stores.session.getState()).toEqual({});
    expect(getSecureKeys(phone)).toEqual([`credential.${serverId}`, "pending-revocations"]);
  });

  test("a session revoked from another device expires and loses its data key", async () => {
    const tablet = await createApiDevice(api);
    await signIn(tablet);

    await tablet.stores.session.signOutOtherDevices();
    await flushPromises();

    expect(phone.stores.session.getState()).toEqual({ expiredEmail: EMAIL });
    expect(getSecureKeys(phone)).toEqual([`credential.${serverId}`]);
  });

  test("deleting the account keeps the servers", async () => {
    await phone.stores.session.deleteAccount();
    await flushPromises();

    expect(phone.stores.session.getState()).toEqual({});
    expect(getServerNames(phone)).toEqual(["Bakery"]);
  });

  test("an iOS reinstall discards the token and the data key that the keychain kept", async () => {
    const reinstalledPhone = await restartDevice(phone, { storage: createMemoryStorage() });
    await flushPromises();

    expect(getSecureKeys(reinstalledPhone)).toEqual([`credential.${serverId}`]);
  });

  test("an Android restore, which has no token, expires the session", async () => {
    const restoredPhone = await restartDevice(phone, { secureStorage: createMemoryStorage() });
    await flushPromises();

    expect(restoredPhone.stores.session.getState()).toEqual({ expiredEmail: EMAIL });
  });

  test("a keychain failure neither signs out nor locks the vault", async () => {
    jest.spyOn(phone.services.secureStorage, "getItem").mockRejectedValue(new Error("errSecInteractionNotAllowed"));

    await phone.stores.sync.requestSync();

    expect(phone.stores.sync.getState()).toMatchObject({ blocker: undefined, progress: "failed" });
  });
});
