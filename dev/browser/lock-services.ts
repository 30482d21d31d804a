import type { LockServices } from "@/services/lock-services";

export function createBrowserLockServices(): LockServices {
  return {};
}
