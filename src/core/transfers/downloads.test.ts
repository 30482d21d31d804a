import { randomBytes } from "node:crypto";
import { rmSync, statSync, truncateSync } from "node:fs";
import { createNode } from "@test/fakes/memory-file-system";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { LocalFileError } from "@/core/files/local-files";
import { RemoteError } from "@/core/remote/remote-error";
import { MAX_JOB_ITEM_COUNT } from "./process-items";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;
const MODIFIED_AT = Date.UTC(2024, 4, 17, 9, 30, 12);

let fixture;
let remote;
beforeEach(async () => {
  fixture = await createTransferFixture([0, 0, 0]);
  remote = fixture.remote;
});
afterEach(() => fixture.stop());

function runUntilPaused(name) {
  remote.interruptAt(OFFSET, () => fixture.transfers.pauseJob(fixture.transfers.jobs.getState()[0].id));
  return fixture.runDownload(name);
}

describe("a file", () => {
  let source;
  beforeEach(() => {
    source = Object.assign(remote.files.addFile("/site/backup.tar", CONTENT), { modifiedAt: MODIFIED_AT });
  });

  test("keeps its bytes", async () => {
    const job = await fixture.runDownload("backup.tar");

    expect(job).toMatchObject({ state: "done", doneBytes: CONTENT.length, doneFileCount: 1 });
    expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
  });

  test("keeps its modification time", async () => {
    const job = await fixture.runDownload("backup.tar");

    expect(statSync(job.localPath).mtimeMs).toBe(MODIFIED_AT);
  });

  test("never overwrites another download, even a simultaneous one", async () => {
    await fixture.startDownloads("backup.tar", "backup.tar", "backup.tar");
    await fixture.transfers.waitUntilIdle();

    expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["backup (1).tar", "backup (2).tar", "backup.tar"]);
  });

  test.each([
    ["modification time", { content: randomBytes(CONTENT.length), modifiedAt: MODIFIED_AT + 1000 }],
    ["size", { content: randomBytes(CONTENT.length - 1) }],
  ])("restarts and says so when the source's %s changed during a pause", async (_name, changes) => {
    const pausedJob = await runUntilPaused("backup.tar");
    Object.assign(source, changes);

    expect(await fixture.runResume(pausedJob)).toMatchObject({ state: "done", restartReason: "source-changed" });
    expect(fixture.readDownload("backup.tar").equals(changes.content)).toBe(true);
  });

  test("restarts when the source changes while it is being read", async () => {
    const newContent = randomBytes(CONTENT.length);
    remote.interruptAt(OFFSET, () => remote.files.addFile("/site/backup.tar", newContent));

    expect(await fixture.runDownload("backup.tar")).toMatchObject({ state: "done", restartReason: "source-changed" });
    expect(fixture.readDownload("backup.tar").equals(newContent)).toBe(true);
  });

  test.each([
    ["is appended to is downloaded", (content) => [content, randomBytes(100)], { state: "done" }],
    ["is rewritten fails", (content) => [randomBytes(100), content], { error: { code: "size-mismatch" } }],
  ])("that constantly %s", async (_name, getNextParts, expectedJob) => {
    remote.createOverrides = (client) => ({
      stat(path) {
        source.content = Buffer.concat(getNextParts(source.content));
        return client.stat(path);
      },
    });

    expect(await fixture.runDownload("backup.tar")).toMatchObject(expectedJob);
  });

  test("resumes from what the partial file holds when that is less than the checkpoint", async () => {
    const pausedJob = await runUntilPaused("backup.tar");
    const [partialFile] = fixture.listLocalFiles("privateDirectory");
    truncateSync(`${fixture.localFiles.privateDirectory}/${partialFile}`, 1000);

    await fixture.runResume(pausedJob);

    expect(remote.startOffsets).toEqual([0, 1000]);
    expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
  });

  test("restarts when the server refuses to resume", async () => {
    remote.createOverrides = (client) => ({
      readFile: (path, options) =>
        options.offset > 0 ? Promise.reject(new RemoteError("resume-refused")) : client.readFile(path, options),
    });
    remote.interruptAt(OFFSET, "cut");

    expect(await fixture.runDownload("backup.tar")).toMatchObject({ state: "done", restartReason: "resume-refused" });
    expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
  });

  test("fails when the server ends the data early", async () => {
    remote.createOverrides = (client) => ({
      readFile: (path, options) => client.readFile(path, { ...options, endOffset: OFFSET }),
    });

    expect(await fixture.runDownload("backup.tar")).toMatchObject({
      state: "failed",
      error: { code: "size-mismatch" },
    });
    expect(fixture.listLocalFiles("downloadDirectory")).toEqual([]);
  });

  describe("that fills the device", () => {
    let failedJob;
    beforeEach(async () => {
      remote.interruptAt(OFFSET, () => Promise.reject(new LocalFileError("disk-full", "ENOSPC")));
      failedJob = await fixture.runDownload("backup.tar");
    });

    test("fails with that cause", () => {
      expect(failedJob).toMatchObject({ state: "failed", error: { origin: "local", code: "disk-full" } });
    });

    test("resumes on Retry", async () => {
      await fixture.runRetry(failedJob);

      expect(remote.startOffsets).toEqual([0, OFFSET]);
      expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
    });
  });
});

