import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createFakeServices } from "@test/fakes/fake-services";
import format1 from "@test/fixtures/editor/format-1.json";
import pDefer from "p-defer";
import { getStores } from "@/stores/stores";
import { loadDraftStore } from "./draft-store";

const LOCATION = { serverId: "server-1", path: "/var/www/.env" };
const DRAFT = { text: "DB_PASSWORD=hunter2 caf\udce9 日本\r\n", savedText: "DB_PASSWORD=\r\n" };

let services;
let directory;
let drafts;
beforeEach(async () => {
  services = await createFakeServices();
  directory = `${services.localFiles.privateDirectory}/drafts`;
  drafts = await loadDraftStore(services);
});

test("keeps bytes that are not UTF-8 across a restart", async () => {
  await drafts.writeDraft(LOCATION, DRAFT);

  expect(await (await loadDraftStore(services)).readDraft(LOCATION)).toEqual(DRAFT);
});

test("stores no plaintext in the private directory", async () => {
  await drafts.writeDraft(LOCATION, DRAFT);

  const [fileName] = readdirSync(directory);
  expect(readFileSync(`${directory}/${fileName}`, "latin1")).not.toContain("hunter2");
});

test("keeps one file for a draft that is written repeatedly", async () => {
  await Promise.all([drafts.writeDraft(LOCATION, DRAFT), drafts.writeDraft(LOCATION, DRAFT)]);

  expect(readdirSync(directory)).toHaveLength(1);
});

test("deletes the file of a deleted draft", async () => {
  await drafts.writeDraft(LOCATION, DRAFT);

  await drafts.deleteDraft(LOCATION);

  expect(readdirSync(directory)).toEqual([]);
});

test("keeps the earlier draft if the app is killed in the middle of a write", async () => {
  await drafts.writeDraft(LOCATION, DRAFT);
  const killed = pDefer();
  jest.spyOn(services.localFiles, "openWriter").mockImplementation((path) => {
    writeFileSync(path, "partial");
    killed.resolve();
    return new Promise(() => undefined);
  });

  void drafts.writeDraft(LOCATION, { ...DRAFT, text: "newer" });
  await killed.promise;

  expect(await (await loadDraftStore(services)).readDraft(LOCATION)).toEqual(DRAFT);
});

test("reports a draft whose key is lost as unreadable", async () => {
  await drafts.writeDraft(LOCATION, DRAFT);
  await services.secureStorage.removeItem("editor.draftKey");

  await expect((await loadDraftStore(services)).readDraft(LOCATION)).rejects.toMatchObject({ code: "unreadable" });
});

async function loadFormat1Stores() {
  for (const storageName of ["storage", "secureStorage"]) {
    for (const [key, document] of Object.entries(format1[storageName])) {
      await services[storageName].setItem(key, JSON.stringify(document));
    }
  }
  mkdirSync(directory, { recursive: true });
  for (const [name, base64] of Object.entries(format1.files)) writeFileSync(`${directory}/${name}`, base64, "base64");
  return getStores(services);
}

test("opens the draft of format 1", async () => {
  const stores = await loadFormat1Stores();

  expect(await stores.drafts.readDraft(LOCATION)).toEqual(DRAFT);
});

test("opens the settings of format 1", async () => {
  const stores = await loadFormat1Stores();

  expect(stores.editorSettings.getState()).toEqual({ fontSize: 16, wrapsLines: false });
});
