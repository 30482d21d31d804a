import { randomBytes } from "node:crypto";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { RemoteError } from "@/core/remote/remote-error";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;
const MODIFIED_AT = Date.UTC(2024, 4, 17, 9, 30, 12);

let fixture;
let remote;
let sourceFile;
beforeEach(async () => {
  fixture = await createTransferFixture([0, 0, 0]);
  remote = fixture.remote;
  sourceFile = remote.files.addFile("/site/v1.2/assets/hero.jpg", CONTENT);
});
afterEach(() => fixture.stop());

async function runDuplicate() {
  return fixture.waitForJob(await fixture.transfers.enqueueDuplicate(SERVER_ID, "/site/v1.2"));
}

function getCopy(relativePath) {
  return remote.files.getNode(`/site/v1.2 (1)/${relativePath}`);
}

test("copies the files into a numbered directory beside the original", async () => {
  expect(await runDuplicate()).toMatchObject({ state: "done", name: "v1.2 (1)", doneBytes: CONTENT.length });
  expect(getCopy("assets/hero.jpg").content.equals(CONTENT)).toBe(true);
});

test("keeps a file's modification time", async () => {
  sourceFile.modifiedAt = MODIFIED_AT;

  await runDuplicate();

  expect(getCopy("assets/hero.jpg").modifiedAt).toBe(MODIFIED_AT);
});

test("keeps a file's mode, except for setuid and setgid", async () => {
  sourceFile.mode = 0o6750;

  await runDuplicate();

  expect(getCopy("assets/hero.jpg").mode).toBe(0o750);
});

test("keeps private directories private", async () => {
  remote.files.getNode("/site/v1.2").mode = 0o750;
  remote.files.getNode("/site/v1.2/assets").mode = 0o500;

  await runDuplicate();

  expect([remote.files.getNode("/site/v1.2 (1)").mode, getCopy("assets").mode]).toEqual([0o750, 0o700]);
});

test("resumes a file after a cut in its download and another in its upload", async () => {
  remote.interruptAt(2 * OFFSET, "cut");
  remote.createOverrides = (client) => ({
    writeFile(path, options) {
      if (options.offset === 0) remote.interruptAt(OFFSET, "cut");
      return client.writeFile(path, options);
    },
  });

  await runDuplicate();

  expect(remote.startOffsets).toEqual([0, 2 * OFFSET, 0, OFFSET]);
  expect(getCopy("assets/hero.jpg").content.equals(CONTENT)).toBe(true);
});

test("reports a link as missing from the copy, and copies the rest", async () => {
  remote.files.addLink("/site/v1.2/uploads", "assets");

  const job = await runDuplicate();

  expect(job).toMatchObject({ state: "failed", doneFileCount: 1 });
  expect(await fixture.transfers.getFileFailures(job.id)).toMatchObject([
    { relativePath: "uploads", error: { code: "link-not-copied" } },
  ]);
});

test("Retry finishes once the user has added the missing link", async () => {
  remote.files.addLink("/site/v1.2/uploads", "assets");
  const failedJob = await runDuplicate();
  remote.files.addLink("/site/v1.2 (1)/uploads", "assets");

  expect(await fixture.runRetry(failedJob)).toMatchObject({ state: "done" });
});

test("keeps no copied file on the device while another has failed", async () => {
  remote.files.addFile("/site/v1.2/.env", "secret").mode = 0;

  await runDuplicate();

  expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
});

test("Retry after a full disk completes the same copy", async () => {
  const checkSpace = jest.fn().mockRejectedValueOnce(new RemoteError("disk-full")).mockResolvedValue();
  remote.createOverrides = (client) => ({ writeFile: (...args) => checkSpace().then(() => client.writeFile(...args)) });
  const failedJob = await runDuplicate();

  await fixture.runRetry(failedJob);

  expect(fixture.listSiteNames()).toEqual(["v1.2", "v1.2 (1)"]);
  expect(getCopy("assets/hero.jpg").content.equals(CONTENT)).toBe(true);
});

test("a second copy gets the next number", async () => {
  await runDuplicate();

  expect(await runDuplicate()).toMatchObject({ state: "done", name: "v1.2 (2)" });
});

test("creates nothing if the original was deleted while the job was queued", async () => {
  remote.files.moveTree("/site/v1.2", "/elsewhere");

  expect(await runDuplicate()).toMatchObject({ state: "failed", error: { code: "not-found" } });
  expect(fixture.listSiteNames()).toEqual([]);
});
