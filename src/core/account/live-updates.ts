import type { ServerEvent } from "@/core/api/backend";
import { createRetryTimer } from "@/core/api/retry-timer";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { DeviceStatus } from "@/core/device/device-status";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import type { SyncScheduler } from "@/core/sync/sync-scheduler";
import type { Purchases } from "./purchases";
import type { Session } from "./session";

interface LiveUpdateDependencies {
  session: Session;
  purchases: Purchases;
  sync: SyncScheduler;
  deviceStatus: ReadonlyStore<DeviceStatus>;
}

/** Keeps the tier and the vault current while the app is signed in, online and in the foreground. */
export function startLiveUpdates({ session, purchases, sync, deviceStatus }: LiveUpdateDependencies): void {
  const retryTimer = createRetryTimer();
  let connectedUserId: string | undefined;
  let controller: AbortController | undefined;

  async function handleEvent(userId: string, event: ServerEvent): Promise<void> {
    if ("tier" in event) await session.updateAccount(userId, { tier: event.tier });
    if ("vaultVersion" in event) {
      await session.updateAccount(userId, { syncEnabled: event.vaultVersion > 0 });
      await sync.handleVaultVersion(event.vaultVersion);
    }
  }

  function openSocket(signal: AbortSignal, isReconnection: boolean): void {
    session
      .authorize((api, userId) =>
        api.streamEvents((event) => {
          retryTimer.reset();
          // The outage may have kept a receipt from being posted.
          if (event.type === "ready" && isReconnection) void purchases.refreshTier();
          ignoreRejection(handleEvent(userId, event));
        }, signal),
      )
      .catch(() => {
        if (!signal.aborted) retryTimer.schedule(() => openSocket(signal, true));
      });
  }

  function updateConnection(): void {
    const { isOnline, isForeground } = deviceStatus.getState();
    const userId = isOnline && isForeground ? session.getState().account?.id : undefined;
    if (userId === connectedUserId) return;
    connectedUserId = userId;
    controller?.abort();
    retryTimer.reset();
    if (!userId) return;

    controller = new AbortController();
    openSocket(controller.signal, false);
    // These do not wait for the socket, which some networks block.
    void purchases.refreshTier();
    void sync.requestSync();
  }

  updateConnection();
  session.subscribe(updateConnection);
  deviceStatus.subscribe(updateConnection);
}
