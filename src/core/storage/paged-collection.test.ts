import { createMemoryStorage } from "@test/fakes/memory-storage";
import * as z from "zod/mini";
import { loadPagedCollection } from "./paged-collection";

const FORMAT = { key: "records", formatVersion: 1, schema: z.object({ id: z.string(), value: z.number() }) };
const RECORDS = Array.from({ length: 250 }, (_, index) => ({ id: `record-${index}`, value: index }));

let storage;
let collection;
beforeEach(async () => {
  storage = createMemoryStorage();
  collection = await loadPagedCollection(storage, FORMAT);
  RECORDS.forEach(collection.set);
  await collection.flush();
});

async function loadRecords() {
  return (await loadPagedCollection(storage, FORMAT)).getAll();
}

test("stores the records in pages and loads them in order", async () => {
  expect([...storage.items.keys()]).toEqual(["records.0", "records.1", "records.2"]);
  expect(await loadRecords()).toEqual(RECORDS);
});

test("a change rewrites only its page", async () => {
  const setItem = jest.spyOn(storage, "setItem");

  collection.set({ id: "record-150", value: -1 });
  await collection.flush();

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(["records.1"]);
});

test("an emptied page does not hide the pages after it", async () => {
  for (const { id } of RECORDS.slice(0, 200)) collection.delete(id);
  await collection.flush();

  expect(await loadRecords()).toEqual(RECORDS.slice(200));
});

test("an empty collection leaves nothing in the storage", async () => {
  for (const { id } of RECORDS) collection.delete(id);
  await collection.flush();

  expect(storage.items.size).toBe(0);
});

test("the next flush stores what a failed one could not", async () => {
  jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("database or disk is full"));
  collection.delete("record-0");

  await expect(collection.flush()).rejects.toMatchObject({ code: "write-failed" });
  await collection.flush();

  expect(await loadRecords()).toEqual(RECORDS.slice(1));
});
