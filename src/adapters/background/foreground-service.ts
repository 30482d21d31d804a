import notifee, { AndroidForegroundServiceType, AndroidImportance, type Event } from "react-native-notify-kit";
import type { ForegroundService } from "@/core/background/background-platform";
import { nativeFilesModule } from "../files/native-files-module";
import { displayNotification } from "./notifier";

/** NotificationEvent.TYPE_FG_TIMEOUT in the library's Java, which its EventType enum lacks. */
const TIMEOUT_EVENT_TYPE: number = 9;
/** Each update renews the lock, so it lapses while jobs only wait for a network. */
const WAKE_LOCK_TIMEOUT_MS = 120_000;
const PROGRESS_STEP_COUNT = 100;

/** Call it at the entry's top level, where the library expects its handlers to be registered. */
export function createForegroundService(): ForegroundService {
  const timeoutListeners: (() => void)[] = [];
  async function handleEvent({ type }: Event): Promise<void> {
    if (type !== TIMEOUT_EVENT_TYPE) return;
    for (const listener of timeoutListeners) listener();
  }

  // JavaScript timers run in the background for as long as this promise is pending.
  notifee.registerForegroundService(() => new Promise(() => undefined));
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showNotification({ fraction, ...content }) {
      await displayNotification("transfer-progress", content, {
        importance: AndroidImportance.LOW,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
        ongoing: true,
        onlyAlertOnce: true,
        autoCancel: false,
        progress: { max: PROGRESS_STEP_COUNT, current: Math.floor(fraction * PROGRESS_STEP_COUNT) },
      });
      await nativeFilesModule.acquireWakeLock(WAKE_LOCK_TIMEOUT_MS);
    },
    stop: () => notifee.stopForegroundService(),
    addTimeoutListener: (listener) => timeoutListeners.push(listener),
  };
}
