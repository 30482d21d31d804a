import { createStore } from "zustand/vanilla";
import { ignoreRejection } from "@/core/async/ignore-rejection";
import type { ReadonlyStore } from "@/core/storage/persisted-store";
import {
  addForegroundListener,
  type BackgroundContext,
  hasActiveJobs,
  isForeground,
  observeContext,
} from "./background-context";
import type { Notifier } from "./background-platform";

export type NotificationPermission = "not-requested" | "pending" | "granted" | "denied";

/** Asks when the first job starts, where the reason is plain, and notices a change made in the system's settings. */
export function trackNotificationPermission(
  context: BackgroundContext,
  notifier: Notifier,
): ReadonlyStore<NotificationPermission> {
  const store = createStore<NotificationPermission>(() => "not-requested");
  function publishAnswer(answer: Promise<boolean>): void {
    ignoreRejection(answer.then((isGranted) => store.setState(isGranted ? "granted" : "denied")));
  }

  observeContext(context, () => {
    if (store.getState() !== "not-requested" || !hasActiveJobs(context) || !isForeground(context)) return;
    store.setState("pending");
    publishAnswer(notifier.requestPermission());
  });
  addForegroundListener(context, (hasReturned) => {
    const isDecided = store.getState() === "granted" || store.getState() === "denied";
    if (hasReturned && isDecided) publishAnswer(notifier.hasPermission());
  });
  return store;
}
