import { createMemoryStorage } from "@test/fakes/memory-storage";
import { createCredentialStore } from "./credential-store";
import { DEFAULT_SERVER_SETTINGS } from "./server";
import { loadServerStore } from "./server-store";

const SETTINGS = { ...DEFAULT_SERVER_SETTINGS, name: "Production", host: "web1.example.com", username: "deploy" };

let storage;
let secureStorage;
let servers;
beforeEach(async () => {
  storage = createMemoryStorage();
  secureStorage = createMemoryStorage();
  servers = await loadServerStore(storage, createCredentialStore(secureStorage));
});
afterEach(() => jest.restoreAllMocks());

test("keeps the password out of ordinary storage", async () => {
  await servers.addServer(SETTINGS, { password: "hunter2" });

  expect([...storage.items.values()].join()).not.toContain("hunter2");
});

test("adds no server if its credential cannot be stored", async () => {
  jest.spyOn(secureStorage, "setItem").mockRejectedValue(new Error("Value is too large"));

  await expect(servers.addServer(SETTINGS, { privateKey: "key" })).rejects.toMatchObject({ code: "write-failed" });
  expect(servers.getState()).toEqual([]);
});

test("an edit advances updatedAt although the clock went back", async () => {
  const serverId = await servers.addServer(SETTINGS, {});
  const { updatedAt } = servers.getServer(serverId);
  jest.spyOn(Date, "now").mockReturnValue(0);

  await servers.editServer(serverId, { name: "Staging" });

  expect(servers.getServer(serverId).updatedAt).toBe(updatedAt + 1);
});

test("connecting leaves updatedAt unchanged", async () => {
  const serverId = await servers.addServer(SETTINGS, {});
  const { updatedAt } = servers.getServer(serverId);

  await servers.recordConnection(serverId);

  expect(servers.getServer(serverId)).toMatchObject({ updatedAt, lastConnectedAt: expect.any(Number) });
});

test("deleting leaves a tombstone without a credential", async () => {
  const serverId = await servers.addServer(SETTINGS, { password: "hunter2" });

  await servers.deleteServer(serverId);

  expect(servers.getState()).toMatchObject([{ id: serverId, deleted: true }]);
  expect(secureStorage.items.size).toBe(0);
});

test("adding the id of a deleted server restores it as the newer record", async () => {
  const id = await servers.addServer(SETTINGS, {});
  await servers.deleteServer(id);
  const [tombstone] = servers.getState();

  await servers.addServers([{ id, settings: SETTINGS, credential: {} }]);

  expect(servers.getServer(id).updatedAt).toBeGreaterThan(tombstone.updatedAt);
});
