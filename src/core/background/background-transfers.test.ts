import { createFakeTransferServices } from "@test/fakes/transfer-services";
import { createStore } from "zustand/vanilla";
import { isJobActive } from "@/core/transfers/transfer-job";
import { applyLocale, createI18n } from "@/i18n/create-i18n";
import { createNotificationTexts } from "@/i18n/transfer-notifications";
import { TASK_DURATION_MS } from "./background-task";
import { startBackgroundTransfers } from "./background-transfers";
import { GRACE_PERIOD_MS } from "./grace-period";

const NO_EXPIRATION = new Promise(() => undefined);

const i18n = createI18n();
applyLocale(i18n, { language: "en", languageTag: "en-GB" });

let jobs, progress, deviceStatus, platform, background;

function createAsyncMock() {
  return jest.fn().mockResolvedValue(undefined);
}

function updateJobs(isSelected, changes) {
  jobs.setState((current) => current.map((job) => (isSelected(job) ? { ...job, ...changes } : job)), true);
}

function startPlatform(execution) {
  jobs = createStore(() => []);
  progress = createStore(() => ({}));
  deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  platform = { ...createFakeTransferServices().background, ...execution };
  const transfers = {
    jobs,
    progress,
    suspendJobs: async () => updateJobs(isJobActive, { state: "paused", isSuspended: true }),
    resumeSuspended: () => updateJobs((job) => job.isSuspended, { state: "running", isSuspended: false }),
    waitUntilIdle: () => new Promise((resolve) => jobs.subscribe((current) => current.some(isJobActive) || resolve())),
  };
  background = startBackgroundTransfers({ transfers, deviceStatus }, platform, createNotificationTexts(i18n));
}

async function setJobStates(...states) {
  const createJob = (state, index) => ({ id: `job-${index}`, state, createdAt: 1, doneBytes: 0, totalBytes: 1000 });
  jobs.setState(states.map(createJob), true);
  await jest.advanceTimersByTimeAsync(0);
}

async function setForeground(isForeground) {
  deviceStatus.setState({ isForeground });
  await jest.advanceTimersByTimeAsync(0);
}

async function leaveAppWithJobs(...states) {
  await setJobStates(...states);
  await setForeground(false);
}

