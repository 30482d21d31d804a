import { MemoryApi } from "@test/fakes/memory-backend";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import {
  createApiDevice,
  EMAIL,
  getServerNames,
  restartDevice,
  SYNC_PASSWORD,
  setUpSync,
  signIn,
  signInAndUnlock,
} from "@test/support/sync-devices";
import { addServer } from "@test/support/test-device";
import { waitUntil } from "@test/support/wait-until";
import { ApiError } from "@/core/api/api-error";
import { generateRecoveryKey } from "./recovery-key";
import { encryptPayload, unwrapDataKey } from "./vault-crypto";
import { EMPTY_PAYLOAD } from "./vault-payload";

const NEW_PASSWORD = "lantern oboe gravel mist";

let api, phone, tablet;
beforeEach(async () => {
  api = new MemoryApi();
  phone = await createApiDevice(api);
  tablet = await createApiDevice(api);
});

function createVault({ stores, services }, overrides = {}) {
  const recoveryKey = generateRecoveryKey(services.cipher);
  return stores.vault.createVault({ password: NEW_PASSWORD, recoveryKey, replacesExisting: false, ...overrides });
}

describe("setting up", () => {
  test("keeps the servers of both devices", async () => {
    await addServer(phone, { name: "Bakery" });
    await addServer(tablet, { name: "Studio" });

    await setUpSync(phone);
    await signInAndUnlock(tablet);
    await phone.stores.sync.requestSync();

    expect(getServerNames(phone)).toEqual(["Bakery", "Studio"]);
    expect(getServerNames(tablet)).toEqual(["Bakery", "Studio"]);
  });

  test("leaves the vault of a device that was first", async () => {
    await setUpSync(phone);
    const { vault } = api.usersByEmail.get(EMAIL);
    await signIn(tablet);

    await expect(createVault(tablet)).rejects.toMatchObject({ code: "vault-exists" });
    expect(api.usersByEmail.get(EMAIL).vault).toBe(vault);
  });

  test("lets exactly one of two simultaneous devices win", async () => {
    await signIn(phone);
    await signIn(tablet);
    await phone.stores.purchases.buyTier("pro");

    const results = await Promise.allSettled([createVault(phone), createVault(tablet)]);

    expect(results).toMatchObject([{ status: "fulfilled" }, { reason: { code: "vault-exists" } }]);
  });

  test("recognizes its own vault after the reply was lost", async () => {
    const { backend, cipher } = phone.services;
    const recoveryKey = generateRecoveryKey(cipher);
    await signIn(phone);
    await phone.stores.purchases.buyTier("pro");
    const sendRequest = jest.spyOn(backend, "sendRequest").mockImplementation(async (operationName, handleRequest) => {
      const reply = handleRequest();
      if (operationName === "putVault") throw new ApiError("unreachable", "Reply lost");
      return reply;
    });
    await expect(createVault(phone, { recoveryKey })).rejects.toMatchObject({ code: "unreachable" });
    sendRequest.mockRestore();

    await createVault(phone, { recoveryKey });

    expect(phone.stores.vault.isUnlocked()).toBe(true);
  });
});

