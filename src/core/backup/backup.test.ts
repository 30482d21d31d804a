import { readFileSync } from "node:fs";
import { createPickedFile } from "@test/support/picked-file";
import { addServer, addTrustedServer, createTestDevice } from "@test/support/test-device";
import { applyImportPlan, planImport } from "@/core/import/import-plan";
import { readImportFiles } from "@/core/import/read-import-files";
import { decryptBackup } from "./backup-file";
import { writeBackup } from "./write-backup";

const PASSWORD = "plum trombone harbor 42";
const VERSION_1_BACKUP = readFileSync("test/fixtures/import/backup-v1.json", "utf8");
const VERSION_1_SERVER_ID = "00000000-0000-4000-8000-000000000001";

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function createBackup({ services, stores }) {
  return readFileSync(await writeBackup(services, stores, PASSWORD), "utf8");
}

async function restoreBackup(json, password = PASSWORD) {
  const { localFiles, cipher } = device.services;
  const file = await createPickedFile(device, "backup.json", json);
  const content = await readImportFiles(localFiles, [file], async (backup) => decryptBackup(cipher, backup, password));
  await applyImportPlan(device.stores, await planImport(device.stores, content));
}

test("moves a server with its password, bookmarks, jump host and host key to another device", async () => {
  const oldDevice = await createTestDevice();
  const settings = { bookmarks: ["/caf\udce9"], jumpServerId: await addServer(oldDevice, { host: "gate" }) };
  const serverId = await addTrustedServer(oldDevice, settings);

  await restoreBackup(await createBackup(oldDevice));

  const { servers, credentials, knownHosts } = device.stores;
  expect(servers.getServer(serverId)).toMatchObject(settings);
  expect(await credentials.getCredential(serverId)).toEqual({ password: oldDevice.services.host.password });
  expect(knownHosts.getTrustedHost(servers.getServer(serverId))).toMatchObject(oldDevice.services.host.identity);
});

test("writes no host or password in plain text", async () => {
  await addServer(device);

  const json = await createBackup(device);

  expect(json + Buffer.from(JSON.parse(json).ciphertext, "base64")).not.toMatch(/example\.com|correct password/);
});

test("fails when a credential cannot be read, instead of leaving it out", async () => {
  await addServer(device);
  jest.spyOn(device.services.secureStorage, "getItem").mockRejectedValue(new Error("Keychain is locked"));

  await expect(createBackup(device)).rejects.toMatchObject({ code: "unreadable" });
});

test("opens a backup of format version 1", async () => {
  await restoreBackup(VERSION_1_BACKUP);

  expect(device.stores.servers.getServer(VERSION_1_SERVER_ID)).toMatchObject({ name: "Bäckerei", group: "Clients" });
  expect(await device.stores.credentials.getCredential(VERSION_1_SERVER_ID)).toEqual({ password: "fake-password" });
});

test("brings back a deleted server", async () => {
  await restoreBackup(VERSION_1_BACKUP);
  await device.stores.servers.deleteServer(VERSION_1_SERVER_ID);

  await restoreBackup(VERSION_1_BACKUP);

  expect(device.stores.servers.getServer(VERSION_1_SERVER_ID).name).toBe("Bäckerei");
});

test("keeps an edit that is newer than the backup", async () => {
  await restoreBackup(VERSION_1_BACKUP);
  await device.stores.servers.editServer(VERSION_1_SERVER_ID, { host: "web2.example.com" });

  await restoreBackup(VERSION_1_BACKUP);

  expect(device.stores.servers.getState()).toMatchObject([{ host: "web2.example.com" }]);
});

test("keeps the host key that this device trusts", async () => {
  await addTrustedServer(device);

  await restoreBackup(VERSION_1_BACKUP);

  expect(device.stores.knownHosts.getState()).toMatchObject([device.services.host.identity]);
});

test("rejects a wrong password", async () => {
  await expect(restoreBackup(VERSION_1_BACKUP, "wrong")).rejects.toMatchObject({ code: "wrong-password" });
});

test.each([
  [{ formatVersion: 2 }, "newer-backup"],
  [{ kdfParams: { memKiB: 4_000_000, iterations: 5 } }, "malformed"],
])("rejects a backup with %j as %s", async (changes, code) => {
  const json = JSON.stringify({ ...JSON.parse(VERSION_1_BACKUP), ...changes });

  await expect(restoreBackup(json)).rejects.toMatchObject({ code });
});
