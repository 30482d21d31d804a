import { createFakeDeviceSecurity } from "@test/fakes/device-security";
import { createMemoryStorage } from "@test/fakes/memory-storage";
import enabledDocument from "@test/fixtures/app-lock/format-1.json";
import { createStore } from "zustand/vanilla";
import { loadAppLock, MAX_SYSTEM_UI_DURATION_MS } from "./app-lock";

let dependencies, deviceSecurity;

function setForeground(isForeground) {
  dependencies.deviceStatus.setState({ isForeground });
}

function showSystemUi(durationMs) {
  deviceSecurity.isCoveredBySystemUi.mockReturnValueOnce(true);
  setForeground(false);
  jest.advanceTimersByTime(durationMs);
}

async function loadLockedApp() {
  await dependencies.storage.setItem("app-lock", JSON.stringify(enabledDocument));
  return loadAppLock(dependencies);
}

async function loadUnlockedApp() {
  const appLock = await loadLockedApp();
  await appLock.unlock("Unlock");
  return appLock;
}

beforeEach(() => {
  jest.useFakeTimers();
  deviceSecurity = createFakeDeviceSecurity();
  const deviceStatus = createStore(() => ({ isForeground: true }));
  dependencies = { storage: createMemoryStorage(), deviceStatus, deviceSecurity };
});
afterEach(() => jest.useRealTimers());

test("never locks while it is disabled", async () => {
  const appLock = await loadAppLock(dependencies);

  setForeground(false);

  expect(appLock.getState().isLocked).toBe(false);
});

test("starts locked after it was enabled", async () => {
  await (await loadAppLock(dependencies)).setEnabled(true, "Enable");

  const appLock = await loadAppLock(dependencies);

  expect(appLock.getState()).toEqual({ isEnabled: true, isLocked: true, needsPrompt: true });
});

test("locks when the app leaves the foreground", async () => {
  const appLock = await loadUnlockedApp();

  setForeground(false);

  expect(appLock.getState().isLocked).toBe(true);
});

test("does not prompt again after a rejected passcode screen", async () => {
  const appLock = await loadLockedApp();
  deviceSecurity.authenticate.mockResolvedValue("rejected");

  const unlocking = appLock.unlock("Unlock");
  showSystemUi(MAX_SYSTEM_UI_DURATION_MS + 1);
  await unlocking;
  setForeground(true);

  expect(appLock.getState()).toMatchObject({ isLocked: true, needsPrompt: false });
});

test("stays unlocked after a passcode screen that was open for long", async () => {
  const appLock = await loadLockedApp();

  const unlocking = appLock.unlock("Unlock");
  showSystemUi(MAX_SYSTEM_UI_DURATION_MS + 1);
  await unlocking;
  setForeground(true);

  expect(appLock.getState().isLocked).toBe(false);
});

test("ignores an authentication that ends after the user left the app", async () => {
  const appLock = await loadLockedApp();

  const unlocking = appLock.unlock("Unlock");
  setForeground(false);
  await unlocking;

  expect(appLock.getState().isLocked).toBe(true);
});

test.each([
  { durationMs: MAX_SYSTEM_UI_DURATION_MS, isLocked: false },
  { durationMs: MAX_SYSTEM_UI_DURATION_MS + 1, isLocked: true },
])("after $durationMs ms in a picker, isLocked is $isLocked", async ({ durationMs, isLocked }) => {
  const appLock = await loadUnlockedApp();

  showSystemUi(durationMs);
  setForeground(true);

  expect(appLock.getState().isLocked).toBe(isLocked);
});

test("unlocks on a device whose passcode was removed", async () => {
  const appLock = await loadLockedApp();
  deviceSecurity.authenticate.mockResolvedValue("no-passcode");

  await appLock.unlock("Unlock");

  expect(appLock.getState().isLocked).toBe(false);
});

test("stays enabled if the authentication to disable it is rejected", async () => {
  const appLock = await loadUnlockedApp();
  deviceSecurity.authenticate.mockResolvedValue("rejected");

  await appLock.setEnabled(false, "Disable");

  expect(appLock.getState().isEnabled).toBe(true);
});
