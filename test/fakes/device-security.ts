import type { DeviceSecurity } from "@/core/lock/device-security";

/** Every method is a Jest mock, and authentication succeeds. */
export function createFakeDeviceSecurity(): DeviceSecurity {
  return {
    authenticate: jest.fn().mockResolvedValue("authenticated"),
    isCoveredBySystemUi: jest.fn().mockReturnValue(false),
    setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
  };
}
