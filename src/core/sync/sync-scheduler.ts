import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { Session } from "@/core/account/session";
import { hasApiErrorCode } from "@/core/api/api-error";
import { createRetryTimer } from "@/core/api/retry-timer";
import type { DeviceStatus } from "@/core/device/device-status";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { LocalReplica } from "./local-replica";
import type { VaultSync } from "./vault-sync";

/** What the user must do before this device syncs. */
export type SyncBlocker = "signed-out" | "tier-required" | "not-set-up" | "locked";
export type SyncProgress = "up-to-date" | "syncing" | "pending" | "offline" | "failed";

export interface SyncStatus {
  blocker?: SyncBlocker;
  progress: SyncProgress;
  /** The failure of the last attempt, unless the API was merely unreachable. */
  error?: unknown;
}

/** Decides when to synchronize. Its methods never reject: a failure appears in the state. */
export interface SyncScheduler extends ReadonlyStore<SyncStatus> {
  requestSync(): Promise<void>;
  /** Synchronizes unless this device already matches that version of the vault. */
  handleVaultVersion(vaultVersion: number): Promise<void>;
}

interface SchedulerDependencies {
  vault: VaultSync;
  session: Session;
  replica: LocalReplica;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

export function createSyncScheduler({ vault, session, replica, deviceStatus }: SchedulerDependencies): SyncScheduler {
  const runExclusively = pLimit(1);
  const retryTimer = createRetryTimer();
  let isSyncing = false;
  let lastError: unknown;
  const { setState, ...store } = createStore<SyncStatus>(getStatus);

  function getBlocker(): SyncBlocker | undefined {
    const { account } = session.getState();
    if (!account) return "signed-out";
    // Reading needs no tier, so that a downgrade locks nobody out of their servers.
    if (account.syncEnabled && !vault.isUnlocked()) return "locked";
    if (account.tier === "free") return "tier-required";
    return vault.isUnlocked() ? undefined : "not-set-up";
  }

  function getProgress(): SyncProgress {
    if (isSyncing && !lastError) return "syncing";
    if (vault.isUnlocked() && vault.hasPendingChanges()) return "pending";
    if (!deviceStatus.getState().isOnline || hasApiErrorCode(lastError, "unreachable")) return "offline";
    return lastError ? "failed" : "up-to-date";
  }

  function getStatus(): SyncStatus {
    const error = hasApiErrorCode(lastError, "unreachable") ? undefined : lastError;
    return { blocker: getBlocker(), progress: getProgress(), error };
  }

  async function runSync(): Promise<void> {
    isSyncing = true;
    setState(getStatus());
    const [result] = await Promise.allSettled([vault.synchronize()]);
    isSyncing = false;
    lastError = result.status === "rejected" && vault.isUnlocked() ? result.reason : undefined;
    setState(getStatus());

    const isTransient = hasApiErrorCode(lastError, "unreachable", "internal", "rateLimited", "versionConflict");
    if (isTransient && deviceStatus.getState().isForeground) retryTimer.schedule(requestSync);
    else retryTimer.reset();
  }

  /** `isNeeded` is evaluated after earlier requests have finished, which coalesces a burst of changes. */
  function requestSyncIf(isNeeded: () => boolean): Promise<void> {
    return runExclusively(async () => {
      if (vault.isUnlocked() && deviceStatus.getState().isOnline && isNeeded()) await runSync();
    });
  }

  function requestSync(): Promise<void> {
    return requestSyncIf(() => true);
  }

  function handleLocalChange(): void {
    setState(getStatus());
    void requestSyncIf(vault.hasPendingChanges);
  }

  replica.subscribe(handleLocalChange);
  session.subscribe(handleLocalChange);
  vault.subscribe(() => setState(getStatus()));
  deviceStatus.subscribe(({ isForeground }) => {
    if (!isForeground) retryTimer.reset();
    setState(getStatus());
  });

  return {
    ...store,
    requestSync,
    handleVaultVersion: (vaultVersion) =>
      requestSyncIf(() => lastError !== undefined || vault.getState().lastSync?.vaultVersion !== vaultVersion),
  };
}