describe("a directory", () => {
  beforeEach(() => {
    remote.files.addFile("/site/www/index.html", "<h1>Home</h1>").modifiedAt = MODIFIED_AT;
    remote.files.addFile("/site/www/assets/hero.jpg", CONTENT);
  });

  test("is one job that counts its files", async () => {
    const job = await fixture.runDownload("www");

    expect(job).toMatchObject({ state: "done", fileCount: 2, doneFileCount: 2, totalBytes: CONTENT.length + 13 });
    expect(fixture.readDownload("www/assets/hero.jpg").equals(CONTENT)).toBe(true);
  });

  test("keeps an empty subdirectory", async () => {
    remote.files.addDirectory("/site/www/cache");

    const job = await fixture.runDownload("www");

    expect(statSync(`${job.localPath}/cache`).isDirectory()).toBe(true);
  });

  test("keeps the modification time of a small file", async () => {
    const job = await fixture.runDownload("www");

    expect(statSync(`${job.localPath}/index.html`).mtimeMs).toBe(MODIFIED_AT);
  });

  test("resumes where it stopped", async () => {
    remote.interruptAt(OFFSET, "cut");

    await fixture.runDownload("www");

    expect(remote.startOffsets).toEqual([0, 0, OFFSET]);
    expect(fixture.readDownload("www/assets/hero.jpg").equals(CONTENT)).toBe(true);
  });

  test("does not merge into an earlier download", async () => {
    await fixture.runDownload("www");

    expect(await fixture.runDownload("www")).toMatchObject({ state: "done", name: "www (1)" });
    expect(fixture.listLocalFiles("downloadDirectory")).toHaveLength(4);
  });

  test("starts again when its local directory was deleted during a pause", async () => {
    const pausedJob = await runUntilPaused("www");
    rmSync(pausedJob.localPath, { recursive: true });

    await fixture.runResume(pausedJob);

    expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["www/assets/hero.jpg", "www/index.html"]);
  });

  test("reports an unreadable file and downloads the rest", async () => {
    remote.files.addFile("/site/www/.env", "secret").mode = 0;

    const job = await fixture.runDownload("www");

    expect(job).toMatchObject({ state: "failed", fileCount: 3, doneFileCount: 2, failedFileCount: 1 });
    expect(await fixture.transfers.getFileFailures(job.id)).toMatchObject([
      { relativePath: ".env", error: { code: "permission-denied", path: "/site/www/.env" } },
    ]);
  });

  test("Retry fetches only what an unreadable subdirectory held", async () => {
    remote.files.getNode("/site/www/assets").mode = 0;
    const failedJob = await fixture.runDownload("www");
    remote.files.getNode("/site/www/assets").mode = 0o755;

    expect(await fixture.runRetry(failedJob)).toMatchObject({ state: "done", doneFileCount: 2, failedFileCount: 0 });
    expect(remote.startOffsets).toHaveLength(2);
  });

  test("copies a link to a file, and skips other links and special files", async () => {
    remote.files.addLink("/site/www/home.html", "index.html");
    remote.files.addLink("/site/www/loop", ".");
    remote.files.addLink("/site/www/broken", "missing");
    remote.files.addNode("/site/www/php.sock", createNode("other"));

    expect(await fixture.runDownload("www")).toMatchObject({ state: "done", doneFileCount: 3, skippedFileCount: 3 });
    expect(fixture.readDownload("www/home.html").toString()).toBe("<h1>Home</h1>");
  });

  test("fetches all of a small file that grew after it was listed", async () => {
    remote.createOverrides = (client) => ({
      list: (path) => client.list(path).finally(() => remote.files.addFile("/site/www/index.html", CONTENT)),
    });

    await fixture.runDownload("www");

    expect(fixture.readDownload("www/index.html").equals(CONTENT)).toBe(true);
  });

  test("keeps a listed name with path separators inside its own directory", async () => {
    const entry = { name: "../../escape.txt", path: "/escape.txt", type: "file", size: 0, modifiedAt: 1 };
    remote.createOverrides = () => ({ list: async () => [entry], readFile: async () => undefined });

    await fixture.runDownload("www");

    expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["www/.._.._escape.txt"]);
  });

  test("is refused before any file is read when it exceeds the item limit", async () => {
    const entries = Array.from({ length: MAX_JOB_ITEM_COUNT }, (_, index) => ({ name: `${index}`, type: "file" }));
    remote.createOverrides = () => ({ list: async () => entries });

    expect(await fixture.runDownload("www")).toMatchObject({ state: "failed", error: { code: "limit-exceeded" } });
    expect(remote.startOffsets).toEqual([]);
  });
});
