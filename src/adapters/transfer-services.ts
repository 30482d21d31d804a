import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Linking, Platform } from "react-native";
import type { TransferServices } from "@/services/transfer-services";
import { setTaskScheduled } from "./background/background-task";
import { createForegroundService } from "./background/foreground-service";
import { nativeGracePeriod } from "./background/grace-period";
import { nativeNotifier } from "./background/notifier";
import { createNativeFileSharing } from "./files/file-sharing";

const KEEP_AWAKE_TAG = "transfers";

function setKeepAwake(isKeptAwake: boolean): Promise<void> {
  return isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export function createNativeTransferServices(): TransferServices {
  const execution =
    Platform.OS === "android" ? { foregroundService: createForegroundService() } : { gracePeriod: nativeGracePeriod };
  return {
    background: { ...execution, notifier: nativeNotifier, setKeepAwake, setTaskScheduled },
    fileSharing: createNativeFileSharing(),
    openAppSettings: () => Linking.openSettings(),
  };
}
