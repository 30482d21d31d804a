import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";
import { nativeDeviceSecurity } from "./device-security";

jest.mock("expo-local-authentication");
jest.mock("expo-screen-capture");

test("a device with a passcode but no biometrics can authenticate", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) => ({ success: !disableDeviceFallback }));

  expect(await nativeDeviceSecurity.authenticate("Unlock")).toBe("authenticated");
});

test("reports a device without a screen lock", async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await nativeDeviceSecurity.authenticate("Unlock")).toBe("no-passcode");
});

test.each(["user_cancel", "lockout", "not_available", "not_enrolled"])("%s is a rejection", async (error) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await nativeDeviceSecurity.authenticate("Unlock")).toBe("rejected");
});

test("hides the app switcher's picture with the function that the platform supports", async () => {
  const expectedFunction = Platform.select({
    ios: enableAppSwitcherProtectionAsync,
    android: preventScreenCaptureAsync,
  });

  await nativeDeviceSecurity.setAppSwitcherProtection(true);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
