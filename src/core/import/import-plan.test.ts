import { readFileSync } from "node:fs";
import { createPickedFile } from "@test/support/picked-file";
import { addServer, createTestDevice } from "@test/support/test-device";
import { applyImportPlan, planImport } from "./import-plan";
import { readImportFiles } from "./read-import-files";

const FILEZILLA_XML = readFileSync("test/fixtures/import/sitemanager.xml", "utf8");
const BLOG_SETTINGS = {
  protocol: "ftps",
  host: "BLOG.example.com",
  port: 21,
  username: "editor",
  initialPath: "/public_html",
};

let device;
beforeEach(async () => {
  device = await createTestDevice();
});

async function importTexts(...texts) {
  const files = await Promise.all(texts.map((text, index) => createPickedFile(device, `file-${index}`, text)));
  const plan = await planImport(device.stores, await readImportFiles(device.services.localFiles, files));
  await applyImportPlan(device.stores, plan);
  return plan;
}

function getServer(name) {
  return device.stores.servers.getState().find((server) => server.name === name);
}

function getCredential(name) {
  return device.stores.credentials.getCredential(getServer(name).id);
}

test("stores an imported password in the secure store", async () => {
  await importTexts(FILEZILLA_XML);

  expect(await getCredential("Blog")).toEqual({ password: "fake-password-1" });
});

test("adds nothing when the same file is imported again", async () => {
  await importTexts(FILEZILLA_XML);

  const plan = await importTexts(FILEZILLA_XML);

  expect([plan.additions.length, plan.duplicates.length]).toEqual([0, 5]);
});

test("keeps the password of a saved server that has another name", async () => {
  await addServer(device, BLOG_SETTINGS);

  await importTexts(FILEZILLA_XML);

  expect(getServer("Blog")).toBeUndefined();
  expect(await getCredential("Production")).toEqual({ password: device.services.host.password });
});

test("gives a saved server the password that it lacks", async () => {
  await device.stores.credentials.deleteCredential(await addServer(device, BLOG_SETTINGS));

  await importTexts(FILEZILLA_XML);

  expect(await getCredential("Production")).toEqual({ password: "fake-password-1" });
});

test("recognizes a site whose username was entered after an earlier import", async () => {
  await addServer(device, { host: "web" });

  expect((await importTexts("Host web")).additions).toEqual([]);
});

test("links a site to the jump host in the same file", async () => {
  await importTexts("Host web\nProxyJump gate\nHost gate");

  expect(getServer("web").jumpServerId).toBe(getServer("gate").id);
});

test("creates one server for a jump host that is not a site", async () => {
  const plan = await importTexts("Host web db\nProxyJump me@gate.example.com");

  expect(plan.additions.map(({ settings }) => settings.name)).toEqual(["web", "db", "gate.example.com"]);
  expect(getServer("db").jumpServerId).toBe(getServer("gate.example.com").id);
});

test("links a site to a jump host that is already saved", async () => {
  const jumpServerId = await addServer(device);

  await importTexts("Host db\nProxyJump deploy@web1.example.com");

  expect(getServer("db").jumpServerId).toBe(jumpServerId);
});

test("does not make a jump host its own jump host", async () => {
  await importTexts("Host gate\nHost *\nProxyJump gate");

  expect(getServer("gate").jumpServerId).toBeUndefined();
});

test("distinguishes one private address behind two jump hosts", async () => {
  await importTexts("Host first\nHostName 10.0.0.5\nProxyJump gate-a");

  await importTexts("Host second\nHostName 10.0.0.5\nProxyJump gate-b");

  expect(getServer("second")).toBeDefined();
});

test("shortens a long name without splitting a character", async () => {
  const plan = await importTexts(`[Sessions\\${"a".repeat(59)}🍞]\nHostName=example.com`);

  expect(plan.additions[0].settings.name).toBe("a".repeat(59));
});

test("converts a DOS path to the form that Windows servers accept", async () => {
  await importTexts(FILEZILLA_XML.replace("1 0 11 public_html", "3 0 2 C: 3 ftp"));

  expect(getServer("Blog").initialPath).toBe("/C:/ftp");
});

test("lists a bad file among several as skipped", async () => {
  const plan = await importTexts("Host web", "Dear Sam");

  expect(plan.skippedEntries).toMatchObject([{ name: "file-1", reason: "unknown-format" }]);
});

test("refuses a file over 5 MB without opening it", async () => {
  const file = { name: "large.xml", path: "/nonexistent", size: 5 * 1024 * 1024 + 1 };

  await expect(readImportFiles(device.services.localFiles, [file])).rejects.toMatchObject({ code: "too-large" });
});
