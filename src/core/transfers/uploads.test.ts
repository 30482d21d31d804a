import { randomBytes } from "node:crypto";
import { rmSync, utimesSync } from "node:fs";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { waitUntil } from "@test/support/wait-until";
import { RemoteError } from "@/core/remote/remote-error";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;
const MODIFIED_AT = Date.UTC(2024, 4, 17, 9, 30, 12);

let fixture;
let remote;
let sourcePath;
beforeEach(async () => {
  fixture = await createTransferFixture([0, 0, 0]);
  remote = fixture.remote;
  sourcePath = fixture.writeSource("logo.png", CONTENT);
  utimesSync(sourcePath, new Date(), new Date(MODIFIED_AT));
});
afterEach(() => fixture.stop());

async function runUpload(name, choice) {
  const [jobId] = await fixture.startUploads(name);
  if (choice) (await fixture.waitForConflict()).respond({ choice, appliesToAll: false });
  return fixture.waitForJob(jobId);
}

function runUntilPaused(choice) {
  remote.interruptAt(OFFSET, () => fixture.transfers.pauseJob(fixture.transfers.jobs.getState()[0].id));
  return runUpload("logo.png", choice);
}

function hasContent(name, expectedContent) {
  return remote.files.getNode(`/site/${name}`).content.equals(expectedContent);
}

describe("a file", () => {
  test("keeps its bytes", async () => {
    expect(await runUpload("logo.png")).toMatchObject({ state: "done", doneBytes: CONTENT.length });
    expect(hasContent("logo.png", CONTENT)).toBe(true);
    expect(fixture.listSiteNames()).toEqual(["logo.png"]);
  });

  test("keeps its modification time", async () => {
    await runUpload("logo.png");

    expect(remote.files.getNode("/site/logo.png").modifiedAt).toBe(MODIFIED_AT);
  });

  test("is a hidden file with the same extension until it is complete", async () => {
    await runUntilPaused();

    expect(fixture.listSiteNames()).toEqual([expect.stringMatching(/^\.siteskiff-.+\.png$/)]);
  });

  test("resumes from the acknowledged offset when the partial file is longer and has a hole", async () => {
    const pausedJob = await runUntilPaused();
    const partialFile = remote.files.getNode(`/site/${fixture.listSiteNames()[0]}`);
    partialFile.content = Buffer.from(CONTENT).fill(0, OFFSET, OFFSET + 1000);

    await fixture.runResume(pausedJob);

    expect(remote.startOffsets).toEqual([0, OFFSET]);
    expect(hasContent("logo.png", CONTENT)).toBe(true);
  });

  test("resumes from the partial file's size when the server lost acknowledged bytes", async () => {
    const pausedJob = await runUntilPaused();
    remote.files.getNode(`/site/${fixture.listSiteNames()[0]}`).content = CONTENT.subarray(0, 1000);

    await fixture.runResume(pausedJob);

    expect(remote.startOffsets).toEqual([0, 1000]);
    expect(hasContent("logo.png", CONTENT)).toBe(true);
  });

  test("that is paused keeps its partial file through a restart of the app", async () => {
    const pausedJob = await runUntilPaused();

    await fixture.restartApp();
    await fixture.replacer.recoverServer(SERVER_ID, await fixture.connections.getClient(SERVER_ID));
    await fixture.runResume(pausedJob);

    expect(remote.startOffsets).toEqual([0, OFFSET]);
  });

  test("restarts and says so when the source changed during a pause", async () => {
    const pausedJob = await runUntilPaused();
    const newContent = randomBytes(CONTENT.length);
    fixture.writeSource("logo.png", newContent);

    expect(await fixture.runResume(pausedJob)).toMatchObject({ state: "done", restartReason: "source-changed" });
    expect(hasContent("logo.png", newContent)).toBe(true);
    expect(fixture.listSiteNames()).toEqual(["logo.png"]);
  });

  test("restarts when the source changes while it is being sent", async () => {
    const newContent = randomBytes(CONTENT.length);
    remote.interruptAt(OFFSET, () => void fixture.writeSource("logo.png", newContent));

    expect(await runUpload("logo.png")).toMatchObject({ state: "done", restartReason: "source-changed" });
    expect(hasContent("logo.png", newContent)).toBe(true);
  });

  test.each(["resume-refused", "data-connection-failed"])("restarts when each resume fails with %s", async (code) => {
    remote.createOverrides = (client) => ({
      writeFile: (path, options) =>
        options.offset > 0 ? Promise.reject(new RemoteError(code)) : client.writeFile(path, options),
    });
    remote.interruptAt(OFFSET, "cut");

    expect(await runUpload("logo.png")).toMatchObject({ state: "done", restartReason: "resume-refused" });
    expect(hasContent("logo.png", CONTENT)).toBe(true);
    expect(fixture.listSiteNames()).toEqual(["logo.png"]);
  });

  test("does not conflict with itself when the reply to its rename is lost", async () => {
    remote.createOverrides = (client, failRequest) => ({
      rename: (...paths) => client.rename(...paths).then(() => failRequest("cut")),
    });

    expect(await runUpload("logo.png")).toMatchObject({ state: "done" });
    expect(remote.startOffsets).toEqual([0]);
  });

  describe("whose source was deleted during a pause", () => {
    let job;
    beforeEach(async () => {
      const pausedJob = await runUntilPaused();
      rmSync(sourcePath);
      job = await fixture.runResume(pausedJob);
    });

    test("fails with that cause", () => {
      expect(job).toMatchObject({ state: "failed", error: { origin: "local", code: "not-found" } });
    });

    test("has its partial file deleted", async () => {
      await waitUntil(() => fixture.replacer.getServerIdsToRecover().length === 0);

      expect(fixture.listSiteNames()).toEqual([]);
    });
  });
});

