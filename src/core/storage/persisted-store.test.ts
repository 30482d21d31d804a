import { createMemoryStorage } from "@test/fakes/memory-storage";
import * as z from "zod/mini";
import { loadPersistedStore } from "./persisted-store";

const FORMAT = { key: "counter", formatVersion: 1, schema: z.number() };

test("a new store reads what an earlier one wrote", async () => {
  const storage = createMemoryStorage();
  await (await loadPersistedStore(storage, FORMAT, 0)).update(() => 7);

  expect((await loadPersistedStore(storage, FORMAT, 0)).getState()).toBe(7);
});

test("concurrent updates see each other's result", async () => {
  const store = await loadPersistedStore(createMemoryStorage(), FORMAT, 0);

  await Promise.all([store.update(async (count) => count + 1), store.update(async (count) => count + 1)]);

  expect(store.getState()).toBe(2);
});

test.each([
  ["truncated JSON", '{"formatVersion":1,"da', "unreadable"],
  ["data of the wrong type", '{"formatVersion":1,"data":"7"}', "unreadable"],
  ["a newer format", '{"formatVersion":2,"data":7}', "newer-format"],
])("loading %s fails and leaves it stored", async (_description, json, code) => {
  const storage = createMemoryStorage({ counter: json });

  await expect(loadPersistedStore(storage, FORMAT, 0)).rejects.toMatchObject({ code });
  expect(await storage.getItem("counter")).toBe(json);
});

test("a failed write is reported and leaves the state unchanged", async () => {
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error("database or disk is full")) };
  const store = await loadPersistedStore(storage, FORMAT, 0);

  await expect(store.update(() => 7)).rejects.toMatchObject({ code: "write-failed" });
  expect(store.getState()).toBe(0);
});

test("refuses to store a value that it could not load again", async () => {
  const store = await loadPersistedStore(createMemoryStorage(), FORMAT, 0);

  await expect(store.update(() => Number.NaN)).rejects.toMatchObject({ code: "write-failed" });
});
