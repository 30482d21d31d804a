import { randomBytes } from "node:crypto";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import pDefer from "p-defer";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;
const PATH = "/site/logo.png";

let fixture;
let remote;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  fixture = await createTransferFixture([]);
  remote = fixture.remote;
  remote.files.addFile(PATH, "original");
  fixture.writeSource("logo.png", CONTENT);
});
afterEach(async () => {
  await fixture.stop();
  jest.useRealTimers();
});

async function interruptUpload(fault) {
  const interruption = remote.interruptAt(OFFSET, fault);
  const [jobId] = await fixture.startUploads("logo.png");
  (await fixture.waitForConflict()).respond({ choice: "replace", appliesToAll: false });
  await interruption;
  return jobId;
}

describe("Retry of a failed upload", () => {
  let jobId;
  beforeEach(async () => {
    jobId = await interruptUpload("cut");
    await fixture.waitForJob(jobId);
  });

  test("resumes if it makes the next connection itself", async () => {
    fixture.transfers.retryJob(jobId);

    expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
    expect(remote.startOffsets).toEqual([0, OFFSET]);
  });

  test("reports no resume if an earlier connection deleted the partial file", async () => {
    await fixture.replacer.recoverServer(SERVER_ID, await fixture.connections.getClient(SERVER_ID));
    const stall = remote.interruptAt(0, "hang");

    fixture.transfers.retryJob(jobId);
    await stall;
    jest.advanceTimersByTime(1000);

    expect(fixture.transfers.progress.getState()[jobId]).toMatchObject({ doneBytes: 0, resumedFromBytes: 0 });
  });

  test("reports no resume while it is connecting", async () => {
    const connectionAttempt = pDefer();
    jest.spyOn(fixture.connections, "getClient").mockImplementation(() => {
      connectionAttempt.resolve();
      return pDefer().promise;
    });

    fixture.transfers.retryJob(jobId);
    await connectionAttempt.promise;
    jest.advanceTimersByTime(1000);

    expect(fixture.transfers.progress.getState()[jobId]).toMatchObject({ phase: "preparing", resumedFromBytes: 0 });
  });

  test("writes nothing after the server's host was edited", async () => {
    await fixture.editServer({ host: "web2.example.com" });

    fixture.transfers.retryJob(jobId);

    expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "failed", error: { code: "server-changed" } });
    expect(remote.files.readText(PATH)).toBe("original");
  });
});

describe("suspendJobs", () => {
  test("resolves after an aborted in-place upload has restored the original", async () => {
    remote.files.getNode("/site").mode = 0o555;
    const suspension = pDefer();

    await interruptUpload(() => suspension.resolve(fixture.transfers.suspendJobs()));
    await suspension.promise;

    expect(remote.files.readText(PATH) === "original").toBe(true);
  });

  test("resolves after a timeout if an upload does not end", async () => {
    await interruptUpload("hang");

    const suspension = fixture.transfers.suspendJobs();
    await jest.advanceTimersByTimeAsync(5000);

    await expect(suspension).resolves.toBeUndefined();
  });
});
