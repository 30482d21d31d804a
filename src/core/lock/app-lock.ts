import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";
import { addForegroundListener } from "@/core/background/background-context";
import type { DeviceStatus } from "@/core/device/device-status";
import type { KeyValueStorage } from "@/core/storage/key-value-storage";
import { loadPersistedStore, type ReadonlyStore } from "@/core/storage/persisted-store";
import type { DocumentFormat } from "@/core/storage/stored-document";
import type { AuthenticationResult, DeviceSecurity } from "./device-security";

/** From a picker the user can go to any other app unnoticed, so a picker defers the lock only this long. */
export const MAX_SYSTEM_UI_DURATION_MS = 60_000;

const APP_LOCK_FORMAT: DocumentFormat<{ isEnabled: boolean }> = {
  key: "app-lock",
  formatVersion: 1,
  schema: z.object({ isEnabled: z.boolean() }),
};

export interface AppLockState {
  isEnabled: boolean;
  isLocked: boolean;
  /** The app is locked and has not asked since. After a rejected prompt only the user starts another. */
  needsPrompt: boolean;
}

export interface AppLock extends ReadonlyStore<AppLockState> {
  /** Also unlocks if the device no longer has a passcode, since nobody could authenticate then. */
  unlock(promptMessage: string): Promise<void>;
  /** Authenticates first. Without a device passcode the lock can be disabled but not enabled. */
  setEnabled(isEnabled: boolean, promptMessage: string): Promise<AuthenticationResult>;
}

interface AppLockDependencies {
  storage: KeyValueStorage;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  deviceSecurity: DeviceSecurity;
}

export async function loadAppLock({ storage, deviceStatus, deviceSecurity }: AppLockDependencies): Promise<AppLock> {
  const setting = await loadPersistedStore(storage, APP_LOCK_FORMAT, { isEnabled: false });
  const startsLocked = setting.getState().isEnabled;
  const { setState, ...store } = createStore<AppLockState>(() => ({
    isEnabled: startsLocked,
    isLocked: startsLocked,
    needsPrompt: startsLocked,
  }));
  let coveredAt: number | undefined;

  function lockIfEnabled(): void {
    if (store.getState().isEnabled) setState({ isLocked: true, needsPrompt: true });
  }

  function handleBackground(): void {
    if (deviceSecurity.isCoveredBySystemUi()) coveredAt = Date.now();
    else lockIfEnabled();
  }

  function handleForeground(): void {
    const coveredMs = coveredAt === undefined ? 0 : Math.abs(Date.now() - coveredAt);
    coveredAt = undefined;
    if (coveredMs > MAX_SYSTEM_UI_DURATION_MS && !store.getState().isLocked) lockIfEnabled();
  }

  /** The passcode screen's result can arrive before or after the app's return to the foreground. */
  function markUnlocked(): void {
    coveredAt &&= Date.now();
    setState({ isLocked: false, needsPrompt: false });
  }

  addForegroundListener({ deviceStatus }, (isForeground) => (isForeground ? handleForeground() : handleBackground()));

  return {
    ...store,
    async unlock(promptMessage) {
      setState({ needsPrompt: false });
      const result = await deviceSecurity.authenticate(promptMessage);
      const hasLockedAgain = store.getState().needsPrompt;
      if (result !== "rejected" && !hasLockedAgain) markUnlocked();
    },
    async setEnabled(isEnabled, promptMessage) {
      const result = await deviceSecurity.authenticate(promptMessage);
      if (result === "authenticated" || (result === "no-passcode" && !isEnabled)) {
        await setting.update(() => ({ isEnabled }));
        setState({ isEnabled });
      }
      return result;
    },
  };
}