describe("with a vault that holds one server", () => {
  let recoveryKey, serverId;
  beforeEach(async () => {
    serverId = await addServer(phone, { name: "Bakery" });
    recoveryKey = await setUpSync(phone);
  });

  test.each([{ password: "wrong" }, { recoveryKey: "AAAA-BBBB" }])(
    "unlocking with %j writes nothing",
    async (secret) => {
      await signIn(tablet);
      await tablet.stores.purchases.refreshTier();
      const readItems = () => [...tablet.services.storage.items, ...tablet.services.secureStorage.items];
      const items = readItems();

      await expect(tablet.stores.vault.unlockVault(secret)).rejects.toMatchObject({ code: "unlock-failed" });
      expect(readItems()).toEqual(items);
      expect(tablet.services.backend.requestLog).not.toContain("putVault");
    },
  );

  describe("after a password change", () => {
    beforeEach(async () => {
      await phone.stores.vault.changePassword(NEW_PASSWORD);
      await phone.stores.sync.requestSync();
      await signIn(tablet);
    });

    test("the old password fails", async () => {
      await expect(tablet.stores.vault.unlockVault({ password: SYNC_PASSWORD })).rejects.toThrow("unlock-failed");
    });

    test("the new password unlocks", async () => {
      await tablet.stores.vault.unlockVault({ password: NEW_PASSWORD });

      expect(tablet.stores.vault.isUnlocked()).toBe(true);
    });

    test("the Recovery Key still unlocks", async () => {
      await tablet.stores.vault.unlockVault({ recoveryKey });

      expect(tablet.stores.vault.isUnlocked()).toBe(true);
    });
  });

  test("a push from another device does not undo a password change", async () => {
    await signInAndUnlock(tablet);
    await phone.stores.vault.changePassword(NEW_PASSWORD);

    await Promise.all([phone.stores.sync.requestSync(), addServer(tablet, { name: "Studio" })]);
    await tablet.stores.sync.requestSync();

    const laptop = await createApiDevice(api);
    await signInAndUnlock(laptop, NEW_PASSWORD);
    expect(getServerNames(laptop)).toEqual(["Bakery", "Studio"]);
  });

  test("a reset locks the other device, whose servers return when it unlocks", async () => {
    await signIn(tablet);
    await createVault(tablet, { replacesExisting: true });
    await waitUntil(() => phone.stores.sync.getState().blocker === "locked");

    await signInAndUnlock(phone, NEW_PASSWORD);
    await tablet.stores.sync.requestSync();

    expect(getServerNames(tablet)).toEqual(["Bakery"]);
  });

  test("a missing vault asks to set up again and deletes nothing", async () => {
    api.usersByEmail.get(EMAIL).vault = null;

    await phone.stores.sync.requestSync();

    expect(phone.stores.sync.getState().blocker).toBe("not-set-up");
    expect(getServerNames(phone)).toEqual(["Bakery"]);
  });

  test("a vault of a newer format is reported and never overwritten", async () => {
    const user = api.usersByEmail.get(EMAIL);
    const { cipher } = phone.services;
    const key = { userId: user.id, dataKey: unwrapDataKey(cipher, user.id, user.vault, { recoveryKey }) };
    const newerPayload = { ...EMPTY_PAYLOAD, formatVersion: 2 };
    const newerVault = { ...user.vault, ...encryptPayload(cipher, key, newerPayload, user.vault.version) };
    user.vault = newerVault;

    await phone.stores.sync.requestSync();

    expect(phone.stores.sync.getState().error).toMatchObject({ code: "newer-format" });
    expect(user.vault).toBe(newerVault);
  });

  test("an edit after an Android restore gets its credential back from the vault", async () => {
    const restoredPhone = await restartDevice(phone, { secureStorage: createMemoryStorage() });
    await restoredPhone.stores.servers.editServer(serverId, { name: "Renamed" }, {});

    await signInAndUnlock(restoredPhone);

    expect(getServerNames(restoredPhone)).toEqual(["Renamed"]);
    expect(await restoredPhone.stores.credentials.getCredential(serverId)).toEqual({
      password: phone.services.host.password,
    });
  });

  test("an edit with an unreadable credential stays pending while other changes sync", async () => {
    phone.services.deviceStatus.setState({ isOnline: false });
    await phone.stores.servers.editServer(serverId, { name: "Renamed" }, { password: "rotated" });
    await addServer(phone, { name: "Studio" });
    await phone.services.secureStorage.setItem(`credential.${serverId}`, "corrupt");

    phone.services.deviceStatus.setState({ isOnline: true });
    await phone.stores.sync.requestSync();
    await signInAndUnlock(tablet);

    expect(getServerNames(phone)).toEqual(["Renamed", "Studio"]);
    expect(getServerNames(tablet)).toEqual(["Bakery", "Studio"]);
    expect(phone.stores.sync.getState()).toMatchObject({ progress: "pending", error: { code: "unreadable" } });
  });

  test("another account gets neither the data key nor the servers without a confirmation", async () => {
    await phone.stores.session.signOut();

    await signIn(phone, "other@example.com");

    expect(phone.stores.vault.isUnlocked()).toBe(false);
    expect(phone.stores.vault.hasSyncedOtherAccount()).toBe(true);
  });

  test("a downgraded account can still read its vault", async () => {
    api.usersByEmail.get(EMAIL).tier = "free";

    await signInAndUnlock(tablet);

    expect(getServerNames(tablet)).toEqual(["Bakery"]);
  });
});
