import BackgroundService from "react-native-background-actions";
import type { GracePeriod } from "@/core/background/background-platform";

/** The library requires these, but only its Android service, which this app never starts, shows them. */
const TASK_OPTIONS = { taskName: "transfers", taskTitle: "", taskDesc: "", taskIcon: { name: "", type: "" } };

/** Wraps UIApplication's beginBackgroundTask. */
export const nativeGracePeriod: GracePeriod = {
  // The library would end the period when this promise resolves.
  begin: () => BackgroundService.start(() => new Promise(() => undefined), TASK_OPTIONS),
  end: () => BackgroundService.stop(),
  addExpirationListener: (listener) => BackgroundService.on("expiration", listener),
};
