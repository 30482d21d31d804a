// Runs the JavaScript of the notification and background libraries, with its validation, on mocks of their native halves.
import { nativeFilesModule } from "@test/fakes/native-files-module";
import { addExpirationListener, BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { defineTask } from "expo-task-manager";
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { defineTransferTask } from "./background/background-task";

jest.mock("./files/native-files-module", () => require("@test/fakes/native-files-module"));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task");
jest.mock("expo-keep-awake");
jest.mock("expo-intent-launcher", () => ({}));

const CONTENT = { channelName: "Transfers", title: "2 transfers", body: "4 MB/10 MB" };

const nativeNotifications = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  createChannel: jest.fn(async () => undefined),
  displayNotification: jest.fn(async () => undefined),
  stopForegroundService: jest.fn(async () => undefined),
  requestPermission: jest.fn(),
};
const nativeActions = { addListener: jest.fn(), removeListeners: jest.fn(), start: jest.fn(), stop: jest.fn() };
Object.assign(NativeModules, { NotifeeApiModule: nativeNotifications, RNBackgroundActions: nativeActions });

const headlessTasks = new Map();
jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((name, getTask) => headlessTasks.set(name, getTask));

const { background } = require("./transfer-services").createNativeTransferServices();

function runDefinedTask(runTask) {
  addExpirationListener.mockReturnValue({ remove: jest.fn() });
  defineTransferTask(runTask);
  return defineTask.mock.lastCall[1]();
}

beforeEach(() => jest.clearAllMocks());

test("posts a notification that the library accepts", async () => {
  await background.notifier.showNotification(CONTENT);

  expect(nativeNotifications.displayNotification.mock.calls).toMatchObject([[{ title: "2 transfers" }]]);
});

test.each([
  { status: "denied", authorizationStatus: 0, isGranted: false },
  { status: "authorized", authorizationStatus: 1, isGranted: true },
  { status: "provisional", authorizationStatus: 2, isGranted: true },
])("a $status permission gives $isGranted", async ({ authorizationStatus, isGranted }) => {
  nativeNotifications.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await background.notifier.requestPermission()).toBe(isGranted);
});

test("releases the screen with the tag that kept it awake", async () => {
  await background.setKeepAwake(true);
  await background.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test("schedules the task that it defined", async () => {
  defineTransferTask(jest.fn());

  await background.setTaskScheduled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
});

test("passes the system's expiration to the task", async () => {
  const result = runDefinedTask((expiration) => expiration);

  addExpirationListener.mock.lastCall[0]();

  expect(await result).toBe(BackgroundTaskResult.Success);
});

test("reports a rejected task as failed", async () => {
  expect(await runDefinedTask(() => Promise.reject(new Error("unreadable")))).toBe(BackgroundTaskResult.Failed);
});

if (Platform.OS === "android") {
  const { foregroundService } = background;

  test("shows progress in a dataSync foreground service", async () => {
    await foregroundService.showNotification({ ...CONTENT, fraction: 0.4 });

    expect(nativeNotifications.displayNotification.mock.lastCall[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [1],
      channelId: nativeNotifications.createChannel.mock.lastCall[0].id,
      progress: { max: 100, current: 40 },
    });
  });

  test("renews the wake lock with each update", async () => {
    await foregroundService.showNotification({ ...CONTENT, fraction: 0 });
    await foregroundService.showNotification({ ...CONTENT, fraction: 1 });

    expect(nativeFilesModule.acquireWakeLock).toHaveBeenCalledTimes(2);
  });

  test("reports the service's timeout, but no other background event", async () => {
    const listener = jest.fn();
    foregroundService.addTimeoutListener(listener);
    const handleEvent = headlessTasks.get("app.notifee.notification-event")();

    await handleEvent({ type: 1, detail: {} });
    await handleEvent({ type: 9, detail: {} });

    expect(listener).toHaveBeenCalledTimes(1);
  });
} else {
  const { gracePeriod } = background;

  test("holds the grace period until it is ended", async () => {
    await gracePeriod.begin();
    expect([nativeActions.start.mock.calls.length, nativeActions.stop.mock.calls.length]).toEqual([1, 0]);

    await gracePeriod.end();

    expect(nativeActions.stop).toHaveBeenCalledTimes(1);
  });

  test("reports the expiration of the grace period", () => {
    const listener = jest.fn();
    gracePeriod.addExpirationListener(listener);

    DeviceEventEmitter.emit("expiration", {});

    expect(listener).toHaveBeenCalledTimes(1);
  });
}
