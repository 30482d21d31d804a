import { randomBytes } from "node:crypto";
import { SERVER_ID } from "@test/support/transfer-device";
import { createTransferFixture } from "@test/support/transfer-fixture";
import { waitUntil } from "@test/support/wait-until";
import { RemoteError } from "@/core/remote/remote-error";

const CONTENT = randomBytes(320 * 1024);
const OFFSET = 128 * 1024;

let fixture;
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  fixture = await createTransferFixture();
  fixture.remote.files.addFile("/site/backup.tar", CONTENT);
});
afterEach(async () => {
  await fixture.stop();
  jest.useRealTimers();
});

function getStates() {
  return fixture.transfers.jobs.getState().map(({ state }) => state);
}

/** Starts the download, and calls `action` with the job's id when OFFSET bytes have arrived. */
async function interruptDownload(action) {
  const getJobId = () => fixture.transfers.jobs.getState().at(-1).id;
  const fault = typeof action === "function" ? () => action(getJobId()) : action;
  const interruption = fixture.remote.interruptAt(OFFSET, fault);
  const [jobId] = await fixture.startDownloads("backup.tar");
  await interruption;
  return jobId;
}

/** Waits for the job's next backoff, runs it out and returns its length. */
async function elapseBackoff(jobId) {
  await waitUntil(() => fixture.getJob(jobId).retryAt > Date.now());
  const delayMs = fixture.getJob(jobId).retryAt - Date.now();
  jest.advanceTimersByTime(delayMs);
  return delayMs;
}

test("runs at most three jobs at once", async () => {
  const interruptions = [1, 2, 3].map(() => fixture.remote.interruptAt(0, "hang"));

  await fixture.startDownloads(...Array(5).fill("backup.tar"));
  await Promise.all(interruptions);

  expect(getStates()).toEqual(["running", "running", "running", "queued", "queued"]);
});

test("retries after 2, 4 and 8 seconds, then fails with the cause", async () => {
  fixture.remote.connectError = new RemoteError("unreachable");
  const [jobId] = await fixture.startDownloads("backup.tar");

  const delays = [await elapseBackoff(jobId), await elapseBackoff(jobId), await elapseBackoff(jobId)];

  expect(delays).toEqual([2000, 4000, 8000]);
  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "failed", error: { code: "unreachable" } });
  expect(fixture.remote.connectionCount).toBe(4);
});

test("a job that keeps making progress survives more than three cuts", async () => {
  for (let cutNumber = 1; cutNumber <= 6; cutNumber++) fixture.remote.interruptAt(cutNumber * 32 * 1024, "cut");
  const [jobId] = await fixture.startDownloads("backup.tar");

  for (let cutNumber = 1; cutNumber <= 6; cutNumber++) await elapseBackoff(jobId);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
  expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
});

test("queued jobs wait while their server is in backoff", async () => {
  fixture.remote.connectError = new RemoteError("unreachable");

  const jobIds = await fixture.startDownloads(...Array(5).fill("backup.tar"));
  await waitUntil(() => !getStates().includes("running"));

  expect(jobIds.map((jobId) => fixture.getJob(jobId).attempts)).toEqual([1, 1, 1, 0, 0]);
});

test("a refused login fails all of the server's jobs after one attempt", async () => {
  fixture.remote.connectError = new RemoteError("login-refused");

  await fixture.startDownloads(...Array(5).fill("backup.tar"));
  await fixture.transfers.waitUntilIdle();

  expect(getStates()).toEqual(Array(5).fill("failed"));
  expect(fixture.remote.connectionCount).toBe(1);
});

test("Retry logs in again after a refused login", async () => {
  fixture.remote.connectError = new RemoteError("login-refused");
  const [jobId] = await fixture.startDownloads("backup.tar");
  await fixture.waitForJob(jobId);
  fixture.remote.connectError = undefined;

  fixture.transfers.retryJob(jobId);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done", error: undefined });
});

test("an outage longer than all retries spends no attempt, and the job resumes afterwards", async () => {
  const jobId = await interruptDownload("hang");
  fixture.deviceStatus.setState({ isOnline: false });
  await fixture.connections.disconnect(SERVER_ID);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(fixture.getJob(jobId)).toMatchObject({ state: "queued", attempts: 0, doneBytes: OFFSET });
  fixture.deviceStatus.setState({ isOnline: true });

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
  expect(fixture.remote.startOffsets).toEqual([0, OFFSET]);
});

test("a paused job resumes from its offset", async () => {
  const jobId = await interruptDownload(fixture.transfers.pauseJob);
  const { state, doneBytes } = await fixture.waitForJob(jobId);

  fixture.transfers.resumeJob(jobId);
  await fixture.waitForJob(jobId);

  expect(state).toBe("paused");
  expect(doneBytes).toBeGreaterThanOrEqual(OFFSET);
  expect(fixture.remote.startOffsets).toEqual([0, doneBytes]);
  expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
});

test("resuming while the paused run is still in flight does not start a second run", async () => {
  const jobId = await interruptDownload("hang");

  fixture.transfers.pauseJob(jobId);
  fixture.transfers.resumeJob(jobId);
  expect(getStates()).toEqual(["queued"]);
  await fixture.connections.disconnect(SERVER_ID);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done", attempts: 0 });
});

test("returning to the app continues suspended jobs, but not those that the user paused", async () => {
  await interruptDownload(fixture.transfers.pauseJob);
  await interruptDownload(fixture.transfers.suspendJobs);
  await fixture.transfers.waitUntilIdle();
  expect(getStates()).toEqual(["paused", "paused"]);

  fixture.transfers.resumeSuspended();
  await fixture.transfers.waitUntilIdle();

  expect(getStates()).toEqual(["paused", "done"]);
});