describe("a replacement", () => {
  beforeEach(() => {
    remote.files.addFile("/site/logo.png", "old");
  });

  test("that is cancelled while paused leaves only the old file", async () => {
    const pausedJob = await runUntilPaused("replace");
    await fixture.connections.disconnect(SERVER_ID);

    fixture.transfers.cancelJob(pausedJob.id);
    await waitUntil(() => fixture.listSiteNames().length === 1);

    expect(remote.files.readText("/site/logo.png")).toBe("old");
  });

  test("that fills the server's disk fails with that cause and leaves only the old file", async () => {
    remote.interruptAt(OFFSET, () => Promise.reject(new RemoteError("disk-full")));

    expect(await runUpload("logo.png", "replace")).toMatchObject({ state: "failed", error: { code: "disk-full" } });
    expect(fixture.listSiteNames()).toEqual(["logo.png"]);
    expect(remote.files.readText("/site/logo.png")).toBe("old");
  });

  test("that failed in an outage has its temporary file deleted at the next connection", async () => {
    remote
      .interruptAt(OFFSET, "cut")
      .then(() => Object.assign(remote, { connectError: new RemoteError("unreachable") }));
    expect(await runUpload("logo.png", "replace")).toMatchObject({ state: "failed" });
    remote.connectError = undefined;

    await fixture.connections.getClient(SERVER_ID);
    await waitUntil(() => fixture.listSiteNames().length === 1);

    expect(remote.files.readText("/site/logo.png")).toBe("old");
  });
});

describe("a directory", () => {
  beforeEach(() => {
    fixture.writeSource("www/index.html", "new");
    fixture.writeSource("www/assets/hero.jpg", CONTENT);
  });

  test("resumes where it stopped, without asking about its own directory", async () => {
    remote.interruptAt(OFFSET, "cut");

    expect(await runUpload("www")).toMatchObject({ state: "done", fileCount: 2, doneFileCount: 2 });
    expect(remote.startOffsets).toContain(OFFSET);
    expect(hasContent("www/assets/hero.jpg", CONTENT)).toBe(true);
  });

  test("merges on Replace, keeping the server's other files and the replaced files' modes", async () => {
    remote.files.addFile("/site/www/index.html", "old").mode = 0o640;
    remote.files.addFile("/site/www/.env", "secret");

    await runUpload("www", "replace");

    expect(remote.files.getNode("/site/www/index.html")).toMatchObject({ content: Buffer.from("new"), mode: 0o640 });
    expect(remote.files.readText("/site/www/.env")).toBe("secret");
  });

  test("reports a subdirectory whose name is a file on the server, and uploads the rest", async () => {
    remote.files.addFile("/site/www/assets", "a file");

    const job = await runUpload("www", "replace");

    expect(job).toMatchObject({ state: "failed", doneFileCount: 1, error: { code: "already-exists" } });
    expect(remote.files.readText("/site/www/assets")).toBe("a file");
  });

  test("invalidates the listing of each directory that it changed", async () => {
    await runUpload("www");

    expect(new Set(fixture.invalidatedPaths)).toEqual(new Set(["/site", "/site/www", "/site/www/assets"]));
  });
});
