import { randomBytes } from "node:crypto";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { waitUntil } from "@test/support/wait-until";
import pDefer from "p-defer";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;

let fixture;
let remote;
beforeEach(async () => {
  fixture = await createTransferFixture([]);
  remote = fixture.remote;
});
afterEach(() => fixture.stop());

/** In memory, a run lasts until the next progress sample only if it waits for something. */
function waitUntilBlockedOrEnded(jobId) {
  return waitUntil(() => fixture.transfers.progress.getState()[jobId] ?? fixture.getJob(jobId).finishedAt);
}

test("a download waits for a write that is overwriting its source in place", async () => {
  remote.files.addFile("/site/site.db", "original");
  remote.files.getNode("/site").mode = 0o555;
  const writeRelease = pDefer();
  const writeStall = remote.interruptAt(OFFSET, () => writeRelease.promise);
  const client = await fixture.connections.getClient(SERVER_ID);
  const write = fixture.replacer.replaceFile(SERVER_ID, client, "/site/site.db", CONTENT);
  await writeStall;

  const [jobId] = await fixture.startDownloads("site.db");
  await waitUntilBlockedOrEnded(jobId);
  writeRelease.resolve();
  await Promise.all([write, fixture.waitForJob(jobId)]);

  expect(fixture.readDownload("site.db").equals(CONTENT)).toBe(true);
});

test("Retry does not resume a partial file whose deletion is in flight", async () => {
  fixture.writeSource("site.db", CONTENT);
  remote.interruptAt(OFFSET, "cut");
  const [jobId] = await fixture.startUploads("site.db");
  await fixture.waitForJob(jobId);
  const [deletionStart, deletionRelease] = [pDefer(), pDefer()];
  remote.createOverrides = (client) => ({
    deleteFile(path) {
      deletionStart.resolve();
      return deletionRelease.promise.then(() => client.deleteFile(path));
    },
  });
  await Promise.all([fixture.connections.getClient(SERVER_ID), deletionStart.promise]);

  fixture.transfers.retryJob(jobId);
  await waitUntilBlockedOrEnded(jobId);
  deletionRelease.resolve();

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
  expect(remote.startOffsets).toEqual([0, 0]);
});

test("the second of two simultaneous uploads of one directory name is a conflict", async () => {
  fixture.writeSource("first/www/index.html", "first");
  fixture.writeSource("second/www/index.html", "second");
  const secondCreation = pDefer();
  let creationCount = 0;
  remote.createOverrides = (client) => ({
    createDirectory(path) {
      if (++creationCount === 2) secondCreation.resolve();
      return secondCreation.promise.then(() => client.createDirectory(path));
    },
  });
  fixture.transfers.conflicts.subscribe(([prompt]) => prompt?.respond({ choice: "keep-both", appliesToAll: false }));

  await fixture.startUploads("first/www", "second/www");
  await fixture.transfers.waitUntilIdle();

  expect(fixture.listSiteNames()).toEqual(["www", "www (1)"]);
});
