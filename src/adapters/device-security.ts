import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";
import type { AuthenticationResult, DeviceSecurity } from "@/core/lock/device-security";
import { isCoveredBySystemUi, trackSystemUi } from "./system-ui";

const MAX_BLUR_INTENSITY = 1;

async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "no-passcode";
  const { success } = await trackSystemUi(authenticateAsync({ promptMessage, requireConfirmation: false }));
  return success ? "authenticated" : "rejected";
}

function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  // FLAG_SECURE blanks the window in the app switcher, and also blocks screenshots.
  if (Platform.OS === "android") return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
}

export const nativeDeviceSecurity: DeviceSecurity = { authenticate, isCoveredBySystemUi, setAppSwitcherProtection };
