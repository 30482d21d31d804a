import { createMemoryStorage } from "@test/fakes/memory-storage";
import DOCUMENTS from "@test/fixtures/transfers/format-1.json";
import { loadReplacementJournal } from "@/core/replacement/replacement-journal";
import { getSiblingPath } from "@/core/replacement/replacement-record";
import { loadJobManifest } from "./job-manifest";
import { loadJobStore } from "./job-store";

const [JOBS, ITEMS, RECORDS] = Object.values(DOCUMENTS).map(({ data }) => data);
const storage = createMemoryStorage(
  Object.fromEntries(Object.entries(DOCUMENTS).map(([key, document]) => [key, JSON.stringify(document)])),
);

test("jobs in format 1 load whole", async () => {
  expect((await loadJobStore(storage)).getAll()).toEqual(JOBS);
});

test("a manifest in format 1 loads whole", async () => {
  const manifest = await loadJobManifest(storage, JOBS[0].id);

  expect(ITEMS.map(({ id }) => manifest.getItem(id))).toEqual(ITEMS);
});

test("replacement records in format 1 load whole", async () => {
  const journal = await loadReplacementJournal({ storage });

  expect(RECORDS.map(({ id }) => journal.getRecord(id))).toEqual(RECORDS);
});

test("a record in format 1 still names the file that it left on the server", () => {
  expect(getSiblingPath(RECORDS[1], "old")).toBe("/site/.siteskiff-3d9c5f41-6e0a-4f88-b154-902d7c3eaf06-old.php");
});