test("cancelling deletes the partial download and the manifest", async () => {
  const jobId = await interruptDownload(fixture.transfers.cancelJob);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "cancelled" });
  expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
  expect(fixture.listLocalFiles("downloadDirectory")).toEqual([]);
  expect([...fixture.storage.items.keys()]).toEqual(["transfers.0"]);
});

test("Retry runs a cancelled job from the start", async () => {
  const jobId = await interruptDownload(fixture.transfers.cancelJob);
  await fixture.waitForJob(jobId);

  fixture.transfers.retryJob(jobId);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
  expect(fixture.remote.startOffsets).toEqual([0, 0]);
});

test("clearing finished jobs keeps their downloads and the paused jobs", async () => {
  await interruptDownload(fixture.transfers.pauseJob);
  await fixture.startDownloads("backup.tar");
  await fixture.transfers.waitUntilIdle();

  fixture.transfers.clearFinishedJobs();

  expect(getStates()).toEqual(["paused"]);
  expect(fixture.listLocalFiles("downloadDirectory")).toEqual(["backup.tar"]);
});

test("a bulk action changes all jobs in one notification", async () => {
  fixture.deviceStatus.setState({ isOnline: false });
  await fixture.startDownloads("backup.tar", "backup.tar");
  const publishedStates = [];
  fixture.transfers.jobs.subscribe(() => publishedStates.push(getStates().join()));

  fixture.transfers.pauseAll();
  fixture.transfers.resumeAll();
  fixture.transfers.cancelAll();

  expect(publishedStates).toEqual(["paused,paused", "queued,queued", "cancelled,cancelled"]);
});

test("deleting a server cancels its unfinished jobs", async () => {
  const jobId = await interruptDownload(fixture.transfers.pauseJob);

  fixture.servers.setState([], true);

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "cancelled" });
  expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
});

test("a job continues from its last checkpoint after the app is killed", async () => {
  const jobId = await interruptDownload("hang");
  await jest.advanceTimersByTimeAsync(1000);

  await fixture.restartApp();

  expect(await fixture.waitForJob(jobId)).toMatchObject({ state: "done" });
  expect(fixture.remote.startOffsets).toEqual([0, OFFSET]);
  expect(fixture.readDownload("backup.tar").equals(CONTENT)).toBe(true);
});

test("the partial file of a job that was removed just before the app was killed is deleted at the next start", async () => {
  const jobId = await interruptDownload("hang");
  fixture.transfers.removeJob(jobId);
  await jest.advanceTimersByTimeAsync(1000);

  await fixture.restartApp();
  await fixture.transfers.waitUntilIdle();

  expect(fixture.listLocalFiles("privateDirectory")).toEqual([]);
  expect(fixture.storage.items.size).toBe(0);
});

test("queueing rejects and adds no job when the storage is not writable", async () => {
  jest.spyOn(fixture.storage, "setItem").mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(fixture.startDownloads("backup.tar")).rejects.toMatchObject({ code: "write-failed" });

  expect(getStates()).toEqual([]);
});

test("progress is published at most five times a second and leaves the job list alone", async () => {
  const handleProgress = jest.fn();
  const handleJobs = jest.fn();
  for (let chunkIndex = 0; chunkIndex < 19; chunkIndex++) {
    fixture.remote.interruptAt(0, () => jest.advanceTimersByTime(55));
  }
  const lastChunk = fixture.remote.interruptAt(0, "hang");
  await fixture.startDownloads("backup.tar");
  fixture.transfers.progress.subscribe(handleProgress);
  fixture.transfers.jobs.subscribe(handleJobs);

  await lastChunk;

  expect(handleProgress).toHaveBeenCalledTimes(5);
  expect(handleJobs).not.toHaveBeenCalled();
});

test("progress reports the offset that a run resumed from", async () => {
  const jobId = await interruptDownload("cut");
  const stall = fixture.remote.interruptAt(2 * OFFSET, "hang");
  await elapseBackoff(jobId);
  await stall;

  jest.advanceTimersByTime(200);

  expect(fixture.transfers.progress.getState()[jobId]).toMatchObject({
    phase: "transferring",
    doneBytes: 2 * OFFSET,
    resumedFromBytes: OFFSET,
  });
});

test("progress reports a stall", async () => {
  const jobId = await interruptDownload("hang");

  jest.advanceTimersByTime(7000);

  expect(fixture.transfers.progress.getState()[jobId]).toMatchObject({ bytesPerSecond: 0, isStalled: true });
});

test("counts the jobs in each state", async () => {
  await fixture.runDownload("backup.tar");
  fixture.deviceStatus.setState({ isOnline: false });
  const [pausedJobId, removedJobId] = await fixture.startDownloads("backup.tar", "backup.tar", "backup.tar");

  fixture.transfers.pauseJob(pausedJobId);
  fixture.transfers.removeJob(removedJobId);

  expect(fixture.transfers.counts.getState()).toEqual({
    queued: 1,
    running: 0,
    paused: 1,
    failed: 0,
    done: 1,
    cancelled: 0,
  });
});

test("counts the stored jobs after a restart", async () => {
  await fixture.runDownload("backup.tar");

  await fixture.restartApp();

  expect(fixture.transfers.counts.getState()).toMatchObject({ queued: 0, running: 0, done: 1 });
});
