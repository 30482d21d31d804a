import type { LockServices } from "@/services/lock-services";

/** Every method is a Jest mock, and authentication succeeds. */
export function createFakeLockServices(): LockServices {
  return {
    deviceSecurity: {
      authenticate: jest.fn().mockResolvedValue("authenticated"),
      isCoveredBySystemUi: jest.fn().mockReturnValue(false),
      setAppSwitcherProtection: jest.fn().mockResolvedValue(undefined),
    },
  };
}