function getJobStates() {
  return jobs.getState().map((job) => job.state);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("with a foreground service", () => {
  let service;
  beforeEach(() => {
    service = { showNotification: createAsyncMock(), stop: createAsyncMock(), addTimeoutListener: jest.fn() };
    startPlatform({ foregroundService: service });
  });

  test("stops the service when the last job ends", async () => {
    await setJobStates("running", "running");
    await setJobStates("done", "running");
    expect(service.stop).not.toHaveBeenCalled();

    await setJobStates("done", "done");

    expect(service.stop).toHaveBeenCalledTimes(1);
  });

  test("starts the service only in the foreground", async () => {
    await setForeground(false);
    await setJobStates("running");
    await jest.advanceTimersByTimeAsync(5000);
    expect(service.showNotification).not.toHaveBeenCalled();

    await setForeground(true);

    expect(service.showNotification).toHaveBeenCalledTimes(1);
  });

  test("shows the latest progress once a second", async () => {
    await leaveAppWithJobs("running");
    service.showNotification.mockClear();

    for (const doneBytes of [100, 200, 400]) progress.setState({ "job-0": { doneBytes, bytesPerSecond: 300 } });
    await jest.advanceTimersByTimeAsync(1000);

    expect(service.showNotification.mock.calls).toEqual([
      [{ channelName: "Transfer progress", title: "1 transfer", body: "400 B/1 KB · 300 B/s", fraction: 0.4 }],
    ]);
  });

  test("keeps the service while a job waits for a network", async () => {
    await leaveAppWithJobs("queued");

    deviceStatus.setState({ isOnline: false });
    await jest.advanceTimersByTimeAsync(1000);

    expect(service.showNotification.mock.lastCall[0].body).toBe("Waiting for network");
  });

  test("drops a pending update after the stop, which it would undo", async () => {
    await setJobStates("running");
    await setJobStates("done");

    await jest.advanceTimersByTimeAsync(1000);

    expect(service.showNotification).toHaveBeenCalledTimes(1);
  });

  test("suspends the jobs when the system ends the service", async () => {
    await leaveAppWithJobs("running");

    service.addTimeoutListener.mock.lastCall[0]();

    expect(getJobStates()).toEqual(["paused"]);
  });

  test("the background task leaves the service's jobs running", async () => {
    await leaveAppWithJobs("running");

    await background.runTask(Promise.resolve());

    expect(getJobStates()).toEqual(["running"]);
  });
});

describe("with a grace period", () => {
  let gracePeriod;
  beforeEach(async () => {
    gracePeriod = { begin: createAsyncMock(), end: createAsyncMock(), addExpirationListener: jest.fn() };
    startPlatform({ gracePeriod });
    await leaveAppWithJobs("running");
  });

  test("suspends the jobs at the end of the period", async () => {
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS - 1);
    expect(getJobStates()).toEqual(["running"]);

    await jest.advanceTimersByTimeAsync(1);

    expect(getJobStates()).toEqual(["paused"]);
    expect(gracePeriod.end).toHaveBeenCalledTimes(1);
  });

  test("resumes suspended jobs on return", async () => {
    await gracePeriod.addExpirationListener.mock.lastCall[0]();
    expect(getJobStates()).toEqual(["paused"]);

    await setForeground(true);

    expect(getJobStates()).toEqual(["running"]);
  });

  test("suspends nothing after a return within the period", async () => {
    await setForeground(true);

    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);

    expect(getJobStates()).toEqual(["running"]);
  });

  test("ends the period when the last job ends", async () => {
    await setJobStates("done");

    expect(gracePeriod.end).toHaveBeenCalledTimes(1);
  });

  test("the background task runs suspended jobs for a limited time", async () => {
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);

    const task = background.runTask(NO_EXPIRATION);
    await jest.advanceTimersByTimeAsync(TASK_DURATION_MS - 1);
    expect(getJobStates()).toEqual(["running"]);
    await Promise.all([task, jest.advanceTimersByTimeAsync(1)]);

    expect(getJobStates()).toEqual(["paused"]);
  });

  test("reports a suspension only once", async () => {
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);

    await background.runTask(Promise.resolve());

    expect(platform.notifier.showNotification.mock.calls).toMatchObject([[{ title: "Transfers paused" }]]);
  });

  test("schedules the background task until the suspended jobs end", async () => {
    await jest.advanceTimersByTimeAsync(GRACE_PERIOD_MS);
    expect(platform.setTaskScheduled).toHaveBeenLastCalledWith(true);

    await setJobStates("done");

    expect(platform.setTaskScheduled).toHaveBeenLastCalledWith(false);
  });
});

describe("on every platform", () => {
  beforeEach(() => startPlatform({}));

  test("keeps the screen awake only while a job runs", async () => {
    await setJobStates("running");
    expect(platform.setKeepAwake).toHaveBeenLastCalledWith(true);

    await setJobStates("queued");

    expect(platform.setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test("posts one result for the jobs that end in the background", async () => {
    await leaveAppWithJobs("done", "running", "running", "queued");

    await setJobStates("done", "done", "failed", "running");
    await setJobStates("done", "done", "failed", "done");

    expect(platform.notifier.showNotification.mock.calls).toMatchObject([
      [{ title: "Transfers need your attention", body: "2 transfers are done.\n1 transfer failed." }],
    ]);
  });

  test("posts no result in the foreground", async () => {
    await setJobStates("running");
    await setJobStates("done");

    expect(platform.notifier.showNotification).not.toHaveBeenCalled();
  });

  test("requests the notification permission once, at the first job", async () => {
    expect(platform.notifier.requestPermission).not.toHaveBeenCalled();

    await setJobStates("running");
    await setJobStates("running", "running");

    expect(platform.notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("notices a permission that was granted in the system's settings", async () => {
    platform.notifier.requestPermission.mockResolvedValue(false);
    await leaveAppWithJobs("running");

    await setForeground(true);

    expect(background.notificationPermission.getState()).toBe("granted");
  });
});
