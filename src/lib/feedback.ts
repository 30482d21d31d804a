import { toast } from "burnt";
import * as Haptics from "expo-haptics";
import { ignoreRejection } from "@/core/async/ignore-rejection";

const TOAST_DURATION_S = 2;

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Does nothing on a device without a vibration motor. */
export function playHaptic(type: keyof typeof HAPTICS): void {
  ignoreRejection(HAPTICS[type]());
}

/** Confirms a completed action. Failures need more room and use `showError` from useDialogs. */
export function showToast(title: string): void {
  playHaptic("success");
  toast({ title, preset: "done", duration: TOAST_DURATION_S });
}
