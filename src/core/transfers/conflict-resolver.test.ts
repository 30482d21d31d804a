import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";

const NAMES = ["a.png", "b.png", "c.png", "d.png", "e.png"];

let fixture;
beforeEach(async () => {
  fixture = await createTransferFixture([0, 0, 0]);
  for (const name of NAMES) {
    fixture.remote.files.addFile(`/site/${name}`, "old");
    fixture.writeSource(name, "newer");
  }
});
afterEach(() => fixture.stop());

async function answerConflict(choice, appliesToAll = false) {
  const { request, respond } = await fixture.waitForConflict();
  respond({ choice, appliesToAll });
  return request;
}

function readRemote(name) {
  return fixture.remote.files.readText(`/site/${name}`);
}

test("the question describes both files and counts the rest of the batch", async () => {
  await fixture.startUploads(...NAMES);

  expect((await fixture.waitForConflict()).request).toMatchObject({
    existing: { isDirectory: false, size: 3 },
    incoming: { isDirectory: false, size: 5 },
    canReplace: true,
    remainingCount: 4,
  });
});

test("Keep both uploads under the first free numbered name", async () => {
  fixture.remote.files.addFile("/site/a (1).png", "older copy");
  const [jobId] = await fixture.startUploads("a.png");

  await answerConflict("keep-both");

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done", name: "a (2).png" });
  expect(["a.png", "a (1).png", "a (2).png"].map(readRemote)).toEqual(["old", "older copy", "newer"]);
});

test("Skip finishes the job and changes nothing", async () => {
  const [jobId] = await fixture.startUploads("a.png");

  await answerConflict("skip");

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done", skippedFileCount: 1, doneFileCount: 0 });
  expect(readRemote("a.png")).toBe("old");
});

test("Skip leaves a directory of the same name alone", async () => {
  fixture.remote.files.addDirectory("/site/www");
  fixture.writeSource("www/index.html", "newer");
  const [jobId] = await fixture.startUploads("www");

  await answerConflict("skip");

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done", skippedFileCount: 1, doneFileCount: 0 });
  expect(fixture.remote.files.getChildPaths("/site/www")).toEqual([]);
});

test("apply to all answers for the whole batch", async () => {
  await fixture.startUploads(...NAMES);

  await answerConflict("replace", true);
  await fixture.transfers.waitUntilIdle();

  expect(NAMES.map(readRemote)).toEqual(Array(5).fill("newer"));
});

test("apply to all does not answer for another batch", async () => {
  await fixture.startUploads("a.png", "b.png");
  await fixture.waitForConflict();
  await fixture.startUploads("c.png");

  await answerConflict("replace", true);

  expect(await answerConflict("skip")).toMatchObject({ remotePath: "/site/c.png" });
});

test("Replace is not offered for a file whose name is a directory on the server", async () => {
  fixture.remote.files.addDirectory("/site/a.png");

  await fixture.startUploads("a.png");

  expect(await answerConflict("skip")).toMatchObject({ canReplace: false });
});

test("pausing a job withdraws its question", async () => {
  const [jobId] = await fixture.startUploads("a.png");
  await fixture.waitForConflict();

  fixture.transfers.pauseJob(jobId);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "paused", conflictChoice: undefined });
  expect(fixture.transfers.conflicts.getState()).toEqual([]);
});

test("a file that appears on the server during the upload is not overwritten without a question", async () => {
  fixture.writeSource("late.png", "newer");
  fixture.remote.interruptAt(0, () => void fixture.remote.files.addFile("/site/late.png", "theirs"));
  const [jobId] = await fixture.startUploads("late.png");

  await answerConflict("skip");
  await fixture.waitForJob(jobId);

  expect(readRemote("late.png")).toBe("theirs");
});

test("a picked name with a path separator is refused", async () => {
  const source = { path: fixture.writeSource("x", ""), name: "../index.php", isDirectory: false, size: 0 };

  const queueing = fixture.transfers.enqueueUploads(SERVER_ID, [source], "/site");

  await expect(queueing).rejects.toMatchObject({ code: "invalid-name" });
});
