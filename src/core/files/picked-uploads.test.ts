import { existsSync, mkdirSync, readdirSync, writeFileSync } from "node:fs";
import { addTrustedServer, createTestDevice } from "@test/support/test-device";
import { waitUntil } from "@test/support/wait-until";
import { createPickedUploads } from "./picked-uploads";

let services, stores, serverId, copyDirectory;

async function uploadFile(name, isTemporaryCopy) {
  const path = `${services.localFiles.cacheDirectory}/${name}`;
  mkdirSync(services.localFiles.cacheDirectory, { recursive: true });
  writeFileSync(path, "content");
  const entry = { ...(await services.localFiles.stat(path)), isTemporaryCopy };
  await stores.pickedUploads.enqueueUploads(serverId, [entry], "/home/deploy");
  return stores.transfers.jobs.getState().at(-1);
}

async function runQueue() {
  services.deviceStatus.setState({ isOnline: true });
  await stores.transfers.waitUntilIdle();
}

beforeEach(async () => {
  ({ services, stores } = await createTestDevice());
  serverId = await addTrustedServer({ services, stores });
  copyDirectory = `${services.localFiles.privateDirectory}/upload-sources`;
  services.deviceStatus.setState({ isOnline: false });
});

test("uploads a temporary copy under its name after the system purged the cache", async () => {
  await uploadFile("photo.jpg", true);

  await services.localFiles.delete(services.localFiles.cacheDirectory);
  await runQueue();

  expect(stores.transfers.jobs.getState()).toMatchObject([{ state: "done", remotePath: "/home/deploy/photo.jpg" }]);
});

test("deletes a copy after its upload, but never an original", async () => {
  const original = await uploadFile("original.txt", false);
  await uploadFile("copy.txt", true);

  await runQueue();
  await waitUntil(() => readdirSync(copyDirectory).length === 0);

  expect(existsSync(original.localPath)).toBe(true);
});

test("keeps the copy of a cancelled job, which can be retried", async () => {
  const cancelledJob = await uploadFile("cancelled.txt", true);
  const removedJob = await uploadFile("removed.txt", true);

  stores.transfers.cancelJob(cancelledJob.id);
  stores.transfers.removeJob(removedJob.id);
  await waitUntil(() => !existsSync(removedJob.localPath));

  expect(existsSync(cancelledJob.localPath)).toBe(true);
});

test("at startup, deletes only the copies that no job needs", async () => {
  const queuedJob = await uploadFile("queued.txt", true);
  writeFileSync(`${copyDirectory}/orphan`, "");

  createPickedUploads(services.localFiles, stores.transfers);
  await waitUntil(() => !existsSync(`${copyDirectory}/orphan`));

  expect(existsSync(queuedJob.localPath)).toBe(true);
});
